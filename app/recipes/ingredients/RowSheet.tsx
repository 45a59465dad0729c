import { useState } from "react"
import { object, string } from "yup"
import { AppText } from "@/components/AppText"
import { Chip } from "@/components/Chip"
import { ChipRow } from "@/components/ChipRow"
import { AmountFields } from "@/components/forms/AmountFields"
import { AMOUNT_KEYPAD } from "@/components/forms/Field"
import { FormField } from "@/components/forms/FormField"
import { SheetForm } from "@/components/sheets/SheetForm"
import { useCheckedForm } from "@/hooks/useCheckedForm"
import { openSheet } from "@/hooks/useSheets"
import type { Equivalent, Lookup, Unit } from "@/types/catalog"
import type { ReviewRow } from "@/types/review"
import { fail, succeed } from "@/utils/result"
import { withRowEdited } from "@/utils/review/answer-rows"
import { withRowAsHeading } from "@/utils/review/headings"
import { without } from "@/utils/review/places"
import {
  canRemember,
  nameClashOf,
  nameOfChoice,
  newProductsOf,
} from "@/utils/review/row-products"
import {
  amountFieldsOf,
  readAmountFields,
  sizeIn,
} from "@/utils/review/typed-amount"
import { readProductName } from "@/utils/review/typed-product"
import { markableWord } from "@/utils/review/unit-answers"
import { tidyName } from "@/utils/text/names"
import { nameField, quantityField } from "@/utils/validation/fields"
import { askForHeading } from "./HeadingRow"
import { ProductFields } from "./ProductFields"
import { RememberBox } from "./RememberBox"
import { askForUnitWord } from "./unit-sheets"
import type { IngredientEditor } from "./useIngredientEditor"

const schema = object({
  quantity: quantityField,
  size: quantityField,
  name: nameField,
  note: string().transform(tidyName).defined(),
})

const EDITED = { shouldDirty: true, shouldValidate: true }

type Props = { row: ReviewRow; editor: IngredientEditor; onDone: () => void }

/** "One can in g". */
function sizeLabel({ unitId, inUnitId }: Equivalent, units: Lookup<Unit>) {
  const nameOf = (id: string | null) => units.byId.get(id ?? "")?.name
  return `One ${nameOf(unitId) ?? "piece"} in ${nameOf(inUnitId) ?? "pieces"}`
}

/** Changes to how the row is read. Each closes the sheet. */
function RowActions({ row, editor, onDone }: Props) {
  const word = markableWord(row)
  const action = (label: string, run: () => unknown) => (
    <Chip
      label={label}
      onPress={() => {
        onDone()
        return run()
      }}
    />
  )
  return (
    <ChipRow>
      {word !== null &&
        action(`Mark “${word}” as a unit`, () =>
          askForUnitWord(row, word, editor)
        )}
      {action("Add a heading above", () => askForHeading(editor, row.place))}
      {row.quantity === null &&
        action("Make it a heading", () =>
          editor.update(
            (review) => withRowAsHeading(review, row),
            "Now a heading"
          )
        )}
    </ChipRow>
  )
}

function RowForm(props: Props) {
  const { row, editor, onDone } = props
  const catalog = editor.catalog()
  const { units } = catalog
  const [others] = useState(() =>
    newProductsOf(without(editor.current().rows, row))
  )
  const form = useCheckedForm(schema, {
    ...amountFieldsOf(row),
    name: nameOfChoice(row.product, catalog),
    categoryId: null as string | null,
    isRemembered: row.isRemembered,
    note: row.note,
  })
  const { name, unitId, categoryId, isRemembered } = form.watch()
  const { product, suggestions } = readProductName(
    { name, categoryId },
    row,
    others,
    catalog
  )
  const size = sizeIn(unitId, row, units)
  const offersSynonym = canRemember({ ...row, unitId, product }, catalog)

  async function submit() {
    const result = await form.submit(async ({ note }) => {
      const clash = nameClashOf(product, catalog)
      if (clash) return fail(clash, "name")
      const edit = {
        ...readAmountFields(form.getValues(), row, units),
        note,
        product,
        isRemembered: isRemembered && offersSynonym,
      }
      return succeed(
        editor.update((review) => withRowEdited(review, row, edit))
      )
    })
    if (result?.ok) onDone()
  }

  function setUnit(id: string | null) {
    // A field that goes out of sight must not keep an error.
    if (!sizeIn(id, row, units)) form.resetField("size")
    form.setValue("unitId", id, EDITED)
  }

  return (
    <SheetForm
      form={form}
      submitLabel="Done"
      onSubmit={submit}
      after={!form.formState.isDirty && <RowActions {...props} />}
    >
      {!!row.source && (
        <AppText size="caption" tone="muted" selectable>
          {`From: ${tidyName(row.source)}`}
        </AppText>
      )}
      <AmountFields
        control={form.control}
        name="quantity"
        label={row.isPerPerson ? "Quantity per person" : "Quantity"}
        placeholder="Some"
        unit={{ units, unitId, onChange: setUnit }}
      />
      {size && (
        <FormField
          control={form.control}
          name="size"
          label={sizeLabel(size, units)}
          placeholder="Not stated"
          {...AMOUNT_KEYPAD}
        />
      )}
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
        newProducts={[...others.values()]}
        onName={(known) => form.setValue("name", known, EDITED)}
        onShelf={(id) => form.setValue("categoryId", id, EDITED)}
      />
      {offersSynonym && (
        <RememberBox
          text={row.match.text}
          isChecked={isRemembered}
          onChange={(isOn) => form.setValue("isRemembered", isOn, EDITED)}
        />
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

export const editRow = (row: ReviewRow, editor: IngredientEditor) =>
  openSheet("Ingredient", (close) => (
    <RowForm row={row} editor={editor} onDone={close} />
  ))
