import type { ListLine } from "@/types/plan"

/** Cleared lines still count as ticked. */
export function progressOf(lines: Iterable<ListLine>) {
  const count = { open: 0, ticked: 0, unavailable: 0, removed: 0, cleared: 0 }
  for (const line of lines) {
    count[line.status]++
    if (line.isCleared) count.cleared++
  }
  return { ...count, total: count.open + count.ticked + count.unavailable }
}

export function describeProgress({
  open,
  ticked,
  unavailable,
  total,
}: ReturnType<typeof progressOf>) {
  if (total === 0) return "Nothing to buy"
  if (open > 0) return `${ticked} of ${total}`
  return unavailable > 0 ? `Done, ${unavailable} unavailable` : "All done"
}
