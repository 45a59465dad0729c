// A line by the trips that asked for it: this phone's own, and those of shared lists.
import type { ListLine } from "@/types/plan"
import { pour, sumOf } from "@/utils/amounts/pour"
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

/** The trips that asked for any amount of an open line, which its quantity does not say. */
export const anyAmountTrips = (line: ListLine) =>
  hasAmount(line) &&
  isStillToBuy(line) &&
  line.ownQty === null &&
  line.boughtQty === 0
    ? [...new Set(line.needs.filter(isAnyAmount).map(({ tripId }) => tripId))]
    : []

/** What is open, as goods. Another phone's share stays its own, so that its next file replaces it. */
export function carriedGoods(line: ListLine) {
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
    ...anyAmountTrips(line).map((tripId) => ({
      ...good,
      quantity: null,
      unitId: null,
      size: null,
      tripId,
    })),
  ]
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
