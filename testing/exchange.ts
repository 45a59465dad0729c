// Moves files between installs through the real export and import.
import { Buffer } from "node:buffer"
import { disk } from "expo-file-system"
import { getCatalog } from "@/api/catalog/catalog-state"
import { exportCookbook } from "@/api/exchange/export-service"
import { importFile } from "@/api/exchange/import-service"
import { reviewFile } from "@/api/exchange/review-service"
import { loadCookbooks } from "@/api/recipes/cookbook-service"
import { readImage } from "@/api/recipes/image-service"
import { read } from "@/database/connection"
import { withIngredients } from "@/database/exchange-repository"
import { recipeTable } from "@/database/tables"
import { rootOf } from "@/utils/amounts/units"
import { hasWork, NO_ANSWERS } from "@/utils/exchange/answers"
import { dumpDatabase, install, ok } from "./install"

export const RECEIVED = "content://mail/attachment/1"

export const quietly = () => undefined

/** Base64 that starts as a JPEG does. */
export const jpeg = (content: string) =>
  Buffer.from(`\xff\xd8\xff${content}`, "latin1").toString("base64")

export async function newDevice(database?: Uint8Array) {
  await install(database)
  disk.erase()
}

export const storedImages = () =>
  disk.uris().filter((uri) => uri.startsWith("file:///documents"))

export async function exported(name = "Family") {
  const cookbook = (await ok(loadCookbooks())).find((one) => one.name === name)
  return (await ok(exportCookbook(cookbook.id, quietly))).json
}

export function review(json) {
  disk.put(RECEIVED, json)
  return reviewFile(RECEIVED, quietly)
}

export async function receive(json, answers = {}) {
  const reviewed = await ok(review(json))
  await ok(importFile(reviewed, { ...NO_ANSWERS, ...answers }, quietly))
  return reviewed
}

/** Sets up the sender, exports their cookbook, and moves to a new device. */
export async function sendFrom(setUp) {
  await setUp()
  const json = await exported()
  await newDevice()
  return json
}

export async function expectNothingNew(json) {
  const before = [await dumpDatabase(), storedImages()]
  const again = await receive(json)
  expect([again.fresh, again.changed]).toEqual([[], []])
  expect(hasWork(again, NO_ANSWERS)).toBe(false)
  expect([await dumpDatabase(), storedImages()]).toEqual(before)
}

/** Every recipe as a cook sees it: names for ids, and content for image files. */
export async function recipesHere() {
  const { products, categories, units } = getCatalog()
  const unitName = (id) => units.byId.get(id)?.name ?? null
  const worded = ({ unitId, quantity, inUnitId }) => [
    unitName(unitId),
    quantity,
    unitName(inUnitId),
  ]
  const recipes = await read(async (db) =>
    withIngredients(db, await recipeTable.select(db, "ORDER BY name, rowid"))
  )
  return Promise.all(
    recipes.map(async (recipe) => ({
      name: recipe.name,
      servings: recipe.servings,
      html: recipe.instructionsHtml.replace(/src="[^"]+"/g, "src"),
      images: await Promise.all(recipe.instructionImages.map(readImage)),
      source: [recipe.sourceType, recipe.sourceText, recipe.sourceUrl],
      photo: recipe.sourcePhoto && (await readImage(recipe.sourcePhoto)),
      ingredients: recipe.ingredients.map((item) => {
        const product = products.byId.get(item.productId)
        const { rootId, factor } = rootOf(item.unitId, units)
        return {
          quantity: item.quantity,
          unit: unitName(item.unitId),
          unitSize: [factor, unitName(rootId)],
          product: product.name,
          category: categories.byId.get(product.categoryId).name,
          defaultUnit: unitName(product.defaultUnitId),
          equivalents: product.equivalents.map(worded),
          size: item.size && worded(item.size),
          note: item.note,
          section: item.section,
        }
      }),
    }))
  )
}
