import type { FieldValues } from "react-hook-form"
import { StyleSheet } from "react-native"
import { Stack } from "../Stack"
import { AMOUNT_KEYPAD } from "./Field"
import { FormField, type FormFieldProps } from "./FormField"
import { UnitField, type UnitFieldProps } from "./UnitField"

type Props<Typed extends FieldValues, Checked> = FormFieldProps<
  Typed,
  Checked
> & { unit: Omit<UnitFieldProps, "label"> }

/** A form's field for a number, with its unit beside it. */
export function AmountFields<Typed extends FieldValues, Checked>({
  unit,
  ...number
}: Props<Typed, Checked>) {
  return (
    <Stack row>
      <FormField frameStyle={styles.half} {...AMOUNT_KEYPAD} {...number} />
      <UnitField label="Unit" frameStyle={styles.half} {...unit} />
    </Stack>
  )
}

const styles = StyleSheet.create({ half: { flex: 1 } })
