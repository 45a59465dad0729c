import { LIMITS } from "@/constants/limits"
import { SERVING_WORDS } from "@/constants/words/page-words"
import { readCount } from "../amount/counts"
import { wordList } from "../tokens/phrases"
import { isOneOf, type Token } from "../tokens/tokens"
import { wordsOf, type PageLine } from "./page-lines"

const servingWords = wordList(SERVING_WORDS)

/** "Servings:", with its number on another line. */
export const isServingsLabel = ({ kind, tokens }: PageLine) =>
  kind !== "text" &&
  tokens.some(({ key }) => servingWords.has(key) || key === "yield") &&
  !tokens.some((token) => token.kind === "number")

/** Whether the number at a word counts servings, not calories or a scale. */
function countsServings(words: Token[], at: number, end: number) {
  if (servingWords.has(words[end]?.key)) return true
  const isLabelled =
    servingWords.has(words[at - 1]?.key) && !isOneOf(words[at - 2], "per")
  return isLabelled && !isOneOf(words[end], "x")
}

/**
 * The number in "Serves 4" or "für 4 Portionen". Of "4 to 6" it is 4, which
 * never leaves a family short.
 */
export function servingsIn(tokens: Token[]) {
  const words = wordsOf(tokens)
  for (const [at, word] of words.entries()) {
    const value = word.numeral?.value ?? 0
    const count = value ? readCount(words, at) : null
    const isAllowed =
      Number.isInteger(value) &&
      value >= LIMITS.minServings &&
      value <= LIMITS.maxServings
    if (count && isAllowed && countsServings(words, at, count.end)) return value
  }
  return null
}
