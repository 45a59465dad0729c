// Amounts, or parts of them, that follow the product's name.
import {
  ABOUT_WORDS,
  NUMBER_LABELS,
  TRAILING_UNITS,
} from "@/constants/words/amount-words"
import type { Catalog } from "@/types/catalog"
import { isBoundary, isRemark } from "../name/asides"
import { wordList } from "../tokens/phrases"
import {
  insideOf,
  isBreak,
  isOneOf,
  textOf,
  tokenise,
  type Token,
} from "../tokens/tokens"
import { lengthWords, noteOpeners, ofWords, sizes } from "../tokens/vocabulary"
import { readAmount, readUnitFirst } from "./leading-amount"
import { inUnit, lengthEnd, readMeasure, restatementsEnd } from "./measures"
import type { AmountReading } from "./packs"
import { readUnit } from "./unit-words"

/** An amount, and the line without it. */
export type Placed = { amount: AmountReading; rest: Token[] }

const aboutWords = wordList(ABOUT_WORDS)
const numberLabels = wordList(NUMBER_LABELS)
const trailingUnits = new Map(
  Object.entries(TRAILING_UNITS).map(([unitId, goods]) => [
    unitId,
    goods ? wordList(goods) : null,
  ])
)
const LONGEST_NAME = 12
/** Above this a bare number is a grade, as in "flour 405". */
const LARGEST_COUNT = 99
const COMMA: Token = { kind: "mark", text: ",", key: ",", gap: "" }

/** "Milk x2" and "milk 2x", but not a tin of "9 x 13". */
export function splitMultiplier(tokens: Token[]) {
  const [before, first, last] = [tokens.at(-3), tokens.at(-2), tokens.at(-1)]
  const number = isOneOf(first, "x") ? last : isOneOf(last, "x") ? first : null
  const isSize = before?.kind === "number" || lengthWords.has(before?.key)
  return before && number?.numeral && first?.gap && !isSize
    ? { times: number.numeral.value, rest: tokens.slice(0, -2) }
    : { times: null, rest: tokens }
}

/** "Farina g 200", but not "vitamin C 500". */
function readClosingUnitFirst(tokens: Token[], at: number, catalog: Catalog) {
  const amount = readUnitFirst(tokens, at, catalog)
  const isLabelled = numberLabels.has(tokens[at - 1]?.key)
  return amount?.end === tokens.length && !isLabelled ? amount : null
}

/** "(6)" or "(about 200 g)", but not "(200 g each)". */
function readBracketed(tokens: Token[], at: number, catalog: Catalog) {
  const bracket = tokens[at] as Token
  const inside = tokenise(insideOf(bracket))
  const amount = /\d/.test(bracket.text) ? readAmount(inside, 0, catalog) : null
  if (
    !amount?.quantity ||
    inside.some((token) => isOneOf(token, "each", "per"))
  )
    return null
  const rest = inside.slice(amount.end)
  return (amount.unitId || amount.quantity <= LARGEST_COUNT) && isRemark(rest)
    ? { ...amount, notes: [...amount.notes, textOf(rest)], end: at + 1 }
    : null
}

function readAfterName(tokens: Token[], at: number, catalog: Catalog) {
  const [before, token] = [tokens[at - 1], tokens[at]]
  if (token?.kind === "bracket") return readBracketed(tokens, at, catalog)
  const isSetOff =
    isBreak(before) ||
    (isOneOf(token, "x", "qty") && tokens[at + 1]?.kind === "number")
  if (isOneOf(token, "a") && !isSetOff) {
    // "Parsley a handful"
    const amount = readAmount(tokens, at, catalog)
    return amount?.unitId && isBoundary(tokens, amount.end) ? amount : null
  }
  if (token?.kind !== "number" && !isSetOff)
    return readClosingUnitFirst(tokens, at, catalog)
  if (numberLabels.has(before?.key) || lengthEnd(tokens, at)) return null
  const amount = readAmount(tokens, at, catalog)
  // "Aspirin 300 mg" gives a strength.
  if (amount?.unitId === "mg") return null
  if (!amount || amount.unitId) return amount
  // "Vitamin B12", "omega-3" and "coke 0" hold no count.
  const { quantity } = amount
  const isCount =
    isSetOff || (token?.gap === " " && !!quantity && quantity <= LARGEST_COUNT)
  return isCount && isRemark(tokens.slice(amount.end)) ? amount : null
}

/** "Flour 200 g", "Mehl: 300 g", "eggs (6)", "Onion - 1 large, chopped". */
export function readTrailingAmount(
  tokens: Token[],
  catalog: Catalog
): Placed | null {
  for (let at = 1; at < Math.min(tokens.length, LONGEST_NAME); at++) {
    const amount = readAfterName(tokens, at, catalog)
    if (amount) {
      const [name, after] = [tokens.slice(0, at), tokens.slice(amount.end)]
      const isParted =
        isBreak(name.at(-1)) ||
        isBreak(after[0]) ||
        tokens[at]?.kind === "bracket"
      return { amount, rest: [...name, ...(isParted ? [] : [COMMA]), ...after] }
    }
    // "Oil for 2 pans"
    if (noteOpeners.end(tokens, at) && !aboutWords.end(tokens, at)) break
  }
  return null
}

/** The unit that ends a counted name: "2 garlic cloves". */
export function splitTrailingUnit(name: Token[], catalog: Catalog) {
  const unit = name.length > 1 ? readUnit(name, name.length - 1, catalog) : null
  const goods = trailingUnits.get(unit?.unitId ?? "")
  const rest = name.slice(0, -1)
  return unit && (goods === null || goods?.closes(rest)) ? { unit, rest } : null
}

/** More of the same after the name: "1 cup sugar, plus 2 tbsp for dusting". */
export function readAddition(
  tail: Token[],
  unitId: string | null,
  catalog: Catalog
) {
  const at = tail.findIndex(
    (token) => token.kind === "number" || isOneOf(token, "plus", "+", "or")
  )
  const more = isOneOf(tail[at], "plus", "+")
    ? readMeasure(tail, at + 1, catalog)
    : null
  if (!more) return null
  const end = restatementsEnd(tail, more.end, catalog)
  const next = sizes.skip(tail, ofWords.skip(tail, end))
  const isSame =
    isBoundary(tail, next) || isOneOf(tail[next], "extra", "additional")
  const quantity = isSame ? inUnit(more, unitId, catalog) : null
  // The note must not read as if it came on top of the sum.
  const word = { ...(tail[at] as Token), text: "including" }
  return quantity
    ? { quantity, tail: [...tail.slice(0, at), word, ...tail.slice(at + 1)] }
    : null
}
