import { useState } from "react"
import { object, string } from "yup"
import { AmountFields } from "@/components/forms/AmountFields"
import { FormField } from "@/components/forms/FormField"
import { SheetForm } from "@/components/sheets/SheetForm"
import { useCheckedForm } from "@/hooks/useCheckedForm"
import { useOnce } from "@/hooks/useOnce"
import { openSheet } from "@/hooks/useSheets"
import type { Amount } from "@/types/catalog"
import type { Result } from "@/types/result"
import { formatQuantity } from "@/utils/amounts/format"
import { quantityField, typedIn } from "@/utils/validation/fields"

type Good = Amount & { note: string }

type Props = {
  initial: Good
  submitLabel?: string
  save: (good: Good) => Promise<Result<unknown>>
}

function GoodAmountForm({
  initial,
  submitLabel,
  save,
  onSaved,
}: Props & { onSaved: () => void }) {
  const [unitId, setUnitId] = useState(initial.unitId)
  const shown =
    initial.quantity === null ? "" : formatQuantity(initial.quantity, unitId)
  const [defaults] = useState({ quantity: shown, note: initial.note })
  const form = useCheckedForm(
    object({
      quantity: typedIn(unitId, quantityField),
      note: string().defined(),
    }),
    defaults
  )
  const submit = useOnce(async () => {
    const result = await form.submit(({ quantity, note }) =>
      save({
        // The field shows a rounded number, which must not replace the exact one.
        quantity:
          form.getValues("quantity") === defaults.quantity
            ? initial.quantity
            : quantity,
        unitId: quantity === null ? null : unitId,
        note,
      })
    )
    if (result?.ok) onSaved()
  })
  return (
    <SheetForm form={form} submitLabel={submitLabel} onSubmit={submit}>
      <AmountFields
        control={form.control}
        name="quantity"
        label="Quantity"
        placeholder="Any"
        autoFocus
        onSubmitEditing={submit}
        unit={{ unitId, onChange: setUnitId }}
      />
      <FormField
        control={form.control}
        name="note"
        label="Note"
        onSubmitEditing={submit}
      />
    </SheetForm>
  )
}

/** Resolves to true once it is saved. */
export const askGoodAmount = (name: string, props: Props) =>
  openSheet<boolean>(name, (close) => (
    <GoodAmountForm {...props} onSaved={() => close(true)} />
  ))
