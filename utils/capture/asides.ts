// Tells the words of a name from the words around it.
import {
  ADVICE,
  CUTS,
  KEPT_NAMES,
  MAKERS_CUTS,
  PRESERVED,
  VARIETIES,
} from "@/constants/words/name-words"
import { lengthEnd } from "./measures"
import { withPlurals, wordList } from "./phrases"
import { insideOf, isBreak, tokenise, type Token } from "./tokens"
import {
  descriptors,
  manners,
  noteOpeners,
  preparations,
  sizes,
} from "./vocabulary"

const advice = wordList(ADVICE)
const cuts = wordList(CUTS)
const keptNames = wordList(withPlurals(KEPT_NAMES))
const makersCuts = wordList(MAKERS_CUTS)
const preserved = wordList(PRESERVED)
const varieties = wordList(VARIETIES)
const MOST_MANNERS = 3

export const isJoiner = (token?: Token) =>
  /^(?:,|and|&|or|\/|to|then|but)$/.test(token?.key ?? "")

/** "(red)" or "(dried, unsweetened)", but not "(red if you can)". */
export function isVarietyBracket(token: Token) {
  const words = tokenise(insideOf(token)).filter(({ key }) => key !== ",")
  return words.length > 0 && varieties.skip(words, 0) === words.length
}

/** The index after a preparation with its manner ("very finely cut"), or 0. */
export function preparationEnd(tokens: Token[], start: number) {
  for (let at = start; at <= start + MOST_MANNERS; at++) {
    const end = preparations.end(tokens, at)
    if (end) return keptNames.end(tokens, end - 1) ? 0 : end
    if (!manners.has(tokens[at]?.key)) break
  }
  return 0
}

/** The index after words that belong in the note, or 0. */
function asideEnd(tokens: Token[], start: number) {
  if (keptNames.end(tokens, start)) return 0
  if (tokens[start]?.kind === "bracket") return start + 1
  const afterVery = tokens[start]?.key === "very" ? start + 1 : start
  const size = sizes.end(tokens, afterVery) || lengthEnd(tokens, start)
  if (size) {
    const cutEnd = cuts.end(tokens, size)
    return cutEnd && tokens[cutEnd]?.kind === "word"
      ? cutEnd + (tokens[cutEnd]?.key === "of" ? 1 : 0)
      : size
  }
  return preparationEnd(tokens, start) || advice.end(tokens, afterVery)
}

export type Opening = {
  /** Words that describe the product, with the commas between them. */
  kept: Token[]
  asides: Token[]
  /** Where the product's own words start. */
  end: number
}

/** Sorts the words before the noun: "peeled, diced | boneless, skinless". */
export function readOpening(tokens: Token[], isCanned: boolean): Opening {
  const kept: Token[] = []
  const asides: Token[] = []
  let keepsCuts = isCanned
  let last: Token[] | null = null
  let at = 0
  for (let token = tokens[0]; token; token = tokens[at]) {
    const isCut = keepsCuts && makersCuts.has(token.key)
    const aside = isCut ? 0 : asideEnd(tokens, at)
    const descriptor = isCut ? at + 1 : descriptors.end(tokens, at)
    const goesOn =
      last === asides || describes(tokens, at + 1) || token.key === "or"
    if (aside) last = asides
    else if (descriptor) last = kept
    else if (!last || !isJoiner(token) || !goesOn) break
    else if (token.key !== "or" && asideEnd(tokens, at + 1)) last = asides
    if (last === asides && !aside && opensNote(tokens, at)) break
    const end = aside || descriptor || at + 1
    last?.push(...tokens.slice(at, end))
    keepsCuts ||= preserved.has(token.key)
    at = end
  }
  return { kept, asides, end: at }
}

const describes = (tokens: Token[], at: number) =>
  descriptors.end(tokens, at) > 0 ||
  asideEnd(tokens, at) > 0 ||
  isJoiner(tokens[at])

// "Chopped, to serve" ends at "to"; "small to large" does not.
const opensNote = (tokens: Token[], at: number) =>
  noteOpeners.end(tokens, at) > 0 && !describes(tokens, at + 1)

/** Whether a name cannot go on at this token. */
export const isBoundary = (tokens: Token[], at: number) =>
  at >= tokens.length || isBreak(tokens[at]) || noteOpeners.end(tokens, at) > 0

/** Whether the tokens name nothing: "finely chopped", "(optional)", "to taste". */
export const isRemark = (tokens: Token[]) =>
  isBoundary(tokens, readOpening(tokens, false).end)
