import { UNIT_PAIRS } from "@/constants/words/unit-kinds"
import type { Catalog } from "@/types/catalog"
import { readingsOf } from "@/utils/amounts/read-number"
import { conversionFactor } from "@/utils/amounts/units"
import { findProduct } from "@/utils/catalog/lookup"
import { isDash, isOneOf, textOf, type Token } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import { rangeSignEnd, readAddedPart, readCount } from "./counts"
import { readUnit } from "./unit-words"

/** A number with its unit, if it has one. */
export type Measure = {
  quantity: number
  otherQuantity: number | null
  unitId: string | null
  /** The words between number and unit: "heaped". */
  remark: string
  end: number
}

const LONGEST_REMARK = 5
const LONGEST_NAME = 12
const MOST_TERMS = 4
/** Two measures this close say the same thing twice: "1 cup - 250 ml". */
const SAME_WITHIN = 0.12

/** A unit after any words that size it, unless the word opens a product. */
export function readSizedUnit(
  tokens: Token[],
  start: number,
  catalog: Catalog
) {
  let at = start
  while (at < start + LONGEST_REMARK && !readUnit(tokens, at, catalog)) {
    const end = WORDS.beforeUnit.end(tokens, at)
    if (!end) return null
    at = WORDS.ranges.end(tokens, end) || end
  }
  const unit = readUnit(tokens, at, catalog)
  if (!unit || WORDS.namesLikeAmounts.end(tokens, at)) return null
  const opensKnownName =
    tokens[unit.end]?.kind === "word" &&
    findProduct(catalog, textOf(tokens.slice(at, at + LONGEST_NAME)))
  return opensKnownName
    ? null
    : { ...unit, start: at, remark: textOf(tokens.slice(start, at)) }
}

/** The index after "of a", or after the comma in "1, 14 oz can". */
export const fillerEnd = (tokens: Token[], start: number) =>
  isOneOf(tokens[start], ",", ";") && tokens[start + 1]?.kind === "number"
    ? start + 1
    : WORDS.fillers.end(tokens, start) || start

function readTerm(
  tokens: Token[],
  start: number,
  catalog: Catalog
): Measure | null {
  const count = readCount(tokens, start)
  if (!count) return null
  const isCell = isOneOf(tokens[count.end], ",", ";")
  const unit = readSizedUnit(
    tokens,
    isCell ? count.end + 1 : fillerEnd(tokens, count.end),
    catalog
  )
  const factor = unit?.factor ?? 1
  // The written unit decides: 1,250 l is decimal even as a synonym of ml.
  const written = unit && (factor === 1 ? unit.unitId : tokens[unit.start]?.key)
  const [likely, asOther] = readingsOf(count, written ?? null)
  const other = asOther ?? count.asWritten
  const part = unit && readAddedPart(tokens, unit.end)
  return {
    quantity: (likely + (part?.value ?? 0)) * factor,
    otherQuantity: other === undefined ? null : other * factor,
    unitId: unit?.unitId ?? null,
    remark: unit?.remark ?? "",
    end: (part ?? unit ?? count).end,
  }
}

/** A measure in another unit, or null across families. */
export function inUnit(
  measure: Pick<Measure, "quantity" | "unitId">,
  unitId: string | null,
  catalog: Catalog
) {
  const factor = conversionFactor(measure.unitId, unitId, catalog.units)
  return factor === null ? null : measure.quantity * factor
}

/** Takes in a second measure that adds to the first or ends its range. */
function extend(tokens: Token[], first: Measure, catalog: Catalog) {
  const { quantity, unitId, end } = first
  const plusEnd = WORDS.and.end(tokens, end)
  const minusEnd = WORDS.minus.end(tokens, end)
  const rangeEnd = WORDS.or.end(tokens, end) ? 0 : rangeSignEnd(tokens, end)
  const next = isOneOf(tokens[end], ",") ? end + 1 : end
  const second = readTerm(
    tokens,
    plusEnd || minusEnd || rangeEnd || next,
    catalog
  )
  const value = second?.unitId ? inUnit(second, unitId, catalog) : null
  if (!second || value === null) return null

  const to = (total: number) => ({
    ...first,
    quantity: total,
    otherQuantity: null,
    end: second.end,
  })
  const isRepeat =
    second.unitId !== unitId && Math.abs(value / quantity - 1) < SAME_WITHIN
  if (plusEnd) return to(quantity + value)
  if (minusEnd) return to(quantity - value)
  if (rangeEnd) return to(isRepeat ? quantity : Math.max(quantity, value))
  const isRemainder =
    !isRepeat &&
    value < quantity &&
    UNIT_PAIRS.has(`${unitId} ${second.unitId}`)
  return isRemainder ? to(quantity + value) : null
}

/** "2", "200 g", "1 cup plus 2 tbsp", "1 lb 2 oz" or "500 g to 1 kg". */
export function readMeasure(tokens: Token[], start: number, catalog: Catalog) {
  let measure = readTerm(tokens, start, catalog)
  for (let terms = 1; measure?.unitId && terms < MOST_TERMS; terms++) {
    const longer = extend(tokens, measure, catalog)
    if (!longer) break
    measure = longer
  }
  return measure
}

/** The index after a length such as "9 x 13-inch" or "½-inch-thick", or 0. */
export function lengthEnd(tokens: Token[], start: number) {
  let count = readCount(tokens, start)
  if (count && WORDS.by.end(tokens, count.end)) {
    const next = count.end + 1
    count = readCount(tokens, isDash(tokens[next]) ? next + 1 : next)
  }
  const end = count ? WORDS.lengths.end(tokens, count.end) : 0
  return end && WORDS.dimensions.skip(tokens, end)
}

/**
 * The index after what restates an amount, or cannot be added to it: "/7oz",
 * "(120 g)", "or so", "plus 2 tbsp" after grams.
 */
export function restatementsEnd(
  tokens: Token[],
  start: number,
  catalog: Catalog
) {
  let at = start
  for (let terms = 0; terms < MOST_TERMS; terms++) {
    const token = tokens[at]
    const from = isOneOf(token, "/")
      ? at + 1
      : WORDS.or.end(tokens, at) || WORDS.plus.end(tokens, at) || at
    const again =
      tokens[from]?.kind === "number" && !lengthEnd(tokens, from)
        ? readMeasure(tokens, from, catalog)
        : null
    const asLength = isOneOf(token, "/") ? lengthEnd(tokens, from) : 0
    if (token?.kind === "bracket" && /\d/.test(token.text)) at++
    else if (asLength || WORDS.hedges.end(tokens, at))
      at = asLength || WORDS.hedges.end(tokens, at)
    else if (again && (again.unitId || isOneOf(token, "/"))) at = again.end
    else break
  }
  return at
}
