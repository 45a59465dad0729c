// The amounts that the user enters on a line: stock, and their own quantity.
import type { Amount, Lookup, Unit } from "@/types/catalog"
import type { ListLine } from "@/types/plan"
import { rounded, roundUp } from "@/utils/amounts/buyable"
import { formatQuantity } from "@/utils/amounts/format"
import { EPSILON, isBoughtWhole, rootOf } from "@/utils/amounts/units"
import {
  amountOf,
  atHome,
  atLeastZero,
  hasAmount,
  isEstimated,
  isGood,
  required,
  revise,
  settled,
  toBuy,
  wanted,
  withBought,
  withDeleted,
} from "./line"

/** The unit beside a field. `worth` is one of it, and `shown` the amount on screen, in the line's unit. */
export type AmountField = {
  unitId: string | null
  worth: number
  shown: number
}

function fieldOf(
  line: ListLine,
  { quantity, unitId }: Amount,
  units: Lookup<Unit>
): AmountField {
  const worth = rootOf(unitId, units).factor / rootOf(line.unitId, units).factor
  return { unitId, worth, shown: (quantity ?? 0) * worth }
}

/** The need as Stock Check states it. */
export function needField(line: ListLine, units: Lookup<Unit>): AmountField {
  const { pack } = line.buying
  if (pack && !pack.isEstimate) return { ...pack, shown: wanted(line) }
  return fieldOf(
    line,
    isBoughtWhole(line.unitId)
      ? amountOf(line, wanted(line))
      : rounded(amountOf(line, wanted(line)), units, isEstimated(line)),
    units
  )
}

/** What is to buy, or on a ticked line what was just bought. */
export const shownQuantity = (line: ListLine) =>
  line.status === "ticked" ? line.lastTickQty : toBuy(line)

/** The amount as the List shows it. */
export function listField(line: ListLine, units: Lookup<Unit>): AmountField {
  const { pack } = line.buying
  if (pack) return { ...pack, shown: roundUp(shownQuantity(line), pack.worth) }
  return fieldOf(
    line,
    rounded(amountOf(line, shownQuantity(line)), units, isEstimated(line)),
    units
  )
}

export const fieldText = (quantity: number, { unitId, worth }: AmountField) =>
  formatQuantity(quantity / worth, unitId)

/** The screen rounds, so typing the amount that it shows is no less than that amount. */
export const meaning = (typed: number, field: AmountField) =>
  fieldText(typed, field) === fieldText(field.shown, field)
    ? Math.max(typed, field.shown)
    : typed

export function withStock(line: ListLine, stockQty: number) {
  const stocked = revise(line, { stockQty, typedStockQty: stockQty })
  return line.isDeleted
    ? withDeleted(withDeleted(stocked, false), true)
    : stocked
}

/** Taking it back returns to the stock that was typed, unless that is enough by itself. */
export function withAllInStock(line: ListLine, hasAll: boolean) {
  const restored = line.isDeleted ? withDeleted(line, false) : line
  if (hasAll)
    return revise(restored, { stockQty: atHome(restored) + toBuy(restored) })
  const typed = revise(line, { stockQty: line.typedStockQty })
  return toBuy(typed) > 0 ? typed : withStock(line, 0)
}

/** One press of the stepper: to the next multiple of the step, stopping once at "all". */
export function withStockStep(line: ListLine, step: number) {
  const next = (Math.floor(line.stockQty / step + EPSILON) + 1) * step
  const all = wanted(line)
  const passesAll =
    (all - line.stockQty) * Math.sign(step) > EPSILON && (next - all) * step > 0
  return withStock(line, passesAll ? all : atLeastZero(next))
}

/** A line without an amount, ready to take one. Its stock only said "I have some". */
export const withUnit = (line: ListLine, unitId: string | null): ListLine =>
  hasAmount(line)
    ? line
    : {
        ...line,
        unitId,
        requiredQty: 0,
        needs: line.needs.map((need) => ({ ...need, worth: 0 })),
        additions: [],
        stockQty: 0,
        boughtQty: 0,
        lastTickQty: 0,
        boughtFor: {},
        droppedQty: 0,
      }

/** Null goes back to what the plan requires, which may be no amount at all. */
export function withOwnQuantity(line: ListLine, ownQty: number | null) {
  const isSomeAgain =
    ownQty === null && line.requiredQty === 0 && line.needs.length > 0
  return revise(line, {
    ownQty,
    ownBaseQty: required(line),
    additions: [],
    droppedQty: 0,
    isDeleted: false,
    ...(isSomeAgain && {
      requiredQty: null,
      unitId: null,
      needs: line.needs.map((need) => ({
        ...need,
        worth: Number(isGood(need)),
      })),
    }),
  })
}

/** Makes the list show this amount, whatever is in stock or already bought. */
export function withShownAmount(line: ListLine, quantity: number) {
  if (line.status !== "ticked")
    return withOwnQuantity(line, quantity + settled(line) - line.droppedQty)
  const counted =
    wanted(line) === 0 && line.needs.length > 0
      ? withOwnQuantity(line, quantity)
      : line
  return withBought(
    counted,
    atLeastZero(line.boughtQty - line.lastTickQty) + quantity,
    quantity
  )
}
