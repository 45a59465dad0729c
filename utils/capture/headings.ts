// A line with no amount may be an ingredient, a heading, a note to the line
// above, or prose. The rest of the paste decides which.
import { DISH_PARTS, HEADING_OPENERS } from "@/constants/words/page-words"
import type { Catalog } from "@/types/catalog"
import { stemsOf } from "@/utils/text/words"
import { isRemark } from "./asides"
import { findExact, isListedGood, namesGoods } from "./known-goods"
import { wordsOf, type PageLine } from "./page-lines"
import { withPlurals, wordList } from "./phrases"
import type { RowReading } from "./read-row"
import { noteOf, textOf } from "./tokens"

export type ReadLine = PageLine & { readings: RowReading[]; hasAmount: boolean }

/** How this page writes the lines that are surely ingredients. */
export type PageStyle = {
  isMostlyAmounts: boolean
  usesBullets: boolean
  usesCapitals: boolean
  usesBlankLines: boolean
  usesCells: boolean
}

const headingOpeners = wordList(HEADING_OPENERS)
const dishParts = wordList(withPlurals(DISH_PARTS))
const LONGEST_HEADING = 7
const LONGEST_INGREDIENT = 9
const GROUP_SIZE = 4

const isInCapitals = ({ source }: PageLine) =>
  /\p{Lu}{3}/u.test(source) && !/\p{Ll}/u.test(source.replace(/\(.*/, ""))
const startsLow = ({ tokens }: PageLine) =>
  /^\p{Ll}/u.test(tokens[0]?.text ?? "")

export function styleOf(lines: ReadLine[]): PageStyle {
  const sure = lines.filter(({ hasAmount }) => hasAmount)
  const most = (test: (line: ReadLine) => unknown, share = 0.5) =>
    sure.filter(test).length > sure.length * share
  return {
    isMostlyAmounts:
      sure.length * 2 >= lines.filter(({ kind }) => kind === "text").length,
    usesBullets: most(({ bullet }) => bullet, 0.7),
    usesCapitals: most(isInCapitals),
    usesBlankLines: most(({ followsBlank }) => followsBlank),
    usesCells: most(({ isFromCells }) => isFromCells),
  }
}

/** "For the sauce", unlike "for frying" under "oil". */
const opensHeading = (line: PageLine) =>
  headingOpeners.end(line.tokens, 0) > 0 &&
  (!startsLow(line) ||
    /^(?:the|de|het|la|le|den|die|das)$/.test(line.tokens[1]?.key ?? ""))

/** Whether the line goes on from the one above: "thinly sliced", "(optional)". */
export function isNoteLine(
  line: ReadLine,
  above: ReadLine,
  style: PageStyle,
  catalog: Catalog
) {
  const { tokens, bullet } = line
  if (line.kind === "opening" || line.kind === "closing" || !tokens.length)
    return false
  if (opensHeading(line) || tokens.at(-1)?.key === ":") return false
  if (line.kind === "amount") return false
  if (bullet && style.usesBullets) return false
  if (line.kind === "noise")
    return (
      /^(?:\(|or |for |to )/.test(line.source) && !/\d ?x/i.test(line.source)
    )
  if (isRemark(tokens))
    return !line.hasAmount || tokens[0]?.kind !== "number"
      ? !isDishPart(line) || startsLow(line)
      : false
  if (line.hasAmount) return false
  const isAside = above.isFromCells || (style.usesBullets && above.bullet)
  return (
    !!isAside &&
    startsLow(line) &&
    !line.followsBlank &&
    !startsLowName(above) &&
    !namesGoods(textOf(tokens), catalog)
  )
}

const startsLowName = ({ readings, isFromCells }: ReadLine) =>
  isFromCells && /^\p{Ll}/u.test(readings[0]?.name ?? "")

function isDishPart({ tokens }: PageLine) {
  const words = wordsOf(tokens.filter(({ kind }) => kind !== "bracket"))
  return dishParts.skip(words, words[0]?.key === "the" ? 1 : 0) === words.length
}

function endsInDishPart({ tokens }: PageLine) {
  const words = tokens.filter(({ kind }) => kind === "word")
  return [1, 2].some(
    (count) => dishParts.end(words, words.length - count) === words.length
  )
}

/** "Chicken", above "2 chicken breasts". */
function isNamedBelow(line: ReadLine, below: ReadLine[]) {
  const stems = stemsOf(textOf(line.tokens))
  return below.slice(0, 1).some(({ readings }) => {
    const others = stemsOf(readings[0]?.name ?? "")
    return stems.every((stem) => others.includes(stem))
  })
}

const isProse = ({ readings, tokens }: ReadLine) =>
  readings.length === 1 &&
  tokenCount(readings[0]?.name ?? "") >
    LONGEST_INGREDIENT - (/[.!?]$/.test(tokens.at(-1)?.text ?? "") ? 4 : 0)

const tokenCount = (text: string) => text.split(" ").length

/** Whether a line with no amount is something other than an ingredient. */
export function isHeading(
  lines: ReadLine[],
  at: number,
  style: PageStyle,
  catalog: Catalog
) {
  const line = lines[at] as ReadLine
  const { tokens, bullet } = line
  if (tokens.at(-1)?.key === ":" || isProse(line)) return true
  if (opensHeading(line) && !tokens.some(({ key }) => key === ":")) return true
  const below = lines
    .slice(at + 1, at + 1 + GROUP_SIZE)
    .filter(({ kind }) => kind === "text")
  if (!below.length) return false
  if (style.usesBullets) {
    if (bullet) return isDishPart(line) && !namesGoods(textOf(tokens), catalog)
    // A selection often starts after the first bullet.
    if (at > 0) return true
  }
  const text = noteOf(tokens)
  const leadsAmounts =
    style.isMostlyAmounts &&
    below.slice(0, 2).some(({ hasAmount }) => hasAmount)
  if (isDishPart(line)) return leadsAmounts || !namesGoods(text, catalog)
  if (isInCapitals(line) && !style.usesCapitals && leadsAmounts) return true
  if (findExact(text, catalog) || !leadsAmounts || startsLow(line)) return false

  const isBare =
    tokens.length <= LONGEST_HEADING && !line.readings.some(({ note }) => note)
  if (!isBare) return false
  if (
    line.followsBlank &&
    !style.usesBlankLines &&
    !below[0]?.followsBlank &&
    at > 0
  )
    return true
  if (isNamedBelow(line, below)) return true
  if (endsInDishPart(line))
    return !isListedGood(text, catalog) || isFirst(lines, at)
  return isFirst(lines, at) && !namesGoods(text, catalog)
}

const isFirst = (lines: ReadLine[], at: number) =>
  at === 0 || lines[at - 1]?.kind === "opening"
