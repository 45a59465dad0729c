import { useNavigation } from "@react-navigation/native"
import { useCallback, useState } from "react"
import { loadRecipe } from "@/api/recipes/recipe-service"
import { IconButton } from "@/components/IconButton"
import { Loaded } from "@/components/Loaded"
import { Screen } from "@/components/Screen"
import { useQuery } from "@/hooks/useQuery"
import type { ScreenProps } from "@/types/navigation"
import { showRecipeShareMenu } from "../exchange/share-actions"
import { AddToPlan } from "./AddToPlan"
import { askToDeleteRecipe } from "./confirm-delete"
import { Deleted } from "./Deleted"
import { RecipeBody } from "./RecipeBody"

export function RecipeScreen({ route }: ScreenProps<"Recipe">) {
  const { recipeId } = route.params
  const navigation = useNavigation()
  const query = useQuery(
    useCallback(() => loadRecipe(recipeId), [recipeId]),
    ["recipes", "ingredients", "cookbooks"]
  )
  const recipe = query.result?.ok ? query.result.value : null
  const [stepped, setStepped] = useState<number>()
  const servings = stepped ?? route.params.servings ?? recipe?.servings ?? 1

  async function remove() {
    if (recipe && (await askToDeleteRecipe(recipe))) navigation.goBack()
  }

  const actions = (
    <>
      <IconButton
        icon="edit"
        label="Edit"
        onPress={() => navigation.navigate("RecipeEdit", { recipeId })}
      />
      <IconButton
        icon="share"
        label="Share"
        onPress={() => showRecipeShareMenu(recipeId)}
      />
      <IconButton icon="delete-outline" label="Delete" onPress={remove} />
    </>
  )
  return (
    <Screen
      title="Recipe"
      actions={recipe && actions}
      footer={recipe && <AddToPlan recipeId={recipeId} servings={servings} />}
    >
      <Loaded query={query}>
        {(loaded) =>
          loaded ? (
            <RecipeBody
              recipe={loaded}
              servings={servings}
              onServings={setStepped}
            />
          ) : (
            <Deleted what="recipe" />
          )
        }
      </Loaded>
    </Screen>
  )
}
