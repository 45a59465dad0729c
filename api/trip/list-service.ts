// Building the list from the plan, and finishing it.
import type { Transaction } from "@/database/connection"
import { findLastFinishedPlan } from "@/database/plan-repository"
import { listLineTable, planTable } from "@/database/tables"
import type { ItemDraft } from "@/types/recipe"
import { describeNotes } from "@/utils/list/describe-line"
import {
  amountOf,
  askedAgain,
  isCoveredByStock,
  isStillToBuy,
  toBuy,
} from "@/utils/list/line"
import { lineKey } from "@/utils/list/needs"
import { groupByShelf } from "@/utils/list/shelf-order"
import { findReminder } from "@/utils/reminders/match"
import { catalogIn, getCatalog } from "../catalog/catalog-state"
import { change, query, refuse } from "../common/actions"
import { appendEntries, goodEntry, saveGoods, startPlan } from "./plan-entries"
import { compareWithPlan } from "./rebuild"
import { overtakeReminders } from "./reminder-records"
import { getActiveStore } from "./store-service"
import { getTrip } from "./trip-state"

async function build(tx: Transaction, productId?: string) {
  const { plan } = getTrip()
  const { lines, saved, removedIds } = await compareWithPlan(
    tx,
    catalogIn(tx),
    { productId }
  )
  await listLineTable.remove(tx, removedIds)
  await listLineTable.save(tx, saved)
  await overtakeReminders(
    tx,
    new Set(lines.filter(isStillToBuy).map((line) => line.productId))
  )
  if (plan.status === "draft")
    await planTable.save(tx, [{ ...plan, status: "listed" }])
  return lines
}

export const buildList = () => change(async (tx) => void (await build(tx)))

/** Whether building again would change anything. */
export const checkListIsStale = () =>
  query(async (db) => (await compareWithPlan(db, getCatalog())).isStale)

/** Adds goods to the plan and straight to its list. Returns the lines that they are on. */
export const addGoodsToList = (drafts: ItemDraft[]) =>
  change(async (tx) => {
    const goods = await saveGoods(tx, drafts)
    const { units } = getCatalog()
    const [first, ...more] = goods
    const isOneProduct = getTrip().plan.status !== "draft" && more.length === 0
    const lines = await build(tx, isOneProduct ? first?.productId : undefined)
    const keys = new Set(
      goods.map((good) => lineKey(good.productId, good, units))
    )
    const built = lines.filter(({ productId, requiredQty: quantity, unitId }) =>
      keys.has(lineKey(productId, { quantity, unitId }, units))
    )
    const added = built.map((line) =>
      line.requiredQty === null ? askedAgain(line) : line
    )
    await listLineTable.save(
      tx,
      added.filter((line, at) => line !== built[at])
    )
    return added
  })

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

/** The products that stock at home covered in full on the last trip. */
export const findCoveredLastTime = () =>
  query(async (db) => {
    const last = await findLastFinishedPlan(db)
    const lines = last
      ? await listLineTable.having(db, "planId", [last.id])
      : []
    const covered = lines.filter(
      (line) => isCoveredByStock(line) && line.boughtQty === 0
    )
    const bought = new Set(
      lines
        .filter((line) => line.status !== "removed")
        .map((line) => line.productId)
    )
    return new Set(
      covered.map((line) => line.productId).filter((id) => !bought.has(id))
    )
  })

/** What Finish offers to carry over. A line that a reminder holds is not preselected. */
export function getLeftovers() {
  const { open, unavailable } = getRemainingShelves()
  return [...open, ...unavailable]
    .flatMap((shelf) => shelf.lines)
    .map((line) => ({
      id: line.id,
      line,
      isHeld:
        findReminder(getTrip().reminders, line, getCatalog().units)?.status ===
        "scheduled",
    }))
}

/** Closes the plan and opens a new one, with what these lines still need as goods. */
export const finishShopping = (planId: string, carriedLineIds: string[]) =>
  change(async (tx) => {
    const { plan, lines } = getTrip()
    if (plan.id !== planId) refuse("This trip is already finished.")
    await planTable.save(tx, [{ ...plan, status: "done" }])
    const next = await startPlan(tx)
    const carried = carriedLineIds
      .flatMap((id) => lines.get(id) ?? [])
      .filter(isStillToBuy)
    await appendEntries(
      tx,
      next.id,
      carried.map((line) =>
        goodEntry({
          productId: line.productId,
          ...amountOf(line, toBuy(line)),
          note: describeNotes(line),
        })
      )
    )
  })
