import type { StarterCategoryId } from "@/constants/starter-categories"
import type { Product, SizedAmount } from "./catalog"

/** Grams of a good, as it is bought, by the id of a starter unit. "piece" is a count. */
export type Weights = Partial<Record<string, number>>

export type Part = "juice" | "zest" | "yolk" | "white" | "cooked"

/** The state in which a food is sold. */
export type SoldAs = "fresh" | "dried" | "ground" | "tinned" | "frozen"

export type Shelving = {
  shelf: StarterCategoryId
  /** The states that move it to another shelf. */
  when?: Partial<Record<SoldAs, StarterCategoryId>>
  /** Words that add nothing: "cheese" for parmesan. */
  idle?: string
}

/** All that the app knows of one everyday good. Lists of words are parted by commas. */
export type Good = Shelving & {
  /** English names, any of which may stand for the others. */
  names: string
  abroad?: Partial<Record<"de" | "fr" | "es" | "it" | "nl" | "sv", string>>
  /** Words that make no other good, and go to the note: "russet" for potatoes. */
  varieties?: string
  /** The word that goes unsaid, by unit or by a cue in the note: a "tsp" of ginger is "ground". */
  implied?: Partial<Record<string, string>>
  /** How it is bought: by "piece", "weight" or "volume", or in a starter unit such as "bunch". */
  sold: string
  grams?: Weights
  /** A stick of it is exactly 8 tbsp, or 4 oz. */
  hasSticks?: true
  /** What a measure of a part costs. */
  parts?: Partial<Record<Part, Weights>>
  /** The grams that most homes keep, if they keep it. Infinity for what comes from the tap. */
  kept?: number
}

/** What a row says besides its name. */
export type RowFacts = Partial<SizedAmount> & {
  note?: string
  /** The text that it was read from, which shows the order of its words. */
  source?: string
  /** Typed as a good to buy, where "lemon juice" is a bottle and no part of a lemon. */
  isTyped?: boolean
}

export type ProductMatch = {
  /** The name with what the row adds to it, "canned tomatoes": the text to save as a synonym. */
  text: string
  /** The name of a new product: `text` less its idle words. */
  name: string
  /** The shelf of a new product, or null with no idea. */
  categoryId: string | null
  /** The row's note, after the words that the product's name leaves out. */
  note: string
  /** The unit that the name held: leaf, for "7 basil leaves". */
  countedIn?: string
  /** Known products that a cook would have to think about. Mostly none. */
  suggestions: Product[]
} & (
  | {
      /**
       * exact: its name or a synonym. inflected: a singular or plural of one.
       * same: the same good by another name. near: a guess, to be looked at.
       */
      kind: "exact" | "inflected" | "same" | "near"
      product: Product
    }
  | { kind: "unknown" }
)
