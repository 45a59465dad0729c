import memoizeOne from "memoize-one"
import { IDLE_WORDS, LIKE_WORDS } from "@/constants/help/search-words"
import type { HelpTopic } from "@/types/help"
import { sumOf } from "@/utils/amounts/pour"
import { stemsOf } from "@/utils/text/names"

type Topics = Record<string, HelpTopic>

// What a word is worth in a control's name, its topic's title and its text.
const WEIGHTS = [3, 2, 1]
const LIKE_WORD_SHARE = 0.8
// A line is shown if it scores this share of the best one.
const CUT_OFF = 0.6

/** Equal for "share", "shared" and "sharing". */
const rootsOf = (text: string) =>
  stemsOf(text).map((stem) => stem.replace(/(?<=...)(?:ing|ed|e)$/, ""))

/** Each topic's summary, which has no `control`, then a line for each control. */
const linesOf = memoizeOne((topics: Topics) =>
  Object.entries(topics).flatMap(([topic, { title, summary, controls }]) =>
    Object.entries({ "": summary, ...controls }).map(([control, text]) => ({
      id: `${topic} ${control}`,
      topic,
      title,
      control,
      text,
      parts: [control || title, control && title, text].map(rootsOf),
    }))
  )
)

/** How well some words answer a typed one: with itself, its like or, while it is half typed, its start. */
function matcherFor(word: string, isLast: boolean) {
  const likes = LIKE_WORDS.map(rootsOf).find((group) => group.includes(word))
  const isLike = (root: string) =>
    likes?.includes(root) ?? (isLast && root.startsWith(word))
  return (roots: string[] = []) =>
    roots.includes(word) ? 1 : roots.some(isLike) ? LIKE_WORD_SHARE : 0
}

/** The lines that answer a question, best first. With no question, each topic's summary. */
export function searchHelp(topics: Topics, typed: string) {
  const lines = linesOf(topics)
  const idle = rootsOf(IDLE_WORDS)
  const words = rootsOf(typed).filter((word) => !idle.includes(word))
  if (words.length === 0) return lines.filter(({ control }) => !control)

  const scoresByWord = words.map((word, at) => {
    const match = matcherFor(word, at === words.length - 1)
    const scores = lines.map(({ parts }) =>
      sumOf(WEIGHTS.map((weight, part) => weight * match(parts[part])))
    )
    const rarity = Math.log(1 + lines.length / scores.filter(Boolean).length)
    // The square root puts a line with each word once above one that repeats a single word.
    return scores.map((score) => score && Math.sqrt(score) * rarity)
  })
  const ranked = lines
    .map((line, at) => ({
      line,
      score: sumOf(scoresByWord.map((scores) => scores[at] ?? 0)),
    }))
    .sort((a, b) => b.score - a.score)
  const least = CUT_OFF * (ranked[0]?.score ?? 0)
  return ranked.filter(({ score }) => score > least).map(({ line }) => line)
}
