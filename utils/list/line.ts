// A line's arithmetic. A line without an amount counts the times that it was
// asked for, so that the same sums serve it.
import type { Amount, SizedAmount } from "@/types/catalog"
import type { Demand, ListLine, Need } from "@/types/plan"
import { roundUp } from "@/utils/amounts/buyable"
import { pour, sumOf } from "@/utils/amounts/pour"
import { EPSILON, isCounted } from "@/utils/amounts/units"

export const atLeastZero = (quantity: number) =>
  quantity < EPSILON ? 0 : quantity

export const isGood = (demand: Demand) => demand.recipeName === null

/** What was carried over or received may be a sum of recipes. */
export const isTyped = (demand: Demand) => isGood(demand) && !demand.isOneOff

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

/** Each file gives a share new entries, so shares go by their trip. */
export const additionKey = (demand: Demand) =>
  demand.tripId ? `${demand.tripId}|${isAnyAmount(demand)}` : demand.entryId

const worthAdded = ({ needs }: ListLine, additions: ListLine["additions"]) =>
  sumOf(
    additions.map(({ key }) =>
      worthOf(needs.filter((need) => additionKey(need) === key))
    )
  )

/** An own quantity grows with the need. As that shrinks, only a lowered one follows. */
export function chosen(line: ListLine) {
  const { ownQty, ownBaseQty } = line
  if (ownQty === null) return required(line)
  const added = worthAdded(line, line.additions)
  const need = required(line) - added
  if (need > ownBaseQty) return added + ownQty + need - ownBaseQty
  return (
    added + (ownQty > ownBaseQty + EPSILON ? ownQty : Math.min(ownQty, need))
  )
}

/** An added good opens in full: nothing that was at home, bought or dropped before counts for it. */
export function wanted(line: ListLine) {
  const { additions, lastTickQty } = line
  if (additions.length === 0) return chosen(line)
  const open = Math.max(
    chosen(line) - settled(line),
    ...additions.map(
      ({ metQty }, at) => worthAdded(line, additions.slice(at)) - metQty
    )
  )
  if (open > EPSILON) return settled(line) + open
  // One without an amount reopens the line as it was.
  return additions.some(({ metQty }) => metQty === 0)
    ? settled(line) + (lastTickQty || chosen(line) || required(line) || 1)
    : settled(line) + open
}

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

/** Nobody buys two thirds of an egg or of a can. 0 if any amount can be bought. */
export const smallestBuy = (line: ListLine) =>
  line.buying.pack?.worth ?? Number(isCounted(line.unitId))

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

const seenTo = (line: ListLine) =>
  line.stockQty + line.boughtQty + line.droppedQty

/** The line with these changes, and the status that follows from them. */
export function revise(line: ListLine, changed: Partial<ListLine>): ListLine {
  const next = { ...line, ...changed }
  if (!changed.additions)
    next.additions = line.additions.map(({ key, metQty }) => ({
      key,
      metQty: atLeastZero(metQty + seenTo(next) - seenTo(line)),
    }))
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
  const whole = smallestBuy(line)
  const picked = Math.max(toBuy(line), whole && roundUp(toBuy(line), whole))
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

/** Restoring takes back the latest deletion, or all of them if that opens nothing. */
export function withDeleted(line: ListLine, isDeleted: boolean) {
  const { droppedQty } = line
  const last = line.isDeleted ? line.lastDropQty : 0
  const restored = (left: number) =>
    revise(line, { isDeleted, droppedQty: left, lastDropQty: 0 })
  if (isDeleted)
    return revise(line, {
      isDeleted,
      droppedQty: droppedQty + toBuy(line),
      lastDropQty: last + toBuy(line),
    })
  const latest = restored(atLeastZero(droppedQty - line.lastDropQty))
  return toBuy(latest) > 0 ? latest : restored(0)
}
