import type { Catalog, SizedAmount } from "@/types/catalog"
import type { Reminder } from "@/types/reminder"
import { describeBuyable } from "@/utils/amounts/buyable"
import { productName } from "@/utils/catalog/lookup"

/** What a reminder asks the user to buy. */
export type Wanted = SizedAmount & { productId: string }

/** The upcoming or due reminder for this line. */
export const findReminder = (
  reminders: ReadonlyMap<string, Reminder>,
  lineId: string
) =>
  [...reminders.values()].find(
    (reminder) => reminder.lineId === lineId && reminder.status !== "cancelled"
  )

/** "250 g coffee". */
export const describeWanted = (wanted: Wanted, catalog: Catalog) =>
  `${describeBuyable(wanted, catalog.units).amount} ${productName(catalog, wanted.productId)}`.trim()

/** Those with this status that are not resting, soonest first. */
export const withStatus = (
  reminders: ReadonlyMap<string, Reminder>,
  status: Reminder["status"]
) =>
  [...reminders.values()]
    .filter((reminder) => reminder.status === status && !reminder.isResting)
    .sort((a, b) => a.dueAt - b.dueAt)
