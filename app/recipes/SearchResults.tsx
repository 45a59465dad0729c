import { useNavigation } from "@react-navigation/native"
import { memo, useDeferredValue, useMemo } from "react"
import { planRecipe } from "@/api/trip/plan-service"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { Icon } from "@/components/Icon"
import { Row } from "@/components/Row"
import { RowList } from "@/components/RowList"
import { report } from "@/hooks/useToast"
import type { RecipeSummary } from "@/types/recipe"
import { countOf } from "@/utils/text/names"

const SCREENFUL = 12
const PLUS = <Icon name="add" tone="accent" />

// Keyed by place, new results change the text of rows and build no new ones.
const placeOf = (_: unknown, index: number) => String(index)

type RowProps = { recipe: RecipeSummary }

const ResultRow = memo(function ResultRow({ recipe }: RowProps) {
  return (
    <Row
      title={recipe.name}
      subtitle={`${recipe.cookbookName} · ${countOf(recipe.servings, "serving")}`}
      trailing={PLUS}
      role="checkbox"
      aria-checked={false}
      shields
      onPress={() => report(planRecipe(recipe.id))}
    />
  )
})

type Props = { found: RecipeSummary[]; hasRecipes: boolean }

/** A tap on a recipe plans it. */
export const SearchResults = memo(function SearchResults(props: Props) {
  const { found, hasRecipes } = props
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
      windowSize={3}
      renderItem={({ item }) => <ResultRow recipe={item} />}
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
