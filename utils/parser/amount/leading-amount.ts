import {
  BARE_UNITS,
  LEAD_INS,
  LENGTH_PIECES,
  PACK_WORDS,
  SOLD_BY_LENGTH,
  VAGUE_AMOUNTS,
} from "@/constants/words/amount-words"
import type { Catalog } from "@/types/catalog"
import { readingsOf } from "@/utils/amounts/read-number"
import { wordList } from "../tokens/phrases"
import { isOneOf, noteOf, textOf, type Token } from "../tokens/tokens"
import { ofWords, sizes } from "../tokens/vocabulary"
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

const leadIns = wordList(LEAD_INS)
const vagueAmounts = wordList(VAGUE_AMOUNTS)
const bareUnits = wordList(BARE_UNITS)
const packWords = wordList(PACK_WORDS)
const lengthPieces = wordList(LENGTH_PIECES)
const soldByLength = wordList(SOLD_BY_LENGTH)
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
      !tokens.slice(next, next + 2).some(({ key }) => key.endsWith("s")))
  if (!isCertain && !isLikely) return null

  const factor = readUnit(tokens, start + 2, catalog)?.factor ?? 1
  return {
    ...size,
    quantity: count * 1000 * factor + size.quantity,
    otherQuantity: isCertain ? null : count * size.quantity,
  }
}

/** Two inches of ginger are an amount, but a 9-inch crust is not nine of anything. */
function readLength(
  tokens: Token[],
  from: number,
  measure: Measure,
  catalog: Catalog
) {
  const at = restatementsEnd(tokens, from, catalog)
  const end = lengthPieces.end(tokens, at) || at
  const isAmount =
    end > at || soldByLength.end(tokens, ofWords.skip(tokens, at))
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
    isOneOf(tokens[measure.end - 1], "pack") &&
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
  const vagueEnd = vagueAmounts.end(tokens, start)
  const notes = [textOf(tokens.slice(start, vagueEnd || start))]
  const unit = readSizedUnit(tokens, vagueEnd || start, catalog)
  const isUnit =
    unit &&
    (vagueEnd ||
      sizes.end(tokens, start) ||
      (bareUnits.has(unit.unitId) && !isOneOf(tokens[start], "t")) ||
      ofWords.end(tokens, unit.end))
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
  // Some sites fill in a number that means nothing: "0 as required salt".
  const isFiller =
    isOneOf(tokens[start], "0", "1") &&
    vagueAmounts.end(tokens, start + 1) &&
    tokens[vagueAmounts.end(tokens, start + 1)]
  const at = isFiller ? start + 1 : start
  return vagueAmounts.end(tokens, at) || !readCount(tokens, at)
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
  const at = leadIns.skip(tokens, start)
  const isTimes = isOneOf(tokens[at], "x") && tokens[at + 1]?.kind === "number"
  const reading = readAt(tokens, isTimes ? at + 1 : at, catalog)
  if (!reading) return null
  const end =
    (reading.unitId && packWords.end(tokens, reading.end)) || reading.end
  return {
    ...reading,
    notes: [
      textOf(tokens.slice(start, at)),
      ...reading.notes,
      textOf(tokens.slice(reading.end, end)),
    ],
    end: Math.max(fillerEnd(tokens, end), ofWords.end(tokens, end)),
  }
}
