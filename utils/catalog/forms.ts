// The rules of the catalog's inputs, for its sheets and its services alike.
import { boolean, object, string } from "yup"
import type { Lookup, Unit } from "@/types/catalog"
import { leadingNumeral, plainDigits } from "@/utils/amounts/read-number"
import { conversionFactor } from "@/utils/amounts/units"
import { factorField, nameField } from "@/utils/validation/fields"

const twoReadings = (text: string) => {
  const numeral = leadingNumeral(plainDigits(text).trim())
  return numeral?.asThousands ? numeral : null
}

// Factors such as 1,000 and 28.349 are both common, so neither reading is safe.
const sizeField = factorField.test((_, { originalValue, createError }) => {
  const typed = typeof originalValue === "string" ? originalValue.trim() : ""
  const numeral = twoReadings(typed)
  return (
    !numeral ||
    createError({
      message: `This could be ${numeral.asThousands} or ${numeral.value}. Enter ${numeral.asThousands} for the first, or ${typed}0 for the second.`,
    })
  )
})

/** A stored factor as text that its field reads back as the same number. */
export function factorText(factor: number) {
  const text = Number(factor.toPrecision(12)).toLocaleString("en-US", {
    useGrouping: false,
    maximumFractionDigits: 20,
  })
  return twoReadings(text) ? `${text}0` : text
}

/** How many `toId` one `fromId` is, or "" if that is not known. */
export function knownFactorText(
  fromId: string,
  toId: string | null,
  units: Lookup<Unit>
) {
  const factor = conversionFactor(fromId, toId, units)
  return factor === null ? "" : factorText(factor)
}

const optionalId = string().nullable().defined()

export const categorySchema = object({ name: nameField })

export const productSchema = object({
  name: nameField,
  categoryId: string().required("Choose a category."),
  defaultUnitId: optionalId,
  isStaple: boolean().nullable(),
})

export const equivalentSchema = object({
  unitId: optionalId,
  quantity: sizeField,
  inUnitId: optionalId,
})

export const unitSchema = object({
  name: nameField,
  baseUnitId: optionalId,
  factorToBase: sizeField.when("baseUnitId", {
    is: null,
    then: () => factorField.transform(() => 1),
  }),
})

export const productLinkSchema = object({
  productId: string().required("Choose a product."),
})

export const productSynonymSchema = productLinkSchema.shape({ text: nameField })

export const conversionSchema = object({
  unitId: string().required("Choose a unit."),
  factor: sizeField,
})

export const unitSynonymSchema = conversionSchema.shape({ text: nameField })
