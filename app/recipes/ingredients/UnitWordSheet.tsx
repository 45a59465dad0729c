import { boolean, object } from "yup"
import { newId } from "@/api/common/ids"
import { AppText } from "@/components/AppText"
import { AmountFields } from "@/components/forms/AmountFields"
import { FormField } from "@/components/forms/FormField"
import { Segmented } from "@/components/Segmented"
import { SheetForm } from "@/components/sheets/SheetForm"
import { useCheckedForm } from "@/hooks/useCheckedForm"
import { openSheet } from "@/hooks/useSheets"
import type { ReviewRow } from "@/types/review"
import { conversionSchema } from "@/utils/catalog/forms"
import { markableWord, withUnitWord } from "@/utils/review/answer-rows"
import { nameField } from "@/utils/validation/fields"
import type { IngredientEditor } from "./useIngredientEditor"

const KINDS = [
  { value: true, label: "So much of a unit" },
  { value: false, label: "A unit of its own" },
]

const ownUnit = object({ word: nameField, isSynonym: boolean().required() })
const synonym = ownUnit.concat(conversionSchema)
const schema = ownUnit.when(".isSynonym", { is: true, then: () => synonym })

type Props = { row: ReviewRow; editor: IngredientEditor; onDone: () => void }

function UnitWordForm({ row, editor, onDone }: Props) {
  const form = useCheckedForm(schema, {
    word: markableWord(row) ?? "",
    isSynonym: true,
    factor: "1",
    unitId: null as string | null,
  })
  const typed = form.watch()

  async function submit() {
    const result = await form.submit(async (values) => {
      const { word } = values
      const means = values.isSynonym
        ? conversionSchema.cast(values, { stripUnknown: true })
        : null
      return editor.tryUpdate(
        (review, catalog) =>
          withUnitWord(review, row, { id: newId(), word, means }, catalog),
        `“${word}” is now read as a unit`
      )
    })
    if (result?.ok) onDone()
  }

  return (
    <SheetForm form={form} submitLabel="Done" onSubmit={submit}>
      <FormField
        control={form.control}
        name="word"
        label="Unit word"
        autoCapitalize="none"
      />
      <Segmented
        label="What it means"
        options={KINDS}
        value={typed.isSynonym}
        onChange={(isSynonym) => form.setValue("isSynonym", isSynonym)}
      />
      {typed.isSynonym ? (
        <AmountFields
          control={form.control}
          name="factor"
          label="One of it is"
          unit={{
            units: editor.catalog().units,
            unitId: typed.unitId,
            error: form.formState.errors.unitId?.message,
            onChange: (id) =>
              form.setValue("unitId", id, {
                shouldDirty: true,
                shouldValidate: true,
              }),
          }}
        />
      ) : (
        <AppText tone="muted">
          Like a bunch or a can, it is counted and never converted.
        </AppText>
      )}
    </SheetForm>
  )
}

/** Asks what a word after the number means. It is saved with the recipe. */
export const askAboutUnit = (row: ReviewRow, editor: IngredientEditor) =>
  openSheet(`The unit in “${row.name}”`, (close) => (
    <UnitWordForm row={row} editor={editor} onDone={close} />
  ))
