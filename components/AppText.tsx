import { StyleSheet, Text, type TextProps } from "react-native"
import type { Tone } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"

type Props = TextProps & {
  size?: keyof typeof sizes
  tone?: Tone
  bold?: boolean
}

export function AppText({
  size = "body",
  tone = "text",
  bold,
  style,
  ...rest
}: Props) {
  const color = useTheme()[tone]
  return (
    <Text
      style={[styles.text, sizes[size], bold && styles.bold, { color }, style]}
      {...rest}
    />
  )
}

const sizes = {
  caption: { fontSize: 14, lineHeight: 19 },
  body: { fontSize: 16, lineHeight: 22 },
  row: { fontSize: 18, lineHeight: 24 },
  title: { fontSize: 21, lineHeight: 27 },
}

const styles = StyleSheet.create({
  // In a browser, a long word would otherwise push its neighbours off the screen.
  text: { minWidth: 0 },
  bold: { fontWeight: "700" },
})
