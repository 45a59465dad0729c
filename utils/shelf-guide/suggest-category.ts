import { SHELF_WORDS } from "@/constants/shelf-words"
import type { Catalog } from "@/types/catalog"
import { stemsOf } from "@/utils/text/words"

/** The starter category where a shopper would look, or null with no idea. */
export function suggestCategory(
  name: string,
  catalog: Catalog,
  hints?: { unitId: string | null; note: string }
): string | null {
  const words = stemsOf(name)
  for (let start = 0; start < words.length; start++) {
    const phrase = words.slice(start).join(" ")
    const found = SHELF_WORDS.find(([, list]) =>
      list.split(", ").includes(phrase)
    )
    if (!found) continue
    const id =
      found[0] === "produce" && hints?.unitId === "can" ? "tins" : found[0]
    return catalog.categories.byId.has(id) ? id : null
  }
  return null
}
