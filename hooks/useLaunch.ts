import MaterialIcons from "@expo/vector-icons/MaterialIcons"
import { hide } from "expo-splash-screen"
import { useEffect, useState } from "react"
import { launch, relaunch } from "@/api/launch"
import type { Result } from "@/types/result"
import { compareText } from "@/utils/text/names"

/** `result` is undefined while the database opens, behind the splash screen. */
export function useLaunch() {
  const [result, setResult] = useState<Result>()
  useEffect(() => {
    // Otherwise each icon is drawn twice. If this fails, each asks again.
    MaterialIcons.loadFont().catch(() => undefined)
    // The first comparison loads the locale, and launch has time for it now.
    compareText("a", "b")
    void launch().then(setResult).then(hide)
  }, [])
  return { result, retry: () => relaunch().then(setResult) }
}
