// Lines part and join as equivalents, Combine and products change. Stock,
// purchases and own quantities go with them.
import type { ListLine, Requirement } from "@/types/plan"
import { pour } from "@/utils/amounts/pour"
import { EPSILON } from "@/utils/amounts/units"
import {
  atLeastZero,
  chosen,
  hasAmount,
  isStillToBuy,
  required,
  revise,
  withDeleted,
  worthOf,
} from "./line"
import type { Measures } from "./measures"
import { groupDemands, requirementOf, SOME } from "./needs"

const mapValues = (
  numbers: Record<string, number>,
  change: (value: number, key: string) => number
) =>
  Object.fromEntries(
    Object.entries(numbers).map(([key, value]) => [key, change(value, key)])
  )

const ADDITIVE = [
  "againQty",
  "stockQty",
  "typedStockQty",
  "boughtQty",
  "lastTickQty",
  "droppedQty",
] as const
type Additive = (typeof ADDITIVE)[number]

const additives = (valueOf: (field: Additive) => number) =>
  Object.fromEntries(
    ADDITIVE.map((field) => [field, valueOf(field)])
  ) as Record<Additive, number>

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
    ownQty: (a.ownQty ?? b.ownQty) === null ? null : chosen(a) + chosen(b),
    ownBaseQty: need,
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
  const own = pour(chosen(line), sizes)
  let rooms = pour(chosen(line) + line.againQty, own)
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
    againQty: [line.againQty],
    typedStockQty: pour(line.typedStockQty, stockQty),
    lastTickQty: pour(line.lastTickQty, boughtQty),
  }
  return sizes.map((size, at) => ({
    ...line,
    ...additives((field) => parts[field][at] ?? 0),
    requiredQty: size,
    ownQty: line.ownQty === null ? null : (own[at] ?? 0),
    ownBaseQty: size,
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
  const kept = revise(next, {
    ownQty: line.ownQty === null ? null : chosen(line),
    ownBaseQty: required(next),
  })
  return line.isDeleted ? withDeleted(kept, true) : kept
}

type Wanted = ReadonlyMap<string, Requirement>

/** The line's own needs as they would be grouped now, each part in the unit that it will have. */
function remeasured(
  line: ListLine,
  measures: Measures,
  wanted: Wanted
): [string, ListLine][] {
  if (!hasAmount(line)) return [[SOME, line]]
  const ownKey = measures.keyOf(line.buying.part, line.unitId)
  if (!line.requiredQty) return [[ownKey, line]]
  const groups = groupDemands(line.needs, measures).sort(
    (a, b) => Number(b.key === ownKey) - Number(a.key === ownKey)
  )
  const sizes = groups.map(({ readings }) =>
    worthOf(
      line.needs.filter((need) =>
        readings.some(({ demand }) => demand === need)
      )
    )
  )
  const pieces = split(line, sizes)
  return groups.map((group, at) => {
    const piece = pieces[at] ?? line
    const now = requirementOf(
      group,
      measures,
      line.buying.staple,
      wanted.get(group.key)?.unitId
    )
    const exact =
      now.buying.part === line.buying.part &&
      measures.exact.factor(line.unitId, now.unitId)
    const factor = exact || required(now) / required(piece)
    return [group.key, repriced(rescaleLine(piece, now.unitId, factor), now)]
  })
}

/** One product's lines by key. `heirs` learns the id that each joined line lives on under. */
export function regroupLines(
  lines: ListLine[],
  measures: Measures,
  wanted: Wanted,
  { newId, heirs }: { newId: () => string; heirs: Map<string, string> }
) {
  const sizeOf = (unitId: string | null) => measures.all.place(unitId).factor
  const byKey = new Map<string, ListLine>()
  for (const line of lines) {
    for (const [at, [key, part]] of remeasured(
      line,
      measures,
      wanted
    ).entries()) {
      const twin = byKey.get(key)
      const { unitId } = wanted.get(key) ?? twin ?? part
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
