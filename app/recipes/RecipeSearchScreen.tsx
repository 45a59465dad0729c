import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { ScrollView, StyleSheet } from "react-native"
import { AppText } from "@/components/AppText"
import { Button } from "@/components/Button"
import { Chip } from "@/components/Chip"
import { SearchField } from "@/components/forms/SearchField"
import { Loaded } from "@/components/Loaded"
import { Screen } from "@/components/Screen"
import { Segmented } from "@/components/Segmented"
import { Stack } from "@/components/Stack"
import { completeTerm } from "@/utils/search/ingredient-search"
import { SearchResults } from "./SearchResults"
import { useRecipeSearch, type SearchMode } from "./useRecipeSearch"

const MODES = [
  { value: "name", label: "Name" },
  { value: "ingredient", label: "Ingredient" },
] as const

export function RecipeSearchScreen() {
  const navigation = useNavigation()
  const [mode, setMode] = useState<SearchMode>("name")
  const [typed, setTyped] = useState("")
  const { query, found, suggestions } = useRecipeSearch(mode, typed)
  return (
    <Screen
      title="Add recipes"
      footer={
        <Button
          label="Done"
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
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
                label={name}
                onPress={() => setTyped(completeTerm(typed, name))}
              />
            ))}
          </ScrollView>
        )}
      </Stack>
      <Loaded query={query}>
        {({ recipes }) => (
          <SearchResults found={found} hasRecipes={recipes.length > 0} />
        )}
      </Loaded>
    </Screen>
  )
}

const styles = StyleSheet.create({
  search: { gap: 4, paddingBottom: 4 },
  suggestions: { alignItems: "center", gap: 8 },
})
