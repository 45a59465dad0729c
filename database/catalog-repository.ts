import type { Reader } from "./connection"
import { listLineTable } from "./tables"

/** The lines of any plan that are counted in a unit, or hold a need that is. */
export const findLinesWithUnit = (db: Reader, unitId: string) =>
  listLineTable.select(
    db,
    `WHERE unitId = ? OR EXISTS (
       SELECT 1 FROM json_each(needs) WHERE json_extract(value, '$.unitId') = ?
     )`,
    [unitId, unitId]
  )

export const findRecipesWith = (
  db: Reader,
  column: "productId" | "unitId",
  id: string
) =>
  db.all<{ name: string }>(
    `SELECT name FROM recipes
     WHERE id IN (SELECT recipeId FROM ingredients WHERE ${column} = ?)
     ORDER BY name`,
    [id]
  )
