import { ActivityIndicator, StyleSheet } from "react-native"
import { useTheme } from "@/hooks/useTheme"

export function Spinner() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={useTheme().accent}
      style={styles.spinner}
    />
  )
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 24 } })
