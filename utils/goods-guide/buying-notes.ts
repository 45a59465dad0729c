import { GOODS } from "@/constants/goods"
import {
  AISLE_OPENERS,
  AISLE_WORDS,
  BRANDS,
  KITCHEN_WORDS,
  QUALITIES,
  SPECIAL_KINDS,
} from "@/constants/goods/words"
import { listOf } from "@/constants/words"
import { remembering } from "@/utils/text/remember"
import { isIn, phrasesOf, remarksOf, textOfWords, wordsOf } from "./words"

// A row of the list has room for a few words, and the line's sheet has the rest.
const NOTE_START = 300
const MOST_WORDS = 7

const KITCHEN = [listOf("preparations"), KITCHEN_WORDS].join(",")
const AISLE = [
  ...new Set(GOODS.map(({ varieties }) => varieties)),
  listOf("sizes"),
  QUALITIES,
  SPECIAL_KINDS,
  BRANDS,
  AISLE_WORDS,
].join(",")

function roleOf(key: string) {
  if (isIn(AISLE_OPENERS, key)) return "opener"
  if (isIn(KITCHEN, key)) return "kitchen"
  return isIn(AISLE, key) || /^\d+%$/.test(key) ? "aisle" : undefined
}

const forTheAisle = remembering((remark) => {
  const words = wordsOf(remark)
  if (words.some(({ key }) => key === "optional")) return "optional"
  if (words.length > MOST_WORDS || /[\d¼-¾⅐-⅞](?![\d%])/.test(remark)) return ""
  // The stem of an egg's "whites" is that of a "white" onion.
  if (/^whites$/i.test(remark)) return ""
  const phrases = phrasesOf(words, roleOf)
  const roles = phrases.map(({ role }) => role)
  if (roles[0] === "opener")
    return roles.length > 1 && !roles.includes("kitchen") ? remark : ""
  const end = roles.findIndex((role) => role !== "aisle" && role !== "opener")
  if (end < 0) return remark
  // "Large ripe mashed" has something for the aisle, and "large dice" has not.
  const rest = phrases.slice(end).flatMap((phrase) => phrase.words)
  return rest.every(({ text }) => /(?:ed|ly)$/i.test(text)) &&
    roles[end - 1] === "aisle"
    ? textOfWords(words.slice(0, -rest.length))
    : ""
})

/** The remarks of a note that matter in the shop: size, ripeness, variety, alternatives. */
export const buyingNotes = (note: string) => [
  ...new Set(
    remarksOf(note.slice(0, NOTE_START)).map(forTheAisle).filter(Boolean)
  ),
]
