import { StyleSheet } from "react-native"
import type { Tone } from "@/constants/theme"
import { Icon, type IconName } from "./Icon"
import { Tappable, type TappableProps } from "./Tappable"

type Props = TappableProps & {
  icon: IconName
  label: string
  tone?: Tone
  size?: number
}

export function IconButton({ icon, label, tone, size, style, ...rest }: Props) {
  return (
    <Tappable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} tone={tone} size={size} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: 100 },
})
