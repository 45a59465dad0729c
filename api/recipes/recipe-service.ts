import { LIMITS } from "@/constants/limits"
import type { Transaction } from "@/database/connection"
import {
  findRecipesByProduct,
  findRecipeIngredients,
  findRecipeSummaries,
} from "@/database/recipe-repository"
import {
  cookbookTable,
  ingredientTable,
  productSynonymTable,
  recipeTable,
} from "@/database/tables"
import type { Ingredient, Recipe } from "@/types/recipe"
import type { IngredientDraft, RecipeDraft } from "@/types/recipe-draft"
import { imageNamesIn } from "@/utils/instructions/images"
import { sanitiseInstructions } from "@/utils/instructions/sanitise"
import { byName, tidyName } from "@/utils/text/names"
import { nameField, servingsField, validate } from "@/utils/validation/fields"
import { NO_SOURCE, sourceSchema } from "@/utils/validation/source"
import { catalogIn } from "../catalog/catalog-state"
import { saveProductChoices } from "../catalog/product-choices"
import { saveUnitWords } from "../catalog/unit-word-choices"
import { change, query, refuse, unwrap } from "../common/actions"
import { newId } from "../common/ids"
import { saveCookbookChoice, unplanRecipes } from "./cookbook-service"
import { removeUnusedImages } from "./image-service"

async function replaceIngredients(
  tx: Transaction,
  recipeId: string,
  drafts: IngredientDraft[]
) {
  if (drafts.length > LIMITS.pasteRows)
    refuse(`A recipe can have at most ${LIMITS.pasteRows} ingredients.`)
  const { units } = catalogIn(tx)
  if (drafts.some(({ unitId }) => unitId !== null && !units.byId.has(unitId)))
    refuse("One of these units no longer exists.")

  const items = await saveProductChoices(tx, drafts)
  // Synonyms come second, since a new product has no id until it is saved.
  await saveProductChoices(
    tx,
    items.flatMap(({ productId, ...item }, at) => {
      const synonym = drafts[at]?.synonym
      return synonym
        ? [{ ...item, product: { kind: "known" as const, productId, synonym } }]
        : []
    })
  )
  const old = await findRecipeIngredients(tx, recipeId)
  await ingredientTable.remove(
    tx,
    old.map(({ id }) => id)
  )
  await ingredientTable.save(
    tx,
    items.map((item, position) => ({
      ...item,
      id: newId(),
      recipeId,
      note: tidyName(item.note),
      section: tidyName(drafts[position]?.section ?? ""),
      position,
    }))
  )
}

/** Writes a recipe into a cookbook that exists. */
export async function writeRecipe(
  tx: Transaction,
  draft: Omit<RecipeDraft, "cookbook">,
  place: Pick<Recipe, "cookbookId" | "originId">
) {
  const instructionsHtml = sanitiseInstructions(draft.instructionsHtml ?? "")
  const recipe: Recipe = {
    ...unwrap(validate(sourceSchema, draft.source ?? NO_SOURCE)),
    ...place,
    id: draft.id ?? newId(),
    name: unwrap(validate(nameField, draft.name, "name")),
    servings: unwrap(validate(servingsField, draft.servings, "servings")),
    instructionsHtml,
    instructionImages: imageNamesIn(instructionsHtml),
    updatedAt: Date.now(),
  }
  await productSynonymTable.remove(tx, draft.droppedSynonymIds ?? [])
  if (draft.unitWords) await saveUnitWords(tx, draft.unitWords)
  await recipeTable.save(tx, [recipe])
  await replaceIngredients(tx, recipe.id, draft.ingredients)
  return recipe
}

/** Saves the recipe with its new products, synonyms, units and cookbook, or nothing. */
export const saveRecipe = (draft: RecipeDraft) =>
  change(async (tx) => {
    const old = draft.id
      ? ((await recipeTable.get(tx, draft.id)) ??
        refuse("That recipe no longer exists."))
      : undefined
    const cookbookId = await saveCookbookChoice(tx, draft.cookbook)
    const originId = old?.originId ?? null
    return writeRecipe(tx, draft, { cookbookId, originId })
  }).finally(removeUnusedImages)

export const deleteRecipe = (recipeId: string) =>
  change(async (tx) => {
    await unplanRecipes(tx, { recipeId })
    await recipeTable.remove(tx, [recipeId])
  }).finally(removeUnusedImages)

export type LoadedRecipe = Recipe & {
  cookbookName: string
  ingredients: Ingredient[]
}

/** Null once it is deleted. */
export const loadRecipe = (id: string) =>
  query(async (db): Promise<LoadedRecipe | null> => {
    const recipe = await recipeTable.get(db, id)
    const cookbook = recipe && (await cookbookTable.get(db, recipe.cookbookId))
    if (!recipe || !cookbook) return null
    const ingredients = await findRecipeIngredients(db, id)
    return { ...recipe, cookbookName: cookbook.name, ingredients }
  })

/** Every recipe by name, and which recipes use each product. */
export const loadSearchData = () =>
  query(async (db) => ({
    recipes: (await findRecipeSummaries(db)).sort(byName),
    uses: new Map(
      (await findRecipesByProduct(db)).map((use) => [
        use.productId,
        use.recipeIds,
      ])
    ),
  }))
