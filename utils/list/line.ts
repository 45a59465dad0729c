// A line's arithmetic. A line without an amount counts the times that it was
// asked for, so that the same sums serve it.
import type { Amount, SizedAmount } from "@/types/catalog"
import type { Demand, ListLine, Need } from "@/types/plan"
import { roundUp } from "@/utils/amounts/buyable"
import { pour, sumOf } from "@/utils/amounts/pour"
import { EPSILON, isBoughtWhole } from "@/utils/amounts/units"

export const atLeastZero = (quantity: number) =>
  quantity < EPSILON ? 0 : quantity

export const isGood = (demand: Demand) => demand.recipeName === null

/** "milk", typed with no amount: as much as the user usually buys. */
export const isAnyAmount = (demand: Demand) =>
  isGood(demand) && demand.quantity === null

export const worthOf = (needs: Pick<Need, "worth">[]) =>
  sumOf(needs.map(({ worth }) => worth))

export const hasAmount = (line: ListLine) => line.requiredQty !== null

export const isEstimated = (line: ListLine) =>
  line.buying.isEstimate && line.ownQty === null

export const required = ({
  requiredQty,
  needs,
}: Pick<ListLine, "requiredQty" | "needs">) =>
  requiredQty ?? Math.max(worthOf(needs), Math.min(needs.length, 1))

/** An own quantity grows with the need. As that shrinks, only a lowered one follows. */
export function chosen(line: ListLine, need = required(line)) {
  const { ownQty, ownBaseQty } = line
  if (ownQty === null) return need
  if (need > ownBaseQty) return ownQty + need - ownBaseQty
  return ownQty > ownBaseQty + EPSILON ? ownQty : Math.min(ownQty, need)
}

export const wanted = (line: ListLine) => chosen(line) + line.againQty

export const isNeeded = (line: ListLine) =>
  line.needs.length > 0 || wanted(line) > 0

/** A staple covers what the recipes need, and never a typed good. */
export const atHome = (line: ListLine) =>
  line.buying.staple === "kept"
    ? Math.max(
        line.stockQty,
        required(line) - worthOf(line.needs.filter(isGood))
      )
    : line.stockQty

export const settled = (line: ListLine) =>
  atHome(line) + line.boughtQty + line.droppedQty

export const toBuy = (line: ListLine) =>
  atLeastZero(wanted(line) - settled(line))

/** Nobody buys two thirds of an egg or of a can. */
export function toPickUp(line: ListLine) {
  const whole = line.buying.pack?.worth ?? Number(isBoughtWhole(line.unitId))
  return whole
    ? Math.max(roundUp(toBuy(line), whole), toBuy(line))
    : toBuy(line)
}

export const amountOf = (line: ListLine, quantity: number): Amount => ({
  quantity: hasAmount(line) ? quantity : null,
  unitId: line.unitId,
})

/** A quantity of the line with its pack, so that it reads the same away from the list. */
export function sizedAmountOf(line: ListLine, quantity: number): SizedAmount {
  if (!line.buying.pack) return { ...amountOf(line, quantity), size: null }
  const { worth, ...size } = line.buying.pack
  return {
    quantity: quantity * (size.quantity / worth),
    unitId: size.inUnitId,
    size,
  }
}

/** What is left to buy, as a good for a reminder or the next plan. */
export const leftOn = (line: ListLine) => ({
  productId: line.productId,
  ...sizedAmountOf(line, toBuy(line)),
  note: line.buying.note,
})

export const isOnList = (line: ListLine) =>
  line.status !== "removed" && !line.isCleared

export const isStillToBuy = (line: ListLine) =>
  line.status === "open" || line.status === "unavailable"

export const isCoveredByStock = (line: ListLine) =>
  line.stockQty > 0 && toBuy(line) === 0 && !line.isDeleted && isNeeded(line)

function statusOf(line: ListLine) {
  if (toBuy(line) > 0) return line.isUnavailable ? "unavailable" : "open"
  return line.boughtQty > 0 && !line.isDeleted ? "ticked" : "removed"
}

/** The line with these changes, and the status that follows from them. */
export function revise(line: ListLine, changed: Partial<ListLine>): ListLine {
  const next = { ...line, ...changed }
  next.status = statusOf(next)
  next.isDeleted &&= next.status === "removed"
  next.isCleared &&= next.status === "ticked"
  return next
}

/** The other phones' trips that have a share in the line. */
export const tripIdsOn = ({ needs, boughtFor }: ListLine) => [
  ...new Set([
    ...Object.keys(boughtFor),
    ...needs.flatMap(({ tripId }) => tripId ?? []),
  ]),
]

/** Says which trips a purchase was for, so that two phones can tell one purchase from two. */
export function withBought(
  line: ListLine,
  boughtQty: number,
  lastTickQty: number
) {
  const { needs, boughtFor } = line
  const tripIds = tripIdsOn(line)
  const isMore = boughtQty > line.boughtQty
  const shares = tripIds.map((id) =>
    Math.max(
      boughtFor[id] ?? 0,
      isMore ? worthOf(needs.filter(({ tripId }) => tripId === id)) : 0
    )
  )
  const hasOwn = needs.some(({ tripId }) => !tripId)
  const parts = pour(boughtQty, [...shares, hasOwn ? Infinity : 0])
  return revise(line, {
    boughtQty,
    lastTickQty,
    boughtFor: Object.fromEntries(
      tripIds.map((id, at) => [id, parts[at] ?? 0])
    ),
  })
}

export function tick(line: ListLine) {
  if (!isStillToBuy(line)) return line
  const picked = toPickUp(line)
  return withBought(line, line.boughtQty + picked, picked)
}

/** Takes back the latest tick, and not what was bought before the line reopened. */
export function untick(line: ListLine) {
  if (line.status !== "ticked") return line
  const earlier = atLeastZero(line.boughtQty - line.lastTickQty)
  return withBought(line, earlier, earlier)
}

export const withUnavailable = (line: ListLine, isUnavailable: boolean) =>
  isStillToBuy(line) ? revise(line, { isUnavailable }) : line

export const withDeleted = (line: ListLine, isDeleted: boolean) =>
  revise(line, {
    isDeleted,
    droppedQty: isDeleted ? line.droppedQty + toBuy(line) : 0,
  })
