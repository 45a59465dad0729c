// The rules of the inputs that many forms share. Forms give them to their
// resolver, and services to `validate`.
import { number, string, ValidationError, type NumberSchema } from "yup"
import { LIMITS } from "@/constants/limits"
import type { Result } from "@/types/result"
import { readNumber } from "@/utils/amounts/read-number"
import { fail, succeed } from "@/utils/result"
import { tidyName } from "@/utils/text/names"

export const nameField = string()
  .transform(tidyName)
  .required("Enter a name.")
  .max(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters.`)

/** Takes a number, or text in any form that a recipe writes one. */
const typedNumber = (message: string) =>
  number()
    .transform((value: number, typed: unknown) => {
      if (typeof typed !== "string") return value
      return typed.trim() === "" ? null : (readNumber(typed) ?? NaN)
    })
    .typeError(message)

const SERVINGS = `Enter a whole number from ${LIMITS.minServings} to ${LIMITS.maxServings}.`

export const servingsField = typedNumber(SERVINGS)
  .required(SERVINGS)
  .integer(SERVINGS)
  .min(LIMITS.minServings, SERVINGS)
  .max(LIMITS.maxServings, SERVINGS)

const ABOVE_ZERO = "Enter an amount above 0, such as 2, 0.5 or 1 ½."

/** Blank is null: "some". */
export const quantityField = typedNumber(ABOVE_ZERO)
  .max(LIMITS.quantity, "Enter an amount of at most 1,000,000.")
  .moreThan(0, ABOVE_ZERO)
  .nullable()
  .default(null)

export const factorField = quantityField.required(ABOVE_ZERO)

/** An amount's rule once its unit is known: "1,200" grams are 1200, and kilograms 1.2. */
export const typedIn = <
  Rule extends NumberSchema<number | null | undefined, object, null, "d">,
>(
  unitId: string | null,
  rule: Rule
): Rule =>
  rule.transform((value: unknown, typed: unknown) =>
    typeof typed === "string" ? (readNumber(typed, unitId) ?? value) : value
  )

export function validate<T>(
  schema: { validateSync(value: unknown): T },
  value: unknown,
  field?: string
): Result<T> {
  try {
    return succeed(schema.validateSync(value))
  } catch (error) {
    if (!ValidationError.isError(error)) throw error
    return fail(error.message, field ?? error.path)
  }
}
