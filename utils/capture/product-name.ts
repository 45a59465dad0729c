import type { Catalog } from "@/types/catalog"
import { firstOfDescriptors, sharedNoun } from "./alternatives"
import {
  isBoundary,
  isJoiner,
  isVarietyBracket,
  preparationEnd,
  readOpening,
} from "./asides"
import { findExact, namesGoods } from "./known-goods"
import { lengthEnd, readMeasure } from "./measures"
import { findInflected } from "./product-index"
import { noteOf, textOf, type Token } from "./tokens"
import { descriptors, linkingWords, manners, sizes } from "./vocabulary"

export type NameReading = {
  name: Token[]
  notes: string[]
  /** What follows the name. It is not among the notes. */
  tail: Token[]
  isKnown: boolean
}

const LONGEST_NAME = 14
const LOOK_AHEAD = 4

/** Whether the product's name goes on: "Acme | shredded cheese". */
function goodsFollow(tokens: Token[], at: number, catalog: Catalog) {
  const next = tokens[at]
  return (
    next?.kind === "word" &&
    !isBoundary(tokens, at) &&
    !linkingWords.has(next.key) &&
    !manners.has(next.key) &&
    !preparationEnd(tokens, at) &&
    namesGoods(textOf(tokens.slice(at, at + LOOK_AHEAD)), catalog)
  )
}

/** "Applesauce unsweetened", "thighs boneless and skinless", "eggs large". */
function endsInDescription(tokens: Token[], start: number) {
  let at = start
  for (let words = 0; words < LOOK_AHEAD; words++) {
    const end = descriptors.end(tokens, at) || sizes.end(tokens, at)
    if (!end) return false
    // "Egg white" and "Yukon gold" end in their noun.
    if (
      words === 0 &&
      !/(?:ed|less|en|sh|whole|ic|ge|um|ll)$/.test(tokens[at]?.key ?? "")
    )
      return false
    if (isBoundary(tokens, end) || tokens[end]?.kind === "bracket") return true
    if (preparationEnd(tokens, end)) return true
    at = isJoiner(tokens[end]) ? end + 1 : end
  }
  return false
}

/** Whether the note starts here, for want of a comma: "onion finely chopped". */
function endsName(tokens: Token[], at: number, catalog: Catalog) {
  const token = tokens[at]
  if (!token || isBoundary(tokens, at) || token.key === "/") return true
  if (/^[.!?]$/.test(token.key)) return token.key === "."
  if (token.kind === "number") {
    return (
      token.gap === " " &&
      (lengthEnd(tokens, at) > 0 || !!readMeasure(tokens, at, catalog)?.unitId)
    )
  }
  if (linkingWords.has(token.key) || /^(?:cut|split|broken)$/.test(token.key)) {
    const next = tokens[at + 1]
    return (
      !next ||
      (next.kind === "number" && !/%/.test(tokens[at + 2]?.key ?? "")) ||
      (token.key === "and" &&
        preparationEnd(tokens, at + 1) > 0 &&
        !goodsFollow(tokens, preparationEnd(tokens, at + 1), catalog))
    )
  }
  const end = preparationEnd(tokens, at)
  return end
    ? !goodsFollow(tokens, end, catalog)
    : endsInDescription(tokens, at)
}

function nounEnd(tokens: Token[], start: number, catalog: Catalog) {
  if (isBoundary(tokens, start)) return start
  let end = start + 1
  while (!endsName(tokens, end, catalog)) end++
  return end
}

/** The longest stretch around the noun that is a known product or synonym. */
function knownStretch(
  tokens: Token[],
  noun: { start: number; end: number },
  catalog: Catalog
) {
  if (catalog.products.byId.size === 0) return null
  const last = Math.min(tokens.length, noun.start + LONGEST_NAME)
  for (let end = last; end > noun.start; end--) {
    const isEnd =
      end === noun.end ||
      (tokens[end]?.kind === "bracket"
        ? !isVarietyBracket(tokens[end] as Token)
        : end > noun.end &&
          (isBoundary(tokens, end) || preparationEnd(tokens, end)))
    if (!isEnd) continue
    for (
      let start = Math.max(noun.start - LOOK_AHEAD, 0);
      start <= noun.start;
      start++
    ) {
      const text = textOf(tokens.slice(start, end))
      if (findExact(text, catalog) ?? findInflected(text, catalog))
        return { start, end }
    }
  }
  return null
}

const isAsideBracket = (token: Token) =>
  token.kind === "bracket" && !isVarietyBracket(token)

/** Divides the text after an amount into the product and what is said of it. */
export function readName(
  tokens: Token[],
  catalog: Catalog,
  isCanned: boolean
): NameReading {
  if (findExact(textOf(tokens), catalog)) {
    return { name: tokens, notes: [], tail: [], isKnown: true }
  }
  const opening = readOpening(tokens, isCanned)
  const end = nounEnd(tokens, opening.end, catalog)

  // A known name counts only if no describing word is left out of it.
  const firstKept = opening.kept[0]
  const start = firstKept ? tokens.indexOf(firstKept) : opening.end
  const known = knownStretch(tokens, { start, end }, catalog)
  if (known) {
    return {
      name: tokens.slice(known.start, known.end),
      notes: [noteOf(tokens.slice(0, known.start))],
      tail: tokens.slice(known.end),
      isKnown: true,
    }
  }

  const noun = tokens.slice(opening.end, end)
  const tail = tokens.slice(end)
  const kept = noun.length
    ? opening.kept
    : opening.kept.filter((token) => !isJoiner(token))
  const chosen = firstOfDescriptors(
    kept,
    noun.filter((token) => !isAsideBracket(token))
  )
  return {
    name: [...chosen.name, ...sharedNoun(chosen.name, tail)],
    notes: [
      noteOf(opening.asides),
      chosen.note,
      ...noun.filter(isAsideBracket).map((bracket) => noteOf([bracket])),
    ],
    tail,
    isKnown: false,
  }
}
