import type {
  Amount,
  Catalog,
  Equivalent,
  Lookup,
  Product,
  Unit,
} from "@/types/catalog"
import { formatAmount } from "@/utils/amounts/format"
import { conversionFactor } from "@/utils/amounts/units"
import { goodOfProduct } from "@/utils/goods-guide/find-good"
import { countOf } from "@/utils/text/names"

/** "1 piece = 150 g". */
export const describeEquivalent = (
  { unitId, quantity, inUnitId }: Equivalent,
  units: Lookup<Unit>
) =>
  [
    { quantity: 1, unitId },
    { quantity, unitId: inUnitId },
  ]
    .map((side) =>
      side.unitId ? formatAmount(side, units) : countOf(side.quantity, "piece")
    )
    .join(" = ")

/** The guide's figures that the user has not replaced. */
export function typicalEquivalents(
  product: Product,
  catalog: Catalog,
  amounts?: Amount[]
) {
  const good = goodOfProduct(product, catalog)
  return Object.entries(good?.grams ?? {}).flatMap(
    ([unit, quantity = 0]): Equivalent[] => {
      const unitId = unit === "piece" ? null : unit
      const isUsed =
        unit === good?.sold ||
        (amounts?.some((one) =>
          conversionFactor(one.unitId, unitId, catalog.units)
        ) ??
          true)
      const isReplaced = product.equivalents.some(
        (own) => own.unitId === unitId
      )
      const exists = unitId === null || catalog.units.byId.has(unitId)
      return isUsed && exists && !isReplaced
        ? [{ unitId, quantity, inUnitId: "g" }]
        : []
    }
  )
}
