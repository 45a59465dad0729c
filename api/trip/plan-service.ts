import type { Transaction } from "@/database/connection"
import {
  countPurchases,
  findEntries,
  findLastFinishedPlan,
  findPlannedItems,
  hasAnyRecipe,
  nextPosition,
} from "@/database/plan-repository"
import { planEntryTable, planTable, recipeTable } from "@/database/tables"
import type { Amount } from "@/types/catalog"
import type { GoodEntry, Plan, PlanEntry, RecipeEntry } from "@/types/plan"
import type { ItemDraft } from "@/types/recipe"
import { tidyName } from "@/utils/text/names"
import {
  quantityField,
  servingsField,
  validate,
} from "@/utils/validation/fields"
import { saveProductChoices } from "../catalog/product-choices"
import { change, query, refuse, unwrap } from "../common/actions"
import { newId } from "../common/ids"
import { getTrip } from "./trip-state"

type Placement = "id" | "planId" | "position"
type UnplacedEntry = Omit<RecipeEntry, Placement> | Omit<GoodEntry, Placement>
type Good = Amount & { productId: string; note: string }

const GONE = "That is no longer on the plan."

export async function startPlan(tx: Transaction) {
  const plan: Plan = { id: newId(), createdAt: Date.now(), status: "draft" }
  await planTable.save(tx, [plan])
  return plan
}

export const goodEntry = (good: Good): UnplacedEntry => ({
  ...good,
  kind: "good",
  recipeId: null,
  servings: null,
})

export async function appendEntries(
  tx: Transaction,
  planId: string,
  entries: UnplacedEntry[]
) {
  const first = await nextPosition(tx, planId)
  const placed = entries.map((entry, n) => ({
    ...entry,
    id: newId(),
    planId,
    position: first + n,
  }))
  await planEntryTable.save(tx, placed)
  return placed
}

/** Puts goods on the plan. One without an amount is only ever there once. */
export async function saveGoods(tx: Transaction, drafts: ItemDraft[]) {
  const planId = getTrip().plan.id
  const goods = await saveProductChoices(tx, drafts)
  const vague = goods
    .filter((good) => good.quantity === null)
    .map((good) => good.productId)
  const keyOf = (good: Pick<PlanEntry, "productId" | "note">) =>
    `${good.productId}|${good.note}`
  const planned = new Set(
    (await planEntryTable.having(tx, "productId", vague))
      .filter((entry) => entry.planId === planId && entry.quantity === null)
      .map(keyOf)
  )
  const fresh = goods.filter(
    (good) => good.quantity !== null || !planned.has(keyOf(good))
  )
  await appendEntries(tx, planId, fresh.map(goodEntry))
  return goods
}

export const addGoodsToPlan = (drafts: ItemDraft[]) =>
  change((tx) => saveGoods(tx, drafts))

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
        note: "",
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
  { quantity, unitId, note }: Omit<Good, "productId">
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
