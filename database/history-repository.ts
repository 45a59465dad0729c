// What finished trips tell. Only the latest are read, so no query slows down over the years.
import type { GoodEntry } from "@/types/plan"
import type { Reader } from "./connection"
import { planEntryTable } from "./tables"

const RECENT_PLANS =
  "(SELECT id FROM plans WHERE status = 'done' ORDER BY rowid DESC LIMIT 12)"

/** The goods that the user planned for recent trips, the latest trip first. */
export const findTypedGoods = (db: Reader) =>
  planEntryTable.select(
    db,
    `WHERE planId IN ${RECENT_PLANS} AND kind = 'good' AND isOneOff = 'false'
     ORDER BY (SELECT rowid FROM plans WHERE plans.id = planId) DESC, position`
  ) as Promise<GoodEntry[]>

/** The last finished plan that holds more than one-offs. */
export async function findPlanToRepeat(db: Reader) {
  const [plan] = await db.all<{ id: string }>(
    `SELECT id FROM plans WHERE id IN ${RECENT_PLANS} AND EXISTS
       (SELECT 1 FROM planEntries WHERE planId = plans.id AND isOneOff = 'false')
     ORDER BY rowid DESC LIMIT 1`
  )
  return plan?.id
}

/** On how many recent trips each product was bought, the most first. */
export const countPurchases = (db: Reader) =>
  db.all<{ productId: string; trips: number }>(
    `SELECT productId, count(DISTINCT planId) AS trips FROM listLines
     WHERE planId IN ${RECENT_PLANS} AND boughtQty > 0
     GROUP BY productId ORDER BY trips DESC`
  )
