import type { Page } from "@playwright/test"
import { openTab, tap } from "./app"

/** From any tab, opens a file by its path, or one with this content. */
export async function openFile(page: Page, file: string | object) {
  await openTab(page, "Cookbooks")
  const chooser = page.waitForEvent("filechooser")
  await tap(page, "Open a cookbook file")
  await (
    await chooser
  ).setFiles(
    typeof file === "string"
      ? file
      : {
          name: "received.json",
          mimeType: "application/json",
          buffer: Buffer.from(JSON.stringify(file)),
        }
  )
}
