// Some pages put an ingredient's note on a line of its own.
import { namesGoods } from "../match/known-goods"
import { isRemark } from "../name/asides"
import { isInstruction } from "../name/name-end"
import { hasCapital } from "../tokens/letters"
import { textOf } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import { isDishPart, isListItem, type Page } from "./headings"
import { isMarkedHeading, startsLow, type ReadLine } from "./page-style"

/** Whether the page would have given a name a capital or a bullet. */
const marksNames = (above: ReadLine, { style }: Page) =>
  (above.isFromCells && hasCapital(above.readings[0]?.name[0])) ||
  (style.usesBullets && above.bullet !== "")

/** Whether the line goes on from the one above: "thinly sliced", "(optional)". */
export function isNoteLine(line: ReadLine, above: ReadLine, page: Page) {
  const { tokens, kind, role } = line
  if (isMarkedHeading(line) || role === "heading") return false
  const isBracket = tokens[0]?.kind === "bracket" && tokens.length === 1
  if (isBracket || WORDS.or.has(tokens[0]?.key)) return true
  // "Optional: capers" is an ingredient.
  if (
    kind !== "text" ||
    isListItem(line, page.style) ||
    line.hasAmount ||
    tokens.some(({ key }) => key === ":")
  )
    return false
  if (!startsLow(line)) return isRemark(tokens) && !isDishPart(line)
  return (
    isRemark(tokens) ||
    WORDS.noteLineOpeners.has(tokens[0]?.key) ||
    isInstruction(tokens, page.catalog) ||
    (marksNames(above, page) &&
      !line.followsBlank &&
      !namesGoods(textOf(tokens), page.catalog))
  )
}
