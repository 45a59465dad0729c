import { useCallback } from "react"
import { loadPlannedRecipes } from "@/api/recipes/cookbook-service"
import { planRecipe } from "@/api/trip/plan-service"
import { AppText } from "@/components/AppText"
import { Button } from "@/components/Button"
import { Stack } from "@/components/Stack"
import { useQuery } from "@/hooks/useQuery"
import { report } from "@/hooks/useToast"
import { countOf } from "@/utils/text/names"
import { goToTab } from "../navigation/navigation-ref"

export const servingsOf = (entries: { servings: number }[]) =>
  entries.reduce((sum, entry) => sum + entry.servings, 0)

type Props = { recipeId: string; servings: number }

/** A recipe's main action. It says when the plan has the recipe already. */
export function AddToPlan({ recipeId, servings }: Props) {
  const { result } = useQuery(
    useCallback(() => loadPlannedRecipes({ recipeId }), [recipeId]),
    ["planEntries", "plans"]
  )
  const planned = result?.ok ? result.value : []

  const add = () => report(planRecipe(recipeId, servings))

  if (planned.length === 0)
    return <Button label="Add to plan" shields onPress={add} />
  return (
    <>
      <AppText role="status" aria-live="polite" tone="muted">
        {`On the plan for ${countOf(servingsOf(planned), "serving")}`}
      </AppText>
      <Stack row>
        <Button grow kind="outline" label="Add again" shields onPress={add} />
        <Button grow label="View plan" onPress={() => goToTab("Plan")} />
      </Stack>
    </>
  )
}
