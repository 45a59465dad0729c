// Tables and flex layouts reach the clipboard with each cell on its own line.
import type { Catalog } from "@/types/catalog"
import { readAmount } from "../amount/leading-amount"
import { splitTrailingUnit } from "../amount/trailing-amount"
import { readUnit } from "../amount/unit-words"
import { isListedGood, namesGoods } from "../match/known-goods"
import { textOf } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import { mayBeAmount } from "./cells"
import { isDishPart, isNamedIn } from "./headings"
import { joinLines, type PageLine } from "./page-lines"
import { isMarkedHeading, startsLow } from "./page-style"

const LONGEST_AMOUNT = 8
const MOST_SEASONING = 40

const inOrder = (...cells: PageLine[]) =>
  cells.map(({ tokens }) => textOf(tokens)).join(" ")

const isLoneAmount = ({ kind }: PageLine) => kind === "amount"

const isNumberAlone = ({ kind, tokens }: PageLine) =>
  kind === "amount" && !tokens.some((token) => token.kind === "word")

/** Whether a cell is the next part of an amount: "1", "½", "(14 oz)", "cans". */
function continuesAmount(amount: PageLine, next: PageLine, catalog: Catalog) {
  const [token, ...others] = next.tokens
  if (
    amount.kind !== "amount" ||
    amount.tokens.length > LONGEST_AMOUNT ||
    !token
  )
    return false
  if (readUnit(next.tokens, 0, catalog)?.end === next.tokens.length) return true
  if (token.kind === "bracket") return !others.length && /\d/.test(token.text)
  if (next.kind !== "amount") return false
  // After "1" comes its fraction, and after "1 cup" the same in millilitres.
  return isNumberAlone(amount)
    ? /^\d\/\d$/.test(token.text)
    : !isNumberAlone(next)
}

/** "Servings:", with its number on another line. */
const isServingsLabel = ({ kind, tokens }: PageLine) =>
  kind !== "text" &&
  WORDS.yields.isIn(tokens) &&
  !WORDS.headingOpeners.end(tokens, 0) &&
  !tokens.some(({ numeral }) => numeral)

const areServings = (first: PageLine, second: PageLine) =>
  (isServingsLabel(first) && isNumberAlone(second)) ||
  (isNumberAlone(first) &&
    isServingsLabel(second) &&
    second.tokens.length === 1)

/** Joins the cells of each amount, and sets the number of servings aside. */
function joinAmounts(lines: PageLine[], catalog: Catalog) {
  const joined: PageLine[] = []
  for (const line of lines) {
    const last = joined.at(-1)
    const isNoise = last && areServings(last, line)
    if (last && (isNoise || continuesAmount(last, line, catalog))) {
      const both = joinLines(last, line, inOrder(last, line))
      joined.splice(-1, 1, isNoise ? { ...both, kind: "noise" } : both)
    } else joined.push(line)
  }
  return joined
}

/** "4 cloves" is a whole ingredient and "2 szklanki" an amount only if the other lines are too. */
function settleKinds(lines: PageLine[], catalog: Catalog) {
  const mayBeGoods = ({ kind, tokens }: PageLine) =>
    kind === "amount" && WORDS.unitsAlsoGoods.isIn(tokens)
  const cells = lines.filter(
    (line) => line.kind === "amount" && !mayBeGoods(line)
  )
  const rows = lines.filter(
    ({ kind, tokens }) => kind === "text" && tokens[0]?.numeral
  )
  return lines.map((line, at): PageLine => {
    const [next] = lines[at + 1]?.tokens ?? []
    if (
      cells.length > rows.length &&
      line.kind === "text" &&
      mayBeAmount(textOf(line.tokens), catalog) &&
      next?.kind === "word"
    )
      return { ...line, kind: "amount" }
    const isWhole =
      mayBeGoods(line) &&
      !cells.length &&
      !(next && splitTrailingUnit([next, ...line.tokens.slice(-1)], catalog))
    return isWhole ? { ...line, kind: "text" } : line
  })
}

/** Whether a lone amount belongs to this line. */
function isAmountOf(
  amount: PageLine | undefined,
  line: PageLine | undefined,
  catalog: Catalog
) {
  if (amount?.kind !== "amount" || line?.kind !== "text") return false
  if (isMarkedHeading(line) || (line.role === "item" && amount.role !== "item"))
    return false
  const own =
    line.tokens[0]?.kind === "number"
      ? readAmount(line.tokens, 0, catalog)
      : null
  // "2" may count "400 g cans", but not "200 g flour".
  return !own || (amount.tokens.length === 1 && !!own.size?.unitId)
}

/** Whether the page puts each amount below its name. */
function amountsComeLast(lines: PageLine[], catalog: Catalog) {
  const fits = (step: number) =>
    lines.filter((line, at) => {
      const name = lines[at + step]
      const isOdd =
        isNumberAlone(line) &&
        name?.tokens.length === 1 &&
        WORDS.uncounted.closes(name.tokens)
      return !isOdd && isAmountOf(line, name, catalog)
    }).length
  const lead = fits(-1) - fits(1)
  const last = lines.findLastIndex(isLoneAmount)
  const first = lines.findIndex(isLoneAmount)
  const [top, below] = [lines[first - 1], lines[last + 1]]
  if (lead || !top || !below) return lead > 0
  // A line is left over either way: a heading or salt on top, or salt or a button below.
  const isTopGood =
    isListedGood(inOrder(top), catalog) &&
    startsLow(top) === startsLow(below) &&
    top.shape === below.shape &&
    !isDishPart(top) &&
    !isNamedIn(top, inOrder(lines[first + 1] ?? below)) &&
    !WORDS.seasonings.closes(top.tokens)
  if (isTopGood) return true
  return WORDS.seasonings.end(below.tokens, 0) &&
    WORDS.seasonings.closes(below.tokens)
    ? (lines[last]?.tokens[0]?.numeral?.value ?? 0) > MOST_SEASONING
    : WORDS.controls.end(below.tokens, 0) > 0 &&
        !namesGoods(inOrder(below), catalog)
}

/** Gives each lone amount to its name. One that finds none stays an "amount". */
export function joinCells(cells: PageLine[], catalog: Catalog): PageLine[] {
  if (!cells.some(isLoneAmount)) return cells
  const lines = settleKinds(joinAmounts(cells, catalog), catalog)
  const namesFirst = amountsComeLast(lines, catalog)
  const joined: PageLine[] = []
  for (const line of lines) {
    const last = joined.at(-1)
    const [amount, name] = namesFirst ? [line, last] : [last, line]
    if (
      last &&
      amount &&
      name &&
      !last.isFromCells &&
      isAmountOf(amount, name, catalog)
    ) {
      joined.splice(-1, 1, {
        ...joinLines(last, line, inOrder(amount, name)),
        shape: name.shape,
        kind: "text",
        isFromCells: true,
      })
    } else joined.push(line)
  }
  return joined
}
