import { entriesOf } from "@/constants/words"
import type { Catalog } from "@/types/catalog"
import { identifyName } from "@/utils/goods-guide/identify-name"
import { isListedGood } from "../match/known-goods"
import { withPlurals, wordList } from "../tokens/phrases"
import { noteOf, textOf, type Token } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"

const sharedNouns = entriesOf("sharedNouns").map(([nouns, kinds]) => ({
  nouns: wordList(() => withPlurals(nouns)),
  kinds: wordList(() => kinds),
}))

/**
 * Takes the first choice among describing words: "red or green bell pepper" is
 * red bell pepper. Between states, as in "fresh or frozen peas", any will do.
 */
export function firstOfDescriptors(kept: Token[], noun: Token[]) {
  const or = kept.findIndex((token) => WORDS.or.has(token.key))
  if (or < 0) return { name: [...kept, ...noun], note: "" }
  const comma = kept.findIndex((token) => token.key === ",")
  const first = kept.slice(0, comma >= 0 && comma < or ? comma : or)
  const right = [...kept.slice(or + 1), ...noun]
  const otherEnd =
    WORDS.descriptors.end(right, 0) || WORDS.notCounts.end(right, 1) || 1
  const choices = [...kept.slice(0, or + 1), ...right.slice(0, otherEnd)]
  const shared = right.slice(otherEnd)
  if (!shared.length) return { name: right, note: noteOf(choices) }
  return WORDS.states.has(first.at(-1)?.key)
    ? { name: [...first.slice(0, -1), ...shared], note: noteOf(choices) }
    : { name: [...first, ...shared], note: noteOf(choices.slice(first.length)) }
}

/** "Olive" is a kind of "oil". */
export const isKindOf = (kind: Token, noun: Token) =>
  sharedNouns.some(
    ({ nouns, kinds }) => nouns.has(noun.key) && kinds.has(kind.key)
  )

const LONGEST_CHOICE = 10

/** The noun that a name leaves to its alternative: "chicken | or beef stock". */
export function sharedNoun(
  name: Token[],
  tail: Token[],
  catalog: Catalog
): Token[] {
  const choices = tail.slice(0, LONGEST_CHOICE)
  const or = choices.findIndex(({ key }) => WORDS.or.has(key) || key === "/")
  if (or < 0 || (or > 0 && choices[0]?.key !== ",")) return []
  // "Long-grain white | or brown rice"
  const isVariety =
    WORDS.varieties.has(name.at(-1)?.key) &&
    WORDS.varieties.has(choices[or + 1]?.key)
  if (isVariety && choices[or + 2]?.kind === "word")
    return choices.slice(or + 2, or + 3)
  for (const { nouns, kinds } of sharedNouns) {
    const hasNoun = name.some(({ key }) => nouns.has(key))
    if (hasNoun || !kinds.has(name.at(-1)?.key)) continue
    for (let at = or + 2; choices[at - 1]?.kind === "word"; at++) {
      const end = nouns.end(choices, at)
      if (end) return choices.slice(at, end)
    }
  }
  // A first choice that is no good by itself may be one with the noun.
  const noun = choices.slice(or + 2, or + 3)
  const isGood = (tokens: Token[]) =>
    isListedGood(textOf(tokens), catalog) || identifyName(textOf(tokens)).good
  return noun[0]?.kind === "word" &&
    name.length &&
    isGood([...name, ...noun]) &&
    !isGood(name)
    ? noun
    : []
}
