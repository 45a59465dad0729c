import MaterialIcons from "@expo/vector-icons/MaterialIcons"
import type { Tone } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"

export type IconName = keyof typeof MaterialIcons.glyphMap

type Props = { name: IconName; size?: number; tone?: Tone }

/** Decoration: the control around it carries the name. */
export function Icon({ name, size = 24, tone = "muted" }: Props) {
  return (
    <MaterialIcons
      name={name}
      size={size}
      color={useTheme()[tone]}
      aria-hidden
    />
  )
}
