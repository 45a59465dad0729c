// The list's pure rules, without a database.
import { describeLine } from "@/utils/list/describe-line"
import { reconcile } from "@/utils/list/reconcile"
import { catalogWith } from "./catalogs"

export const { units } = catalogWith()

let lastId = 0

/** Each need is [quantity, unitId, other fields], from a recipe of its own. */
export function rebuild(
  old,
  needs,
  { product = "thing", isCombining = false, isMetric = true } = {}
) {
  const catalog = catalogWith([product])
  const sources = needs.map(([quantity, unitId, fields], n) => ({
    entryId: `entry ${n}`,
    recipeName: "Dinner",
    tripId: null,
    isOneOff: false,
    note: "",
    size: null,
    quantity,
    unitId,
    productId: product.name ?? product,
    plannedServings: 1,
    recipeServings: 1,
    ...fields,
  }))
  return reconcile(
    old,
    sources,
    { catalog, isCombining, isMetric },
    { planId: "plan", newId: () => `line ${++lastId}` }
  )
}

export const TYPED = { recipeName: null }

export const sized = (unitId, quantity, inUnitId) => ({
  size: { unitId, quantity, inUnitId },
})

/** The row's amount and what stands under its name. */
export const rowText = (line) =>
  Object.values(describeLine(line, units)).filter(Boolean).join(" | ")
