import { distance } from "fastest-levenshtein"
import type { Catalog } from "@/types/catalog"
import { identifyName, type Identity } from "@/utils/goods-guide/identify-name"
import { groupOfPhrase } from "@/utils/shelf-guide/word-index"
import { stemsOf } from "@/utils/text/names"
import { namesWith } from "./product-index"

const MOST_EDITS = 2
// Short words that differ by a letter are mostly other goods: beef, beer, beet.
const SHORTEST_SLIP = 6
const SHORTEST_WRONG_LETTER = 8

const isRealWord = (stem: string) =>
  stem.endsWith("ed") || !!groupOfPhrase([stem])

const sortedLetters = (word: string) => [...word].sort().join("")

/** One letter left out, added or wrong, or two swapped, inside a long word. */
function isSlip(a: string, b: string) {
  const shortest = Math.min(a.length, b.length)
  if (shortest < SHORTEST_SLIP || a.at(-1) !== b.at(-1)) return false
  if (a[0] !== b[0] || /\d/.test(a + b)) return false
  if (isRealWord(a) && isRealWord(b)) return false
  if (a.length !== b.length) return distance(a, b) === 1
  return distance(a, b) === 1
    ? shortest >= SHORTEST_WRONG_LETTER
    : distance(a, b) === 2 && sortedLetters(a) === sortedLetters(b)
}

const isRespelling = (a: string[], b: string[]) =>
  a.length === b.length &&
  a.every((stem, at) => stem === b[at] || isSlip(stem, b[at] ?? ""))

/** The product whose name differs only by a slip of the finger. */
export function findRespelled({ name, good }: Identity, catalog: Catalog) {
  const stems = stemsOf(name)
  const key = stems.join("")
  const isClose = (other: string) =>
    other !== key &&
    Math.abs(key.length - other.length) <= MOST_EDITS &&
    distance(key, other) <= MOST_EDITS
  return namesWith(`\n${key.charAt(0)}`, catalog, isClose).find(
    ({ text }) =>
      isRespelling(stems, stemsOf(text)) && !(good && identifyName(text).good)
  )?.product
}
