// How the list changes reminders, inside its own transactions. Their
// notifications follow the committed rows.
import type { Transaction } from "@/database/connection"
import { reminderTable } from "@/database/tables"
import { isAlike } from "@/utils/is-alike"
import { ended, remindersAfter } from "@/utils/reminders/follow"
import { withStatus } from "@/utils/reminders/match"
import { catalogIn } from "../catalog/catalog-state"
import { getTrip, tripIn } from "./trip-state"

/** Call it after every write to lines. */
export async function followLines(
  tx: Transaction,
  heirs = new Map<string, string>()
) {
  if (getTrip().reminders.size === 0) return
  const { lines, reminders } = tripIn(tx)
  const { units } = catalogIn(tx)
  const next = remindersAfter([...reminders.values()], {
    lines,
    heirs,
    units,
    now: Date.now(),
  })
  await reminderTable.save(
    tx,
    next.filter((reminder) => !isAlike(reminder, reminders.get(reminder.id)))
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
