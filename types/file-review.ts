import type { Catalog, Category, Product, ProductChoice, Unit } from "./catalog"
import type {
  CookbookFile,
  FileProduct,
  FileRecipe,
  Item,
  ListFile,
  Share,
} from "./exchange"
import type { ProductMatch } from "./goods"
import type { Plan, SharedTrip } from "./plan"
import type { Recipe } from "./recipe"
import type { CookbookChoice } from "./recipe-draft"

/** Checked and sanitised. Its image names are keys into the file, not files. */
export type ReceivedRecipe = FileRecipe & Pick<Recipe, "instructionImages">

export type ReceivedFile =
  ListFile | (Omit<CookbookFile, "recipes"> & { recipes: ReceivedRecipe[] })

/** One of a file's unit is `factor` of `unit`, which may not be saved yet. */
export type UnitMatch = { from: Unit; unit: Unit; factor: number }

/** The ids that senders' products and cookbooks were given here. Some may be gone. */
export type Origins = ReadonlyMap<string, string>

export type ReceivedProduct = {
  /** The file's product, or the good that its row makes of it: "canned tomatoes". */
  theirs: FileProduct
  /** Its category as the sender names it. */
  shelfThere: string
  /** Where it would be added. The category may not be saved yet. */
  category: Category
  match: ProductMatch
  /** The product that it matches. */
  mine?: Product
  /** What a past import made of it. */
  earlier?: Product
}

/** `note` is the row's note if it takes the product that it matches. */
export type RowMatch = { product: ReceivedProduct; note: string }

/** How a file's ids read on this device. */
export type Matches = {
  /** This device's catalog, with the units that the file would add. */
  catalog: Catalog
  units: ReadonlyMap<string, UnitMatch>
  rowOf: (item: Item) => RowMatch
}

export type ProductQuestion = ReceivedProduct & {
  kind: "category" | "synonym" | "spelling" | "unknown"
  /** The known products that its picker offers. */
  candidates: Product[]
  /** What is saved unless the user chooses otherwise. */
  suggested: ProductChoice
}

export type ChangedRecipe = { theirs: ReceivedRecipe; mine: Recipe }

/** What a list file brings that this phone lacks. */
export type ListNews = {
  /** The plan that the file was set against. */
  plan: Plan
  /** The trips of which it has the latest word, and their shares. */
  trips: SharedTrip[]
  shares: Share[]
  /** The sender has begun a new trip, and this plan is still on their last one. */
  isNewTrip: boolean
}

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
  /** Null for a cookbook. */
  news: ListNews | null
  /** Where new recipes go; null for a list, or if every recipe is here already. */
  destination: Destination | null
}

/** Only what the user chose: the rest follows the review's suggestions. */
export type Answers = {
  products: ReadonlyMap<string, ProductChoice>
  /** The origin ids of the changed recipes to take from the file. */
  replaced: ReadonlySet<string>
  cookbook?: CookbookChoice
  /** Not to finish the trip in progress before a new one joins it. */
  keepsTrip?: boolean
}
