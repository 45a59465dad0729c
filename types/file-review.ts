import type { Catalog, Category, Product, ProductChoice, Unit } from "./catalog"
import type { CookbookFile, FileRecipe, Item, ListFile } from "./exchange"
import type { GoodEntry } from "./plan"
import type { Recipe } from "./recipe"
import type { CookbookChoice } from "./recipe-draft"

/** Checked and sanitised. Its image names are keys into the file, not files. */
export type ReceivedRecipe = FileRecipe & Pick<Recipe, "instructionImages">

export type ReceivedFile =
  ListFile | (Omit<CookbookFile, "recipes"> & { recipes: ReceivedRecipe[] })

/** One of a file's unit is `factor` of `unit`, which may not be saved yet. */
export type UnitMatch = { from: Unit; unit: Unit; factor: number }

/** How a file's ids read on this device. */
export type Matches = {
  /** This device's catalog, with the units that the file would add. */
  catalog: Catalog
  units: ReadonlyMap<string, UnitMatch>
  /** A category may not be saved yet. */
  categories: ReadonlyMap<string, Category>
  /** Where its name or a synonym is known. A conflict unless the category agrees. */
  products: ReadonlyMap<string, { mine: Product; isConflict: boolean }>
}

export type ProductQuestion = {
  kind: "category" | "synonym" | "spelling" | "unknown"
  theirs: Product
  category: Category
  /** What its name or spelling matches here, then what a past import made of it. */
  candidates: Product[]
  /** What is saved unless the user chooses otherwise. */
  suggested: ProductChoice
}

export type ChangedRecipe = { theirs: ReceivedRecipe; mine: Recipe }

/** `mine` is the good that an earlier file of the same list left on the plan. */
export type ReceivedLine = { theirs: Item; mine?: GoodEntry; entryId: string }

export type Destination = {
  suggested: CookbookChoice
  /** The name here, if it came before, else the name in the file. */
  name: string
  /** A different cookbook that has its name. */
  namesakeId?: string
  takenNames: ReadonlySet<string>
}

/** A file set against this device's data. Nothing is written yet. */
export type FileReview = {
  file: ReceivedFile
  matches: Matches
  questions: ProductQuestion[]
  fresh: ReceivedRecipe[]
  changed: ChangedRecipe[]
  /** A list's lines that the plan lacks, or holds with another amount. */
  lines: ReceivedLine[]
  /** Where new recipes go; null for a list, or if every recipe is here already. */
  destination: Destination | null
}

/** Only what the user chose: the rest follows the review's suggestions. */
export type Answers = {
  products: ReadonlyMap<string, ProductChoice>
  /** The origin ids of the changed recipes to take from the file. */
  replaced: ReadonlySet<string>
  cookbook?: CookbookChoice
}
