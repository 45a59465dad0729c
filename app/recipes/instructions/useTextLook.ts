import { useMemo } from "react"
import { useIsDark } from "@/hooks/useTheme"
import { useSettings } from "@/hooks/useTrip"
import { lookOf } from "@/utils/instructions/looks"

/** The default font, size and colour, and which shade of an ink suits the theme. */
export function useTextLook() {
  const settings = useSettings()
  const look = useMemo(() => lookOf(settings), [settings])
  return { look, shade: useIsDark() ? "dark" : "light" } as const
}
