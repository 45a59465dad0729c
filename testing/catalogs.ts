import { lookupOf } from "@/utils/catalog/lookup"
import { starterCatalog } from "@/utils/catalog/starter-catalog"

/** A new install's catalog plus some products, each with its name as its id. */
export function catalogWith(products = [], synonyms = {}) {
  return {
    ...starterCatalog(),
    products: lookupOf(
      products.map((product) => {
        const fields = typeof product === "string" ? { name: product } : product
        return {
          id: fields.name,
          categoryId: "other",
          defaultUnitId: null,
          equivalents: [],
          isStaple: null,
          ...fields,
        }
      })
    ),
    productSynonyms: lookupOf(
      Object.entries(synonyms).map(([text, productId]) => ({
        id: text,
        text,
        productId,
      }))
    ),
  }
}
