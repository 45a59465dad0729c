import { useEffect, useState } from "react"
import {
  AccessibilityInfo,
  Animated,
  Platform,
  StyleSheet,
  View,
} from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { SIZES } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"
import { hideToast, useToast } from "@/hooks/useToast"
import { AppText } from "./AppText"
import { useKeyboardHeight } from "./keyboard"
import { Tappable } from "./Tappable"

const BRIEF_MS = 2500
const LONG_MS = 8000
// What the pill stays clear of, besides the keyboard.
const TAB_BAR = 56
const FOOTER = 80

export function Toast() {
  const toast = useToast()
  const keyboardHeight = useKeyboardHeight()
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  const [opacity] = useState(() => new Animated.Value(1))

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.text)
    opacity.setValue(1)
    const fade = Animated.timing(opacity, {
      toValue: 0,
      duration: 200,
      useNativeDriver: Platform.OS !== "web",
    })
    const timer = setTimeout(
      () => fade.start(({ finished }) => finished && hideToast()),
      toast.action || toast.isError ? LONG_MS : BRIEF_MS
    )
    return () => {
      clearTimeout(timer)
      fade.stop()
    }
  }, [toast, opacity])

  if (!toast) return null
  const { text, isError, action } = toast
  const bottom = keyboardHeight
    ? keyboardHeight + FOOTER
    : insets.bottom + TAB_BAR + FOOTER
  const tone = isError ? "onAccent" : "page"
  return (
    <View style={[styles.lane, { bottom }]}>
      <Animated.View
        style={[
          styles.pill,
          !action && styles.untouchable,
          { opacity, backgroundColor: isError ? theme.danger : theme.text },
        ]}
      >
        <AppText
          role={isError ? "alert" : "status"}
          size="caption"
          tone={tone}
          style={styles.text}
        >
          {text}
        </AppText>
        {action && (
          <Tappable
            aria-label={action.label}
            style={styles.action}
            onPress={() => {
              hideToast()
              return action.run()
            }}
          >
            <AppText bold tone={tone}>
              {action.label}
            </AppText>
          </Tappable>
        )}
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  lane: {
    position: "absolute",
    left: SIZES.gutter,
    right: SIZES.gutter,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    borderRadius: 22,
  },
  // A tap goes through to the row underneath.
  untouchable: { pointerEvents: "none" },
  text: { flexShrink: 1, paddingHorizontal: 16, paddingVertical: 10 },
  action: { justifyContent: "center", paddingLeft: 4, paddingRight: 16 },
})
