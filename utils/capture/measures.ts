import {
  DIMENSIONS,
  MEASURE_WORDS,
  MINUS_WORDS,
  PLUS_WORDS,
  UNIT_PAIRS,
} from "@/constants/words/amount-words"
import { SIZES } from "@/constants/words/name-words"
import type { Catalog } from "@/types/catalog"
import { readingsOf } from "@/utils/amounts/read-number"
import { conversionFactor } from "@/utils/amounts/units"
import { rangeSignEnd, readCount, type Count } from "./counts"
import { findExact } from "./known-goods"
import { wordList } from "./phrases"
import { isDash, textOf, type Token } from "./tokens"
import { readUnit } from "./unit-words"
import { lengthWords, namesLikeAmounts } from "./vocabulary"

/** A number with its unit, if it has one. */
export type Measure = {
  quantity: number
  otherQuantity: number | null
  unitId: string | null
  /** The words between number and unit: "heaped". */
  remark: string
  end: number
}

const measureWords = wordList(MEASURE_WORDS, SIZES)
const dimensions = wordList(DIMENSIONS)
const plusWords = wordList(PLUS_WORDS)
const minusWords = wordList(MINUS_WORDS)
const unitPairs = wordList(UNIT_PAIRS)
const LONGEST_NAME = 12

/** A unit after any words that size it, unless the word opens a product. */
export function readSizedUnit(
  tokens: Token[],
  start: number,
  catalog: Catalog
) {
  let at = start
  while (!readUnit(tokens, at, catalog) && measureWords.end(tokens, at)) {
    at = measureWords.end(tokens, at)
    if (/^(?:or|to)$/.test(tokens[at]?.key ?? "")) at++
  }
  const unit = readUnit(tokens, at, catalog)
  if (!unit || namesLikeAmounts.end(tokens, at)) return null
  const opensKnownName =
    tokens[unit.end]?.kind === "word" &&
    findExact(textOf(tokens.slice(at, at + LONGEST_NAME)), catalog)
  return opensKnownName
    ? null
    : { ...unit, start: at, remark: textOf(tokens.slice(start, at)) }
}

/** "Half of a", or the separator between two table cells. */
export function fillerEnd(tokens: Token[], start: number) {
  const key = tokens[start]?.key ?? ""
  if (/^[,;]$/.test(key) && tokens[start + 1]?.gap === "") return start + 1
  const at = key === "of" ? start + 1 : start
  return /^(?:an?|the)$/.test(tokens[at]?.key ?? "") ? at + 1 : start
}

function measureOf(tokens: Token[], count: Count, catalog: Catalog): Measure {
  const unit = readSizedUnit(tokens, fillerEnd(tokens, count.end), catalog)
  const factor = unit?.factor ?? 1
  // The written unit decides: 1,250 l is decimal even as a synonym of ml.
  const written = unit && (factor === 1 ? unit.unitId : tokens[unit.start]?.key)
  const [likely, other] = readingsOf(count, written ?? null)
  const second = other ?? count.asWritten
  return {
    quantity: likely * factor,
    otherQuantity: second === undefined ? null : second * factor,
    unitId: unit?.unitId ?? null,
    remark: unit?.remark ?? "",
    end: unit?.end ?? count.end,
  }
}

function readSimple(tokens: Token[], start: number, catalog: Catalog) {
  const count = readCount(tokens, start)
  return count && measureOf(tokens, count, catalog)
}

/** The second measure in the unit of the first, or null across families. */
export function inUnitOf(
  first: { unitId: string | null },
  second: Measure,
  catalog: Catalog
) {
  const factor = conversionFactor(second.unitId, first.unitId, catalog.units)
  return factor === null ? null : second.quantity * factor
}

/** Takes in a second measure that adds to the first or ends its range. */
function extend(tokens: Token[], first: Measure, catalog: Catalog) {
  const plusEnd = plusWords.end(tokens, first.end)
  const minusEnd = minusWords.end(tokens, first.end)
  const rangeEnd =
    tokens[first.end]?.key === "or" ? 0 : rangeSignEnd(tokens, first.end)
  const signEnd = plusEnd || minusEnd || rangeEnd
  const second = readSimple(tokens, signEnd || first.end, catalog)
  const value = second?.unitId ? inUnitOf(first, second, catalog) : null
  if (!second || value === null) return null
  // "1 lb 2 oz" goes on, but "1 lb 16 oz" says the same thing twice.
  const isRemainder =
    value < first.quantity * 0.9 &&
    unitPairs.has(`${first.unitId} ${second.unitId}`)
  if (!signEnd && !isRemainder) return null
  const quantity = rangeEnd
    ? Math.max(first.quantity, value)
    : first.quantity + (minusEnd ? -value : value)
  return { ...first, quantity, otherQuantity: null, end: second.end }
}

/** "2", "200 g", "1 cup plus 2 tbsp", "1 lb 2 oz" or "500 g to 1 kg". */
export function readMeasure(
  tokens: Token[],
  start: number,
  catalog: Catalog
): Measure | null {
  let measure = readSimple(tokens, start, catalog)
  while (measure?.unitId) {
    const longer = extend(tokens, measure, catalog)
    if (!longer) break
    measure = longer
  }
  return measure
}

/** The index after a length such as "9 x 13-inch" or "½-inch-thick", or 0. */
export function lengthEnd(tokens: Token[], start: number) {
  let count = readCount(tokens, start)
  if (count && /^(?:x|by)$/.test(tokens[count.end]?.key ?? "")) {
    count = readCount(
      tokens,
      count.end + (isDash(tokens[count.end + 1]) ? 2 : 1)
    )
  }
  const end = count ? lengthWords.end(tokens, count.end) : 0
  return end && dimensions.skip(tokens, end)
}
