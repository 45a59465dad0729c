// The equivalents that a product has beside the user's own: exact, stated by its rows, and typical.
import type { Catalog, Equivalent, Product, SizedAmount } from "@/types/catalog"
import type { Good, Weights } from "@/types/goods"
import { unitConverter } from "@/utils/amounts/converter"
import { isCounted } from "@/utils/amounts/units"
import { stemKey, stemsOf } from "@/utils/text/names"

const STICK: Equivalent[] = [
  { unitId: "stick", quantity: 8, inUnitId: "tbsp" },
  { unitId: "stick", quantity: 4, inUnitId: "oz" },
]

/** A stick of butter, and a leaf as one of "bay leaves". */
export function exactFigures(
  product: Product,
  good: Good | undefined,
  demands: SizedAmount[]
): Equivalent[] {
  const unitIds = demands.map(({ unitId }) => unitId)
  if (good?.hasSticks && unitIds.includes("stick")) return STICK
  const unitId =
    unitIds.includes(null) &&
    unitIds.find(
      (id) =>
        id && isCounted(id) && stemKey(id) === stemsOf(product.name).at(-1)
    )
  return unitId ? [{ unitId, quantity: 1, inUnitId: null }] : []
}

/** The guide's cup is 240 ml, whatever the user's is. */
export const equivalentsOf = (grams: Weights = {}) =>
  Object.entries(grams).map(([unit, quantity = 0]): Equivalent => ({
    unitId: unit === "piece" ? null : unit === "cup" ? "ml" : unit,
    quantity: unit === "cup" ? quantity / 240 : quantity,
    inUnitId: "g",
  }))

const TRACES: Equivalent[] = Object.entries({
  pinch: 0.3,
  dash: 0.6,
  drop: 0.05,
  splash: 15,
}).map(([unitId, quantity]) => ({ unitId, quantity, inUnitId: "ml" }))

export const guideFigures = (good: Good | undefined) =>
  good ? [...equivalentsOf(good.grams), ...TRACES] : []

/** Smallest first. A pack under about half of the largest would be bought by the dozen. */
export function statedSizes(demands: SizedAmount[], units: Catalog["units"]) {
  const { place } = unitConverter(units)
  const contentsOf = (size: Equivalent) =>
    size.quantity * place(size.inUnitId).factor
  const sizes = demands.flatMap(({ size }) => size ?? [])
  const isDwarfed = (size: Equivalent) =>
    sizes.some(
      (other) =>
        other.unitId === size.unitId &&
        contentsOf(size) < 0.45 * contentsOf(other)
    )
  return sizes
    .filter((size) => !isDwarfed(size))
    .sort((a, b) => contentsOf(a) - contentsOf(b))
}

/** A large and a small onion are two onions, whatever each weighs. */
export function isMixedPieces(demands: SizedAmount[], good: Good | undefined) {
  const pieces = demands.filter(
    (demand) =>
      demand.quantity !== null && (demand.size ?? demand).unitId === null
  )
  return (
    good?.sold === "piece" &&
    new Set(pieces.map(({ size }) => size?.quantity)).size > 1
  )
}
