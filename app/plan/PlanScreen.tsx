import { useNavigation } from "@react-navigation/native"
import { useCallback } from "react"
import { buildList } from "@/api/trip/list-service"
import { loadPlan } from "@/api/trip/plan-service"
import { Band } from "@/components/Band"
import { Button } from "@/components/Button"
import { Loaded } from "@/components/Loaded"
import { RowList } from "@/components/RowList"
import { Screen } from "@/components/Screen"
import { Stack } from "@/components/Stack"
import { useQuery } from "@/hooks/useQuery"
import { report } from "@/hooks/useToast"
import { useTrip } from "@/hooks/useTrip"
import type { PlannedItem } from "@/types/plan"
import { DueReminders } from "../reminders/DueReminders"
import { EmptyPlan } from "./EmptyPlan"
import { PlanRow } from "./PlanRow"

function section(title: string, items: PlannedItem[]) {
  return items.length > 0 ? [{ id: title, title }, ...items] : []
}

const renderItem = ({ item }: { item: ReturnType<typeof section>[number] }) =>
  "title" in item ? <Band title={item.title} /> : <PlanRow item={item} />

export function PlanScreen() {
  const navigation = useNavigation()
  // By its id, so that building the list does not read the plan again.
  const planId = useTrip((trip) => trip.plan.id)
  const query = useQuery(
    useCallback(() => loadPlan(planId), [planId]),
    ["planEntries", "recipes", "cookbooks"]
  )
  const items = query.result?.ok ? query.result.value.items : undefined
  const canBuild = useTrip((trip) => !!items?.length || trip.lines.size > 0)

  async function build() {
    if (await report(buildList())) navigation.navigate("StockCheck")
  }

  return (
    <Screen
      title="Plan"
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
      <DueReminders />
      <Loaded query={query}>
        {(plan) => (
          <RowList
            data={[
              ...section(
                "Recipes",
                plan.items.filter(({ kind }) => kind === "recipe").reverse()
              ),
              ...section(
                "Goods",
                plan.items.filter(({ kind }) => kind === "good")
              ),
            ]}
            renderItem={renderItem}
            ListHeaderComponent={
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
            }
            ListEmptyComponent={
              <EmptyPlan
                canRepeat={plan.canRepeat}
                hasRecipes={plan.hasRecipes}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  )
}
