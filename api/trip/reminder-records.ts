// How the list changes reminders, inside its own transactions. Their
// notifications follow the committed rows.
import type { Transaction } from "@/database/connection"
import { reminderTable } from "@/database/tables"
import type { Reminder } from "@/types/reminder"
import { getTrip } from "./trip-state"

export const cancelled = (reminder: Reminder): Reminder => ({
  ...reminder,
  status: "cancelled",
  awaitsAnswer: false,
})

const remindersFor = (productIds: Set<string>) =>
  [...getTrip().reminders.values()].filter(({ productId }) =>
    productIds.has(productId)
  )

/** These products are on a new list, so earlier plans' reminders come too late. */
export const overtakeReminders = (tx: Transaction, productIds: Set<string>) =>
  reminderTable.save(
    tx,
    remindersFor(productIds)
      .filter(
        ({ status, dueAt, planId }) =>
          status === "scheduled" &&
          dueAt > Date.now() &&
          planId !== getTrip().plan.id
      )
      .map((reminder) => ({ ...cancelled(reminder), awaitsAnswer: true }))
  )

/** These products were bought or found after all. */
export const dropReminders = (tx: Transaction, productIds: Set<string>) =>
  reminderTable.save(tx, remindersFor(productIds).map(cancelled))
