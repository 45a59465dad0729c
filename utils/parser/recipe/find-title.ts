// A page's title stands above its byline, names what is cooked, and is often said twice.
import { foldLetters } from "@/utils/text/names"
import { hasCapital, hasLetter, hasLowerCase } from "../tokens/letters"
import { WORDS } from "../tokens/vocabulary"
import type { Layout } from "./find-lists"
import { rootsOf } from "./find-method"
import { tellsServings } from "./servings"
import { isDated, isProse, keysOf, type SkimmedLine } from "./skim"

const TITLE_REACH = 400
const CARD_REACH = 40
const CUE_REACH = 4
const LONGEST_TITLE = 100
const LONGEST_BYLINE = 16
const LEAST_SCORE = 3
const GLANCE = 300
const TRAIL = /[»›→|]| [>/] |[/:?.,]$|https?:/
const STARS = /[★☆⭐]|^\(?[0-5][.,]\d/

/** Whether the line tells who wrote the recipe, how good it is or how long it takes. */
function isCue(line: SkimmedLine) {
  const { source, sort } = line
  if (WORDS.bylines.end(keysOf(source.slice(0, LONGEST_BYLINE)), 0)) return true
  if (
    isProse(line) ||
    /^[$€£][\d.,]+$/.test(source) ||
    !/[\d★☆⭐]/.test(source)
  )
    return false
  return (
    sort === "figure" ||
    isDated(line) ||
    STARS.test(source) ||
    tellsServings(line) ||
    (sort === "counted" && WORDS.times.isIn(keysOf(source).slice(1, 2))) ||
    WORDS.talk.closes(keysOf(source))
  )
}

export const mayBeTitle = ({ source, sort, role }: SkimmedLine) =>
  (role === "title" ||
    ["short", "counted", "step"].includes(sort) ||
    (sort === "method" && source.split(" ").length > 3)) &&
  role !== "control" &&
  role !== "item" &&
  source.length <= LONGEST_TITLE &&
  hasLetter(source) &&
  !TRAIL.test(source) &&
  !WORDS.notTitles.end(keysOf(source), 0)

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
    const isPlaced =
      !isPage ||
      cue >= 0 ||
      leadsStory ||
      above.length - at <= CUE_REACH ||
      line.role === "title"
    if (!isPlaced || !mayBeTitle(line)) return 0
    const keys = keysOf(line.source)
    const roots = rootsOf(keys)
    const told = roots.filter(
      (root) => recipe.has(root) || story.includes(root)
    )
    const text = texts[at] ?? ""
    const echoes =
      keys.length > 1 && (told.length || cue === 0)
        ? new Set(texts.filter((one, i) => i !== at && one.includes(text))).size
        : 0
    const endsTrail = texts
      .slice(Math.max(at - CUE_REACH, 0), at)
      .some((one) => one.endsWith(text))
    // The card's own title lacks what the page's adds for search engines.
    const headsCard =
      above.length - at <= CARD_REACH && (cue >= 0 || leadsStory)
    const signs: [holds: unknown, weight: number][] = [
      [line.role === "title", 5],
      [line.role === "heading", 1],
      [!isPage && !at, 3],
      [cue >= 0, 3 - cue / 2],
      [leadsStory, 0.5],
      [true, Math.min(echoes, 2) + at / above.length],
      [echoes && endsTrail, 2],
      [headsCard && (echoes || told.length >= Math.max(roots.length, 2)), 3],
      [true, Math.min(roots.filter((root) => recipe.has(root)).length, 4) / 2],
      [told.length, (2 * told.length) / roots.length],
      [roots.length > 1, 1],
      [!hasCapital(line.source), -0.5],
      [!echoes && (cues[at] || line.sort !== "short"), -3],
      [WORDS.talk.isIn(keys.slice(0, -1)) || WORDS.chatter.end(keys, 0), -2],
    ]
    return signs.reduce(
      (sum, [holds, weight]) => (holds ? sum + weight : sum),
      0
    )
  }

  const scores = above.map(scoreOf)
  const best = Math.max(...scores)
  if (best < (isPage ? LEAST_SCORE : LEAST_SCORE / 2)) return undefined
  const spellings = above.filter(
    (_, at) => texts[at] === texts[scores.indexOf(best)]
  )
  return (
    spellings.find(
      ({ source }) => hasCapital(source) && hasLowerCase(source)
    ) ?? spellings[0]
  )
}
