import { useEffect, type ReactNode } from "react"
import { holdTopSheet } from "@/hooks/useSheets"
import { Button } from "../Button"
import { ErrorText } from "../forms/ErrorText"
import { SheetBody } from "./SheetBody"

type Props = {
  /** From `useCheckedForm`. */
  form: { formState: { isDirty: boolean }; rootError?: string }
  submitLabel?: string
  onSubmit: () => unknown
  children: ReactNode
  /** Further buttons, under the main one. */
  after?: ReactNode
}

/** A short form in a sheet: its fields, any error, and the button that saves. */
export function SheetForm({
  form,
  submitLabel = "Save",
  onSubmit,
  children,
  after,
}: Props) {
  const { isDirty } = form.formState
  useEffect(() => holdTopSheet(isDirty), [isDirty])
  return (
    <SheetBody padded>
      {children}
      <ErrorText message={form.rootError} />
      <Button label={submitLabel} onPress={onSubmit} />
      {after}
    </SheetBody>
  )
}
