// Starting a plan, and putting entries on it.
import type { Transaction } from "@/database/connection"
import {
  findGoodsWithoutAmount,
  nextPosition,
} from "@/database/plan-repository"
import { planEntryTable, planTable } from "@/database/tables"
import type { GoodEntry, Plan, PlanEntry, RecipeEntry } from "@/types/plan"
import type { ItemDraft } from "@/types/recipe"
import { isStillToBuy } from "@/utils/list/line"
import { saveProductChoices } from "../catalog/product-choices"
import { change } from "../common/actions"
import { newId } from "../common/ids"
import { rebuild, rebuildIfListed } from "./rebuild"
import { getTrip } from "./trip-state"

type Placement = "id" | "planId" | "position"
type UnplacedEntry = Omit<RecipeEntry, Placement> | Omit<GoodEntry, Placement>
type WantedGood = Pick<
  GoodEntry,
  "productId" | "quantity" | "unitId" | "note"
> &
  Partial<Pick<GoodEntry, "size" | "isOneOff" | "tripId">>

export async function startPlan(tx: Transaction, last?: Plan) {
  const plan: Plan = {
    isCombining: null,
    sharedTrips: [],
    ...last,
    id: newId(),
    createdAt: Date.now(),
    status: "draft",
  }
  await planTable.save(tx, [plan])
  return plan
}

const goodEntry = (good: WantedGood): UnplacedEntry => ({
  size: null,
  isOneOff: false,
  ...good,
  kind: "good",
  recipeId: null,
  servings: null,
})

export const oneOffEntry = (good: WantedGood) =>
  goodEntry({ ...good, isOneOff: true })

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

/** One without an amount is not added while it is on the plan and yet to be bought. */
export async function addGoods(tx: Transaction, goods: WantedGood[]) {
  const { plan, lines } = getTrip()
  const vague = goods
    .filter((good) => good.quantity === null)
    .map((good) => good.productId)
  const seenTo = new Set(
    [...lines.values()]
      .filter((line) => vague.includes(line.productId) && !isStillToBuy(line))
      .flatMap((line) => line.needs.map(({ entryId }) => entryId))
  )
  const keyOf = (good: Pick<PlanEntry, "productId" | "note">) =>
    `${good.productId}|${good.note}`
  const waiting = new Set(
    (vague.length > 0 ? await findGoodsWithoutAmount(tx, plan.id) : [])
      .filter(({ id }) => !seenTo.has(id))
      .map(keyOf)
  )
  const fresh = goods.filter(
    (good) => good.quantity !== null || !waiting.has(keyOf(good))
  )
  await appendEntries(tx, plan.id, fresh.map(goodEntry))
}

/** Typed goods go on the list as well, once there is one. */
export async function saveGoods(
  tx: Transaction,
  drafts: ItemDraft[],
  update = rebuildIfListed
) {
  const goods = await saveProductChoices(tx, drafts)
  await addGoods(tx, goods)
  await update(tx, goods.length === 1 ? goods[0]?.productId : undefined)
}

export const addGoodsToPlan = (drafts: ItemDraft[]) =>
  change((tx) => saveGoods(tx, drafts))

export const addGoodsToList = (drafts: ItemDraft[]) =>
  change((tx) => saveGoods(tx, drafts, rebuild))
