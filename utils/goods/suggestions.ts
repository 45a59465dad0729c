import { STARTER_CATEGORIES } from "@/constants/starter-categories"
import type { Catalog, Product } from "@/types/catalog"
import type { ItemDraft } from "@/types/recipe"
import { formatItem } from "@/utils/amounts/format"
import { rowsOf } from "@/utils/catalog/lookup"
import { filterByName } from "@/utils/text/search"

type Purchases = ReadonlyMap<string, number>

const MOST = 8

/** Stable, so products that were never bought keep their order. */
export const oftenBoughtFirst = <T extends { id: string }>(
  products: T[],
  purchases: Purchases
) =>
  [...products].sort(
    (a, b) => (purchases.get(b.id) ?? 0) - (purchases.get(a.id) ?? 0)
  )

const productsOf = (ids: Iterable<string>, catalog: Catalog): Product[] =>
  [...new Set(ids)]
    .flatMap((id) => catalog.products.byId.get(id) ?? [])
    .slice(0, MOST)

/** Known products for a half-typed name. */
export function completeGood(
  { name, alikeIds }: { name: string; alikeIds: string[] },
  catalog: Catalog,
  purchases: Purchases
) {
  const found = oftenBoughtFirst(
    filterByName(rowsOf(catalog.products), name),
    purchases
  )
  return productsOf(
    [...found.slice(0, MOST).map(({ id }) => id), ...alikeIds],
    catalog
  )
}

/** The most often bought products that are not wanted yet. */
export const oftenBought = (
  catalog: Catalog,
  purchases: Purchases,
  wantedIds: ReadonlySet<string>
) =>
  productsOf(
    [...purchases.keys()].filter((id) => !wantedIds.has(id)),
    catalog
  )

/** A known product, with the amount and note of what was typed for it. */
export const asProduct = (productId: string, typed?: ItemDraft): ItemDraft => ({
  ...(typed ?? { quantity: null, unitId: null, size: null, note: "" }),
  product: { kind: "known", productId },
})

/** "2 l milk (Dairy)": what was understood, and where it goes. */
export function describeGood(
  good: ItemDraft,
  { products, categories, units }: Catalog
) {
  const { product: choice } = good
  const product =
    choice.kind === "known" ? products.byId.get(choice.productId) : choice
  const shelf = categories.byId.get(product?.categoryId ?? "")?.name
  const item = formatItem(good, product?.name ?? "", units)
  return `${item} (${shelf ?? `shelf not known: ${STARTER_CATEGORIES.other}`})`
}
