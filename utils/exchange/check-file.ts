// A received file is untrusted. Each check gives its part in tidy form, or throws.
import { array, number, object, string } from "yup"
import { LIMITS } from "@/constants/limits"
import type { Item } from "@/types/exchange"
import type { ReceivedFile, ReceivedRecipe } from "@/types/import"
import { imageNamesIn } from "@/utils/instructions/images"
import { sanitiseInstructions } from "@/utils/instructions/sanitise"
import { nameKey, tidyName } from "@/utils/text/names"
import { nameField, servingsField } from "@/utils/validation/fields"
import { sourceSchema } from "@/utils/validation/source"
import { MARKER } from "./pack"

const AS_IS = { strict: true }

const id = string().required().max(LIMITS.nameLength)
const text = string().defined()
const positive = number().positive().max(Number.MAX_VALUE).required()
const parts = array().required()

const headerSchema = object({
  format: string().required().oneOf([MARKER.format]),
  version: number().required().oneOf([MARKER.version]),
  kind: string<"cookbook" | "list">().required().oneOf(["cookbook", "list"]),
  categories: parts,
  units: parts,
  products: parts,
}).required()

const cookbookSchema = object({
  cookbook: object({ originId: id, name: text }).required(),
  recipes: parts,
  images: parts,
})

const categorySchema = object({ id, name: text }).required()
const unitSchema = categorySchema.shape({
  baseUnitId: id.nullable(),
  factorToBase: positive,
})
const productSchema = categorySchema.shape({
  categoryId: id,
  defaultUnitId: id.nullable(),
})
const itemSchema = object({
  productId: id,
  quantity: positive.nullable(),
  unitId: id.nullable(),
  note: text,
}).required()
const imageSchema = object({ name: id, base64: text }).required()
const recipeSchema = object({
  originId: id,
  name: text,
  servings: servingsField,
  ingredients: parts.max(LIMITS.pasteRows),
  instructionsHtml: text,
  sourceType: text,
  sourceText: text,
  sourceUrl: text.nullable(),
  sourcePhoto: id.nullable(),
  updatedAt: number().required().integer().min(0).max(Number.MAX_SAFE_INTEGER),
}).required()

function need(isTrue: boolean, fault: string): asserts isTrue {
  if (!isTrue) throw new Error(fault)
}

function distinct(values: string[]) {
  const set = new Set(values)
  need(set.size === values.length, "An id or a name occurs twice")
  return set
}

const named = <T extends { name: string }>(row: T): T => ({
  ...row,
  name: nameField.validateSync(row.name),
})

export const checkHeader = (json: string) =>
  headerSchema.validateSync(JSON.parse(json.trimStart()), AS_IS)

export function checkCookbook(header: unknown) {
  const body = cookbookSchema.validateSync(header, AS_IS)
  return { ...body, cookbook: named(body.cookbook) }
}

export const checkListLines = (header: unknown): unknown[] =>
  object({ lines: parts }).validateSync(header, AS_IS).lines

export const checkCategory = (row: unknown) =>
  named(categorySchema.validateSync(row, AS_IS))

export const checkUnit = (row: unknown) =>
  named(unitSchema.validateSync(row, AS_IS))

export const checkProduct = (row: unknown) =>
  named(productSchema.validateSync(row, AS_IS))

export function checkItem(row: unknown): Item {
  const { productId, quantity, unitId, note } = itemSchema.validateSync(
    row,
    AS_IS
  )
  return { productId, quantity, unitId, note: tidyName(note) }
}

export function checkImage(row: unknown) {
  const image = imageSchema.validateSync(row, AS_IS)
  const { base64 } = image
  need(/^(?:\/9j\/|iVBORw0KGg)/.test(base64), "An image is no JPEG or PNG")
  need(
    base64.length % 4 === 0 &&
      !/[^A-Za-z0-9+/]/.test(base64.slice(0, -2)) &&
      /^(?:[A-Za-z0-9+/]{1,2}=?|==)$/.test(base64.slice(-2)),
    "An image is not base64"
  )
  return image
}

export function checkRecipe(row: unknown): ReceivedRecipe {
  const recipe = named(recipeSchema.validateSync(row, AS_IS))
  const { sourceType, sourceText, sourceUrl, sourcePhoto } = recipe
  const instructionsHtml = sanitiseInstructions(recipe.instructionsHtml)
  return {
    ...sourceSchema.validateSync({
      sourceType,
      sourceText,
      sourceUrl,
      sourcePhoto,
    }),
    originId: recipe.originId,
    name: recipe.name,
    servings: recipe.servings,
    ingredients: recipe.ingredients.map(checkItem),
    instructionsHtml,
    instructionImages: imageNamesIn(instructionsHtml),
    updatedAt: recipe.updatedAt,
  }
}

function idsOf(rows: { id: string; name: string }[]) {
  distinct(rows.map((row) => nameKey(row.name)))
  return distinct(rows.map((row) => row.id))
}

/** Everything that one part of the file names must be in another, once. */
export function checkReferences(file: ReceivedFile) {
  const categoryIds = idsOf(file.categories)
  const productIds = idsOf(file.products)
  const unitIds = idsOf(file.units)
  const rootIds = idsOf(file.units.filter((unit) => unit.baseUnitId === null))
  const isUnit = (unitId: string | null) =>
    unitId === null || unitIds.has(unitId)

  for (const { baseUnitId } of file.units)
    need(baseUnitId === null || rootIds.has(baseUnitId), "A base is no root")
  for (const { categoryId, defaultUnitId } of file.products)
    need(categoryIds.has(categoryId) && isUnit(defaultUnitId), "Bad product")
  const items =
    file.kind === "list"
      ? file.lines
      : file.recipes.flatMap((recipe) => recipe.ingredients)
  for (const { productId, unitId } of items)
    need(productIds.has(productId) && isUnit(unitId), "Bad item")

  if (file.kind === "list") return
  distinct(file.recipes.map((recipe) => recipe.originId))
  const imageNames = distinct(file.images.map((image) => image.name))
  const isImage = (name: string | null) => name === null || imageNames.has(name)
  for (const { instructionImages, sourcePhoto } of file.recipes)
    need([...instructionImages, sourcePhoto].every(isImage), "A lost image")
}
