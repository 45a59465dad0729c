// The List imports this at launch, so everything heavy is loaded on first use.
import { showMenu } from "@/components/sheets/menu"
import { openSheet } from "@/hooks/useSheets"
import { report, showToast } from "@/hooks/useToast"
import type { Handover, OnProgress } from "@/types/exchange"
import type { Result } from "@/types/result"
import { loadDeferred, type Deferred } from "../deferred/load"
import { navigationRef } from "../navigation/navigation-ref"
import { newProgress, Working } from "./Working"

type Send = (parts: Deferred) => Promise<Result<Handover>>

async function share(send: Send) {
  const result = await send(await loadDeferred())
  if (!result.ok) await report(result)
  else if (result.value === "copied") showToast("Copied to the clipboard")
  else if (result.value === "downloaded") showToast("Saved to your downloads")
}

const showShareMenu = (title: string, asText: Send, asFile: Send) =>
  showMenu(title, [
    { label: "Share as text", icon: "notes", run: () => share(asText) },
    { label: "Share as file", icon: "attach-file", run: () => share(asFile) },
  ])

/** Shows a sheet while `job` runs. Closing the sheet abandons it. */
function withProgress<T>(job: (onProgress: OnProgress) => Promise<T>) {
  const progress = newProgress()
  return openSheet<T>("Export cookbook", (close) => {
    void job(progress.setState).then(close)
    return <Working label="Preparing the file" progress={progress} />
  })
}

export const printList = async () =>
  void (await report((await loadDeferred()).printRemaining()))

export const showListShareMenu = () =>
  showShareMenu(
    "Share list",
    ({ shareListText }) => shareListText(),
    ({ shareListFile }) => shareListFile()
  )

export const showRecipeShareMenu = (recipeId: string) =>
  showShareMenu(
    "Share recipe",
    ({ shareRecipeText }) => shareRecipeText(recipeId),
    ({ shareRecipeFile }) => shareRecipeFile(recipeId)
  )

export async function shareCookbook(cookbookId: string) {
  const { exportCookbook } = await loadDeferred()
  const file = await withProgress((onProgress) =>
    exportCookbook(cookbookId, onProgress)
  )
  if (file)
    await share(async ({ shareFile }) =>
      file.ok ? shareFile(file.value) : file
    )
}

/** A second file takes the place of one that is waiting. */
export const showImport = (uri: string) =>
  navigationRef.navigate("CookbookImport", { uri }, { pop: true })

export async function openExchangeFile() {
  const picked = await (await loadDeferred()).chooseFile()
  if (!picked.ok) await report(picked)
  else if (picked.value) showImport(picked.value)
}
