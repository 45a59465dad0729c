import { getCatalog } from "@/api/catalog/catalog-state"
import { unwrap } from "@/api/common/actions"
import { saveRecipe } from "@/api/recipes/recipe-service"
import { planRecipe } from "@/api/trip/plan-service"
import type { Copy } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import { readClip, withClip } from "@/utils/browser/capture"
import { starterCatalog } from "@/utils/catalog/starter-catalog"
import { amountFor, checkRows, draftOfReview } from "@/utils/review/check-rows"
import { draftCatalog } from "@/utils/review/draft-catalog"
import { reviewOfCapture, USUAL_SERVINGS } from "@/utils/review/read-rows"

const starter = starterCatalog()

/** "Use as ingredients" with no page open, then "Review import". */
function openReview(copy: Copy, saved: Catalog) {
  const clip = unwrap(readClip("ingredients", copy, saved))
  const capture = withClip(null, clip, null)
  const review = reviewOfCapture(capture, saved)
  return { capture, review, catalog: draftCatalog(review, saved) }
}

/** What Import Review shows for this copy on a new install. Guessed servings are null. */
export function answer(copy: Copy) {
  const { capture, review, catalog } = openReview(copy, starter)
  const { name, servings, steps } = capture
  const rows = review.rows.map((row) => {
    const { quantity, unitId } = amountFor(row, servings ?? USUAL_SERVINGS)
    const categoryId = row.product.kind === "new" ? row.product.categoryId : ""
    return {
      quantity,
      unit: catalog.units.byId.get(unitId ?? "")?.name ?? null,
      product: row.name,
      note: row.note,
      category: catalog.categories.byId.get(categoryId ?? "")?.name ?? null,
    }
  })
  return { name, servings, steps, rows }
}

/** Captures, saves and plans a recipe. Gives the number of rows that Review asked about. */
export async function planCaptured(
  name: string,
  text: string,
  servings: number,
  planned = servings
) {
  const { review, catalog } = openReview({ text }, getCatalog())
  const recipe = unwrap(
    await saveRecipe({
      cookbook: { kind: "new", name },
      name,
      servings,
      ...draftOfReview(review, servings, catalog),
    })
  )
  unwrap(await planRecipe(recipe.id, planned))
  return checkRows(review, catalog).filter(({ doubt }) => doubt).length
}
