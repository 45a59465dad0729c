import type { ComponentProps } from "react"
import { KeyboardAwareScrollView } from "../keyboard"

/** The body of a long form. It keeps the focused field above the keyboard. */
export function FormScroll(
  props: ComponentProps<typeof KeyboardAwareScrollView>
) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={48}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  )
}
