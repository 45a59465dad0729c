import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { IconButton } from "./IconButton"

type Props = {
  /** What goes up and down, as in "More servings of Chilli". */
  subject: string
  lessWord?: string
  canLess: boolean
  canMore?: boolean
  onStep: (direction: 1 | -1) => unknown
  children: ReactNode
}

export function Stepper({
  subject,
  lessWord = "Less",
  canLess,
  canMore = true,
  onStep,
  children,
}: Props) {
  // Not returned to the button, which would ignore a press while the last one saves.
  const step = (direction: 1 | -1) => () => void onStep(direction)
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        tone="accent"
        label={`${lessWord} ${subject}`}
        disabled={!canLess}
        onPress={step(-1)}
      />
      {children}
      <IconButton
        icon="add"
        tone="accent"
        label={`More ${subject}`}
        disabled={!canMore}
        onPress={step(1)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
})
