import {
  ADJECTIVE_ENDINGS,
  BOUGHT_COOKED,
  COLOURS,
  COOKING_STEPS,
  MADE_FROM,
  READY_COOKED,
  SPECIAL_KINDS,
} from "@/constants/goods/words"
import type { RowFacts } from "@/types/goods"
import { groupOfPhrase } from "@/utils/shelf-guide/word-index"
import { stemKey } from "@/utils/text/names"
import { languageOf } from "./guide-index"
import { identifyName } from "./identify-name"
import {
  hasWordOf,
  isAmong,
  isIn,
  keyOfWords,
  stateWordOf,
  wordsOf,
} from "./words"

const MOST_WORDS = 2

/** What the row says before the name. After it, a preparation is the cook's work. */
export const textBefore = (name: string, { source = "" }: RowFacts) =>
  source.slice(0, Math.max(source.indexOf(name), 0))

function isMadeFrom(name: string, remark: string) {
  const food =
    isIn(MADE_FROM, stemKey(name)) && groupOfPhrase([stemKey(remark)])
  return food && !food.rank && !hasWordOf(MADE_FROM, remark)
}

/** The name of the other good that a remark makes of a name, if any: "sugar, brown". */
export function kindNoted(name: string, remark: string, row: RowFacts) {
  const kind = remark.toLowerCase()
  const words = wordsOf(kind)
  const cooked = words.find(({ key }) => isIn(READY_COOKED, key))
  if (cooked) {
    // A received list's row has no source, and its "cooked" is a recipe's.
    const isBought =
      (row.isTyped && row.source) ||
      (hasWordOf(BOUGHT_COOKED, name) &&
        stemKey(textBefore(name, row)).includes(cooked.key))
    return isBought ? `${cooked.text} ${name}` : undefined
  }
  if (words.length > MOST_WORDS || stateWordOf(kind)) return undefined
  const key = keyOfWords(words)
  // "Chopped tomatoes" come in a can, and "tomatoes, chopped" do not.
  const isStep = isAmong("preparations", key) || isIn(COOKING_STEPS, key)
  if (isStep && !stemKey(textBefore(name, row)).endsWith(key)) return undefined
  const plain = identifyName(name)
  if (identifyName(`${kind} ${name}`).key === plain.key) return undefined

  const isForeign = plain.good && languageOf(name, plain.good)
  const listed = (
    isForeign
      ? [
          ...ADJECTIVE_ENDINGS.map((end) => `${kind}${end} ${name}`),
          `${name} ${kind}`,
        ]
      : [`${kind} ${name}`]
  ).find((text) => identifyName(text).good)
  const isOther =
    isIn(SPECIAL_KINDS, key) || isIn(COLOURS, key) || isMadeFrom(name, kind)
  if (listed || !isOther) return listed
  return isForeign ? `${name} (${remark})` : `${kind} ${name}`
}
