import { hide } from "expo-splash-screen"
import { useEffect, useState } from "react"
import { launch, relaunch } from "@/api/launch/launch"
import type { Result } from "@/types/result"

/** `result` is undefined while the database opens, behind the splash screen. */
export function useLaunch() {
  const [result, setResult] = useState<Result>()
  useEffect(() => {
    void launch().then(setResult).then(hide)
  }, [])
  return { result, retry: () => relaunch().then(setResult) }
}
