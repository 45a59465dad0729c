import { acceptMatch, matchProduct } from "@/utils/capture/match-product"
import { parsePaste } from "@/utils/capture/parse-paste"
import { starterCatalog } from "@/utils/catalog/starter-catalog"

const catalog = starterCatalog()

/** The rows that Import Review shows for this text on a new install. */
export function answer({ text }: { text: string }) {
  const paste = parsePaste(text, catalog)
  if (!paste.ok) return { rows: [], error: paste.problem.message }
  return {
    rows: paste.value.rows.map(({ quantity, unitId, name, note }) => {
      const choice = acceptMatch(
        name,
        matchProduct(name, catalog, { quantity, unitId, note })
      )
      const categoryId = choice.kind === "new" ? choice.categoryId : null
      return {
        quantity,
        unit: catalog.units.byId.get(unitId ?? "")?.name ?? null,
        product: name,
        note,
        category: catalog.categories.byId.get(categoryId ?? "")?.name ?? null,
      }
    }),
  }
}
