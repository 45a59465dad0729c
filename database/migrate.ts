import {
  configureConnection,
  read,
  transact,
  type Transaction,
} from "./connection"
import { FIRST_SCHEMA } from "./migrations/001-first-schema"
import { GOODS } from "./migrations/002-goods"

/** Migration N is at index N - 1. A released migration never changes. */
const MIGRATIONS = [FIRST_SCHEMA, GOODS]

/**
 * Brings the database up to date in one transaction, and calls `seed` in it on
 * a new install. A database from a newer app is not written to.
 */
export async function migrate(seed: (tx: Transaction) => Promise<void>) {
  const [header] = await read((db) =>
    db.all<{ user_version: number }>("PRAGMA user_version")
  )
  const version = header?.user_version ?? 0
  if (version > MIGRATIONS.length) return "newer"
  await configureConnection()
  if (version < MIGRATIONS.length) {
    await transact(async (tx) => {
      for (const sql of MIGRATIONS.slice(version)) await tx.exec(sql)
      if (version === 0) await seed(tx)
      await tx.exec(`PRAGMA user_version = ${MIGRATIONS.length}`)
    })
  }
  return "current"
}
