import { useEffect } from "react"
import { BackHandler } from "react-native"

/** While there is a handler, Android's back key calls it instead of leaving the screen. */
export function useBackKey(handler: (() => void) | undefined) {
  useEffect(() => {
    if (!handler) return
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handler()
        return true
      }
    )
    return () => subscription.remove()
  }, [handler])
}
