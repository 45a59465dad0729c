import type { Ingredient, Recipe } from "@/types/recipe"
import type { Reader } from "./connection"
import { defineTable } from "./table"
import { ingredientTable, listLineTable, planTable } from "./tables"

/** What a sender's product or cookbook became here. */
export const originTable = defineTable<{ id: string; localId: string }>(
  "origins",
  { columns: ["id", "localId"] }
)

export const findOrigins = async (db: Reader) =>
  new Map(
    (await originTable.select(db)).map(({ id, localId }) => [id, localId])
  )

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

/** Plans are never deleted, so the first one's id names this phone for good. */
export async function findPhoneId(db: Reader) {
  const [first] = await planTable.select(db, "ORDER BY rowid LIMIT 1")
  return first?.id ?? ""
}

/** The lines of finished trips that bought something for these trips of other phones. */
export const findLinesBoughtFor = (db: Reader, tripIds: string[]) =>
  listLineTable.select(
    db,
    `WHERE boughtFor <> '{}'
       AND planId IN (SELECT id FROM plans WHERE status = 'done')
       AND EXISTS (SELECT 1 FROM json_each(boughtFor) b, json_each(?) t WHERE b.key = t.value)`,
    [JSON.stringify(tripIds)]
  )
