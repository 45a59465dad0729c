import { useState } from "react"
import { ScrollView, StyleSheet } from "react-native"
import { AppText } from "@/components/AppText"
import { Chip } from "@/components/Chip"
import { DoneButton } from "@/components/DoneButton"
import { SearchField } from "@/components/forms/SearchField"
import { Loaded } from "@/components/Loaded"
import { Screen } from "@/components/Screen"
import { Segmented } from "@/components/Segmented"
import { Stack } from "@/components/Stack"
import { capitalised } from "@/utils/catalog/wording"
import { completeTerm } from "@/utils/search/ingredient-search"
import { usePlan } from "../plan/usePlan"
import { SearchResults } from "./SearchResults"
import { useRecipeSearch, type SearchMode } from "./useRecipeSearch"

const MODES = [
  { value: "name", label: "Name" },
  { value: "ingredient", label: "Ingredient" },
] as const

export function RecipeSearchScreen() {
  const [mode, setMode] = useState<SearchMode>("name")
  const [typed, setTyped] = useState("")
  const { query, found, suggestions } = useRecipeSearch(mode, typed)
  const planned = usePlan().recipes
  const names = planned
    .map(({ recipeName }) => capitalised(recipeName))
    .reverse()
  return (
    <Screen
      title="Add recipes"
      footer={
        <>
          <AppText role="status" size="caption" tone="muted" numberOfLines={1}>
            {names.length > 0
              ? `${names.length} planned: ${names.join(", ")}`
              : "Tick the recipes to plan."}
          </AppText>
          <DoneButton />
        </>
      }
    >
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
                label={capitalised(name)}
                onPress={() => setTyped(completeTerm(typed, name))}
              />
            ))}
          </ScrollView>
        )}
      </Stack>
      <Loaded query={query}>
        {({ recipes }) => (
          <SearchResults
            found={found}
            planned={planned}
            hasRecipes={recipes.length > 0}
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
