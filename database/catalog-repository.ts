import type { Reader } from "./connection"
import type { Table } from "./table"

/** The rows that name a unit, in `column` or anywhere in their JSON: a need, a size, an equivalent. */
export function findRowsWithUnit<T extends { id: string }>(
  db: Reader,
  table: Table<T>,
  unitId: string,
  column = "unitId"
) {
  const tests = table.json.map(
    (json) => `instr(${json}, 'nitId":' || json_quote(?1))`
  )
  return table.select(
    db,
    `WHERE ${[`${column} = ?1`, ...tests].join(" OR ")}`,
    [unitId]
  )
}

export const findRecipeNames = (db: Reader, ids: string[]) =>
  db.all<{ name: string }>(
    "SELECT name FROM recipes WHERE id IN (SELECT value FROM json_each(?)) ORDER BY name",
    [JSON.stringify(ids)]
  )
