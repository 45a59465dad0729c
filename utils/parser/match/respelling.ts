import { distance } from "fastest-levenshtein"
import { groupOfPhrase } from "@/utils/shelf-guide/word-index"
import { stemKey } from "@/utils/text/words"
import { descriptors } from "../tokens/vocabulary"

const MOST_EDITS = 3
// Short words that differ by a letter are mostly other goods: beef, beer, beet.
const SHORTEST_VARIANT = 5
const SHORTEST_SLIP = 6
const SHORTEST_WRONG_LETTER = 8

/** Equal for chili and chilli, yogurt and yoghurt, savory and savoury. */
const soundOf = (stem: string) =>
  stem
    .replace(/([^aeiou\d])\1/g, "$1")
    .replace("gh", "g")
    .replace(/(?<=...)our/, "or")

const isRealWord = (word: string, stem: string) =>
  descriptors.has(word) || word.endsWith("ed") || !!groupOfPhrase([stem])

const sortedLetters = (word: string) => [...word].sort().join("")

/** One letter left out, added or wrong, or two swapped, inside a long word. */
function isSlip(a: string, b: string) {
  const shortest = Math.min(a.length, b.length)
  if (shortest < SHORTEST_SLIP || a.at(-1) !== b.at(-1)) return false
  if (a.length !== b.length) return distance(a, b) === 1
  return distance(a, b) === 1
    ? shortest >= SHORTEST_WRONG_LETTER
    : distance(a, b) === 2 && sortedLetters(a) === sortedLetters(b)
}

/** A quick test that spares most words from being stemmed. */
const isClose = (a: string, b: string) =>
  a[0] === b[0] &&
  (a[1] === b[1] || a[2] === b[2] || a[1] === b[2] || a[2] === b[1]) &&
  Math.abs(a.length - b.length) <= MOST_EDITS &&
  distance(a, b) <= MOST_EDITS

function isWordRespelled(a: string, b: string) {
  if (/\d/.test(a + b)) return false
  const [stemA, stemB] = [stemKey(a), stemKey(b)]
  if (Math.min(stemA.length, stemB.length) < SHORTEST_VARIANT) return false
  if (soundOf(stemA) === soundOf(stemB)) return true
  return isSlip(stemA, stemB) && !(isRealWord(a, stemA) && isRealWord(b, stemB))
}

/** Whether two names of as many words differ only in how one word is spelt. */
export function isRespelling(a: string[], b: string[]) {
  if (!a.every((word, at) => word === b[at] || isClose(word, b[at] ?? "")))
    return false
  const [pair, ...others] = a
    .map((word, at): [string, string] => [word, b[at] ?? ""])
    .filter(([word, other]) => stemKey(word) !== stemKey(other))
  return !!pair && !others.length && isWordRespelled(...pair)
}
