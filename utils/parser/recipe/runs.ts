// Amounts stand close together in an ingredient list, but also in a table of
// nutrients, a list of equipment and a reader's comment.
import {
  isAmount,
  isPageHeading,
  isProse,
  type SkimmedLine,
  type Sort,
} from "./skim"

/** Lines with amounts, and what stands around them. */
export type Run = {
  first: number
  last: number
  /** A measured line counts 1, and a counted or a long one less. */
  size: number
  /** The last heading above it, if that is near enough to be its own. */
  heading: { sort: Sort; at: number } | null
}

const WIDEST_GAP = 15
const SENTENCE_WIDTH = 5
const HEADING_REACH = 30
const USUAL_ROW = 100

/** Each "Ingredients" starts a run, since its list may give no amounts. */
export function runsOf(lines: SkimmedLine[], isPage: boolean) {
  const runs: Run[] = []
  let run: Run | null = null
  let heading: Run["heading"] = null
  let gap = 0
  for (const [at, line] of lines.entries()) {
    const { sort, source } = line
    // Tabs named "Ingredients" and "Method" may both come before the list.
    if (run?.size === 0 && !gap && (sort === "method" || sort === "closing"))
      continue
    if (isPageHeading(line)) [heading, run, gap] = [{ sort, at }, null, 0]
    if (!run && (sort === "opening" || isAmount(line)))
      runs.push((run = { first: at, last: at, size: 0, heading }))
    if (run && isAmount(line)) {
      if (!run.size) run.first = at
      run.last = at
      run.size +=
        (sort === "measured" ? 1 : 0.5) * (source.length > USUAL_ROW ? 0.5 : 1)
      gap = 0
    } else if (!isPageHeading(line)) {
      gap += isProse(line) ? SENTENCE_WIDTH : 1
      if (run?.size && sort === "step" && gap > SENTENCE_WIDTH)
        [heading, run] = [{ sort: "method", at }, null]
      if (isPage && gap > (run?.size ? WIDEST_GAP : HEADING_REACH))
        [heading, run] = [null, null]
    }
  }
  return runs
}
