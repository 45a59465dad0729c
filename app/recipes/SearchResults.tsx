import { useNavigation } from "@react-navigation/native"
import { memo, useDeferredValue, useMemo } from "react"
import { Keyboard } from "react-native"
import { planRecipe } from "@/api/trip/plan-service"
import { Button } from "@/components/Button"
import { ChoiceRow } from "@/components/ChoiceRow"
import { EmptyState } from "@/components/EmptyState"
import { RowList } from "@/components/RowList"
import type { RecipeEntry } from "@/types/plan"
import type { RecipeSummary } from "@/types/recipe"
import { capitalised } from "@/utils/catalog/wording"
import { countOf } from "@/utils/text/names"
import { removeEntries, reportAdding } from "../plan/entry-actions"
import { servingsOf } from "./AddToPlan"
import { Thumbnail } from "./Thumbnail"

const SCREENFUL = 12

// Keyed by place, new results change the text of rows and build no new ones.
const placeOf = (_: unknown, index: number) => String(index)

type RowProps = { recipe: RecipeSummary; planned: RecipeEntry[] }

const ResultRow = memo(function ResultRow({ recipe, planned }: RowProps) {
  const name = capitalised(recipe.name)
  const entries = planned.filter(({ recipeId }) => recipeId === recipe.id)
  const isPlanned = entries.length > 0
  const servings = isPlanned
    ? `Planned for ${servingsOf(entries)}`
    : countOf(recipe.servings, "serving")
  return (
    <ChoiceRow
      role="checkbox"
      title={name}
      subtitle={`${recipe.cookbookName} · ${servings}`}
      trailing={<Thumbnail photo={recipe.photo} />}
      isChecked={isPlanned}
      shields
      onPress={() =>
        isPlanned
          ? removeEntries(entries, name)
          : reportAdding(planRecipe(recipe.id))
      }
    />
  )
})

type Props = {
  found: RecipeSummary[]
  planned: RecipeEntry[]
  hasRecipes: boolean
}

/** A tick puts a recipe on the plan, and unticking takes it off. */
export const SearchResults = memo(function SearchResults(props: Props) {
  const { found, planned, hasRecipes } = props
  const navigation = useNavigation()
  // What is in sight is drawn first, and the rest just after.
  const isSettled = useDeferredValue(found) === found
  const shown = useMemo(
    () => (isSettled ? found : found.slice(0, SCREENFUL)),
    [found, isSettled]
  )

  return (
    <RowList
      data={shown}
      keyExtractor={placeOf}
      extraData={planned}
      onScrollBeginDrag={Keyboard.dismiss}
      windowSize={3}
      renderItem={({ item }) => <ResultRow recipe={item} planned={planned} />}
      ListEmptyComponent={
        <EmptyState
          icon={hasRecipes ? "search-off" : "restaurant"}
          title={hasRecipes ? "No recipes match" : "No recipes yet"}
          text={
            hasRecipes
              ? "Try other words, or add the recipe."
              : "Type or paste your first one."
          }
        >
          <Button
            kind="outline"
            label="New recipe"
            onPress={() => navigation.navigate("RecipeEdit", {})}
          />
        </EmptyState>
      }
    />
  )
})
