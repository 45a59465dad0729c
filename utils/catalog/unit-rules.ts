import type { Amount, Lookup, Unit } from "@/types/catalog"
import type { ListLine } from "@/types/plan"
import type { Result } from "@/types/result"
import { conversionFactor } from "@/utils/amounts/units"
import { rescaleLine } from "@/utils/list/plan-change"
import { fail, succeed } from "@/utils/result"
import { rowsOf } from "./lookup"
import { asEquation } from "./wording"

/** One `fromId` is `factor` of `toId`. */
type UnitSwap = { fromId: string; toId: string | null; factor: number }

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

export const swapAmount = <T extends Amount>(row: T, swap: UnitSwap): T =>
  row.unitId === swap.fromId
    ? {
        ...row,
        unitId: swap.toId,
        quantity: row.quantity === null ? null : row.quantity * swap.factor,
      }
    : row

export const swapLine = (line: ListLine, swap: UnitSwap): ListLine => ({
  ...(line.unitId === swap.fromId
    ? rescaleLine(line, swap.toId, swap.factor)
    : line),
  needs: line.needs.map((need) => swapAmount(need, swap)),
})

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
