// A line with no amount may be an ingredient or a heading. The rest of the
// paste decides, and in doubt it is an ingredient.
import { patternOf } from "@/constants/words"
import type { Catalog } from "@/types/catalog"
import { findProduct } from "@/utils/catalog/lookup"
import { stemsOf, foldLetters } from "@/utils/text/names"
import { isListedGood, namesGoods } from "../match/known-goods"
import { readOpening } from "../name/asides"
import { areControls, isProse, keysOf } from "../recipe/skim"
import { hasLowerCase } from "../tokens/letters"
import { textOf } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import type { PageLine } from "./page-lines"
import {
  hasKnownGoods,
  isInCapitals,
  isInTitleCase,
  isMarkedHeading,
  startsLow,
  type PageStyle,
  type ReadLine,
} from "./page-style"

export type Page = { lines: ReadLine[]; style: PageStyle; catalog: Catalog }

const COMPOUND_PART = new RegExp(
  `${foldLetters(patternOf("dishPartEndings"))}$`
)
const LONGEST_HEADING = 10
const LONGEST_NAME = 9
const LONGEST_NAME_IN_SENTENCE = 5
const LOOK_AHEAD = 4

const plainWordsOf = ({ tokens }: PageLine) =>
  tokens.filter(({ kind }) => kind === "word")

/** "Topping", "The filling", "Fruit and veg". */
export function isDishPart(line: PageLine) {
  const words = plainWordsOf(line)
  const start = WORDS.articles.end(words, 0)
  return (
    words.length > start && WORDS.groups.skip(words, start) === words.length
  )
}

function isSentence({ readings, tokens }: ReadLine) {
  const words = readings[0]?.name.split(" ") ?? []
  return /[.!?]$/.test(tokens.at(-1)?.text ?? "")
    ? words.length > LONGEST_NAME_IN_SENTENCE || WORDS.articles.has(words[1])
    : words.length > LONGEST_NAME
}

export const isListItem = (line: ReadLine, style: PageStyle) =>
  (style.usesBullets && line.bullet !== "") ||
  (line.role === "item" && style.shapes.has("item"))

/** Several words, none of them a good, among goods that are known: "By Sam Lee". */
const isPageTalk = (line: ReadLine, { style, catalog }: Page) =>
  style.givesAmounts &&
  !isListItem(line, style) &&
  line.readings.every(
    ({ name, note }) => name.includes(" ") && (!note || isProse(line))
  ) &&
  !hasKnownGoods(line, catalog) &&
  style.namesKnownGoods()

/** "Shop with Acme". */
const isButton = (line: ReadLine, catalog: Catalog) =>
  line.readings.every(({ name }) => areControls(keysOf(name))) &&
  !hasKnownGoods(line, catalog)

/** "Chicken", above "2 chicken breasts". */
export function isNamedIn({ tokens }: PageLine, below: string) {
  const stems = stemsOf(below)
  return stemsOf(textOf(tokens)).every((stem) => stems.includes(stem))
}

const standsOut = (line: ReadLine, { style }: Page) =>
  isInTitleCase(line) && !style.usesTitleCase

/** "Peanut sauce" heads its ingredients; "Soy sauce" is one. */
function isHomeMade(line: ReadLine, page: Page) {
  const words = plainWordsOf(line)
  return WORDS.dishParts.closes(words)
    ? standsOut(line, page) || !WORDS.readyMade.has(words.at(-2)?.key)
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
    (WORDS.dishes.closes(plainWordsOf(line)) &&
      !WORDS.readyMade.has(line.tokens.at(-2)?.key)) ||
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
    WORDS.staples.closes(line.tokens) ||
    findProduct(catalog, text)
  )
    return false
  const opensGroup =
    (at ? line.followsBlank && !next.followsBlank : next.followsBlank) &&
    !style.usesBlankLines
  const isMadeBelow =
    (opensGroup || style.opensWithName) &&
    WORDS.homeMade.closes(line.tokens) &&
    next.hasAmount &&
    lines[at + 2]?.hasAmount
  return (
    isMadeBelow ||
    (opensGroup &&
      (WORDS.dishes.closes(line.tokens) || !isListedGood(text, catalog))) ||
    (WORDS.articles.has(line.tokens[0]?.key) &&
      hasLowerCase(line.tokens[1]?.text[0])) ||
    (next.hasAmount && isNamedIn(line, next.readings[0]?.name ?? "")) ||
    isHomeMade(line, page) ||
    (next.hasAmount && isNamedLikeDish(line, page)) ||
    (at === 0 && isTitle(line, page))
  )
}

/** What the markup says of a line, where it sets the ingredients apart from the rest. */
function isSetApart(at: number, { lines, style, catalog }: Page) {
  const line = lines[at] as ReadLine
  const { role, shape, hasBold, hasPlain } = line
  const isOther = shape !== undefined && !style.shapes.has(shape)
  if (role && role !== "item" && isOther) return true
  if (line.hasAmount || WORDS.staples.closes(line.tokens)) return false
  if (hasBold && !hasPlain && style.usesPlainType) return true
  if (!isOther || !style.shapes.size || role === "item") return false
  // A selection may start inside a row, which then lacks its markup.
  const mayBeRow =
    (at === 0 && !shape) ||
    !lines[at + 1]?.readings.length ||
    line.readings.some(({ note }) => note)
  return !(mayBeRow && hasKnownGoods(line, catalog))
}

/** Whether a line that would give a row is something other than an ingredient. */
export function isHeading(at: number, page: Page) {
  const { lines, style, catalog } = page
  const line = lines[at] as ReadLine
  if (isSetApart(at, page)) return true
  if (line.hasAmount) return false
  if (
    isMarkedHeading(line) ||
    isButton(line, catalog) ||
    isSentence(line) ||
    isPageTalk(line, page)
  )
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
  // Several words on top, with a gap below, are a title even if they name food.
  const standsAbove =
    at === 0 &&
    next.followsBlank &&
    !style.usesBlankLines &&
    line.tokens.length > 1 &&
    !WORDS.staples.isIn(line.tokens)
  return (
    standsAbove ||
    (isInCapitals(line) && !style.usesCapitals) ||
    (line.role !== "item" && isUnmarkedHeading(at, next, page))
  )
}
