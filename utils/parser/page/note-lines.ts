// Some pages put an ingredient's note on a line of its own.
import { NOTE_LINE_OPENERS, TRIMMINGS } from "@/constants/words/page-words"
import type { Catalog } from "@/types/catalog"
import { namesGoods } from "../match/known-goods"
import { isRemark, preparationEnd } from "../name/asides"
import { looksLikePreparation } from "../name/name-end"
import { hasCapital } from "../tokens/letters"
import { wordList } from "../tokens/phrases"
import { isOneOf, textOf, type Token } from "../tokens/tokens"
import { linkingWords, orWords } from "../tokens/vocabulary"
import { isDishPart, isMarkedHeading, type Page } from "./headings"
import { startsLow, type ReadLine } from "./page-style"

const noteLineOpeners = wordList(NOTE_LINE_OPENERS)
const trimmings = wordList(TRIMMINGS)

/** "Sliced on the diagonal", "stalks chopped", "butterflied". */
function isInstruction(tokens: Token[], catalog: Catalog) {
  const stepEnd = (at: number) =>
    preparationEnd(tokens, at) ||
    (looksLikePreparation(tokens[at], catalog) || isOneOf(tokens[at], "cut")
      ? at + 1
      : 0)
  if (trimmings.has(tokens[0]?.key)) return stepEnd(1) > 0
  const end = stepEnd(0)
  return (
    end > 0 &&
    (end === tokens.length ||
      isOneOf(tokens[end], ",") ||
      linkingWords.has(tokens[end]?.key))
  )
}

/** Whether the page would have given a name a capital or a bullet. */
const marksNames = (above: ReadLine, { style }: Page) =>
  (above.isFromCells && hasCapital(above.readings[0]?.name[0])) ||
  (style.usesBullets && above.bullet !== "")

/** Whether the line goes on from the one above: "thinly sliced", "(optional)". */
export function isNoteLine(line: ReadLine, above: ReadLine, page: Page) {
  const { tokens, kind, bullet } = line
  if (isMarkedHeading(line) || (bullet && page.style.usesBullets)) return false
  const isBracket = tokens[0]?.kind === "bracket" && tokens.length === 1
  if (isBracket || orWords.has(tokens[0]?.key)) return true
  // "Optional: capers" is an ingredient.
  if (
    kind !== "text" ||
    line.hasAmount ||
    tokens.some(({ key }) => key === ":")
  )
    return false
  if (!startsLow(line)) return isRemark(tokens) && !isDishPart(line)
  return (
    isRemark(tokens) ||
    noteLineOpeners.has(tokens[0]?.key) ||
    isInstruction(tokens, page.catalog) ||
    (marksNames(above, page) &&
      !line.followsBlank &&
      !namesGoods(textOf(tokens), page.catalog))
  )
}
