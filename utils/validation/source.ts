import { mixed, object, string } from "yup"
import { LIMITS } from "@/constants/limits"
import type { RecipeSource, SourceType } from "@/types/recipe"
import { readAddress } from "@/utils/browser/address"
import { isImageName } from "@/utils/instructions/image-name"
import { tidyName } from "@/utils/text/names"

export const SOURCE_TYPES = {
  none: "None",
  web: "Web",
  book: "Book",
  magazine: "Magazine",
  photo: "Photo",
} as const satisfies Record<SourceType, string>

export const NO_SOURCE: RecipeSource = {
  sourceType: "none",
  sourceText: "",
  sourceUrl: null,
  sourcePhoto: null,
}

const cleared = string()
  .nullable()
  .transform(() => null)
  .default(null)

const textField = string()
  .transform(tidyName)
  .max(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters.`)
  .default("")

const addressField = string()
  .nullable()
  .default(null)
  .transform((typed: unknown) => {
    if (typeof typed !== "string") return typed
    const address = readAddress(typed)
    return address.ok ? address.value : typed.trim() || null
  })
  .test((url, { createError }) => {
    const address = url === null ? undefined : readAddress(url)
    return (
      !address ||
      address.ok ||
      createError({ message: address.problem.message })
    )
  })

const photoField = string()
  .nullable()
  .default(null)
  .test(
    "name",
    "Choose the photo again.",
    (name) => name === null || isImageName(name)
  )

/** Whatever does not belong to the chosen type is cleared. */
export const sourceSchema = object({
  sourceType: mixed<SourceType>()
    .oneOf(
      Object.keys(SOURCE_TYPES) as SourceType[],
      "Choose a kind of source."
    )
    .default("none"),
  sourceText: textField.when("sourceType", {
    is: "none",
    then: (field) => field.transform(() => ""),
  }),
  sourceUrl: addressField.when("sourceType", ([type], field) =>
    type === "web" ? field : cleared
  ),
  sourcePhoto: photoField.when("sourceType", ([type], field) =>
    type === "photo" ? field : cleared
  ),
})

/** For the form only: a saved or received photo source may lack its photo. */
export const enteredSourceSchema = sourceSchema.test(
  ({ sourceType, sourcePhoto }, { createError }) =>
    sourceType !== "photo" ||
    !!sourcePhoto ||
    createError({
      path: "sourcePhoto",
      message: "Add a photo, or choose another kind of source.",
    })
)
