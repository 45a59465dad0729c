// Lines part and join as equivalents, Combine and products change. Stock,
// purchases and own quantities go with them.
import type { ListLine, Requirement } from "@/types/plan"
import { pour } from "@/utils/amounts/pour"
import { EPSILON } from "@/utils/amounts/units"
import {
  atLeastZero,
  hasAmount,
  isStillToBuy,
  required,
  revise,
  settled,
  wanted,
  withDeleted,
  worthOf,
} from "./line"
import type { Measures } from "./measures"
import { groupDemands, requirementOf, SOME, type Group } from "./needs"

const mapValues = (
  numbers: Record<string, number>,
  change: (value: number, key: string) => number
) =>
  Object.fromEntries(
    Object.entries(numbers).map(([key, value]) => [key, change(value, key)])
  )

const ADDITIVE = [
  "stockQty",
  "typedStockQty",
  "boughtQty",
  "lastTickQty",
  "droppedQty",
  "lastDropQty",
] as const
type Additive = (typeof ADDITIVE)[number]

const additives = (valueOf: (field: Additive) => number) =>
  Object.fromEntries(
    ADDITIVE.map((field) => [field, valueOf(field)])
  ) as Record<Additive, number>

const mapMet = ({ additions }: ListLine, change: (met: number) => number) =>
  additions.map(({ key, metQty }) => ({ key, metQty: change(metQty) }))

/** An own quantity, set anew so that it takes in whatever was added since. */
const owning = (ownQty: number, ownBaseQty: number) => ({
  ownQty,
  ownBaseQty,
  additions: [],
})

/** The line with every quantity multiplied by `factor`, now counted in `unitId`. */
export function rescaleLine(
  line: ListLine,
  unitId: string | null,
  factor: number
): ListLine {
  const { pack } = line.buying
  return {
    ...line,
    ...additives((field) => line[field] * factor),
    unitId,
    requiredQty: line.requiredQty === null ? null : line.requiredQty * factor,
    ownQty: line.ownQty === null ? null : line.ownQty * factor,
    ownBaseQty: line.ownBaseQty * factor,
    additions: mapMet(line, (met) => met * factor),
    boughtFor: mapValues(line.boughtFor, (bought) => bought * factor),
    needs: line.needs.map((need) => ({ ...need, worth: need.worth * factor })),
    buying: {
      ...line.buying,
      pack: pack && { ...pack, worth: pack.worth * factor },
    },
  }
}

/** Both are in one unit. */
function joined(a: ListLine, b: ListLine) {
  const need = required(a) + required(b)
  const open = [a, b].filter(isStillToBuy)
  return revise(a, {
    ...additives((field) => a[field] + b[field]),
    requiredQty: hasAmount(a) ? need : null,
    additions: [
      ...mapMet(a, (met) => met + (b.additions[0]?.metQty ?? 0)),
      ...b.additions,
    ],
    ...((a.ownQty ?? b.ownQty) !== null && owning(wanted(a) + wanted(b), need)),
    boughtFor: {
      ...b.boughtFor,
      ...mapValues(
        a.boughtFor,
        (bought, id) => bought + (b.boughtFor[id] ?? 0)
      ),
    },
    isDeleted: a.isDeleted || b.isDeleted ? a.status === b.status : false,
    isUnavailable: (open.length > 0 ? open : [a, b]).some(
      (one) => one.isUnavailable
    ),
    needs: [...a.needs, ...b.needs],
  })
}

/** Shares a line out among parts of these sizes. What is settled covers the first parts first. */
function split(line: ListLine, sizes: number[]): ListLine[] {
  if (sizes.length === 1) return [line]
  const own = pour(wanted(line), sizes)
  let rooms = own
  function fill(quantity: number) {
    const parts = pour(quantity, rooms)
    rooms = rooms.map((room, at) => atLeastZero(room - (parts[at] ?? 0)))
    return parts
  }
  const [stockQty, boughtQty, droppedQty] = [
    fill(line.stockQty),
    fill(line.boughtQty),
    fill(line.droppedQty),
  ]
  const parts = {
    stockQty,
    boughtQty,
    droppedQty,
    lastDropQty: pour(line.lastDropQty, droppedQty),
    typedStockQty: pour(line.typedStockQty, stockQty),
    lastTickQty: pour(line.lastTickQty, boughtQty),
  }
  return sizes.map((size, at) => ({
    ...line,
    ...additives((field) => parts[field][at] ?? 0),
    requiredQty: size,
    ...(line.ownQty !== null && owning(own[at] ?? 0, size)),
    boughtFor: mapValues(
      line.boughtFor,
      (bought) => bought && (bought * (boughtQty[at] ?? 0)) / line.boughtQty
    ),
  }))
}

/** The same needs at another worth are no change of plan, so the user's choice stands as it is. */
function repriced(line: ListLine, requirement: Requirement) {
  const next = revise(line, requirement)
  if (Math.abs(required(next) - required(line)) < EPSILON) return next
  const kept =
    line.ownQty === null
      ? next
      : revise(next, owning(wanted(line), required(next)))
  return line.isDeleted ? withDeleted(kept, true) : kept
}

type Requirements = ReadonlyMap<string, Requirement>

/** The line's own needs as they would be grouped now, each part in the unit that it will have. */
function remeasured(
  line: ListLine,
  measures: Measures,
  requirements: Requirements
): [string, ListLine][] {
  if (!hasAmount(line)) return [[SOME, line]]
  const ownKey = measures.keyOf(line.buying.part, line.unitId)
  if (!line.requiredQty) return [[ownKey, line]]
  const sizeOf = ({ readings }: Group) =>
    worthOf(
      line.needs.filter((need) =>
        readings.some(({ demand }) => demand === need)
      )
    )
  // What is settled goes to a part that is still needed, and first to one that it fits exactly.
  const claimOf = (group: Group) =>
    4 * Number(requirements.has(group.key)) +
    2 * Number(Math.abs(sizeOf(group) - settled(line)) < EPSILON) +
    Number(group.key === ownKey)
  const groups = groupDemands(line.needs, measures, line.buying.staple).sort(
    (a, b) => claimOf(b) - claimOf(a)
  )
  const pieces = split(line, groups.map(sizeOf))
  return groups.map((group, at) => {
    const piece = pieces[at] ?? line
    const now = requirementOf(
      group,
      measures,
      line.buying.staple,
      requirements.get(group.key)?.unitId
    )
    const exact =
      now.buying.part === line.buying.part &&
      measures.exact.factor(line.unitId, now.unitId)
    const factor = exact || required(now) / (required(piece) || 1)
    return [group.key, repriced(rescaleLine(piece, now.unitId, factor), now)]
  })
}

/** One product's lines by key. `heirs` learns the id that each joined line lives on under. */
export function regroupLines(
  lines: ListLine[],
  measures: Measures,
  requirements: Requirements,
  { newId, heirs }: { newId: () => string; heirs: Map<string, string> }
) {
  const { sizeOf } = measures
  const byKey = new Map<string, ListLine>()
  for (const line of lines) {
    for (const [at, [key, part]] of remeasured(
      line,
      measures,
      requirements
    ).entries()) {
      const twin = byKey.get(key)
      const { unitId } = requirements.get(key) ?? twin ?? part
      const piece = rescaleLine(
        part,
        unitId,
        sizeOf(part.unitId) / sizeOf(unitId)
      )
      if (twin && at === 0) heirs.set(line.id, twin.id)
      byKey.set(
        key,
        twin
          ? joined(twin, piece)
          : { ...piece, id: at === 0 ? line.id : newId() }
      )
    }
  }
  return byKey
}
