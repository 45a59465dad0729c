// What the amounts of one product are worth in each other.
import type { Amount, Catalog, Product, SizedAmount } from "@/types/catalog"
import type { Part } from "@/types/goods"
import type { Demand, ListLine } from "@/types/plan"
import {
  converterOf,
  isPack,
  sidesOf,
  unitConverter,
} from "@/utils/amounts/converter"
import { isBoughtWhole } from "@/utils/amounts/units"
import { goodOfProduct } from "@/utils/goods-guide/find-good"
import { partsIn } from "@/utils/goods-guide/parts"
import {
  equivalentsOf,
  exactFigures,
  guideFigures,
  isMixedPieces,
  statedSizes,
} from "./equivalents"
import { isTyped } from "./line"

/** All that a list depends on beside its plan. */
export type Household = {
  catalog: Catalog
  isCombining: boolean
  isMetric: boolean
}

/** The sizes that `demands` state count too, so that 1 can joins 2 cans of 400 g. */
export function measuresOf(
  product: Product,
  demands: SizedAmount[],
  household: Household
) {
  const { units } = household.catalog
  const good = goodOfProduct(product, household.catalog)
  const guide = household.isCombining ? good : undefined
  const certain = exactFigures(product, good, demands)
  const sizes = statedSizes(demands, units)
  const countsPieces = isMixedPieces(demands, good)
  const packs = sizes.filter(
    (size) => isPack(size) && !(countsPieces && size.unitId === null)
  )
  const exact =
    certain.length > 0 ? converterOf(units, certain) : unitConverter(units)
  const known = [
    ...product.equivalents,
    ...certain,
    ...sizes,
    ...guideFigures(guide),
  ]
  const all = known.length > 0 ? converterOf(units, known) : exact

  /** A pack counts by its contents. Of two measures, a weight or a count is the one to buy by. */
  function measured(demand: Demand): Amount {
    const sides = sidesOf(demand, units)
    if (!sides || !demand.size) return demand
    const [count, contents] = sides
    if (countsPieces && count.unitId === null) return count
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
    const parts =
      good?.parts && !isTyped(demand)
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

  /** In its root, so that the units of one line compare. */
  const sizeOf = (unitId: string | null) => all.place(unitId).factor

  return {
    ...household,
    product,
    good,
    guide,
    packs,
    exact,
    all,
    read,
    keyOf,
    sizeOf,
  }
}

export type Measures = ReturnType<typeof measuresOf>
export type Reading = ReturnType<Measures["read"]>

/** How many of the line's unit one of this unit is, or null if that is not known. */
export function worthOn(
  line: ListLine,
  { unitId, size }: Omit<SizedAmount, "quantity">,
  household: Household
) {
  const product = household.catalog.products.byId.get(line.productId)
  if (line.buying.pack?.unitId === unitId) return line.buying.pack.worth
  const amounts = [...line.needs, { quantity: null, unitId, size }]
  return product
    ? measuresOf(product, amounts, household).all.factor(unitId, line.unitId)
    : null
}
