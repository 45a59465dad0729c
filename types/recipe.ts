import type { ProductChoice, SizedAmount } from "./catalog"
import type { GoodEntry, RecipeEntry } from "./plan"

export type Cookbook = {
  id: string
  name: string
  /** Its id on the device that made it, if it came in a file. */
  originId: string | null
  createdAt: number
  updatedAt: number
}

export type SourceType = "web" | "book" | "magazine" | "photo" | "none"

export type RecipeSource = {
  sourceType: SourceType
  sourceText: string
  sourceUrl: string | null
  /** A file name: the app's image folder can move between updates. */
  sourcePhoto: string | null
}

export type Recipe = RecipeSource & {
  id: string
  cookbookId: string
  /** Its id on the device that made it, if it came in a file. */
  originId: string | null
  name: string
  servings: number
  instructionsHtml: string
  /** The file names of the images in `instructionsHtml`. */
  instructionImages: string[]
  updatedAt: number
}

export type Ingredient = SizedAmount & {
  id: string
  recipeId: string
  productId: string
  note: string
  /** The heading that it stands under, or "". */
  section: string
  position: number
}

/** An ingredient or a good that is not saved yet. */
export type ItemDraft = SizedAmount & { product: ProductChoice; note: string }

/** A recipe as lists show it. */
export type RecipeSummary = Pick<Recipe, "id" | "name" | "servings"> & {
  cookbookName: string
  /** The file name of its first image, or else of its source's. */
  photo: string | null
}

export type PlannedRecipe = RecipeEntry &
  Pick<RecipeSummary, "photo"> & { recipeName: string }

/** An entry as the Plan shows it. */
export type PlannedItem = GoodEntry | PlannedRecipe
