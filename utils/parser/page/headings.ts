// A line with no amount may be an ingredient or a heading. The rest of the
// paste decides, and in doubt it is an ingredient.
import {
  DISH_PART_ENDINGS,
  DISH_PARTS,
  DISHES,
  HEADING_OPENERS,
  READY_MADE,
  STAPLES,
  UNCOUNTED,
} from "@/constants/words/page-words"
import type { Catalog } from "@/types/catalog"
import { findProduct } from "@/utils/catalog/lookup"
import { stemsOf } from "@/utils/text/words"
import { isListedGood, namesGoods } from "../match/known-goods"
import { readOpening } from "../name/asides"
import { hasLowerCase } from "../tokens/letters"
import { splitList, withPlurals, wordList } from "../tokens/phrases"
import { isOneOf, textOf } from "../tokens/tokens"
import { articles } from "../tokens/vocabulary"
import type { PageLine } from "./page-lines"
import {
  hasKnownGoods,
  isInCapitals,
  isInTitleCase,
  startsLow,
  type PageStyle,
  type ReadLine,
} from "./page-style"

export type Page = { lines: ReadLine[]; style: PageStyle; catalog: Catalog }

const headingOpeners = wordList(HEADING_OPENERS)
const dishParts = wordList(withPlurals(DISH_PARTS))
const dishes = wordList(withPlurals(DISH_PARTS), withPlurals(DISHES))
const readyMade = wordList(READY_MADE)
const staples = wordList(STAPLES, UNCOUNTED)
const COMPOUND_PART = new RegExp(
  `(?:${splitList(DISH_PART_ENDINGS).join("|")})$`
)
const LONGEST_HEADING = 10
const LONGEST_NAME = 9
const LONGEST_NAME_IN_SENTENCE = 5
const LOOK_AHEAD = 4

const plainWordsOf = ({ tokens }: ReadLine) =>
  tokens.filter(({ kind }) => kind === "word")

/** "For the sauce" or "Dressing:", unlike "for frying" under "oil". */
export function isMarkedHeading(line: PageLine) {
  const { tokens } = line
  if (isOneOf(tokens.at(-1), ":")) return true
  return (
    headingOpeners.end(tokens, 0) > 0 &&
    !tokens.some(({ key }) => key === ":") &&
    (!startsLow(line) || articles.has(tokens[1]?.key))
  )
}

/** "Topping", "The filling". */
export function isDishPart(line: ReadLine) {
  const words = plainWordsOf(line)
  const start = articles.end(words, 0)
  return words.length > start && dishParts.skip(words, start) === words.length
}

function isProse({ readings, tokens }: ReadLine) {
  const words = readings[0]?.name.split(" ") ?? []
  return /[.!?]$/.test(tokens.at(-1)?.text ?? "")
    ? words.length > LONGEST_NAME_IN_SENTENCE || words[1] === "the"
    : words.length > LONGEST_NAME
}

/** Several words, none of them a good, among goods that are known: "By Sam Lee". */
const isPageTalk = (line: ReadLine, { style, catalog }: Page) =>
  style.givesAmounts &&
  !(style.usesBullets && line.bullet) &&
  line.readings.every(({ name, note }) => name.includes(" ") && !note) &&
  !hasKnownGoods(line, catalog) &&
  style.namesKnownGoods()

/** "Chicken", above "2 chicken breasts". */
function isNamedBelow(line: ReadLine, next: ReadLine) {
  const below = stemsOf(next.readings[0]?.name ?? "")
  return (
    next.hasAmount &&
    stemsOf(textOf(line.tokens)).every((stem) => below.includes(stem))
  )
}

const standsOut = (line: ReadLine, { style }: Page) =>
  isInTitleCase(line) && !style.usesTitleCase

/** "Peanut sauce" heads its ingredients; "Soy sauce" is one. */
function isHomeMade(line: ReadLine, page: Page) {
  const words = plainWordsOf(line)
  return dishParts.closes(words)
    ? standsOut(line, page) || !readyMade.has(words.at(-2)?.key)
    : COMPOUND_PART.test(words.at(-1)?.key ?? "")
}

/** "Quick Garlic Rice", where the list opens with such a heading too. */
const isNamedLikeDish = (line: ReadLine, page: Page) =>
  page.style.opensWithName &&
  standsOut(line, page) &&
  readOpening(line.tokens).end === 0 &&
  !isListedGood(textOf(line.tokens), page.catalog) &&
  page.style.namesKnownGoods()

function isTitle(line: ReadLine, page: Page) {
  const { catalog } = page
  return (
    (dishes.closes(plainWordsOf(line)) &&
      !readyMade.has(line.tokens.at(-2)?.key)) ||
    standsOut(line, page) ||
    !namesGoods(textOf(line.tokens), catalog)
  )
}

/** A short capitalised line above amounts, which nothing marks as a heading. */
function isUnmarkedHeading(at: number, next: ReadLine, page: Page) {
  const { lines, style, catalog } = page
  const line = lines[at] as ReadLine
  const text = textOf(line.tokens)
  const isBare =
    line.tokens.length <= LONGEST_HEADING &&
    line.readings.every(({ note }) => !note)
  if (
    !isBare ||
    startsLow(line) ||
    staples.closes(line.tokens) ||
    findProduct(catalog, text)
  )
    return false
  const opensGroup =
    line.followsBlank && !next.followsBlank && !style.usesBlankLines
  return (
    (opensGroup && !isListedGood(text, catalog)) ||
    (articles.has(line.tokens[0]?.key) &&
      hasLowerCase(line.tokens[1]?.text[0])) ||
    isNamedBelow(line, next) ||
    isHomeMade(line, page) ||
    (next.hasAmount && isNamedLikeDish(line, page)) ||
    (at === 0 && isTitle(line, page))
  )
}

/** Whether a line with no amount is something other than an ingredient. */
export function isHeading(at: number, page: Page) {
  const { lines, style, catalog } = page
  const line = lines[at] as ReadLine
  if (isMarkedHeading(line) || isProse(line) || isPageTalk(line, page))
    return true
  const [next, second] = lines
    .slice(at + 1, at + 1 + LOOK_AHEAD)
    .filter(({ kind }) => kind === "text")
  if (!next) return false

  const isOnlyPart =
    isDishPart(line) && !namesGoods(textOf(line.tokens), catalog)
  if (isOnlyPart) return true
  // A selection often starts after the first bullet, so the first line may lack one.
  if (style.usesBullets && (line.bullet || at > 0)) return !line.bullet
  if (isDishPart(line) && !startsLow(line) && next.hasAmount) return true

  const leadsAmounts =
    style.givesAmounts && (next.hasAmount || second?.hasAmount)
  if (!leadsAmounts) return false
  return (
    (isInCapitals(line) && !style.usesCapitals) ||
    isUnmarkedHeading(at, next, page)
  )
}
