// Amounts, or parts of them, that follow the product's name.
import { entriesOf, splitList } from "@/constants/words"
import { CLOSING_UNITS } from "@/constants/words/unit-kinds"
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
import { WORDS } from "../tokens/vocabulary"
import { readAmount, readUnitFirst } from "./leading-amount"
import { lengthEnd } from "./measures"
import type { AmountReading } from "./packs"
import { readUnit } from "./unit-words"

/** An amount, and the line without it. */
export type Placed = { amount: AmountReading; rest: Token[] }

const trailingUnits = entriesOf("trailingUnits").map(([ids, goods]) => ({
  ids: splitList(ids),
  goods: wordList(() => goods),
}))
const COMPOUND = new RegExp(
  `\\b(${entriesOf("trailingUnits")
    .flatMap(([, goods]) => splitList(goods))
    .join("|")})(?:s(?=[kf]))?(?=[a-z]{3,12}$)`,
  "i"
)
const LONGEST_NAME = 12
/** Above this a bare number is a grade, as in "flour 405". */
const LARGEST_COUNT = 99
const COMMA: Token = { kind: "mark", text: ",", key: ",", gap: "" }

/** "Milk x2" and "milk 2x", but not a tin of "9 x 13". */
export function splitMultiplier(tokens: Token[]) {
  const [before, first, last] = [tokens.at(-3), tokens.at(-2), tokens.at(-1)]
  const number = isOneOf(first, "x") ? last : isOneOf(last, "x") ? first : null
  const isSize = before?.kind === "number" || WORDS.lengths.has(before?.key)
  return before && number?.numeral && first?.gap && !isSize
    ? { multiple: number.numeral.value, rest: tokens.slice(0, -2) }
    : { multiple: null, rest: tokens }
}

/** "Farina g 200", but not "vitamin C 500". */
function readClosingUnitFirst(tokens: Token[], at: number, catalog: Catalog) {
  const amount = readUnitFirst(tokens, at, catalog)
  const isLabelled = WORDS.numberLabels.has(tokens[at - 1]?.key)
  return amount?.end === tokens.length && !isLabelled ? amount : null
}

/** "(6)" or "(about 200 g)", but not "(200 g each)". */
function readBracketed(tokens: Token[], at: number, catalog: Catalog) {
  const bracket = tokens[at] as Token
  const inside = tokenise(insideOf(bracket))
  const amount = /\d/.test(bracket.text) ? readAmount(inside, 0, catalog) : null
  const isOfOne =
    WORDS.each.closes(inside) ||
    (WORDS.per.isIn(inside) && !WORDS.perPerson.isIn(inside))
  if (!amount?.quantity || isOfOne) return null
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
    WORDS.countLabels.end(tokens, at) > 0 ||
    (isOneOf(token, "x") && tokens[at + 1]?.kind === "number")
  if (WORDS.fillers.has(token?.key) && !isSetOff) {
    // "Parsley a handful"
    const amount = readAmount(tokens, at, catalog)
    return amount?.unitId && isBoundary(tokens, amount.end) ? amount : null
  }
  if (token?.kind !== "number" && !isSetOff)
    return readClosingUnitFirst(tokens, at, catalog)
  if (WORDS.numberLabels.has(before?.key) || lengthEnd(tokens, at)) return null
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
    if (WORDS.noteOpeners.end(tokens, at) && !WORDS.about.end(tokens, at)) break
  }
  return null
}

/** "Knoblauchzehen" is the product and its unit in one word, maybe with an s between. */
const partCompound = (name: Token[]) =>
  COMPOUND.test(textOf(name))
    ? tokenise(textOf(name).replace(COMPOUND, "$1 "))
    : name

/** The unit that ends a counted name: "2 garlic cloves". */
export function splitTrailingUnit(name: Token[], catalog: Catalog) {
  const parts = partCompound(name)
  const rest = parts.slice(0, -1)
  const unit = rest.length ? readUnit(parts, rest.length, catalog) : null
  const fits =
    unit &&
    (CLOSING_UNITS.has(unit.unitId) ||
      trailingUnits.some(
        ({ ids, goods }) => ids.includes(unit.unitId) && goods.closes(rest)
      ))
  return fits ? { unit, rest } : null
}
