import { searchKey } from "./names"
import { rememberingFor } from "./remember"

const keyOf = rememberingFor((row: { name: string }) => searchKey(row.name))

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
