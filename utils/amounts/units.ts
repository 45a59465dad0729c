import { STARTER_UNITS } from "@/constants/starter-units"
import type { Amount, Lookup, Unit } from "@/types/catalog"

/** Anything smaller is rounding noise. */
export const EPSILON = 1e-6

const STARTERS = new Map(STARTER_UNITS.map((unit) => [unit.name, unit]))

/** How a starter unit behaves; undefined for a count or the user's own unit. */
export const traitsOf = (unitId: string | null) =>
  unitId === null ? undefined : STARTERS.get(unitId)

/** The end of a unit's chain, and how many of that one of the unit is. */
export function rootOf(unitId: string | null, units: Lookup<Unit>) {
  let rootId = unitId
  let factor = 1
  // Saving refuses cycles; the bound only keeps a damaged row from hanging.
  for (let hops = 0; rootId !== null && hops < units.byId.size; hops++) {
    const unit = units.byId.get(rootId)
    if (!unit?.baseUnitId) break
    factor *= unit.factorToBase
    rootId = unit.baseUnitId
  }
  return { rootId, factor }
}

/** How many `toId` one `fromId` is, or null across families. */
export function conversionFactor(
  fromId: string | null,
  toId: string | null,
  units: Lookup<Unit>
) {
  const from = rootOf(fromId, units)
  const to = rootOf(toId, units)
  return from.rootId === to.rootId ? from.factor / to.factor : null
}

export const isBoughtWhole = (unitId: string | null) =>
  unitId === null || traitsOf(unitId)?.kind === "whole"

export const isCounted = (unitId: string | null) =>
  isBoughtWhole(unitId) || traitsOf(unitId)?.kind === "portion"

export const stepOf = (unitId: string | null) => traitsOf(unitId)?.step ?? 1

const ladder = (steps: Record<string, string>) =>
  new Map<string | null, string>(Object.entries(steps))
const LARGER = ladder({
  mg: "g",
  g: "kg",
  oz: "lb",
  ml: "l",
  cl: "l",
  dl: "l",
  tsp: "tbsp",
  tbsp: "cup",
  cup: "gallon",
  quart: "gallon",
})
const SMALLER = ladder({
  kg: "g",
  lb: "oz",
  l: "ml",
  gallon: "cup",
  quart: "cup",
  pint: "fl oz",
  cup: "tbsp",
  tbsp: "tsp",
})

export const isMetric = (unitId: string | null) =>
  traitsOf(unitId)?.kind === "metric"

const isWhole = (quantity: number) =>
  Math.abs(quantity - Math.round(quantity)) < 0.00001

/** Whether a person would write this number with this unit. */
export function isNeat(quantity: number, unitId: string | null) {
  const isFine = unitId === "g" || unitId === "ml"
  if (isFine && !isWhole(quantity < 10 ? quantity * 10 : quantity)) return false
  if (isMetric(unitId))
    return Math.abs(Number(quantity.toPrecision(3)) / quantity - 1) < EPSILON
  return (
    quantity > 0.2 &&
    (isWhole(quantity * 4) || (unitId === "cup" && isWhole(quantity * 3)))
  )
}

function stepped(
  { quantity, unitId }: Amount,
  steps: typeof LARGER,
  units: Lookup<Unit>
) {
  const nextId = steps.get(unitId)
  const factor =
    nextId && units.byId.has(nextId) && conversionFactor(unitId, nextId, units)
  // The user may have redefined a unit, so that it is no step in this direction.
  if (!quantity || !factor || factor === 1 || factor < 1 !== (steps === LARGER))
    return null
  return { quantity: quantity * factor, unitId: nextId }
}

/** Fractions suit cups, pounds and gallons, but not litres or spoons. */
const readsWell = (quantity: number, unitId: string | null) =>
  quantity > 1 - EPSILON ||
  (traitsOf(unitId)?.kind === "measure" && isNeat(quantity, unitId))

/** The size that reads best in the same system: 16 cups are 1 gallon, and 0.3 l is 300 ml. */
export function inHandyUnit(amount: Amount, units: Lookup<Unit>): Amount {
  const larger = stepped(amount, LARGER, units)
  if (larger) {
    const { quantity, unitId } = larger
    const least = isNeat(quantity, unitId)
      ? unitId === "cup"
        ? 0.25
        : 1
      : isMetric(unitId)
        ? 10
        : 1
    if (
      quantity > least - EPSILON &&
      (unitId !== "tbsp" || isNeat(quantity, unitId) || quantity > 2)
    )
      return inHandyUnit(larger, units)
  }
  const smaller = stepped(amount, SMALLER, units)
  return smaller && !readsWell(amount.quantity ?? 1, amount.unitId)
    ? inHandyUnit(smaller, units)
    : amount
}
