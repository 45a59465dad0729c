import { use, useEffect, useRef, useState } from "react"
import { useWindowDimensions, type View } from "react-native"
import { ScrollToTop } from "@/components/forms/FormScroll"
import { useKeyboardHeight } from "@/components/keyboard"
import { BarHeights } from "@/components/Screen"

// The toolbar and three lines of text.
const LEAST_ROOM = 132

/**
 * A form cannot see the caret in a web view. So while the editor has the focus,
 * its frame is scrolled to the top and made to fit above the keyboard.
 */
export function useAboveKeyboard() {
  const frame = useRef<View>(null)
  const [isFocused, onFocusChange] = useState(false)
  const keyboard = useKeyboardHeight()
  const { top, footer } = use(BarHeights)
  const room = useWindowDimensions().height - top - footer - keyboard
  const scrollToTop = use(ScrollToTop)

  // Again when the keyboard is up: until then the form ends too soon to scroll that far.
  useEffect(() => {
    if (isFocused) scrollToTop(frame.current)
  }, [isFocused, keyboard, scrollToTop])

  const maxHeight = isFocused ? Math.max(room, LEAST_ROOM) : undefined
  return { frame, maxHeight, onFocusChange }
}
