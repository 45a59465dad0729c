// The shares of a list, into a file and out of one.
import type { Item, Share } from "@/types/exchange"
import type { ListLine, Need } from "@/types/plan"
import { pour } from "@/utils/amounts/pour"
import { groupBy } from "@/utils/group-by"
import {
  atLeastZero,
  hasAmount,
  leftOn,
  sizedAmountOf,
  worthOf,
} from "@/utils/list/line"
import { worthOn, type Household } from "@/utils/list/measures"
import {
  anyAmountGoods,
  sharesOf,
  withBoughtElsewhere,
} from "@/utils/list/shares"

/** In the terms of the phone that sent it, which may not convert as this one does. The figures are fractions. */
const asSent = (
  { productId }: ListLine,
  { quantity, unitId, size, note }: Need,
  tripId: string,
  wanted: number,
  bought: number
): Share => ({
  productId,
  quantity: quantity && quantity * wanted,
  unitId,
  size,
  note,
  tripId,
  bought: (quantity ?? 1) * bought,
})

function packShare(
  line: ListLine,
  tripId: string,
  wanted: number,
  bought: number
): Share[] {
  if (wanted === 0) return []
  const share = { ...leftOn(line), ...sizedAmountOf(line, wanted), tripId }
  // One for each time that it was asked for.
  if (!hasAmount(line))
    return Array.from({ length: Math.round(wanted) }, (_, nth) => ({
      ...share,
      bought: Number(nth < bought),
    }))
  const sent = line.needs.filter(
    (need) => need.tripId === tripId && need.worth > 0
  )
  if (sent.length === 0)
    return [{ ...share, bought: sizedAmountOf(line, bought).quantity ?? 0 }]
  const asked = worthOf(sent)
  const parts = pour(
    bought,
    sent.map(({ worth }) => worth)
  )
  return sent.map((need, at) =>
    asSent(line, need, tripId, wanted / asked, (parts[at] ?? 0) / need.worth)
  )
}

export const packLine = (line: ListLine): Share[] => [
  ...sharesOf(line).flatMap(({ tripId, wanted, bought }) =>
    packShare(line, tripId ?? line.planId, wanted, bought)
  ),
  ...anyAmountGoods(line)
    .filter(({ tripId }) => !tripId)
    .map((good) => ({ ...good, tripId: line.planId, bought: 0 })),
  // "Some" and a pinch are bought with the amount that they joined.
  ...line.needs.flatMap((need) =>
    need.tripId && need.worth === 0
      ? [asSent(line, need, need.tripId, 1, Number(line.status === "ticked"))]
      : []
  ),
]

/** What a finished trip's line bought for trips that may still be going on. */
export const packPurchases = (line: ListLine, tripIds: string[]) =>
  tripIds.flatMap((id) =>
    packShare(line, id, line.boughtFor[id] ?? 0, line.boughtFor[id] ?? 0)
  )

/** Finds the lines that can hold an item, each with what one of the item's unit is on it. */
function lineFinder(lines: ListLine[], household: Household) {
  const byProduct = groupBy(lines, ({ productId }) => productId)
  return (item: Item) =>
    (byProduct.get(item.productId) ?? [])
      .filter(
        (line) =>
          hasAmount(line) === (item.quantity !== null) &&
          item.note.startsWith(line.buying.part)
      )
      .sort((a, b) => b.buying.part.length - a.buying.part.length)
      .flatMap((line) => {
        const worth = hasAmount(line) ? worthOn(line, item, household) : 1
        return worth ? [{ line, worth }] : []
      })
}

/** The shares, less what this phone bought for them before its last Finish. */
export function lessEarlierPurchases(
  shares: Share[],
  finished: ListLine[],
  household: Household
) {
  const find = lineFinder(
    finished.map((line) => ({ ...line, boughtFor: { ...line.boughtFor } })),
    household
  )
  return shares.flatMap((share) => {
    const wanted = share.quantity ?? 1
    let left = wanted
    for (const { line, worth } of find(share)) {
      const unspent = line.boughtFor[share.tripId] ?? 0
      const taken = Math.min(left, unspent / worth)
      line.boughtFor[share.tripId] = unspent - taken * worth
      left = atLeastZero(left - taken)
    }
    const bought = atLeastZero(share.bought - (wanted - left))
    return left > 0
      ? [{ ...share, quantity: share.quantity && left, bought }]
      : []
  })
}

/** The lines on which the shares tell of more bought than this phone knows. */
export function linesBoughtElsewhere(
  lines: ListLine[],
  shares: Share[],
  household: Household
) {
  const find = lineFinder(lines, household)
  const purchases = shares
    .filter(({ bought }) => bought > 0)
    .flatMap((share) =>
      find(share)
        .slice(0, 1)
        .map(({ line, worth }) => ({
          line,
          tripId: share.tripId,
          worth: share.bought * worth,
        }))
    )
  return [...groupBy(purchases, ({ line }) => line)].flatMap(
    ([old, ofLine]) => {
      const byTrip = [...groupBy(ofLine, ({ tripId }) => tripId)]
      const line = withBoughtElsewhere(
        old,
        byTrip.map(([tripId, ofTrip]) => [tripId, worthOf(ofTrip)])
      )
      return line === old ? [] : [line]
    }
  )
}
