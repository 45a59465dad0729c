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
import { getCatalog } from "../catalog/catalog-state"
import { attempt, query, refuse, unwrap } from "../common/actions"
import { readImage } from "../recipes/image-service"
import { inSteps, mapPaced, stretch } from "./pace"

export type ExportedFile = { name: string; json: string }

const NOT_EXPORTED = "Couldn't prepare the file. Try again."
const TOO_LARGE = `This would make a file of over ${LIMITS.fileBytes / 1e6} MB, which the app can't open. Move some recipes to another cookbook first.`
export const RECIPE_GONE = "That recipe no longer exists."

const unseen: OnProgress = () => undefined

async function gather(
  db: Reader,
  cookbookId: string,
  recipes: Recipe[],
  onProgress: OnProgress
) {
  const cookbook =
    (await cookbookTable.get(db, cookbookId)) ??
    refuse("That cookbook no longer exists.")
  const steps = await inSteps(recipes, stretch(onProgress, 0.05, 0.5), (step) =>
    withIngredients(db, step)
  )
  return { cookbook, recipes: steps.flat(), catalog: getCatalog() }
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

/** Written piece by piece, so the screen can draw and a huge cookbook stops early. */
async function toJson(
  { cookbook, recipes, catalog }: Awaited<ReturnType<typeof gather>>,
  onProgress: OnProgress
) {
  const head: CookbookFile = {
    ...MARKER,
    kind: "cookbook",
    cookbook: { originId: originOf(cookbook), name: cookbook.name },
    ...packCatalog(
      recipes.flatMap((recipe) => recipe.ingredients),
      catalog
    ),
    recipes: [],
    images: [],
  }
  const frame = JSON.stringify(head)
  const encoder = new TextEncoder()
  let bytes = encoder.encode(frame).length
  function append(pieces: string[], value: object) {
    const piece = (pieces.length > 0 ? "," : "") + JSON.stringify(value)
    bytes += encoder.encode(piece).length
    if (bytes > LIMITS.fileBytes) refuse(TOO_LARGE)
    pieces.push(piece)
  }

  const images: string[] = []
  const kept = new Map<string, string>()
  const names = [...new Set(recipes.flatMap(imagesOf))]
  await mapPaced(names, stretch(onProgress, 0.5, 0.8), async (name) => {
    const base64 = await readImage(name)
    if (!base64) return
    append(images, { name, base64 })
    kept.set(name, name)
  })
  const packed: string[] = []
  await mapPaced(recipes, stretch(onProgress, 0.8, 1), (recipe) =>
    append(packed, packRecipe(withoutLostImages(recipe, kept)))
  )
  const opening = frame.slice(0, frame.lastIndexOf('"recipes":[]'))
  return `${opening}"recipes":[${packed.join("")}],"images":[${images.join("")}]}`
}

export const exportCookbook = (cookbookId: string, onProgress: OnProgress) =>
  attempt(NOT_EXPORTED, async (): Promise<ExportedFile> => {
    const found = unwrap(
      await query(async (db) => {
        const recipes = await recipeTable.having(db, "cookbookId", [cookbookId])
        return gather(db, cookbookId, recipes, onProgress)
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
        const gathered = await gather(db, recipe.cookbookId, [recipe], unseen)
        return { ...gathered, title: recipe.name }
      })
    )
    const json = await toJson(found, unseen)
    return { name: fileNameFor(title), json }
  })
