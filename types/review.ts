import type { ParsedRow, ProductMatch } from "./capture"
import type { Product, ProductChoice } from "./catalog"
import type { NewUnitWords } from "./recipe-draft"

/** The user's say on which product a text means. */
export type ProductAnswer = {
  product: ProductChoice
  /** Save the text as a synonym of the product. */
  isRemembered: boolean
}

/** An ingredient being entered. One that was saved before has no `source`. */
export type ReviewRow = ParsedRow &
  ProductAnswer & {
    /** Its place in the recipe, and its identity. */
    place: number
    /** Equal for rows with the same text, singular or plural. */
    textKey: string
    match: ProductMatch["kind"]
    suggestions: Product[]
    /** The user chose or confirmed the product. */
    isAnswered: boolean
  }

export type LeftOutLine = { place: number; source: string }

/** A recipe's ingredients before they are saved. */
export type Review = {
  rows: ReviewRow[]
  skipped: LeftOutLine[]
  unitWords: NewUnitWords
  /** Whether mapped text becomes a synonym unless the user says no. */
  remembers: boolean
}

/** Why a row needs a look. */
export type Doubt =
  "number" | "unit" | "takenName" | "spelling" | "similar" | "shelf"

/** A row, with what depends on the rows around it. */
export type CheckedRow = {
  row: ReviewRow
  doubt: Doubt | null
  /** How many later rows follow this one's product. */
  followers: number
  /** It takes its product from an earlier row with the same text. */
  isRepeat: boolean
}
