import { CUSTOMARY_REGIONS } from "@/constants/starter-units"
import type { Reader, Transaction } from "@/database/connection"
import { findNeedSources } from "@/database/plan-repository"
import { listLineTable, planTable } from "@/database/tables"
import type { Catalog } from "@/types/catalog"
import type { ListLine, NeedSource, Plan } from "@/types/plan"
import { isStillToBuy } from "@/utils/list/line"
import type { Household } from "@/utils/list/measures"
import { differing, reconcile } from "@/utils/list/reconcile"
import { catalogIn, getCatalog } from "../catalog/catalog-state"
import { newId } from "../common/ids"
import { regionCode } from "../device/region"
import { followLines, overtakeReminders } from "./reminder-records"
import { getTrip, tripIn } from "./trip-state"

export const householdOf = (plan: Plan, catalog: Catalog): Household => ({
  catalog,
  isCombining: !!plan.isCombining,
  isMetric: !CUSTOMARY_REGIONS.includes(regionCode()),
})

const writesFor = (
  plan: Plan,
  lines: ListLine[],
  sources: NeedSource[],
  catalog: Catalog
) =>
  reconcile(lines, sources, householdOf(plan, catalog), {
    planId: plan.id,
    newId,
  })

/** Only products whose needs differ are worked out again, so the usual check is cheap. */
export async function isListStale(db: Reader) {
  const { plan, lines } = getTrip()
  const [old, sources] = differing(
    [...lines.values()],
    await findNeedSources(db, plan.id)
  )
  const { saved, removedIds } = writesFor(plan, old, sources, getCatalog())
  return saved.length + removedIds.length > 0
}

/** The whole list, or the lines of one product. */
export async function rebuild(tx: Transaction, productId?: string) {
  const trip = tripIn(tx)
  const isFirst = trip.plan.status === "draft"
  const onlyId = isFirst ? undefined : productId
  const { lines, saved, removedIds, heirs } = writesFor(
    trip.plan,
    [...trip.lines.values()].filter(
      (line) => !onlyId || line.productId === onlyId
    ),
    await findNeedSources(tx, trip.plan.id, onlyId),
    catalogIn(tx)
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
