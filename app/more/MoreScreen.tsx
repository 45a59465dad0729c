import { useNavigation } from "@react-navigation/native"
import { ScrollView } from "react-native"
import { setCombining } from "@/api/trip/combine-service"
import { ChoiceRow } from "@/components/ChoiceRow"
import { Icon, type IconName } from "@/components/Icon"
import { Screen } from "@/components/Screen"
import { MenuRow } from "@/components/sheets/menu"
import { report } from "@/hooks/useToast"
import { useTrip } from "@/hooks/useTrip"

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
  const isCombining = useTrip(({ plan }) => !!plan.isCombining)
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
        <ChoiceRow
          role="switch"
          title="Combine amounts"
          subtitle="Joins counts, weights and volumes by typical weights"
          leading={<Icon name="scale" />}
          isChecked={isCombining}
          onPress={() => report(setCombining(!isCombining))}
        />
      </ScrollView>
    </Screen>
  )
}
