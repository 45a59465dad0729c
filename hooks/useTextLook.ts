import { useMemo } from "react"
import { lookOf } from "@/utils/instructions/looks"
import { useIsDark } from "./useTheme"
import { useSettings } from "./useTrip"

/** The default font, size and colour, and which shade of an ink suits the theme. */
export function useTextLook() {
  const settings = useSettings()
  const look = useMemo(() => lookOf(settings), [settings])
  return { look, shade: useIsDark() ? "dark" : "light" } as const
}
