import { expect, test, type Locator, type Page } from "@playwright/test"
import { control, field, openTab, tap } from "./support/app"
import { makeCookbook } from "./support/recipes"

const editorOf = (page: Page) => control(page, "Instructions", "textbox")
const shown = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true })

async function choose(page: Page, tool: string, choice: string) {
  await tap(page, tool)
  await tap(page, choice)
}

async function addPhoto(page: Page) {
  const chooser = page.waitForEvent("filechooser")
  await choose(page, "Insert image", "Choose a photo")
  await (await chooser).setFiles("assets/icon.png")
}

async function save(page: Page) {
  await tap(page, "Save")
  await expect(control(page, "Add to plan")).toBeVisible()
}

async function reopen(page: Page) {
  await page.reload()
  await openTab(page, "Cookbooks")
  await tap(page, "Baking, 1 recipe")
  await tap(page, "Flatbread, 4 servings")
}

async function expectStyled(text: Locator) {
  await expect(text).toHaveCSS("font-family", /Lora/)
  await expect(text).toHaveCSS("font-size", "24px")
  await expect(text).toHaveCSS("color", "rgb(183, 24, 36)")
}

test.beforeEach(async ({ page }) => {
  await page.goto("/")
  await makeCookbook(page, "Baking")
  await tap(page, "New recipe")
  await field(page, "Recipe name").fill("Flatbread")
  await field(page, "Servings").fill("4")
  await field(page, "Add ingredients").fill("300 g flour")
  await editorOf(page).focus()
})

test("font, size, colour and an image outlive a save, a reload and an edit", async ({
  page,
}) => {
  const editor = editorOf(page)
  await editor.pressSequentially("Knead well.\nRest the dough.")
  await editor.press("Shift+Home")
  await choose(page, "Font", "Serif")
  await choose(page, "Text size", "Very large")
  await choose(page, "Text colour", "Red")
  await editor.press("End")
  await editor.press("Enter")
  await addPhoto(page)
  await expect(editor.getByRole("img")).toHaveCount(1)
  await save(page)

  await reopen(page)
  await expectStyled(shown(page, "Rest the dough."))
  await expect(control(page, "Photo", "img").first()).toBeVisible()

  await tap(page, "Edit")
  await expectStyled(editor.getByText("Rest the dough."))
  await expect(editor.getByRole("img")).toHaveCSS("content", /image\/jpeg/)
  await editor.press("ControlOrMeta+Home")
  await editor.pressSequentially("Mix. ")
  await save(page)

  await reopen(page)
  await expect(shown(page, "Mix. Knead well.")).toHaveCSS("font-size", "16px")
  await expectStyled(shown(page, "Rest the dough."))
  await expect(control(page, "Photo", "img").first()).toBeVisible()

  await tap(page, "Edit")
  await page.emulateMedia({ colorScheme: "dark" })
  await expect(editor.getByText("Rest the dough.")).toHaveCSS(
    "color",
    "rgb(253, 115, 109)"
  )
})

test("a look that equals the default is kept when the default changes", async ({
  page,
}) => {
  await editorOf(page).pressSequentially("Knead well.\nRest the dough.")
  await editorOf(page).press("Shift+Home")
  await choose(page, "Font", "Standard")
  await choose(page, "Text size", "Normal")
  await choose(page, "Text colour", "Plain")
  await save(page)
  await page.reload()
  await openTab(page, "More")
  await tap(page, /^Text Settings/)
  for (const choice of ["Serif", "Very large", "Red"]) {
    await tap(page, choice, "radio")
    await expect(control(page, choice, "radio")).toBeChecked()
  }

  await reopen(page)
  await expectStyled(shown(page, "Knead well."))
  const kept = shown(page, "Rest the dough.")
  await expect(kept).not.toHaveCSS("font-family", /Lora/)
  await expect(kept).toHaveCSS("font-size", "16px")
  await expect(kept).toHaveCSS("color", "rgb(14, 23, 30)")
})

test("pasted HTML neither runs nor fetches", async ({
  page,
  context,
  baseURL,
}) => {
  const requested: string[] = []
  await context.route("**/pasted.png", (route) => {
    requested.push(route.request().url())
    return route.abort()
  })
  const html = `<p onclick="window.ran = 1">Bake.</p><script>window.ran = 1</script><img src="${baseURL}/pasted.png" onerror="window.ran = 1">`
  async function expectInert() {
    await shown(page, html).click()
    await expect(page.locator("[onclick], [src$='pasted.png']")).toHaveCount(0)
    expect(await page.evaluate(() => "ran" in window)).toBe(false)
    expect(requested).toEqual([])
  }

  // The markup goes in as both kinds of content, and must come out as text.
  await context.grantPermissions(["clipboard-read", "clipboard-write"])
  await page.evaluate(
    (text) =>
      navigator.clipboard.write([
        new ClipboardItem({ "text/html": text, "text/plain": text }),
      ]),
    html
  )
  await editorOf(page).press("ControlOrMeta+v")
  await expectInert()
  await save(page)
  await reopen(page)
  await expectInert()
  await tap(page, "Edit")
  await expect(editorOf(page)).toHaveText(html)
  await expectInert()
})

test("a photo added after a long text scrolls into view", async ({ page }) => {
  await page.keyboard.insertText("Stir.\n".repeat(30))
  await save(page)
  await tap(page, "Edit")
  await addPhoto(page)
  await expect(editorOf(page).getByRole("img")).toBeInViewport()
})

test("on a short screen the editor moves to the top when it is entered", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 400 })
  await field(page, "Recipe name").focus()
  await editorOf(page).focus()
  await expect
    .poll(async () => (await control(page, "Font").boundingBox()).y)
    .toBeLessThan(64)
  await expect(editorOf(page)).toBeInViewport({ ratio: 1 })
})
