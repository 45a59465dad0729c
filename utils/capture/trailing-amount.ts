// Amounts, or parts of them, that follow the product's name.
import { NUMBER_LABELS, TRAILING_UNITS } from "@/constants/words/amount-words"
import type { Catalog } from "@/types/catalog"
import { isBoundary, isRemark } from "./asides"
import { readCount } from "./counts"
import { readAmount, type AmountReading } from "./leading-amount"
import { inUnitOf, lengthEnd, readMeasure } from "./measures"
import { wordList } from "./phrases"
import { insideOf, isBreak, textOf, tokenise, type Token } from "./tokens"
import { readUnit } from "./unit-words"
import { lengthWords, noteOpeners, ofWords, sizes } from "./vocabulary"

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

export type Placed = { amount: AmountReading; rest: Token[] }

/** "Milk x2" and "milk 2x", but not a tin of "9 x 13". */
export function splitMultiplier(tokens: Token[]) {
  const [before, first, last] = [tokens.at(-3), tokens.at(-2), tokens.at(-1)]
  const number =
    first?.key === "x" ? last : last?.key === "x" ? first : undefined
  const isSize = before?.kind === "number" || lengthWords.has(before?.key)
  return before && number?.numeral && first?.gap && !isSize
    ? { times: number.numeral.value, rest: tokens.slice(0, -2) }
    : { times: null, rest: tokens }
}

/** "Farina g 200", "砂糖 大さじ2". */
function readUnitFirst(tokens: Token[], start: number, catalog: Catalog) {
  const unit = readUnit(tokens, start, catalog)
  const isShort = (tokens[start]?.key.length ?? 0) <= 3
  const count = unit && isShort ? readCount(tokens, unit.end) : null
  if (!unit || count?.end !== tokens.length) return null
  const { unitId, factor } = unit
  const quantity = count.value * factor
  return { quantity, otherQuantity: null, unitId, notes: [], end: count.end }
}

function readBracketed(token: Token, catalog: Catalog) {
  const inside = tokenise(insideOf(token))
  const amount = readAmount(inside, 0, catalog)
  if (!amount || amount.quantity === null || !/\d/.test(token.text)) return null
  const rest = inside.slice(amount.end)
  const isPlausible = amount.unitId || amount.quantity <= LARGEST_COUNT
  return isPlausible && isRemark(rest) && !/\b(?:each|per)\b/i.test(token.text)
    ? { ...amount, notes: [...amount.notes, textOf(rest)] }
    : null
}

function readAfterName(tokens: Token[], at: number, catalog: Catalog) {
  const [before, token] = [tokens[at - 1], tokens[at]]
  const isSetOff = isBreak(before)
  const isDigits = token?.kind === "number"
  if (!isDigits && !isSetOff) return readUnitFirst(tokens, at, catalog)
  if (numberLabels.has(before?.key) || lengthEnd(tokens, at)) return null
  const amount = readAmount(tokens, at, catalog)
  if (!amount) return null
  const rest = tokens.slice(amount.end)
  if (amount.unitId)
    return isSetOff || isRemark(rest) || isDigits ? amount : null
  // "Vitamin B12", "omega-3", "coke 0"
  const isCount =
    (isSetOff || token?.gap === " ") &&
    amount.quantity !== 0 &&
    (isSetOff || (amount.quantity ?? 0) <= LARGEST_COUNT)
  return isCount && isRemark(rest) ? amount : null
}

const COMMA: Token = { kind: "mark", text: ",", key: ",", gap: "" }

/** "Flour 200 g", "Mehl: 300 g", "eggs (6)", "Onion - 1 large, chopped". */
export function readTrailingAmount(
  tokens: Token[],
  catalog: Catalog
): Placed | null {
  const last = Math.min(tokens.length, LONGEST_NAME)
  for (let at = 1; at < last; at++) {
    const token = tokens[at] as Token
    const bracketed =
      token.kind === "bracket" ? readBracketed(token, catalog) : null
    const amount = bracketed ?? readAfterName(tokens, at, catalog)
    if (amount) {
      const after = tokens.slice(bracketed ? at + 1 : amount.end)
      const name = tokens.slice(0, at)
      const isParted = isBreak(name.at(-1)) || isBreak(after[0]) || bracketed
      return { amount, rest: [...name, ...(isParted ? [] : [COMMA]), ...after] }
    }
    const isAbout = /^(?:about|approx|ca)$/.test(token.key)
    if (token.kind === "number" || (noteOpeners.end(tokens, at) && !isAbout))
      break
  }
  return null
}

/** The unit that ends a counted name: "2 garlic cloves". */
export function splitTrailingUnit(name: Token[], catalog: Catalog) {
  const unit = name.length > 1 ? readUnit(name, name.length - 1, catalog) : null
  const goods = trailingUnits.get(unit?.unitId ?? "")
  const rest = name.slice(0, -1)
  const fits =
    goods === null ||
    [1, 2].some(
      (words) => goods?.end(rest, rest.length - words) === rest.length
    )
  return unit && fits ? { unit, rest } : null
}

/** More of the same after the name: "1 cup sugar, plus 2 tbsp for dusting". */
export function readAddition(
  tail: Token[],
  unitId: string | null,
  catalog: Catalog
) {
  const [first] = tail
  const tokens = first?.kind === "bracket" ? tokenise(insideOf(first)) : tail
  const at = tokens.findIndex(({ key }) => key === "plus" || key === "+")
  const more = at < 0 ? null : readMeasure(tokens, at + 1, catalog)
  // A second amount that restates the first adds nothing: "(1 cup plus 2 tbsp)".
  const isRestated = tokens
    .slice(0, at)
    .some(({ kind, key }) => kind === "number" || key === "or")
  if (!more || isRestated) return 0
  const next = sizes.skip(tokens, ofWords.skip(tokens, more.end))
  const isSame =
    isBoundary(tokens, next) ||
    /^(?:extra|additional)$/.test(tokens[next]?.key ?? "")
  return isSame ? (inUnitOf({ unitId }, more, catalog) ?? 0) : 0
}
