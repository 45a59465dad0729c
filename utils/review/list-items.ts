import type { CheckedRow, Heading } from "@/types/review"
import { countOf } from "@/utils/text/names"
import { byPlace } from "./places"

type Item = { id: string } & (
  { band: string } | { heading: Heading } | { checked: CheckedRow }
)

export const doubtfulPlaces = (rows: CheckedRow[]) =>
  new Set(rows.filter(({ doubt }) => doubt).map(({ row }) => row.place))

const rowItem = (checked: CheckedRow) => ({
  id: `row ${checked.row.place}`,
  place: checked.row.place,
  checked,
})

const headingItem = (heading: Heading) => ({
  id: `heading ${heading.place}`,
  place: heading.place,
  heading,
})

/** What the form lists: the rows that go first, then the rest under their headings. */
export function listItemsOf(
  rows: CheckedRow[],
  headings: Heading[],
  listedFirst: ReadonlySet<number>
): Item[] {
  const first = rows.filter(({ row }) => listedFirst.has(row.place))
  const rest = rows.filter(({ row }) => !listedFirst.has(row.place))
  const inOrder = [...headings.map(headingItem), ...rest.map(rowItem)].sort(
    (a, b) => byPlace(a, b) || ("heading" in a ? -1 : 1)
  )
  if (first.length === 0) {
    const band =
      rest.length > 0
        ? countOf(rest.length, "ingredient")
        : "No ingredients yet"
    return [{ id: "rest", band }, ...inOrder]
  }
  const open = doubtfulPlaces(rows).size
  const band =
    open > 0 ? countOf(open, "needs a look", "need a look") : "All checked"
  const more = { id: "rest", band: countOf(rest.length, "more ingredient") }
  return [
    { id: "first", band },
    ...first.map(rowItem),
    ...(rest.length > 0 ? [more] : []),
    ...inOrder,
  ]
}
