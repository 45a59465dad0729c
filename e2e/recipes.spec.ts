import { expect, test } from "@playwright/test"
import { control, field, openTab, tap } from "./support/app"
import { makeCookbook } from "./support/recipes"

const BLOCK = `Ingredients
▢ 300g red lentils, rinsed
▢ 1 ½ l vegetable stock
To finish:
▢ 2–3 limes`

test("a pasted block becomes a recipe that outlives a reload", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"])
  await page.goto("/")
  await makeCookbook(page, "Soups")
  await tap(page, "New recipe")
  await field(page, "Recipe name").fill("Lentil soup")
  await field(page, "Servings").fill("4")

  const add = field(page, "Add ingredients")
  await page.evaluate((text) => navigator.clipboard.writeText(text), BLOCK)
  await add.press("ControlOrMeta+v")
  await expect(page.getByText("To finish")).toBeVisible()
  await add.pressSequentially("2 carrots")
  await add.press("ArrowLeft")
  await add.press("Enter")
  await expect(add).toBeFocused()
  await expect(add).toHaveValue("")
  await tap(page, "Remove 3 limes")
  await tap(page, "Undo")
  await add.fill("1 tsp cumin")
  await tap(page, "Save")
  await expect(control(page, "Add to plan")).toBeVisible()

  await page.reload()
  await openTab(page, "Cookbooks")
  await tap(page, "Soups, 1 recipe")
  await tap(page, "Lentil soup, 4 servings")
  await expect(page.locator("body")).toContainText(
    /Red lentils\s*rinsed\s*300 g\s*Vegetable stock\s*1.5 l\s*To finish\s*Limes\s*3\s*Carrots\s*2\s*Cumin\s*1 tsp/
  )
})
