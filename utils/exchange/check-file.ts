// A received file is untrusted. Each check gives its part in tidy form, or throws.
// Shapes are tested by hand, since a schema for each ingredient took seconds.
import { validate as isUuid } from "uuid"
import { LIMITS } from "@/constants/limits"
import type { Equivalent } from "@/types/catalog"
import type { FileProduct, Item, ListFile, Share } from "@/types/exchange"
import type { ReceivedFile, ReceivedRecipe } from "@/types/file-review"
import { imagesAmong } from "@/utils/instructions/images"
import { readBlocks } from "@/utils/instructions/read-blocks"
import { toStoredHtml } from "@/utils/instructions/sanitise"
import { nameKey, tidyName } from "@/utils/text/names"
import { nameField, servingsField } from "@/utils/validation/fields"
import { sourceSchema } from "@/utils/validation/source"
import { unitIdsIn } from "./pack"

// Two chained factors at their limit. Far beyond it, a list's sums overflow.
const MOST_FACTOR = LIMITS.quantity ** 2
const MOST_EQUIVALENTS = 100
const MOST_TRIPS = 100

function need(isTrue: boolean, fault: string): asserts isTrue {
  if (!isTrue) throw new Error(fault)
}

function fieldsOf(value: unknown) {
  need(typeof value === "object" && value !== null, "Not an object")
  return value as Record<string, unknown>
}

export function listOf(value: unknown, most = Infinity): unknown[] {
  need(Array.isArray(value) && value.length <= most, "Not a list, or too long")
  return value
}

function checkedText(value: unknown, most = Infinity) {
  need(
    typeof value === "string" && value.length <= most,
    "Not text, or too long"
  )
  return value
}

function numberOf(value: unknown, least: number, most: number) {
  need(
    typeof value === "number" && value >= least && value <= most,
    "Not a number in range"
  )
  return value
}

const factorOf = (value: unknown) =>
  numberOf(value, 1 / MOST_FACTOR, MOST_FACTOR)

const freeTextOf = (value: unknown) =>
  value === "" ? value : tidyName(checkedText(value))

function idOf(value: unknown) {
  need(value !== "", "An empty id")
  return checkedText(value, LIMITS.nameLength)
}

// A trip's id becomes a key of an object, where "constructor" would mean something.
function uuidOf(value: unknown) {
  need(isUuid(value), "Not a UUID")
  return idOf(value)
}

const idOrNull = (value: unknown) => (value === null ? null : idOf(value))

const nameOf = (value: unknown) => nameField.validateSync(checkedText(value))

function distinct(values: string[]) {
  const set = new Set(values)
  need(set.size === values.length, "An id or a name occurs twice")
  return set
}

export function checkCookbook(value: unknown) {
  const row = fieldsOf(value)
  return { originId: idOf(row.originId), name: nameOf(row.name) }
}

export function checkCategory(value: unknown) {
  const row = fieldsOf(value)
  return { id: idOf(row.id), name: nameOf(row.name) }
}

export function checkUnit(value: unknown) {
  const row = fieldsOf(value)
  return {
    id: idOf(row.id),
    name: nameOf(row.name),
    baseUnitId: idOrNull(row.baseUnitId),
    factorToBase: factorOf(row.factorToBase),
  }
}

function checkEquivalent(value: unknown): Equivalent {
  const row = fieldsOf(value)
  return {
    unitId: idOrNull(row.unitId),
    quantity: factorOf(row.quantity),
    inUnitId: idOrNull(row.inUnitId),
    ...(row.isEstimate === true && { isEstimate: true }),
  }
}

export function checkProduct(value: unknown, version: number): FileProduct {
  const row = fieldsOf(value)
  const defaultUnitId = idOrNull(row.defaultUnitId)
  return {
    id: idOf(row.id),
    name: nameOf(row.name),
    categoryId: idOf(row.categoryId),
    // In version 1 the app chose it, not the user.
    defaultUnitId: version === 1 ? null : defaultUnitId,
    equivalents:
      version === 1
        ? []
        : listOf(row.equivalents, MOST_EQUIVALENTS).map(checkEquivalent),
  }
}

export function checkItem(value: unknown, version: number): Item {
  const { productId, quantity, unitId, size, note } = fieldsOf(value)
  return {
    productId: idOf(productId),
    quantity:
      quantity === null
        ? null
        : numberOf(quantity, Number.MIN_VALUE, Number.MAX_VALUE),
    unitId: idOrNull(unitId),
    size: version === 1 || size === null ? null : checkEquivalent(size),
    note: freeTextOf(note),
  }
}

export function checkShare(value: unknown, version: number): Share {
  const item = checkItem(value, version)
  if (version === 1) return { ...item, tripId: "", bought: 0 }
  const { tripId, bought } = fieldsOf(value)
  return {
    ...item,
    tripId: idOf(tripId),
    bought: numberOf(bought, 0, item.quantity === null ? 1 : MOST_FACTOR),
  }
}

export function checkTrip(value: unknown) {
  const row = fieldsOf(value)
  return {
    phoneId: idOf(row.phoneId),
    tripId: uuidOf(row.tripId),
    sentAt: numberOf(row.sentAt, 0, Number.MAX_SAFE_INTEGER),
  }
}

const checkIngredient = (value: unknown, version: number) => ({
  ...checkItem(value, version),
  section: version === 1 ? "" : freeTextOf(fieldsOf(value).section),
})

export function checkImage(value: unknown) {
  const row = fieldsOf(value)
  const base64 = checkedText(row.base64)
  need(/^(?:\/9j\/|iVBORw0KGg)/.test(base64), "An image is no JPEG or PNG")
  need(
    base64.length % 4 === 0 &&
      !/[^A-Za-z0-9+/]/.test(base64.slice(0, -2)) &&
      /^(?:[A-Za-z0-9+/]{1,2}=?|==)$/.test(base64.slice(-2)),
    "An image is not base64"
  )
  return { name: idOf(row.name), base64 }
}

export function checkRecipe(value: unknown, version: number): ReceivedRecipe {
  const row = fieldsOf(value)
  const blocks = readBlocks(checkedText(row.instructionsHtml))
  need(Number.isSafeInteger(row.updatedAt), "Not a time")
  return {
    ...sourceSchema.validateSync({
      sourceType: checkedText(row.sourceType),
      sourceText: checkedText(row.sourceText),
      sourceUrl: row.sourceUrl === null ? null : checkedText(row.sourceUrl),
      sourcePhoto: idOrNull(row.sourcePhoto),
    }),
    originId: idOf(row.originId),
    name: nameOf(row.name),
    servings: servingsField.validateSync(row.servings, { strict: true }),
    ingredients: listOf(row.ingredients, LIMITS.pasteRows).map((item) =>
      checkIngredient(item, version)
    ),
    instructionsHtml: toStoredHtml(blocks),
    instructionImages: imagesAmong(blocks),
    updatedAt: numberOf(row.updatedAt, 0, Infinity),
  }
}

function idsOf(rows: { id: string; name: string }[]) {
  distinct(rows.map((row) => nameKey(row.name)))
  return distinct(rows.map((row) => row.id))
}

export const itemsIn = (file: ReceivedFile): Item[] =>
  file.kind === "list"
    ? file.lines
    : file.recipes.flatMap((recipe) => recipe.ingredients)

function checkTrips({ version, trips, lines }: ListFile) {
  if (version === 1) return
  const tripIds = distinct(trips.map(({ tripId }) => tripId))
  need(trips.length > 0 && trips.length <= MOST_TRIPS, "No trip, or too many")
  for (const { tripId } of lines) need(tripIds.has(tripId), "A lost trip")
}

/** Everything that one part of the file names must be in another, once. */
export function checkReferences(file: ReceivedFile) {
  const categoryIds = idsOf(file.categories)
  const productIds = idsOf(file.products)
  const unitIds = idsOf(file.units)
  const rootIds = idsOf(file.units.filter((unit) => unit.baseUnitId === null))

  for (const { baseUnitId } of file.units)
    need(baseUnitId === null || rootIds.has(baseUnitId), "A base is no root")
  for (const { categoryId } of file.products)
    need(categoryIds.has(categoryId), "A lost category")
  const items = itemsIn(file)
  for (const { productId } of items)
    need(productIds.has(productId), "A lost product")
  for (const id of unitIdsIn(items, file.products))
    need(id === null || unitIds.has(id), "A lost unit")

  if (file.kind === "list") return checkTrips(file)
  distinct(file.recipes.map((recipe) => recipe.originId))
  const imageNames = distinct(file.images.map((image) => image.name))
  const isImage = (name: string | null) => name === null || imageNames.has(name)
  for (const { instructionImages, sourcePhoto } of file.recipes)
    need([...instructionImages, sourcePhoto].every(isImage), "A lost image")
}
