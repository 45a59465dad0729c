import { StyleSheet, View } from "react-native"
import { useTheme } from "@/hooks/useTheme"
import { AppText } from "./AppText"
import { Tappable, type TappableProps } from "./Tappable"

type Props = TappableProps & { label: string; isSelected?: boolean }

/** A small pill inside a full-size target. */
export function Chip({ label, isSelected, style, ...rest }: Props) {
  const theme = useTheme()
  return (
    <Tappable aria-label={label} style={[styles.target, style]} {...rest}>
      <View
        style={[
          styles.pill,
          { backgroundColor: isSelected ? theme.accent : theme.band },
        ]}
      >
        <AppText
          size="caption"
          bold
          tone={isSelected ? "onAccent" : "text"}
          numberOfLines={2}
        >
          {label}
        </AppText>
      </View>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", borderRadius: 22, maxWidth: 280 },
  pill: {
    alignItems: "center",
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 18,
  },
})
