import { StyleSheet } from "react-native"
import { SIZES } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"
import { Tappable, type TappableProps } from "./Tappable"

type Props = TappableProps & {
  label: string
  kind?: "primary" | "danger" | "outline" | "plain"
  icon?: IconName
  /** Shares a row equally with its neighbours. */
  grow?: boolean
}

export function Button({
  label,
  kind = "primary",
  icon,
  grow,
  style,
  ...rest
}: Props) {
  const theme = useTheme()
  const fill =
    kind === "primary"
      ? theme.accent
      : kind === "danger"
        ? theme.danger
        : undefined
  const tone = fill ? "onAccent" : "accent"
  return (
    <Tappable
      aria-label={label}
      fill={fill}
      style={[
        styles.button,
        kind === "outline" && [styles.outline, { borderColor: theme.accent }],
        grow && styles.grow,
        style,
      ]}
      {...rest}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <AppText tone={tone} bold style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SIZES.gap,
    paddingVertical: 8,
    borderRadius: SIZES.buttonRadius,
  },
  outline: { borderWidth: 1 },
  grow: { flex: 1 },
  label: { flexShrink: 1, textAlign: "center" },
})
