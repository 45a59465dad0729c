import { useMemo } from "react"
import { useStore } from "zustand"
import { settingsState } from "@/api/settings"
import { lookOf } from "@/utils/instructions/looks"
import { useIsDark } from "./useTheme"

/** The default font, size and colour, and which shade of an ink suits the theme. */
export function useTextLook() {
  const settings = useStore(settingsState)
  const look = useMemo(() => lookOf(settings), [settings])
  return { look, shade: useIsDark() ? "dark" : "light" } as const
}
