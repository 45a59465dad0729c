import type { Reader, Transaction } from "@/database/connection"
import { findNeedSources } from "@/database/plan-repository"
import { listLineTable, planTable } from "@/database/tables"
import { isStillToBuy } from "@/utils/list/line"
import { differing, reconcile } from "@/utils/list/reconcile"
import { newId } from "../common/ids"
import { getHousehold } from "./household"
import { followLines, overtakeReminders } from "./reminder-records"
import { getTrip, tripIn } from "./trip-state"

/** Only products whose needs differ are worked out again, so the usual check is cheap. */
export async function isListStale(db: Reader) {
  const { plan, lines } = getTrip()
  const [old, sources] = differing(
    [...lines.values()],
    await findNeedSources(db, plan.id)
  )
  const { saved, removedIds } = reconcile(old, sources, getHousehold(), {
    planId: plan.id,
    newId,
  })
  return saved.length + removedIds.length > 0
}

/** The whole list, or the lines of one product. */
export async function rebuild(tx: Transaction, productId?: string) {
  const trip = tripIn(tx)
  const isFirst = trip.plan.status === "draft"
  const onlyId = isFirst ? undefined : productId
  const { lines, saved, removedIds, heirs } = reconcile(
    [...trip.lines.values()].filter(
      (line) => !onlyId || line.productId === onlyId
    ),
    await findNeedSources(tx, trip.plan.id, onlyId),
    getHousehold(tx),
    { planId: trip.plan.id, newId }
  )
  await listLineTable.remove(tx, removedIds)
  await listLineTable.save(tx, saved)
  await followLines(tx, heirs)
  await overtakeReminders(
    tx,
    new Set(lines.filter(isStillToBuy).map((line) => line.productId))
  )
  if (isFirst) await planTable.save(tx, [{ ...trip.plan, status: "listed" }])
}

/** After a change to what amounts mean, so that no list is left in the old terms. */
export async function rebuildIfListed(tx: Transaction, productId?: string) {
  if (tripIn(tx).plan.status !== "draft") await rebuild(tx, productId)
}
