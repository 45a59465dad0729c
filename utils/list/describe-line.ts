import type { Lookup, Unit } from "@/types/catalog"
import type { ListLine } from "@/types/plan"
import { describeBuyable, rounded, roughly } from "@/utils/amounts/buyable"
import { formatAmount, unitLabel } from "@/utils/amounts/format"
import { EPSILON, inHandyUnit, isBoughtWhole } from "@/utils/amounts/units"
import { capitalised } from "@/utils/catalog/wording"
import {
  amountOf,
  atLeastZero,
  hasAmount,
  isAnyAmount,
  isEstimated,
  isGood,
  isTyped,
  settled,
  sizedAmountOf,
  smallestBuy,
  wanted,
} from "./line"
import { shownQuantity, type AmountField } from "./own-amounts"

export const inOneLine = (parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(" · ")

/** A quantity of this line, rounded only if it is an estimate; "" for "some". */
export function describeQuantity(
  line: ListLine,
  quantity: number,
  units: Lookup<Unit>
) {
  const { pack, isEstimate } = line.buying
  if (pack && !pack.isEstimate)
    return formatAmount(
      { quantity: quantity / pack.worth, unitId: pack.unitId },
      units
    )
  const amount = inHandyUnit(amountOf(line, quantity), units)
  const exact = formatAmount(amount, units)
  const rough = formatAmount(rounded(amount, units), units)
  return isEstimate && rough !== exact ? roughly(rough, true) : exact
}

/** A field's label with the unit that it is typed in: "At home (cups)". */
export function withUnitOf(
  { unitId }: AmountField,
  label: string,
  units: Lookup<Unit>
) {
  const unit = unitLabel({ quantity: 2, unitId }, units)
  return unit ? `${label} (${unit})` : label
}

const buyable = (line: ListLine, quantity: number, units: Lookup<Unit>) =>
  describeBuyable(sizedAmountOf(line, quantity), units, isEstimated(line))

/** A tick buys whole packs, yet the row goes on saying what was needed. */
function neededQuantity(line: ListLine) {
  const shown = shownQuantity(line)
  const spare =
    line.status === "ticked" ? atLeastZero(settled(line) - wanted(line)) : 0
  return spare < Math.min(smallestBuy(line), shown) - EPSILON
    ? shown - spare
    : shown
}

/** The row's title: "Onions" beside a count of 3, though the product is "onion". */
export function titleOf(line: ListLine, name: string) {
  const { pack, plural } = line.buying
  const isMany =
    (pack ?? line).unitId === null &&
    (shownQuantity(line) || wanted(line)) > (pack?.worth ?? 1) + EPSILON
  return capitalised(plural && isMany && hasAmount(line) ? plural : name)
}

/** What to pick up, and the line under the name. Screens, widget, print and text all show these. */
export function describeLine(
  line: ListLine,
  units: Lookup<Unit>,
  quantity = neededQuantity(line)
) {
  const { pack, note } = line.buying
  let { amount, detail } = buyable(line, quantity, units)
  if (amount && !pack && line.ownQty === null) {
    const isStated = line.needs.some((need) => isTyped(need) && need.worth > 0)
    if (line.needs.some(isAnyAmount) && !isStated)
      amount = `at least ${amount.replace("about ", "")}`
    else if (
      isBoughtWhole(line.unitId) &&
      line.needs.some((need) => need.quantity === null && !isGood(need))
    )
      detail = inOneLine([detail, "plus a little extra"])
  }
  const earlier =
    line.boughtQty - (line.status === "ticked" ? line.lastTickQty : 0)
  const bought =
    earlier > EPSILON &&
    hasAmount(line) &&
    `${buyable(line, earlier, units).amount} already bought`
  return { amount, details: inOneLine([detail, bought, note]) }
}

/** The same for Stock Check, which also says what came off the line. */
export function describeStock(line: ListLine, units: Lookup<Unit>) {
  if (line.status === "removed") {
    const why = line.isDeleted
      ? "Deleted"
      : line.stockQty > 0
        ? "All at home"
        : "None needed"
    return {
      amount: describeLine(line, units, wanted(line)).amount,
      details: why,
    }
  }
  const { amount, details } = describeLine(line, units)
  if (line.status === "ticked") return { amount, details: "Already bought" }
  const of = (quantity: number) => describeQuantity(line, quantity, units)
  return {
    amount,
    details: inOneLine([
      line.stockQty > 0 && hasAmount(line)
        ? `Need ${of(wanted(line))} · ${of(line.stockQty)} at home`
        : details,
      line.buying.staple === "large" && "More than a home usually keeps",
      line.buying.staple === "low" && "Running low",
    ]),
  }
}
