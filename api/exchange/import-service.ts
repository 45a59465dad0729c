import type { Transaction } from "@/database/connection"
import { findRecipeOrigins, originTable } from "@/database/exchange-repository"
import { imagesOf } from "@/database/image-repository"
import { ingredientTable, recipeTable } from "@/database/tables"
import type { OnProgress } from "@/types/exchange"
import type {
  Answers,
  ReceivedFile,
  ReceivedRecipe,
  FileReview,
} from "@/types/file-review"
import type { Recipe } from "@/types/recipe"
import { recipesToSave, replacements } from "@/utils/exchange/answers"
import { htmlWith } from "@/utils/exchange/compare-recipes"
import { originOf } from "@/utils/exchange/pack"
import { fail } from "@/utils/result"
import { idsOf } from "../catalog/catalog-uses"
import { attempt, change, NOT_SAVED, refuse, unwrap } from "../common/actions"
import { insertCookbook, saveCookbookChoice } from "../recipes/cookbook-service"
import {
  deleteImages,
  removeUnusedImages,
  storeImage,
} from "../recipes/image-service"
import { planCatalog } from "./import-catalog"
import { importList } from "./list-import"
import { inSteps, mapPaced, stretch } from "./pace"
import { risingIds } from "./rising-ids"

type ReceivedCookbook = ReceivedFile & { kind: "cookbook" }

async function saveDestination(
  tx: Transaction,
  { cookbook }: ReceivedCookbook,
  { destination }: FileReview,
  answers: Answers
) {
  if (!destination) return ""
  const choice = answers.cookbook ?? destination.suggested
  if (choice.kind === "new")
    return (await insertCookbook(tx, choice.name, cookbook.originId)).id
  const localId = await saveCookbookChoice(tx, choice)
  await originTable.save(tx, [{ id: cookbook.originId, localId }])
  return localId
}

/** The review was made earlier, and the same file may have been imported since. */
async function checkStillFresh(tx: Transaction, { fresh }: FileReview) {
  const known = new Set((await findRecipeOrigins(tx)).map(originOf))
  if (fresh.some(({ originId }) => known.has(originId)))
    refuse("Some of these recipes are here by now. Open the file again.")
}

async function saveCookbook(
  file: ReceivedCookbook,
  review: FileReview,
  answers: Answers,
  imageNames: ReadonlyMap<string, string>,
  onProgress: OnProgress
) {
  const catalog = planCatalog(review, answers)
  const replaced = new Map(
    replacements(review, answers).map(({ theirs, mine }) => [theirs, mine])
  )
  const nextId = risingIds()
  function rowsFor(theirs: ReceivedRecipe) {
    const { ingredients, ...content } = theirs
    const mine = replaced.get(theirs)
    const recipe: Recipe = {
      ...content,
      // A replaced recipe keeps its id, and so its place on the plan.
      id: mine?.id ?? nextId(),
      cookbookId: mine?.cookbookId ?? "",
      originId: mine ? mine.originId : theirs.originId,
      instructionsHtml: htmlWith(theirs, imageNames),
      instructionImages: theirs.instructionImages.flatMap(
        (name) => imageNames.get(name) ?? []
      ),
      sourcePhoto: imageNames.get(theirs.sourcePhoto ?? "") ?? null,
    }
    const items = ingredients.map((item, position) => ({
      ...catalog.localise(item),
      id: nextId(),
      recipeId: recipe.id,
      section: item.section,
      position,
    }))
    return { recipe, items }
  }
  const rows = await mapPaced(
    recipesToSave(review, answers),
    stretch(onProgress, 0, 0.1),
    rowsFor
  )

  return change(async (tx) => {
    await checkStillFresh(tx, review)
    await catalog.save(tx)
    const cookbookId = await saveDestination(tx, file, review, answers)
    const replacedIds = idsOf([...replaced.values()])
    const old = await ingredientTable.having(tx, "recipeId", replacedIds)
    await ingredientTable.remove(tx, idsOf(old))
    await inSteps(rows, stretch(onProgress, 0.2, 1), async (step) => {
      await recipeTable.save(
        tx,
        step.map(({ recipe }) => ({
          ...recipe,
          cookbookId: recipe.cookbookId || cookbookId,
        }))
      )
      await ingredientTable.save(
        tx,
        step.flatMap(({ items }) => items)
      )
    })
  })
}

async function importCookbook(
  file: ReceivedCookbook,
  review: FileReview,
  answers: Answers,
  onProgress: OnProgress
) {
  const used = new Set(recipesToSave(review, answers).flatMap(imagesOf))
  const imagesShare = used.size > 0 ? 0.4 : 0
  const stored = new Map<string, string>()
  const result = await attempt(NOT_SAVED, async () => {
    await mapPaced(
      file.images.filter(({ name }) => used.has(name)),
      stretch(onProgress, 0, imagesShare),
      async ({ name, base64 }) =>
        stored.set(name, unwrap(await storeImage(base64)))
    )
    const rest = stretch(onProgress, imagesShare, 1)
    unwrap(await saveCookbook(file, review, answers, stored, rest))
    return undefined
  })
  if (!result.ok) await deleteImages([...stored.values()])
  else if (answers.replaced.size + stored.size > 0) await removeUnusedImages()
  return result
}

/** Saves everything in one transaction. A failure leaves no rows and no files. A list can be undone. */
export async function importFile(
  review: FileReview,
  answers: Answers,
  onProgress: OnProgress
) {
  const { file, news } = review
  if (file.kind === "cookbook")
    return importCookbook(file, review, answers, onProgress)
  return news ? importList(file, news, review, answers) : fail(NOT_SAVED)
}
