import { File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"
import type { Handover } from "@/types/exchange"
import { writeInPieces } from "./file-pieces"

export async function sendText(title: string, text: string): Promise<Handover> {
  await Share.share({ title, message: text }, { subject: title })
  return "offered"
}

export async function sendFile(name: string, json: string): Promise<Handover> {
  // The chosen app may read it much later, so it is left for the system to clear.
  const file = new File(Paths.cache, name)
  writeInPieces(file, new TextEncoder().encode(json))
  await shareAsync(file.uri, {
    mimeType: "application/json",
    UTI: "public.json",
    dialogTitle: name,
  })
  return "offered"
}
