/** A copy of the set, with the item if it was missing and without it otherwise. */
export function toggled<T>(set: ReadonlySet<T>, item: T) {
  const next = new Set(set)
  if (!next.delete(item)) next.add(item)
  return next
}
