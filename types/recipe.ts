import type { Amount, ProductChoice } from "./catalog"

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

export type Ingredient = Amount & {
  id: string
  recipeId: string
  productId: string
  note: string
  position: number
}

/** An ingredient or a good that is not saved yet. */
export type ItemDraft = Amount & { product: ProductChoice; note: string }

/** A recipe as lists show it. */
export type RecipeSummary = Pick<Recipe, "id" | "name" | "servings"> & {
  cookbookName: string
}
