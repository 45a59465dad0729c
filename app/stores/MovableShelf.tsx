import { Platform, Pressable, StyleSheet, View } from "react-native"
import { Icon } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { Row } from "@/components/Row"
import { useTheme } from "@/hooks/useTheme"

export const HANDLE_WIDTH = 48

type Props = {
  name: string
  isFirst: boolean
  isLast: boolean
  isDragged: boolean
  onGrab: () => void
  onMove: (step: 1 | -1) => void
}

export function MovableShelf(props: Props) {
  const { name, isFirst, isLast, isDragged, onGrab, onMove } = props
  const theme = useTheme()
  return (
    <View
      style={[
        { backgroundColor: isDragged ? theme.band : theme.page },
        isDragged && styles.lifted,
      ]}
    >
      <Row
        title={name}
        actions={
          <>
            <IconButton
              icon="arrow-upward"
              label={`Move ${name} up`}
              size={20}
              disabled={isFirst}
              onPress={() => onMove(-1)}
            />
            <IconButton
              icon="arrow-downward"
              label={`Move ${name} down`}
              size={20}
              disabled={isLast}
              onPress={() => onMove(1)}
            />
            {/* Screen readers and keyboards have the two buttons instead. */}
            <Pressable
              aria-hidden
              tabIndex={-1}
              testID={`Drag ${name}`}
              onPressIn={onGrab}
              style={[styles.handle, WEB_HANDLE]}
            >
              <Icon name="drag-handle" size={28} tone="accent" />
            </Pressable>
          </>
        }
      />
    </View>
  )
}

// Without this a browser scrolls the list under the finger.
const WEB_HANDLE: object | false = Platform.OS === "web" && {
  touchAction: "none",
  cursor: "grab",
}

const styles = StyleSheet.create({
  lifted: { boxShadow: "0 3px 10px rgba(0, 0, 0, 0.28)" },
  handle: {
    width: HANDLE_WIDTH,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
})
