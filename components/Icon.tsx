import createIconSet from "@expo/vector-icons/createIconSet"
import GLYPHS from "@/assets/icon-font.json"
import type { Tone } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"

/** Add one with scripts/cut-icon-font.js. */
export type IconName = keyof typeof GLYPHS

export const IconFont = createIconSet(
  GLYPHS,
  "material-used",
  require("@/assets/icon-font.ttf")
)

type Props = { name: IconName; size?: number; tone?: Tone }

/** Decoration: the control around it carries the name. */
export function Icon({ name, size = 24, tone = "muted" }: Props) {
  return (
    <IconFont name={name} size={size} color={useTheme()[tone]} aria-hidden />
  )
}
