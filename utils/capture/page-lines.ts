// What a single line of a paste is, before its neighbours are considered.
import { LIMITS } from "@/constants/limits"
import {
  CHATTER,
  CLOSING_HEADINGS,
  CONTROL_WORDS,
  INGREDIENT_HEADINGS,
  SERVING_WORDS,
} from "@/constants/words/page-words"
import type { Catalog } from "@/types/catalog"
import { isRemark } from "./asides"
import { cleanLine } from "./clean-line"
import { readCount } from "./counts"
import { findExact } from "./known-goods"
import { readAmount } from "./leading-amount"
import { wordList } from "./phrases"
import { insideOf, tokenise, type Token } from "./tokens"

export type PageLine = {
  source: string
  tokens: Token[]
  bullet: string
  followsBlank: boolean
  /** Its amount and its name came on separate lines. */
  isFromCells?: boolean
  kind:
    /** "Ingredients". */
    | "opening"
    /** "Method", "Nutrition". */
    | "closing"
    /** Buttons, times, servings and adverts. */
    | "noise"
    /** An amount alone, as a table cell is. */
    | "amount"
    | "text"
}

const openings = wordList(INGREDIENT_HEADINGS)
const closings = wordList(CLOSING_HEADINGS)
const chatter = wordList(CHATTER)
const servingWords = wordList(SERVING_WORDS)
const controls = wordList(
  CONTROL_WORDS,
  SERVING_WORDS,
  INGREDIENT_HEADINGS,
  CLOSING_HEADINGS
)
const LONGEST_HEADING = 8
const LONGEST_CONTROL = 300

/** Its words and numbers, with brackets opened and "CustomaryMetric" parted. */
export const wordsOf = (tokens: Token[]) =>
  tokens
    .flatMap((token) => {
      const text = token.kind === "bracket" ? insideOf(token) : token.text
      const parted = text
        .slice(0, LONGEST_CONTROL)
        .replace(/(\p{Ll}|US)(\p{Lu})/gu, "$1 $2")
      return parted === token.text ? token : tokenise(parted)
    })
    .filter(({ kind }) => kind === "word" || kind === "number")

function isControl(words: Token[]) {
  for (let at = 0; at < words.length;) {
    at = words[at]?.kind === "number" ? at + 1 : controls.end(words, at)
    if (!at) return false
  }
  return true
}

function isAmountAlone(tokens: Token[], catalog: Catalog) {
  const amount = readAmount(tokens, 0, catalog)
  if (!amount || tokens.at(-1)?.key === "x") return false
  const rest = tokens.slice(amount.end)
  return (
    rest.length <= 2 && isRemark(rest) && !rest.some(({ key }) => key === "for")
  )
}

function kindOf(
  tokens: Token[],
  text: string,
  catalog: Catalog
): PageLine["kind"] {
  if (findExact(text, catalog)) return "text"
  if (isAmountAlone(tokens, catalog)) return "amount"
  const words = wordsOf(tokens)
  if (!words.length)
    return /\p{Extended_Pictographic}/u.test(text) ? "text" : "noise"
  if (closings.end(words, 0) === words.length) return "closing"
  const opensList = openings.end(words, 0)
  if (opensList && isControl(words)) return "opening"
  const isHeading =
    tokens.length <= LONGEST_HEADING &&
    !tokens.slice(0, -1).some(({ key }) => key === ":") &&
    (opensList ||
      (tokens[0]?.kind === "word" &&
        tokens.some(({ key }) => key === "ingredients")))
  const isChatter = chatter.end(tokens, 0) || chatter.end(words, 0)
  return isHeading || isChatter || isControl(words) ? "noise" : "text"
}

// Some pages run their lines together, and only the tick boxes tell them apart.
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]|(?<=\S ?)(?=[▢☐□•])/

export function pageLinesOf(paste: string, catalog: Catalog): PageLine[] {
  const lines: PageLine[] = []
  let followsBlank = false
  let looseBullet = ""
  for (const raw of paste.split(LINE_BREAK)) {
    const source = raw.trim()
    if (!source) {
      followsBlank = true
      continue
    }
    const { text, bullet } = cleanLine(source)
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

/** The number in "Serves 4", "für 4 Portionen", or "Servings" and then "4". */
export function servingsIn(tokens: Token[]) {
  const words = wordsOf(
    tokens
      .slice(0, LONGEST_HEADING * 2)
      .map((token) =>
        token.key === "-" || token.key === "–"
          ? { ...token, kind: "word", text: "to", key: "to" }
          : token
      )
  )
  for (let at = 0; at < words.length; at++) {
    const count = words[at]?.kind === "number" ? readCount(words, at) : null
    if (!count) continue
    const after = words[count.end]?.key
    const isServings =
      servingWords.has(after) ||
      (after !== "x" &&
        servingWords.has(words[at - 1]?.key) &&
        !/^(?:per|1)$/.test(words[at - 2]?.key ?? ""))
    // "Serves 4 to 6": the lower end never leaves a family short.
    const value = words[at]?.numeral?.value ?? 0
    if (
      isServings &&
      Number.isInteger(value) &&
      value >= LIMITS.minServings &&
      value <= LIMITS.maxServings
    ) {
      return value
    }
  }
  return null
}

export const isServingsLabel = ({ kind, tokens }: PageLine) =>
  kind !== "text" &&
  tokens.some(({ key }) => servingWords.has(key) || key === "yield") &&
  !tokens.some((token) => token.kind === "number")
