import { distance } from "fastest-levenshtein"
import { groupOfPhrase } from "@/utils/shelf-guide/word-index"

// Short words that differ by a letter are mostly other goods: beef, beer, beet.
const SHORTEST_SLIP = 6
const SHORTEST_WRONG_LETTER = 8

const isRealWord = (stem: string) =>
  stem.endsWith("ed") || !!groupOfPhrase([stem])

const sortedLetters = (word: string) => [...word].sort().join("")

/** One letter left out, added or wrong, or two swapped, inside a long word. */
function isOneEditAway(a: string, b: string) {
  const shortest = Math.min(a.length, b.length)
  if (shortest < SHORTEST_SLIP || a.at(-1) !== b.at(-1)) return false
  if (a[0] !== b[0] || /\d/.test(a + b)) return false
  if (a.length !== b.length) return distance(a, b) === 1
  return distance(a, b) === 1
    ? shortest >= SHORTEST_WRONG_LETTER
    : distance(a, b) === 2 && sortedLetters(a) === sortedLetters(b)
}

export const isSlip = (a: string, b: string) =>
  isOneEditAway(a, b) && !(isRealWord(a) && isRealWord(b))
