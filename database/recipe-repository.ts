import type { Cookbook, RecipeSummary } from "@/types/recipe"
import type { Reader } from "./connection"
import { ingredientTable } from "./tables"

/** One recipe, or all those of a cookbook. */
export type RecipeScope = { recipeId: string } | { cookbookId: string }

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
    `SELECT r.id, r.name, r.servings, c.name AS cookbookName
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
