import type { DocumentPickerResult } from "expo-document-picker"

/** The files that the user will pick, in turn. With none left, they cancel. */
export const documentsToPick: string[] = []

export async function getDocumentAsync(): Promise<DocumentPickerResult> {
  const uri = documentsToPick.shift()
  return uri === undefined
    ? { canceled: true, assets: null }
    : { canceled: false, assets: [{ uri, name: "document", lastModified: 0 }] }
}
