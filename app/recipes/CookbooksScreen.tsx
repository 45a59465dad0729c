import { Screen } from "@/components/Screen"

export function CookbooksScreen() {
  return <Screen title="Cookbooks">{null}</Screen>
}
