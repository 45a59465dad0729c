// The rows that point at a product or a unit, and how they are rewritten.
import {
  findRecipeNames,
  findRowsWithUnit,
} from "@/database/catalog-repository"
import type { Reader, Transaction } from "@/database/connection"
import type { Table } from "@/database/table"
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
import { getTrip } from "../trip/trip-state"

type Column = "productId" | "unitId"

type AmountRow = Ingredient | GoodEntry | Reminder

/** Finished plans and cancelled reminders included. */
export async function findUses(db: Reader, column: Column, id: string) {
  const rowsIn = <T extends { id: string } & Record<Column, unknown>>(
    table: Table<T>
  ) =>
    column === "unitId"
      ? findRowsWithUnit(db, table, id)
      : table.having(db, column, [id])
  return {
    ingredients: await rowsIn(ingredientTable),
    goods: (await rowsIn(planEntryTable)).filter(
      (entry) => entry.kind === "good"
    ),
    reminders: await rowsIn(reminderTable),
    lines: await rowsIn(listLineTable),
  }
}

/** Where the user can see it in use, such as "the plan". History is left out. */
export async function findVisibleUses(db: Reader, column: Column, id: string) {
  const { ingredients, goods, lines, reminders } = await findUses(
    db,
    column,
    id
  )
  const recipes = await findRecipeNames(
    db,
    ingredients.map(({ recipeId }) => recipeId)
  )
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
