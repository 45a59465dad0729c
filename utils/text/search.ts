import { searchKey } from "./names"

// Rows are immutable, so a row's key is worked out once.
const keys = new WeakMap<object, string>()

function keyOf(row: { name: string }) {
  const key = keys.get(row) ?? searchKey(row.name)
  keys.set(row, key)
  return key
}

/** The rows whose name holds every typed word; those that start with the text come first. */
export function filterByName<T extends { name: string }>(
  rows: T[],
  typed: string
) {
  const text = searchKey(typed)
  if (!text) return rows
  const words = text.split(" ")
  const found = rows.filter((row) =>
    words.every((word) => keyOf(row).includes(word))
  )
  const leads = (row: T) => keyOf(row).startsWith(text)
  return [...found.filter(leads), ...found.filter((row) => !leads(row))]
}
