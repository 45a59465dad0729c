// Starting a plan, and putting entries on it.
import type { Transaction } from "@/database/connection"
import { nextPosition } from "@/database/plan-repository"
import { planEntryTable, planTable } from "@/database/tables"
import type { GoodEntry, Plan, PlanEntry, RecipeEntry } from "@/types/plan"
import type { ItemDraft } from "@/types/recipe"
import { saveProductChoices } from "../catalog/product-choices"
import { change } from "../common/actions"
import { newId } from "../common/ids"
import { getTrip } from "./trip-state"

type Placement = "id" | "planId" | "position"
type UnplacedEntry = Omit<RecipeEntry, Placement> | Omit<GoodEntry, Placement>
type WantedGood = Pick<
  GoodEntry,
  "productId" | "quantity" | "unitId" | "note"
> &
  Partial<Pick<GoodEntry, "size" | "isOneOff">>

export async function startPlan(tx: Transaction) {
  const plan: Plan = { id: newId(), createdAt: Date.now(), status: "draft" }
  await planTable.save(tx, [plan])
  return plan
}

export const goodEntry = (good: WantedGood): UnplacedEntry => ({
  size: null,
  isOneOff: false,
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
