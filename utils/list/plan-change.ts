// What becomes of the user's work on a line when the plan changes.
import type { ListLine, Need, Requirement } from "@/types/plan"
import { sumOf } from "@/utils/amounts/pour"
import {
  atLeastZero,
  chosen,
  hasAmount,
  isAnyAmount,
  isGood,
  required,
  revise,
  settled,
  toBuy,
  wanted,
  withDeleted,
  worthOf,
} from "./line"

const UNTOUCHED = {
  ownQty: null,
  ownBaseQty: 0,
  againQty: 0,
  stockQty: 0,
  typedStockQty: 0,
  boughtQty: 0,
  lastTickQty: 0,
  boughtFor: {},
  droppedQty: 0,
  status: "open",
  isDeleted: false,
  isCleared: false,
  isUnavailable: false,
} as const

export const newLine = (id: string, planId: string, requirement: Requirement) =>
  revise({ id, planId, ...UNTOUCHED, ...requirement }, {})

/** The last `typed` of what is required opens in full, whatever was left over before. */
function opening(line: ListLine, typed: number) {
  const before = required(line) - typed
  const had = chosen(line, before)
  const surplus = atLeastZero(settled(line) - had - line.againQty)
  const undropped = Math.min(surplus, line.droppedQty)
  return revise(line, {
    ...(line.ownQty !== null &&
      before < line.ownBaseQty && { ownQty: had, ownBaseQty: before }),
    droppedQty: line.droppedQty - undropped,
    againQty: line.againQty + surplus - undropped,
  })
}

/** For a good without an amount: a line that is done opens as it was before. */
export function askedAgain(line: ListLine) {
  if (toBuy(line) > 0) return line
  const more =
    settled(line) -
    wanted(line) +
    (line.lastTickQty || chosen(line) || required(line) || 1)
  return revise(line, { againQty: line.againQty + more })
}

/** The line is in the requirement's unit. `earlier` are the needs of all the product's lines. */
export function withRequirement(
  line: ListLine,
  requirement: Requirement,
  earlier: Need[]
) {
  const isNew = ({ entryId, tripId }: Need) =>
    tripId
      ? !(tripId in line.boughtFor) &&
        earlier.every((old) => old.tripId !== tripId)
      : earlier.every((old) => old.entryId !== entryId)
  // Another phone's share grows as a recipe does: its purchases are counted there.
  const growth = (need: Need) =>
    need.tripId || need.quantity === null
      ? Number(isNew(need)) * need.worth
      : atLeastZero(
          need.worth -
            worthOf(
              line.needs.filter(({ entryId }) => entryId === need.entryId)
            )
        )

  const goods = requirement.needs.filter(isGood)
  const isTakenBack = goods.length < line.needs.filter(isGood).length
  const next = revise(line, {
    ...requirement,
    ...(isTakenBack && withoutAgain(line, requirement)),
  })
  const typed = sumOf(goods.map(growth))
  if (typed > 0) return opening(next, typed)
  const fresh = requirement.needs.filter(isNew)
  if (fresh.some(isAnyAmount)) return askedAgain(next)
  return fresh.length > 0 && next.isDeleted && !hasAmount(next)
    ? withDeleted(next, false)
    : next
}

/** Taking the last typed good off the plan closes what typing it opened. */
function withoutAgain(line: ListLine, { needs }: Requirement) {
  const last = line.needs.findLast(isGood)
  return needs.some(({ entryId }) => entryId === last?.entryId)
    ? {}
    : { againQty: 0 }
}

/** A line that is no longer needed stays while it remembers anything that the user did. */
export function retired(line: ListLine) {
  // Whoever removes a good from the plan means its raised quantity too.
  const ownQty =
    line.needs.length > 0 && line.needs.every(isGood) ? null : line.ownQty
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
      againQty: 0,
    }),
  ]
}
