import { chooseStore } from "@/api/trip/store-service"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { Intro } from "@/components/Intro"
import { Screen } from "@/components/Screen"
import { report, showToast } from "@/hooks/useToast"
import { useActiveStore, useTrip } from "@/hooks/useTrip"
import type { ScreenProps } from "@/types/navigation"
import type { Store } from "@/types/store"
import { ShelfOrder } from "./ShelfOrder"

async function shopAt({ id, name }: Store) {
  if (await report(chooseStore(id))) showToast(`Your list now follows ${name}`)
}

export function ShelvesScreen({ route }: ScreenProps<"Shelves">) {
  const store = useTrip((trip) => trip.stores.get(route.params.storeId))
  const isActive = useActiveStore()?.id === store?.id
  if (!store) {
    return (
      <Screen title="Shelves">
        <EmptyState
          icon="storefront"
          title="This store was deleted"
          text="Go back to choose another."
        />
      </Screen>
    )
  }
  return (
    <Screen
      title={store.name}
      footer={
        !isActive && (
          <Button label="Use for this list" onPress={() => shopAt(store)} />
        )
      }
    >
      <Intro>
        Drag the shelves into the order you walk past them, from the entrance to
        the till.
      </Intro>
      <ShelfOrder store={store} />
    </Screen>
  )
}
