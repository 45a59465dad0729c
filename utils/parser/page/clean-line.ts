import type { Catalog } from "@/types/catalog"
import { plainDigits } from "@/utils/amounts/read-number"
import { tidyName } from "@/utils/text/names"
import { isUnitWord } from "../amount/unit-words"
import { isListedGood } from "../match/known-goods"
import { LETTERS } from "../tokens/letters"

// Joiners stay, since emoji and some scripts need them.
const INVISIBLE = /[\u200e\u200f\u202a-\u202e\u2061-\u2069\ufeff\ufffc]/g
const TICK_BOX = /^(?:[-*] )?\[[ xX]?\]/
const NUMBERING = /^\d{1,3}[.)] (?=\S)/
const CHAT_STAMP =
  /^\[?(?=[\d/., -]{0,16}:\d\d)[\d/.,: -]{10,22}(?:[ap]m)?(?:\]| -) [^:]{1,40}: /i
const MARKDOWN_LINK = /\[([^[\]]*)\](?=\(http)/g
const ADDRESS = /\(?https?:\/\/[^\s)]*\)?|(?:#[a-z]\w* ?){2,}/g
const FRACTION_ENDING = /(?<=\/\d)(?:rd|th)s?\b/g
const GLUED_WORDS = /^([\d ./,-]*\d)([a-zA-Z]{4,30})/
// Anything before the text that cannot open a name, an amount or a note.
const BULLET = new RegExp(
  `^(?:[^${LETTERS}\\d(["“‘'~±$€£.,]|\\.{2,}|\\.(?!\\d)|o (?=\\d))+`,
  "u"
)
const PRICE = /\(? ?(?:[$€£] ?\d[\d.,]{0,8}|\b\d{1,4}[.,]\d\d ?€)\*{0,3} ?\)?/g
const PLURAL_ENDING = /(?<=[a-zA-ZÀ-ž])(?:\((?:e?[snr]?|x|nen)\)|\/e?n\b)/g
const FOOTNOTE = /[*†‡]+(?!\d)|[¹²³]/g
const TIMES = /(?<=\d) ?[×*] ?|×/g
const CELL_SEPARATOR = /[;\t|]|,(?!\d)|(?<!\d),/
const CELL_EDGE = /\||\.{3,}|…/g

type CleanLine = {
  text: string
  /** The bullet or tick box that opened it, "1." for any numbering, or "". */
  bullet: string
}

function splitBullet(line: string): CleanLine {
  if (NUMBERING.test(line)) {
    return { text: line.replace(NUMBERING, ""), bullet: "1." }
  }
  const bullet = TICK_BOX.exec(line)?.[0] ?? BULLET.exec(line)?.[0] ?? ""
  return { text: line.slice(bullet.length), bullet: bullet.trim() }
}

// A price may be the last thing in a longer bracket, which must stay closed.
const withoutPrice = (price: string) =>
  price.startsWith("(") === price.endsWith(")")
    ? " "
    : price.replace(/[^()]/g, "")

/** A spreadsheet row, `250,flour,g` or `"2";"";"eggs"`, as it would be said. */
function spaceCells(line: string, catalog: Catalog) {
  const cells = line
    .split(CELL_SEPARATOR)
    .map((cell) => cell.trim().replace(/^"(.*)"$/, "$1"))
  const numberAt = cells.findIndex((cell) => /^[\d\s.,/]+$/.test(cell))
  if (cells.length !== 3 || numberAt < 0 || /[,;] /.test(line)) return line
  const [first, second = "", third = ""] = cells
  const isUnitLast =
    numberAt === 0 && isUnitWord(third, catalog) && !isUnitWord(second, catalog)
  return (isUnitLast ? [first, third, second] : cells).join(" ")
}

/** "200gflour", from a page that spaces its cells by style alone. */
function spaceUnit(line: string, catalog: Catalog) {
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

/** One line in plain digits, less its bullet, links, prices and footnote marks. */
export function cleanLine(source: string, catalog: Catalog): CleanLine {
  const plain = plainDigits(source.replace(INVISIBLE, ""))
  const { text, bullet } = splitBullet(
    tidyName(spaceCells(plain, catalog))
      .replace(CHAT_STAMP, "")
      .replace(MARKDOWN_LINK, "$1")
      .replace(ADDRESS, "")
  )
  return {
    bullet,
    text: spaceUnit(text, catalog)
      .replace(FRACTION_ENDING, "")
      .replace(PRICE, withoutPrice)
      .replace(PLURAL_ENDING, "")
      .replace(FOOTNOTE, "")
      .replace(TIMES, " x ")
      .replace(CELL_EDGE, " ")
      .replace(/[‐‑]/g, "-")
      .replace(/ +/g, " ")
      .trim(),
  }
}
