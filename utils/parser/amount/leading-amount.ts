import { PLURAL } from "@/constants/words/english"
import { BARE_UNITS } from "@/constants/words/unit-kinds"
import type { Catalog } from "@/types/catalog"
import { readingsOf } from "@/utils/amounts/read-number"
import { traitsOf } from "@/utils/amounts/units"
import { isOneOf, noteOf, textOf, type Token } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import { readCount } from "./counts"
import {
  fillerEnd,
  lengthEnd,
  readMeasure,
  readSizedUnit,
  restatementsEnd,
  type Measure,
} from "./measures"
import {
  readCounted,
  readDashedCount,
  readMeasured,
  readPack,
  type AmountReading,
} from "./packs"
import { readUnit } from "./unit-words"

const LONGEST_ABBREVIATION = 3
const SHORTEST_SIDE = 8
const SMALLEST_MULTIPACK = 4

export const NO_AMOUNT: AmountReading = {
  quantity: null,
  otherQuantity: null,
  unitId: null,
  notes: [],
  end: 0,
}

/** "1 500 g flour" is one number, but "2 200 g steaks" and "cans" are counted. */
function readSpacedThousands(
  tokens: Token[],
  start: number,
  catalog: Catalog
): Measure | null {
  const [high, low, unitWord] = tokens.slice(start, start + 3)
  if (!/^[1-9] \d{3}(?:[.,]\d\d?)?$/.test(`${high?.text} ${low?.text}`))
    return null
  const size = readMeasure(tokens, start + 1, catalog)
  if (!size) return null
  const count = Number(high?.text)
  const isCertain = low?.text.startsWith("0")
  const next = restatementsEnd(tokens, size.end, catalog)
  const isLikely =
    size.unitId &&
    unitWord?.gap === " " &&
    !readPack(tokens, next, catalog) &&
    (count === 1 ||
      !tokens.slice(next, next + 2).some(({ key }) => PLURAL.test(key)))
  if (!isCertain && !isLikely) return null

  const factor = readUnit(tokens, start + 2, catalog)?.factor ?? 1
  return {
    ...size,
    quantity: count * 1000 * factor + size.quantity,
    otherQuantity: isCertain ? null : count * size.quantity,
  }
}

/** "1, 5 kg potatoes" holds a slip of the thumb, and "1, 5 kg bag" a count. */
function readSpacedDecimal(tokens: Token[], start: number, catalog: Catalog) {
  if (!isOneOf(tokens[start + 1], ",")) return null
  const written = `${tokens[start]?.text}.${tokens[start + 2]?.text}`
  const unit = readUnit(tokens, start + 3, catalog)
  if (!unit || !/^(?:0\.\d+|\d\d?\.(?:\d|[27]5))$/.test(written)) return null
  if (
    traitsOf(unit.unitId)?.kind === "measure" ||
    readPack(tokens, unit.end, catalog)
  )
    return null
  const quantity = Number(written) * unit.factor
  return { ...unit, quantity, otherQuantity: null, remark: "" }
}

/** Two inches of ginger are an amount, but a 9-inch crust is not nine of anything. */
function readLength(
  tokens: Token[],
  from: number,
  measure: Measure,
  catalog: Catalog
) {
  const at = restatementsEnd(tokens, from, catalog)
  const end = WORDS.lengthPieces.end(tokens, at) || at
  const isAmount =
    end > at || WORDS.soldByLength.end(tokens, WORDS.of.skip(tokens, at))
  return isAmount && measure.unitId
    ? { ...measure, notes: [noteOf(tokens.slice(from, end))], end }
    : null
}

function readNumbered(
  tokens: Token[],
  start: number,
  catalog: Catalog
): AmountReading | null {
  const measure =
    readDashedCount(tokens, start, catalog) ??
    readSpacedThousands(tokens, start, catalog) ??
    readSpacedDecimal(tokens, start, catalog) ??
    readMeasure(tokens, start, catalog)
  if (!measure) return null
  // "2 x 9-inch crusts" are two, while "9 x 13-inch" is a size.
  const isCount =
    isOneOf(tokens[measure.end], "x") && measure.quantity < SHORTEST_SIDE
  const length = isCount ? 0 : lengthEnd(tokens, start)
  if (length) return readLength(tokens, length, measure, catalog)
  if (!measure.unitId) return readCounted(tokens, measure, catalog)
  // "6 pack beer" is six beers.
  const isMultipack =
    WORDS.multipacks.end(tokens, measure.end - 1) &&
    measure.quantity >= SMALLEST_MULTIPACK
  return isMultipack
    ? {
        ...measure,
        unitId: null,
        notes: [textOf(tokens.slice(start, measure.end))],
      }
    : readMeasured(tokens, measure, catalog)
}

/** "g 250", "大さじ2". */
export function readUnitFirst(
  tokens: Token[],
  start: number,
  catalog: Catalog
): AmountReading | null {
  const isShort = (tokens[start]?.text.length ?? 0) <= LONGEST_ABBREVIATION
  const unit = isShort ? readUnit(tokens, start, catalog) : null
  const count =
    unit && tokens[unit.end]?.kind === "number"
      ? readCount(tokens, unit.end)
      : null
  // "Tin 400 g" has its own unit.
  if (!unit || !count || readUnit(tokens, count.end, catalog)) return null
  const [likely, other] = readingsOf(
    count,
    unit.factor === 1 ? unit.unitId : null
  )
  return {
    ...NO_AMOUNT,
    quantity: likely * unit.factor,
    otherQuantity: other && other * unit.factor,
    unitId: unit.unitId,
    end: count.end,
  }
}

/** "A few sprigs", "some", "pinch of", "large bunch". */
function readUnnumbered(
  tokens: Token[],
  start: number,
  catalog: Catalog
): AmountReading | null {
  const vagueEnd = WORDS.vagueAmounts.end(tokens, start)
  const notes = [textOf(tokens.slice(start, vagueEnd || start))]
  const unit = readSizedUnit(tokens, vagueEnd || start, catalog)
  const isUnit =
    unit &&
    (vagueEnd ||
      WORDS.sizes.end(tokens, start) ||
      (BARE_UNITS.has(unit.unitId) && tokens[start]?.key.length !== 1) ||
      WORDS.of.end(tokens, unit.end))
  if (!isUnit) return vagueEnd ? { ...NO_AMOUNT, notes, end: vagueEnd } : null
  const end = restatementsEnd(tokens, unit.end, catalog)
  return {
    ...NO_AMOUNT,
    quantity: vagueEnd || unit.isPlural ? null : unit.factor,
    unitId: unit.unitId,
    notes: [...notes, unit.remark, noteOf(tokens.slice(unit.end, end))],
    end,
  }
}

function readAt(tokens: Token[], start: number, catalog: Catalog) {
  // No number counts what is vague: "1 squeeze of lime".
  const isVague =
    tokens[start]?.numeral && WORDS.vagueAmounts.end(tokens, start + 1)
  const at = isVague ? start + 1 : start
  return WORDS.vagueAmounts.end(tokens, at) || !readCount(tokens, at)
    ? (readUnitFirst(tokens, at, catalog) ??
        readUnnumbered(tokens, at, catalog))
    : readNumbered(tokens, at, catalog)
}

/** The amount that starts at a token, with any "about" and "of" around it. */
export function readAmount(
  tokens: Token[],
  start: number,
  catalog: Catalog
): AmountReading | null {
  const at = WORDS.leadIns.skip(tokens, start)
  const isTimes = isOneOf(tokens[at], "x") && tokens[at + 1]?.kind === "number"
  const reading = readAt(tokens, isTimes ? at + 1 : at, catalog)
  if (!reading) return null
  const end =
    (reading.unitId && WORDS.packWords.end(tokens, reading.end)) || reading.end
  return {
    ...reading,
    notes: [
      textOf(tokens.slice(start, at)),
      ...reading.notes,
      textOf(tokens.slice(reading.end, end)),
    ],
    end: Math.max(fillerEnd(tokens, end), WORDS.of.end(tokens, end)),
  }
}
