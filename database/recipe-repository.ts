import type { Cookbook, PlannedItem, RecipeSummary } from "@/types/recipe"
import type { Reader } from "./connection"
import { decode } from "./table"
import { ingredientTable, planEntryTable } from "./tables"

/** One recipe, or all those of a cookbook. */
export type RecipeScope = { recipeId: string } | { cookbookId: string }

const PHOTO =
  "coalesce(json_extract(r.instructionImages, '$[0]'), r.sourcePhoto) AS photo"

export const findCookbooks = (db: Reader) =>
  db.all<Cookbook & { recipeCount: number }>(
    `SELECT id, name, originId, createdAt, updatedAt,
       (SELECT count(*) FROM recipes WHERE cookbookId = c.id) AS recipeCount
     FROM cookbooks c`
  )

/** Those of one cookbook, or of all. */
export const findRecipeSummaries = (
  db: Reader,
  cookbookId: string | null = null
) =>
  db.all<RecipeSummary>(
    `SELECT r.id, r.name, r.servings, c.name AS cookbookName, ${PHOTO}
     FROM recipes r JOIN cookbooks c ON c.id = r.cookbookId
     WHERE c.id = coalesce(?, c.id) ORDER BY r.name COLLATE NOCASE`,
    [cookbookId]
  )

export const findRecipeIngredients = (db: Reader, recipeId: string) =>
  ingredientTable.select(db, "WHERE recipeId = ? ORDER BY position", [recipeId])

/** Each product in use, with the ids of its recipes joined by commas. */
export const findRecipesByProduct = (db: Reader) =>
  db.all<{ productId: string; recipeIds: string }>(
    `SELECT productId, group_concat(recipeId) AS recipeIds
     FROM ingredients GROUP BY productId`
  )

/** A plan's entries, newest first, each with its recipe's name and photo. */
export const findPlannedItems = async (db: Reader, planId: string) =>
  decode(
    await db.all<PlannedItem>(
      `SELECT e.*, r.name AS recipeName, ${PHOTO}
       FROM planEntries e LEFT JOIN recipes r ON r.id = e.recipeId
       WHERE e.planId = ? ORDER BY e.position DESC`,
      [planId]
    ),
    planEntryTable.json
  )

export function findPlannedRecipes(
  db: Reader,
  planId: string,
  scope: RecipeScope
) {
  const [column, id] =
    "recipeId" in scope
      ? ["id", scope.recipeId]
      : ["cookbookId", scope.cookbookId]
  return db.all<{
    id: string
    recipeId: string
    name: string
    servings: number
  }>(
    `SELECT e.id, e.recipeId, r.name, e.servings
     FROM planEntries e JOIN recipes r ON r.id = e.recipeId
     WHERE e.planId = ? AND r.${column} = ? ORDER BY e.position`,
    [planId, id]
  )
}
