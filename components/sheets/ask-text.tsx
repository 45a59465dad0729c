import { object, type AnySchema, type InferType } from "yup"
import { useCheckedForm } from "@/hooks/useCheckedForm"
import { useOnce } from "@/hooks/useOnce"
import { openSheet } from "@/hooks/useSheets"
import type { Result } from "@/types/result"
import { nameField } from "@/utils/validation/fields"
import type { FieldProps } from "../forms/Field"
import { FormField } from "../forms/FormField"
import { SheetForm } from "./SheetForm"

type Question<Rule extends AnySchema, T> = {
  title: string
  input: FieldProps
  initial?: string
  rule: Rule
  submitLabel?: string
  /** A failure is shown at the field, and the sheet stays open. */
  save: (value: InferType<Rule>) => Promise<Result<T>>
}

function TextForm<Rule extends AnySchema, T>(
  props: Question<Rule, T> & { onSaved: (value: T) => void }
) {
  const { input, initial = "", rule, submitLabel, save, onSaved } = props
  const form = useCheckedForm(object({ value: rule as AnySchema }), {
    value: initial,
  })
  const submit = useOnce(async () => {
    const result = await form.submit((values) =>
      save((values as { value: InferType<Rule> }).value)
    )
    if (result?.ok) onSaved(result.value)
  })
  return (
    <SheetForm form={form} submitLabel={submitLabel} onSubmit={submit}>
      <FormField
        control={form.control}
        name="value"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submit}
        {...input}
      />
    </SheetForm>
  )
}

/** A sheet with one field. Resolves to what `save` returned, unless it was dismissed. */
export const askText = <Rule extends AnySchema, T>(
  question: Question<Rule, T>
) =>
  openSheet<T>(question.title, (close) => (
    <TextForm {...question} onSaved={close} />
  ))

export const askName = <T,>(
  title: string,
  save: (name: string) => Promise<Result<T>>,
  initial?: string
) =>
  askText({ title, input: { label: "Name" }, rule: nameField, initial, save })
