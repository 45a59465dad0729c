import { LIMITS } from "@/constants/limits"
import type { Copy, ParsedPaste } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import type { Result } from "@/types/result"
import { fail, succeed } from "@/utils/result"
import { tidyName } from "@/utils/text/names"
import { beforeComments } from "./copy/before-comments"
import type { CopyLine } from "./copy/copy-line"
import { copyLines } from "./copy/copy-lines"
import { readList } from "./page/read-list"
import { readSteps } from "./page/steps"
import { findLists, isFullList } from "./recipe/find-lists"
import { findMethod } from "./recipe/find-method"
import { findTitle } from "./recipe/find-title"
import { findServings } from "./recipe/servings"
import { skim } from "./recipe/skim"
import { withTopAsName } from "./recipe/top-name"

/** A page may give each ingredient a line for its bullet, number, unit, name and note. */
const MOST_LINES = 6 * LIMITS.pasteRows
/** Of a whole page, so many lines above and below the list are shown as skipped. */
const NEAR = 2

const tooMuch = () =>
  fail(
    `That is too much text. Copy one recipe, with at most ${LIMITS.pasteRows} ingredients and ${LIMITS.pasteLength.toLocaleString("en")} characters.`
  )

const joinSources = (lines: CopyLine[]) =>
  lines.map(({ source }) => source).join("\n")

function layoutOfAll(copy: Copy, catalog: Catalog) {
  const lines = copyLines(copy)
  return lines && lines.length <= LIMITS.copyLines
    ? findLists(skim(lines, catalog))
    : null
}

/** Readers' comments are most of a page, and are read only if no recipe comes before them. */
function layoutOf(copy: Copy, catalog: Catalog) {
  const top = beforeComments(copy)
  const layout = top && layoutOfAll(top, catalog)
  return layout?.lists.some(isFullList) && findMethod(layout).length
    ? layout
    : layoutOfAll(copy, catalog)
}

/** The recipe in a copy, be that a few ingredients, a note or a whole page. */
export function parsePaste(copy: Copy, catalog: Catalog): Result<ParsedPaste> {
  const layout = layoutOf(copy, catalog)
  if (!layout) return tooMuch()
  const { lines, lists, isPage } = layout
  const listed = lists.flatMap(({ from, to }) => lines.slice(from, to))
  if (
    listed.length > MOST_LINES ||
    joinSources(listed).length > LIMITS.pasteLength
  )
    return tooMuch()
  const method = findMethod(layout)
  if (method.join("\n").length > LIMITS.pasteLength) return tooMuch()
  const title = findTitle(layout)
  const paste: ParsedPaste = {
    rows: [],
    skipped: [],
    servings: findServings(lines, lists[0]?.first ?? 0),
    name: tidyName(title?.source ?? ""),
    steps: readSteps(method.join("\n")),
  }

  const used = new Set([title?.source, ...method])
  function skip(outside: CopyLine[]) {
    for (const { source } of outside)
      if (!used.has(source))
        paste.skipped.push({ source, position: paste.rows.length })
  }
  let end = 0
  for (const { from, to } of lists) {
    skip(lines.slice(isPage ? Math.max(end, from - NEAR) : end, from))
    const { rows, skipped } = readList(lines.slice(from, to), isPage, catalog)
    if (paste.rows.length + rows.length > LIMITS.pasteRows) return tooMuch()
    for (const { source, position } of skipped)
      paste.skipped.push({ source, position: position + paste.rows.length })
    paste.rows.push(...rows)
    end = to
  }
  skip(lines.slice(end, end + (isPage ? NEAR : MOST_LINES)))
  return succeed(title ? paste : withTopAsName(paste, lines[0], catalog))
}

/** The steps in a copy: the method alone if it holds a whole recipe, or else every line. */
export function parseMethod(copy: Copy, catalog: Catalog): Result<string[]> {
  const layout = layoutOf(copy, catalog)
  if (!layout) return tooMuch()
  const { lines, lists, isPage } = layout
  // Amounts among steps are no list of ingredients.
  const isRecipe = lists.slice(0, 1).some(({ heading, size, last }) => {
    const followsStep = lines.slice(0, last).some(({ sort }) => sort === "step")
    return heading
      ? heading.sort === "opening" && (isPage || !followsStep)
      : size >= 2 && !followsStep
  })
  const text = (isRecipe && findMethod(layout).join("\n")) || joinSources(lines)
  return text.length > LIMITS.pasteLength ? tooMuch() : succeed(readSteps(text))
}

/** A copy's text, which one read as HTML lacks. */
export const plainTextOf = (copy: Copy) =>
  copy.text || joinSources(copyLines(copy) ?? [])
