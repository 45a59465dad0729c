import { distance } from "fastest-levenshtein"
import { LOOKALIKES } from "@/constants/words/name-words"
import type { Catalog, Lookup, Product } from "@/types/catalog"
import { nameKey, searchKey } from "@/utils/text/names"
import { stemKey } from "@/utils/text/words"
import { splitList } from "../tokens/phrases"

/** A product's name or one of its synonyms. */
export type IndexedName = { key: string; words: string[]; productId: string }

// Stemming thousands of names is slow, so the index narrows the field by first
// letters, and only what is left is stemmed.
type NameIndex = {
  byInitials: Map<string, IndexedName[]>
  byWord: Map<string, IndexedName[]>
  bySquashed: Map<string, IndexedName[]>
  wordsByStart: Map<string, string[]>
}

type NameRow = { id: string; productId?: string }
const indexes = new WeakMap<Lookup<NameRow>, NameIndex>()
const lookalikes = new Set(splitList(LOOKALIKES))
const LONGEST_ENDING = 4

/** The words of a `nameKey`, without accents or punctuation. */
export const plainWords = (key: string) =>
  /^[a-z]+(?: [a-z]+)*$/.test(key)
    ? key.split(" ")
    : (searchKey(key)
        .replace(/['’]/g, "")
        .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [])

function initialsOf(words: string[]) {
  let initials = ""
  for (const word of words) initials += word[0]
  return initials
}
const startOf = (word: string) => word.slice(0, 3)
const squashed = (words: string[]) => words.join("").replace(/s$/, "")

function file<T>(map: Map<string, T[]>, key: string, value: T) {
  const values = map.get(key)
  if (values) values.push(value)
  else map.set(key, [value])
}

function indexOf(lookup: Lookup<NameRow>) {
  const cached = indexes.get(lookup)
  if (cached) return cached
  const index: NameIndex = {
    byInitials: new Map(),
    byWord: new Map(),
    bySquashed: new Map(),
    wordsByStart: new Map(),
  }
  lookup.byKey.forEach((row, key) => {
    const words = plainWords(key)
    const name = { key, words, productId: row.productId ?? row.id }
    file(index.byInitials, initialsOf(words), name)
    file(index.bySquashed, squashed(words), name)
    for (const word of words) file(index.byWord, word, name)
  })
  for (const word of index.byWord.keys())
    file(index.wordsByStart, startOf(word), word)
  indexes.set(lookup, index)
  return index
}

const filedUnder = <T>(
  catalog: Catalog,
  find: (index: NameIndex) => T[] | undefined
) =>
  (find(indexOf(catalog.products)) ?? []).concat(
    find(indexOf(catalog.productSynonyms)) ?? []
  )

/** Names of as many words with the same first letters. */
export const withSameInitials = (words: string[], catalog: Catalog) =>
  filedUnder(catalog, ({ byInitials }) => byInitials.get(initialsOf(words)))

/** Names that differ only in spaces: "corn flour" and "cornflour". */
export const withSameLetters = (words: string[], catalog: Catalog) =>
  filedUnder(catalog, ({ bySquashed }) => bySquashed.get(squashed(words)))

export const withWord = (word: string, catalog: Catalog) =>
  filedUnder(catalog, ({ byWord }) => byWord.get(word))

/** The words in names that start as this one does. */
export const wordsStartingLike = (word: string, catalog: Catalog) =>
  filedUnder(catalog, ({ wordsByStart }) => wordsByStart.get(startOf(word)))

const isListed = (a: string, b: string) =>
  lookalikes.has(`${a}/${b}`) || lookalikes.has(`${b}/${a}`)

export const areLookalikes = (a: string, b: string) =>
  isListed(a, b) || isListed(stemKey(a), stemKey(b))

/** The product whose name or synonym differs only in number or punctuation. */
export function findInflected(
  name: string,
  catalog: Catalog
): Product | undefined {
  const key = nameKey(name)
  const words = plainWords(key)
  const letters = words.join(" ")
  const found = withSameInitials(words, catalog).find(
    (other) =>
      other.words.every((word, at) => word[1] === words[at]?.[1]) &&
      distance(letters, other.words.join(" ")) <= LONGEST_ENDING &&
      stemKey(other.key) === stemKey(key) &&
      !areLookalikes(key, other.key)
  )
  return found && catalog.products.byId.get(found.productId)
}
