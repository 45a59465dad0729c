import { Field, type FieldProps } from "./Field"

export function SearchField(props: FieldProps) {
  return (
    <Field
      hideLabel
      placeholder={props.label}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      {...props}
    />
  )
}
