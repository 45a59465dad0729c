import { useNavigation } from "@react-navigation/native"
import { StyleSheet } from "react-native"
import { loadLastTrip } from "@/api/trip/history-service"
import { buildList } from "@/api/trip/list-service"
import { Band } from "@/components/Band"
import { Button } from "@/components/Button"
import { Loaded } from "@/components/Loaded"
import { RowList } from "@/components/RowList"
import { Screen } from "@/components/Screen"
import { Stack } from "@/components/Stack"
import { useQuery } from "@/hooks/useQuery"
import { report } from "@/hooks/useToast"
import { useTrip } from "@/hooks/useTrip"
import type { PlannedItem } from "@/types/recipe"
import { DueReminders } from "../reminders/DueReminders"
import { EmptyPlan } from "./EmptyPlan"
import { MealsToCook } from "./MealsToCook"
import { PlanRow } from "./PlanRow"
import { openRepeatSheet } from "./repeat-sheet"
import { usePlan } from "./usePlan"

function section(title: string, items: PlannedItem[]) {
  return items.length > 0
    ? [{ id: title, title, count: String(items.length) }, ...items]
    : []
}

const renderItem = ({ item }: { item: ReturnType<typeof section>[number] }) =>
  "title" in item ? <Band {...item} /> : <PlanRow item={item} />

export function PlanScreen() {
  const navigation = useNavigation()
  const { query, recipes, goods } = usePlan()
  const rows = [...section("Recipes", recipes), ...section("Goods", goods)]
  const canBuild = useTrip((trip) => rows.length > 0 || trip.lines.size > 0)
  const lastTrip = useQuery(loadLastTrip, [
    "plans",
    "planEntries",
    "recipes",
    "cookbooks",
  ])
  const canRepeat = lastTrip.result?.ok && lastTrip.result.value.canRepeat

  async function build() {
    if (await report(buildList())) navigation.navigate("StockCheck")
  }

  return (
    <Screen
      title="Plan"
      actions={
        canRepeat && (
          <Button
            kind="plain"
            label="Repeat last plan"
            icon="replay"
            style={styles.repeat}
            onPress={openRepeatSheet}
          />
        )
      }
      footer={
        canBuild && (
          <Button
            label="Build list"
            icon="playlist-add-check"
            onPress={build}
          />
        )
      }
    >
      <Stack row padded>
        <Button
          grow
          kind="outline"
          label="Add recipe"
          icon="menu-book"
          onPress={() => navigation.navigate("RecipeSearch")}
        />
        <Button
          grow
          kind="outline"
          label="Add good"
          icon="shopping-basket"
          onPress={() => navigation.navigate("ProductPicker")}
        />
      </Stack>
      <Loaded query={query}>
        {({ hasRecipes }) => (
          <Loaded query={lastTrip}>
            {({ meals }) => (
              <RowList
                data={rows}
                renderItem={renderItem}
                ListHeaderComponent={DueReminders}
                ListEmptyComponent={
                  <EmptyPlan
                    hasRecipes={hasRecipes}
                    hasMeals={meals.length > 0}
                  />
                }
                ListFooterComponent={<MealsToCook meals={meals} />}
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  )
}

const styles = StyleSheet.create({
  repeat: { maxWidth: "62%", paddingHorizontal: 6, paddingVertical: 0 },
})
