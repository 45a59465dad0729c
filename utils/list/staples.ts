import type { Buying, Demand, ListLine } from "@/types/plan"
import { converterOf } from "@/utils/amounts/converter"
import { sumOf } from "@/utils/amounts/pour"
import { EPSILON, isBoughtWhole } from "@/utils/amounts/units"
import { guideFigures } from "./equivalents"
import { isAnyAmount, isGood, settled } from "./line"
import type { Measures } from "./measures"

/** Grams or millilitres, for a staple of which the guide has no figure. */
const USUALLY_KEPT = 500
const USUALLY_KEPT_WHOLE = 3

export const isFromTap = ({ good, product }: Measures) =>
  good?.kept === Infinity && product.isStaple !== false

/** Estimates serve here without Combine, since they only decide whether to ask. */
function isBeyondKept(
  demands: Demand[],
  { catalog, product, good, read }: Measures
) {
  const { factor } = converterOf(catalog.units, [
    ...product.equivalents,
    ...guideFigures(good),
  ])
  const shares = demands.map(read).map(({ quantity, unitId }) => {
    const grams = factor(unitId, "g") ?? factor(unitId, "ml")
    if (grams) return (quantity * grams) / (good?.kept ?? USUALLY_KEPT)
    return isBoughtWhole(unitId) ? quantity / USUALLY_KEPT_WHOLE : 0
  })
  return sumOf(shares) > 1 + EPSILON
}

/** Judged on all of a product's demands, whichever lines they are on. */
export function stapleStateOf(
  demands: Demand[],
  measures: Measures
): Buying["staple"] {
  const { isStaple } = measures.product
  const isLikely =
    isStaple === null && !!measures.good?.kept && !demands.some(isGood)
  if (!isStaple && !isLikely) return null
  const isLarge = isBeyondKept(
    demands.filter((one) => !isGood(one)),
    measures
  )
  if (isLikely) return isLarge ? null : "likely"
  if (isLarge) return "large"
  return demands.some(isAnyAmount) ? "low" : "kept"
}

/** One that the user has changed by hand stays in sight as a row. */
export const isLikelyStaple = (line: ListLine) =>
  line.buying.staple === "likely" &&
  line.status === "open" &&
  settled(line) === 0 &&
  line.ownQty === null

export const isCoveredStaple = (line: ListLine) =>
  line.buying.staple === "kept" &&
  line.status === "removed" &&
  !line.needs.some(isGood)
