import type { SizedAmount } from "./catalog"

export type PlanStatus = "draft" | "listed" | "shopping" | "done"

export type Plan = { id: string; createdAt: number; status: PlanStatus }

type EntryBase = {
  id: string
  planId: string
  position: number
  note: string
  /** Carried over, received or the like: not part of the user's usual week. */
  isOneOff: boolean
  /** A meal of a finished trip that the Plan no longer shows. */
  isDismissed?: boolean
}

export type RecipeEntry = EntryBase & {
  kind: "recipe"
  recipeId: string
  servings: number
  productId: null
  quantity: null
  unitId: null
  size: null
}

export type GoodEntry = EntryBase &
  SizedAmount & {
    kind: "good"
    productId: string
    recipeId: null
    servings: null
  }

export type PlanEntry = RecipeEntry | GoodEntry

/** What one ingredient (already scaled) or one good asks for. */
export type Need = SizedAmount & {
  entryId: string
  /** Null for a good. */
  recipeName: string | null
  note: string
}

export type LineStatus = "open" | "ticked" | "unavailable" | "removed"

/** Every quantity of a line is in its `unitId`. */
export type ListLine = {
  id: string
  planId: string
  productId: string
  unitId: string | null
  /** Null on the line for needs without an amount. */
  requiredQty: number | null
  /** The user's own quantity, used in place of the required one. */
  ownQty: number | null
  stockQty: number
  boughtQty: number
  /** The part of `boughtQty` that unticking takes back. */
  lastTickQty: number
  status: LineStatus
  /** Removed by the user, as opposed to covered by stock. */
  isDeleted: boolean
  /** Ticked and hidden by "Clear ticked". */
  isCleared: boolean
  /** Empty once the plan no longer asks for the product. */
  needs: Need[]
}

export type PlannedItem = GoodEntry | (RecipeEntry & { recipeName: string })

/** An ingredient or a good of a plan, before scaling. */
export type NeedSource = Need & {
  productId: string
  plannedServings: number
  recipeServings: number
}
