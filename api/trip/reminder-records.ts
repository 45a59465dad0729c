// How the list changes reminders, inside its own transactions. Their
// notifications follow the committed rows.
import type { Transaction } from "@/database/connection"
import { reminderTable } from "@/database/tables"
import type { Reminder } from "@/types/reminder"
import { isAlike } from "@/utils/is-alike"
import { ended, remindersAfter } from "@/utils/reminders/follow"
import { withStatus } from "@/utils/reminders/match"
import { getHousehold } from "./household"
import { getTrip, tripIn } from "./trip-state"

/** `edit` gets the reminders soonest first. */
export function editReminders(
  tx: Transaction,
  edit: (reminders: Reminder[]) => Reminder[]
) {
  const { reminders } = tripIn(tx)
  const next = edit([...reminders.values()].sort((a, b) => a.dueAt - b.dueAt))
  return reminderTable.save(
    tx,
    next.filter((reminder) => !isAlike(reminder, reminders.get(reminder.id)))
  )
}

/** Call it after every write to lines. */
export async function followLines(
  tx: Transaction,
  heirs = new Map<string, string>()
) {
  if (getTrip().reminders.size === 0) return
  await editReminders(tx, (reminders) =>
    remindersAfter(reminders, {
      lines: tripIn(tx).lines,
      heirs,
      household: getHousehold(tx),
      now: Date.now(),
    })
  )
}

/** These products are on a new list, so earlier plans' reminders come too late. */
export function overtakeReminders(tx: Transaction, productIds: Set<string>) {
  const { plan, reminders } = tripIn(tx)
  return reminderTable.save(
    tx,
    withStatus(reminders, "scheduled")
      .filter(
        ({ productId, dueAt, planId }) =>
          productIds.has(productId) && dueAt > Date.now() && planId !== plan.id
      )
      .map((reminder) => ({ ...ended(reminder), awaitsAnswer: true }))
  )
}
