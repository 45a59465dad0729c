import {
  countPurchases,
  findEntries,
  findLastFinishedPlan,
  findPlannedItems,
  hasAnyRecipe,
  nextPosition,
} from "@/database/plan-repository"
import { planEntryTable, recipeTable } from "@/database/tables"
import type { Amount } from "@/types/catalog"
import type { PlanEntry } from "@/types/plan"
import { tidyName } from "@/utils/text/names"
import {
  quantityField,
  servingsField,
  validate,
} from "@/utils/validation/fields"
import { change, query, refuse, unwrap } from "../common/actions"
import { appendEntries } from "./plan-entries"
import { getTrip } from "./trip-state"

const GONE = "That is no longer on the plan."

/** At the recipe's own servings unless others are given. */
export const planRecipe = (recipeId: string, servings?: number) =>
  change(async (tx) => {
    const recipe =
      (await recipeTable.get(tx, recipeId)) ??
      refuse("That recipe no longer exists.")
    await appendEntries(tx, getTrip().plan.id, [
      {
        kind: "recipe",
        recipeId,
        servings: unwrap(validate(servingsField, servings ?? recipe.servings)),
        productId: null,
        quantity: null,
        unitId: null,
        size: null,
        note: "",
        isOneOff: false,
      },
    ])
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
        ...entry,
        quantity: unwrap(validate(quantityField, quantity, "quantity")),
        unitId,
        note: tidyName(note),
      }
  )

export const removeFromPlan = (id: string) =>
  change((tx) => planEntryTable.remove(tx, [id]))

/** Undoes `removeFromPlan`. */
export const restoreToPlan = (entry: PlanEntry) =>
  change(async (tx) => {
    if (entry.planId !== getTrip().plan.id) refuse("That plan is finished.")
    await planEntryTable.save(tx, [entry])
  })

/** Fills an empty plan with the entries of the one before. */
export const repeatLastPlan = () =>
  change(async (tx) => {
    const planId = getTrip().plan.id
    const last = await findLastFinishedPlan(tx)
    if (!last || (await nextPosition(tx, planId)) > 0) return
    await appendEntries(tx, planId, await findEntries(tx, last.id))
  })

export const loadPlan = (planId = getTrip().plan.id) =>
  query(async (db) => {
    const items = await findPlannedItems(db, planId)
    // The rest is what an empty plan offers.
    if (items.length > 0) return { items, canRepeat: false, hasRecipes: true }
    const last = await findLastFinishedPlan(db)
    const canRepeat = !!last && (await nextPosition(db, last.id)) > 0
    return { items, canRepeat, hasRecipes: await hasAnyRecipe(db) }
  })

/** By product id, most often bought first. */
export const loadPurchaseCounts = () =>
  query(
    async (db) =>
      new Map(
        (await countPurchases(db)).map(({ productId, trips }) => [
          productId,
          trips,
        ])
      )
  )
