// What the amounts of one product are worth in each other.
import type {
  Amount,
  Catalog,
  Equivalent,
  Product,
  SizedAmount,
} from "@/types/catalog"
import type { Good, Part, Weights } from "@/types/goods"
import type { Demand } from "@/types/plan"
import {
  converterOf,
  isPack,
  sidesOf,
  unitConverter,
} from "@/utils/amounts/converter"
import { isBoughtWhole } from "@/utils/amounts/units"
import { goodOfProduct } from "@/utils/goods-guide/find-good"
import { partsIn } from "@/utils/goods-guide/parts"

/** All that a list depends on beside its plan. */
export type Household = {
  catalog: Catalog
  isCombining: boolean
  isMetric: boolean
}

const STICK: Equivalent[] = [
  { unitId: "stick", quantity: 8, inUnitId: "tbsp" },
  { unitId: "stick", quantity: 4, inUnitId: "oz" },
]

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

/** The sizes that `demands` state count too, so that 1 can joins 2 cans of 400 g. */
export function measuresOf(
  product: Product,
  demands: SizedAmount[],
  household: Household
) {
  const { units } = household.catalog
  const good = goodOfProduct(product, household.catalog)
  const guide = household.isCombining ? good : undefined
  const sticks =
    good?.hasSticks && demands.some(({ unitId }) => unitId === "stick")
      ? STICK
      : []
  const sizes = demands.flatMap(({ size }) => size ?? [])
  const exact =
    sticks.length > 0 ? converterOf(units, sticks) : unitConverter(units)
  const known = [
    ...product.equivalents,
    ...sticks,
    ...sizes,
    ...guideFigures(guide),
  ]
  const all = known.length > 0 ? converterOf(units, known) : exact

  /** A pack counts by its contents. Of two measures, a weight or a count is the one to buy by. */
  function measured(demand: Demand): Amount {
    const sides = sidesOf(demand, units)
    if (!sides || !demand.size) return demand
    const [count, contents] = sides
    if (isPack(demand.size) || exact.factor(contents.unitId, "g"))
      return contents
    return isBoughtWhole(count.unitId) ? count : demand
  }

  /** The grams of the good that one of this unit of a part costs. */
  function costOf(part: Part, unitId: string | null) {
    for (const cost of equivalentsOf(good?.parts?.[part])) {
      const factor = cost.unitId && exact.factor(unitId, cost.unitId)
      if (factor) return factor * cost.quantity
    }
    return null
  }

  /** "2 tbsp juice" measures a part, while "juice of 2" counts whole lemons. */
  function read(demand: Demand) {
    const amount = measured(demand)
    const parts = good?.parts
      ? partsIn(demand.note).filter((one) => good.parts?.[one])
      : []
    const isPacked = demand.size && isPack(demand.size)
    const cost = parts[0] && !isPacked ? costOf(parts[0], amount.unitId) : null
    const quantity = amount.quantity ?? 0
    return cost && guide
      ? {
          demand,
          parts,
          part: "",
          quantity: quantity * cost,
          unitId: "g",
          isCost: true,
        }
      : {
          demand,
          parts,
          part: (cost && parts[0]) || "",
          quantity,
          unitId: amount.unitId,
          isCost: false,
        }
  }

  /** Amounts with the same key share a line. */
  const keyOf = (part: string, unitId: string | null) =>
    `${part}|${all.place(unitId).rootId ?? ""}`

  return { ...household, product, good, guide, exact, all, read, keyOf }
}

export type Measures = ReturnType<typeof measuresOf>
export type Reading = ReturnType<Measures["read"]>
