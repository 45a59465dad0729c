import memoizeOne from "memoize-one"
import type { Catalog, Lookup } from "@/types/catalog"
import type { NewUnitWords } from "@/types/recipe-draft"
import type { Review } from "@/types/review"
import { patchLookup, type Named } from "@/utils/catalog/lookup"

// A lookup keys the parser's indexes, so an untouched one keeps its identity.
const patched = <T extends Named>(
  lookup: Lookup<T>,
  saved: T[],
  removedIds: string[] = []
) =>
  saved.length + removedIds.length > 0
    ? patchLookup(lookup, saved, removedIds)
    : lookup

export const withUnitWords = (catalog: Catalog, words: NewUnitWords) => ({
  ...catalog,
  units: patched(catalog.units, words.units),
  unitSynonyms: patched(catalog.unitSynonyms, words.unitSynonyms),
})

const withChanges = memoizeOne(
  (catalog: Catalog, words: NewUnitWords, droppedIds: string[]): Catalog => ({
    ...withUnitWords(catalog, words),
    productSynonyms: patched(catalog.productSynonyms, [], droppedIds),
  })
)

/** The catalog with the units and synonyms that it will have once the review is saved. */
export const draftCatalog = (review: Review, catalog: Catalog) =>
  withChanges(catalog, review.unitWords, review.droppedSynonymIds)
