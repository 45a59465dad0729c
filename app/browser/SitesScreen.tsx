import { Screen } from "@/components/Screen"

export function SitesScreen() {
  return <Screen title="Sites">{null}</Screen>
}
