import type { ReactNode } from "react"
import { ScrollView } from "react-native"
import { Stack } from "../Stack"

/** A sheet's content, which scrolls where the screen is short. */
export function SheetBody({
  padded,
  children,
}: {
  padded?: boolean
  children: ReactNode
}) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {padded ? <Stack padded>{children}</Stack> : children}
    </ScrollView>
  )
}
