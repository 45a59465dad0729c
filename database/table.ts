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

// Many rows to a statement are some forty times faster than one.
const BATCH = 500

function batches<T>(items: readonly T[]) {
  return Array.from({ length: Math.ceil(items.length / BATCH) }, (_, n) =>
    items.slice(n * BATCH, (n + 1) * BATCH)
  )
}

const marks = (count: number) => `(${Array(count).fill("?").join()})`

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

  function encode(row: T) {
    const values = columns.map((column) =>
      json.includes(column)
        ? JSON.stringify(row[column] ?? null)
        : (row[column] ?? null)
    ) as SqlValue[]
    return keyed ? [...values, nameKey(labelOf(row as T & Named))] : values
  }

  async function select(db: Reader, clause = "", params: SqlValue[] = []) {
    const sql = `SELECT ${columns.join()} FROM ${name} ${clause}`
    return decode(await db.all<T>(sql, params), json)
  }

  function record(tx: Transaction, id: string, row: T | null) {
    const written = tx.changes.get(name) ?? new Map<string, object | null>()
    tx.changes.set(name, written.set(id, row))
  }

  /** The rows whose `column` holds one of `values`. */
  async function having(db: Reader, column: Column<T>, values: SqlValue[]) {
    const found: T[][] = []
    for (const batch of batches(values)) {
      const clause = `WHERE ${column} IN ${marks(batch.length)}`
      found.push(await select(db, clause, batch))
    }
    return found.flat()
  }

  /** Notes how to put these rows back, if the transaction can be undone. */
  async function keepForUndo(tx: Transaction, ids: readonly string[]) {
    if (!tx.undoSteps || ids.length === 0) return
    const before = await having(tx, "id", [...ids])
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
    for (const batch of batches(rows)) {
      tx.run(
        `INSERT INTO ${name} (${stored.join()})
           VALUES ${Array(batch.length).fill(marks(stored.length)).join()}
           ON CONFLICT (id) DO UPDATE SET ${updates.join()}`,
        batch.flatMap(encode)
      )
    }
    for (const row of rows) record(tx, row.id, row)
  }

  async function remove(tx: Transaction, ids: readonly string[]) {
    await keepForUndo(tx, ids)
    for (const batch of batches(ids)) {
      const sql = `DELETE FROM ${name} WHERE id IN ${marks(batch.length)}`
      tx.run(sql, batch)
    }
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
