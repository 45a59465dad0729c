import { packRecipe } from "@/utils/exchange/pack"
import { listPage } from "@/utils/share/list-page"
import { LIST_TITLE } from "@/utils/share/list-sections"
import { listText, recipeText } from "@/utils/share/plain-text"
import { getCatalog } from "../catalog/catalog-state"
import { attempt, refuse, unwrap } from "../common/actions"
import { pickDocument } from "../device/pick-document"
import { printHtml } from "../device/print"
import { sendFile, sendText } from "../device/share"
import { loadRecipe } from "../recipes/recipe-service"
import { exportRecipe, RECIPE_GONE, type ExportedFile } from "./export-service"
import { exportList, remainingSections } from "./list-export"

const NOT_SHARED = "Couldn't share it. Try again."
const FILE_NOT_SHARED =
  "Couldn't share the file. Check that the phone has free space, then try again."

export const printRemaining = () =>
  attempt("Couldn't print. Try again.", async () =>
    printHtml(listPage(await remainingSections()))
  )

export const shareListText = () =>
  attempt(NOT_SHARED, async () =>
    sendText(LIST_TITLE, listText(await remainingSections()))
  )

export const shareListFile = () =>
  attempt(FILE_NOT_SHARED, async () => {
    const { name, json } = await exportList()
    return sendFile(name, json)
  })

export const shareRecipeText = (recipeId: string) =>
  attempt(NOT_SHARED, async () => {
    const recipe = unwrap(await loadRecipe(recipeId)) ?? refuse(RECIPE_GONE)
    return sendText(recipe.name, recipeText(packRecipe(recipe), getCatalog()))
  })

export const shareFile = ({ name, json }: ExportedFile) =>
  attempt(FILE_NOT_SHARED, () => sendFile(name, json))

export async function shareRecipeFile(recipeId: string) {
  const file = await exportRecipe(recipeId)
  return file.ok ? shareFile(file.value) : file
}

export const chooseFile = () =>
  attempt("Couldn't open the file picker. Try again.", pickDocument)
