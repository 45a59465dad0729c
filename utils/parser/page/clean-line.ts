import { PACK_UNITS } from "@/constants/words/unit-kinds"
import type { Catalog } from "@/types/catalog"
import { plainDigits } from "@/utils/amounts/read-number"
import { tidyName } from "@/utils/text/names"
import { isUnitWord } from "../amount/unit-words"
import { namesGoods } from "../match/known-goods"
import { keysOf } from "../recipe/skim"
import { LETTERS } from "../tokens/letters"
import { isBreak, isOneOf, textOf, tokenise } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import { orderCells, spaceUnit } from "./cells"

// Joiners stay, since emoji and some scripts need them.
const INVISIBLE = /[\u200e\u200f\u202a-\u202e\u2061-\u2069\ufeff\ufffc]/g
const TICK_BOX = /^(?:[-*] )?\[[ xX]?\]/
const NUMBERING =
  /^(?:\d{1,3}[.)](?:\s+|(?=[A-Za-zÀ-ž]{3}))|[a-z]\) |\d\ufe0f?\u20e3\s*(?=\d))(?=\S)/
const CHAT_STAMP =
  /^\[?(?=[\d/., -]{0,16}:\d\d)[\d/.,:\s-]{4,22}(?:[ap]m)?(?:\]| -) [^:]{1,40}: /i
const MARKDOWN_LINK = /\[\[?([^[\]]*)\](?:\]|(?=\(http))/g
const ADDRESS_OR_TAGS = /\(?https?:\/\/[^\s)]*\)?|(?:#[a-z]\w* ?){2,}|^```\w*$/g
const FRACTION_ENDING = /(?<=\/\d)(?:rd|th)s?\b/g
const STYLED_LETTERS = /[\ufb00-\ufb06]|\ud835[\udc00-\udfff]/g
const BOXED_AMOUNT = /^[[(] ?(\d[\d.,/]{0,5} ?[a-z]{0,4}) ?[\])](?= ?[^\d ])/
// Scanned text has a letter for the digit.
const SCANNED_ONE = /\b[lI](?=\/\d)|^[lI](?=[\dO]+ ?[a-z]| \d\/)|^l(?= \D)/g
const SCANNED_ZEROS = /(?<=^\d{1,3})O{1,3}(?=[\d ]|g\b|ml\b)/
// Anything before the text that cannot open a name, an amount or a note.
const BULLET = new RegExp(
  `^(?:[^${LETTERS}\\d(["“‘'~±$€£.,]|\\.{2,}|\\.(?!\\d)|o (?=\\d))+`,
  "u"
)
const PRICE = /\(? ?(?:[$€£] ?\d[\d.,]{0,8}|\b\d{1,4}[.,]\d\d ?€)\*{0,3} ?\)?/g
const PLURAL_ENDING = /(?<=[a-zA-ZÀ-ž])(?:\((?:e?[snr]?|x|nen)\)|\/e?n\b)/g
const FOOTNOTE = /[*†‡]+(?!\d)|[¹²³]/g
const TIMES = /(?<=\d) ?[×*] ?|×/g
const CELL_EDGE = /\ufe0f?\u20e3|\||\.{3,}|…/g

const BEFORE_NUMBER = /^[^\d(]{3,60}(?=\d)/
const LONGEST_REQUEST = 16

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

/** "Hi Sam, could you pick up 2 lemons?" */
function withoutRequest(line: string, catalog: Catalog) {
  const [talk = ""] = BEFORE_NUMBER.exec(line) ?? []
  const isAsked =
    WORDS.wanting.closes(keysOf(talk)) && !namesGoods(talk, catalog)
  const text = isAsked ? line.slice(talk.length) : line
  if (!isAsked && !WORDS.askings.end(keysOf(text.slice(0, LONGEST_REQUEST)), 0))
    return text
  const tokens = tokenise(text).filter((token) => !isOneOf(token, "?", "!"))
  const greeting = WORDS.greetings.end(tokens, 0)
  const isNamed = greeting && isBreak(tokens[greeting + 1])
  let start = isNamed ? greeting + 1 : greeting
  do
    start = WORDS.inRequests.skip(
      tokens,
      start + Number(isBreak(tokens[start]))
    )
  while (isBreak(tokens[start]))
  const end = tokens.findIndex(
    (_, at) =>
      at > Math.max(start, tokens.length - LONGEST_REQUEST) &&
      WORDS.inRequests.skip(tokens, at) === tokens.length
  )
  // "Hello Panda" asks for nothing.
  return isAsked || start > greeting
    ? textOf(tokens.slice(start, end < 0 ? undefined : end))
    : text
}

/** One line in plain digits, less its bullet, links, prices and footnote marks. */
export function cleanLine(source: string, catalog: Catalog): CleanLine {
  const { text, bullet } = splitBullet(
    plainDigits(source.replace(INVISIBLE, ""))
      .replace(STYLED_LETTERS, (letter) => letter.normalize("NFKC"))
      .replace(CHAT_STAMP, "")
      .replace(MARKDOWN_LINK, "$1")
      .replace(ADDRESS_OR_TAGS, "")
      .replace(PLURAL_ENDING, "")
  )
  const said = tidyName(orderCells(text, catalog))
  return {
    bullet,
    text: withoutRequest(spaceUnit(said, catalog), catalog)
      .replace(BOXED_AMOUNT, "$1 ")
      .replace(SCANNED_ONE, "1")
      .replace(/^I(?= (\w+) )/, (letter, word: string) =>
        isUnitWord(word, catalog) && !PACK_UNITS.has(word) ? "1" : letter
      )
      .replace(SCANNED_ZEROS, (letters) => "0".repeat(letters.length))
      .replace(/^(\d) ,(?=\d)/, "$1,")
      .replace(FRACTION_ENDING, "")
      .replace(PRICE, withoutPrice)
      .replace(FOOTNOTE, "")
      .replace(TIMES, " x ")
      .replace(CELL_EDGE, " ")
      .replace(/[‐‑]/g, "-")
      .replace(/ +/g, " ")
      .trim(),
  }
}
