// What becomes of the user's work on a line when the plan or the catalog changes.
import type { ListLine } from "@/types/plan"
import { EPSILON } from "@/utils/amounts/units"
import { revise, wanted } from "./line"
import type { Requirement } from "./needs"

const UNTOUCHED = {
  ownQty: null,
  stockQty: 0,
  boughtQty: 0,
  lastTickQty: 0,
  status: "open",
  isDeleted: false,
  isCleared: false,
} as const

export const newLine = (id: string, planId: string, requirement: Requirement) =>
  revise({ id, planId, ...UNTOUCHED, ...requirement }, {})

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

/** Both are in one unit. */
export function joined(a: ListLine, b: ListLine) {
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

function needChanged(line: ListLine, { requiredQty, needs }: Requirement) {
  if (requiredQty !== null)
    return Math.abs(requiredQty - (line.requiredQty ?? 0)) >= EPSILON
  const known = new Set(line.needs.map((need) => need.entryId))
  return needs.some((need) => !known.has(need.entryId))
}

/** The line is in the requirement's unit. */
export function withRequirement(line: ListLine, requirement: Requirement) {
  const lapsed = needChanged(line, requirement) && {
    ownQty: null,
    isDeleted: false,
  }
  return revise(line, { ...requirement, ...lapsed })
}

/** A line that is no longer needed stays while it remembers stock or a purchase. */
export function retired(line: ListLine) {
  if (line.stockQty === 0 && line.boughtQty === 0) return null
  return revise(line, {
    needs: [],
    requiredQty: line.requiredQty === null ? null : 0,
  })
}
