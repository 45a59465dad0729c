// Android draws edge to edge and no longer resizes the window for the keyboard.
import { useEffect, useState } from "react"
import {
  KeyboardController,
  KeyboardEvents,
} from "react-native-keyboard-controller"

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from "react-native-keyboard-controller"

/** It changes once the keyboard has come to rest, when a form can scroll clear of it. */
export function useKeyboardHeight() {
  const [height, setHeight] = useState(() => KeyboardController.state().height)
  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener("keyboardDidShow", (event) =>
        setHeight(event.height)
      ),
      KeyboardEvents.addListener("keyboardDidHide", () => setHeight(0)),
    ]
    return () => subscriptions.forEach((one) => one.remove())
  }, [])
  return height
}
