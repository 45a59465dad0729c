import { Screen } from "@/components/Screen"

export function RecipeEditScreen() {
  return <Screen title="RecipeEdit">{null}</Screen>
}
