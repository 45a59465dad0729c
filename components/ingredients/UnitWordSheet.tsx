import { StyleSheet } from "react-native"
import { boolean, mixed, object, string } from "yup"
import { newId } from "@/api/common/ids"
import { useCheckedForm } from "@/hooks/useCheckedForm"
import type { IngredientEditor } from "@/hooks/useIngredientEditor"
import { openSheet } from "@/hooks/useSheets"
import type { ReviewRow } from "@/types/review"
import { readNumber } from "@/utils/amounts/read-number"
import { markableWord, withUnitWord } from "@/utils/review/answer-rows"
import { factorField, nameField } from "@/utils/validation/fields"
import { AppText } from "../AppText"
import { AMOUNT_KEYPAD } from "../forms/Field"
import { FormField } from "../forms/FormField"
import { Segmented } from "../Segmented"
import { SheetForm } from "../sheets/SheetForm"
import { Stack } from "../Stack"
import { DraftUnitField } from "./DraftUnitField"

const KINDS = [
  { value: true, label: "So much of a unit" },
  { value: false, label: "A unit of its own" },
]

const schema = object({
  word: nameField,
  isSynonym: boolean().required(),
  factor: mixed().when("isSynonym", { is: true, then: () => factorField }),
  unitId: string()
    .nullable()
    .when("isSynonym", {
      is: true,
      then: (rule) => rule.required("Choose a unit."),
    }),
})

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
    const result = await form.submit(async ({ word, isSynonym, unitId }) => {
      const factor = readNumber(typed.factor, unitId)
      const means = isSynonym && unitId && factor ? { unitId, factor } : null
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
        <Stack row>
          <FormField
            control={form.control}
            name="factor"
            label="One of it is"
            frameStyle={styles.half}
            {...AMOUNT_KEYPAD}
          />
          <DraftUnitField
            label="Unit"
            units={editor.catalog().units}
            unitId={typed.unitId}
            error={form.formState.errors.unitId?.message}
            frameStyle={styles.half}
            onChange={(id) =>
              form.setValue("unitId", id, { shouldValidate: true })
            }
          />
        </Stack>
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

const styles = StyleSheet.create({ half: { flex: 1 } })
