// A line by the trips that asked for it: this phone's own, and those of shared lists.
import type { Lookup, Unit } from "@/types/catalog"
import type { Item } from "@/types/exchange"
import type { Leftover, ListLine } from "@/types/plan"
import { pour, sumOf } from "@/utils/amounts/pour"
import { conversionFactor } from "@/utils/amounts/units"
import {
  atHome,
  atLeastZero,
  hasAmount,
  isAnyAmount,
  isStillToBuy,
  leftOn,
  revise,
  sizedAmountOf,
  toBuy,
  tripIdsOn,
  wanted,
  worthOf,
} from "./line"

const boughtByTrip = (line: ListLine, tripId: string | null) =>
  tripId
    ? (line.boughtFor[tripId] ?? 0)
    : atLeastZero(line.boughtQty - sumOf(Object.values(line.boughtFor)))

/** What each trip wants after stock, and what is bought for it. Null is this phone's own. */
export function sharesOf(line: ListLine) {
  const tripIds = tripIdsOn(line)
  const asked = tripIds.map((id) =>
    worthOf(line.needs.filter(({ tripId }) => tripId === id))
  )
  const parts = pour(
    atLeastZero(wanted(line) - atHome(line) - line.droppedQty),
    [...asked, Infinity]
  )
  return [...tripIds, null].map((tripId, at) => ({
    tripId,
    wanted: atLeastZero(parts[at] ?? 0),
    bought: boughtByTrip(line, tripId),
  }))
}

export const NO_AMOUNT = { quantity: null, unitId: null, size: null }

/** For each trip that asked for any amount of an open line, which its quantity does not say. */
export const anyAmountGoods = (line: ListLine): Leftover[] =>
  hasAmount(line) &&
  isStillToBuy(line) &&
  line.ownQty === null &&
  line.boughtQty === 0
    ? [
        ...new Set(line.needs.filter(isAnyAmount).map(({ tripId }) => tripId)),
      ].map((tripId) => ({ ...leftOn(line), ...NO_AMOUNT, tripId }))
    : []

/** What is open, as goods. Another phone's share stays its own, so that its next file replaces it. */
export function carriedGoods(line: ListLine): Leftover[] {
  const shares = sharesOf(line).filter((share) =>
    atLeastZero(share.wanted - share.bought)
  )
  const open = pour(
    toBuy(line),
    shares.map((share) => share.wanted - share.bought)
  )
  const good = leftOn(line)
  return [
    ...shares.flatMap(({ tripId }, at) => {
      const quantity = atLeastZero(open[at] ?? 0)
      return quantity
        ? [{ ...good, ...sizedAmountOf(line, quantity), tripId }]
        : []
    }),
    ...anyAmountGoods(line),
  ]
}

/** What remains of `goods` once `gone` is taken from them, first to last. */
export function lessGoods<T extends Item>(
  goods: T[],
  gone: Item[],
  units: Lookup<Unit>
) {
  const unspent = gone.map((one) => ({ ...one, left: one.quantity ?? 1 }))
  return goods.flatMap((good) => {
    let left = good.quantity ?? 1
    for (const other of unspent) {
      const factor =
        other.productId === good.productId &&
        (other.quantity === null) === (good.quantity === null) &&
        conversionFactor(other.unitId, good.unitId, units)
      if (!factor) continue
      const taken = Math.min(left, other.left * factor)
      other.left -= taken / factor
      left = atLeastZero(left - taken)
    }
    return left > 0 ? [{ ...good, quantity: good.quantity && left }] : []
  })
}

/** Two phones may tell of one purchase, so the larger figure counts and not the sum. */
export function withBoughtElsewhere(
  line: ListLine,
  figures: [tripId: string, bought: number][]
) {
  const boughtFor = { ...line.boughtFor }
  let more = 0
  for (const [tripId, bought] of figures) {
    const isOwn = tripId === line.planId
    const unknown = atLeastZero(
      bought - boughtByTrip(line, isOwn ? null : tripId)
    )
    more += unknown
    if (unknown && !isOwn) boughtFor[tripId] = bought
  }
  const lastTickQty = more + (line.status === "ticked" ? line.lastTickQty : 0)
  return more
    ? revise(line, { boughtQty: line.boughtQty + more, lastTickQty, boughtFor })
    : line
}
