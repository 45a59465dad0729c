import { Screen } from "@/components/Screen"

export function StoresScreen() {
  return <Screen title="Stores">{null}</Screen>
}
