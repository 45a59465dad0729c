import { useRef, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable"
import { Icon } from "@/components/Icon"
import { useTheme } from "@/hooks/useTheme"

type Props = { onRemove: () => Promise<boolean>; children: ReactNode }

/** A row that a swipe to the left removes. If that fails, it slides back. */
export function SwipeToRemove({ onRemove, children }: Props) {
  const theme = useTheme()
  const row = useRef<SwipeableMethods>(null)
  return (
    <GestureHandlerRootView style={styles.root}>
      <Swipeable
        ref={row}
        rightThreshold={90}
        overshootRight={false}
        childrenContainerStyle={{ backgroundColor: theme.page }}
        onSwipeableWillOpen={async () => {
          if (!(await onRemove())) row.current?.close()
        }}
        renderRightActions={() => (
          <View style={[styles.behind, { backgroundColor: theme.danger }]}>
            <Icon name="delete" tone="onAccent" />
          </View>
        )}
      >
        {children}
      </Swipeable>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  behind: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: 24,
  },
})
