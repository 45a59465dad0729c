import { getDocumentAsync } from "expo-document-picker"

/** The chosen file's address, unless the picker was dismissed. */
export async function pickDocument() {
  // Mail and messaging apps relabel files, so any type is offered.
  const { assets } = await getDocumentAsync({
    type: "*/*",
    copyToCacheDirectory: true,
    base64: false,
  })
  return assets?.[0]?.uri
}
