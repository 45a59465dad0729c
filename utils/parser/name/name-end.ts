// Finds where a name ends, since many pages put no comma before the note.
import { PARTICIPLE_OR_ADVERB } from "@/constants/words/english"
import type { Catalog } from "@/types/catalog"
import { headGroup } from "@/utils/shelf-guide/head-word"
import { lengthEnd, readMeasure } from "../amount/measures"
import { isListedGood, namesGoods } from "../match/known-goods"
import { isBreak, isOneOf, textOf, type Token } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import { isBoundary, isJoiner, preparationEnd } from "./asides"

const LOOK_AHEAD = 4

const looksLikePreparation = (token: Token | undefined, catalog: Catalog) =>
  !!token &&
  PARTICIPLE_OR_ADVERB.test(token.key) &&
  !isListedGood(token.text, catalog)

/** "Sliced on the diagonal", "stalks chopped", "butterflied". */
export function isInstruction(tokens: Token[], catalog: Catalog) {
  const start = WORDS.trimmings.end(tokens, 0)
  const end =
    preparationEnd(tokens, start) ||
    (looksLikePreparation(tokens[start], catalog) ? start + 1 : 0)
  const next = tokens[end]
  return (
    end > 0 &&
    (start > 0 || !next || isBreak(next) || WORDS.linking.has(next.key))
  )
}

/** Whether the name goes on: "Acme shredded | cheese", "tuna in | olive oil". */
function goodsFollow(tokens: Token[], start: number, catalog: Catalog) {
  let end = start
  while (
    end < start + LOOK_AHEAD &&
    tokens[end]?.kind === "word" &&
    !isBoundary(tokens, end) &&
    !WORDS.linking.has(tokens[end]?.key)
  ) {
    end++
  }
  return (
    end > start &&
    !WORDS.manners.has(tokens[start]?.key) &&
    namesGoods(textOf(tokens.slice(start, end)), catalog)
  )
}

/** "Eggs large", "thighs boneless and skinless". A variety stays in the name. */
function endsInDescription(tokens: Token[], start: number) {
  let at = start
  while (at < start + LOOK_AHEAD) {
    const end = WORDS.descriptors.end(tokens, at) || WORDS.sizes.end(tokens, at)
    if (!end) return false
    if (isBoundary(tokens, end) || tokens[end]?.kind === "bracket") return true
    if (preparationEnd(tokens, end)) return true
    at = isJoiner(tokens[end]) ? end + 1 : end
  }
  return false
}

/** The index after words that open a note unless a product follows, or 0. */
function weakOpenerEnd(tokens: Token[], at: number, catalog: Catalog) {
  const isUnlisted = looksLikePreparation(tokens[at], catalog)
  return (
    preparationEnd(tokens, at) ||
    WORDS.weakOpeners.end(tokens, at) ||
    (isUnlisted ? at + 1 : 0)
  )
}

function endsName(tokens: Token[], at: number, catalog: Catalog) {
  const token = tokens[at]
  if (!token || isBoundary(tokens, at) || isOneOf(token, "/", ".")) return true
  if (token.kind === "number") {
    const isMeasure =
      lengthEnd(tokens, at) || readMeasure(tokens, at, catalog)?.unitId
    return token.gap === " " && !!isMeasure
  }
  // "Kichererbsen à 400 g"
  if (WORDS.sizeLinks.has(token.key) && tokens[at + 1]?.numeral)
    return endsName(tokens, at + 1, catalog)
  if (token.kind !== "word" || WORDS.varieties.end(tokens, at)) return false
  const end = weakOpenerEnd(tokens, at, catalog)
  if (!end) return endsInDescription(tokens, at)
  // "Half and half" and "Head and Shoulders" go on, "peeled and diced" does not.
  if (WORDS.and.has(token.key))
    return isBoundary(tokens, end) || preparationEnd(tokens, end) > 0
  // "Pan rallado" and "steak haché" are bought that way.
  const name = textOf(tokens.slice(Math.max(at - LOOK_AHEAD, 0), end))
  return !(
    goodsFollow(tokens, end, catalog) ||
    isListedGood(name, catalog) ||
    (WORDS.mincings.has(token.key) && headGroup(name)?.shelf === "meat")
  )
}

/** The index after the noun that starts at a token; `start` if there is none. */
export function nameEnd(tokens: Token[], start: number, catalog: Catalog) {
  if (isBoundary(tokens, start)) return start
  // A word that names nothing describes what follows: "rustic, crusty bread".
  const goesOn =
    isOneOf(tokens[start + 1], ",") &&
    !namesGoods(tokens[start]?.text ?? "", catalog) &&
    !preparationEnd(tokens, start + 2) &&
    goodsFollow(tokens, start + 2, catalog)
  let end = goesOn ? start + 3 : start + 1
  while (!endsName(tokens, end, catalog)) end++
  return end
}
