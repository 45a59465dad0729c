import { yupResolver } from "@hookform/resolvers/yup"
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
} from "react-hook-form"
import type { AnyObjectSchema, InferType } from "yup"
import type { Result } from "@/types/result"

/**
 * A form whose typed values a schema checks and converts. `submit` runs an
 * action on them, shows a refusal at its field or else as `rootError`, and
 * resolves to the action's result if it ran.
 */
export function useCheckedForm<
  Typed extends FieldValues,
  Schema extends AnyObjectSchema,
>(schema: Schema, defaultValues: Typed) {
  const form = useForm<Typed, unknown, InferType<Schema>>({
    resolver: yupResolver(schema) as Resolver<
      Typed,
      unknown,
      InferType<Schema>
    >,
    defaultValues: defaultValues as DefaultValues<Typed>,
  })

  async function submit<T>(
    action: (values: InferType<Schema>) => Promise<Result<T>>
  ) {
    let result: Result<T> | undefined
    await form.handleSubmit(async (values) => {
      result = await action(values)
      if (result.ok) return
      const { field, message } = result.problem
      const isOwnField = field !== undefined && field in defaultValues
      form.setError(isOwnField ? (field as Path<Typed>) : "root", { message })
    })()
    return result
  }

  return { ...form, submit, rootError: form.formState.errors.root?.message }
}
