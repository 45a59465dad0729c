import { StyleSheet, View, type ViewProps } from "react-native"

/** Chips side by side, on as many lines as they need. */
export function ChipRow(props: Omit<ViewProps, "style">) {
  return <View style={styles.chips} {...props} />
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
})
