import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

/** Chips side by side, on as many lines as they need. */
export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={styles.chips}>{children}</View>
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
})
