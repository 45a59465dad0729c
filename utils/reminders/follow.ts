// A reminder holds exactly what is still missing.
import type { Lookup, Unit } from "@/types/catalog"
import type { ListLine } from "@/types/plan"
import type { Reminder } from "@/types/reminder"
import { converterOf } from "@/utils/amounts/converter"
import { atLeastZero, hasAmount, isStillToBuy, leftOn } from "@/utils/list/line"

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
  units: Lookup<Unit>
  now: number
}

/** The reminders as these lines leave them. */
export function remindersAfter(
  reminders: Reminder[],
  { lines, heirs, units, now }: Shopping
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
      ? awake({ ...reminder, ...leftOn(line), lineId }, now)
      : resting({ ...reminder, lineId })
  }

  /** One from an earlier trip falls by what this one bought. Each purchase counts once. */
  function lowered(reminder: Reminder) {
    const { productId, heldQty, unitId, size } = reminder
    const purchases = [...lines.values()].filter(
      (line) => line.productId === productId && line.boughtQty > 0
    )
    if (heldQty === null)
      return purchases.length > 0 ? resting(reminder) : awake(reminder, now)
    let quantity = heldQty
    for (const line of purchases.filter(hasAmount)) {
      const factor = converterOf(units, size ? [size] : []).factor(
        line.unitId,
        unitId
      )
      if (!factor) continue
      const used = spent.get(line) ?? 0
      const taken = Math.min(line.boughtQty - used, quantity / factor)
      spent.set(line, used + taken)
      quantity = atLeastZero(quantity - taken * factor)
    }
    return quantity > 0
      ? awake({ ...reminder, quantity }, now)
      : resting(reminder)
  }

  return [...reminders]
    .sort((a, b) => a.dueAt - b.dueAt)
    .map((reminder) =>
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
