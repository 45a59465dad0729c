import { useNavigation } from "@react-navigation/native"
import { useCallback } from "react"
import { loadCookbook } from "@/api/recipes/cookbook-service"
import { Fab } from "@/components/Fab"
import { Loaded } from "@/components/Loaded"
import { Screen } from "@/components/Screen"
import { useQuery } from "@/hooks/useQuery"
import type { ScreenProps } from "@/types/navigation"
import { CookbookMenu } from "./CookbookMenu"
import { CookbookRecipes } from "./CookbookRecipes"
import { Deleted } from "./Deleted"

export function CookbookScreen({ route }: ScreenProps<"Cookbook">) {
  const { cookbookId } = route.params
  const navigation = useNavigation()
  const query = useQuery(
    useCallback(() => loadCookbook(cookbookId), [cookbookId]),
    ["cookbooks", "recipes"]
  )
  const cookbook = query.result?.ok ? query.result.value : null
  return (
    <Screen
      title={cookbook?.name ?? "Cookbook"}
      actions={
        cookbook && (
          <CookbookMenu
            cookbook={cookbook}
            recipeCount={cookbook.recipes.length}
            onDeleted={navigation.goBack}
          />
        )
      }
    >
      <Loaded query={query}>
        {(loaded) =>
          loaded ? (
            <CookbookRecipes recipes={loaded.recipes} />
          ) : (
            <Deleted what="cookbook" />
          )
        }
      </Loaded>
      {cookbook && (
        <Fab
          label="New recipe"
          onPress={() => navigation.navigate("RecipeEdit", { cookbookId })}
        />
      )}
    </Screen>
  )
}
