import { Screen } from "@/components/Screen"

export function RecipeSearchScreen() {
  return <Screen title="RecipeSearch">{null}</Screen>
}
