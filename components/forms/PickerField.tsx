import { StyleSheet } from "react-native"
import { AppText } from "../AppText"
import { Icon } from "../Icon"
import { Tappable } from "../Tappable"
import { FieldFrame, useInputStyle, type FrameProps } from "./FieldFrame"

type Props = FrameProps & {
  value: string | undefined
  placeholder?: string
  onPress: () => unknown
}

/** Shows a choice, and opens a picker to change it. */
export function PickerField({
  value,
  placeholder = "Choose",
  onPress,
  ...frame
}: Props) {
  const shown = value || placeholder
  return (
    <FieldFrame {...frame}>
      <Tappable
        aria-label={`${frame.label}: ${shown}`}
        onPress={onPress}
        style={[useInputStyle(frame.error), styles.box]}
      >
        <AppText
          tone={value ? "text" : "muted"}
          numberOfLines={2}
          style={styles.value}
        >
          {shown}
        </AppText>
        <Icon name="arrow-drop-down" />
      </Tappable>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
  value: { flex: 1 },
})
