import { Screen } from "@/components/Screen"

export function ListScreen() {
  return <Screen title="List">{null}</Screen>
}
