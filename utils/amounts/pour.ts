export const sumOf = (numbers: number[]) =>
  numbers.reduce((sum, one) => sum + one, 0)

/** Fills each room in turn. The first also takes what is left over. */
export function pour(quantity: number, rooms: number[]) {
  const overflow = Math.max(0, quantity - sumOf(rooms))
  let left = quantity
  return rooms.map((room, at) => {
    const taken = Math.min(left, at === 0 ? room + overflow : room)
    left -= taken
    return taken
  })
}
