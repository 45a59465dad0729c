// Finds the recipe's ingredients in a copy that may hold a whole page.
import { stepNumberOf } from "../page/steps"
import { WORDS } from "../tokens/vocabulary"
import { runsOf, type Run } from "./runs"
import { tellsServings } from "./servings"
import {
  isAmount,
  isPageHeading,
  isProse,
  keysOf,
  type SkimmedLine,
} from "./skim"

/** One list of ingredients: its lines run from `from` to before `to`. */
export type List = Run & { from: number; to: number }

export type Layout = {
  lines: SkimmedLine[]
  /** Whether the copy holds much besides the recipe. */
  isPage: boolean
  /** Several, where each part of the dish has a list of its own. */
  lists: List[]
}

const MOST_OTHER_LINES = 30
const METHOD_REACH = 60
const CARD_REACH = 25
const MOST_UNCOUNTED = 25
const REPEAT_SHARE = 0.7

const isOpened = ({ heading }: Run) => heading?.sort === "opening"

function leadsToMethod({ last }: Run, lines: SkimmedLine[]) {
  const next = lines
    .slice(last, last + METHOD_REACH)
    .find(({ sort }) => sort === "method" || sort === "step")
  return next !== undefined
}

/** A list is printed again for other screens, and in part under each step. */
function repeats(run: Run, earlier: Set<string>, lines: SkimmedLine[]) {
  const own = amountsOf(run, lines)
  return (
    own.filter((key) => earlier.has(key)).length >= own.length * REPEAT_SHARE
  )
}

const amountsOf = ({ first, last }: Run, lines: SkimmedLine[]) =>
  lines
    .slice(first, last + 1)
    .filter(isAmount)
    .map(({ source }) => openingOf(source))

/** The first words of an ingredient, by which it is known when it comes again. */
export const openingOf = (source: string) =>
  keysOf(source.slice(0, 40))
    .slice(0, 4)
    .map(({ key }) => key)
    .join(" ")

/** Whether a run lists the next part of the same dish. */
function goesOn(
  before: Run,
  run: Run,
  { lines, isPage }: Omit<Layout, "lists">
) {
  // A title may open like a count: "3 spice buns".
  if (!isOpened(before) && (before.heading || before.size < (isPage ? 2 : 1)))
    return false
  if (!isPage)
    return isOpened(run) || (run.size >= 2 && run.heading?.sort !== "closing")
  const between = lines.slice(before.last + 1, run.heading?.at)
  return (
    isOpened(run) &&
    between.length < CARD_REACH &&
    !between.some(({ sort }) => sort === "closing" || sort === "figure")
  )
}

/** The runs of each recipe that the copy may hold. */
function recipesOf(copy: Omit<Layout, "lists">) {
  const recipes: Run[][] = []
  let listed = new Set<string>()
  for (const run of runsOf(copy.lines, copy.isPage)) {
    const parts = recipes.at(-1)
    const before = parts?.at(-1)
    if (
      parts?.[0] &&
      before &&
      goesOn({ ...parts[0], last: before.last }, run, copy)
    ) {
      for (const key of amountsOf(before, copy.lines)) listed.add(key)
      if (!repeats(run, listed, copy.lines)) {
        parts.push(run)
        continue
      }
    }
    recipes.push([run])
    listed = new Set()
  }
  return recipes
}

/** A recipe card has its servings, its heading and its method, however short it is. */
function scoreOf(parts: Run[], lines: SkimmedLine[]) {
  const [run, end] = [parts[0], parts.at(-1)] as [Run, Run]
  const size = parts.reduce((sum, part) => sum + part.size, 0)
  const hasMethod = leadsToMethod(end, lines)
  const isCard =
    isOpened(run) &&
    hasMethod &&
    size >= 1 &&
    lines
      .slice(Math.max(run.first - CARD_REACH, 0), run.first)
      .some(tellsServings)
  if (isCard) return 20 + Math.min(size, 1)
  const frame = isOpened(run) ? 4 : run.heading ? -4 : 0
  return 2 * Math.log2(1 + Math.min(size, 12)) + frame + (hasMethod ? 2 : 0)
}

/** Takes in the lines with no amount above and below a run. */
function listAround(
  run: Run,
  limit: number,
  { lines, isPage }: Omit<Layout, "lists">
): List {
  let from = run.first
  const reach =
    !isPage || isOpened(run) || from < MOST_UNCOUNTED / 2 ? Infinity : 1
  const top = Math.max(run.heading?.at ?? 0, run.first - reach)
  while (
    from > top &&
    (run.heading?.sort !== "method" || lines[from - 1]?.sort === "short")
  )
    from--

  const below = lines.slice(
    run.last + 1,
    isPage ? Math.min(limit, run.last + 1 + MOST_UNCOUNTED) : limit
  )
  const headingAt = below.findIndex(isPageHeading)
  const hasMethodHeading = below[headingAt]?.sort === "method"
  // One long line may still be an ingredient, but two are the method.
  const end = below.findIndex(
    (line, at) =>
      at === headingAt ||
      (!hasMethodHeading &&
        (line.sort === "step" ||
          (isProse(line) &&
            (isPage ||
              below.slice(at + 1, at + 3).some(isProse) ||
              WORDS.cookingVerbs.isIn(keysOf(line.source)))) ||
          (stepNumberOf(line.source) === 1 &&
            below.slice(at, at + 2).some(isProse))))
  )
  return { ...run, from, to: run.last + 1 + (end < 0 ? below.length : end) }
}

export function findLists(lines: SkimmedLine[]): Layout {
  const others = lines.filter((line) => !isAmount(line))
  const isPage =
    others.length > MOST_OTHER_LINES &&
    others.filter((line) => isProse(line) || line.sort === "method").length > 2
  const copy = { lines, isPage }
  let best: Run[] = []
  let bestScore = -Infinity
  for (const parts of recipesOf(copy)) {
    const score = scoreOf(parts, lines)
    if (score > bestScore) [best, bestScore] = [parts, score]
  }
  // A list may have no amounts at all.
  const method = lines.findLastIndex(({ sort }) => sort === "method")
  const at = isPage
    ? lines
        .slice(0, Math.max(method, 0))
        .findLastIndex(({ sort }) => sort === "opening")
    : lines.findIndex(({ sort }) => sort === "opening")
  const isWeak =
    !best[0] ||
    (!isOpened(best[0]) &&
      best[0].size < 2 &&
      (at >= 0
        ? isPage || !!best[0].heading
        : !isPage && !!best[0].heading?.at))
  if (isWeak && (at >= 0 || !isPage)) {
    const start = Math.max(at, 0)
    best = [
      {
        first: start,
        last: start,
        size: 0,
        heading: at < 0 ? null : { sort: "opening", at },
      },
    ]
  }
  const lists: List[] = []
  for (const run of best.reverse())
    lists.push(listAround(run, lists.at(-1)?.from ?? lines.length, copy))
  return { ...copy, lists: lists.reverse() }
}
