import type { ReactNode } from "react"
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native"
import { SIZES } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"
import { AppText } from "../AppText"
import { ErrorText } from "./ErrorText"

export type FrameProps = {
  label: string
  /** Where the placeholder or the layout already says what it is. */
  hideLabel?: boolean
  error?: string | null
  frameStyle?: StyleProp<ViewStyle>
}

/** The label above an input and the error below it. */
export function FieldFrame({
  label,
  hideLabel,
  error,
  frameStyle,
  children,
}: FrameProps & { children: ReactNode }) {
  return (
    <View style={[styles.frame, frameStyle]}>
      {!hideLabel && (
        <AppText size="caption" tone="muted" aria-hidden>
          {label}
        </AppText>
      )}
      {children}
      <ErrorText message={error} />
    </View>
  )
}

/** The box that text fields and pickers share. */
export function useInputStyle(error: FrameProps["error"]) {
  const theme = useTheme()
  return [
    styles.box,
    {
      backgroundColor: theme.sheet,
      borderColor: error ? theme.danger : theme.outline,
    },
  ]
}

const styles = StyleSheet.create({
  frame: { gap: 4 },
  box: {
    minHeight: SIZES.target,
    paddingHorizontal: SIZES.gap,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: SIZES.inputRadius,
  },
})
