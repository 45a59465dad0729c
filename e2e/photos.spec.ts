import { expect, type Page } from "@playwright/test"
import { tap } from "./support/app"
import { inspect } from "./support/inspect"
import { makeCookbook } from "./support/recipes"

/** A book's page as a PNG: small black print, and nothing behind it. */
async function transparentPage(page: Page) {
  const base64 = await page.evaluate(() => {
    const canvas = document.createElement("canvas")
    Object.assign(canvas, { width: 1200, height: 1600 })
    const pen = canvas.getContext("2d")!
    pen.font = "28px serif"
    for (let y = 100; y < 1550; y += 44)
      pen.fillText("Knead the dough well, then let it rest. ".repeat(2), 80, y)
    return canvas.toDataURL().replace(/^.*,/, "")
  })
  const buffer = Buffer.from(base64, "base64")
  return { name: "page.png", mimeType: "image/png", buffer }
}

function cornerPixelOf(image: HTMLImageElement) {
  const pen = document.createElement("canvas").getContext("2d")!
  pen.drawImage(image, 0, 0)
  return [...pen.getImageData(0, 0, 1, 1).data]
}

inspect(
  "a transparent page, saved on white and enlarged",
  async ({ page, visit }) => {
    await makeCookbook(page, "Baking")
    await tap(page, "New recipe")
    await tap(page, "Photo", "radio")
    const chooser = page.waitForEvent("filechooser")
    await tap(page, "Choose a photo")
    await (await chooser).setFiles(await transparentPage(page))
    await expect
      .poll(() => page.getByAltText("Source photo").evaluate(cornerPixelOf))
      .toEqual([255, 255, 255, 255])

    await visit("Enlarge source photo")
    const enlarged = page.getByAltText("Source photo, enlarged")
    await expect(enlarged).toHaveCSS("width", "640px")
    await tap(page, "More zoom")
    await expect(enlarged).toHaveCSS("width", "960px")
  }
)
