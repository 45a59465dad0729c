import type { Equivalent, Lookup, SizedAmount, Unit } from "@/types/catalog"
import type { ListLine } from "@/types/plan"
import type { Result } from "@/types/result"
import { sidesOf } from "@/utils/amounts/converter"
import { conversionFactor, EPSILON } from "@/utils/amounts/units"
import { rescaleLine } from "@/utils/list/remeasure"
import { fail, succeed } from "@/utils/result"
import { rowsOf } from "./lookup"
import { asEquation } from "./wording"

/** One `fromId` is `factor` of `toId`. */
export type UnitSwap = { fromId: string; toId: string | null; factor: number }

// A typed factor is rounded, so it counts as the known one when it is this close.
const FACTOR_TOLERANCE = 0.001

/** Whether `unitId` is `ancestorId`, or is defined by way of it. */
export function restsOn(
  unitId: string | null,
  ancestorId: string,
  units: Lookup<Unit>
) {
  const chain = new Set<string>()
  let id = unitId
  while (id !== null && !chain.has(id)) {
    chain.add(id)
    id = units.byId.get(id)?.baseUnitId ?? null
  }
  return chain.has(ancestorId)
}

/** Null if it would then say nothing, or contradict the units' own factors. */
export function swapEquivalent<T extends Equivalent>(
  one: T | null,
  { fromId, toId, factor }: UnitSwap,
  units: Lookup<Unit>
) {
  if (!one || ![one.unitId, one.inUnitId].includes(fromId)) return one
  const next =
    one.unitId === fromId
      ? { ...one, unitId: toId, quantity: one.quantity / factor }
      : { ...one, inUnitId: toId, quantity: one.quantity * factor }
  return toId && !conversionFactor(next.unitId, next.inUnitId, units)
    ? next
    : null
}

export function swapAmount<T extends SizedAmount>(
  row: T,
  swap: UnitSwap,
  units: Lookup<Unit>
): T {
  const size = swapEquivalent(row.size, swap, units)
  if (row.unitId !== swap.fromId) return { ...row, size }
  // A can that stated its weight keeps that, whatever a can becomes.
  const stated =
    !size && sidesOf(row, units)?.find(({ unitId }) => unitId !== swap.fromId)
  const quantity = row.quantity === null ? null : row.quantity * swap.factor
  return { ...row, size, ...(stated || { quantity, unitId: swap.toId }) }
}

export function swapLine(
  old: ListLine,
  swap: UnitSwap,
  units: Lookup<Unit>
): ListLine {
  const line =
    old.unitId === swap.fromId ? rescaleLine(old, swap.toId, swap.factor) : old
  return {
    ...line,
    needs: line.needs.map((need) => swapAmount(need, swap, units)),
    buying: {
      ...line.buying,
      pack: swapEquivalent(line.buying.pack, swap, units),
    },
  }
}

/**
 * How many of the redefined unit one of the old is, or null across families. A
 * unit that converted to nothing had no worth to lose, so defining it gives 1.
 */
export function redefinitionFactor(
  old: Unit,
  next: Omit<Unit, "id">,
  units: Lookup<Unit>
) {
  const isAlone =
    !old.baseUnitId &&
    rowsOf(units).every(({ baseUnitId }) => baseUnitId !== old.id)
  if (isAlone || (!old.baseUnitId && !next.baseUnitId)) return 1
  const inBase =
    next.baseUnitId && conversionFactor(old.id, next.baseUnitId, units)
  if (!inBase) return null
  const factor = inBase / next.factorToBase
  return Math.abs(factor - 1) < EPSILON ? 1 : factor
}

/** A unit with a base stays in its family: leaving it would need a density. */
export const canStandFor = (unit: Unit, target: Unit, units: Lookup<Unit>) =>
  unit.id !== target.id &&
  (unit.baseUnitId === null ||
    conversionFactor(unit.id, target.id, units) !== null)

/** The factor at which `target` can take over from `unit` with no amount changing. */
export function takeoverFactor(
  unit: Unit,
  target: Unit,
  typed: number,
  units: Lookup<Unit>
): Result<number> {
  if (!canStandFor(unit, target, units))
    return fail(`Choose another unit that ${unit.name} converts to.`, "unitId")
  const known = conversionFactor(unit.id, target.id, units) ?? typed
  return Math.abs(typed / known - 1) <= FACTOR_TOLERANCE
    ? succeed(known)
    : fail(
        `${asEquation(unit.name, known, target.name)}. Another factor would change your amounts.`,
        "factor"
      )
}

/** The units to save so that each keeps its size once `target` replaces `unit`. */
export function rebasedUnits(
  unit: Unit,
  target: Unit,
  factor: number,
  units: Lookup<Unit>
): Unit[] {
  const children = rowsOf(units)
    .filter(({ id, baseUnitId }) => baseUnitId === unit.id && id !== target.id)
    .map((child) => ({
      ...child,
      baseUnitId: target.id,
      factorToBase: child.factorToBase * factor,
    }))
  if (!restsOn(target.id, unit.id, units)) return children
  // The target was defined by way of the unit, so it takes its place in the chain.
  const { baseUnitId, factorToBase } = unit
  return [
    ...children,
    {
      ...target,
      baseUnitId,
      factorToBase: baseUnitId === null ? 1 : factorToBase / factor,
    },
  ]
}
