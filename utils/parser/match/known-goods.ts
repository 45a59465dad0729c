import type { Catalog } from "@/types/catalog"
import { findProduct } from "@/utils/catalog/lookup"
import { goodSpelt } from "@/utils/goods-guide/guide-index"
import { headGroup } from "@/utils/shelf-guide/head-word"
import { groupOfPhrase } from "@/utils/shelf-guide/word-index"
import { stemsOf } from "@/utils/text/names"

/** Whether the catalog or the shelf guide has this very name. */
export const isListedGood = (name: string, catalog: Catalog) =>
  !!(
    goodSpelt(name) ??
    findProduct(catalog, name) ??
    groupOfPhrase(stemsOf(name))
  )

/** Whether the catalog has the name, or the shelf guide knows a word of it. */
export const namesGoods = (name: string, catalog: Catalog) =>
  !!(goodSpelt(name) ?? findProduct(catalog, name) ?? headGroup(name))
