import { readFileSync } from "node:fs"
import { expect, test, type Page } from "@playwright/test"
import { control, tap } from "./support/app"
import { PHONE } from "./support/browser"
import { openFile } from "./support/files"

const FIXTURE = "testing/fixtures/cookbook-v1.json"

async function importAll(page: Page, path: string) {
  await page.goto("/")
  await openFile(page, path)
  await tap(page, "Import")
  await expect(page.getByText("Imported 5 recipes")).toBeVisible()
}

const imagesIn = (path: string) =>
  JSON.parse(readFileSync(path, "utf8")).images.map(({ base64 }) => base64)

test("a cookbook goes to a second browser as a download, and arrives once", async ({
  page,
  browser,
  baseURL,
}) => {
  await importAll(page, FIXTURE)
  await tap(page, "Options for Family")
  const download = page.waitForEvent("download")
  await tap(page, "Export and share")
  expect((await download).suggestedFilename()).toBe("Family.json")
  const path = await (await download).path()
  expect(imagesIn(path)).toEqual(imagesIn(FIXTURE))

  const other = await browser.newPage({ ...PHONE, baseURL })
  await importAll(other, path)
  await openFile(other, FIXTURE)
  await expect(other.getByText("0 new recipes, 5 already here")).toBeVisible()
  await tap(other, "Done")
  await tap(other, /^Family/)
  await tap(other, /^Apfelküchle/)
  await expect(control(other, "Add to plan")).toBeVisible()
  await expect(
    other
      .getByLabel("Photo", { exact: true })
      .locator('img[src^="data:image/jpeg"]')
  ).toHaveCount(1)
  await other.close()
})

test("another app's file is refused", async ({ page }) => {
  await page.goto("/")
  await openFile(page, "package.json")
  await expect(
    page.getByText("This file isn't a cookbook from this app")
  ).toBeVisible()
})
