import { createServer } from "node:http"
import { expect, test } from "@playwright/test"
import { blocksIn, pageScript } from "../utils/recognition/page-script"
import { recognise } from "../utils/recognition/recognise"
import { enter, field, openTab, tap } from "./support/app"

const DATA = {
  "@type": "Recipe",
  name: "Leek soup",
  recipeIngredient: ["3 leeks", "50 g butter"],
}
const PAGE = `<!doctype html><meta charset="utf-8"><title>Leek soup | Pot</title>
<script type="application/ld+json">${JSON.stringify(DATA)}</script>
<div id="ingredients"><h2>Ingredients</h2><ul><li>▢ 3 leeks, sliced<li>▢ 50 g butter<li>▢ 1 ½ l milk</ul></div>
<div id="instructions"><h2>Method</h2><h3>Step 1</h3><p>Soften the leeks.<h3>Step 2</h3><p>Add the milk.</div>`

const server = createServer((_, response) =>
  response.setHeader("content-type", "text/html").end(PAGE)
)
let url

test.use({ permissions: ["clipboard-read", "clipboard-write"] })
test.beforeAll(async () => {
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve))
  url = `http://127.0.0.1:${(server.address() as { port: number }).port}/leek-soup`
})
test.afterAll(() => void server.close())

test("the injected script hands over a page's recipe, but not for the next page", async ({
  page,
}) => {
  await page.goto(url)
  await page.evaluate(
    "window.ReactNativeWebView = { postMessage(data) { window.sent = data } }"
  )
  async function blocks() {
    await page.evaluate(pageScript("key"))
    return blocksIn(await page.evaluate("window.sent"), "key", page.url())
  }
  expect(recognise("schema-org", await blocks()).ingredients).toEqual(
    DATA.recipeIngredient
  )
  await page.evaluate("history.pushState(null, '', '/stew')")
  expect(await blocks()).toEqual([])
})

test("a recipe copied from a page is reviewed, saved and planned", async ({
  page,
  context,
}) => {
  await page.goto("/")
  await openTab(page, "Browser")
  await enter(page, "Web address", url)
  for (const [part, taken] of [
    ["ingredients", "3 ingredients"],
    ["instructions", "2 steps"],
  ]) {
    const block = page.frameLocator("iframe").locator(`#${part}`)
    await block.click()
    await block.selectText()
    await page.keyboard.press("ControlOrMeta+c")
    await tap(page, `Use as ${part}`)
    await expect(page.getByText(taken)).toBeVisible()
  }
  await context.setOffline(true)
  await expect(page.getByText("No connection")).toBeVisible()
  await context.setOffline(false)
  await expect(page.getByText("No connection")).toBeHidden()
  await tap(page, "Review import")
  await field(page, "Servings").fill("4")
  await tap(page, "Save")
  await tap(page, "Add to plan")
  await expect(page.getByText("On the plan for 4 servings")).toBeVisible()
  await tap(page, "View plan")
  await tap(page, "Build list")
  await tap(page, "Confirm and shop")
  for (const line of [/^leeks, 3/, /^butter, 50 g/, /^milk, 1.5 l/]) {
    await expect(page.getByRole("checkbox", { name: line })).toBeVisible()
  }
})
