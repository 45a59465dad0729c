import type { ListLine, NeedSource, Requirement } from "@/types/plan"
import { traitsOf } from "@/utils/amounts/units"
import { groupBy } from "@/utils/group-by"
import { isAlike } from "@/utils/is-alike"
import {
  hasAmount,
  isAnyAmount,
  isStillToBuy,
  required,
  revise,
  settled,
} from "./line"
import { measuresOf, type Household, type Measures } from "./measures"
import { demandOf, SOME, sumNeeds } from "./needs"
import { newLine, retired, withAdditions, withRequirement } from "./plan-change"
import { regroupLines } from "./remeasure"

type Context = {
  planId: string
  newId: () => string
  heirs: Map<string, string>
}

/** "Some" stays on a line to which the user gave an amount of their own. */
function keepOwnAmount(
  wanted: Map<string, Requirement>,
  old: Map<string, ListLine>
) {
  const some = wanted.get(SOME)
  const [key, line] =
    [...old].find(
      ([, one]) =>
        hasAmount(one) && one.ownQty !== null && one.ownQty >= one.ownBaseQty
    ) ?? []
  if (!some || key === undefined || !line) return
  const needs = some.needs.map((need) => ({ ...need, worth: 0 }))
  wanted.delete(SOME)
  wanted.set(key, { ...some, unitId: line.unitId, requiredQty: 0, needs })
}

function linesOfProduct(
  oldLines: ListLine[],
  wanted: Map<string, Requirement>,
  measures: Measures,
  context: Context
) {
  const make = (requirement: Requirement) =>
    newLine(context.newId(), context.planId, requirement)
  if (oldLines.length === 0) return [...wanted.values()].map(make)
  const [only] = oldLines
  const [asked] = wanted.values()
  const isSingle = oldLines.length === 1 && wanted.size === 1
  if (isSingle && isAlike(only, { ...only, ...asked })) return oldLines
  const old = regroupLines(oldLines, measures, wanted, context)
  keepOwnAmount(wanted, old)
  const earlier = oldLines.flatMap((line) => line.needs)
  const isInHouse = oldLines.some(
    (line) => line.needs.length > 0 && settled(line) > 0 && !isStillToBuy(line)
  )
  const lines = [...wanted].map(([key, requirement]) => {
    const line = old.get(key)
    if (line) return withRequirement(line, requirement, earlier)
    const isTrace =
      key === SOME || traitsOf(requirement.unitId)?.kind === "trace"
    if (!isTrace || !isInHouse) return make(requirement)
    // The amount that it went with is off the plan, but was seen to.
    const covered = revise(make(requirement), {
      stockQty: required(requirement),
    })
    return withRequirement(covered, requirement, earlier)
  })

  // An open line without an amount becomes part of the first with one.
  const some = old.get(SOME)
  const [first] = lines
  if (some && first && !wanted.has(SOME) && isStillToBuy(some)) {
    lines[0] = withAdditions(
      { ...first, isUnavailable: first.isUnavailable || some.isUnavailable },
      some.needs.some(isAnyAmount) ? first.needs.filter(isAnyAmount) : []
    )
    context.heirs.set(some.id, first.id)
    old.delete(SOME)
  }
  return [
    ...lines,
    ...[...old].flatMap(([key, line]) =>
      wanted.has(key)
        ? []
        : retired(
            line,
            lines.flatMap(({ needs }) => needs)
          )
    ),
  ]
}

/** The writes that bring a list in line with its plan; none if it already is. */
export function reconcile(
  oldLines: ListLine[],
  sources: NeedSource[],
  household: Household,
  ids: Omit<Context, "heirs">
) {
  const context = { ...ids, heirs: new Map<string, string>() }
  const oldByProduct = groupBy(oldLines, ({ productId }) => productId)
  const sourcesByProduct = groupBy(sources, ({ productId }) => productId)
  const lines = [
    ...new Set([...sourcesByProduct.keys(), ...oldByProduct.keys()]),
  ].flatMap((id) => {
    const product = household.catalog.products.byId.get(id)
    if (!product) return []
    const demands = (sourcesByProduct.get(id) ?? []).map(demandOf)
    const measures = measuresOf(product, demands, household)
    return linesOfProduct(
      oldByProduct.get(id) ?? [],
      sumNeeds(demands, measures),
      measures,
      context
    )
  })
  const before = new Map(oldLines.map((line) => [line.id, line]))
  const keptIds = new Set(lines.map((line) => line.id))
  return {
    lines,
    saved: lines.filter((line) => !isAlike(before.get(line.id), line)),
    removedIds: [...before.keys()].filter((id) => !keptIds.has(id)),
    heirs: context.heirs,
  }
}

/** The lines and sources of the products for which the plan asks something else than the list holds. */
export function differing(
  lines: ListLine[],
  sources: NeedSource[]
): [ListLine[], NeedSource[]] {
  const unmatched = groupBy(sources, ({ productId }) => productId)
  const changed = new Set<string>()
  for (const { productId, needs } of lines) {
    const left = unmatched.get(productId) ?? []
    for (const { worth, ...demand } of needs) {
      const at = left.findIndex((source) => isAlike(demandOf(source), demand))
      if (at < 0) changed.add(productId)
      else left.splice(at, 1)
    }
  }
  const differs = ({ productId }: { productId: string }) =>
    changed.has(productId) || !!unmatched.get(productId)?.length
  return [lines.filter(differs), sources.filter(differs)]
}
