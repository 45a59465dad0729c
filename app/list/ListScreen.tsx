import { useFocusEffect } from "@react-navigation/native"
import { useCallback } from "react"
import { keepScreenAwake } from "@/api/device/screen-awake"
import { addGoodsToList } from "@/api/trip/plan-entries"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { GoodEntryBar } from "@/components/goods/GoodEntryBar"
import { Screen } from "@/components/Screen"
import { useActiveStore, useTrip } from "@/hooks/useTrip"
import { isOnList } from "@/utils/list/line"
import { goToTab } from "../navigation/navigation-ref"
import { DueReminders } from "../reminders/DueReminders"
import { LineRow } from "./LineRow"
import { ListActions, StoreSelector } from "./ListToolbar"
import { ShelfList } from "./ShelfList"
import { StaleNotice } from "./StaleNotice"
import { TripBar } from "./TripBar"
import { useShelfRows } from "./useShelfRows"

const STORE = <StoreSelector />
const ACTIONS = <ListActions />

const NO_LIST = (
  <EmptyState
    icon="checklist"
    title="No list yet"
    text="Build one from your plan, or type goods above."
  >
    <Button label="Go to the plan" onPress={() => goToTab("Plan")} />
  </EmptyState>
)

const NOTHING_LEFT = (
  <EmptyState
    icon="check-circle-outline"
    title="Nothing left on the list"
    text="Type another good above, or finish to start next week's plan."
  />
)

export function ListScreen() {
  const hasList = useTrip((trip) => trip.plan.status !== "draft")
  const storeId = useActiveStore()?.id
  const { rows, productIds } = useShelfRows(isOnList)
  const isShopping = rows.length > 0
  useFocusEffect(
    useCallback(
      () => (isShopping ? keepScreenAwake("shopping") : undefined),
      [isShopping]
    )
  )

  return (
    <Screen title="Shopping List" subtitle={STORE} actions={ACTIONS}>
      <GoodEntryBar save={addGoodsToList} wantedIds={productIds} />
      <StaleNotice />
      <DueReminders />
      <ShelfList
        // Another store starts at its entrance, with one screenful to draw.
        key={storeId}
        data={rows}
        Line={LineRow}
        ListEmptyComponent={hasList ? NOTHING_LEFT : NO_LIST}
      />
      {hasList && <TripBar />}
    </Screen>
  )
}
