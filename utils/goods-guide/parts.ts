// A part of a good, such as its juice, is named in a row's note.
import { LOOSE_QUALITIES, PART_WORDS } from "@/constants/goods/words"
import { listOf } from "@/constants/words"
import type { Part, RowFacts } from "@/types/goods"
import { identifyName, type Identity } from "./identify-name"
import {
  isIn,
  listWith,
  phrasesOf,
  remarksOf,
  textOfWords,
  wordsOf,
} from "./words"

const NOTE_START = 200
const BESIDE_A_PART = [
  listOf("preparations", "manners", "sizes"),
  LOOSE_QUALITIES,
  "and, only, of, the, fresh",
].join(",")

function partsOfRemark(remark: string) {
  // "Cooked and drained" is a step, and its amount is of the raw good.
  if (/^cooked and drained/i.test(remark)) return []
  const roles = phrasesOf(
    wordsOf(remark),
    (key) => listWith(PART_WORDS, key) ?? isIn(BESIDE_A_PART, key)
  ).map(({ role }) => role)
  return roles.every(Boolean)
    ? roles.filter((role) => typeof role === "string")
    : []
}

/** The parts that a note's amount is of: "zest and juice", but not "cooked until soft". */
export const partsIn = (note: string): Part[] => [
  ...new Set(remarksOf(note.slice(0, NOTE_START)).flatMap(partsOfRemark)),
]

/** The whole good that a name is a part of, with the part as its first remark. */
export function identifyPart(
  name: string,
  remarks: string[]
): Identity | undefined {
  const phrases = phrasesOf(wordsOf(name), (key) => listWith(PART_WORDS, key))
  // Only "cooked" comes first, so "white eggs" are whole.
  const named = phrases.filter(({ role }, at) =>
    role === "white" ? at > 0 && at === phrases.length - 1 : role
  )
  if (named.length === 0) return undefined
  const rest = phrases
    .flatMap((phrase) => (named.includes(phrase) ? [] : phrase.words))
    .filter(({ key }) => key !== "and")
  const whole = identifyName(textOfWords(rest))
  const { good } = whole
  const isPart = ({ role }: (typeof named)[number]) =>
    role === "cooked" || (role && good?.parts?.[role])
  if (!good || !named.every(isPart)) return undefined
  // Orange juice is fetched from another shelf, unless it is to be squeezed.
  const isElsewhere = (identifyName(name).good ?? good).shelf !== good.shelf
  if (isElsewhere && !/fresh|squeezed/i.test([name, ...remarks].join()))
    return undefined

  const part = named.map(({ words }) => textOfWords(words)).join(" and ")
  const isPlural = /s$/i.test(part) && !/s$/i.test(whole.name)
  return {
    ...whole,
    name: isPlural ? `${whole.name}s` : whole.name,
    remarks: [part.toLowerCase(), ...whole.remarks],
  }
}

/** "200 g pasta, cooked" is weighed dry, unlike "200 g cooked pasta". */
export function withCookingAsStep(note: string, name: string, row: RowFacts) {
  const source = row.source?.toLowerCase() ?? ""
  const at = source.indexOf(name.toLowerCase())
  const isStep =
    row.unitId !== "cup" && at >= 0 && source.includes(", cooked", at)
  return isStep
    ? note.replace(/(^|, )(?=cooked(?:,| and|$))/i, "$1to be ")
    : note
}
