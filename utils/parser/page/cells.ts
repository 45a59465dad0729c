// A table row's cells may come in any order, and a page may glue them together.
import type { Catalog } from "@/types/catalog"
import { readAmount } from "../amount/leading-amount"
import { isUnitWord } from "../amount/unit-words"
import { isListedGood, namesGoods } from "../match/known-goods"
import { isRemark } from "../name/asides"
import { hasLetter } from "../tokens/letters"
import {
  foldWords,
  isBreak,
  isOneOf,
  tokenise,
  type Token,
} from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"

const SEPARATOR = /[;|]|,(?!\d)|(?<!\d),/
const GLUED_WORDS = /^([\d ./,-]*\d)([a-zA-Z]{4,30})/
const MOST_CELLS = 10

/** "200 g" or "2 large". */
export function isAmountAlone(tokens: Token[], catalog: Catalog) {
  const amount = readAmount(tokens, 0, catalog)
  if (!amount || isOneOf(tokens.at(-1), "x")) return false
  const rest = tokens.slice(amount.end).filter((token) => !isBreak(token))
  return (
    rest.length <= 2 &&
    isRemark(rest) &&
    !WORDS.from.end(rest, 0) &&
    !WORDS.headingOpeners.end(rest, 0)
  )
}

/** A number and one word that names nothing, which may be a unit that is not known. */
export const mayBeAmount = (text: string, catalog: Catalog) =>
  /^\d[\d .,/-]{0,8} [^ ,]+$/.test(text) && !namesGoods(text, catalog)

/** Parts a line at tabs or bars, or as the spreadsheet row `250,flour,g`. */
function cellsOf(line: string) {
  const cells = line.includes("\t") ? [] : line.split(SEPARATOR)
  const isRow =
    cells.length >= 3 &&
    cells.length <= 4 &&
    !/[,;] /.test(line) &&
    cells.some((cell) => /^"?[\d\s.,/]+"?$/.test(cell))
  return (isRow ? cells : line.split(/\t|\|(?![^(]{0,80}\))/))
    .map((cell) => cell.trim().replace(/^"(.*)"$/, "$1"))
    .filter((cell, at, all) => cell && cell !== all[at - 1])
}

/** A row of cells as it would be said: the amount, the name, then any notes. */
export function orderCells(line: string, catalog: Catalog) {
  const cells = /[\t|]|[,;]\S/.test(line) ? cellsOf(line) : []
  if (cells.length < 2 || cells.length > MOST_CELLS) return line
  const isAmountCell = (cell: string) =>
    /\d/.test(cell) && isAmountAlone(tokenise(cell), catalog)
  const isUnitCell = (cell: string) => isUnitWord(cell, catalog)
  const nameAt = cells.findIndex(
    (cell) =>
      hasLetter(cell) &&
      !isAmountCell(cell) &&
      !isUnitCell(cell) &&
      !WORDS.of.has(foldWords(cell)) &&
      !isRemark(tokenise(cell))
  )
  if (nameAt < 0) return cells.join(" ")
  const [before, name = "", after] = [
    cells.slice(0, nameAt),
    cells[nameAt],
    cells.slice(nameAt + 1),
  ]
  function pull(test: (cell: string) => boolean) {
    const at =
      /^\d/.test(name) || before.some(test) ? -1 : after.findIndex(test)
    return at < 0 ? [] : after.splice(at, 1)
  }
  const said = [
    ...pull(isAmountCell),
    ...before,
    ...pull(isUnitCell),
    name,
  ].join(" ")
  const goesOn = (cell: string) =>
    /^[(,]/.test(cell) ||
    (cell === after[0] &&
      mayBeAmount(said, catalog) &&
      (name === said || namesGoods(cell, catalog))) ||
    isListedGood(`${name} ${cell}`, catalog)
  return said + after.map((cell) => (goesOn(cell) ? " " : ", ") + cell).join("")
}

/** "200gflour", from a page that spaces its cells by style alone. */
export function spaceUnit(line: string, catalog: Catalog) {
  const [, number = "", word] = GLUED_WORDS.exec(line) ?? []
  if (!word || isUnitWord(word, catalog) || isListedGood(word, catalog))
    return line
  for (let cut = word.length - 3; cut > 0; cut--) {
    const [unit, rest] = [word.slice(0, cut), word.slice(cut)]
    const isWord = /^[A-Z][a-z]/.test(rest) || isListedGood(rest, catalog)
    if (isWord && isUnitWord(unit, catalog))
      return `${number} ${unit} ${line.slice(number.length + cut)}`
  }
  return line
}
