import type { Unit, UnitSynonym } from "./catalog"
import type { ItemDraft, RecipeSource } from "./recipe"

/** The cookbook that a recipe will be in once it is saved. */
export type CookbookChoice =
  { kind: "known"; cookbookId: string } | { kind: "new"; name: string }

/** Unit words that a recipe teaches the app. Its ingredients may use their ids. */
export type NewUnitWords = { units: Unit[]; unitSynonyms: UnitSynonym[] }

export type IngredientDraft = ItemDraft & {
  /** Other text to remember for its product, known or new. */
  synonym?: string
  section?: string
}

export type RecipeDraft = {
  /** Left out for a new recipe. */
  id?: string
  cookbook: CookbookChoice
  name: string
  servings: number
  ingredients: IngredientDraft[]
  unitWords?: NewUnitWords
  /** Product synonyms that the user took back while entering it. */
  droppedSynonymIds?: string[]
  instructionsHtml?: string
  source?: RecipeSource
}
