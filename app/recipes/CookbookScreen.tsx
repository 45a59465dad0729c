import { Screen } from "@/components/Screen"

export function CookbookScreen() {
  return <Screen title="Cookbook">{null}</Screen>
}
