import type { NeedSource } from "@/types/plan"
import type { Reader } from "./connection"
import { decode } from "./table"
import { planEntryTable, planTable, reminderTable } from "./tables"

export async function findPlanInProgress(db: Reader) {
  const [plan] = await planTable.select(db, "WHERE status <> 'done'")
  return plan
}

export async function findLastFinishedPlan(db: Reader) {
  const clause = "WHERE status = 'done' ORDER BY rowid DESC LIMIT 1"
  const [plan] = await planTable.select(db, clause)
  return plan
}

export const findEntries = (db: Reader, planId: string) =>
  planEntryTable.select(db, "WHERE planId = ? ORDER BY position", [planId])

/** This phone's own, not those of a shared list. */
export const findGoodsWithoutAmount = (db: Reader, planId: string) =>
  planEntryTable.select(
    db,
    "WHERE planId = ? AND kind = 'good' AND quantity IS NULL AND tripId IS NULL",
    [planId]
  )

export async function nextPosition(db: Reader, planId: string) {
  const [last] = await db.all<{ position: number | null }>(
    "SELECT max(position) AS position FROM planEntries WHERE planId = ?",
    [planId]
  )
  return (last?.position ?? -1) + 1
}

/** Every ingredient and good of a plan, or those of one product. */
export const findNeedSources = async (
  db: Reader,
  planId: string,
  productId: string | null = null
) =>
  decode(
    await db.all<NeedSource>(
      `SELECT e.id AS entryId, e.tripId, e.isOneOff, r.name AS recipeName,
       coalesce(e.servings, 1) AS plannedServings,
       coalesce(r.servings, 1) AS recipeServings,
       coalesce(i.productId, e.productId) AS productId,
       coalesce(i.quantity, e.quantity) AS quantity,
       coalesce(i.unitId, e.unitId) AS unitId,
       coalesce(i.size, e.size) AS size,
       coalesce(i.note, e.note) AS note
     FROM planEntries e
       LEFT JOIN recipes r ON r.id = e.recipeId
       LEFT JOIN ingredients i ON i.recipeId = e.recipeId
     WHERE e.planId = ?
       AND coalesce(i.productId, e.productId) = coalesce(?, i.productId, e.productId)
     ORDER BY e.position, i.position`,
      [planId, productId]
    ),
    ["size", "isOneOff"]
  )

export const findLiveReminders = (db: Reader) =>
  reminderTable.select(
    db,
    "WHERE status <> 'cancelled' OR awaitsAnswer = 'true' OR isResting = 'true'"
  )

export const hasAnyRecipe = async (db: Reader) =>
  (await db.all("SELECT 1 FROM recipes LIMIT 1")).length > 0
