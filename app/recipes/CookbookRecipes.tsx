import { useNavigation } from "@react-navigation/native"
import { useState, type ReactElement } from "react"
import { Keyboard } from "react-native"
import { EmptyState } from "@/components/EmptyState"
import { SearchField } from "@/components/forms/SearchField"
import { Loaded } from "@/components/Loaded"
import { Row } from "@/components/Row"
import { RowList } from "@/components/RowList"
import { Stack } from "@/components/Stack"
import type { RecipeSummary } from "@/types/recipe"
import { capitalised } from "@/utils/catalog/wording"
import { countOf } from "@/utils/text/names"
import { filterByName } from "@/utils/text/search"
import { Thumbnail } from "./Thumbnail"
import { useRecipeSearch } from "./useRecipeSearch"

type Props = { recipes: RecipeSummary[] }

function RecipeRows({ recipes, empty }: Props & { empty?: ReactElement }) {
  const navigation = useNavigation()
  return (
    <RowList
      underFab
      data={recipes}
      onScrollBeginDrag={Keyboard.dismiss}
      ListEmptyComponent={empty}
      renderItem={({ item }) => (
        <Row
          title={capitalised(item.name)}
          subtitle={countOf(item.servings, "serving")}
          trailing={<Thumbnail photo={item.photo} />}
          onPress={() => navigation.navigate("Recipe", { recipeId: item.id })}
        />
      )}
    />
  )
}

// A part of its own, so that ingredients are read only once something is typed.
function Matches({ recipes, typed }: Props & { typed: string }) {
  const { query, found } = useRecipeSearch("ingredient", typed)
  const ids = new Set(found.map(({ id }) => id))
  const matches = new Set([
    ...filterByName(recipes, typed),
    ...recipes.filter(({ id }) => ids.has(id)),
  ])
  const none = () => (
    <EmptyState
      icon="search-off"
      title="No recipes match"
      text="Try another name or ingredient."
    />
  )
  return (
    <RecipeRows
      recipes={[...matches]}
      empty={<Loaded query={query}>{none}</Loaded>}
    />
  )
}

/** A cookbook's recipes, under a field that finds them by name and then by ingredient. */
export function CookbookRecipes({ recipes }: Props) {
  const [typed, setTyped] = useState("")
  if (recipes.length === 0)
    return (
      <EmptyState
        icon="restaurant"
        title="No recipes yet"
        text="Tap + to type or paste one."
      />
    )
  return (
    <>
      <Stack padded>
        <SearchField
          label="Search this cookbook"
          value={typed}
          onChangeText={setTyped}
        />
      </Stack>
      {typed.trim() ? (
        <Matches recipes={recipes} typed={typed} />
      ) : (
        <RecipeRows recipes={recipes} />
      )}
    </>
  )
}
