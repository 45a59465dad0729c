import { Screen } from "@/components/Screen"

export function ProductsScreen() {
  return <Screen title="Products">{null}</Screen>
}
