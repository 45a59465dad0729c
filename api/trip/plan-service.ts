import type { Reader, Transaction } from "@/database/connection"
import { hasAnyRecipe } from "@/database/plan-repository"
import { findPlannedItems } from "@/database/recipe-repository"
import { planEntryTable, recipeTable } from "@/database/tables"
import type { Amount } from "@/types/catalog"
import type { GoodEntry, PlanEntry } from "@/types/plan"
import { withAmount } from "@/utils/goods/edit-amount"
import { asProduct } from "@/utils/goods/suggestions"
import { tidyName } from "@/utils/text/names"
import {
  quantityField,
  servingsField,
  validate,
} from "@/utils/validation/fields"
import { getCatalog } from "../catalog/catalog-state"
import { change, query, refuse, unwrap } from "../common/actions"
import { readLastPlan, readUsuals, unplanned } from "./history-service"
import { appendEntries, saveGoods } from "./plan-entries"
import { getTrip } from "./trip-state"

const GONE = "That is no longer on the plan."

export const recipeEntry = (recipeId: string, servings: number) => ({
  kind: "recipe" as const,
  recipeId,
  servings,
  productId: null,
  quantity: null,
  unitId: null,
  size: null,
  note: "",
  isOneOff: false,
})

const recipeWithId = async (db: Reader, id: string) =>
  (await recipeTable.get(db, id)) ?? refuse("That recipe no longer exists.")

/** At the recipe's own servings unless others are given. */
export const planRecipe = (recipeId: string, servings?: number) =>
  change(async (tx) => {
    const recipe = await recipeWithId(tx, recipeId)
    await appendEntries(tx, getTrip().plan.id, [
      recipeEntry(
        recipeId,
        unwrap(validate(servingsField, servings ?? recipe.servings))
      ),
    ])
  })

async function copyToPlan(tx: Transaction, entries: PlanEntry[]) {
  const recipes = entries.filter((entry) => entry.kind === "recipe")
  const goods = entries.filter((entry) => entry.kind === "good")
  await appendEntries(
    tx,
    getTrip().plan.id,
    recipes.map(({ recipeId, servings }) => recipeEntry(recipeId, servings))
  )
  await saveGoods(
    tx,
    goods.map((good) => asProduct(good.productId, good))
  )
}

/** Adds these products as they were typed last, unless they are planned already. */
export const planUsuals = (productIds: string[]) =>
  change(async (tx) => {
    const { usuals, lately } = await readUsuals(tx)
    const entries = [...usuals, ...lately].flatMap(({ id, entries }) =>
      productIds.includes(id) ? entries : []
    )
    await copyToPlan(tx, await unplanned(tx, entries))
  })

/** Adds what is missing of the last plan, but for the entries with these ids. */
export const repeatLastPlan = (leftOutIds: string[] = []) =>
  change(async (tx) => {
    const { missing } = await readLastPlan(tx)
    await copyToPlan(
      tx,
      missing.filter(({ id }) => !leftOutIds.includes(id))
    )
  })

const editEntry = (id: string, edit: (entry: PlanEntry) => PlanEntry | false) =>
  change(async (tx) => {
    const entry = await planEntryTable.get(tx, id)
    await planEntryTable.save(tx, [(entry && edit(entry)) || refuse(GONE)])
  })

const withServings = (entry: PlanEntry, servings: number) =>
  entry.kind === "recipe" && {
    ...entry,
    servings: unwrap(validate(servingsField, servings)),
  }

export const setServings = (id: string, servings: number) =>
  editEntry(id, (entry) => withServings(entry, servings))

/** Relative to what is saved, so that quick presses all count. */
export const stepServings = (id: string, step: 1 | -1) =>
  editEntry(id, (entry) => withServings(entry, (entry.servings ?? 0) + step))

export const editGood = (
  id: string,
  { quantity, unitId, note }: Amount & { note: string }
) =>
  editEntry(
    id,
    (entry) =>
      entry.kind === "good" && {
        ...withAmount(entry, {
          quantity: unwrap(validate(quantityField, quantity, "quantity")),
          unitId,
        }),
        note: tidyName(note),
      }
  )

export const removeFromPlan = (...ids: string[]) =>
  change((tx) => planEntryTable.remove(tx, ids))

function checkStillKnown({ productId, unitId, size }: GoodEntry) {
  const { products, units } = getCatalog()
  if (!products.byId.has(productId)) refuse("That product no longer exists.")
  if (
    [unitId, size?.unitId, size?.inUnitId].some(
      (id) => id && !units.byId.has(id)
    )
  )
    refuse("That unit no longer exists.")
}

/** Undoes `removeFromPlan`. What the entries name may have been deleted since. */
export const restoreToPlan = (...entries: PlanEntry[]) =>
  change(async (tx) => {
    for (const entry of entries) {
      if (entry.planId !== getTrip().plan.id) refuse("That plan is finished.")
      if (entry.kind === "good") checkStillKnown(entry)
      else await recipeWithId(tx, entry.recipeId)
    }
    await planEntryTable.save(tx, entries)
  })

export const loadPlan = (planId = getTrip().plan.id) =>
  query(async (db) => ({
    items: await findPlannedItems(db, planId),
    hasRecipes: await hasAnyRecipe(db),
  }))
