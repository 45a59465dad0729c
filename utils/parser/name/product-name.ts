import type { Catalog } from "@/types/catalog"
import { findProduct } from "@/utils/catalog/lookup"
import { noteOf, textOf, type Token } from "../tokens/tokens"
import { firstOfDescriptors, sharedNoun } from "./alternatives"
import {
  isAsideBracket,
  isBoundary,
  isJoiner,
  preparationEnd,
  readOpening,
} from "./asides"
import { nameEnd } from "./name-end"

type NameReading = {
  name: Token[]
  notes: string[]
  /** What follows the name. It is not among the notes. */
  tail: Token[]
  isKnown: boolean
}

type Span = { start: number; end: number }

const LONGEST_NAME = 14
const MOST_ASIDES = 4

/**
 * The longest known product or synonym around a name, so that the user's own
 * "chopped tomatoes" or "milk for coffee" keeps all its words.
 */
function knownSpan(tokens: Token[], name: Span, catalog: Catalog): Span | null {
  if (catalog.products.byId.size === 0) return null
  const mayEndAt = (end: number) =>
    end === name.end ||
    (end > name.end &&
      (isBoundary(tokens, end) ||
        isAsideBracket(tokens[end]) ||
        preparationEnd(tokens, end)))
  const first = Math.max(name.start - MOST_ASIDES, 0)
  const last = Math.min(tokens.length, name.start + LONGEST_NAME)
  for (let end = last; end > name.start; end--) {
    if (!mayEndAt(end)) continue
    for (let start = first; start <= name.start; start++) {
      const text = textOf(tokens.slice(start, end))
      if (findProduct(catalog, text)) return { start, end }
    }
  }
  return null
}

/** Divides the text after an amount into the product and what is said of it. */
export function readName(
  tokens: Token[],
  catalog: Catalog,
  isCanned: boolean
): NameReading {
  if (findProduct(catalog, textOf(tokens))) {
    return { name: tokens, notes: [], tail: [], isKnown: true }
  }
  const opening = readOpening(tokens, isCanned)
  const end = nameEnd(tokens, opening.end, catalog)
  const [firstKept] = opening.kept
  const start = firstKept ? tokens.indexOf(firstKept) : opening.end
  const known = knownSpan(tokens, { start, end }, catalog)
  // In "rice or almond milk", the rice is not the product.
  const lacksNoun =
    sharedNoun(tokens.slice(0, end), tokens.slice(end), catalog).length > 0
  if (known && !(lacksNoun && known.end === end)) {
    return {
      name: tokens.slice(known.start, known.end),
      notes: [noteOf(tokens.slice(0, known.start))],
      tail: tokens.slice(known.end),
      isKnown: true,
    }
  }

  const noun = tokens.slice(opening.end, end)
  const tail = tokens.slice(end)
  const chosen = firstOfDescriptors(
    opening.kept.filter((token) => noun.length || !isJoiner(token)),
    noun.filter((token) => !isAsideBracket(token))
  )
  return {
    name: [...chosen.name, ...sharedNoun(chosen.name, tail, catalog)],
    notes: [
      noteOf(opening.asides),
      chosen.note,
      ...noun.filter(isAsideBracket).map((bracket) => noteOf([bracket])),
    ],
    tail,
    isKnown: false,
  }
}
