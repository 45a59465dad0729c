import { CUSTOMARY_REGIONS } from "@/constants/starter-units"
import type { Transaction } from "@/database/connection"
import type { Household } from "@/utils/list/measures"
import { catalogIn, getCatalog } from "../catalog/catalog-state"
import { regionCode } from "../device/region"
import { getTrip, tripIn } from "./trip-state"

/** As committed, or with what a transaction has written so far. */
export const getHousehold = (tx?: Transaction): Household => ({
  catalog: tx ? catalogIn(tx) : getCatalog(),
  isCombining: !!(tx ? tripIn(tx) : getTrip()).plan.isCombining,
  isMetric: !CUSTOMARY_REGIONS.includes(regionCode()),
})
