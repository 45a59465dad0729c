import { CUSTOMARY_REGIONS } from "@/constants/starter-units"
import type { Reader, Transaction } from "@/database/connection"
import { findNeedSources } from "@/database/plan-repository"
import { listLineTable, planTable } from "@/database/tables"
import type { Catalog } from "@/types/catalog"
import type { Plan } from "@/types/plan"
import { isStillToBuy } from "@/utils/list/line"
import type { Household } from "@/utils/list/measures"
import { reconcile } from "@/utils/list/reconcile"
import { catalogIn } from "../catalog/catalog-state"
import { newId } from "../common/ids"
import { regionCode } from "../device/region"
import { followLines, overtakeReminders } from "./reminder-records"
import { tripIn, type Trip } from "./trip-state"

export const householdOf = (plan: Plan, catalog: Catalog): Household => ({
  catalog,
  isCombining: !!plan.isCombining,
  isMetric: !CUSTOMARY_REGIONS.includes(regionCode()),
})

/** What building would write, for the whole list or for one product. */
export const compareWithPlan = async (
  db: Reader,
  { plan, lines }: Trip,
  catalog: Catalog,
  productId?: string
) =>
  reconcile(
    [...lines.values()].filter(
      (line) => !productId || line.productId === productId
    ),
    await findNeedSources(db, plan.id, productId),
    householdOf(plan, catalog),
    { planId: plan.id, newId }
  )

export async function rebuild(tx: Transaction, productId?: string) {
  const trip = tripIn(tx)
  const isFirst = trip.plan.status === "draft"
  const { lines, saved, removedIds, heirs } = await compareWithPlan(
    tx,
    trip,
    catalogIn(tx),
    isFirst ? undefined : productId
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
