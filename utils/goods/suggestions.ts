import { STARTER_CATEGORIES } from "@/constants/starter-categories"
import type { Catalog, Product } from "@/types/catalog"
import type { ItemDraft } from "@/types/recipe"
import { formatSized } from "@/utils/amounts/format"
import { rowsOf } from "@/utils/catalog/lookup"
import { filterByName } from "@/utils/text/search"
import type { TypedGood } from "./typed-goods"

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

/** The products that a half-typed good may be: its match, those that hold its words, then those alike. */
export function productsFor<T extends Product>(
  { name, product, alikeIds }: TypedGood,
  products: T[]
) {
  const knownId = product.kind === "known" && product.productId
  return [
    ...new Set([
      ...products.filter(({ id }) => id === knownId),
      ...filterByName(products, name),
      ...products.filter(({ id }) => alikeIds.includes(id)),
    ]),
  ]
}

/** The likeliest few of those. */
export const completeGood = (
  good: TypedGood,
  catalog: Catalog,
  purchases: Purchases
) =>
  oftenBoughtFirst(
    productsFor(good, rowsOf(catalog.products)),
    purchases
  ).slice(0, MOST)

/** The most often bought products that are not wanted yet. */
export const oftenBought = (
  catalog: Catalog,
  purchases: Purchases,
  wantedIds: ReadonlySet<string>
) =>
  [...purchases.keys()]
    .filter((id) => !wantedIds.has(id))
    .flatMap((id) => catalog.products.byId.get(id) ?? [])
    .slice(0, MOST)

const JUST_SOME = { quantity: null, unitId: null, size: null, note: "" }

/** A known product, with the amount and note that were typed for it. */
export const asProduct = (
  productId: string,
  { quantity, unitId, size, note }: Omit<ItemDraft, "product"> = JUST_SOME
): ItemDraft => ({
  quantity,
  unitId,
  size,
  note,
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
  const item = `${formatSized(good, units)} ${product?.name ?? ""}`.trim()
  return `${item} (${shelf ?? `shelf not known: ${STARTER_CATEGORIES.other}`})`
}
