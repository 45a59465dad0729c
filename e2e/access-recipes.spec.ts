import { createServer } from "node:http"
import { expect, test } from "@playwright/test"
import { control, enter, field, openTab, tap } from "./support/app"
import { inspect } from "./support/inspect"
import { makeCookbook, makeRecipe } from "./support/recipes"

const COOKBOOK = "Grandmother’s Sunday dinners and Weihnachtsbäckereirezepte"
const RECIPE = "Slow-roasted shoulder of lamb with Rosmarinkartoffelspalten"
const PRODUCT = "Peloponnesian kalamata olive oil"
const COPIED = `Ingredients
1,200 g waxy potatoes, scrubbed and cut into thick wedges
2 glugs rum
3 tbsp Peloponesian kalamata olive oil
1 tsp tumeric
4 Donaudampfschifffahrtskapitänswürstchen
2 cans (15 oz) chickpeas, drained
To finish:
4 scallions
2 limes`

const server = createServer((_, response) =>
  response
    .setHeader("content-type", "text/html; charset=utf-8")
    .end(`<!doctype html><title>Lamb</title><h1>${RECIPE}</h1><pre>${COPIED}`)
)

test.use({ permissions: ["clipboard-read", "clipboard-write"] })
test.beforeAll(
  () => new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve))
)
test.afterAll(() => void server.close())

async function makeLongRecipe(page) {
  await makeCookbook(page, COOKBOOK)
  await makeRecipe(page, {
    name: RECIPE,
    servings: 6,
    ingredients: `1 ½ tbsp ${PRODUCT}\n2 kg lamb shoulder, on the bone\n2 spring onions\n1 tsp turmeric`,
  })
}

inspect("cookbooks and recipes", async ({ page, check, visit }) => {
  await makeLongRecipe(page)
  await visit("Edit")
  await visit(/^Cookbook: /, "Cookbook picker")
  await tap(page, "Close")
  await visit(/^Edit 1½ tbsp/, "Ingredient")
  await tap(page, "Close")
  await tap(page, "Web", "radio")
  await field(page, "Web address").fill(`roasts.example/${"lamb-".repeat(20)}`)
  await check("Source")
  await control(page, "Instructions", "textbox").fill("Roast for four hours.")
  await visit("Text colour")
  await visit("Back", "Discard")
  await tap(page, "Keep editing")
  await tap(page, "Save")
  await visit("Add to plan", "Recipe")
  await visit("Delete")
  await tap(page, "Cancel")
  await visit("Back", "Cookbook")
  await visit("Back", "Cookbooks")
  await visit(/^Options for/, "Cookbook options")
  await tap(page, "Close")
  await openTab(page, "Plan")
  await tap(page, "Add recipe")
  await tap(page, "Ingredient", "radio")
  await field(page, "Search recipes").fill("lamb, kal")
  await check("Recipe Search")
  await tap(page, "Back")
  await openTab(page, "More")
  await visit(/^Text Settings/, "Text Settings")
})

inspect("capturing a recipe", async ({ page, check, visit }) => {
  const { port } = server.address() as { port: number }
  await makeLongRecipe(page)
  await tap(page, "Back")
  await tap(page, "Back")
  await openTab(page, "Browser")
  await check("Start page")
  await visit("Site Settings")
  await visit("Add a site")
  await tap(page, "Close")
  await tap(page, "Back")
  await enter(page, "Web address", `127.0.0.1:${port}/slow-roasted-lamb`)
  await check("Page")
  await page.evaluate((text) => navigator.clipboard.writeText(text), COPIED)
  await visit("Use as ingredients", "Captured")

  await page.setViewportSize({ width: 320, height: 568 })
  const shown = await page.locator("iframe").boundingBox()
  expect(shown.height / 568).toBeGreaterThan(0.48)
  await page.setViewportSize({ width: 320, height: 640 })

  await visit("Use as instructions", "Paste")
  await tap(page, "Close")
  await visit("Review import")
  await control(page, "No, it is new").scrollIntoViewIfNeeded()
  await check("Questions")
  await visit("Convert it")
  await tap(page, "Close")
  await visit(/^Edit 1 tsp/, "Unknown ingredient")
  await tap(page, "Close")
  await visit(/^Edit 2 cans/, "Ingredient with a size")
  await tap(page, "Close")
  await control(page, "Unmatch “scallions”").scrollIntoViewIfNeeded()
  await check("Rows")
  await visit(/^Heading: /, "Heading")
  await tap(page, "Close")
  await visit(/ skipped/, "Skipped lines")
  await tap(page, "Close")
  await field(page, "Source address").scrollIntoViewIfNeeded()
  await check("End of the review")
})
