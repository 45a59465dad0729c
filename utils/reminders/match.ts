import type { Amount, Catalog, Lookup, Unit } from "@/types/catalog"
import type { ListLine } from "@/types/plan"
import type { Reminder } from "@/types/reminder"
import { formatItem } from "@/utils/amounts/format"
import { inHandyUnit } from "@/utils/amounts/units"
import { productName } from "@/utils/catalog/lookup"
import { amountOf, toBuy } from "@/utils/list/line"
import { lineKey } from "@/utils/list/needs"

/** What a reminder asks the user to buy. */
export type Wanted = Amount & { productId: string }

export const wantedOn = (line: ListLine): Wanted => ({
  productId: line.productId,
  ...amountOf(line, toBuy(line)),
})

/** Grams and cans of one product are separate lines, so each has its own reminder. */
export const isSameGood = (a: Wanted, b: Wanted, units: Lookup<Unit>) =>
  a.productId === b.productId &&
  lineKey(a.productId, a, units) === lineKey(b.productId, b, units)

/** The upcoming or due reminder for this line. */
export const findReminder = (
  reminders: ReadonlyMap<string, Reminder>,
  line: ListLine,
  units: Lookup<Unit>
) =>
  [...reminders.values()].find(
    (reminder) =>
      reminder.status !== "cancelled" &&
      isSameGood(reminder, wantedOn(line), units)
  )

/** "250 g coffee". */
export const describeWanted = (wanted: Wanted, catalog: Catalog) =>
  formatItem(
    inHandyUnit(wanted, catalog.units),
    productName(catalog, wanted.productId),
    catalog.units
  )

/** Those with this status, soonest first. */
export const withStatus = (
  reminders: ReadonlyMap<string, Reminder>,
  status: Reminder["status"]
) =>
  [...reminders.values()]
    .filter((reminder) => reminder.status === status)
    .sort((a, b) => a.dueAt - b.dueAt)
