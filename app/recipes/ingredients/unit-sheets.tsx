// What the user says of a unit word here is saved with the recipe.
import { newId } from "@/api/common/ids"
import { AppText } from "@/components/AppText"
import { AmountFields } from "@/components/forms/AmountFields"
import { askText } from "@/components/sheets/ask-text"
import { SheetForm } from "@/components/sheets/SheetForm"
import { useCheckedForm } from "@/hooks/useCheckedForm"
import { openSheet } from "@/hooks/useSheets"
import type { Unit } from "@/types/catalog"
import type { ReviewRow } from "@/types/review"
import { conversionSchema } from "@/utils/catalog/forms"
import { ownUnit } from "@/utils/review/guess-units"
import { withOwnUnit, withUnitMeaning } from "@/utils/review/unit-answers"
import { nameField } from "@/utils/validation/fields"
import type { IngredientEditor } from "./useIngredientEditor"

type Props = { unit: Unit; editor: IngredientEditor; onDone: () => void }

function MeaningForm({ unit, editor, onDone }: Props) {
  const form = useCheckedForm(conversionSchema, {
    factor: "1",
    unitId: null as string | null,
  })

  async function submit() {
    const result = await form.submit(async (means) =>
      editor.tryUpdate(
        (review, catalog) => withUnitMeaning(review, unit, means, catalog),
        `Converted “${unit.name}”`
      )
    )
    if (result?.ok) onDone()
  }

  return (
    <SheetForm form={form} submitLabel="Done" onSubmit={submit}>
      <AmountFields
        control={form.control}
        name="factor"
        label="One of it is"
        unit={{
          units: editor.catalog().units,
          unitId: form.watch("unitId"),
          error: form.formState.errors.unitId?.message,
          onChange: (id) =>
            form.setValue("unitId", id, {
              shouldDirty: true,
              shouldValidate: true,
            }),
        }}
      />
      <AppText size="caption" tone="muted">
        It is saved as a unit synonym, so later imports convert it too.
      </AppText>
    </SheetForm>
  )
}

export const askHowMuch = (unit: Unit, editor: IngredientEditor) =>
  openSheet(`How much is one “${unit.name}”?`, (close) => (
    <MeaningForm unit={unit} editor={editor} onDone={close} />
  ))

/** For a unit that the parser took for the start of a name. */
export const askForUnitWord = (
  row: ReviewRow,
  word: string,
  editor: IngredientEditor
) =>
  askText({
    title: `The unit in “${row.name}”`,
    input: { label: "Unit word", autoCapitalize: "none" },
    initial: word,
    rule: nameField,
    submitLabel: "Done",
    save: async (name) =>
      editor.tryUpdate(
        (review, catalog) =>
          withOwnUnit(review, row, ownUnit(newId(), name), catalog),
        `“${name}” is now read as a unit`
      ),
  })
