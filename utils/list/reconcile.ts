import type { Lookup, Unit } from "@/types/catalog"
import type { ListLine } from "@/types/plan"
import { conversionFactor } from "@/utils/amounts/units"
import { lineKey, type Requirement } from "./needs"
import {
  joined,
  newLine,
  rescaleLine,
  retired,
  withRequirement,
} from "./plan-change"

const inUnit = (line: ListLine, unitId: string | null, units: Lookup<Unit>) =>
  rescaleLine(line, unitId, conversionFactor(line.unitId, unitId, units) ?? 1)

/**
 * One plan's lines by `lineKey`. Two lines come to share a key when a product
 * is replaced or a unit joins another family; they are joined under the first id.
 */
export function joinTwinLines(lines: Iterable<ListLine>, units: Lookup<Unit>) {
  const byKey = new Map<string, ListLine>()
  for (const line of lines) {
    const amount = { quantity: line.requiredQty, unitId: line.unitId }
    const key = lineKey(line.productId, amount, units)
    const twin = byKey.get(key)
    byKey.set(key, twin ? joined(twin, inUnit(line, twin.unitId, units)) : line)
  }
  return byKey
}

const fieldsOf = (line: ListLine) => Object.keys(line) as (keyof ListLine)[]

export const isSameLine = (a: ListLine, b: ListLine) =>
  fieldsOf(a).every(
    (field) =>
      a[field] === b[field] ||
      JSON.stringify(a[field]) === JSON.stringify(b[field])
  )

/** The writes that bring a list in line with its plan; none if it already is. */
export function reconcile(
  oldLines: ListLine[],
  requirements: Map<string, Requirement>,
  context: { planId: string; units: Lookup<Unit>; newId: () => string }
) {
  const { planId, units, newId } = context
  const byKey = joinTwinLines(oldLines, units)
  const lines: ListLine[] = []
  for (const [key, requirement] of requirements) {
    const old = byKey.get(key)
    lines.push(
      old
        ? withRequirement(inUnit(old, requirement.unitId, units), requirement)
        : newLine(newId(), planId, requirement)
    )
  }
  for (const [key, old] of byKey) {
    const line = requirements.has(key) ? null : retired(old)
    if (line) lines.push(line)
  }
  const before = new Map(oldLines.map((line) => [line.id, line]))
  const keptIds = new Set(lines.map((line) => line.id))
  return {
    lines,
    saved: lines.filter((line) => {
      const old = before.get(line.id)
      return !old || !isSameLine(old, line)
    }),
    removedIds: [...before.keys()].filter((id) => !keptIds.has(id)),
  }
}
