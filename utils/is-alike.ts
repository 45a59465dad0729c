/** Equal but for the order of keys and the noise of arithmetic. */
export function isAlike(a: unknown, b: unknown): boolean {
  if (a === b) return true
  if (typeof a === "number" && typeof b === "number")
    return Math.abs(a - b) < 1e-9 * Math.max(1, a)
  if (!a || !b || typeof a !== "object" || typeof b !== "object") return false
  const keys = Object.keys(a)
  return (
    keys.length === Object.keys(b).length &&
    keys.every((key) => isAlike(Reflect.get(a, key), Reflect.get(b, key)))
  )
}
