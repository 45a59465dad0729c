import { getDocumentAsync } from "expo-document-picker"
import { Platform } from "react-native"

/** The chosen file's address, unless the picker was dismissed. */
export async function pickDocument() {
  // Mail and messaging apps relabel files, so any type is offered.
  const { assets } = await getDocumentAsync({
    type: "*/*",
    // In Android's Expo Go the copy lands outside what the app may read.
    copyToCacheDirectory: Platform.OS !== "android",
    base64: false,
  })
  return assets?.[0]?.uri
}
