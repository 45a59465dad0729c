import { useNavigation } from "@react-navigation/native"
import { ScrollView } from "react-native"
import type { IconName } from "@/components/Icon"
import { Screen } from "@/components/Screen"
import { MenuRow } from "@/components/sheets/menu"

const PLACES = [
  ["Stores", "Stores & Shelves", "storefront"],
  ["Products", "Products", "shopping-basket"],
  ["Categories", "Categories", "category"],
  ["Units", "Units", "straighten"],
  ["Synonyms", "Synonyms", "compare-arrows"],
  ["Sites", "Site Settings", "public"],
  ["TextSettings", "Text Settings", "text-fields"],
  ["Help", "All help topics", "help-outline"],
] as const satisfies [string, string, IconName][]

export function MoreScreen() {
  const navigation = useNavigation()
  return (
    <Screen title="More">
      <ScrollView>
        {PLACES.map(([route, label, icon]) => (
          <MenuRow
            key={route}
            label={label}
            icon={icon}
            run={() => navigation.navigate(route)}
          />
        ))}
      </ScrollView>
    </Screen>
  )
}
