// What becomes of the user's work on a line when the plan changes.
import type { ListLine, Need, Requirement } from "@/types/plan"
import { traitsOf } from "@/utils/amounts/units"
import {
  additionKey,
  hasAmount,
  isAnyAmount,
  isGood,
  isStillToBuy,
  revise,
  withDeleted,
} from "./line"
import { withAllInStock } from "./own-amounts"

const UNTOUCHED = {
  ownQty: null,
  ownBaseQty: 0,
  stockQty: 0,
  typedStockQty: 0,
  boughtQty: 0,
  lastTickQty: 0,
  boughtFor: {},
  droppedQty: 0,
  lastDropQty: 0,
  status: "open",
  isDeleted: false,
  isCleared: false,
  isUnavailable: false,
} as const

export const newLine = (id: string, planId: string, requirement: Requirement) =>
  revise({ id, planId, ...UNTOUCHED, additions: [], ...requirement }, {})

/** These goods open in full from now on. Goods that have left the line are forgotten. */
export function withAdditions(line: ListLine, goods: Need[]) {
  const present = new Set(line.needs.map(additionKey))
  const added = new Set(goods.map(additionKey))
  return revise(line, {
    additions: [
      ...line.additions.filter(
        ({ key }) => present.has(key) && !added.has(key)
      ),
      ...[...added].map((key) => ({ key, metQty: 0 })),
    ],
  })
}

/** The line is in the requirement's unit. `earlier` are the needs of all the product's lines. */
export function withRequirement(
  line: ListLine,
  requirement: Requirement,
  earlier: Need[]
) {
  const known = new Set(earlier.map(additionKey))
  // A share that was bought for here is not new, even if one file left it out.
  const fresh = requirement.needs.filter(
    (need) =>
      !known.has(additionKey(need)) &&
      !(need.worth > 0 && `${need.tripId}` in line.boughtFor)
  )
  // An amount given on the Plan replaces one that the same good was given on the list.
  const isRestated = line.needs.some(
    (old) =>
      isAnyAmount(old) &&
      requirement.needs.some(
        (need) => need.entryId === old.entryId && !isAnyAmount(need)
      )
  )
  const next = withAdditions(
    { ...line, ...requirement, ...(isRestated && { ownQty: null }) },
    fresh.filter(isGood)
  )
  if (fresh.some(isGood)) return next
  // Whoever has one pinch has two.
  if (
    traitsOf(next.unitId)?.kind === "trace" &&
    !isStillToBuy(line) &&
    line.stockQty + line.boughtQty > 0
  )
    return withAllInStock(next, true)
  return fresh.length > 0 && next.isDeleted && !hasAmount(next)
    ? withDeleted(next, false)
    : next
}

/** A line that is no longer needed stays while it remembers anything that the user did. */
export function retired(line: ListLine, planned: Need[]) {
  // Whoever removes or restates a good on the plan means its raised quantity too.
  const isTakenOff = (need: Need) =>
    isGood(need) &&
    !planned.some(
      ({ entryId, unitId }) =>
        entryId === need.entryId && unitId === need.unitId
    )
  const ownQty =
    line.needs.length > 0 && line.needs.every(isTakenOff) ? null : line.ownQty
  const { stockQty, boughtQty, droppedQty, isUnavailable } = line
  if (
    stockQty + boughtQty + droppedQty === 0 &&
    ownQty === null &&
    !isUnavailable
  )
    return []
  return [
    revise(line, {
      needs: [],
      requiredQty: hasAmount(line) ? 0 : null,
      ownQty,
      additions: [],
    }),
  ]
}
