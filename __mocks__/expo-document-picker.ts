import type {
  DocumentPickerOptions,
  DocumentPickerResult,
} from "expo-document-picker"
import { Platform } from "react-native"

// Android's picker copies to the host's cache, which in Expo Go is not the app's to read.
const OUT_OF_REACH = "file:///expo-go/cache/DocumentPicker/document"

/** The files that the user will pick, in turn. With none left, they cancel. */
export const documentsToPick: string[] = []

export async function getDocumentAsync({
  copyToCacheDirectory = true,
}: DocumentPickerOptions = {}): Promise<DocumentPickerResult> {
  const picked = documentsToPick.shift()
  if (picked === undefined) return { canceled: true, assets: null }
  const uri =
    copyToCacheDirectory && Platform.OS === "android" ? OUT_OF_REACH : picked
  return {
    canceled: false,
    assets: [{ uri, name: "document", lastModified: 0 }],
  }
}
