import type { Catalog } from "@/types/catalog"
import { headGroup } from "@/utils/shelf-guide/head-word"
import { groupOfPhrase } from "@/utils/shelf-guide/word-index"
import { nameKey } from "@/utils/text/names"
import { stemsOf } from "@/utils/text/words"

/** The product with this name or synonym. */
export function findExact(name: string, catalog: Catalog) {
  if (!catalog.products.byId.size) return undefined
  const key = nameKey(name)
  const synonym = catalog.productSynonyms.byKey.get(key)
  return (
    catalog.products.byKey.get(key) ??
    (synonym && catalog.products.byId.get(synonym.productId))
  )
}

/** Whether the catalog or the shelf guide has this very name. */
export const isListedGood = (name: string, catalog: Catalog) =>
  !!(findExact(name, catalog) ?? groupOfPhrase(stemsOf(name)))

/** Whether the catalog has the name, or the shelf guide knows a word of it. */
export const namesGoods = (name: string, catalog: Catalog) =>
  !!(findExact(name, catalog) ?? headGroup(name))
