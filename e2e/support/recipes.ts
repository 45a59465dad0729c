import { expect, type Page } from "@playwright/test"
import { control, enter, field, openTab, tap } from "./app"

/** From any tab. It ends inside the new cookbook. */
export async function makeCookbook(page: Page, name: string) {
  await openTab(page, "Cookbooks")
  await tap(page, "New cookbook")
  await enter(page, "Name", name)
  await expect(control(page, "New recipe")).toBeVisible()
}

type TypedRecipe = { name: string; servings: number; ingredients: string }

/** From inside a cookbook. It ends on the saved recipe, whose Back returns there. */
export async function makeRecipe(page: Page, recipe: TypedRecipe) {
  await tap(page, "New recipe")
  await field(page, "Recipe name").fill(recipe.name)
  await field(page, "Servings").fill(String(recipe.servings))
  await field(page, "Add ingredients").fill(recipe.ingredients)
  await tap(page, "Save")
  await expect(control(page, "Add to plan")).toBeVisible()
}

/** From Import Review. It ends on the saved recipe, which offers "Add to plan". */
export async function saveImport(page: Page, servings?: number) {
  if (servings) await field(page, "Servings").fill(String(servings))
  await tap(page, "Save")
  await expect(control(page, "Add to plan")).toBeVisible()
}
