import { distance } from "fastest-levenshtein"
import type { Catalog, Product } from "@/types/catalog"
import { descriptors, linkingWords } from "../tokens/vocabulary"
import {
  plainWords,
  withWord,
  wordsStartingLike,
  type IndexedName,
} from "./product-index"

const MOST_SUGGESTIONS = 3
const MOST_WORDS = 8

/** Loose on purpose, since a suggestion is only offered: "leek" and "leeks". */
const wordsLike = (word: string, catalog: Catalog) =>
  wordsStartingLike(word, catalog).filter(
    (other) =>
      Math.abs(word.length - other.length) <= 2 &&
      distance(word, other) <= (Math.max(word.length, other.length) + 1) / 4
  )

/**
 * 2 for the same words, over 1 where one name holds the other, 0 for no kin.
 * `alike` has the catalog's words that are like each word of the name.
 */
function likeness(alike: string[][], other: string[]) {
  let shared = 0
  for (const words of alike)
    if (words.some((word) => other.includes(word))) shared++
  const share = (2 * shared) / (alike.length + other.length)
  if (shared >= Math.min(alike.length, other.length)) return 1 + share
  return alike.at(-1)?.includes(other.at(-1) ?? "") ? share : 0
}

/** Up to three products that a `nameKey` may mean, likeliest first. */
export function similarProducts(
  key: string,
  catalog: Catalog,
  except?: Product
): Product[] {
  const words = plainWords(key).slice(0, MOST_WORDS)
  const alike = words.map((word) => wordsLike(word, catalog))
  // Sharing only "fresh" or "red" makes no kin, so nouns find the candidates.
  const nouns = alike.filter(
    (_, at) => !descriptors.has(words[at]) && !linkingWords.has(words[at])
  )
  const candidates = new Set<IndexedName>(
    nouns.flat().flatMap((word) => withWord(word, catalog))
  )
  const ranked: { productId: string; score: number }[] = []
  for (const { productId, words: other } of candidates) {
    const score = likeness(alike, other)
    if (score > 0 && productId !== except?.id) ranked.push({ productId, score })
  }
  ranked.sort((a, b) => b.score - a.score)
  return [...new Set(ranked.map(({ productId }) => productId))]
    .slice(0, MOST_SUGGESTIONS)
    .flatMap((id) => catalog.products.byId.get(id) ?? [])
}
