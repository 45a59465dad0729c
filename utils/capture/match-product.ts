import type { ProductMatch } from "@/types/capture"
import type { Catalog, ProductChoice } from "@/types/catalog"
import { findByName, rowsOf } from "@/utils/catalog/lookup"
import { suggestCategory } from "@/utils/shelf-guide/suggest-category"
import { stemKey } from "@/utils/text/words"

export function matchProduct(name: string, catalog: Catalog): ProductMatch {
  const synonym = findByName(catalog.productSynonyms, name)
  const exact =
    findByName(catalog.products, name) ??
    catalog.products.byId.get(synonym?.productId ?? "")
  if (exact) return { kind: "exact", product: exact }
  const key = stemKey(name)
  const product = rowsOf(catalog.products).find((p) => stemKey(p.name) === key)
  return product
    ? { kind: "inflected", product, suggestions: [] }
    : {
        kind: "unknown",
        categoryId: suggestCategory(name, catalog),
        suggestions: [],
      }
}

/** The choice that accepting the suggestion gives. */
export const acceptMatch = (
  name: string,
  match: ProductMatch
): ProductChoice =>
  match.kind === "unknown"
    ? { kind: "new", name, categoryId: match.categoryId }
    : { kind: "known", productId: match.product.id }
