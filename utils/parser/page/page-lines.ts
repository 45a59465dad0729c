// What a single line of a paste is, before its neighbours are considered.
import {
  CHATTER,
  CLOSING_HEADINGS,
  CONTROL_WORDS,
  COOKING_VERBS,
  INGREDIENT_HEADINGS,
  NOT_STEPS,
  NUTRIENTS,
  SERVING_WORDS,
} from "@/constants/words/page-words"
import { METHOD_HEADINGS } from "@/constants/words/step-words"
import type { Catalog } from "@/types/catalog"
import { findProduct } from "@/utils/catalog/lookup"
import { readAmount } from "../amount/leading-amount"
import { isRemark } from "../name/asides"
import { wordList } from "../tokens/phrases"
import {
  insideOf,
  isBreak,
  isDash,
  isOneOf,
  tokenise,
  type Token,
} from "../tokens/tokens"
import { linkingWords } from "../tokens/vocabulary"
import { cleanLine } from "./clean-line"

type LineKind =
  /** "Ingredients". */
  | "opening"
  /** "Method", "Nutrition". */
  | "closing"
  /** Buttons, times, servings, adverts and steps. */
  | "noise"
  /** An amount alone, as in a table cell. */
  | "amount"
  | "text"

export type PageLine = {
  source: string
  tokens: Token[]
  kind: LineKind
  bullet: string
  followsBlank: boolean
  /** Its amount and its name came on separate lines. */
  isFromCells?: boolean
}

const openings = wordList(INGREDIENT_HEADINGS)
const closings = wordList(METHOD_HEADINGS, CLOSING_HEADINGS)
const chatter = wordList(CHATTER)
const cookingVerbs = wordList(COOKING_VERBS)
const notSteps = wordList(NOT_STEPS)
const nutrients = wordList(NUTRIENTS)
const controls = wordList(
  CONTROL_WORDS,
  SERVING_WORDS,
  INGREDIENT_HEADINGS,
  METHOD_HEADINGS,
  CLOSING_HEADINGS
)
const DURATION = /: ?(?:\d+ ?(?:min[a-z]*|h|hrs?|hours?|std)\.? ?){1,2}$/i
const LONGEST_HEADING = 8
const MOST_WORDS = 40
const LONGEST_BRACKET = 200

/** Its first words and numbers, brackets opened and "CustomaryMetric" parted. */
export const wordsOf = (tokens: Token[]) =>
  tokens
    .slice(0, MOST_WORDS)
    .flatMap((token) => {
      const text =
        token.kind === "bracket"
          ? insideOf(token).slice(0, LONGEST_BRACKET)
          : token.text
      const parted = text.replace(/([a-z]|US)([A-Z])/g, "$1 $2")
      return parted === token.text ? token : tokenise(parted)
    })
    .filter(
      (token) =>
        token.kind === "word" ||
        token.kind === "number" ||
        (isDash(token) && !token.gap)
    )

function isControl(words: Token[]) {
  for (let at = 0; at < words.length;) {
    at = words[at]?.kind === "word" ? controls.end(words, at) : at + 1
    if (!at) return false
  }
  return true
}

/** "200 g" or "2 large". */
function isAmountAlone(tokens: Token[], catalog: Catalog) {
  const amount = readAmount(tokens, 0, catalog)
  if (!amount || isOneOf(tokens.at(-1), "x")) return false
  const rest = tokens.slice(amount.end).filter((token) => !isBreak(token))
  return rest.length <= 2 && isRemark(rest) && !isOneOf(rest[0], "for", "from")
}

/** "Dry ingredients" or "Ingredienti per la crema", with none after a colon. */
const headsIngredients = (tokens: Token[]) =>
  tokens.length <= LONGEST_HEADING &&
  tokens[0]?.kind === "word" &&
  !tokens.slice(0, -1).some(({ key }) => key === ":") &&
  tokens.some((_, at) => openings.end(tokens, at))

/** "Mix the eggs" or "2 Bake 20 minutes", but not "stir fry vegetables". */
function isStep(words: Token[]) {
  const start = words[0]?.kind === "number" ? 1 : 0
  return (
    cookingVerbs.has(words[start]?.key) &&
    !isOneOf(words[start + 1], "of") &&
    !notSteps.end(words, start) &&
    words
      .slice(start + 1)
      .some(({ kind, key }) => kind === "number" || linkingWords.has(key)) &&
    (start === 0 || isOneOf(words[start + 1], "the", "a"))
  )
}

const isNutrition = (words: Token[]) =>
  nutrients.end(words, 0) > 0 &&
  words[nutrients.end(words, 0)]?.kind === "number"

function kindOf(tokens: Token[], text: string, catalog: Catalog): LineKind {
  if (findProduct(catalog, text)) return "text"
  if (isAmountAlone(tokens, catalog)) return "amount"
  const words = wordsOf(tokens)
  if (words.length && closings.end(words, 0) === words.length) return "closing"
  if (isControl(words)) return openings.end(words, 0) ? "opening" : "noise"
  const isNoise =
    chatter.end(tokens, 0) ||
    chatter.end(words, 0) ||
    headsIngredients(tokens) ||
    isStep(words) ||
    isNutrition(words) ||
    DURATION.test(text)
  return isNoise ? "noise" : "text"
}

// Some pages run their lines together, and only the bullets tell them apart.
const LINE_BREAK =
  /\r\n|[\n\r\v\f\u0085\u2028\u2029]|(?<=\S ?)(?=[▢☐□•]|(?<= )· )/

export const splitLines = (paste: string) =>
  paste.split(LINE_BREAK).map((line) => line.trim())

export function pageLinesOf(sources: string[], catalog: Catalog): PageLine[] {
  const lines: PageLine[] = []
  let followsBlank = false
  let looseBullet = ""
  for (const source of sources) {
    if (!source) {
      followsBlank = true
      continue
    }
    const { text, bullet } = cleanLine(source, catalog)
    const tokens = tokenise(text)
    const kind = kindOf(tokens, text, catalog)
    lines.push({
      source,
      tokens,
      kind,
      followsBlank,
      bullet: bullet || looseBullet,
    })
    // A bullet on a line of its own belongs to the next.
    looseBullet = text ? "" : bullet
    followsBlank = false
  }
  return lines
}
