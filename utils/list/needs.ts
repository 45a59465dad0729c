// From one product's demands to the lines that they make.
import { plural } from "pluralize"
import { WITHOUT_PLURAL } from "@/constants/goods/words"
import type { Part } from "@/types/goods"
import type { Demand, NeedSource, Requirement } from "@/types/plan"
import { sumOf } from "@/utils/amounts/pour"
import { rootOf, traitsOf } from "@/utils/amounts/units"
import { buyingNotes } from "@/utils/goods-guide/buying-notes"
import { partsIn } from "@/utils/goods-guide/parts"
import { hasWordOf } from "@/utils/goods-guide/words"
import { groupBy } from "@/utils/group-by"
import { nameKey } from "@/utils/text/names"
import { isGood, isTyped } from "./line"
import { choosePack, chooseUnit } from "./line-unit"
import type { Measures, Reading } from "./measures"
import { isFromTap, stapleStateOf } from "./staples"

/** The key of a line without an amount. */
export const SOME = ""

type Staple = Requirement["buying"]["staple"]

const SHARED_PARTS: Part[][] = [
  ["juice", "zest"],
  ["yolk", "white"],
]

export const demandOf = ({
  productId,
  plannedServings,
  recipeServings,
  quantity,
  ...rest
}: NeedSource): Demand => ({
  ...rest,
  quantity:
    quantity === null ? null : (quantity * plannedServings) / recipeServings,
})

/** By line. "Some" and a pinch go with the first real amount, and add nothing to it. */
export function groupDemands(
  demands: Demand[],
  measures: Measures,
  staple: Staple
) {
  // A staple that is running low is bought as a new pack, whatever the recipes take of it.
  const counted = demands.filter(
    (demand) => demand.quantity !== null && (staple !== "low" || isGood(demand))
  )
  const real = counted.filter(
    ({ unitId }) =>
      traitsOf(rootOf(unitId, measures.catalog.units).rootId)?.kind !== "trace"
  )
  const summed =
    real.length > 0
      ? real
      : counted.filter(({ unitId }) => unitId === counted[0]?.unitId)
  const groups = groupBy(summed.map(measures.read), ({ part, unitId }) =>
    measures.keyOf(part, unitId)
  )
  if (groups.size === 0 && demands.length > 0) groups.set(SOME, [])
  const isSummed = new Set(summed)
  const riders = demands.filter((demand) => !isSummed.has(demand))
  return [...groups].map(([key, readings], at) => ({
    key,
    readings,
    riders: at === 0 ? riders : [],
  }))
}

export type Group = ReturnType<typeof groupDemands>[number]

/** Within one recipe, the lemon that is zested also gives its juice. */
function shareWholes(priced: { reading: Reading; worth: number }[]) {
  const single = priced.filter(({ reading }) => reading.parts.length === 1)
  for (const ofRecipe of groupBy(
    single,
    ({ reading }) => reading.demand.entryId
  ).values()) {
    for (const pair of SHARED_PARTS) {
      const sides = pair.map((part) =>
        ofRecipe.filter(({ reading }) => reading.parts[0] === part)
      )
      const totals = sides.map((side) => sumOf(side.map(({ worth }) => worth)))
      for (const one of sides.flat())
        one.worth *= Math.max(...totals) / sumOf(totals)
    }
  }
}

/** A typed note is shown whole. A part is left out once it is converted. */
function noteOf(demands: Demand[], part: string, { good }: Measures) {
  if (demands.every(({ note }) => !note)) return ""
  const isPart = (remark: string) =>
    !!good?.parts && partsIn(remark).some((one) => good.parts?.[one])
  const remarksOf = (goods: Demand[]) =>
    goods.flatMap(({ note }) => note.split(", "))
  const remarks = [
    ...remarksOf(demands.filter(isGood)),
    ...buyingNotes(
      demands.map((demand) => (isGood(demand) ? "" : demand.note)),
      good
    ),
  ]
  return [
    ...new Set([
      part,
      ...remarksOf(demands.filter(isTyped)),
      ...remarks.filter((remark) => !isPart(remark)),
    ]),
  ]
    .filter(Boolean)
    .join(", ")
}

function pluralOf({ good, product: { name } }: Measures) {
  if (good?.sold !== "piece" || name.endsWith("s")) return undefined
  const noun = nameKey(name).split(" ").at(-1) ?? ""
  const isCountNoun =
    good.shelf !== "household" &&
    good.names.split(/[, ]+/).includes(noun) &&
    !hasWordOf(WITHOUT_PLURAL, noun)
  return isCountNoun && { plural: plural(name) }
}

export function requirementOf(
  { key, readings, riders }: Group,
  measures: Measures,
  staple: Staple,
  unitId = key === SOME ? null : chooseUnit(readings, measures)
): Requirement {
  const { exact, sizeOf } = measures
  const priced = readings.map((reading) => ({
    reading,
    worth: reading.quantity * (sizeOf(reading.unitId) / sizeOf(unitId)),
  }))
  if (measures.guide?.parts) shareWholes(priced)
  const needs = [
    ...priced.map(({ reading, worth }) => ({ ...reading.demand, worth })),
    ...riders.map((demand) => ({
      ...demand,
      worth: Number(key === SOME && isGood(demand)),
    })),
  ]
  const total = sumOf(needs.map(({ worth }) => worth))
  const part = readings[0]?.part ?? ""
  return {
    productId: measures.product.id,
    unitId,
    requiredQty: key === SOME ? null : total,
    needs,
    buying: {
      part,
      pack: key === SOME ? null : choosePack(readings, unitId, total, measures),
      isEstimate: readings.some(
        (one) => one.isCost || !exact.factor(one.unitId, unitId)
      ),
      note: noteOf(needs, part, measures),
      staple,
      ...pluralOf(measures),
    },
  }
}

/** Converts and sums one product's demands, by the key of their line. */
export function sumNeeds(all: Demand[], measures: Measures) {
  const demands = isFromTap(measures) ? all.filter(isGood) : all
  const staple = stapleStateOf(demands, measures)
  return new Map(
    groupDemands(demands, measures, staple).map((group) => [
      group.key,
      requirementOf(group, measures, staple),
    ])
  )
}
