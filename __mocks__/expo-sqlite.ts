// expo-sqlite's async API over sql.js: real SQLite, in memory, with nothing to compile.
import initSqlJs, {
  type Database,
  type SqlJsStatic,
  type SqlValue,
} from "sql.js"

let engine: SqlJsStatic | undefined
let database: Database | undefined
let stored: Uint8Array | undefined
let beforeStatement: ((sql: string) => void) | undefined

async function connect(sql: string) {
  engine ??= await initSqlJs()
  beforeStatement?.(sql)
  return (database ??= new engine.Database(stored?.slice()))
}

const connection = {
  execAsync: async (sql: string) => void (await connect(sql)).exec(sql),
  prepareAsync: async (sql: string) => ({
    executeAsync: async (params: SqlValue[]) =>
      void (await connect(sql)).run(sql, params),
    finalizeAsync: async () => undefined,
  }),
  async getAllAsync(sql: string, params: SqlValue[]) {
    const statement = (await connect(sql)).prepare(sql, params)
    const rows = []
    while (statement.step()) rows.push(statement.getAsObject())
    statement.free()
    return rows
  },
}

export const openDatabaseAsync = async () => connection

/** The database file, for tests. Both of its uses end the connection, as quitting does. */
export const databaseFile = {
  read() {
    databaseFile.replace(database?.export() ?? stored)
    return stored
  },
  /** With nothing, the next launch is a new install. */
  replace(bytes?: Uint8Array) {
    database?.close()
    database = undefined
    stored = bytes
  },
}

/** Runs before each statement, and fails it by throwing. */
export function interceptStatements(listener?: (sql: string) => void) {
  beforeStatement = listener
}
