import type { Lookup, Unit } from "@/types/catalog"
import type { ListLine } from "@/types/plan"
import { conversionFactor, EPSILON } from "@/utils/amounts/units"
import { revise, wanted } from "./line"
import { lineKey, type Requirement } from "./needs"

/** The line with every quantity multiplied by `factor`, now counted in `unitId`. */
export const rescaleLine = (
  line: ListLine,
  unitId: string | null,
  factor: number
): ListLine => ({
  ...line,
  unitId,
  requiredQty: line.requiredQty === null ? null : line.requiredQty * factor,
  ownQty: line.ownQty === null ? null : line.ownQty * factor,
  stockQty: line.stockQty * factor,
  boughtQty: line.boughtQty * factor,
  lastTickQty: line.lastTickQty * factor,
})

const inUnit = (line: ListLine, unitId: string | null, units: Lookup<Unit>) =>
  rescaleLine(line, unitId, conversionFactor(line.unitId, unitId, units) ?? 1)

function joined(a: ListLine, b: ListLine) {
  const isSetByUser =
    a.ownQty !== null || b.ownQty !== null || a.isDeleted !== b.isDeleted
  const share = (line: ListLine) =>
    line.isDeleted ? line.stockQty + line.boughtQty : wanted(line)
  return revise(a, {
    requiredQty:
      a.requiredQty === null ? null : a.requiredQty + (b.requiredQty ?? 0),
    ownQty:
      isSetByUser && a.requiredQty !== null
        ? share(a) + share(b)
        : (a.ownQty ?? b.ownQty),
    stockQty: a.stockQty + b.stockQty,
    boughtQty: a.boughtQty + b.boughtQty,
    lastTickQty: a.lastTickQty + b.lastTickQty,
    status: b.status === "unavailable" ? b.status : a.status,
    isDeleted: a.isDeleted && b.isDeleted,
    needs: [...a.needs, ...b.needs],
  })
}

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

function needChanged(line: ListLine, { requiredQty, needs }: Requirement) {
  if (requiredQty !== null)
    return Math.abs(requiredQty - (line.requiredQty ?? 0)) >= EPSILON
  const known = new Set(line.needs.map((need) => need.entryId))
  return needs.some((need) => !known.has(need.entryId))
}

function updated(old: ListLine, requirement: Requirement, units: Lookup<Unit>) {
  const line = inUnit(old, requirement.unitId, units)
  const lapsed = needChanged(line, requirement) && {
    ownQty: null,
    isDeleted: false,
  }
  return revise(line, { ...requirement, ...lapsed })
}

/** A line that is no longer needed stays while it remembers stock or a purchase. */
function retired(line: ListLine) {
  if (line.stockQty === 0 && line.boughtQty === 0) return null
  return revise(line, {
    needs: [],
    requiredQty: line.requiredQty === null ? null : 0,
  })
}

const UNTOUCHED = {
  ownQty: null,
  stockQty: 0,
  boughtQty: 0,
  lastTickQty: 0,
  status: "open",
  isDeleted: false,
  isCleared: false,
} as const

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
        ? updated(old, requirement, units)
        : revise({ id: newId(), planId, ...UNTOUCHED, ...requirement }, {})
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
