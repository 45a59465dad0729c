import { Screen } from "@/components/Screen"

export function SynonymsScreen() {
  return <Screen title="Synonyms">{null}</Screen>
}
