import { LIMITS } from "@/constants/limits"
import type { ParsedPaste } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import type { Result } from "@/types/result"
import { fail, succeed } from "@/utils/result"
import { parseLine } from "./parse-line"

const TOO_LONG = `That is too much text. Copy at most ${LIMITS.pasteRows} ingredients or 100,000 characters.`

export function parsePaste(
  text: string,
  catalog: Catalog
): Result<ParsedPaste> {
  if (text.length > LIMITS.pasteLength) return fail(TOO_LONG)
  const paste: ParsedPaste = { rows: [], skipped: [], servings: null }
  for (const line of text.split(/[\r\n]+/)) {
    const source = line.trim()
    if (!source) continue
    const isHeading = /:$|^ingredients$/i.test(source)
    const rows = isHeading ? [] : parseLine(source, catalog)
    if (!rows.length)
      paste.skipped.push({ source, position: paste.rows.length })
    paste.rows.push(...rows)
    if (paste.rows.length > LIMITS.pasteRows) return fail(TOO_LONG)
  }
  return succeed(paste)
}
