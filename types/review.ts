import type { ParsedPaste, ParsedRow } from "./capture"
import type { Product, ProductChoice } from "./catalog"
import type { ProductMatch } from "./goods"
import type { NewUnitWords } from "./recipe-draft"

/** What the browser has read, and hands to Import Review. */
export type CapturedRecipe = ParsedPaste & {
  sourceUrl: string | null
  /** The steps were taken with their own button, so no copy of ingredients changes them. */
  hasOwnSteps: boolean
}

/** The user's say on which product a row means. */
export type ProductAnswer = {
  product: ProductChoice
  /** The user ticked its text to be a synonym of the product. */
  isRemembered: boolean
}

export type PlacedRow = Omit<ParsedRow, "section"> & {
  /** Its place in the recipe, and its identity. */
  place: number
  /** Its name if `possibleUnit`, which Review has taken for its unit, is none. */
  countedName?: string
}

/** An ingredient being entered. One that was saved before has no `source`. */
export type ReviewRow = PlacedRow &
  ProductAnswer & {
    match: Omit<ProductMatch, "note"> & { product?: Product }
    /** The user chose or confirmed the product. */
    isAnswered: boolean
    /** It was read with no unit, so its text may hold one that the app does not know. */
    wasCounted: boolean
  }

/** It stands above the row at its place. One with no title ends the section before. */
export type Heading = { place: number; title: string }

export type LeftOutLine = { place: number; source: string }

/** A recipe's ingredients before they are saved. Each list is in order of place. */
export type Review = {
  rows: ReviewRow[]
  headings: Heading[]
  skipped: LeftOutLine[]
  unitWords: NewUnitWords
  droppedSynonymIds: string[]
}

/** Why a row needs a look. */
export type Doubt = "number" | "unit" | "takenName" | "spelling" | "similar"

/** A row, with what depends on the rows around it. */
export type CheckedRow = {
  row: ReviewRow
  doubt: Doubt | null
  /** Saving will make its text a synonym. */
  isSynonym: boolean
}
