import { LIMITS } from "@/constants/limits"
import type { ParsedPaste } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import type { Result } from "@/types/result"
import { fail, succeed } from "@/utils/result"
import { isHeading, isNoteLine, styleOf, type ReadLine } from "./headings"
import { joinCells } from "./join-cells"
import { pageLinesOf, servingsIn, type PageLine } from "./page-lines"
import { rowOf } from "./parse-line"
import { joinNotes } from "./read-row"
import { readGoods } from "./split-goods"
import { noteOf } from "./tokens"

const TOO_MUCH = `That is too much text. Copy at most ${LIMITS.pasteRows} ingredients and ${LIMITS.pasteLength.toLocaleString("en")} characters.`

function readLine(line: PageLine, catalog: Catalog): ReadLine {
  const readings =
    line.kind === "text"
      ? readGoods(line.tokens, catalog).filter(({ name }) => name)
      : []
  const hasAmount = readings.some((reading) => reading.hasAmount)
  return { ...line, readings, hasAmount }
}

/** Empties the title above "Ingredients", and all that is under "Method". */
function withinList(lines: ReadLine[]) {
  const firstOpening = lines.findIndex(({ kind }) => kind === "opening")
  const lastOpening = lines.findLastIndex(({ kind }) => kind === "opening")
  const firstAmount = lines.findIndex(({ hasAmount }) => hasAmount)
  let isOutside = firstOpening > 0 && firstOpening < firstAmount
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
  text: string,
  catalog: Catalog
): Result<ParsedPaste> {
  if (text.length > LIMITS.pasteLength) return fail(TOO_MUCH)
  const lines = withinList(
    joinCells(pageLinesOf(text, catalog), catalog).map((line) =>
      readLine(line, catalog)
    )
  )
  const style = styleOf(lines)
  const paste: ParsedPaste = { rows: [], skipped: [], servings: null }
  const { rows, skipped } = paste
  let above: ReadLine | null = null
  for (const [at, line] of lines.entries()) {
    const { source, readings } = line
    const last = rows.at(-1)
    if (above && last && isNoteLine(line, above, style, catalog)) {
      last.source += `\n${source}`
      last.note = joinNotes([last.note, noteOf(line.tokens)])
    } else if (
      readings.length &&
      (line.hasAmount || !isHeading(lines, at, style, catalog))
    ) {
      if (rows.length + readings.length > LIMITS.pasteRows)
        return fail(TOO_MUCH)
      rows.push(...readings.map((reading) => rowOf(reading, source)))
      above = line
    } else {
      skipped.push({ source, position: rows.length })
      paste.servings ??= servingsIn(line.tokens)
      above = null
    }
  }
  return succeed(paste)
}
