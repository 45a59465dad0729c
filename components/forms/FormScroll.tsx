import {
  createContext,
  use,
  useCallback,
  useImperativeHandle,
  useRef,
  type Ref,
} from "react"
import type { ScrollViewProps, View } from "react-native"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"
import { KeyboardAwareScrollView } from "../keyboard"
import { BarHeights } from "../Screen"

// React Native's types leave this method out, though the phone and the web both have it.
type Scroller = KeyboardAwareScrollViewRef & { getInnerViewRef(): View | null }

// Room for the error under a field.
const MARGIN = 32

/** Brings a view to the top of the form around it. */
export const ScrollToTop = createContext<(view: View | null) => void>(
  () => undefined
)

/** The body of a long form. It keeps the focused field above the keyboard and the footer. */
export function FormScroll({
  ref,
  ...rest
}: ScrollViewProps & { ref?: Ref<Scroller | null> }) {
  const scroller = useRef<Scroller>(null)
  useImperativeHandle<Scroller | null, Scroller | null>(
    ref,
    () => scroller.current,
    []
  )
  const scrollToTop = useCallback((view: View | null) => {
    const content = scroller.current?.getInnerViewRef()
    if (content)
      view?.measureLayout(content, (_, y) => scroller.current?.scrollTo({ y }))
  }, [])
  return (
    <ScrollToTop value={scrollToTop}>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={use(BarHeights).footer + MARGIN}
        keyboardShouldPersistTaps="handled"
        {...rest}
      />
    </ScrollToTop>
  )
}
