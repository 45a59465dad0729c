import type { Reader } from "@/database/connection"
import { findNeedSources } from "@/database/plan-repository"
import type { Catalog } from "@/types/catalog"
import type { ListLine } from "@/types/plan"
import { sumNeeds } from "@/utils/list/needs"
import { reconcile } from "@/utils/list/reconcile"
import { newId } from "../common/ids"
import { getTrip } from "./trip-state"

type Scope = { lines?: ListLine[]; productId?: string }

/** What building would write, for the whole list or for one product. */
export async function compareWithPlan(
  db: Reader,
  catalog: Catalog,
  { lines = [...getTrip().lines.values()], productId }: Scope = {}
) {
  const planId = getTrip().plan.id
  const writes = reconcile(
    lines.filter((line) => !productId || line.productId === productId),
    sumNeeds(await findNeedSources(db, planId, productId), catalog),
    { planId, units: catalog.units, newId }
  )
  return {
    ...writes,
    isStale: writes.saved.length + writes.removedIds.length > 0,
  }
}
