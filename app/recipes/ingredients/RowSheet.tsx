import { useMemo } from "react"
import { object, string } from "yup"
import { AppText } from "@/components/AppText"
import { Button } from "@/components/Button"
import { AmountFields } from "@/components/forms/AmountFields"
import { FormField } from "@/components/forms/FormField"
import { SheetForm } from "@/components/sheets/SheetForm"
import { useCheckedForm } from "@/hooks/useCheckedForm"
import { openSheet } from "@/hooks/useSheets"
import type { CheckedRow } from "@/types/review"
import { formatQuantity } from "@/utils/amounts/format"
import { readNumber } from "@/utils/amounts/read-number"
import { fail, succeed } from "@/utils/result"
import { markableWord, withRowEdited } from "@/utils/review/answer-rows"
import {
  canRemember,
  nameClashOf,
  nameOfChoice,
} from "@/utils/review/check-rows"
import { readProductName } from "@/utils/review/typed-product"
import { countOf, tidyName } from "@/utils/text/names"
import { nameField, quantityField } from "@/utils/validation/fields"
import { ProductFields } from "./ProductFields"
import { RememberBox } from "./RememberBox"
import { askAboutUnit } from "./UnitWordSheet"
import type { IngredientEditor } from "./useIngredientEditor"

const schema = object({
  quantity: quantityField,
  name: nameField,
  note: string().transform(tidyName).defined(),
})

const EDITED = { shouldDirty: true, shouldValidate: true }

type Props = CheckedRow & { editor: IngredientEditor; onDone: () => void }

function RowForm({ row, followers, isRepeat, editor, onDone }: Props) {
  const catalog = editor.catalog()
  const shownQuantity =
    row.quantity === null ? "" : formatQuantity(row.quantity, row.unitId)
  const form = useCheckedForm(schema, {
    quantity: shownQuantity,
    unitId: row.unitId,
    name: nameOfChoice(row.product, catalog),
    categoryId: null as string | null,
    isRemembered: row.isRemembered && !isRepeat,
    note: row.note,
  })
  const { name, unitId, categoryId, isRemembered } = form.watch()
  const { product, suggestions } = useMemo(
    () => readProductName({ name, categoryId }, row, catalog),
    [name, categoryId, row, catalog]
  )
  const word = form.formState.isDirty ? null : markableWord(row)

  async function submit() {
    const result = await form.submit(async ({ note }) => {
      const clash = nameClashOf(product, catalog)
      if (clash) return fail(clash, "name")
      const typed = form.getValues("quantity")
      // The field shows a rounded amount, which must not replace the exact one.
      const quantity =
        typed === shownQuantity ? row.quantity : readNumber(typed, unitId)
      const edit = { quantity, unitId, note, product, isRemembered }
      editor.update((review) => withRowEdited(review, row, edit))
      return succeed(undefined)
    })
    if (result?.ok) onDone()
  }

  function markUnit() {
    onDone()
    return askAboutUnit(row, editor)
  }

  return (
    <SheetForm
      form={form}
      submitLabel="Done"
      onSubmit={submit}
      after={
        word !== null && (
          <Button
            kind="plain"
            label={`Mark “${word}” as a unit`}
            onPress={markUnit}
          />
        )
      }
    >
      {!!row.source && (
        <AppText size="caption" tone="muted" selectable>
          {`From: ${tidyName(row.source)}`}
        </AppText>
      )}
      <AmountFields
        control={form.control}
        name="quantity"
        label="Quantity"
        placeholder="Some"
        unit={{
          units: catalog.units,
          unitId,
          onChange: (id) => form.setValue("unitId", id, EDITED),
        }}
      />
      <FormField
        control={form.control}
        name="name"
        label="Product"
        autoCapitalize="none"
      />
      <ProductFields
        catalog={catalog}
        product={product}
        suggestions={suggestions}
        onName={(known) => form.setValue("name", known, EDITED)}
        onShelf={(id) => form.setValue("categoryId", id, EDITED)}
      />
      {!isRepeat && canRemember(row, product, catalog) && (
        <RememberBox
          text={row.name}
          isChecked={isRemembered}
          onChange={(isOn) => form.setValue("isRemembered", isOn, EDITED)}
        />
      )}
      {followers > 0 && (
        <AppText size="caption" tone="muted">
          {`This product also goes for ${countOf(followers, "more row")} with the same text.`}
        </AppText>
      )}
      <FormField
        control={form.control}
        name="note"
        label="Note"
        autoCapitalize="none"
      />
    </SheetForm>
  )
}

export const editRow = (checked: CheckedRow, editor: IngredientEditor) =>
  openSheet("Ingredient", (close) => (
    <RowForm {...checked} editor={editor} onDone={close} />
  ))
