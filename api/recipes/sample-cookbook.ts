import {
  SAMPLE_COOKBOOK,
  SAMPLE_RECIPES,
  type SampleRecipe,
} from "@/constants/sample-cookbook"
import type { Transaction } from "@/database/connection"
import { findPlannedRecipes } from "@/database/recipe-repository"
import { cookbookTable, recipeTable } from "@/database/tables"
import type { Result } from "@/types/result"
import { textToHtml } from "@/utils/instructions/text"
import { draftOf, matchProduct } from "@/utils/parser/match/match-product"
import { parseLine } from "@/utils/parser/parse-line"
import { nameKey } from "@/utils/text/names"
import { catalogIn } from "../catalog/catalog-state"
import { change } from "../common/actions"
import { appendEntries } from "../trip/plan-entries"
import { recipeEntry } from "../trip/plan-service"
import { getTrip } from "../trip/trip-state"
import { insertCookbook } from "./cookbook-service"
import { writeRecipe } from "./recipe-service"

async function sampleCookbook(tx: Transaction) {
  const { name, originId } = SAMPLE_COOKBOOK
  const cookbooks = await cookbookTable.select(tx)
  return (
    cookbooks.find((cookbook) => cookbook.originId === originId) ??
    cookbooks.find((cookbook) => nameKey(cookbook.name) === nameKey(name)) ??
    insertCookbook(tx, name, originId)
  )
}

// The lines are read like any others, so they use the products, units and
// shelves that the user has by now.
function writeSample(
  tx: Transaction,
  sample: SampleRecipe,
  cookbookId: string
) {
  const catalog = catalogIn(tx)
  const ingredients = sample.ingredients
    .flatMap((line) => parseLine(line, catalog))
    .map((row) => draftOf(row, matchProduct(row.name, catalog, row)))
  const { name, servings, originId, steps } = sample
  const instructionsHtml = textToHtml(
    steps.map((step, at) => `${at + 1}. ${step}`).join("\n")
  )
  return writeRecipe(
    tx,
    { name, servings, ingredients, instructionsHtml },
    { cookbookId, originId }
  )
}

/** Adds whatever is missing of the sample recipes, and of their places on the plan. */
export const addSampleCookbook = (): Promise<Result> =>
  change(async (tx) => {
    const planId = getTrip().plan.id
    const cookbook = await sampleCookbook(tx)
    for (const sample of SAMPLE_RECIPES) {
      const [kept] = await recipeTable.having(tx, "originId", [sample.originId])
      const { id: recipeId, servings } =
        kept ?? (await writeSample(tx, sample, cookbook.id))
      const planned = await findPlannedRecipes(tx, planId, { recipeId })
      if (!sample.isPlanned || planned.length > 0) continue
      await appendEntries(tx, planId, [recipeEntry(recipeId, servings)])
    }
  })
