// What finished trips tell. Only the latest are read, so no query slows down over the years.
import type { GoodEntry } from "@/types/plan"
import type { Reader } from "./connection"
import { planEntryTable } from "./tables"

const RECENT = `planId IN
  (SELECT id FROM plans WHERE status = 'done' ORDER BY rowid DESC LIMIT 12)`

const OWN_ENTRIES = `WHERE ${RECENT} AND isOneOff = 'false'`

const LATEST_FIRST =
  "ORDER BY (SELECT rowid FROM plans WHERE plans.id = planId) DESC, position"

/** The goods that the user planned for recent trips, the latest trip first. */
export const findTypedGoods = (db: Reader) =>
  planEntryTable.select(
    db,
    `${OWN_ENTRIES} AND kind = 'good' ${LATEST_FIRST}`
  ) as Promise<GoodEntry[]>

/** The last finished plan that holds more than one-offs. */
export async function findPlanToRepeat(db: Reader) {
  const clause = `${OWN_ENTRIES} ${LATEST_FIRST} LIMIT 1`
  const [entry] = await planEntryTable.select(db, clause)
  return entry?.planId
}

/** On how many recent trips each product was bought, the most first. */
export const countPurchases = (db: Reader) =>
  db.all<{ productId: string; trips: number }>(
    `SELECT productId, count(DISTINCT planId) AS trips FROM listLines
     WHERE ${RECENT} AND boughtQty > 0
     GROUP BY productId ORDER BY trips DESC`
  )
