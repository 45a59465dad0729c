import type { WordGroup } from "@/constants/shelf-words"
import type { StarterCategoryId } from "@/constants/starter-categories"
import type { Catalog } from "@/types/catalog"
import { headGroup } from "./head-word"
import { soldAsByHints, soldAsByName, type ShelfHints } from "./sold-as"

const UNKNOWN_FOOD: WordGroup["when"] = {
  tinned: "tins",
  frozen: "frozen",
  ground: "spices",
}

function shelfOf(
  name: string,
  hints: ShelfHints
): StarterCategoryId | undefined {
  const group = headGroup(name)
  if (group?.shelf === "household") return "household"

  const named = soldAsByName(name)
  // Any food is sold frozen if its name says so. A note may only mean "chill it".
  if (named.includes("frozen")) return "frozen"

  const moves = group ? group.when : UNKNOWN_FOOD
  // "Fresh" settles it, whatever else a note allows.
  const state = [...named, ...soldAsByHints(name, hints)].find(
    (soldAs) => soldAs === "fresh" || moves?.[soldAs]
  )
  return (state && moves?.[state]) ?? group?.shelf
}

/**
 * The id of the starter category where a shopper would look for a product, or
 * null with no idea or where that category was deleted.
 */
export function suggestCategory(
  name: string,
  catalog: Catalog,
  hints: ShelfHints = { unitId: null, note: "" }
): string | null {
  const shelf = shelfOf(name, hints)
  return shelf && catalog.categories.byId.has(shelf) ? shelf : null
}
