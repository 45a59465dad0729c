// The rows that point at a product or a unit, and how they are rewritten.
import {
  findLinesWithUnit,
  findRecipesWith,
} from "@/database/catalog-repository"
import type { Reader, Transaction } from "@/database/connection"
import {
  ingredientTable,
  listLineTable,
  planEntryTable,
  reminderTable,
} from "@/database/tables"
import type { GoodEntry, ListLine } from "@/types/plan"
import type { Ingredient } from "@/types/recipe"
import type { Reminder } from "@/types/reminder"
import { someOf } from "@/utils/catalog/wording"
import { isNeeded, isOnList } from "@/utils/list/line"
import { joinTwinLines } from "@/utils/list/reconcile"
import { compareWithPlan } from "../trip/rebuild"
import { getTrip } from "../trip/trip-state"
import { catalogIn } from "./catalog-state"

type Column = "productId" | "unitId"

type AmountRow = Ingredient | GoodEntry | Reminder

/** Finished plans and cancelled reminders included. */
export async function findUses(db: Reader, column: Column, id: string) {
  const entries = await planEntryTable.having(db, column, [id])
  return {
    ingredients: await ingredientTable.having(db, column, [id]),
    goods: entries.filter((entry) => entry.kind === "good"),
    reminders: await reminderTable.having(db, column, [id]),
    lines: await (column === "unitId"
      ? findLinesWithUnit(db, id)
      : listLineTable.having(db, column, [id])),
  }
}

/** Where the user can see it in use, such as "the plan". History is left out. */
export async function findVisibleUses(db: Reader, column: Column, id: string) {
  const { goods, lines, reminders } = await findUses(db, column, id)
  const recipes = await findRecipesWith(db, column, id)
  const trip = getTrip()
  const isShown = (line: ListLine) =>
    trip.lines.has(line.id) && (isNeeded(line) || isOnList(line))
  return [
    recipes.length > 0 && someOf(recipes, "recipe"),
    goods.some((good) => good.planId === trip.plan.id) && "the plan",
    lines.some(isShown) && "the shopping list",
    reminders.some((one) => trip.reminders.has(one.id)) && "a reminder",
  ].filter((place) => place !== false)
}

export async function rewriteUses(
  tx: Transaction,
  uses: Awaited<ReturnType<typeof findUses>>,
  rewrite: {
    row: <T extends AmountRow>(row: T) => T
    line: (line: ListLine) => ListLine
  }
) {
  await ingredientTable.save(tx, uses.ingredients.map(rewrite.row))
  await planEntryTable.save(tx, uses.goods.map(rewrite.row))
  await reminderTable.save(tx, uses.reminders.map(rewrite.row))
  await listLineTable.save(tx, uses.lines.map(rewrite.line))
}

export const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id)

/**
 * Runs a change that alters no real amount, then joins the lines that coincide.
 * A list that matched its plan still does; any other waits for the user's update.
 */
export async function keepingListWhole(
  tx: Transaction,
  work: () => Promise<void>
) {
  const { plan } = getTrip()
  const { isStale } = await compareWithPlan(tx, catalogIn(tx))
  await work()
  const changed = await listLineTable.having(tx, "planId", [plan.id])
  const catalog = catalogIn(tx)
  const whole = isStale
    ? [...joinTwinLines(changed, catalog.units).values()]
    : (await compareWithPlan(tx, catalog, { lines: changed })).lines
  const kept = new Set(idsOf(whole))
  await listLineTable.remove(
    tx,
    idsOf(changed).filter((id) => !kept.has(id))
  )
  await listLineTable.save(tx, whole)
}
