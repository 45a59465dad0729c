import type { Equivalent, SizedAmount } from "./catalog"

export type PlanStatus = "draft" | "listed" | "shopping" | "done"

/** Another phone's trip, as of the latest file that told of it. */
export type SharedTrip = { phoneId: string; tripId: string; sentAt: number }

export type Plan = {
  id: string
  createdAt: number
  status: PlanStatus
  /** The answer to Combine, or null. Each plan hands it to the next, as it does `sharedTrips`. */
  isCombining: boolean | null
  /** One for each phone, with the plan that it first joined. */
  sharedTrips: (SharedTrip & { joinedPlanId: string })[]
}

type EntryBase = {
  id: string
  planId: string
  position: number
  note: string
  /** Carried over, received or the like: not part of the user's usual week. */
  isOneOff: boolean
  /** The other phone's trip that it is a share of. */
  tripId?: string | null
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
export type Demand = SizedAmount & {
  entryId: string
  /** Null for a good. */
  recipeName: string | null
  isOneOff: boolean
  tripId: string | null
  note: string
}

/** What is left to buy for one trip, away from its line. Null is this phone's own trip. */
export type Leftover = SizedAmount & {
  productId: string
  note: string
  tripId: string | null
}

/** A demand on a line, with what it comes to in the line's unit. */
export type Need = Demand & { worth: number }

/** How a line is bought. It is worked out with the list, so drawing one needs no guide. */
export type Buying = {
  /** "cooked" or "juice", while the line measures that and not the good as bought. */
  part: string
  /** `worth` is one pack in the line's unit. */
  pack: (Equivalent & { worth: number }) | null
  isEstimate: boolean
  /** "onions" for the product "onion", if it is a good that is counted. */
  plural?: string
  /** The remarks that matter in the aisle. */
  note: string
  /** Proposed by the guide; covered; needed beyond what a home keeps; running low. */
  staple: "likely" | "kept" | "large" | "low" | null
}

export type LineStatus = "open" | "ticked" | "unavailable" | "removed"

/** Every quantity of a line is in its `unitId`. */
export type ListLine = {
  id: string
  planId: string
  productId: string
  unitId: string | null
  /** Null if none of its needs has an amount. */
  requiredQty: number | null
  /** The user's own quantity, and what was required when they set it. */
  ownQty: number | null
  ownBaseQty: number
  /** The goods that were added to the line, in order, and how much was seen to after each. */
  additions: { key: string; metQty: number }[]
  stockQty: number
  /** The stock that was entered before "Have all". */
  typedStockQty: number
  boughtQty: number
  /** The part of `boughtQty` that unticking takes back. */
  lastTickQty: number
  /** The parts of `boughtQty` that were for other phones' trips, by trip id. */
  boughtFor: Record<string, number>
  /** What was open when the user deleted the line. */
  droppedQty: number
  /** The part of `droppedQty` that restoring takes back. */
  lastDropQty: number
  status: LineStatus
  /** Removed by the user, as opposed to covered by stock. */
  isDeleted: boolean
  /** Ticked and hidden by "Clear ticked". */
  isCleared: boolean
  /** The mark outlasts a tick or a deletion, so that taking those back restores it. */
  isUnavailable: boolean
  /** Empty once the plan no longer asks for the product. */
  needs: Need[]
  buying: Buying
}

/** What the plan asks of one line. */
export type Requirement = Pick<
  ListLine,
  "productId" | "unitId" | "requiredQty" | "needs" | "buying"
>

/** An ingredient or a good of a plan, before scaling. */
export type NeedSource = Demand & {
  productId: string
  plannedServings: number
  recipeServings: number
}
