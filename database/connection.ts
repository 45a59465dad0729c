import {
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from "expo-sqlite"
import { logError } from "@/utils/log-error"

export type SqlValue = string | number | null

export type Reader = {
  all<T>(sql: string, params?: SqlValue[]): Promise<T[]>
}

/** The rows written, by table and id. Null stands for a removed row. */
export type Changes = Map<string, Map<string, object | null>>

export type Transaction = Reader & {
  /** Sent before the next read, or else at the end. */
  run(sql: string, params: SqlValue[]): void
  exec(sql: string): Promise<void>
  changes: Changes
  /** Set it to collect the writes that take this transaction back. */
  undoSteps?: ((later: Transaction) => Promise<void>)[]
}

const FILE_NAME = "planner.db"

let handle: SQLiteDatabase | undefined
let tail: Promise<unknown> = Promise.resolve()
const listeners = new Set<(changes: Changes) => void>()

// One connection serves everything, and a statement sent while a transaction
// is open would become part of it. So all access waits its turn.
function enqueue<T>(job: (db: SQLiteDatabase) => Promise<T>): Promise<T> {
  const turn = tail.then(async () => {
    // Android closes a shared connection when any wrapper of it is collected.
    handle ??= await openDatabaseAsync(FILE_NAME, { useNewConnection: true })
    return job(handle)
  })
  tail = turn.catch(() => undefined)
  return turn
}

// Every call into SQLite leaves JavaScript, so the two statements of each table stay prepared.
const prepared = new Map<string, SQLiteStatement>()

async function write(db: SQLiteDatabase, sql: string, params: SqlValue[]) {
  const statement = prepared.get(sql) ?? (await db.prepareAsync(sql))
  prepared.set(sql, statement)
  return statement.executeAsync(params).catch(async (error: unknown) => {
    // SQLite would report this error again at the statement's next use.
    prepared.delete(sql)
    await statement.finalizeAsync().catch(() => undefined)
    throw error
  })
}

const readerOf = (db: SQLiteDatabase): Reader => ({
  all: (sql, params = []) => db.getAllAsync(sql, params),
})

export const configureConnection = () =>
  enqueue((db) =>
    db.execAsync(
      "PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL"
    )
  )

export const read = <T>(work: (reader: Reader) => Promise<T>) =>
  enqueue((db) => work(readerOf(db)))

/** Commits all of `work` or none. `work` must not wait for the queue itself. */
export const transact = <T>(work: (tx: Transaction) => Promise<T>) =>
  enqueue(async (db) => {
    const waiting: [string, SqlValue[]][] = []
    let sent: Promise<unknown> | undefined
    function flush() {
      for (const [sql, params] of waiting.splice(0))
        sent = (sent ?? db.execAsync("BEGIN IMMEDIATE")).then(() =>
          write(db, sql, params)
        )
      return sent
    }
    const tx: Transaction = {
      async all(sql, params) {
        await flush()
        return readerOf(db).all(sql, params)
      },
      run: (sql, params) => void waiting.push([sql, params]),
      async exec(sql) {
        await (sent = flush() ?? db.execAsync("BEGIN IMMEDIATE"))
        await db.execAsync(sql)
      },
      changes: new Map(),
    }
    let value: T
    try {
      value = await work(tx)
      // A tick is one statement, which is a transaction by itself.
      const [only] = !sent && waiting.length === 1 ? waiting.splice(0) : []
      await (only
        ? write(db, ...only)
        : flush()?.then(() => db.execAsync("COMMIT")))
    } catch (error) {
      // After some errors, a full disk among them, SQLite has rolled back already.
      await db.execAsync("ROLLBACK").catch(() => undefined)
      throw error
    }
    if (tx.changes.size > 0) announce(tx.changes)
    return value
  })

function announce(changes: Changes) {
  for (const listener of [...listeners]) {
    try {
      listener(changes)
    } catch (error) {
      // The write is saved, and must not be reported as failed.
      logError(error)
    }
  }
}

/** Calls back after each commit, before the next job starts. */
export function onCommit(listener: (changes: Changes) => void) {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}
