import { LIMITS } from "@/constants/limits"
import type { Reader } from "@/database/connection"
import {
  withIngredients,
  type FullRecipe,
} from "@/database/exchange-repository"
import { imagesOf } from "@/database/image-repository"
import { cookbookTable, recipeTable } from "@/database/tables"
import type { CookbookFile, OnProgress } from "@/types/exchange"
import type { Recipe } from "@/types/recipe"
import {
  fileNameFor,
  MARKER,
  originOf,
  packCatalog,
  packRecipe,
} from "@/utils/exchange/pack"
import { renameImages } from "@/utils/instructions/images"
import { getCatalog } from "../catalog-state"
import { attempt, query, refuse, unwrap } from "../common/actions"
import { readImage } from "../image-service"
import { mapPaced, stretch } from "./pace"

export type ExportedFile = { name: string; json: string }

const NOT_EXPORTED = "Couldn't prepare the file. Try again."
const TOO_LARGE = `This would make a file of over ${LIMITS.fileBytes / 1e6} MB, which the app can't open. Move some recipes to another cookbook first.`
export const RECIPE_GONE = "That recipe no longer exists."

async function gather(db: Reader, cookbookId: string, recipes: Recipe[]) {
  const cookbook =
    (await cookbookTable.get(db, cookbookId)) ??
    refuse("That cookbook no longer exists.")
  const full = await withIngredients(db, recipes)
  return { cookbook, recipes: full, catalog: getCatalog() }
}

/** Stops as soon as they alone are too large, so memory never holds more. */
async function readImages(recipes: Recipe[], onProgress: OnProgress) {
  const images: CookbookFile["images"] = []
  let bytes = 0
  const names = [...new Set(recipes.flatMap(imagesOf))]
  await mapPaced(names, onProgress, async (name) => {
    const base64 = await readImage(name)
    if (!base64) return
    bytes += base64.length
    if (bytes > LIMITS.fileBytes) refuse(TOO_LARGE)
    images.push({ name, base64 })
  })
  return { images, bytes }
}

/** A file that names an image it lacks would be refused as damaged. */
function withoutLostImages(recipe: FullRecipe, kept: Map<string, string>) {
  if (imagesOf(recipe).every((name) => kept.has(name))) return recipe
  return {
    ...recipe,
    instructionsHtml: renameImages(recipe.instructionsHtml, kept),
    sourcePhoto: kept.get(recipe.sourcePhoto ?? "") ?? null,
  }
}

async function toJson(
  { cookbook, recipes, catalog }: Awaited<ReturnType<typeof gather>>,
  onProgress: OnProgress
) {
  const { images, bytes } = await readImages(
    recipes,
    stretch(onProgress, 0.2, 0.8)
  )
  const kept = new Map(images.map(({ name }) => [name, name]))
  const file: CookbookFile = {
    ...MARKER,
    kind: "cookbook",
    cookbook: { originId: originOf(cookbook), name: cookbook.name },
    ...packCatalog(
      recipes.flatMap((recipe) => recipe.ingredients),
      catalog
    ),
    recipes: await mapPaced(recipes, stretch(onProgress, 0.8, 0.9), (recipe) =>
      packRecipe(withoutLostImages(recipe, kept))
    ),
    images: images.map(({ name }) => ({ name, base64: "" })),
  }
  // Base64 is a byte a character, so only the rest has to be encoded to be counted.
  const textBytes = new TextEncoder().encode(JSON.stringify(file)).length
  if (textBytes + bytes > LIMITS.fileBytes) refuse(TOO_LARGE)
  return JSON.stringify({ ...file, images })
}

export const exportCookbook = (cookbookId: string, onProgress: OnProgress) =>
  attempt(NOT_EXPORTED, async (): Promise<ExportedFile> => {
    const found = unwrap(
      await query(async (db) => {
        const recipes = await recipeTable.having(db, "cookbookId", [cookbookId])
        return gather(db, cookbookId, recipes)
      })
    )
    const json = await toJson(found, onProgress)
    return { name: fileNameFor(found.cookbook.name), json }
  })

/** As its cookbook with that one recipe in it. */
export const exportRecipe = (recipeId: string) =>
  attempt(NOT_EXPORTED, async (): Promise<ExportedFile> => {
    const { title, ...found } = unwrap(
      await query(async (db) => {
        const recipe =
          (await recipeTable.get(db, recipeId)) ?? refuse(RECIPE_GONE)
        const gathered = await gather(db, recipe.cookbookId, [recipe])
        return { ...gathered, title: recipe.name }
      })
    )
    const json = await toJson(found, () => undefined)
    return { name: fileNameFor(title), json }
  })
