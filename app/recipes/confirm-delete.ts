import {
  deleteCookbook,
  loadPlannedRecipes,
} from "@/api/recipes/cookbook-service"
import { deleteRecipe } from "@/api/recipes/recipe-service"
import { askToConfirm } from "@/components/sheets/confirm"
import { report } from "@/hooks/useToast"
import { countOf } from "@/utils/text/names"

type Named = { id: string; name: string }

/** Names the plan entries that would go, then asks. */
async function confirmed(
  name: string,
  loss: string,
  scope: Parameters<typeof loadPlannedRecipes>[0]
) {
  const planned = await loadPlannedRecipes(scope)
  if (!planned.ok) return report(planned)
  const entries = planned.value.map(
    (entry) => `\n• ${entry.name}, ${countOf(entry.servings, "serving")}`
  )
  const warning =
    entries.length > 0 ? `This comes off your plan:${entries.join("")}\n\n` : ""
  return askToConfirm({
    title: `Delete “${name}”?`,
    text: `${warning}${loss}`,
    yes: "Delete",
  })
}

/** True once it is deleted. */
export const askToDeleteRecipe = async ({ id, name }: Named) =>
  (await confirmed(name, "The recipe is deleted for good.", {
    recipeId: id,
  })) && report(deleteRecipe(id))

/** True once it is deleted. */
export async function askToDeleteCookbook(
  { id, name }: Named,
  recipeCount: number
) {
  const loss =
    recipeCount === 0
      ? "The cookbook is empty."
      : `The cookbook and its ${countOf(recipeCount, "recipe")} are deleted for good.`
  return (
    (await confirmed(name, loss, { cookbookId: id })) &&
    report(deleteCookbook(id))
  )
}
