import type { Catalog } from "@/types/catalog"
import type { ListLine } from "@/types/plan"
import type { Store } from "@/types/store"
import { productName } from "@/utils/catalog/lookup"
import { describeLine, titleOf } from "@/utils/list/describe-line"
import { describeProgress, progressOf } from "@/utils/list/progress"
import { groupByShelf, orderCategories } from "@/utils/list/shelf-order"
import { byName } from "@/utils/text/names"

const WIDGET_LINES = 8

/** Everything that the widget shows. */
export type Snapshot = {
  progress: string
  lines: { id: string; name: string; amount: string }[]
}

type Place = { id: string; shelf: number; name: string }

const isBefore = (a: Place, b: Place) => (a.shelf - b.shelf || byName(a, b)) < 0

/** The products that come first in the store, in one pass and with no full sort. */
function leadingProducts(lines: ListLine[], catalog: Catalog, store?: Store) {
  const shelves = new Map(
    orderCategories(catalog, store).map(({ id }, shelf) => [id, shelf])
  )
  const leading: Place[] = []
  for (const id of new Set(lines.map((line) => line.productId))) {
    const product = catalog.products.byId.get(id)
    const shelf = product && shelves.get(product.categoryId)
    if (!product || shelf === undefined) continue
    const place = { id, shelf, name: product.name }
    const last = leading[WIDGET_LINES - 1]
    if (last && !isBefore(place, last)) continue
    leading.splice(
      leading.filter((one) => !isBefore(place, one)).length,
      0,
      place
    )
    leading.splice(WIDGET_LINES)
  }
  return new Set(leading.map(({ id }) => id))
}

export function takeSnapshot(
  lines: ListLine[],
  catalog: Catalog,
  store: Store | undefined
): Snapshot {
  const open = lines.filter((line) => line.status === "open")
  const leading = leadingProducts(open, catalog, store)
  const first = open.filter((line) => leading.has(line.productId))
  return {
    progress: describeProgress(progressOf(lines)),
    lines: groupByShelf(first, catalog, store)
      .flatMap((shelf) => shelf.lines)
      .slice(0, WIDGET_LINES)
      .map((line) => ({
        id: line.id,
        name: titleOf(line, productName(catalog, line.productId)),
        amount: describeLine(line, catalog.units).amount,
      })),
  }
}
