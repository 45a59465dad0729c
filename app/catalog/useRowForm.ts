import type { FieldValues } from "react-hook-form"
import type { AnyObjectSchema, InferType } from "yup"
import { askToConfirm } from "@/components/sheets/confirm"
import { useCheckedForm } from "@/hooks/useCheckedForm"
import { useOnce } from "@/hooks/useOnce"
import { showToast } from "@/hooks/useToast"
import type { Result } from "@/types/result"

/** Undefined if the user backed out. */
export type Removal = () => Promise<Result<unknown> | undefined>

export type RowSheetProps<T> = {
  /** Undefined for a new row. */
  record: T | undefined
  name: string
  close: () => void
}

/** A sheet's form, which closes on success and shows any failure in place. */
export function useRowForm<
  Typed extends FieldValues,
  Schema extends AnyObjectSchema,
>(options: {
  schema: Schema
  values: Typed
  save: (values: InferType<Schema>) => Promise<Result<unknown>>
  close: () => void
}) {
  const { schema, values, save, close } = options
  const form = useCheckedForm(schema, values)
  return {
    ...form,
    save: useOnce(async () => {
      if ((await form.submit(save))?.ok) close()
    }),
    async leaveBy(removal: Removal) {
      const result = await removal()
      if (result?.ok) close()
      else if (result)
        form.setError("root", { message: result.problem.message })
    },
  }
}

export async function deleteIfSure(
  name: string,
  consequence: string,
  remove: () => Promise<Result>
) {
  const title = `Delete “${name}”?`
  if (!(await askToConfirm({ title, text: consequence, yes: "Delete" }))) return
  const result = await remove()
  if (result.ok) showToast(`Deleted “${name}”`)
  return result
}
