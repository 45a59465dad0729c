import type { Page } from "@playwright/test"
import { openTab, tap } from "./app"

/** From any tab. Ends with the file dialog open, and returns what chooses the file. */
export async function offerFile(page: Page, file: string | object) {
  await openTab(page, "Cookbooks")
  const choosing = page.waitForEvent("filechooser")
  await tap(page, "Open a file")
  const chooser = await choosing
  return () =>
    chooser.setFiles(
      typeof file === "string"
        ? file
        : {
            name: "received.json",
            mimeType: "application/json",
            buffer: Buffer.from(JSON.stringify(file)),
          }
    )
}

/** Opens a file by its path, or one with this content. */
export async function openFile(page: Page, file: string | object) {
  const choose = await offerFile(page, file)
  await choose()
}
