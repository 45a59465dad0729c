import type { Catalog } from "@/types/catalog"
import type { Shelving, SoldAs } from "@/types/goods"
import type { RowIdentity } from "@/utils/goods-guide/identify-row"
import { stateOf } from "@/utils/goods-guide/words"
import { stemsOf } from "@/utils/text/names"

const UNKNOWN_FOOD: Shelving["when"] = {
  tinned: "tins",
  frozen: "frozen",
  ground: "spices",
}

const PRESERVED =
  /\b(?:cans?|tins?|jars?|pickled|preserved|in (?:\w+ ){0,3}(?:oil|brine|syrup|juice|sauce|vinegar)|(?:oil|water)[ -]packed)\b/i

/** The states that a row gives, with "fresh" last: "fresh ground mace" is ground. */
function statesOf({ text, cue = "" }: RowIdentity) {
  const firstChoice = text.replace(/\sor\s.*/i, "")
  const states: SoldAs[] = stemsOf(`${firstChoice} ${cue}`).flatMap(
    (stem) => stateOf(stem) ?? []
  )
  if (PRESERVED.test(firstChoice)) states.push("tinned")
  return states.sort((a, b) => Number(a === "fresh") - Number(b === "fresh"))
}

function shelfOf(row: RowIdentity) {
  if (row.good && !row.state) return row.good.shelf
  const group = row.good ?? row.kind
  if (group?.shelf === "household") return "household"
  // Any food is sold frozen if its name says so. A note may only mean "chill it".
  if (statesOf({ ...row, cue: "" }).includes("frozen")) return "frozen"
  const moves = group ? group.when : UNKNOWN_FOOD
  const state = statesOf(row).find((soldAs) => moves?.[soldAs])
  return (state && moves?.[state]) ?? group?.shelf
}

/**
 * The id of the starter category where a shopper would look for a row's good,
 * or null with no idea or where that category was deleted.
 */
export function suggestCategory(
  row: RowIdentity,
  catalog: Catalog
): string | null {
  const shelf = shelfOf(row)
  return shelf && catalog.categories.byId.has(shelf) ? shelf : null
}
