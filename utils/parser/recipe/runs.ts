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

export function runsOf(lines: SkimmedLine[], isPage: boolean) {
  const runs: Run[] = []
  let run: Run | null = null
  let heading: Run["heading"] = null
  let gap = 0
  lines.forEach((line, at) => {
    if (isPageHeading(line)) {
      // Tabs named "Ingredients" and "Method" may both come before the list.
      const isTab = !run && heading?.sort === "opening" && gap === 0
      if (!isTab || line.sort === "opening") heading = { sort: line.sort, at }
      run = null
      gap = 0
    } else if (isAmount(line)) {
      if (!run) runs.push((run = { first: at, last: at, size: 0, heading }))
      run.last = at
      run.size +=
        (line.sort === "measured" ? 1 : 0.5) *
        (line.source.length > USUAL_ROW ? 0.5 : 1)
      gap = 0
    } else {
      gap += isProse(line) ? SENTENCE_WIDTH : 1
      const isSecondStep = line.sort === "step" && gap > SENTENCE_WIDTH
      if (run && isSecondStep) heading = { sort: "method", at }
      else if (isPage && gap > (run ? WIDEST_GAP : HEADING_REACH))
        heading = null
      else return
      run = null
    }
  })
  return runs
}
