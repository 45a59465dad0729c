import type { Catalog, Product, ProductChoice } from "@/types/catalog"
import type { ReviewRow } from "@/types/review"
import { findProduct } from "@/utils/catalog/lookup"
import { productKey } from "@/utils/catalog/product-key"
import { matchProduct } from "@/utils/parser/match/match-product"
import { tidyName } from "@/utils/text/names"
import type { NewProduct } from "./row-products"

/**
 * What a name typed for a row means. Only its very name or a synonym is a known
 * product here, so that the user can always make a new one.
 */
export function readProductName(
  typed: { name: string; categoryId: string | null },
  row: ReviewRow,
  others: ReadonlyMap<string, NewProduct>,
  catalog: Catalog
): { product: ProductChoice; suggestions: Product[] } {
  const name = tidyName(typed.name)
  const known = findProduct(catalog, name)
  if (known) {
    return {
      product: { kind: "known", productId: known.id },
      suggestions: row.match.suggestions.filter(({ id }) => id !== known.id),
    }
  }
  const match = matchProduct(name, catalog, row)
  const own = row.product.kind === "new" ? row.product : undefined
  const categoryId =
    typed.categoryId ??
    (own?.name === name ? own : others.get(productKey(name)))?.categoryId ??
    match.categoryId ??
    own?.categoryId ??
    null
  const closest = match.kind === "unknown" ? [] : [match.product]
  return {
    product: { kind: "new", name, categoryId },
    suggestions: [...closest, ...match.suggestions],
  }
}
