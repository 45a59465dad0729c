import { StyleSheet, View } from "react-native"
import { useTheme } from "@/hooks/useTheme"
import { Icon, type IconName } from "./Icon"

/** The round box of a row that can be ticked. The row is the control. */
export function CheckMark({
  isChecked,
  icon = "check",
}: {
  isChecked: boolean
  icon?: IconName
}) {
  const { accent } = useTheme()
  return (
    <View
      style={[
        styles.box,
        { borderColor: accent },
        isChecked && { backgroundColor: accent },
      ]}
    >
      {isChecked && <Icon name={icon} size={17} tone="onAccent" />}
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    width: 25,
    height: 25,
    borderRadius: 13,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
})
