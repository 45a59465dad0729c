import { STARTER_UNITS } from "@/constants/starter-units"
import type { Lookup, Unit } from "@/types/catalog"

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
