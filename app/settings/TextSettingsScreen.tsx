import { Screen } from "@/components/Screen"

export function TextSettingsScreen() {
  return <Screen title="TextSettings">{null}</Screen>
}
