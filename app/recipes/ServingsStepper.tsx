import { StyleSheet } from "react-native"
import { AppText } from "@/components/AppText"
import { Stepper } from "@/components/Stepper"
import { LIMITS } from "@/constants/limits"

type Props = {
  name: string
  servings: number
  onStep: (step: 1 | -1) => unknown
}

export function ServingsStepper({ name, servings, onStep }: Props) {
  return (
    <Stepper
      subject={`servings of ${name}`}
      lessWord="Fewer"
      canLess={servings > LIMITS.minServings}
      canMore={servings < LIMITS.maxServings}
      onStep={onStep}
    >
      <AppText aria-hidden bold style={styles.servings}>
        {servings}
      </AppText>
    </Stepper>
  )
}

const styles = StyleSheet.create({
  servings: { minWidth: 22, textAlign: "center" },
})
