import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from "react-hook-form"
import { Field, type FieldProps } from "./Field"

export type FormFieldProps<Typed extends FieldValues, Checked> = FieldProps & {
  control: Control<Typed, unknown, Checked>
  name: Path<Typed>
}

/** A text field that belongs to a form. */
export function FormField<Typed extends FieldValues, Checked>({
  control,
  name,
  ...rest
}: FormFieldProps<Typed, Checked>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  )
}
