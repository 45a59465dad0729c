// Finds the steps near an ingredient list, and where the page takes over again.
import { isStepMarker, stepNumberOf } from "../page/steps"
import type { Keyed } from "../tokens/phrases"
import { WORDS } from "../tokens/vocabulary"
import type { Layout } from "./find-lists"
import { isAmount, isProse, keysOf, type SkimmedLine } from "./skim"

const HEADING_REACH = 80
const FIRST_STEP_REACH = 15
const NEXT_STEP_REACH = 30
const MOST_BETWEEN_STEPS = 5
const SHORTEST_STEP = 60
const SHORTEST_STEM = 4
const GLANCE = 400

/** The openings of a text's longer words, which most of their forms share. */
export const rootsOf = (keys: Keyed[]) =>
  keys.flatMap(({ key }) =>
    key.length < SHORTEST_STEM ||
    WORDS.linking.has(key) ||
    WORDS.controls.has(key)
      ? []
      : key.slice(0, SHORTEST_STEM + 1)
  )

const headsSteps = (lines: SkimmedLine[], at: number) =>
  lines[at]?.sort === "method" &&
  lines.slice(at, at + FIRST_STEP_REACH).some(isProse)

/** The method's heading or, failing that, its first sentence; -1 for neither. */
function methodStart(lines: SkimmedLine[], isPage: boolean) {
  const near = lines.slice(0, HEADING_REACH)
  const heading = near.findIndex(({ sort }, at) =>
    isPage ? headsSteps(lines, at) : sort === "method"
  )
  const stepsAbove = near
    .slice(0, heading)
    .filter(({ sort }) => sort === "step")
  if (heading >= 0 && stepsAbove.length < 2) return heading
  let isAside = false
  const first = near.findIndex((line, at) => {
    isAside ||= line.sort === "closing"
    const isFirst =
      stepNumberOf(line.source) === 1 && near.slice(at, at + 3).some(isProse)
    return isAside
      ? isPage && (isFirst || line.sort === "step")
      : isFirst || isProse(line)
  })
  return first
}

type Part = "step" | "unsure" | "label" | "aside" | "end"

function partOf(
  line: SkimmedLine,
  isNumbered: boolean,
  goods: Set<string>
): Part {
  const { source, sort, role } = line
  if (sort === "closing") return "end"
  if (sort === "method" || role === "control") return "aside"
  const keys = keysOf(source.slice(0, GLANCE))
  const isSentence =
    isProse(line) || /[.!。]\)?$/.test(source) || source.length > SHORTEST_STEP
  const hasTalk = WORDS.talk.isIn(keys) || /[©@#]\D/.test(source)
  if (isNumbered && !isAmount(line)) return "step"
  if (WORDS.credits.end(keys, 0) && (hasTalk || !source.endsWith(".")))
    return "aside"
  if (
    WORDS.endings.end(keys, 0) &&
    (hasTalk || !WORDS.articles.has(keys[1]?.key))
  )
    return "end"
  if (sort === "step") return "step"
  if (sort === "opening" || (hasTalk && source.length < SHORTEST_STEP))
    return "end"
  const namesGood = rootsOf(keys).some((root) => goods.has(root))
  // Some pages repeat a step's ingredients below it.
  if (isAmount(line) && !/[.!]$/.test(source) && namesGood) return "aside"
  if (!isSentence)
    return sort === "figure" || WORDS.chatter.end(keys, 0) ? "aside" : "label"
  const isCooking =
    namesGood ||
    isNumbered ||
    WORDS.cookingVerbs.isIn(keys) ||
    WORDS.times.isIn(keys)
  return isCooking && !hasTalk ? "step" : hasTalk ? "label" : "unsure"
}

/** The lines of the method that starts these lines. */
function methodLines(
  lines: SkimmedLine[],
  goods: Set<string>,
  isPage: boolean
) {
  const steps: string[] = []
  /** Kept only if a step follows. */
  let labels: string[] = []
  let number = 0
  let isNumbered = false
  for (let at = 0; at < lines.length; at++) {
    const line = lines[at] as SkimmedLine
    const own = stepNumberOf(line.source)
    if (own === number + 1 || (own === 1 && labels.length < 2))
      [number, isNumbered] = [own, true]
    if (isStepMarker(line.source)) {
      labels.push(line.source)
      continue
    }
    const part = partOf(line, isNumbered, goods)
    const isOver =
      part === "end" ||
      (isPage &&
        !isNumbered &&
        labels.length > (part === "unsure" ? 0 : MOST_BETWEEN_STEPS))
    if (part !== "aside") isNumbered = false
    if (isOver && steps.length) {
      // A tip or a list of tools may stand between numbered steps.
      const ahead = number ? lines.slice(at + 1, at + NEXT_STEP_REACH) : []
      const next = ahead.findIndex(
        ({ source }, i) =>
          stepNumberOf(source) === number + 1 &&
          ahead.slice(i, i + 3).some(isProse)
      )
      if (next < 0) break
      at += next
      labels = []
    } else if (part === "label") labels.push(line.source)
    else if (part === "step" || part === "unsure") {
      for (const label of labels.slice(isPage && !steps.length ? -2 : 0))
        steps.push(label)
      steps.push(line.source)
      labels = []
    }
  }
  const opensWithVerb = (label: string) =>
    WORDS.cookingVerbs.end(keysOf(label), 0) && !WORDS.talk.isIn(keysOf(label))
  return steps.concat(
    isPage ? labels.slice(0, 1).filter(opensWithVerb) : labels
  )
}

/** The steps under each list or, where there are none, above the first. */
export function findMethod({ lines, lists, isPage }: Layout) {
  const goods = new Set(
    lists
      .flatMap(({ from, last }) => lines.slice(from, last + 1))
      .flatMap(({ source }) => rootsOf(keysOf(source.slice(0, SHORTEST_STEP))))
  )
  const below = lists.flatMap(({ to }, at) => {
    const rest = lines.slice(to, lists[at + 1]?.from)
    const start = methodStart(rest, isPage)
    return start < 0 ? [] : methodLines(rest.slice(start), goods, isPage)
  })
  const above = lines.slice(0, lists[0]?.from ?? 0).slice(-HEADING_REACH)
  const start = above.findLastIndex((_, at) => headsSteps(above, at))
  return below.length || start < 0
    ? below
    : methodLines(above.slice(start), goods, isPage)
}
