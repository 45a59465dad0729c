// Tables and flex layouts reach the clipboard with each cell on its own line.
import type { Catalog } from "@/types/catalog"
import { cleanLine } from "./clean-line"
import { readAmount } from "./leading-amount"
import { isServingsLabel, type PageLine } from "./page-lines"
import { textOf, tokenise } from "./tokens"
import { readUnit } from "./unit-words"
import { unitsAlsoGoods } from "./vocabulary"

const MOST_CELLS = 5

export function joinLines(
  first: PageLine,
  second: PageLine,
  separator: string
): PageLine {
  const text = textOf(first.tokens) + separator + textOf(second.tokens)
  return {
    ...first,
    source: `${first.source}\n${second.source}`,
    tokens: tokenise(cleanLine(text).text),
  }
}

const isUnitAlone = ({ tokens }: PageLine, catalog: Catalog) =>
  readUnit(tokens, 0, catalog)?.end === tokens.length

/** Whether a cell is the next part of an amount: "1", "½", "(14 oz)", "cans". */
function continuesAmount(amount: PageLine, next: PageLine, catalog: Catalog) {
  const [token] = next.tokens
  if (isUnitAlone(next, catalog)) return true
  if (next.tokens.length === 1 && token?.kind === "bracket")
    return /\d/.test(token.text)
  const isWhole =
    amount.tokens.length === 1 && /^\d+$/.test(amount.tokens[0]?.text ?? "")
  return next.kind === "amount" && isWhole && /^\d\/\d$/.test(token?.text ?? "")
}

/** Joins the cells of each amount, and sets aside the number of servings. */
function joinAmounts(lines: PageLine[], catalog: Catalog) {
  const joined: PageLine[] = []
  let cells = 0
  for (const line of lines) {
    const last = joined.at(-1)
    const isNumber = (one: PageLine) =>
      one.kind === "amount" &&
      one.tokens.every((token) => token.kind !== "word")
    const isServings =
      last &&
      ((isServingsLabel(last) && isNumber(line)) ||
        (isNumber(last) && isServingsLabel(line) && line.tokens.length === 1))
    if (last && isServings) {
      joined[joined.length - 1] = {
        ...joinLines(last, line, " "),
        kind: "noise",
      }
    } else if (
      last?.kind === "amount" &&
      cells < MOST_CELLS &&
      continuesAmount(last, line, catalog)
    ) {
      joined[joined.length - 1] = joinLines(last, line, " ")
      cells++
    } else {
      joined.push(line)
      cells = 1
    }
  }
  return joined
}

/** Whether a line can be the name for a lone amount. */
function takesAmount(
  amount: PageLine,
  line: PageLine | undefined,
  catalog: Catalog
) {
  if (line?.kind !== "text" || line.tokens.at(-1)?.key === ":") return false
  const own =
    line.tokens[0]?.kind === "number"
      ? readAmount(line.tokens, 0, catalog)
      : null
  // "2" may count "400 g cans", but not "200 g flour".
  return !own || (amount.tokens.length === 1 && own.packId !== undefined)
}

/** Whether the page puts each amount below its name. */
function amountsComeLast(lines: PageLine[], catalog: Catalog) {
  const content = lines.filter(
    ({ kind }) => kind === "amount" || kind === "text"
  )
  const fits = (step: number) =>
    content.filter(
      (line, at) =>
        line.kind === "amount" && takesAmount(line, content[at + step], catalog)
    ).length
  return fits(-1) > fits(1)
}

/** "4 cloves" is a whole ingredient, unless the page splits its other lines too. */
function asGoodsUnlessSplit(lines: PageLine[]) {
  const mayBeGoods = ({ kind, tokens }: PageLine) =>
    kind === "amount" && tokens.some(({ key }) => unitsAlsoGoods.has(key))
  const isSplit = lines.some(
    (line) => line.kind === "amount" && !mayBeGoods(line)
  )
  return lines.map((line, at): PageLine => {
    const next = lines[at + 1]
    const isCell = next && (isSplit || next.tokens[0]?.key === "garlic")
    return mayBeGoods(line) && !isCell ? { ...line, kind: "text" } : line
  })
}

/** Gives each lone amount to its name. One that finds none stays an "amount". */
export function joinCells(all: PageLine[], catalog: Catalog): PageLine[] {
  const lines = asGoodsUnlessSplit(joinAmounts(all, catalog))
  const namesFirst = amountsComeLast(lines, catalog)
  const joined: PageLine[] = []
  for (let at = 0; at < lines.length; at++) {
    const [line, next] = [lines[at] as PageLine, lines[at + 1]]
    const [amount, name] = namesFirst ? [next, line] : [line, next]
    if (
      next &&
      name &&
      amount?.kind === "amount" &&
      takesAmount(amount, name, catalog)
    ) {
      const { tokens } = joinLines(amount, name, " ")
      const source = `${line.source}\n${next.source}`
      joined.push({ ...line, kind: "text", source, tokens, isFromCells: true })
      at++
    } else joined.push(line)
  }
  return joined
}
