import { getStringAsync, StringFormat } from "expo-clipboard"
import { DomUtils, parseDocument } from "htmlparser2"
import { Platform } from "react-native"
import { LIMITS } from "@/constants/limits"
import type { Copy } from "@/types/capture"

const MARKUP = /<(?:\/[a-z]|br\b)/i

/**
 * One read, since iOS may ask the user at each. It gives HTML if the copy has
 * any, and otherwise its text. A denial on iOS looks like an empty clipboard.
 */
export async function readClipboard(): Promise<Copy> {
  const copied = await getStringAsync({ preferredFormat: StringFormat.HTML })
  // A page's styles can pass the limit while its text is well within it.
  if (copied.length > LIMITS.htmlLength) return { text: await getStringAsync() }
  if (MARKUP.test(copied)) return { text: "", html: copied }
  // Android escapes plain text, line breaks included.
  return Platform.OS === "android"
    ? { text: DomUtils.textContent(parseDocument(copied)) }
    : { text: copied }
}
