import { useNavigation } from "@react-navigation/native"
import { useCallback, useMemo, useRef, useState } from "react"
import { ScrollView, StyleSheet } from "react-native"
import { planRecipe } from "@/api/plan-service"
import { AppText } from "@/components/AppText"
import { Button } from "@/components/Button"
import { Chip } from "@/components/Chip"
import { EmptyState } from "@/components/EmptyState"
import { SearchField } from "@/components/forms/SearchField"
import { Icon } from "@/components/Icon"
import { Loaded } from "@/components/Loaded"
import { Row } from "@/components/Row"
import { RowList } from "@/components/RowList"
import { Screen } from "@/components/Screen"
import { Segmented } from "@/components/Segmented"
import { Stack } from "@/components/Stack"
import { useRecipeSearch, type SearchMode } from "@/hooks/useRecipeSearch"
import { report } from "@/hooks/useToast"
import type { RecipeSummary } from "@/types/recipe"
import { completeTerm } from "@/utils/search/ingredient-search"
import { countOf } from "@/utils/text/names"

const MODES = [
  { value: "name", label: "Name" },
  { value: "ingredient", label: "Ingredient" },
] as const

export function RecipeSearchScreen() {
  const navigation = useNavigation()
  const [mode, setMode] = useState<SearchMode>("name")
  const [typed, setTyped] = useState("")
  const { query, found, suggestions } = useRecipeSearch(mode, typed)
  const isAdding = useRef(false)

  const renderRecipe = useCallback(
    ({ item }: { item: RecipeSummary }) => {
      async function add() {
        // One visit adds one recipe, however many rows are tapped.
        if (isAdding.current) return
        isAdding.current = true
        isAdding.current = await report(planRecipe(item.id))
        if (isAdding.current) navigation.goBack()
      }
      return (
        <Row
          title={item.name}
          subtitle={`${item.cookbookName} · ${countOf(item.servings, "serving")}`}
          trailing={<Icon name="add" tone="accent" />}
          onPress={add}
        />
      )
    },
    [navigation]
  )

  const hasRecipes = query.result?.ok && query.result.value.recipes.length > 0
  const empty = useMemo(
    () => (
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
    ),
    [hasRecipes, navigation]
  )

  return (
    <Screen title="Add a recipe">
      <Stack padded style={styles.search}>
        <SearchField
          label="Search recipes"
          placeholder={
            mode === "name" ? "Search recipes" : "Such as: eggs, spinach"
          }
          value={typed}
          onChangeText={setTyped}
        />
        <Segmented
          label="Search by"
          options={MODES}
          value={mode}
          onChange={setMode}
        />
        {suggestions.length > 0 && (
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.suggestions}
          >
            <AppText size="caption" tone="muted">
              Did you mean
            </AppText>
            {suggestions.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                onPress={() => setTyped(completeTerm(typed, name))}
              />
            ))}
          </ScrollView>
        )}
      </Stack>
      <Loaded query={query}>
        {() => (
          <RowList
            data={found}
            renderItem={renderRecipe}
            ListEmptyComponent={empty}
          />
        )}
      </Loaded>
    </Screen>
  )
}

const styles = StyleSheet.create({
  search: { gap: 4, paddingBottom: 4 },
  suggestions: { alignItems: "center", gap: 8 },
})
