import { labelOf, type Named } from "@/utils/catalog/lookup"
import { nameKey } from "@/utils/text/names"
import type { Changes, Reader, SqlValue, Transaction } from "./connection"

export type TableName =
  | "categories"
  | "units"
  | "products"
  | "productSynonyms"
  | "unitSynonyms"
  | "cookbooks"
  | "recipes"
  | "ingredients"
  | "plans"
  | "planEntries"
  | "listLines"
  | "stores"
  | "reminders"
  | "sites"
  | "origins"

type Column<T> = keyof T & string

type Layout<T> = {
  columns: Column<T>[]
  /** Columns kept as JSON text, booleans among them. */
  json?: Column<T>[]
  /** The table has a `nameKey` column, which keeps its names unique. */
  keyed?: T extends Named ? true : never
}

export type RowChanges<T> = { saved: T[]; removedIds: string[] }

const IN_LIST = "IN (SELECT value FROM json_each(?))"

// Only `quote` writes all the digits of a fraction.
const asJson = (column: string) =>
  `iif(typeof(${column}) = 'real', quote(${column}), json_quote(${column}))`

/** Reads the rows' JSON columns, in place. */
export function decode<T>(rows: T[], json: Column<T>[]) {
  for (const column of json) {
    for (const row of rows) row[column] = JSON.parse(row[column] as string)
  }
  return rows
}

/**
 * Typed access to one table. All writes go through `save` and `remove`, which
 * is how a commit knows the rows that it changed.
 */
export function defineTable<T extends { id: string }>(
  name: TableName,
  { columns, json = [], keyed }: Layout<T>
) {
  const stored = keyed ? [...columns, "nameKey"] : columns
  const updates = stored
    .filter((column) => column !== "id")
    .map((column) => `${column} = excluded.${column}`)

  // Rows cross between SQLite and JavaScript as one JSON text, which is several times
  // faster than value by value, and lets one prepared statement serve any number of them.
  const asObject = columns.map(
    (column) =>
      `'${column}', json(${json.includes(column) ? column : asJson(column)})`
  )
  const upsert = `INSERT INTO ${name} (${stored.join()})
    SELECT ${stored.map((column, at) => `value ${json.includes(column as Column<T>) ? "->" : "->>"} ${at}`).join()} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${updates.join()}`

  function encode(row: T) {
    const values = columns.map((column) => row[column])
    return keyed ? [...values, nameKey(labelOf(row as T & Named))] : values
  }

  async function select(db: Reader, clause = "", params: SqlValue[] = []) {
    const [found] = await db.all<{ rows: string }>(
      `SELECT json_group_array(json_object(${asObject.join()})) AS rows
       FROM (SELECT * FROM ${name} ${clause})`,
      params
    )
    return JSON.parse(found?.rows ?? "[]") as T[]
  }

  function record(tx: Transaction, id: string, row: T | null) {
    const written = tx.changes.get(name) ?? new Map<string, object | null>()
    tx.changes.set(name, written.set(id, row))
  }

  /** The rows whose `column` holds one of `values`. */
  const having = (db: Reader, column: Column<T>, values: readonly SqlValue[]) =>
    select(db, `WHERE ${column} ${IN_LIST}`, [JSON.stringify(values)])

  /** Notes how to put these rows back, if the transaction can be undone. */
  async function keepForUndo(tx: Transaction, ids: readonly string[]) {
    if (!tx.undoSteps || ids.length === 0) return
    const before = await having(tx, "id", ids)
    const existed = new Set(before.map(({ id }) => id))
    tx.undoSteps.unshift(async (later) => {
      await save(later, before)
      await remove(
        later,
        ids.filter((id) => !existed.has(id))
      )
    })
  }

  /** Inserts or updates. */
  async function save(tx: Transaction, rows: readonly T[]) {
    await keepForUndo(
      tx,
      rows.map(({ id }) => id)
    )
    if (rows.length > 0) tx.run(upsert, [JSON.stringify(rows.map(encode))])
    for (const row of rows) record(tx, row.id, row)
  }

  async function remove(tx: Transaction, ids: readonly string[]) {
    await keepForUndo(tx, ids)
    if (ids.length > 0)
      tx.run(`DELETE FROM ${name} WHERE id ${IN_LIST}`, [JSON.stringify(ids)])
    for (const id of ids) record(tx, id, null)
  }

  return {
    /** With a clause, only for the repositories: all SQL stays in this folder. */
    select,
    json,
    having,
    save,
    remove,

    get: async (db: Reader, id: string): Promise<T | undefined> =>
      (await having(db, "id", [id]))[0],

    /** What a commit did to this table, leaving out cascaded deletes. */
    changesIn(changes: Changes): RowChanges<T> | undefined {
      const written = changes.get(name)
      if (!written) return undefined
      const entries = [...written]
      return {
        saved: entries.flatMap(([, row]) => (row ? [row as T] : [])),
        removedIds: entries.flatMap(([id, row]) => (row ? [] : [id])),
      }
    },
  }
}

export type Table<T extends { id: string }> = ReturnType<typeof defineTable<T>>
