// Setting and answering reminders, and keeping the phone's notifications in step.
import type { Transaction } from "@/database/connection"
import { findEntries } from "@/database/plan-repository"
import { listLineTable, reminderTable } from "@/database/tables"
import type { Reminder } from "@/types/reminder"
import { isStillToBuy, revise, toBuy } from "@/utils/list/line"
import { dueAtField } from "@/utils/reminders/due-time"
import {
  describeWanted,
  isSameGood,
  wantedOn,
  withStatus,
  type Wanted,
} from "@/utils/reminders/match"
import { validate } from "@/utils/validation/fields"
import { getCatalog } from "../catalog/catalog-state"
import { attempt, change, refuse, unwrap } from "../common/actions"
import { newId } from "../common/ids"
import {
  cancelNotification,
  listNotifications,
  requestNotifications,
  scheduleNotification,
} from "../device/notifications"
import { appendEntries, goodEntry } from "./plan-entries"
import { cancelled } from "./reminder-records"
import { getTrip } from "./trip-state"

/** iOS keeps no more notifications than this for one app. */
const MAX_UPCOMING = 64

export const DENIED =
  "Notifications are turned off for this app, so it can't remind you. Allow them in Settings, then try again."
const NOT_SET = "Couldn't set the reminder, so nothing was changed. Try again."
const NOT_IN_STEP = "Couldn't update the phone's notifications."
const TOO_MANY = `You can have ${MAX_UPCOMING} upcoming reminders at most. Cancel one first.`

let lastTurn: Promise<unknown> = Promise.resolve()

// In turn, or tidying would take a notification whose row is about to be saved.
function inTurn<T>(message: string, work: () => Promise<T>) {
  const turn = lastTurn.then(() => attempt(message, work))
  lastTurn = turn
  return turn
}

const isFor = (wanted: Wanted) => (other: Wanted) =>
  isSameGood(wanted, other, getCatalog().units)

const notify = (id: string, wanted: Wanted, dueAt: number) =>
  scheduleNotification(id, describeWanted(wanted, getCatalog()), dueAt)

/** Cancels notifications that have no reminder, and mends missing or outdated ones. */
export const syncNotifications = () =>
  inTurn(NOT_IN_STEP, async () => {
    const pending = await listNotifications()
    const live = [...getTrip().reminders.values()].filter(
      ({ status }) => status !== "cancelled"
    )
    const kept = new Set(live.map(({ notificationId }) => notificationId))
    await Promise.all(
      [...pending.keys()].filter((id) => !kept.has(id)).map(cancelNotification)
    )
    for (const reminder of live) {
      const { notificationId, dueAt } = reminder
      const text = describeWanted(reminder, getCatalog())
      if (dueAt > Date.now() && pending.get(notificationId) !== text)
        await notify(notificationId, reminder, dueAt)
    }
  })

/** The reminder belongs to the current plan, and replaces any other for the same good. */
const setReminder = (findWanted: () => Wanted, dueAt: number) =>
  inTurn(NOT_SET, async () => {
    const checkTime = () => unwrap(validate(dueAtField(), dueAt, "dueAt"))
    const upcoming = withStatus(getTrip().reminders, "scheduled")
    const isReplaced = isFor(findWanted())
    checkTime()
    if (upcoming.filter((one) => !isReplaced(one)).length >= MAX_UPCOMING)
      refuse(TOO_MANY)
    if (!(await requestNotifications())) refuse(DENIED)
    // The permission dialog may have stayed open for any length of time.
    checkTime()
    const notificationId = await notify(newId(), findWanted(), dueAt)
    const saved = await change((tx) => {
      const { plan, reminders } = getTrip()
      const { productId, quantity, unitId } = findWanted()
      return reminderTable.save(tx, [
        ...[...reminders.values()].filter(isReplaced).map(cancelled),
        {
          ...{ productId, quantity, unitId, dueAt, notificationId },
          id: newId(),
          planId: plan.id,
          status: "scheduled",
          awaitsAnswer: false,
        },
      ])
    })
    if (!saved.ok) await cancelNotification(notificationId)
    unwrap(saved)
  })

export const remindOfLine = (lineId: string, dueAt: number) =>
  setReminder(() => {
    const line = getTrip().lines.get(lineId)
    return line && isStillToBuy(line)
      ? wantedOn(line)
      : refuse("That is no longer to buy.")
  }, dueAt)

/** Answers the prompt about a reminder that a new list overtook. */
export const remindAgain = (id: string, dueAt: number) =>
  setReminder(
    () =>
      getTrip().reminders.get(id) ??
      refuse("That reminder is no longer needed."),
    dueAt
  )

/** Ends a reminder after `work`. One that has ended already is passed over. */
const endReminder = (
  id: string,
  work?: (tx: Transaction, reminder: Reminder) => Promise<unknown>
) =>
  change(async (tx) => {
    const reminder = getTrip().reminders.get(id)
    if (!reminder) return
    await work?.(tx, reminder)
    await reminderTable.save(tx, [cancelled(reminder)])
  })

export const cancelReminder = (id: string) => endReminder(id)

/** Puts a due good up for buying, without doubling one that the plan has already. */
export const planReminder = (id: string) =>
  endReminder(id, async (tx, reminder) => {
    const { plan, lines } = getTrip()
    const { productId, quantity, unitId } = reminder
    const ownLine = [...lines.values()].find(
      (line) =>
        reminder.planId === line.planId &&
        toBuy(line) > 0 &&
        isFor(reminder)(wantedOn(line))
    )
    if (ownLine)
      return listLineTable.save(tx, [
        revise(ownLine, { status: "open", isDeleted: false }),
      ])
    const isCarriedOver =
      reminder.planId !== plan.id &&
      (await findEntries(tx, plan.id)).some(
        (entry) =>
          entry.productId === productId &&
          entry.quantity === quantity &&
          entry.unitId === unitId
      )
    if (isCarriedOver) return
    await appendEntries(tx, plan.id, [
      goodEntry({ productId, quantity, unitId, note: "" }),
    ])
  })

/** Goes by the clock, since a phone does not say which notifications it showed. */
export const markFired = () =>
  change((tx) =>
    reminderTable.save(
      tx,
      withStatus(getTrip().reminders, "scheduled")
        .filter(({ dueAt }) => dueAt <= Date.now())
        .map((reminder) => ({ ...reminder, status: "fired" }))
    )
  )
