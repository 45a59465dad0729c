import { chooseStore, createStore } from "@/api/trip/store-service"
import { ChoiceRow } from "@/components/ChoiceRow"
import { Intro } from "@/components/Intro"
import { askName } from "@/components/sheets/ask-text"
import { MenuRow } from "@/components/sheets/menu"
import { SheetBody } from "@/components/sheets/SheetBody"
import { openSheet } from "@/hooks/useSheets"
import { report } from "@/hooks/useToast"
import { useActiveStore, useStores } from "@/hooks/useTrip"
import { navigationRef } from "../navigation/navigation-ref"

const showShelves = (storeId: string) =>
  navigationRef.navigate("Shelves", { storeId })

async function addStore() {
  const store = await askName("New store", createStore)
  if (store && (await report(chooseStore(store.id)))) showShelves(store.id)
}

function StoreChoices({ close }: { close: () => void }) {
  const stores = useStores()
  const active = useActiveStore()
  const closeAnd = (run: () => unknown) => () => {
    close()
    return run()
  }
  return (
    <SheetBody>
      {stores.length === 0 && (
        <Intro>
          Add your store, and put its shelves in the order you walk past them.
        </Intro>
      )}
      {stores.map((store) => (
        <ChoiceRow
          key={store.id}
          role="radio"
          title={store.name}
          isChecked={store === active}
          onPress={closeAnd(() => report(chooseStore(store.id)))}
        />
      ))}
      {active && (
        <MenuRow
          label="Reorder shelves"
          icon="swap-vert"
          run={closeAnd(() => showShelves(active.id))}
        />
      )}
      <MenuRow label="New store" icon="add" run={closeAnd(addStore)} />
    </SheetBody>
  )
}

export const openStoreSheet = () =>
  openSheet("Shop at", (close) => <StoreChoices close={close} />)
