import { useEffect, useState } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { useTheme } from "@/hooks/useTheme"

// Most waits are shorter, and a spinner would only flicker.
const DELAY_MS = 300

export function Spinner() {
  const { accent } = useTheme()
  const [isLong, setIsLong] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setIsLong(true), DELAY_MS)
    return () => clearTimeout(timer)
  }, [])
  return (
    <View role="progressbar" aria-label="Loading" style={styles.frame}>
      {isLong && <ActivityIndicator aria-hidden color={accent} />}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: "center", padding: 24 },
})
