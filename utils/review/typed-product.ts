import type { Catalog, Product, ProductChoice } from "@/types/catalog"
import type { ReviewRow } from "@/types/review"
import { matchProduct } from "@/utils/parser/match/match-product"
import { suggestCategory } from "@/utils/shelf-guide/suggest-category"
import { tidyName } from "@/utils/text/names"

/**
 * What a name typed for a row means. Only its very name or a synonym is a known
 * product here, so that the user can always make a new one.
 */
export function readProductName(
  typed: { name: string; categoryId: string | null },
  row: ReviewRow,
  catalog: Catalog
): { product: ProductChoice; suggestions: Product[] } {
  const name = tidyName(typed.name)
  const match = matchProduct(name, catalog, row)
  const before = row.product
  if (match.kind === "exact") {
    const productId = match.product.id
    return {
      product: { kind: "known", productId },
      suggestions: row.suggestions.filter(({ id }) => id !== productId),
    }
  }
  const shelfBefore = before.kind === "new" ? before.categoryId : null
  const isSameName = before.kind === "new" && before.name === name
  const categoryId =
    typed.categoryId ??
    (isSameName ? null : suggestCategory(name, catalog, row)) ??
    shelfBefore
  const closest = match.kind === "unknown" ? [] : [match.product]
  return {
    product: { kind: "new", name, categoryId },
    suggestions: [...closest, ...match.suggestions],
  }
}
