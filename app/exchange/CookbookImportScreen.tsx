import { Screen } from "@/components/Screen"

export function CookbookImportScreen() {
  return <Screen title="CookbookImport">{null}</Screen>
}
