import { expect } from "@playwright/test"
import { control, enter, field, openTab, tap } from "./support/app"
import { inspect } from "./support/inspect"
import { makeCookbook } from "./support/recipes"

const PIE = `For the crust:
2 cups (240 g) plain flour
2 egg yolks
For the filling:
2 (14 oz) cans condensed milk
Zest and juice of 2 lemons
2 tbsp lime juice`

const GOODS =
  "2 l milk, organic; bread; 6 eggs; 2 cans (400 g each) chickpeas; dishwasher tablets"

inspect("the week", async ({ page, check, visit }) => {
  await tap(page, "Try the sample cookbook")
  await makeCookbook(page, "Family")
  await tap(page, "New recipe")
  await field(page, "Recipe name").fill("Lemon meringue pie")
  await field(page, "Servings").fill("4")
  await field(page, "Add ingredients").fill(PIE)
  await tap(page, "Photo", "radio")
  const chooser = page.waitForEvent("filechooser")
  await tap(page, "Choose a photo")
  await (await chooser).setFiles("assets/icon.png")
  await page.getByRole("img").filter({ visible: true }).first().waitFor()
  await tap(page, "Save")
  await visit(/^More servings of Lemon/, "Scaled recipe")
  await tap(page, "Back")
  await field(page, "Search this cookbook").fill("flour")
  await check("Cookbook search")
  await tap(page, "Back")

  await openTab(page, "Plan")
  await tap(page, "Add recipe")
  for (const name of [/^Lemon meringue/, /^Chickpea/, /^Tomato/])
    await tap(page, name, "checkbox")
  await check("Picked recipes")
  await visit("Done", "First plan")
  await tap(page, "Add good")
  await expect(field(page, "Type a good")).toBeFocused()
  await enter(page, "Type a good", GOODS)
  await check("Typed goods")
  await page.keyboard.type("3 le")
  await check("Half-typed good")
  await tap(page, /^Add lemon/)
  await tap(page, "Done")
  await tap(page, "Build list")
  await tap(page, /^Confirm and shop/)
  await tap(page, "Finish shopping")
  await tap(page, "Select none")

  await visit("Finish", "Still to cook")
  await visit("Add good", "Usuals")
  await tap(page, /^Milk/, "checkbox")
  await tap(page, "Done")
  await visit("Repeat last plan")
  await tap(page, "Add 7 to plan")
  await expect(control(page, /^More servings of Lemon/)).toBeVisible()
})
