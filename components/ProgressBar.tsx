import { StyleSheet, View } from "react-native"
import { useTheme } from "@/hooks/useTheme"

/** `share` runs from 0 to 1. */
export function ProgressBar({
  label,
  share,
}: {
  label: string
  share: number
}) {
  const theme = useTheme()
  const percent = Math.round(share * 100)
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: theme.divider }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: theme.accent },
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({ bar: { height: 4 } })
