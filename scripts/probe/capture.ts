import { getCatalog } from "@/api/catalog/catalog-state"
import { unwrap } from "@/api/common/actions"
import { saveRecipe } from "@/api/recipes/recipe-service"
import { planRecipe } from "@/api/trip/plan-service"
import type { Copy } from "@/types/capture"
import { starterCatalog } from "@/utils/catalog/starter-catalog"
import { checkRows, draftsOf } from "@/utils/review/check-rows"
import { readCapture } from "@/utils/review/read-rows"

const starter = starterCatalog()

/** What Import Review shows for this copy on a new install. */
export function answer(copy: Copy) {
  const { review, name, servings, steps } = unwrap(readCapture(copy, starter))
  return {
    name,
    servings,
    steps,
    rows: review.rows.map(({ quantity, unitId, name, note, product }) => {
      const categoryId = product.kind === "new" ? product.categoryId : null
      return {
        quantity,
        unit: starter.units.byId.get(unitId ?? "")?.name ?? null,
        product: name,
        note,
        category: starter.categories.byId.get(categoryId ?? "")?.name ?? null,
      }
    }),
  }
}

/** Captures, saves and plans a recipe. Gives the number of rows that Review asked about. */
export async function planCaptured(
  name: string,
  text: string,
  servings: number,
  planned = servings
) {
  const catalog = getCatalog()
  const { review } = unwrap(readCapture({ text }, catalog))
  const recipe = unwrap(
    await saveRecipe({
      cookbook: { kind: "new", name },
      name,
      servings,
      ingredients: draftsOf(review, catalog),
    })
  )
  unwrap(await planRecipe(recipe.id, planned))
  return checkRows(review, catalog).filter(({ doubt }) => doubt).length
}
