// An amount as a shopper wants it: what to pick up first, and the exact need second.
import type { Amount, Lookup, SizedAmount, Unit } from "@/types/catalog"
import { sidesOf } from "./converter"
import { formatAmount, formatContents } from "./format"
import { EPSILON, inHandyUnit, isCounted, isMetric, isNeat } from "./units"

export const roundUp = (quantity: number, step = 1) =>
  quantity > 0 ? Math.max(1, Math.ceil(quantity / step - EPSILON)) * step : 0

function roundingStep(quantity: number, unitId: string | null) {
  if (isCounted(unitId) || unitId === "oz") return 1
  if (!isMetric(unitId)) return quantity < 0.25 ? 0.125 : 0.25
  const step = 10 ** (Math.floor(Math.log10(quantity)) - 1)
  return unitId === "g" || unitId === "ml"
    ? Math.max(step, quantity < 10 ? 1 : 5)
    : step
}

/** In its handiest unit, and rounded up to a number that a person would write. */
export function rounded(
  amount: Amount,
  units: Lookup<Unit>,
  isEstimate = false
) {
  const { quantity, unitId } = inHandyUnit(amount, units)
  if (!quantity) return amount
  const isKept = isNeat(quantity, unitId) && !isCounted(unitId) && !isEstimate
  const step = roundingStep(quantity, unitId)
  return inHandyUnit(
    { quantity: isKept ? quantity : roundUp(quantity, step), unitId },
    units
  )
}

export const roughly = (text: string, isEstimate: boolean | undefined) =>
  isEstimate ? `about ${text}` : text

/** Such as "3 cans" with "15 oz each", or "1 bunch" with "Need 2 tbsp". */
export function describeBuyable(
  wanted: SizedAmount,
  units: Lookup<Unit>,
  isEstimate = false
) {
  if (wanted.quantity === null) return { amount: "", detail: "" }
  const buyable = rounded(wanted, units, isEstimate)
  const measure = roughly(formatAmount(buyable, units), isEstimate)
  const [count] = sidesOf(wanted, units) ?? []
  if (!count?.quantity || !wanted.size) {
    const exact = formatAmount(wanted, units)
    // "Need 1½" helps, and "Need 2.23" does not.
    const isPartial =
      isCounted(wanted.unitId) &&
      !isEstimate &&
      exact !== measure &&
      !exact.includes(".")
    return { amount: measure, detail: isPartial ? `Need ${exact}` : "" }
  }
  const quantity = roundUp(count.quantity)
  const packs = formatAmount({ ...count, quantity }, units)
  if (wanted.size.isEstimate)
    return { amount: roughly(packs, quantity > 1), detail: `Need ${measure}` }
  const each = `${formatContents(wanted.size, units)}${quantity > 1 ? " each" : ""}`
  const isExact = quantity - count.quantity < 0.1
  return { amount: packs, detail: isExact ? each : `${each}, need ${measure}` }
}
