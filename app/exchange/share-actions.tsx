import { exportCookbook } from "@/api/exchange/export-service"
import {
  chooseFile,
  printRemaining,
  shareFile,
  shareListFile,
  shareListText,
  shareRecipeFile,
  shareRecipeText,
} from "@/api/exchange/share-service"
import { showMenu } from "@/components/sheets/menu"
import { openSheet } from "@/hooks/useSheets"
import { report, showToast } from "@/hooks/useToast"
import type { Handover, OnProgress } from "@/types/exchange"
import type { Result } from "@/types/result"
import { navigationRef } from "../navigation/navigation-ref"
import { newProgress, Working } from "./Working"

type Send = () => Promise<Result<Handover>>

async function share(send: Send) {
  const result = await send()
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

export const printList = () => report(printRemaining())

export const showListShareMenu = () =>
  showShareMenu("Share list", shareListText, shareListFile)

export const showRecipeShareMenu = (recipeId: string) =>
  showShareMenu(
    "Share recipe",
    () => shareRecipeText(recipeId),
    () => shareRecipeFile(recipeId)
  )

export async function shareCookbook(cookbookId: string) {
  const file = await withProgress((onProgress) =>
    exportCookbook(cookbookId, onProgress)
  )
  if (file) await share(async () => (file.ok ? shareFile(file.value) : file))
}

/** A second file takes the place of one that is waiting. */
export const showImport = (uri: string) =>
  navigationRef.navigate("CookbookImport", { uri }, { pop: true })

export async function openExchangeFile() {
  const picked = await chooseFile()
  if (!picked.ok) await report(picked)
  else if (picked.value) showImport(picked.value)
}
