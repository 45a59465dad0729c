// A page's title stands above its byline, names what is cooked, and is often said twice.
import { hasLetter } from "../tokens/letters"
import { foldLetters } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import type { Layout } from "./find-lists"
import { rootsOf } from "./find-method"
import { isNumber, isProse, keysOf, type SkimmedLine } from "./skim"

const TITLE_REACH = 400
const CUE_REACH = 4
const LONGEST_TITLE = 100
const GLANCE = 300
const TRAIL = /[»›→|]| [>/] |[/:?.,]$|https?:/
const DATE_OR_STARS = /\b20\d\d\b|[★☆⭐]|^\(?[0-5][.,]\d/

/** Whether the line tells who wrote the recipe, how good it is or how long it takes. */
function isCue(line: SkimmedLine) {
  const keys = keysOf(line.source.slice(0, LONGEST_TITLE))
  return (
    WORDS.bylines.end(keys, 0) > 0 ||
    (!isProse(line) &&
      (DATE_OR_STARS.test(line.source) ||
        (keys.some(isNumber) &&
          (WORDS.talk.isIn(keys) ||
            WORDS.times.isIn(keys) ||
            WORDS.servings.isIn(keys)))))
  )
}

export function mayBeTitle(line: SkimmedLine) {
  const { source, sort, role } = line
  const isPlain =
    sort === "short" ||
    sort === "counted" ||
    sort === "step" ||
    (sort === "method" && source.includes(" "))
  return (
    (isPlain || role === "title") &&
    source.length <= LONGEST_TITLE &&
    role !== "control" &&
    role !== "item" &&
    hasLetter(source) &&
    !TRAIL.test(source) &&
    !WORDS.credits.end(keysOf(source), 0) &&
    !WORDS.endings.end(keysOf(source), 0) &&
    !WORDS.bylines.end(keysOf(source), 0)
  )
}

/** The line above the first list that is most like the recipe's title, if any is. */
export function findTitle({ lines, lists, isPage }: Layout) {
  const [list] = lists
  const above = lines.slice(0, list?.from ?? 0).slice(-TITLE_REACH)
  if (!list || !above.length) return undefined
  const cues = above.map(isCue)
  const recipe = new Set(
    lines
      .slice(list.from, list.to)
      .flatMap(({ source }) => rootsOf(keysOf(source.slice(0, LONGEST_TITLE))))
  )
  const texts = above.map(({ source }) => source.slice(0, GLANCE).toLowerCase())
  const story = foldLetters(
    [...above, ...lines.slice(list.to, list.to + 20)]
      .filter(isProse)
      .map(({ source }) => source.slice(0, GLANCE))
      .join(" ")
  )

  function scoreOf(line: SkimmedLine, at: number) {
    const cue = cues.slice(at + 1, at + 1 + CUE_REACH).indexOf(true)
    const leadsStory = above.slice(at + 1, at + CUE_REACH).some(isProse)
    const isNear = above.length - at <= CUE_REACH
    if (
      (isPage && cue < 0 && !leadsStory && !isNear && line.role !== "title") ||
      !mayBeTitle(line)
    )
      return 0
    const keys = keysOf(line.source)
    const roots = rootsOf(keys)
    const share = (test: (root: string) => boolean) =>
      roots.filter(test).length / (roots.length || 1)
    const text = texts[at] ?? ""
    const echoes =
      keys.length > 1
        ? texts.filter((other) => other.includes(text)).length - 1
        : 0
    const isTalk =
      WORDS.talk.isIn(keys.slice(0, -1)) ||
      WORDS.chatter.end(keys, 0) > 0 ||
      (cues[at] && !echoes)
    return (
      (line.role === "title" ? 5 : line.role === "heading" ? 1 : 0) +
      (cue < 0 ? 0 : 3 - cue / 2) +
      (leadsStory ? 0.5 : 0) +
      (roots.some((root) => recipe.has(root)) ? 1.5 : 0) +
      2 * share((root) => recipe.has(root) || story.includes(root)) +
      Math.min(echoes, 2) +
      (roots.length > 1 ? 1 : 0) +
      (isPage ? at / above.length / 2 : at ? 1 : 4) -
      (isTalk ? 2 : 0)
    )
  }

  const scores = above.map(scoreOf)
  const best = Math.max(...scores)
  return best >= 3 ? above[scores.indexOf(best)] : undefined
}
