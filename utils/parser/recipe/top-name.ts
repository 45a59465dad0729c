import type { ParsedPaste } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import { isDishPart } from "../page/headings"
import { pageLinesOf } from "../page/page-lines"
import { isMarkedHeading } from "../page/page-style"
import { noteOf } from "../tokens/tokens"
import { mayBeTitle } from "./find-title"
import type { SkimmedLine } from "./skim"

/** A list's first line is the recipe's name if it gave no row and heads no part of the dish. */
export function withTopAsName(
  paste: ParsedPaste,
  top: SkimmedLine | undefined,
  catalog: Catalog
): ParsedPaste {
  const { rows, skipped } = paste
  if (!top || !rows.length || !mayBeTitle(top)) return paste
  const [line] = pageLinesOf([top], catalog)
  if (line?.kind !== "text" || isMarkedHeading(line) || isDishPart(line))
    return paste
  const name = noteOf(line.tokens)
  if (skipped[0]?.source === top.source)
    return { ...paste, name, skipped: skipped.slice(1) }
  return rows.every(({ section }) => section === name)
    ? { ...paste, name, rows: rows.map((row) => ({ ...row, section: "" })) }
    : paste
}
