import type { Catalog } from "@/types/catalog"
import type { RowFacts } from "@/types/goods"
import { findProduct } from "@/utils/catalog/lookup"
import {
  identifyCounted,
  identifyName,
} from "@/utils/goods-guide/identify-name"
import { textOfWords, wordsOf } from "@/utils/goods-guide/words"
import { stemKey } from "@/utils/text/names"

/** Reads "7 basil leaves" as 7 leaves of basil. A row that was saved before keeps its unit. */
export function readBitsAsUnit(name: string, row: RowFacts, catalog: Catalog) {
  if (!row.quantity || row.unitId || !row.source?.includes(name)) return null
  const { key, good } = identifyName(name)
  if (key === identifyCounted(name).key || findProduct(catalog, name))
    return null
  const words = wordsOf(name)
  const unitId = Object.keys(good?.grams ?? {}).find(
    (id) => id !== "piece" && stemKey(id) === words.at(-1)?.key
  )
  return unitId && catalog.units.byId.has(unitId)
    ? { name: textOfWords(words.slice(0, -1)), unitId }
    : null
}
