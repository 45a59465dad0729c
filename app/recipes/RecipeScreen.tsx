import { Screen } from "@/components/Screen"

export function RecipeScreen() {
  return <Screen title="Recipe">{null}</Screen>
}
