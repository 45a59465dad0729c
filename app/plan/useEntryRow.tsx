import { useProductName, useUnits } from "@/hooks/useCatalog"
import type { PlannedItem } from "@/types/recipe"
import { capitalised } from "@/utils/catalog/wording"
import { amountTexts } from "@/utils/goods/describe-item"
import { countOf } from "@/utils/text/names"
import { Thumbnail } from "../recipes/Thumbnail"

/** What a row shows of a planned recipe or good. */
export function useEntryRow(item: PlannedItem) {
  const units = useUnits()
  const productName = useProductName(item.productId ?? "")
  return item.kind === "good"
    ? { title: capitalised(productName), ...amountTexts(item, units) }
    : {
        title: capitalised(item.recipeName),
        subtitle: countOf(item.servings, "serving"),
        trailing: <Thumbnail photo={item.photo} />,
      }
}
