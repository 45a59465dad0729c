import { createServer } from "node:http"
import { expect, test } from "@playwright/test"
import { blocksIn, pageScript } from "../utils/recognition/page-script"
import { recognise } from "../utils/recognition/recognise"
import { control, enter, field, openTab, tap } from "./support/app"

const DATA = {
  "@type": "Recipe",
  name: "Leek soup",
  recipeIngredient: ["3 leeks", "50 g butter"],
}
const PAGE = `<!doctype html><meta charset="utf-8"><title>Leek soup | Pot</title>
<script type="application/ld+json">${JSON.stringify(DATA)}</script>
<div id="ingredients"><h2>Ingredients</h2><ul><li>▢ 3 leeks, sliced<li>▢ 50 g butter<li>▢ 1 ½ l milk</ul></div>
<div id="instructions"><h2>Method</h2><h3>Step 1</h3><p>Soften the leeks.<h3>Step 2</h3><p>Add the milk.</div>`

const WHOLE_PAGE = `<!doctype html><meta charset="utf-8"><title>Plum crumble | Pot</title>
<nav><a href="/">Home</a><ul><li><a href="/c">Chicken</a><li><a href="/p">Pasta</a><li><a href="/q">30 minute meals</a></ul></nav>
<h1>Plum crumble</h1>
<p>Every September our tree gives more than we can eat, and this is where most of it goes.</p>
<button>Print</button><p>Prep time 15 minutes</p><p>Serves 6</p>
<h2>Ingredients</h2>
<h3>Fruit</h3><ul><li>800 g plums, halved<li>2 tbsp honey</ul>
<h3>Crumble</h3><ul><li>150 g flour<li>100 g butter<li>½ tsp salt</ul>
<h2>Method</h2>
<ol><li>Toss the plums with the honey in a wide dish.<li>Rub the butter into the flour and salt.<li>Scatter it over and bake for 40 minutes.</ol>
<h2>Comments</h2><p>3 comments</p><p>I used 4 apples instead and it was lovely.</p>
<footer><a href="/privacy">Privacy policy</a></footer>`

const server = createServer((request, response) =>
  response
    .setHeader("content-type", "text/html")
    .end(request.url === "/1234" ? WHOLE_PAGE : PAGE)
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
  await tap(page, "Save")
  await tap(page, "Add to plan")
  await expect(page.getByText("On the plan for 4 servings")).toBeVisible()
  await tap(page, "View plan")
  await tap(page, "Build list")
  await tap(page, "Confirm and shop")
  for (const line of [/^Leeks, 3/, /^Butter, 50 g/, /^Milk, 1.5 l/]) {
    await expect(page.getByRole("checkbox", { name: line })).toBeVisible()
  }
})

test("Select all, Copy and three taps save the whole recipe", async ({
  page,
}) => {
  const address = new URL("/1234", url).href
  await page.goto("/")
  await openTab(page, "Browser")
  await enter(page, "Web address", address)
  await page.frameLocator("iframe").locator("h1").click()
  await page.keyboard.press("ControlOrMeta+a")
  await page.keyboard.press("ControlOrMeta+c")
  await tap(page, "Use as ingredients")
  await expect(page.getByText("Plum crumble · 6 servings")).toBeVisible()
  await tap(page, "Review import")
  await tap(page, "Save")

  await tap(page, "Edit")
  await expect(field(page, "Recipe name")).toHaveValue("Plum crumble")
  await expect(field(page, "Servings")).toHaveValue("6")
  await expect(field(page, "Web address")).toHaveValue(address)
  await expect(control(page, /^(Heading:|Edit) ./)).toContainText([
    "Fruit",
    "800 g plums",
    "2 tbsp honey",
    "Crumble",
    "150 g flour",
    "100 g butter",
    "½ tsp salt",
  ])
  await expect(control(page, /^Edit ./)).toHaveCount(5)
  await expect(control(page, "Instructions", "textbox")).toHaveText(
    /^(1\. )?Toss the plums.*Rub the butter.*40 minutes\.$/
  )
})
