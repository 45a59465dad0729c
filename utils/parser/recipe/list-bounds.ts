// A list takes in the lines with no amount above and below its run.
import { isStepMarker } from "../page/steps"
import { WORDS } from "../tokens/vocabulary"
import type { Run } from "./runs"
import { tellsServings } from "./servings"
import { isPageHeading, isProse, keysOf, type SkimmedLine } from "./skim"

/** One list of ingredients: its lines run from `from` to before `to`. */
export type List = Run & { from: number; to: number }

const MOST_ABOVE = 8
const MOST_BELOW = 25
const LOOK_AHEAD = 5

/** With no heading, a list starts below the servings, the times or the introduction. */
function topOf({ first, heading }: Run, lines: SkimmedLine[], isPage: boolean) {
  if (heading?.sort === "opening") {
    const above = lines[heading.at - 1]
    const namesPart =
      above?.sort === "short" &&
      WORDS.headingOpeners.end(keysOf(above.source), 0)
    return namesPart ? heading.at - 1 : heading.at
  }
  const start = isPage || heading ? Math.max(first - MOST_ABOVE, 0) : 0
  const edge = lines
    .slice(start, first)
    .findLastIndex(
      (line) =>
        isProse(line) ||
        isPageHeading(line) ||
        (/\d/.test(line.source) &&
          (line.sort === "figure" || tellsServings(line)))
    )
  return edge < 0 && start > 0 ? first : start + edge + 1
}

const endsInStop = (line?: SkimmedLine) => /[.!]$/.test(line?.source ?? "")

/** Whether the first of these lines opens a method that has no heading. */
function opensSteps(
  [line, ...ahead]: SkimmedLine[],
  rowsHaveStops: boolean
): boolean {
  if (!line || isPageHeading(line)) return false
  if (line.sort === "step") return true
  if (line.source.endsWith(":") || isStepMarker(line.source))
    return opensSteps(ahead, rowsHaveStops)
  const isSentence = (one: SkimmedLine) =>
    isProse(one) || (endsInStop(one) && !rowsHaveStops)
  // One sentence may still be an ingredient, but two are the method.
  return (
    isSentence(line) &&
    (ahead.slice(0, 2).some(isSentence) ||
      (isProse(line) && WORDS.cookingVerbs.isIn(keysOf(line.source))))
  )
}

export function listAround(
  run: Run,
  limit: number,
  lines: SkimmedLine[],
  isPage: boolean
): List {
  const start = run.last + 1
  const below = lines.slice(
    start,
    isPage ? Math.min(limit, start + MOST_BELOW) : limit
  )
  const heading = below.findIndex(isPageHeading)
  const rowsHaveStops =
    endsInStop(lines[run.first]) && endsInStop(lines[run.last])
  const end =
    below[heading]?.sort === "method"
      ? heading
      : below.findIndex(
          (_, at) =>
            at === heading ||
            opensSteps(below.slice(at, at + LOOK_AHEAD), rowsHaveStops)
        )
  return {
    ...run,
    from: topOf(run, lines, isPage),
    to: start + (end < 0 ? below.length : end),
  }
}
