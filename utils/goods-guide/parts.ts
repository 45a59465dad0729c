// A part of a good, such as its juice, is named in a row's note.
import {
  BESIDE_A_PART,
  BOUGHT_COOKED,
  PART_WORDS,
  SQUEEZED,
  WASHING,
} from "@/constants/goods/words"
import type { Good, Part, RowFacts } from "@/types/goods"
import { goodNamed, languageOf } from "./guide-index"
import { identifyName, type Identity } from "./identify-name"
import {
  firstOf,
  hasWordOf,
  isAmong,
  isIn,
  isLoose,
  keyOfWords,
  listWith,
  phrasesOf,
  remarksOf,
  textOfWords,
  wordsOf,
} from "./words"

const NOTE_START = 200

/** For an entry such as egg yolk: which part it is, and of what. */
function asPart(good: Good | undefined) {
  const words = wordsOf(firstOf(good?.names ?? ""))
  const part = listWith(PART_WORDS, words.at(-1)?.key ?? "")
  const whole = part && goodNamed(keyOfWords(words.slice(0, -1)))
  return part && whole?.parts?.[part] ? { part, whole } : undefined
}

function partsOfRemark(remark: string) {
  // "Cooked and drained" is a step, and its amount is of the raw good.
  if (hasWordOf(WASHING, remark)) return []
  const roles = phrasesOf(
    wordsOf(remark),
    (key) =>
      listWith(PART_WORDS, key) ??
      asPart(goodNamed(key))?.part ??
      (isIn(BESIDE_A_PART, key) || isLoose(key))
  ).map(({ role }) => role)
  return roles.every(Boolean)
    ? roles.filter((role) => typeof role === "string")
    : []
}

/** The parts that a note's amount is of: "zest and juice", but not "cooked until soft". */
export const partsIn = (note: string): Part[] => [
  ...new Set(remarksOf(note.slice(0, NOTE_START)).flatMap(partsOfRemark)),
]

/** "Lemon juice" and "cooked rice" name their whole. */
function splitPart(name: string) {
  const phrases = phrasesOf(wordsOf(name), (key) => listWith(PART_WORDS, key))
  // Only "cooked" comes first, so "white eggs" are whole.
  const named = phrases.filter(({ role }, at) =>
    role === "white" ? at > 0 && at === phrases.length - 1 : role
  )
  if (named.length === 0) return undefined
  const rest = phrases
    .flatMap((phrase) => (named.includes(phrase) ? [] : phrase.words))
    .filter(({ key }) => !isAmong("and", key))
  const whole = identifyName(textOfWords(rest))
  const { good } = whole
  const isPart = ({ role }: (typeof named)[number]) =>
    role === "cooked"
      ? !hasWordOf(BOUGHT_COOKED, name)
      : role && good?.parts?.[role]
  if (!good || !named.every(isPart)) return undefined
  const part = named.map(({ words }) => textOfWords(words)).join(" and ")
  const isPlural = /s$/i.test(part) && !/s$/i.test(whole.name)
  return {
    ...whole,
    name: isPlural ? `${whole.name}s` : whole.name,
    remarks: [part.toLowerCase(), ...whole.remarks],
  }
}

/** "Yolks" and "Eigelb" do not, so the guide names it in their language. */
function lookUpWhole({ name, good, state, remarks }: Identity) {
  const whole = asPart(good)?.whole
  if (!good || !whole || state) return undefined
  const language = languageOf(name, good)
  const names = (language && whole.abroad?.[language]) ?? whole.names
  return { ...identifyName(firstOf(names)), remarks: [name, ...remarks] }
}

/** The whole good that a name is a part of, with the part as its first remark. */
export function identifyPart(
  name: string,
  remarks: string[]
): Identity | undefined {
  const own = identifyName(name)
  const whole = splitPart(name) ?? lookUpWhole(own)
  // Orange juice is fetched from another shelf, unless it is to be squeezed.
  const isElsewhere = whole && own.good && own.good.shelf !== whole.good?.shelf
  return isElsewhere &&
    !hasWordOf(SQUEEZED, [name, ...remarks].join(" ").replaceAll("-", " "))
    ? undefined
    : whole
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
