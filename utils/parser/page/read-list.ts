// Reads the lines of one list closely. Each ends up in a row, as a section, or skipped.
import { LIMITS } from "@/constants/limits"
import type { ParsedRow, SkippedLine } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import { readGoods } from "../name/split-goods"
import { rowOf } from "../parse-line"
import { areControls, isAmount, keysOf, type SkimmedLine } from "../recipe/skim"
import { hasLetter } from "../tokens/letters"
import { joinNotes, noteOf } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import { isHeading, isListItem, type Page } from "./headings"
import { joinCells } from "./join-cells"
import { joinWrapped } from "./join-wrapped"
import { isNoteLine } from "./note-lines"
import { headsIngredients, pageLinesOf, type PageLine } from "./page-lines"
import { styleOf, type ReadLine } from "./page-style"

const LONGEST_SECTION = 14

function readLine(line: PageLine, catalog: Catalog): ReadLine {
  const readings =
    line.kind === "noise"
      ? []
      : readGoods(line.tokens, catalog).filter(({ name }) => name)
  return {
    ...line,
    readings,
    hasAmount: readings.some(({ amountText }) => amountText),
  }
}

/** Whether a line that gives no row may name the group below it. */
function namesSection(line: ReadLine) {
  const { tokens, kind, role } = line
  if (
    tokens.length > LONGEST_SECTION ||
    role === "control" ||
    /[.!?]$/.test(line.source)
  )
    return false
  if (kind === "text") return !WORDS.bylines.end(tokens, 0)
  const isPlainOpening =
    line.sort === "opening" && areControls(keysOf(line.source))
  return (
    !tokens.some(({ numeral }) => numeral) &&
    !isPlainOpening &&
    !WORDS.chatter.end(tokens, 0) &&
    (headsIngredients(tokens)
      ? line.sort !== "figure"
      : WORDS.headingOpeners.end(tokens, 0) > 0)
  )
}

/** Below a page's last amount, whether the site has taken over again. */
const endsList = (line: ReadLine, { style }: Page) =>
  !isListItem(line, style) &&
  hasLetter(line.source) &&
  (line.kind === "noise"
    ? !namesSection(line)
    : WORDS.endings.end(line.tokens, 0) > 0 || /[?!]$/.test(line.source))

export function readList(
  copied: SkimmedLine[],
  isPage: boolean,
  catalog: Catalog
) {
  const lines = joinCells(
    joinWrapped(pageLinesOf(copied, catalog), catalog),
    catalog
  ).map((line) => readLine(line, catalog))
  const page = { lines, style: styleOf(lines, catalog), catalog }
  const lastAmount = lines.findLastIndex(
    (line) => line.hasAmount && (isAmount(line) || line.isFromCells)
  )
  const rows: ParsedRow[] = []
  const skipped: SkippedLine[] = []
  let above: ReadLine | null = null
  let heading: ReadLine | null = null
  let section = ""
  let isOver = false
  for (const [at, line] of lines.entries()) {
    const { source, readings } = line
    const last = rows.at(-1)
    if (above && last && isNoteLine(line, above, page)) {
      last.source += `\n${source}`
      last.note = joinNotes([last.note, noteOf(line.tokens)])
      continue
    }
    isOver ||=
      isPage && at > lastAmount && rows.length > 0 && endsList(line, page)
    if (isOver || !readings.length || isHeading(at, page)) {
      skipped.push({ source, position: rows.length })
      if (namesSection(line)) heading = line
      above = null
      continue
    }
    if (heading) {
      const title = heading.source
      section = noteOf(heading.tokens).slice(0, LIMITS.nameLength)
      skipped.splice(
        skipped.findLastIndex((one) => one.source === title),
        1
      )
      heading = null
    }
    for (const reading of readings) rows.push(rowOf(reading, source, section))
    above = line
  }
  return { rows, skipped }
}
