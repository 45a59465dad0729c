import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from "react-hook-form"
import { AMOUNT_KEYPAD, type FieldProps } from "@/components/forms/Field"
import { FormField } from "@/components/forms/FormField"
import { PickerField } from "@/components/forms/PickerField"
import { useCatalog } from "@/hooks/useCatalog"
import type { Catalog, Unit } from "@/types/catalog"

type Props<Typed extends FieldValues, Checked> = {
  form: { control: Control<Typed, unknown, Checked>; save: () => void }
  name: Path<Typed>
  label: string
}

/** A row's name. The keyboard opens at once only for a new row. */
export function NameField<Typed extends FieldValues, Checked>({
  form,
  isNew,
  ...field
}: Props<Typed, Checked> &
  Pick<FieldProps, "autoCapitalize"> & { isNew: boolean }) {
  return (
    <FormField
      control={form.control}
      autoFocus={isNew}
      autoCapitalize="none"
      onSubmitEditing={form.save}
      {...field}
    />
  )
}

export function FactorField<Typed extends FieldValues, Checked>({
  form,
  name,
  unit,
}: Omit<Props<Typed, Checked>, "label"> & { unit: Unit }) {
  return (
    <FormField
      control={form.control}
      name={name}
      label={`Factor: how many ${unit.name} in one`}
      onSubmitEditing={form.save}
      {...AMOUNT_KEYPAD}
    />
  )
}

/** Holds the id of a category, a product or a unit. */
export function LinkField<Typed extends FieldValues, Checked>(
  props: Props<Typed, Checked> & {
    table: "categories" | "products" | "units"
    placeholder?: string
    /** Resolves to undefined if nothing was chosen. */
    pick: (
      catalog: Catalog,
      title: string,
      selectedId: string | null
    ) => Promise<string | null | undefined>
    onPicked?: (id: string | null) => void
  }
) {
  const { form, name, label, table, placeholder, pick, onPicked } = props
  const { field, fieldState } = useController({ control: form.control, name })
  const catalog = useCatalog()
  async function choose() {
    const id = await pick(catalog, label, field.value)
    if (id === undefined || id === field.value) return
    field.onChange(id)
    onPicked?.(id)
  }
  return (
    <PickerField
      label={label}
      placeholder={placeholder}
      value={catalog[table].byId.get(field.value)?.name}
      error={fieldState.error?.message}
      onPress={choose}
    />
  )
}
