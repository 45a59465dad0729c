import type { Catalog } from "@/types/catalog"
import type { ListLine } from "@/types/plan"
import { productName } from "@/utils/catalog/lookup"
import { describeLine, titleOf } from "@/utils/list/describe-line"
import type { Shelf } from "@/utils/list/shelf-order"

export const LIST_TITLE = "Shopping list"

export type ListSection = {
  heading: string
  rows: { name: string; amount: string; details: string }[]
}

/** What is still to buy, shelf by shelf, then what is unavailable. */
export function listSections(
  { open, unavailable }: Record<"open" | "unavailable", Shelf[]>,
  catalog: Catalog
): ListSection[] {
  const section = (heading: string, lines: ListLine[]) => ({
    heading,
    rows: lines.map((line) => ({
      name: titleOf(line, productName(catalog, line.productId)),
      ...describeLine(line, catalog.units),
    })),
  })
  return [
    ...open.map(({ category, lines }) => section(category.name, lines)),
    section(
      "Unavailable",
      unavailable.flatMap(({ lines }) => lines)
    ),
  ].filter(({ rows }) => rows.length > 0)
}
