// A reminder holds exactly what is still missing.
import type { Leftover, ListLine } from "@/types/plan"
import type { Reminder } from "@/types/reminder"
import { sumOf } from "@/utils/amounts/pour"
import { atLeastZero, hasAmount, isStillToBuy, leftOn } from "@/utils/list/line"
import { worthOn, type Household } from "@/utils/list/measures"
import { carriedGoods, NO_AMOUNT } from "@/utils/list/shares"

const sharesIn = (goods: Leftover[]) =>
  goods.map(({ tripId, quantity }) => ({ tripId, share: quantity }))

export const heldOn = (line: ListLine) => ({
  ...leftOn(line),
  lineId: line.id,
  heldQty: null,
  heldFor: sharesIn(carriedGoods(line)),
})

/** This much of a reminder, as a good for each trip that asked for it. */
export function goodsOf(reminder: Reminder, quantity: number | null) {
  const { productId, unitId, size, note, heldFor } = reminder
  const all = sumOf(heldFor.map(({ share }) => share ?? 0))
  return heldFor.map(({ tripId, share }): Leftover => ({
    productId,
    note,
    tripId,
    ...(quantity && share
      ? { quantity: quantity * (share / all), unitId, size }
      : NO_AMOUNT),
  }))
}

/** A reminder of a finished trip, with only those of its goods that `keep` leaves. */
export function narrowed(
  reminder: Reminder,
  keep: (goods: Leftover[]) => Leftover[]
): Reminder {
  const goods = keep(goodsOf(reminder, reminder.heldQty))
  const heldQty = sumOf(goods.map(({ quantity }) => quantity ?? 0)) || null
  return goods.length > 0
    ? { ...reminder, heldQty, quantity: heldQty, heldFor: sharesIn(goods) }
    : ended(reminder)
}

export const ended = (reminder: Reminder): Reminder => ({
  ...reminder,
  status: "cancelled",
  awaitsAnswer: false,
  isResting: false,
})

const resting = (reminder: Reminder): Reminder => ({
  ...reminder,
  status: "cancelled",
  isResting: true,
})

function awake(reminder: Reminder, now: number): Reminder {
  if (!reminder.isResting) return reminder
  const status = reminder.awaitsAnswer
    ? "cancelled"
    : reminder.dueAt > now
      ? "scheduled"
      : "fired"
  return { ...reminder, status, isResting: false }
}

type Shopping = {
  lines: ReadonlyMap<string, ListLine>
  /** The line that each joined line became part of. */
  heirs: ReadonlyMap<string, string>
  household: Household
  now: number
}

/** The reminders as these lines leave them. */
export function remindersAfter(
  reminders: Reminder[],
  { lines, heirs, household, now }: Shopping
) {
  const followed = new Set<string>()
  const spent = new Map<ListLine, number>()

  function following(reminder: Reminder, lineId: string): Reminder {
    const heirId = heirs.get(lineId)
    if (heirId) return following(reminder, heirId)
    const line = lines.get(lineId)
    if (!line || followed.has(lineId)) return ended(reminder)
    followed.add(lineId)
    return isStillToBuy(line)
      ? awake({ ...reminder, ...heldOn(line) }, now)
      : resting({ ...reminder, lineId })
  }

  /** One from an earlier trip falls by what this one bought. Each purchase counts once. */
  function lowered(reminder: Reminder) {
    const { productId, heldQty, unitId, size, note } = reminder
    const purchases = [...lines.values()].filter(
      (line) =>
        line.productId === productId &&
        line.boughtQty > 0 &&
        (heldQty === null || note.startsWith(line.buying.part))
    )
    if (heldQty === null)
      return purchases.length > 0 ? resting(reminder) : awake(reminder, now)
    let quantity = heldQty
    for (const line of purchases.filter(hasAmount)) {
      const worth = worthOn(line, { unitId, size }, household)
      if (!worth) continue
      const used = spent.get(line) ?? 0
      const taken = Math.min(line.boughtQty - used, quantity * worth)
      spent.set(line, used + taken)
      quantity = atLeastZero(quantity - taken / worth)
    }
    return quantity > 0
      ? awake({ ...reminder, quantity }, now)
      : resting(reminder)
  }

  return reminders.map((reminder) =>
    reminder.lineId ? following(reminder, reminder.lineId) : lowered(reminder)
  )
}

/** At Finish a reminder takes over what was left, unless that goes on the new plan. */
export const afterFinish = (
  reminder: Reminder,
  carriedLineIds: string[]
): Reminder =>
  reminder.isResting || carriedLineIds.includes(reminder.lineId ?? "")
    ? ended(reminder)
    : { ...reminder, lineId: null, heldQty: reminder.quantity }
