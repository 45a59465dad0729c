import { Platform, StyleSheet } from "react-native"
import DraggableFlatList from "react-native-draggable-flatlist"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { EmptyState } from "@/components/EmptyState"
import type { Store } from "@/types/store"
import { HANDLE_WIDTH, MovableShelf } from "./MovableShelf"
import { useShelfOrder } from "./useShelfOrder"

// Drags start only over the handles, so the rest of a row scrolls the list.
const DRAG_AREA = { right: 0, width: HANDLE_WIDTH + 6 }

// A drop is reported once its spring is at rest, which by default takes seconds.
const DROP_SPRING = {
  stiffness: 900,
  damping: 42,
  mass: 0.5,
  energyThreshold: 0.001,
}

const WEB_LIST: object | false = Platform.OS === "web" && {
  // The list's own scroll gesture would cancel the drag.
  enabled: false,
  // Inside a positioned scroller, a row's place is measured less the distance
  // scrolled, and its next drag lands that far off.
  style: { position: "static", transform: "none" },
}

export function ShelfOrder({ store }: { store: Store }) {
  const { shelves, reorder, move } = useShelfOrder(store)
  return (
    <GestureHandlerRootView style={styles.grow}>
      <DraggableFlatList
        {...WEB_LIST}
        data={shelves}
        keyExtractor={({ id }) => id}
        initialNumToRender={16}
        containerStyle={styles.grow}
        dragHitSlop={DRAG_AREA}
        animationConfig={DROP_SPRING}
        onDragEnd={({ data, from, to }) => from !== to && void reorder(data)}
        renderItem={({ item, drag, isActive }) => (
          <MovableShelf
            name={item.name}
            isFirst={item === shelves[0]}
            isLast={item === shelves.at(-1)}
            isDragged={isActive}
            onGrab={drag}
            onMove={(step) => move(item, step)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="category"
            title="No shelves"
            text="Each category is a shelf. Add some under More, in Categories."
          />
        }
      />
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({ grow: { flex: 1 } })
