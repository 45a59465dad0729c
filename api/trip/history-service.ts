// What this week takes from the last ones: usuals, the last plan and its meals.
import type { Reader } from "@/database/connection"
import {
  countPurchases,
  findPlanToRepeat,
  findTypedGoods,
} from "@/database/history-repository"
import { findEntries, findLastFinishedPlan } from "@/database/plan-repository"
import { findPlannedItems } from "@/database/recipe-repository"
import { planEntryTable } from "@/database/tables"
import type { PlanEntry } from "@/types/plan"
import { findUsuals } from "@/utils/goods/usuals"
import { change, query } from "../common/actions"
import { getTrip } from "./trip-state"

const subjectOf = (entry: PlanEntry) => entry.recipeId ?? entry.productId

/** The entries whose recipe or product is not on the plan in progress. */
export async function unplanned<T extends PlanEntry>(db: Reader, entries: T[]) {
  const planned = await findEntries(db, getTrip().plan.id)
  const subjects = new Set(planned.map(subjectOf))
  return entries.filter((entry) => !subjects.has(subjectOf(entry)))
}

export const readUsuals = async (db: Reader) =>
  findUsuals(await findTypedGoods(db))

export const loadUsuals = () => query(readUsuals)

/** The last plan's entries that this one is missing, and those that it has already. */
export async function readLastPlan(db: Reader) {
  const planId = await findPlanToRepeat(db)
  const items = planId ? await findPlannedItems(db, planId) : []
  const own = items.filter((item) => !item.isOneOff).reverse()
  const missing = await unplanned(db, own)
  return { missing, planned: own.filter((item) => !missing.includes(item)) }
}

export const loadLastPlan = () => query(readLastPlan)

/** The last trip's meals that are still to cook, and whether there is a plan to repeat. */
export const loadLastTrip = () =>
  query(async (db) => {
    const last = await findLastFinishedPlan(db)
    const items = last ? await findPlannedItems(db, last.id) : []
    return {
      meals: items
        .filter((item) => item.kind === "recipe")
        .filter((meal) => !meal.isDismissed)
        .reverse(),
      canRepeat: !!(await findPlanToRepeat(db)),
    }
  })

export const setMealsDismissed = (ids: string[], isDismissed: boolean) =>
  change(async (tx) => {
    const meals = await planEntryTable.having(tx, "id", ids)
    await planEntryTable.save(
      tx,
      meals.map((meal) => ({ ...meal, isDismissed }))
    )
  })

/** By product id, most often bought first. */
export const loadPurchaseCounts = () =>
  query(async (db) => {
    const counts = await countPurchases(db)
    return new Map(counts.map(({ productId, trips }) => [productId, trips]))
  })
