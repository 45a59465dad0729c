import { StyleSheet, View } from "react-native"
import { useTapShield } from "@/hooks/useTapShield"

export function TapShield() {
  if (!useTapShield()) return null
  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
    />
  )
}
