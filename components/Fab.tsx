import { StyleSheet } from "react-native"
import { SIZES } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"
import { IconButton } from "./IconButton"

/** The round button that adds. Give the list under it `underFab`. */
export function Fab(props: { label: string; onPress: () => unknown }) {
  return (
    <IconButton
      icon="add"
      tone="onAccent"
      size={28}
      fill={useTheme().accent}
      style={styles.fab}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  fab: {
    position: "absolute",
    right: SIZES.fabInset,
    bottom: SIZES.fabInset,
    width: SIZES.fab,
    height: SIZES.fab,
    boxShadow: "0 4px 12px rgba(0, 0, 0, 0.28)",
  },
})
