import type { Catalog } from "@/types/catalog"
import { findProduct } from "@/utils/catalog/lookup"
import { headGroup } from "@/utils/shelf-guide/head-word"
import { groupOfPhrase } from "@/utils/shelf-guide/word-index"
import { stemsOf } from "@/utils/text/names"

/** Whether the catalog or the shelf guide has this very name. */
export const isListedGood = (name: string, catalog: Catalog) =>
  !!(findProduct(catalog, name) ?? groupOfPhrase(stemsOf(name)))

/** Whether the catalog has the name, or the shelf guide knows a word of it. */
export const namesGoods = (name: string, catalog: Catalog) =>
  !!(findProduct(catalog, name) ?? headGroup(name))
