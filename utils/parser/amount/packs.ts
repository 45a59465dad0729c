// Counts of things that have a size: "2 x 400 g cans", "4 (6 oz) fillets".
import { PACK_UNITS } from "@/constants/words/unit-kinds"
import type { Amount, Catalog, Equivalent } from "@/types/catalog"
import {
  insideOf,
  isDash,
  isOneOf,
  noteOf,
  numberWords,
  textOf,
  tokenise,
  type Token,
} from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import {
  fillerEnd,
  lengthEnd,
  readMeasure,
  readSizedUnit,
  restatementsEnd,
  type Measure,
} from "./measures"

/** An amount with all that belongs to it. Its quantity is not yet checked. */
export type AmountReading = Amount & {
  otherQuantity: number | null
  notes: string[]
  /** The weight of one can or piece, where it comes before the name. */
  size?: Equivalent
  end: number
}

/** A size this many times the count before it is not the end of a range. */
const BEYOND_RANGE = 2.5

const isWeightOrVolume = (measure: Measure | null): measure is Measure =>
  !!measure?.unitId && !PACK_UNITS.has(measure.unitId)

export const times = (value: number | null, factor: number) =>
  value && value * factor

const sizeOf = (unitId: string | null, size: Measure): Equivalent => ({
  unitId,
  quantity: size.quantity,
  inUnitId: size.unitId,
})

const packsOf = (count: number, packId: string | null, size: Measure) => ({
  quantity: count * size.quantity,
  otherQuantity: times(size.otherQuantity, count),
  unitId: size.unitId,
  size: sizeOf(packId, size),
})

/** The weight or volume of one pack: "400g", "(14 oz)". */
function readPackSize(tokens: Token[], start: number, catalog: Catalog) {
  const token = tokens[start]
  const isBracket = token?.kind === "bracket"
  const [within, from] = isBracket
    ? [tokenise(insideOf(token)), 0]
    : [tokens, start]
  const size =
    lengthEnd(within, from) || (isBracket && WORDS.total.isIn(within))
      ? null
      : readMeasure(within, from, catalog)
  if (!isWeightOrVolume(size)) return null
  const end = restatementsEnd(tokens, isBracket ? start + 1 : size.end, catalog)
  return { ...size, end }
}

export function readPack(tokens: Token[], start: number, catalog: Catalog) {
  const pack = readSizedUnit(tokens, start, catalog)
  return pack && PACK_UNITS.has(pack.unitId) ? pack : null
}

/** "2 - 14 oz cans" is two cans, where "12 - 14 oz can" is a range. */
export function readDashedCount(
  tokens: Token[],
  start: number,
  catalog: Catalog
): Measure | null {
  const quantity = tokens[start]?.numeral?.value
  if (!quantity || !isDash(tokens[start + 1])) return null
  const size = readPackSize(tokens, start + 2, catalog)
  const isSize =
    (tokens[start + 2]?.numeral?.value ?? 0) > quantity * BEYOND_RANGE
  return size && isSize && readPack(tokens, size.end, catalog)
    ? {
        quantity,
        otherQuantity: null,
        unitId: null,
        remark: "",
        end: start + 1,
      }
    : null
}

/** A count of packs is their whole weight; a count of fillets stays a count. */
export function readCounted(
  tokens: Token[],
  count: Measure,
  catalog: Catalog
): AmountReading | null {
  const isTimes = isOneOf(tokens[count.end], "x")
  const hasSign = isTimes || isDash(tokens[count.end])
  const at = hasSign
    ? count.end + 1
    : WORDS.countWords.end(tokens, count.end) || fillerEnd(tokens, count.end)
  // "3-cheese blend" counts nothing, unlike "a half-lemon".
  const isPart =
    count.quantity < 1 && numberWords.has(tokens[at - 2]?.key ?? "")
  if (tokens[at]?.gap === "-" && !isTimes && !isPart) return null

  const sizeAt = WORDS.sizes.skip(tokens, at)
  const size = readPackSize(tokens, sizeAt, catalog)
  const pack = size && readPack(tokens, size.end, catalog)
  if (size && (pack || isTimes)) {
    return {
      ...packsOf(count.quantity, pack?.unitId ?? null, size),
      notes: [textOf(tokens.slice(at, sizeAt)), pack?.remark ?? ""],
      end: pack?.end ?? size.end,
    }
  }

  const isBracket = tokens[at]?.kind === "bracket"
  const sizeEnd =
    size?.end ?? (isBracket ? at + 1 : lengthEnd(tokens, at) || at)
  const unit = readSizedUnit(tokens, sizeEnd, catalog)
  // Any other bracket is left to the name: "2 (red) peppers".
  const notesEnd = unit || size || !isBracket ? sizeEnd : at
  return {
    quantity: count.quantity * (unit?.factor ?? 1),
    otherQuantity: times(count.otherQuantity, unit?.factor ?? 1),
    unitId: unit?.unitId ?? null,
    size: size ? sizeOf(unit?.unitId ?? null, size) : undefined,
    notes: [
      noteOf(tokens.slice(at, size ? sizeAt : notesEnd)),
      unit?.remark ?? "",
    ],
    end: unit?.end ?? notesEnd,
  }
}

/** A measure with a unit, and any packs: "400g/14oz tin", "400g x 2", "2 tins of 400 g". */
export function readMeasured(
  tokens: Token[],
  measure: Measure,
  catalog: Catalog
): AmountReading {
  const sign = restatementsEnd(tokens, measure.end, catalog)
  const notes = [measure.remark, noteOf(tokens.slice(measure.end, sign))]
  if (PACK_UNITS.has(measure.unitId)) {
    const link = WORDS.sizeLinks.end(tokens, sign)
    const size = link
      ? readPackSize(tokens, WORDS.about.skip(tokens, link), catalog)
      : null
    return size
      ? {
          ...packsOf(measure.quantity, measure.unitId, size),
          notes,
          end: WORDS.each.skip(tokens, size.end),
        }
      : { ...measure, notes, end: sign }
  }
  const count = isOneOf(tokens[sign], "x") ? tokens[sign + 1]?.numeral : null
  const next = count ? sign + 2 : sign
  const pack = readPack(tokens, next, catalog)
  // In "500 g rolls" the pack is the product.
  const isGood =
    pack && !tokens[pack.end] && WORDS.unitsAlsoGoods.end(tokens, next)
  const end = pack && !isGood ? pack.end : next
  return end > sign
    ? {
        ...packsOf(count?.value ?? 1, pack?.unitId ?? null, measure),
        notes,
        end,
      }
    : { ...measure, notes, end }
}
