import type { StarterCategoryId } from "@/constants/starter-categories"

/** Grams of a good, as it is bought, by the id of a starter unit. "piece" is a count. */
export type Weights = Partial<Record<string, number>>

export type Part = "juice" | "zest" | "yolk" | "white" | "cooked"

/** All that the app knows of one everyday good. */
export type Good = {
  /** English names, parted by commas. */
  names: string
  abroad?: Partial<Record<"de" | "fr" | "es" | "it" | "nl" | "sv", string>>
  shelf: StarterCategoryId
  /** How it is bought: by "piece", "weight" or "volume", or in a starter unit such as "bunch". */
  sold: string
  grams?: Weights
  /** What a measure of a part costs. */
  parts?: Partial<Record<Part, Weights>>
  /** The grams that most homes keep, if they keep it. Infinity for what comes from the tap. */
  kept?: number
}
