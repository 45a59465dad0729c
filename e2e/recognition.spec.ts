// The script that the phone's web view is given, in a real browser on pages written here.
import { expect, test, type Page } from "@playwright/test"
import { blocksIn, pageScript } from "@/utils/recognition/page-script"
import { recognise } from "@/utils/recognition/recognise"

const TOKEN = "known-to-the-app"

const dataOf = (name: string) =>
  `<script type="application/ld+json">${JSON.stringify({
    "@type": "Recipe",
    name,
    recipeIngredient: ["2 leeks"],
  })}</script>`

const inject = (page: Page) => page.evaluate(pageScript(TOKEN))

const addData = (page: Page, name: string) =>
  page.evaluate(
    (html) => document.head.insertAdjacentHTML("beforeend", html),
    dataOf(name)
  )

async function moveTo(page: Page, path: string) {
  await page.evaluate((to) => history.pushState(null, "", to), path)
  await inject(page)
}

/** Opens a page. Gives the name of the recipe that the app would show, or null for its failure message. */
async function open(page: Page, body: string) {
  let name: string | null | undefined
  await page.exposeFunction("toApp", (message: string) => {
    const blocks = blocksIn(message, TOKEN, page.url())
    if (blocks) name = recognise("schema-org", blocks)?.name ?? null
  })
  await page.addInitScript("window.ReactNativeWebView = { postMessage: toApp }")
  await page.route("**/soup", (route) =>
    route.fulfill({ contentType: "text/html; charset=utf-8", body })
  )
  await page.goto("/soup")
  await inject(page)
  return () => name
}

test("a recipe is read among other data, and a frame's is not", async ({
  page,
}) => {
  const shown = await open(
    page,
    `<script type="application/ld+json">{ "@type": "WebSite" }</script>
    <iframe srcdoc='${dataOf("Advert")}'></iframe>${dataOf("Crème de poireaux")}`
  )
  await expect.poll(shown).toBe("Crème de poireaux")
})

test("a page without data fails, until its script adds some", async ({
  page,
}) => {
  const shown = await open(page, "<h1>Soup</h1>")
  await expect.poll(shown).toBeNull()
  await addData(page, "Soup")
  await expect.poll(shown).toBe("Soup")
})

test.describe("a site that changes its address without loading", () => {
  test("shows each address's own recipe, though old data stays", async ({
    page,
  }) => {
    const shown = await open(page, dataOf("Soup"))
    await expect.poll(shown).toBe("Soup")
    await moveTo(page, "/stew")
    await expect.poll(shown).toBeNull()
    await addData(page, "Stew")
    await expect.poll(shown).toBe("Stew")
    await page.goBack()
    await inject(page)
    await expect.poll(shown).toBe("Soup")
  })

  test("knows its recipe again under another form of the address", async ({
    page,
  }) => {
    const shown = await open(page, dataOf("Soup"))
    await moveTo(page, "/about")
    await expect.poll(shown).toBeNull()
    await moveTo(page, "/soup/?servings=4")
    await expect.poll(shown).toBe("Soup")
  })
})
