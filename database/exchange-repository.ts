import type { Ingredient, Recipe } from "@/types/recipe"
import type { Reader } from "./connection"
import { ingredientTable } from "./tables"

export type FullRecipe = Recipe & { ingredients: Ingredient[] }

export async function withIngredients(
  db: Reader,
  recipes: Recipe[]
): Promise<FullRecipe[]> {
  const byRecipe = new Map(recipes.map(({ id }) => [id, [] as Ingredient[]]))
  const rows = await ingredientTable.having(db, "recipeId", [
    ...byRecipe.keys(),
  ])
  for (const row of rows) byRecipe.get(row.recipeId)?.push(row)
  return recipes.map((recipe) => ({
    ...recipe,
    ingredients: (byRecipe.get(recipe.id) ?? []).sort(
      (a, b) => a.position - b.position
    ),
  }))
}

export const findRecipeOrigins = (db: Reader) =>
  db.all<Pick<Recipe, "id" | "originId">>("SELECT id, originId FROM recipes")
