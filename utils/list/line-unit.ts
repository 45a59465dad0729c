// The unit that a line is summed in, and the pack that it is bought in.
import type { Buying } from "@/types/plan"
import { roundUp } from "@/utils/amounts/buyable"
import { isPack } from "@/utils/amounts/converter"
import { EPSILON, isMetric, traitsOf } from "@/utils/amounts/units"
import { isGood, isTyped } from "./line"
import type { Measures, Reading } from "./measures"

type UnitId = string | null

const PACK_SLACK = 1.08

const isPacked = ({ demand: { size } }: Reading) => !!size && isPack(size)

/** The largest unit used in the family that holds the most. The region settles mixed systems. */
function unitAmong(readings: Reading[], measures: Measures): UnitId {
  const sizeOf = ({ unitId }: Reading) => measures.sizeOf(unitId)
  // The id settles a tie, so that the order of entries never does.
  const most = (some: Reading[], by: (reading: Reading) => number) =>
    some.reduce((a, b) =>
      (by(a) - by(b) || (`${a.unitId}` < `${b.unitId}` ? 1 : -1)) > 0 ? a : b
    ).unitId
  const mainId = most(readings, (one) => one.quantity * sizeOf(one))
  const family = readings.filter(({ unitId }) =>
    measures.exact.factor(unitId, mainId)
  )
  const local = family.filter(({ unitId }) =>
    measures.isMetric ? isMetric(unitId) : traitsOf(unitId)?.kind === "measure"
  )
  const unitId = most(local.length > 0 ? local : family, sizeOf)
  return measures.exact.factor(unitId, null) === 1 ? null : unitId
}

/** What the guide says to buy it in, unless the needs are in something buyable already. */
function unitSoldIn(
  readings: Reading[],
  { good, guide, exact, isMetric: isMetricRegion }: Measures
): UnitId[] {
  const [first] = readings
  if (!good || !first) return []
  const isPlain = readings.every(
    ({ unitId, isCost }) => !isCost && exact.factor(unitId, first.unitId)
  )
  // Without Combine it only chooses among amounts that are joined already.
  if (isPlain && !guide) return []
  const usedIn = (rootId: string, fallback: string) =>
    readings.some(
      ({ unitId, isCost }) => !isCost && exact.factor(unitId, rootId)
    )
      ? rootId
      : fallback
  if (good.sold === "weight" && !(isPlain && !exact.factor(first.unitId, "ml")))
    return [usedIn("g", isMetricRegion ? "g" : "oz")]
  if (isPlain) return []
  if (good.sold === "volume")
    return [usedIn("ml", isMetricRegion ? "ml" : "cup")]
  return good.sold === "piece" ? [null] : []
}

/** The user's default unit, a typed good's, what it is sold in, or what the recipes used. */
export function chooseUnit(readings: Reading[], measures: Measures): UnitId {
  const { product, all, exact, catalog } = measures
  const fits = (unitId: UnitId) =>
    (unitId === null || catalog.units.byId.has(unitId)) &&
    all.factor(readings[0]?.unitId ?? null, unitId)
  if (product.defaultUnitId && fits(product.defaultUnitId))
    return product.defaultUnitId
  const written = readings.filter(({ isCost }) => !isCost)
  const deciding = [
    written.filter(({ demand }) => isTyped(demand)),
    written.filter(isPacked),
  ].find((some) => some.length > 0)
  if (deciding) return unitAmong(deciding, measures)
  for (const soldId of unitSoldIn(readings, measures).filter(fits)) {
    const inFamily = written.filter(({ unitId }) =>
      exact.factor(unitId, soldId)
    )
    return inFamily.length > 0 ? unitAmong(inFamily, measures) : soldId
  }
  const goods = written.filter(({ demand }) => isGood(demand))
  if (written.length > 0)
    return unitAmong(goods.length > 0 ? goods : written, measures)
  // 4 cups of cooked rice are so many cups of dry.
  return readings.map(({ demand }) => demand.unitId).find(fits) ?? "g"
}

/** The guide's pack. A weight is as easy to buy as a count, and exact. */
function usualPack(
  unitId: UnitId,
  total: number,
  { guide, exact, all }: Measures
): Buying["pack"] {
  if (!guide || guide.sold === "weight" || guide.sold === "volume") return null
  const packId = guide.sold === "piece" ? null : guide.sold
  const usual = all.factor(packId, unitId)
  // Packs vary, so 15 oz is one can although the guide's holds 400 g.
  const worth =
    usual && packId
      ? Math.max(usual, total / roundUp(total / (usual * PACK_SLACK)))
      : usual
  const isBuyable =
    exact.factor(unitId, packId) ||
    (packId === null && exact.factor(unitId, "g")) ||
    traitsOf(unitId)?.kind === "whole" ||
    (unitId === null && usual === 1)
  return worth && !isBuyable
    ? {
        unitId: packId,
        quantity: worth,
        inUnitId: unitId,
        isEstimate: true,
        worth,
      }
    : null
}

/** Of the stated packs, the one that leaves least over. A typed amount is bought as typed. */
export function choosePack(
  readings: Reading[],
  unitId: UnitId,
  total: number,
  measures: Measures
): Buying["pack"] {
  const { all, exact, catalog } = measures
  const loose = readings.filter((one) => !isPacked(one))
  const typed = loose.filter(({ demand }) => isTyped(demand))
  const held = ({ worth }: { worth: number }) => roundUp(total, worth)
  const [stated] = measures.packs
    // One weighed piece of ginger says nothing of how the rest is sold.
    .filter((pack) =>
      (exact.factor(pack.unitId, null) ? loose : typed).every((one) =>
        exact.factor(one.unitId, pack.unitId)
      )
    )
    .map((pack) => ({
      ...pack,
      worth: pack.quantity * (all.factor(pack.inUnitId, unitId) ?? 0),
    }))
    .filter(({ worth }) => worth > 0)
    .sort((a, b) =>
      Math.abs(held(a) - held(b)) > EPSILON
        ? held(a) - held(b)
        : b.worth - a.worth
    )
  const pack =
    stated ?? (typed.length > 0 ? null : usualPack(unitId, total, measures))
  return pack && (pack.unitId === null || catalog.units.byId.has(pack.unitId))
    ? pack
    : null
}
