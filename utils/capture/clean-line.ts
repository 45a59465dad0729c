import { plainDigits } from "@/utils/amounts/read-number"
import { tidyName } from "@/utils/text/names"

// Joiners stay, since emoji and some scripts need them.
const INVISIBLE = /[\u200e\u200f\u202a-\u202e\u2061-\u2069\ufeff\ufffc]/g
const TICK_BOX = /^(?:[-*] )?\[[ xX]?\]/
const NUMBERING = /^\d{1,3}[.)] (?=\S)/
// Anything before the text that cannot open a name, an amount or a note.
const BULLET = /^(?:[^\p{L}\p{N}(["“‘'~±$€£.,]|\.(?!\d)|o (?=\d))+/u
const PRICE = /\(? ?(?:[$€£] ?\d[\d.,]{0,8}|\b\d{1,4}[.,]\d\d ?€)\*{0,3} ?\)?/g
const PLURAL_ENDING = /(?<=\p{L})(?:\((?:e?[snr]?|x|nen)\)|\/e?n\b)/gu
const FOOTNOTE = /[*†‡]+(?!\d)|[¹²³]/g
const TIMES = /(?<=\d) ?[×*] ?|×/g
const CELL_SEPARATOR = /;|,(?!\d)|(?<!\d),/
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

/** A spreadsheet row, `250,g,flour` or `"2";"";"eggs"`, with its cells spaced. */
function spaceCells(line: string) {
  const cells = line
    .split(CELL_SEPARATOR)
    .map((cell) => cell.replace(/^"(.*)"$/, "$1"))
  const isRow =
    cells.length === 3 && cells.some((cell) => /^[\d .,/]+$/.test(cell))
  return isRow && !/[,;] /.test(line) ? cells.join(" ").trim() : line
}

/** One line in plain digits, less its bullet, prices and footnote marks. */
export function cleanLine(source: string): CleanLine {
  const { text, bullet } = splitBullet(
    spaceCells(tidyName(plainDigits(source.replace(INVISIBLE, ""))))
  )
  return {
    bullet,
    text: text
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
