import { Screen } from "@/components/Screen"

export function ShelvesScreen() {
  return <Screen title="Shelves">{null}</Screen>
}
