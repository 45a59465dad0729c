import {
  findOrigins,
  findRecipeOrigins,
  withIngredients,
  type FullRecipe,
} from "@/database/exchange-repository"
import { cookbookTable, recipeTable } from "@/database/tables"
import type { OnProgress } from "@/types/exchange"
import type {
  ChangedRecipe,
  Matches,
  Origins,
  ReceivedFile,
  ReceivedRecipe,
  FileReview,
} from "@/types/file-review"
import { itemsIn } from "@/utils/exchange/check-file"
import { pairImages, readsTheSame } from "@/utils/exchange/compare-recipes"
import { matchCatalog } from "@/utils/exchange/match-catalog"
import { originOf } from "@/utils/exchange/pack"
import { destinationOf, questionAbout } from "@/utils/exchange/questions"
import { getCatalog } from "../catalog/catalog-state"
import { attempt, query, unwrap } from "../common/actions"
import { newId } from "../common/ids"
import { readImage } from "../recipes/image-service"
import { compareList } from "./list-import"
import { inSteps, mapPaced, stretch } from "./pace"
import { readExchangeFile } from "./read-file"

const NO_WORK = { fresh: [], changed: [], news: null, destination: null }

/** This device's cookbooks, and its copies of these recipes by origin id. */
const loadOwn = (recipes: ReceivedRecipe[], onProgress: OnProgress) =>
  query(async (db) => {
    const wanted = new Set(recipes.map(({ originId }) => originId))
    const ids = (await findRecipeOrigins(db))
      .filter((row) => wanted.has(originOf(row)))
      .map(({ id }) => id)
    const own = await inSteps(ids, onProgress, async (step) =>
      withIngredients(db, await recipeTable.having(db, "id", step))
    )
    return {
      cookbooks: await cookbookTable.select(db),
      copies: new Map(own.flat().map((recipe) => [originOf(recipe), recipe])),
    }
  })

async function compareCookbook(
  file: ReceivedFile & { kind: "cookbook" },
  matches: Matches,
  origins: Origins,
  onProgress: OnProgress
) {
  const { cookbooks, copies } = unwrap(
    await loadOwn(file.recipes, stretch(onProgress, 0, 0.7))
  )
  const images = new Map(file.images.map(({ name, base64 }) => [name, base64]))
  async function isSame(theirs: ReceivedRecipe, mine: FullRecipe) {
    if (!readsTheSame(theirs, mine, matches)) return false
    for (const [name, ownName] of pairImages(theirs, mine)) {
      if (images.get(name) !== (await readImage(ownName))) return false
    }
    return true
  }

  const fresh: ReceivedRecipe[] = []
  const changed: ChangedRecipe[] = []
  await mapPaced(file.recipes, stretch(onProgress, 0.7, 1), async (theirs) => {
    const mine = copies.get(theirs.originId)
    if (!mine) fresh.push(theirs)
    else if (!(await isSame(theirs, mine))) changed.push({ theirs, mine })
  })
  const place = destinationOf(file.cookbook, cookbooks, origins)
  const isNewAndEmpty =
    file.recipes.length === 0 && place.suggested.kind === "new"
  const destination = fresh.length > 0 || isNewAndEmpty ? place : null
  return { fresh, changed, destination }
}

async function compare(
  file: ReceivedFile,
  onProgress: OnProgress
): Promise<FileReview> {
  const origins = unwrap(await query(findOrigins))
  const matches = matchCatalog(file, getCatalog(), origins, newId)
  const rows = await mapPaced(
    itemsIn(file),
    stretch(onProgress, 0, 0.5),
    matches.rowOf
  )
  const questions = [...new Set(rows.map((row) => row.product))].flatMap(
    (product) => questionAbout(product, matches.catalog) ?? []
  )
  const work =
    file.kind === "cookbook"
      ? await compareCookbook(
          file,
          matches,
          origins,
          stretch(onProgress, 0.5, 1)
        )
      : { news: unwrap(await query((db) => compareList(db, file))) }
  return { ...NO_WORK, ...work, file, matches, questions }
}

/** Reads a file and sets it against this device's data. It writes nothing. */
export async function reviewFile(uri: string, onProgress: OnProgress) {
  const file = await readExchangeFile(uri, stretch(onProgress, 0, 0.7))
  return file.ok
    ? attempt("Couldn't open this file", () =>
        compare(file.value, stretch(onProgress, 0.7, 1))
      )
    : file
}
