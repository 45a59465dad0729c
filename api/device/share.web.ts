import type { Handover } from "@/types/exchange"

const DOWNLOAD_MS = 60_000

export async function sendText(
  _title: string,
  text: string
): Promise<Handover> {
  await navigator.clipboard.writeText(text)
  return "copied"
}

export async function sendFile(name: string, json: string): Promise<Handover> {
  const link = document.createElement("a")
  link.href = URL.createObjectURL(
    new Blob([json], { type: "application/json" })
  )
  link.download = name
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MS)
  return "downloaded"
}
