import { distance } from "fastest-levenshtein"
import type { Catalog, Product } from "@/types/catalog"
import { plainWords, withWordLike, type IndexedName } from "./product-index"
import { descriptors, linkingWords } from "./vocabulary"

const MOST_SUGGESTIONS = 3
const MOST_WORDS = 8

/** Loose on purpose, since a suggestion is only offered: "leek" and "leeks". */
const isAlike = (a: string, b: string) =>
  a === b ||
  (a[0] === b[0] &&
    a[1] === b[1] &&
    a[2] === b[2] &&
    Math.abs(a.length - b.length) <= 2 &&
    distance(a, b) <= (Math.max(a.length, b.length) + 1) / 4)

/** 2 for the same words, over 1 where one name holds the other, 0 for no kin. */
function likeness(words: string[], other: string[], shared: number) {
  const share = (2 * shared) / (words.length + other.length)
  if (shared >= Math.min(words.length, other.length)) return 1 + share
  return isAlike(words.at(-1) ?? "", other.at(-1) ?? "") ? share : 0
}

/** Up to three products that a `nameKey` may mean, likeliest first. */
export function similarProducts(
  key: string,
  catalog: Catalog,
  except?: Product
): Product[] {
  const words = plainWords(key).slice(0, MOST_WORDS)
  // Sharing only "fresh" or "red" makes no kin, so nouns find the candidates.
  const candidates = new Set<IndexedName>()
  for (const word of words) {
    if (descriptors.has(word) || linkingWords.has(word)) continue
    for (const name of withWordLike(word, catalog)) {
      if (name.words.some((other) => isAlike(word, other))) candidates.add(name)
    }
  }
  const ranked = [...candidates]
    .map(({ productId, words: others }) => {
      const shared = words.filter((word) =>
        others.some((other) => isAlike(word, other))
      )
      return { productId, score: likeness(words, others, shared.length) }
    })
    .filter(({ productId, score }) => score > 0 && productId !== except?.id)
    .sort((a, b) => b.score - a.score)
  return [...new Set(ranked.map(({ productId }) => productId))]
    .slice(0, MOST_SUGGESTIONS)
    .flatMap((id) => catalog.products.byId.get(id) ?? [])
}
