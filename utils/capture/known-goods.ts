import type { Catalog } from "@/types/catalog"
import { findByName } from "@/utils/catalog/lookup"
import { headGroup } from "@/utils/shelf-guide/head-word"
import { groupOfPhrase } from "@/utils/shelf-guide/word-index"
import { stemsOf } from "@/utils/text/words"

/** The product with this name or synonym. */
export function findExact(name: string, catalog: Catalog) {
  const synonym = findByName(catalog.productSynonyms, name)
  return (
    findByName(catalog.products, name) ??
    (synonym && catalog.products.byId.get(synonym.productId))
  )
}

/** Whether the catalog or the shelf guide has this very name. */
export const isListedGood = (name: string, catalog: Catalog) =>
  !!(findExact(name, catalog) ?? groupOfPhrase(stemsOf(name)))

/** Whether the catalog has the name, or the shelf guide knows a word of it. */
export const namesGoods = (name: string, catalog: Catalog) =>
  !!(findExact(name, catalog) ?? headGroup(name))
