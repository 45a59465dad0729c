import type { ComponentProps, ComponentType } from "react"
import { Button } from "@/components/Button"
import { SheetForm } from "@/components/sheets/SheetForm"
import { openSheet } from "@/hooks/useSheets"
import type { Removal, RowSheetProps } from "./useRowForm"

type SheetFormProps = ComponentProps<typeof SheetForm>

type Props = Pick<SheetFormProps, "children" | "after"> & {
  form: SheetFormProps["form"] & {
    save: () => void
    leaveBy: (removal: Removal) => Promise<void>
  }
  /** Undefined for a new row. */
  remove: Removal | undefined
}

/** A row's fields, with Save and, unless the row is new, Delete. */
export function RowForm({ form, remove, after, children }: Props) {
  return (
    <SheetForm
      form={form}
      onSubmit={form.save}
      after={
        remove && (
          <>
            {after}
            <Button
              kind="plain"
              icon="delete"
              label="Delete"
              onPress={() => form.leaveBy(remove)}
            />
          </>
        )
      }
    >
      {children}
    </SheetForm>
  )
}

/** A table's `noun`, and the `onEdit` that opens this form in a sheet. */
export const editorFor = <T,>(
  noun: string,
  Form: ComponentType<RowSheetProps<T>>
) => ({
  noun,
  onEdit: (record: T | undefined, name: string) =>
    openSheet(`${record ? "Edit" : "New"} ${noun}`, (close) => (
      <Form {...{ record, name, close }} />
    )),
})
