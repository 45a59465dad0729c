import { useNavigation } from "@react-navigation/native"
import {
  createStore,
  deleteStore,
  preferStore,
  renameStore,
} from "@/api/trip/store-service"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { Fab } from "@/components/Fab"
import { IconButton } from "@/components/IconButton"
import { Row } from "@/components/Row"
import { RowList } from "@/components/RowList"
import { Screen } from "@/components/Screen"
import { askName } from "@/components/sheets/ask-text"
import { askToConfirm } from "@/components/sheets/confirm"
import { showMenu } from "@/components/sheets/menu"
import { useCatalog } from "@/hooks/useCatalog"
import { report } from "@/hooks/useToast"
import { useStores } from "@/hooks/useTrip"
import type { Store } from "@/types/store"
import { orderCategories } from "@/utils/list/shelf-order"

const PREVIEWED_SHELVES = 3

async function askToDelete({ id, name }: Store) {
  const isSure = await askToConfirm({
    title: `Delete “${name}”?`,
    text: "Its shelf order is lost. Your list and your products stay.",
    yes: "Delete",
  })
  if (isSure) await report(deleteStore(id))
}

function StoreRow({ store, onOpen }: { store: Store; onOpen: () => void }) {
  const { id, name, isPreferred } = store
  const route = orderCategories(useCatalog(), store)
    .slice(0, PREVIEWED_SHELVES)
    .map((category) => category.name)
  const prefer = () => report(preferStore(id))
  const showOptions = () =>
    showMenu(name, [
      { label: "Order the shelves", icon: "swap-vert", run: onOpen },
      !isPreferred && { label: "Make preferred", icon: "star", run: prefer },
      {
        label: "Rename",
        icon: "edit",
        run: () =>
          askName("Rename store", (typed) => renameStore(id, typed), name),
      },
      {
        label: "Delete",
        icon: "delete",
        isDanger: true,
        run: () => askToDelete(store),
      },
    ])
  return (
    <Row
      title={name}
      subtitle={`${isPreferred ? "Preferred · " : ""}${route.join(", ")}…`}
      onPress={onOpen}
      actions={
        <>
          <IconButton
            role="radio"
            aria-checked={isPreferred}
            label={`Prefer ${name}`}
            icon={isPreferred ? "star" : "star-border"}
            tone={isPreferred ? "accent" : "muted"}
            onPress={prefer}
          />
          <IconButton
            icon="more-vert"
            label={`Options for ${name}`}
            onPress={showOptions}
          />
        </>
      }
    />
  )
}

export function StoresScreen() {
  const navigation = useNavigation()
  const stores = useStores()
  const open = (storeId: string) => navigation.navigate("Shelves", { storeId })
  async function add() {
    const store = await askName("New store", createStore)
    if (store) open(store.id)
  }
  return (
    <Screen title="Stores & Shelves">
      <RowList
        underFab
        data={stores}
        renderItem={({ item }) => (
          <StoreRow store={item} onOpen={() => open(item.id)} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="storefront"
            title="No stores yet"
            text="Add your supermarket and put its shelves in the order you walk them. Your list then follows that route."
          >
            <Button label="New store" icon="add" onPress={add} />
          </EmptyState>
        }
      />
      {stores.length > 0 && <Fab label="New store" onPress={add} />}
    </Screen>
  )
}
