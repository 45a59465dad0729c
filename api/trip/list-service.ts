// Building the list from the plan, and finishing it.
import type { Transaction } from "@/database/connection"
import { planTable, reminderTable } from "@/database/tables"
import { isStillToBuy } from "@/utils/list/line"
import { carriedGoods } from "@/utils/list/shares"
import { groupByShelf } from "@/utils/list/shelf-order"
import { afterFinish } from "@/utils/reminders/follow"
import { findReminder } from "@/utils/reminders/match"
import { getCatalog } from "../catalog/catalog-state"
import { change, query, refuse } from "../common/actions"
import { appendEntries, oneOffEntry, startPlan } from "./plan-entries"
import { isListStale, rebuild } from "./rebuild"
import { followLines } from "./reminder-records"
import { getActiveStore } from "./store-service"
import { getTrip, tripIn, type Trip } from "./trip-state"

export const buildList = () => change((tx) => rebuild(tx))

/** Whether the plan has changed since the list was built. */
export const checkListIsStale = () => query(isListStale)

/** What is still to buy and what is unavailable, each in shelf order. */
export function getRemainingShelves() {
  const lines = [...getTrip().lines.values()]
  const shelvesOf = (status: "open" | "unavailable") =>
    groupByShelf(
      lines.filter((line) => line.status === status),
      getCatalog(),
      getActiveStore()
    )
  return { open: shelvesOf("open"), unavailable: shelvesOf("unavailable") }
}

/** The lines that Finish preselects: whatever no reminder holds. */
export const unheldLineIds = ({ lines, reminders }: Trip) =>
  [...lines.values()]
    .filter((line) => isStillToBuy(line) && !findReminder(reminders, line.id))
    .map(({ id }) => id)

/** Closes the plan and opens a new one, with what these lines still need as goods. */
export async function finishTrip(tx: Transaction, carriedLineIds: string[]) {
  await followLines(tx)
  const { plan, lines, reminders } = tripIn(tx)
  await reminderTable.save(
    tx,
    [...reminders.values()].map((reminder) =>
      afterFinish(reminder, carriedLineIds)
    )
  )
  await planTable.save(tx, [{ ...plan, status: "done" }])
  const next = await startPlan(tx, plan)
  const goods = carriedLineIds
    .flatMap((id) => lines.get(id) ?? [])
    .filter(isStillToBuy)
    .flatMap(carriedGoods)
  await appendEntries(tx, next.id, goods.map(oneOffEntry))
}

export const finishShopping = (planId: string, carriedLineIds: string[]) =>
  change((tx) =>
    getTrip().plan.id === planId
      ? finishTrip(tx, carriedLineIds)
      : refuse("This trip is already finished.")
  )
