import { useState, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { setStock, stepStock } from "@/api/trip/line-service"
import { AppText } from "@/components/AppText"
import { ErrorText } from "@/components/forms/ErrorText"
import { Field } from "@/components/forms/Field"
import { Stepper } from "@/components/Stepper"
import { SIZES } from "@/constants/theme"
import { useUnits } from "@/hooks/useCatalog"
import { useTheme } from "@/hooks/useTheme"
import { report } from "@/hooks/useToast"
import type { ListLine } from "@/types/plan"
import { withUnitOf } from "@/utils/list/describe-line"
import { fieldText, needField } from "@/utils/list/own-amounts"
import { AMOUNT_AND_UNIT_KEYPAD } from "../list/keypad"

type Props = { line: ListLine; name: string; children: ReactNode }

/** How much of a line is at home. Each change is saved, so there is nothing to lose on leaving. */
export function StockStepper({ line, name, children }: Props) {
  const theme = useTheme()
  const units = useUnits()
  const [typed, setTyped] = useState<string>()
  const [error, setError] = useState<string>()

  async function type(text: string) {
    setTyped(text)
    const saved = await setStock(line.id, text)
    setError(saved.ok ? undefined : saved.problem.message)
  }

  function step(direction: 1 | -1) {
    setTyped(undefined)
    setError(undefined)
    return report(stepStock(line.id, direction))
  }

  const field = needField(line, units)
  const subject = withUnitOf(field, `${name} at home`, units)
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: theme.sheet, borderColor: theme.divider },
      ]}
    >
      <View style={styles.line}>
        <AppText aria-hidden tone="muted" style={styles.label}>
          {withUnitOf(field, "At home", units)}
        </AppText>
        <Stepper subject={subject} canLess={line.stockQty > 0} onStep={step}>
          <Field
            label={subject}
            hideLabel
            placeholder="0"
            value={
              typed ?? (line.stockQty ? fieldText(line.stockQty, field) : "")
            }
            onChangeText={type}
            onBlur={() => !error && setTyped(undefined)}
            style={styles.input}
            {...AMOUNT_AND_UNIT_KEYPAD}
          />
        </Stepper>
        {children}
      </View>
      <ErrorText message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    paddingLeft: SIZES.gutter,
    paddingRight: 6,
    paddingVertical: 7,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  line: { flexDirection: "row", alignItems: "center" },
  label: { flex: 1 },
  input: { width: 76, paddingHorizontal: 4, textAlign: "center" },
})
