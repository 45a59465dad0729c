// A line's arithmetic. A line without an amount counts as needing one of
// something, so that the same sums serve it.
import type { Amount } from "@/types/catalog"
import type { ListLine } from "@/types/plan"
import { formatQuantity } from "@/utils/amounts/format"
import { EPSILON, isBoughtWhole } from "@/utils/amounts/units"

const atLeastZero = (quantity: number) => (quantity < EPSILON ? 0 : quantity)

export const hasAmount = (line: ListLine) =>
  (line.ownQty ?? line.requiredQty) !== null

export const isNeeded = (line: ListLine) => line.needs.length > 0

/** The user's own quantity, else the required one. */
export const wanted = (line: ListLine) =>
  isNeeded(line) ? (line.ownQty ?? line.requiredQty ?? 1) : 0

export const toBuy = (line: ListLine) =>
  atLeastZero(wanted(line) - line.stockQty - line.boughtQty)

/** Nobody buys two thirds of an egg. */
export const toPickUp = (line: ListLine) =>
  isBoughtWhole(line.unitId)
    ? Math.ceil(toBuy(line) - EPSILON / 2)
    : toBuy(line)

export const amountOf = (line: ListLine, quantity: number): Amount => ({
  quantity: hasAmount(line) ? quantity : null,
  unitId: line.unitId,
})

export const isOnList = (line: ListLine) =>
  line.status !== "removed" && !line.isCleared

export const isStillToBuy = (line: ListLine) =>
  line.status === "open" || line.status === "unavailable"

export const isCoveredByStock = (line: ListLine) =>
  line.stockQty > 0 && toBuy(line) === 0 && isNeeded(line)

function statusOf(line: ListLine) {
  if (line.isDeleted) return "removed"
  if (toBuy(line) > 0)
    return line.status === "unavailable" ? "unavailable" : "open"
  return line.boughtQty > 0 ? "ticked" : "removed"
}

/** The line with these changes, and the status that follows from them. */
export function revise(line: ListLine, changed: Partial<ListLine>): ListLine {
  const next = { ...line, ...changed }
  const status = statusOf(next)
  return { ...next, status, isCleared: next.isCleared && status === "ticked" }
}

export function tick(line: ListLine) {
  if (!isStillToBuy(line)) return line
  const lastTickQty = toPickUp(line)
  return revise(line, { lastTickQty, boughtQty: line.boughtQty + lastTickQty })
}

/** Takes back the latest tick, and not what was bought before the line reopened. */
export function untick(line: ListLine) {
  if (line.status !== "ticked") return line
  const boughtQty = atLeastZero(line.boughtQty - line.lastTickQty)
  return revise(line, { boughtQty, lastTickQty: boughtQty })
}

export const withUnavailable = (line: ListLine, isUnavailable: boolean) =>
  isStillToBuy(line)
    ? revise(line, { status: isUnavailable ? "unavailable" : "open" })
    : line

export const withAllInStock = (line: ListLine) =>
  revise(line, { stockQty: line.stockQty + toBuy(line), isDeleted: false })

// The screen rounds, so typing the amount that it shows means that amount exactly.
const looksLike = (line: ListLine, typed: number, exact: number) =>
  hasAmount(line) &&
  formatQuantity(typed, line.unitId) === formatQuantity(exact, line.unitId)

export function withStock(line: ListLine, typed: number) {
  if (!hasAmount(line) && typed > 0) return line
  const isAll = looksLike(line, typed, wanted(line))
  return revise(line, {
    stockQty: isAll ? Math.max(typed, wanted(line)) : typed,
  })
}

/** One press of the stepper: to the next multiple of the step, stopping once at "all". */
export function withStockStep(line: ListLine, step: number) {
  const next = (Math.floor(line.stockQty / step + EPSILON) + 1) * step
  const all = wanted(line)
  const passesAll =
    (all - line.stockQty) * Math.sign(step) > EPSILON && (next - all) * step > 0
  return withStock(line, passesAll ? all : atLeastZero(next))
}

/** Null goes back to the required quantity. */
export function withOwnQuantity(line: ListLine, ownQty: number | null) {
  // Without an amount, stock only said "I have some", which is no number to subtract.
  const stockQty = hasAmount(line) || ownQty === null ? line.stockQty : 0
  return revise(line, { ownQty, stockQty, isDeleted: false })
}

/** Makes the list show this amount, whatever is in stock or already bought. */
export function withShownAmount(line: ListLine, quantity: number) {
  if (line.status === "ticked") {
    if (looksLike(line, quantity, line.lastTickQty)) return line
    const boughtQty = atLeastZero(line.boughtQty - line.lastTickQty) + quantity
    const ownQty = hasAmount(line) ? line.ownQty : quantity
    return revise(line, { boughtQty, lastTickQty: quantity, ownQty })
  }
  return withOwnQuantity(line, quantity + line.stockQty + line.boughtQty)
}

/** For a good without an amount that the user asks for again. */
export const askedAgain = (line: ListLine) =>
  isStillToBuy(line)
    ? line
    : revise(line, {
        ownQty: null,
        stockQty: 0,
        boughtQty: 0,
        lastTickQty: 0,
        isDeleted: false,
      })
