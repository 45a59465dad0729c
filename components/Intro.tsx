import type { TextProps } from "react-native"
import { AppText } from "./AppText"
import { Stack } from "./Stack"

/** A sentence or two that explain the rows below. */
export function Intro(props: TextProps) {
  return (
    <Stack padded>
      <AppText tone="muted" {...props} />
    </Stack>
  )
}
