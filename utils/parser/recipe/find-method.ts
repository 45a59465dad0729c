// Finds the steps near an ingredient list, and where the page takes over again.
import { isStepMarker, stepNumberOf } from "../page/steps"
import type { Keyed } from "../tokens/phrases"
import { WORDS } from "../tokens/vocabulary"
import type { Layout } from "./find-lists"
import {
  headsSteps,
  isAmount,
  isDated,
  isProse,
  keysOf,
  type SkimmedLine,
} from "./skim"

const HEADING_REACH = 80
const NEXT_STEP_REACH = 30
const MOST_BETWEEN_STEPS = 6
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

/** The method's heading or, failing that, its first step; -1 for neither. */
function methodStart(lines: SkimmedLine[], isPage: boolean) {
  const near = lines.slice(0, HEADING_REACH)
  const heading = near.findIndex(({ sort }, at) =>
    isPage && at ? headsSteps(lines, at) : sort === "method"
  )
  const stepsAbove = near
    .slice(0, heading)
    .filter(({ sort }) => sort === "step")
  if (heading >= 0 && stepsAbove.length < 2) return heading
  if (near[0]?.sort !== "closing") return 0
  return near.findIndex(
    ({ source, sort }, at) =>
      isPage &&
      (sort === "step" ||
        (stepNumberOf(source) === 1 && near.slice(at, at + 3).some(isProse)))
  )
}

/** A label is kept if a step follows it, and what is unsure if it follows a step. */
type Part = "step" | "unsure" | "label" | "aside" | "end"

function partOf(
  line: SkimmedLine,
  isNumbered: boolean,
  goods: Set<string>
): Part {
  const { source, sort, role } = line
  if (sort === "closing") return "end"
  if (sort === "method" || role === "control") return "aside"
  if (isNumbered) return "step"
  const keys = keysOf(source.slice(0, GLANCE))
  const isLong = source.length > SHORTEST_STEP
  const hasStop = /[.!。]\)?$/.test(source)
  const hasTalk = WORDS.talk.isIn(keys) || /[©@#]\D/.test(source)
  const namesGood = rootsOf(keys).some((root) => goods.has(root))
  const isCooking = WORDS.cookingVerbs.isIn(keys) || WORDS.times.isIn(keys)
  if (namesGood && (sort === "step" || (isLong && hasStop && isCooking)))
    return "step"
  if (WORDS.credits.end(keys, 0) && (hasTalk || !hasStop)) return "aside"
  // "Share the rice between bowls" is no button.
  if (WORDS.endings.end(keys, 0) && (hasTalk || !hasStop || !namesGood))
    return "end"
  if (sort === "opening" || (!isLong && (hasTalk || isDated(line))))
    return "end"
  if (sort === "step") return "step"
  // Some pages repeat a step's ingredients below it.
  if (isAmount(line) && !hasStop && namesGood && !isCooking) return "aside"
  if (hasTalk || source.endsWith(":")) return "label"
  if (WORDS.cookingVerbs.end(keys, 0) && sort !== "figure") return "unsure"
  if (isLong || hasStop) return namesGood || isCooking ? "step" : "unsure"
  return sort === "figure" || WORDS.chatter.end(keys, 0) ? "aside" : "label"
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
  /** A label that comes again credits a picture. */
  const labelled = new Map<string, number>()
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
        labels.length >
          (part === "unsure" || (part === "step" && number > 2)
            ? 0
            : MOST_BETWEEN_STEPS))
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
    } else if (part === "label") {
      labels.push(line.source)
      labelled.set(line.source, (labelled.get(line.source) ?? 0) + 1)
    } else if (part === "step" || part === "unsure") {
      for (const label of labels.slice(isPage && !steps.length ? -2 : 0))
        steps.push(label)
      steps.push(line.source)
      labels = []
    }
  }
  return isPage
    ? steps.filter((step) => (labelled.get(step) ?? 0) < 2)
    : steps.concat(labels)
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
