// Setting and answering reminders, and keeping the phone's notifications in step.
import type { Transaction } from "@/database/connection"
import { listLineTable, reminderTable } from "@/database/tables"
import type { Reminder } from "@/types/reminder"
import { isStillToBuy, withUnavailable } from "@/utils/list/line"
import { dueAtField } from "@/utils/reminders/due-time"
import { ended, goodsOf, heldOn } from "@/utils/reminders/follow"
import {
  describeWanted,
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
import { appendEntries, oneOffEntry } from "./plan-entries"
import { rebuildIfListed } from "./rebuild"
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

const notify = (id: string, wanted: Wanted, dueAt: number) =>
  scheduleNotification(id, describeWanted(wanted, getCatalog()), dueAt)

/**
 * Cancels notifications that have no reminder, and mends missing or outdated ones.
 * At launch all are set again: after a force-stop Android lists alarms that it has dropped.
 */
export const syncNotifications = (isLaunch = false) =>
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
      if (
        dueAt > Date.now() &&
        (isLaunch || pending.get(notificationId) !== text)
      )
        await notify(notificationId, reminder, dueAt)
    }
  })

type Subject = Wanted &
  Pick<Reminder, "lineId" | "heldQty" | "heldFor" | "note">

/** The reminder belongs to the current plan, whose list then leaves it alone. */
const setReminder = (
  findWanted: () => Subject,
  isReplaced: (other: Reminder) => boolean,
  dueAt: number
) =>
  inTurn(NOT_SET, async () => {
    const checkTime = () => unwrap(validate(dueAtField(), dueAt, "dueAt"))
    const upcoming = withStatus(getTrip().reminders, "scheduled")
    findWanted()
    checkTime()
    if (upcoming.filter((one) => !isReplaced(one)).length >= MAX_UPCOMING)
      refuse(TOO_MANY)
    if (!(await requestNotifications())) refuse(DENIED)
    // The permission dialog may have stayed open for any length of time.
    checkTime()
    const notificationId = await notify(newId(), findWanted(), dueAt)
    const saved = await change((tx) => {
      const { plan, reminders } = getTrip()
      return reminderTable.save(tx, [
        ...[...reminders.values()].filter(isReplaced).map(ended),
        {
          ...findWanted(),
          dueAt,
          notificationId,
          id: newId(),
          planId: plan.id,
          status: "scheduled",
          awaitsAnswer: false,
          isResting: false,
        },
      ])
    })
    if (!saved.ok) await cancelNotification(notificationId)
    unwrap(saved)
  })

export function remindOfLine(lineId: string, dueAt: number) {
  function findWanted() {
    const line = getTrip().lines.get(lineId)
    return line && isStillToBuy(line)
      ? heldOn(line)
      : refuse("That is no longer to buy.")
  }
  return setReminder(findWanted, (other) => other.lineId === lineId, dueAt)
}

/** Answers the prompt about a reminder that a new list overtook. */
export function remindAgain(id: string, dueAt: number) {
  function findWanted() {
    const old = getTrip().reminders.get(id)
    return old && !old.isResting
      ? old
      : refuse("That reminder is no longer needed.")
  }
  return setReminder(findWanted, (other) => other.id === id, dueAt)
}

/** Ends a reminder after `work`. One that has ended already is passed over. */
const endReminder = (
  id: string,
  work?: (tx: Transaction, reminder: Reminder) => Promise<unknown>
) =>
  change(async (tx) => {
    const reminder = getTrip().reminders.get(id)
    if (!reminder || reminder.isResting) return
    await reminderTable.save(tx, [ended(reminder)])
    await work?.(tx, reminder)
  })

export const cancelReminder = (id: string) => endReminder(id)

/** Puts a due good up for buying: on its line if it still has one, and else on the plan. */
export const planReminder = (id: string) =>
  endReminder(id, async (tx, reminder) => {
    const { plan, lines } = getTrip()
    const line = lines.get(reminder.lineId ?? "")
    if (line) return listLineTable.save(tx, [withUnavailable(line, false)])
    await appendEntries(
      tx,
      plan.id,
      goodsOf(reminder, reminder.quantity).map(oneOffEntry)
    )
    await rebuildIfListed(tx, reminder.productId)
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
