import {
  AISLE_OPENERS,
  AISLE_WORDS,
  KITCHEN_WORDS,
  OPPOSITES,
  OPTIONAL,
  QUALITIES,
  TELLING_WORDS,
} from "@/constants/goods/words"
import type { Good } from "@/types/goods"
import { stemKey } from "@/utils/text/names"
import { identifyName } from "./identify-name"
import {
  isAmong,
  isIn,
  phrasesOf,
  remarksOf,
  textOfWords,
  wordsOf,
} from "./words"

// A row of the list has room for a few words, and the line's sheet has the rest.
const NOTE_START = 300
const MOST_REMARKS = 3
const MOST_WORDS = 7
const AMOUNT = /[\d¼-¾⅐-⅞](?![\d%])/

const KINDS = [QUALITIES, TELLING_WORDS, AISLE_WORDS].join(",")

/** A demand holds for a whole line. Any other remark is true of its own need alone. */
type Remark = { text: string; isDemand: boolean }

function roleOf(key: string, good?: Good) {
  if (isIn(AISLE_OPENERS, key)) return "opener"
  if (isAmong("preparations", key) || isIn(KITCHEN_WORDS, key)) return "kitchen"
  if (isAmong("sizes", key)) return "wish"
  if (isIn(KINDS, key) || /^\d+%$/.test(key)) return "kind"
  // One salt does for all, whichever a recipe names.
  if (isIn(good?.varieties, key)) return good?.kept ? "wish" : "kind"
}

function forTheAisle(remark: string, good?: Good): Remark[] {
  const words = wordsOf(remark)
  if (words.some(({ key }) => isIn(OPTIONAL, key)))
    return [{ text: "optional", isDemand: false }]
  if (words.length > MOST_WORDS || AMOUNT.test(remark)) return []
  const phrases = phrasesOf(words, (key) => roleOf(key, good))
  const roles = phrases.map(({ role }) => role)

  if (roles.includes("opener")) {
    const other = textOfWords(words.slice(phrases[0]?.words.length))
    const isChoice =
      roles[0] === "opener"
        ? other && !(good && identifyName(other).good === good)
        : roles.every(Boolean)
    return isChoice && !roles.includes("kitchen")
      ? [{ text: remark, isDemand: false }]
      : []
  }
  // "Large ripe mashed" has something for the aisle, and "large dice" has not.
  const read = phrases.map((one) => ({ ...one, text: textOfWords(one.words) }))
  return read.every(({ role, text }) => role ?? text.endsWith("ly"))
    ? read
        .filter(({ role }) => role === "wish" || role === "kind")
        .map(({ text, role }) => ({ text, isDemand: role === "kind" }))
    : []
}

/**
 * What the notes of a line's needs tell the shopper. A demand such as "ripe"
 * always shows; a size, an alternative or "optional" only if every need has it.
 */
export function buyingNotes(notes: string[], good?: Good) {
  const byNeed = [...new Set(notes)].map((note) =>
    remarksOf(note.slice(0, NOTE_START).toLowerCase()).flatMap((remark) =>
      forTheAisle(remark, good)
    )
  )
  const holds = ({ text, isDemand }: Remark) =>
    isDemand || byNeed.every((need) => need.some((one) => one.text === text))
  const texts = byNeed
    .flat()
    .filter(holds)
    .map(({ text }) => text)
  const spellings = new Map(texts.map((text) => [stemKey(text), text]))
  const both = OPPOSITES.filter((pair) =>
    pair.every((word) => spellings.has(stemKey(word)))
  ).flat()
  for (const word of both) spellings.delete(stemKey(word))
  return [...both.map((word) => `some ${word}`), ...spellings.values()].slice(
    0,
    MOST_REMARKS
  )
}
