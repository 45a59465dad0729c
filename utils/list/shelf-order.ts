import { STARTER_CATEGORIES } from "@/constants/starter-categories"
import type { Catalog, Category } from "@/types/catalog"
import type { ListLine } from "@/types/plan"
import type { Store } from "@/types/store"
import { rowsOf } from "@/utils/catalog/lookup"
import { byName, compareText } from "@/utils/text/names"

export type Shelf = { category: Category; lines: ListLine[] }

/** Every category: those in the store's order or else the built-in one, then the rest by name. */
export function orderCategories(catalog: Catalog, store: Store | undefined) {
  const order = store?.categoryOrder ?? Object.keys(STARTER_CATEGORIES)
  const listed = new Set(order)
  const rest = rowsOf(catalog.categories).filter(({ id }) => !listed.has(id))
  return [
    ...order.flatMap((id) => catalog.categories.byId.get(id) ?? []),
    ...rest.sort(byName),
  ]
}

// Among one product's lines: measures, then the count, then "some".
const rankOf = (line: ListLine) =>
  line.requiredQty === null ? 2 : line.unitId ? 0 : 1

export function groupByShelf(
  lines: Iterable<ListLine>,
  catalog: Catalog,
  store: Store | undefined
): Shelf[] {
  const byCategory = new Map<string, { name: string; line: ListLine }[]>()
  for (const line of lines) {
    const product = catalog.products.byId.get(line.productId)
    if (!product) continue
    const group = byCategory.get(product.categoryId) ?? []
    group.push({ name: product.name, line })
    byCategory.set(product.categoryId, group)
  }
  return orderCategories(catalog, store).flatMap((category) => {
    const group = byCategory
      .get(category.id)
      ?.sort(
        (a, b) =>
          byName(a, b) ||
          rankOf(a.line) - rankOf(b.line) ||
          compareText(a.line.unitId ?? "", b.line.unitId ?? "")
      )
    return group ? [{ category, lines: group.map(({ line }) => line) }] : []
  })
}
