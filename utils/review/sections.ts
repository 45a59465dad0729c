import type { CheckedRow, LeftOutLine } from "@/types/review"
import { countOf } from "@/utils/text/names"

type Item = { id: string } & (
  { title: string } | { checked: CheckedRow } | { line: LeftOutLine }
)

export const doubtfulPlaces = (rows: CheckedRow[]) =>
  new Set(rows.filter(({ doubt }) => doubt).map(({ row }) => row.place))

const rowItem = (checked: CheckedRow) => ({
  id: `row ${checked.row.place}`,
  checked,
})

const section = (id: string, title: string, items: Item[]) =>
  items.length > 0 ? [{ id, title }, ...items] : []

/** Headings and rows as shown: those listed first, the rest, then skipped lines. */
export function sectionsOf(
  rows: CheckedRow[],
  skipped: LeftOutLine[],
  listedFirst: ReadonlySet<number>
): Item[] {
  const first = rows.filter(({ row }) => listedFirst.has(row.place))
  const rest = rows.filter(({ row }) => !listedFirst.has(row.place))
  const open = doubtfulPlaces(first).size
  const restNoun = first.length > 0 ? "more ingredient" : "ingredient"
  return [
    ...section(
      "first",
      open > 0 ? countOf(open, "needs a look", "need a look") : "All checked",
      first.map(rowItem)
    ),
    ...(rows.length > 0
      ? section("rest", countOf(rest.length, restNoun), rest.map(rowItem))
      : [{ id: "rest", title: "No ingredients yet" }]),
    ...section(
      "skipped",
      `${countOf(skipped.length, "line")} skipped · tap to restore`,
      skipped.map((line) => ({ id: `line ${line.place}`, line }))
    ),
  ]
}
