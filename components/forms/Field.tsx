import { useState, type Ref } from "react"
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from "react-native"
import { useTheme } from "@/hooks/useTheme"
import { FieldFrame, useInputStyle, type FrameProps } from "./FieldFrame"

export type FieldProps = TextInputProps & FrameProps & { ref?: Ref<TextInput> }

/** Spread on a field for amounts. On iOS this keypad also has the slash of 1/2. */
export const AMOUNT_KEYPAD = {
  keyboardType:
    Platform.OS === "ios" ? "numbers-and-punctuation" : "decimal-pad",
  selectTextOnFocus: true,
} as const

export function Field({
  label,
  hideLabel,
  error,
  frameStyle,
  style,
  selectTextOnFocus,
  ...input
}: FieldProps) {
  const theme = useTheme()
  const [isFocused, setFocused] = useState(false)
  return (
    <FieldFrame {...{ label, hideLabel, error, frameStyle }}>
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.muted}
        style={[
          useInputStyle(error),
          styles.input,
          input.multiline && styles.multiline,
          { color: theme.text },
          style,
        ]}
        {...input}
        // Android would select all again when the field next moves, and lose a typed digit.
        selectTextOnFocus={selectTextOnFocus && !isFocused}
        onFocus={(event) => {
          setFocused(true)
          input.onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          input.onBlur?.(event)
        }}
      />
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  input: { fontSize: 17 },
  multiline: { minHeight: 120, textAlignVertical: "top" },
})
