import { Screen } from "@/components/Screen"

export function CategoriesScreen() {
  return <Screen title="Categories">{null}</Screen>
}
