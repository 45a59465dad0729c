import type { Catalog } from "@/types/catalog"
import type { Ingredient } from "@/types/recipe"
import { formatSized } from "@/utils/amounts/format"
import { inHandyUnit } from "@/utils/amounts/units"
import { productName } from "@/utils/catalog/lookup"
import { capitalised } from "@/utils/catalog/wording"

/** The texts of a recipe's row, at `scale` times its amount. Unscaled, it keeps the unit as written. */
export function describeIngredient(
  { productId, quantity, unitId, size, note }: Ingredient,
  scale: number,
  catalog: Catalog
) {
  const scaled = { quantity: quantity && quantity * scale, unitId }
  const amount = scale === 1 ? scaled : inHandyUnit(scaled, catalog.units)
  return {
    title: capitalised(productName(catalog, productId)),
    subtitle: note,
    value: formatSized({ ...amount, size }, catalog.units),
  }
}
