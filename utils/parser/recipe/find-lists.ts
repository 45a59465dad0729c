// Finds the recipe's ingredients in a copy that may hold a whole page.
import { listAround, type List } from "./list-bounds"
import { runsOf, type Run } from "./runs"
import { tellsServings } from "./servings"
import {
  headsSteps,
  isAmount,
  isDated,
  isProse,
  type SkimmedLine,
} from "./skim"

export type Layout = {
  lines: SkimmedLine[]
  /** Whether the copy holds much besides the recipe. */
  isPage: boolean
  /** Several, where each part of the dish has a list of its own. */
  lists: List[]
}

/** The runs of one recipe, and the openings of their lines. */
type Candidate = { first: Run; last: Run; runs: Run[]; listed: Set<string> }

const MOST_OTHER_LINES = 30
const METHOD_REACH = 60
const CARD_REACH = 25
const REPEAT_SHARE = 0.7
const FULL_SIZE = 12
const CARD_SCORE = 20

const isOpened = ({ heading }: Run) => heading?.sort === "opening"

export const isFullList = (run: Run) => isOpened(run) && run.size >= 2

/** Comments have their dates, where a recipe has two at most. */
const isAmongComments = ({ first }: Run, lines: SkimmedLine[], from: number) =>
  lines.slice(Math.max(from, first - METHOD_REACH), first).filter(isDated)
    .length > 2

/** An ingredient is known again by its first words. */
const openingsOf = ({ first, last }: Run, lines: SkimmedLine[]) =>
  lines
    .slice(first, last + 1)
    .filter(isAmount)
    .map(({ source }) => source.replace(/^\W+/, "").slice(0, 14).toLowerCase())

/** Whether a run lists the next part of the same dish. */
function goesOn(
  { first, last }: Candidate,
  run: Run,
  lines: SkimmedLine[],
  isPage: boolean
) {
  // A title may open like a count: "3 spice buns".
  if (!isOpened(first) && (first.heading || first.size < (isPage ? 2 : 1)))
    return false
  if (!isPage)
    return isOpened(run) || (run.size >= 2 && run.heading?.sort !== "closing")
  const between = lines.slice(last.last + 1, run.heading?.at)
  return (
    isOpened(run) &&
    last.size * run.size > 0 &&
    between.length < CARD_REACH &&
    !between.some(({ sort }) => sort === "closing" || sort === "figure")
  )
}

function candidatesOf(lines: SkimmedLine[], isPage: boolean) {
  const candidates: Candidate[] = []
  let recipe: Run | undefined
  for (const run of runsOf(lines, isPage)) {
    if (recipe && isAmongComments(run, lines, recipe.last)) continue
    if (isFullList(run)) recipe ??= run
    const before = candidates.at(-1)
    const openings = openingsOf(run, lines)
    // A list is printed again for other screens, and in part under each step.
    const repeated = openings.filter((opening) => before?.listed.has(opening))
    if (
      before &&
      repeated.length <= openings.length * REPEAT_SHARE &&
      goesOn(before, run, lines, isPage)
    ) {
      before.runs.push((before.last = run))
      for (const opening of openings) before.listed.add(opening)
    } else
      candidates.push({
        first: run,
        last: run,
        runs: [run],
        listed: new Set(openings),
      })
  }
  return candidates
}

/** A menu has "Ingredients" too, but only the recipe has its servings and method around it. */
function scoreOf({ first, last, runs }: Candidate, lines: SkimmedLine[]) {
  const size = runs.reduce((sum, run) => sum + run.size, 0)
  const reach = size < 1 ? CARD_REACH : METHOD_REACH
  const next = lines
    .slice(last.last + 1, last.last + reach)
    .findIndex(
      ({ sort }, at) =>
        sort === "step" ||
        (size < 2 && sort === "opening") ||
        headsSteps(lines, last.last + 1 + at)
    )
  const hasMethod = next >= 0 && lines[last.last + 1 + next]?.sort !== "opening"
  const above = lines.slice(Math.max(first.first - CARD_REACH, 0), first.first)
  if (isOpened(first) && hasMethod && size >= 1 && above.some(tellsServings))
    return CARD_SCORE
  const frame = isOpened(first)
    ? hasMethod || size >= 2
      ? 4
      : 0.5
    : first.heading
      ? -4
      : 0
  return (
    2 * Math.log2(1 + Math.min(size, FULL_SIZE)) + frame + (hasMethod ? 2 : 0)
  )
}

export function findLists(lines: SkimmedLine[]): Layout {
  const isPage =
    lines.filter((line) => !isAmount(line)).length > MOST_OTHER_LINES &&
    lines.filter((line) => isProse(line) || line.sort === "method").length > 1
  // A jotted list has neither a heading nor amounts.
  let best: Run[] = isPage
    ? []
    : [{ first: 0, last: 0, size: 0, heading: null }]
  let bestScore =
    !isPage && lines.slice(0, 2).every(({ sort }) => sort === "short")
      ? 0
      : -Infinity
  for (const candidate of candidatesOf(lines, isPage)) {
    const score = scoreOf(candidate, lines)
    if (score > bestScore) [best, bestScore] = [candidate.runs, score]
  }
  const lists: List[] = []
  for (const run of best.reverse())
    lists.push(
      listAround(run, lists.at(-1)?.from ?? lines.length, lines, isPage)
    )
  return { lines, isPage, lists: lists.reverse() }
}
