import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native"
import { SIZES } from "@/constants/theme"
import { useOnce } from "@/hooks/useOnce"
import { shieldTaps } from "@/hooks/useTapShield"
import { useTheme } from "@/hooks/useTheme"

export type TappableProps = Omit<PressableProps, "onPress" | "style"> & {
  /** If it returns a promise, further taps are ignored until that settles. */
  onPress?: () => unknown
  style?: StyleProp<ViewStyle>
  /** A filled control dims when pressed; any other is tinted. */
  fill?: string
  /** Pressing it puts something else under the finger, which a double tap must not reach. */
  shields?: boolean
}

function behindShield(action?: () => unknown) {
  shieldTaps()
  const outcome = action?.()
  return outcome instanceof Promise ? outcome.finally(shieldTaps) : outcome
}

/** The base of every control: a role, a full-size target and pressed feedback. */
export function Tappable({
  onPress,
  style,
  fill,
  shields,
  role = "button",
  ...rest
}: TappableProps) {
  const theme = useTheme()
  const press = useOnce(shields ? () => behindShield(onPress) : onPress)
  return (
    <Pressable
      role={role}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        !!fill && { backgroundColor: fill },
        pressed && (fill ? styles.pressed : { backgroundColor: theme.pressed }),
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.target, minWidth: SIZES.target },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.4 },
})
