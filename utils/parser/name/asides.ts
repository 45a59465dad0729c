// Tells the words before a product's noun apart: those that describe it stay in
// its name, and asides go to the note.
import { lengthEnd } from "../amount/measures"
import {
  insideOf,
  isBreak,
  isOneOf,
  tokenise,
  type Token,
} from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"

const MOST_MANNERS = 3

export const isJoiner = (token?: Token) =>
  token?.key === "," || WORDS.joiners.has(token?.key)

/** Whether a name cannot go on at this token. */
export const isBoundary = (tokens: Token[], at: number) =>
  at >= tokens.length ||
  isBreak(tokens[at]) ||
  WORDS.noteOpeners.end(tokens, at) > 0

/** "(sifted)" and "(red if you can)" are asides; "(red)" may change the product. */
export function isAsideBracket(token?: Token) {
  if (token?.kind !== "bracket") return false
  const words = tokenise(insideOf(token)).filter(({ key }) => key !== ",")
  return !words.length || WORDS.varieties.skip(words, 0) < words.length
}

/** The index after a preparation with its manner ("very finely sliced"), or 0. */
export function preparationEnd(tokens: Token[], start: number) {
  // "Well-drained" is one token.
  const key = tokens[start]?.key ?? ""
  const space = key.indexOf(" ")
  if (
    space > 0 &&
    WORDS.manners.has(key.slice(0, space)) &&
    WORDS.preparations.has(key.slice(space + 1))
  )
    return start + 1
  for (let at = start; at <= start + MOST_MANNERS; at++) {
    const end = WORDS.preparations.end(tokens, at)
    // Of "freshly ground beef", only the manner goes.
    if (end && WORDS.keptNames.end(tokens, end - 1)) {
      return WORDS.manners.has(tokens[start]?.key) ? end - 1 : 0
    }
    if (end || !WORDS.manners.has(tokens[at]?.key)) return end
  }
  return 0
}

/** "Very large", "1-inch pieces of", and the second half of "3 large or 4 small". */
function sizeEnd(tokens: Token[], start: number) {
  const isRecount =
    WORDS.or.has(tokens[start]?.key) && tokens[start + 1]?.kind === "number"
  if (isRecount)
    return (
      start &&
      (WORDS.sizes.end(tokens, start + 2) ||
        WORDS.manners.end(tokens, start + 2))
    )
  const at = WORDS.degrees.end(tokens, start) || start
  const end = WORDS.sizes.end(tokens, at) || lengthEnd(tokens, at)
  const cutEnd = end && WORDS.cuts.end(tokens, end)
  if (!cutEnd || tokens[cutEnd]?.kind !== "word") return end
  return WORDS.of.skip(tokens, cutEnd)
}

function asideEnd(tokens: Token[], start: number) {
  if (WORDS.keptNames.end(tokens, start)) return 0
  if (isAsideBracket(tokens[start])) return start + 1
  return (
    sizeEnd(tokens, start) ||
    preparationEnd(tokens, start) ||
    WORDS.advice.end(tokens, WORDS.degrees.end(tokens, start) || start)
  )
}

const descriptorEnd = (tokens: Token[], start: number) =>
  tokens[start]?.kind === "bracket"
    ? start + 1
    : WORDS.descriptors.end(tokens, start)

type Opening = {
  /** Words that describe the product, with the commas between them. */
  kept: Token[]
  asides: Token[]
  /** Where the product's own words start. */
  end: number
}

/** Where a comma, "and" or "or" among the opening words belongs, if it is one. */
function joinerSide(
  tokens: Token[],
  at: number,
  last: "kept" | "asides" | null
) {
  if (!last || !isJoiner(tokens[at]) || at + 1 >= tokens.length) return null
  const next = at + 1
  if (asideEnd(tokens, next)) return "asides"
  if (descriptorEnd(tokens, next) || isJoiner(tokens[next])) return last
  // "Chopped, to serve" ends here; "pitted, brine-cured olives" goes on.
  const goesOn =
    isOneOf(tokens[at], ",") ||
    (last === "kept" && WORDS.or.has(tokens[at]?.key))
  return goesOn && !isBoundary(tokens, next) ? last : null
}

/** Sorts the words before the noun: "peeled, diced | boneless, skinless". */
export function readOpening(tokens: Token[], isCanned = false): Opening {
  const opening: Opening = { kept: [], asides: [], end: 0 }
  let keepsCuts = isCanned
  let side: "kept" | "asides" | null = null
  for (let token = tokens[0]; token; token = tokens[opening.end]) {
    const at = opening.end
    const isCut = keepsCuts && WORDS.makersCuts.has(token.key)
    const aside = isCut ? 0 : asideEnd(tokens, at)
    const descriptor = isCut ? at + 1 : descriptorEnd(tokens, at)
    side = aside ? "asides" : descriptor ? "kept" : joinerSide(tokens, at, side)
    if (!side) break
    opening.end = aside || descriptor || at + 1
    opening[side].push(...tokens.slice(at, opening.end))
    keepsCuts ||= WORDS.preserved.has(token.key)
  }
  return opening
}

/** Whether the tokens name nothing: "finely chopped", "(optional)", "to taste". */
export const isRemark = (tokens: Token[]) =>
  isBoundary(tokens, readOpening(tokens).end)
