import {
  BARE_UNITS,
  LEAD_INS,
  LENGTH_PIECES,
  SOLD_BY_LENGTH,
  PACK_UNITS,
  VAGUE_AMOUNTS,
} from "@/constants/words/amount-words"
import type { Amount, Catalog } from "@/types/catalog"
import { readCount } from "./counts"
import {
  fillerEnd,
  lengthEnd,
  readMeasure,
  readSizedUnit,
  type Measure,
} from "./measures"
import { wordList } from "./phrases"
import {
  insideOf,
  isDash,
  noteOf,
  textOf,
  tokenise,
  type Token,
} from "./tokens"
import { readUnit } from "./unit-words"
import { ofWords, sizes } from "./vocabulary"

/** An amount with all that belongs to it. Its quantity is not yet checked. */
export type AmountReading = Amount & {
  otherQuantity: number | null
  notes: string[]
  /** The id of the can or pack whose weight is the amount. */
  packId?: string
  end: number
}

const leadIns = wordList(LEAD_INS)
const vagueAmounts = wordList(VAGUE_AMOUNTS)
const packUnits = wordList(PACK_UNITS)
const bareUnits = wordList(BARE_UNITS)
const lengthPieces = wordList(LENGTH_PIECES)
const soldByLength = wordList(SOLD_BY_LENGTH)
const SHORTEST_SIDE = 8
const MULTIPACK = 4

const readingOf = ({ remark, ...measure }: Measure): AmountReading => ({
  ...measure,
  notes: [remark],
})

const isWeightOrVolume = (measure: Measure | null): measure is Measure =>
  !!measure?.unitId && !packUnits.has(measure.unitId)

/** The index after the same amount in other units: "/7oz", "(120 g)". */
function restatementsEnd(tokens: Token[], start: number, catalog: Catalog) {
  for (let at = start; ;) {
    const token = tokens[at]
    const isSlash = token?.key === "/"
    const from = isSlash || token?.key === "or" ? at + 1 : at
    const again =
      tokens[from]?.kind === "number" && !lengthEnd(tokens, from)
        ? readMeasure(tokens, from, catalog)
        : null
    if (token?.kind === "bracket" && /\d/.test(token.text)) at++
    else if (again && (again.unitId || isSlash)) at = again.end
    else return at
  }
}

/** The weight or volume of one pack: "400g", "(14 oz)". */
function readPackSize(tokens: Token[], start: number, catalog: Catalog) {
  const token = tokens[start]
  if (!token || lengthEnd(tokens, start)) return null
  const inside = token.kind === "bracket" ? tokenise(insideOf(token)) : null
  if (inside && (lengthEnd(inside, 0) || /total/i.test(token.text))) return null
  const size = readMeasure(inside ?? tokens, inside ? 0 : start, catalog)
  if (!isWeightOrVolume(size)) return null
  const end = restatementsEnd(tokens, inside ? start + 1 : size.end, catalog)
  return { ...size, end }
}

function readPack(tokens: Token[], start: number, catalog: Catalog) {
  const pack = readSizedUnit(tokens, start, catalog)
  return pack && packUnits.has(pack.unitId) ? pack : null
}

/** A number with no unit, then perhaps a size and a pack: "2 x 400 g cans". */
function readCounted(
  tokens: Token[],
  start: number,
  count: Measure,
  catalog: Catalog
): AmountReading | null {
  const isTimes = tokens[count.end]?.key === "x"
  const isDashed = isDash(tokens[count.end])
  const at = isTimes || isDashed ? count.end + 1 : fillerEnd(tokens, count.end)
  // "3-cheese blend"
  if (tokens[at]?.gap === "-" && !isTimes) return null
  const size = readPackSize(tokens, sizes.skip(tokens, at), catalog)
  const pack = size && readPack(tokens, size.end, catalog)
  if (size && (pack || isTimes)) {
    const end = pack?.end ?? size.end
    return {
      quantity: count.quantity * size.quantity,
      otherQuantity: size.otherQuantity && count.quantity * size.otherQuantity,
      unitId: size.unitId,
      packId: pack?.unitId,
      notes: [textOf(tokens.slice(start, end))],
      end,
    }
  }
  const sizeEnd =
    size?.end ??
    (lengthEnd(tokens, at) || (tokens[at]?.kind === "bracket" ? at + 1 : at))
  const unit = readSizedUnit(tokens, sizeEnd, catalog)
  return {
    quantity: count.quantity * (unit?.factor ?? 1),
    otherQuantity:
      count.otherQuantity && count.otherQuantity * (unit?.factor ?? 1),
    unitId: unit?.unitId ?? null,
    notes: [noteOf(tokens.slice(at, sizeEnd)), unit?.remark ?? ""],
    end: unit?.end ?? sizeEnd,
  }
}

/** "1 500 g" is one number unless a pack follows, but Review asks. */
function readSpacedThousands(tokens: Token[], start: number, catalog: Catalog) {
  const [high, low, unitWord] = tokens.slice(start, start + 3)
  if (!/^[1-9] \d{3}$/.test(`${high?.text} ${low?.text}`)) return null
  const size = readMeasure(tokens, start + 1, catalog)
  const isRound = low?.text.startsWith("0")
  if (!size || !(isRound || (size.unitId && unitWord?.gap === " "))) return null
  if (readPack(tokens, restatementsEnd(tokens, size.end, catalog), catalog)) {
    return null
  }
  const factor = readUnit(tokens, start + 2, catalog)?.factor ?? 1
  const count = Number(high?.text)
  return {
    ...size,
    quantity: count * 1000 * factor + size.quantity,
    otherQuantity: isRound ? null : count * size.quantity,
  }
}

/** A measure with a unit, then perhaps its pack: "400g/14oz tin". */
function readMeasured(tokens: Token[], measure: Measure, catalog: Catalog) {
  const restated = restatementsEnd(tokens, measure.end, catalog)
  const next = readSizedUnit(tokens, restated, catalog)
  const isPack = next && isWeightOrVolume(measure) && packUnits.has(next.unitId)
  // "2 tsp teaspoons"
  const isEcho = next?.unitId === measure.unitId
  const hasName = next && tokens[next.end]?.kind !== "mark" && tokens[next.end]
  const end = hasName && (isPack || isEcho) ? next.end : restated
  return {
    ...readingOf(measure),
    packId: isPack ? next.unitId : undefined,
    notes: [measure.remark, noteOf(tokens.slice(measure.end, end))],
    end,
  }
}

/** Two inches of ginger are an amount, but a 9-inch crust is not nine of anything. */
function readLength(
  tokens: Token[],
  start: number,
  measure: Measure,
  catalog: Catalog
) {
  const from = lengthEnd(tokens, start)
  const at = restatementsEnd(tokens, from, catalog)
  const end = lengthPieces.end(tokens, at) || at
  const isAmount =
    end > at || soldByLength.end(tokens, ofWords.skip(tokens, at))
  return isAmount && measure.unitId
    ? { ...readingOf(measure), notes: [noteOf(tokens.slice(from, end))], end }
    : null
}

function readNumbered(tokens: Token[], start: number, catalog: Catalog) {
  const measure =
    readSpacedThousands(tokens, start, catalog) ??
    readMeasure(tokens, start, catalog)
  if (!measure) return null
  // "2 x 9-inch crusts" are two, while "9 x 13-inch" is a size.
  const isCount =
    tokens[measure.end]?.key === "x" && measure.quantity < SHORTEST_SIDE
  if (lengthEnd(tokens, start) && !isCount) {
    return readLength(tokens, start, measure, catalog)
  }
  if (!measure.unitId) return readCounted(tokens, start, measure, catalog)
  // "6 pack beer" is six beers.
  if (
    tokens[measure.end - 1]?.key === "pack" &&
    measure.quantity >= MULTIPACK
  ) {
    const notes = [textOf(tokens.slice(start, measure.end))]
    return { ...readingOf(measure), unitId: null, notes }
  }
  return readMeasured(tokens, measure, catalog)
}

/** "A few sprigs", "some", "pinch of", "large bunch". */
function readUnnumbered(
  tokens: Token[],
  start: number,
  catalog: Catalog
): AmountReading | null {
  const vagueEnd = vagueAmounts.end(tokens, start)
  const unit = readSizedUnit(tokens, vagueEnd || start, catalog)
  const isUnit =
    unit &&
    (vagueEnd ||
      unit.remark ||
      bareUnits.has(unit.unitId) ||
      ofWords.end(tokens, unit.end))
  const notes = [textOf(tokens.slice(start, vagueEnd || start))]
  if (!isUnit) {
    return vagueEnd
      ? {
          quantity: null,
          otherQuantity: null,
          unitId: null,
          notes,
          end: vagueEnd,
        }
      : null
  }
  return {
    quantity: vagueEnd || unit.isPlural ? null : unit.factor,
    otherQuantity: null,
    unitId: unit.unitId,
    notes: [...notes, unit.remark],
    end: unit.end,
  }
}

function readAt(tokens: Token[], start: number, catalog: Catalog) {
  if (vagueAmounts.end(tokens, start) || !readCount(tokens, start)) {
    return readUnnumbered(tokens, start, catalog)
  }
  return readNumbered(tokens, start, catalog)
}

/** The amount that opens the tokens from `start`, with any "about" and "of". */
export function readAmount(
  tokens: Token[],
  start: number,
  catalog: Catalog
): AmountReading | null {
  const afterLeadIn = leadIns.skip(tokens, start)
  const isTimes =
    tokens[afterLeadIn]?.key === "x" &&
    tokens[afterLeadIn + 1]?.kind === "number"
  const reading =
    readAt(tokens, isTimes ? afterLeadIn + 1 : afterLeadIn, catalog) ??
    (afterLeadIn > start ? readAt(tokens, start, catalog) : null)
  if (!reading) return null
  return {
    ...reading,
    notes: [textOf(tokens.slice(start, afterLeadIn)), ...reading.notes],
    end: Math.max(
      fillerEnd(tokens, reading.end),
      ofWords.end(tokens, reading.end)
    ),
  }
}
