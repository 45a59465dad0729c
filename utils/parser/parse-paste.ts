import { LIMITS } from "@/constants/limits"
import type { Copy, ParsedPaste } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import type { Result } from "@/types/result"
import { fail, succeed } from "@/utils/result"
import { joinNotes } from "./name/read-row"
import { readGoods } from "./name/split-goods"
import { isHeading } from "./page/headings"
import { joinCells } from "./page/join-cells"
import { isNoteLine } from "./page/note-lines"
import { pageLinesOf, splitLines, type PageLine } from "./page/page-lines"
import { styleOf, type ReadLine } from "./page/page-style"
import { servingsIn } from "./page/servings"
import { readSteps } from "./page/steps"
import { rowOf } from "./parse-line"
import { noteOf } from "./tokens/tokens"

/** A page may give each ingredient a line for its bullet, number, unit, name and note. */
const MOST_LINES = 6 * LIMITS.pasteRows

const tooMuch = () =>
  fail(
    `That is too much text. Copy at most ${LIMITS.pasteRows} ingredients and ${LIMITS.pasteLength.toLocaleString("en")} characters.`
  )

function readLine(line: PageLine, catalog: Catalog): ReadLine {
  const readings =
    line.kind === "text" || line.kind === "amount"
      ? readGoods(line.tokens, catalog).filter(({ name }) => name)
      : []
  const hasAmount = readings.some(({ amountText }) => amountText)
  return { ...line, readings, hasAmount }
}

/** Empties the title above "Ingredients", and all that is under "Method". */
function withinList(lines: ReadLine[]) {
  const firstOpening = lines.findIndex(({ kind }) => kind === "opening")
  const lastOpening = lines.findLastIndex(({ kind }) => kind === "opening")
  const firstAmount = lines.findIndex(({ hasAmount }) => hasAmount)
  // A title may open like a count: "3 ingredient pancakes".
  const amountsAbove = lines
    .slice(0, Math.max(firstOpening, 0))
    .filter(({ hasAmount }) => hasAmount)
  let isOutside =
    firstOpening > 0 &&
    amountsAbove.length <= 1 &&
    !amountsAbove[0]?.readings[0]?.unitId &&
    lines.slice(firstOpening).some(({ hasAmount }) => hasAmount)
  return lines.map((line, at): ReadLine => {
    if (line.kind === "opening") isOutside = false
    // Tabs named "Ingredients" and "Method" may both come before the list.
    if (line.kind === "closing") {
      isOutside ||= at < lastOpening || (firstAmount >= 0 && firstAmount < at)
    }
    return isOutside && line.kind === "text"
      ? { ...line, kind: "noise", readings: [], hasAmount: false }
      : line
  })
}

/** The ingredients in copied text. Each line ends up in a row or is skipped. */
export function parsePaste(
  { text }: Copy,
  catalog: Catalog
): Result<ParsedPaste> {
  if (text.length > LIMITS.pasteLength) return tooMuch()
  const sources = splitLines(text)
  if (sources.filter(Boolean).length > MOST_LINES) return tooMuch()
  const lines = withinList(
    joinCells(pageLinesOf(sources, catalog), catalog).map((line) =>
      readLine(line, catalog)
    )
  )
  const page = { lines, style: styleOf(lines, catalog), catalog }
  const paste: ParsedPaste = {
    rows: [],
    skipped: [],
    servings: null,
    name: "",
    steps: [],
  }
  let section = ""
  const { rows, skipped } = paste
  let above: ReadLine | null = null
  for (const [at, line] of lines.entries()) {
    const { source, readings } = line
    const last = rows.at(-1)
    if (above && last && isNoteLine(line, above, page)) {
      last.source += `\n${source}`
      last.note = joinNotes([last.note, noteOf(line.tokens)])
    } else if (readings.length && (line.hasAmount || !isHeading(at, page))) {
      if (rows.length + readings.length > LIMITS.pasteRows) return tooMuch()
      rows.push(...readings.map((reading) => rowOf(reading, source, section)))
      above = line
    } else {
      skipped.push({ source, position: rows.length })
      paste.servings ??= servingsIn(line.tokens)
      if (line.kind === "text")
        section = noteOf(line.tokens).slice(0, LIMITS.nameLength)
      if (line.kind === "closing" && rows.length && !paste.steps.length)
        paste.steps = readSteps(
          lines
            .slice(at + 1)
            .map(({ source }) => source)
            .join("\n")
        )
      above = null
    }
  }
  return succeed(paste)
}
