import { Screen } from "@/components/Screen"

export function UnitsScreen() {
  return <Screen title="Units">{null}</Screen>
}
