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

/** A product first met in spoons or pinches is not bought in them. */
export const defaultUnitFor = (unitId: string | null) =>
  traitsOf(unitId)?.kind === "spoon" ? null : unitId

export const isBoughtWhole = (unitId: string | null) =>
  unitId === null || traitsOf(unitId)?.kind === "whole"

export const stepOf = (unitId: string | null) => traitsOf(unitId)?.step ?? 1

const NEXT_SMALLER = new Map(
  Object.entries({
    kg: "g",
    lb: "oz",
    l: "ml",
    gallon: "cup",
    quart: "cup",
    pint: "cup",
    cup: "tbsp",
    tbsp: "tsp",
  })
)

function readsWell(quantity: number, unitId: string | null) {
  if (traitsOf(unitId)?.kind === "metric") return quantity > 0.1 - EPSILON
  const isNeat = [8, 3].some(
    (parts) => Math.abs(quantity * parts - Math.round(quantity * parts)) < 0.03
  )
  return quantity >= 1 || (isNeat && quantity > 0.25 - EPSILON)
}

/** For display: 0.44 cup reads better as 7 tbsp, and 0.005 kg as 5 g. */
export function inHandyUnit(amount: Amount, units: Lookup<Unit>): Amount {
  const { quantity, unitId } = amount
  const smaller = NEXT_SMALLER.get(unitId ?? "")
  if (!quantity || !smaller || readsWell(quantity, unitId)) return amount
  const factor = conversionFactor(unitId, smaller, units)
  if (!factor || !units.byId.has(smaller)) return amount
  return inHandyUnit({ quantity: quantity * factor, unitId: smaller }, units)
}
