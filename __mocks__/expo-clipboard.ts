import { Platform } from "react-native"

/** What was last copied, how often the app has read it, and whether it may. */
export const systemClipboard = { text: "", html: "", reads: 0, isDenied: false }

export const StringFormat = { PLAIN_TEXT: "plainText", HTML: "html" }

// As Android's Html.escapeHtml does.
const escaped = (text: string) =>
  text.replace(/[^ -~]|[<>&]/gu, (char) => `&#${char.codePointAt(0)};`)

export async function getStringAsync({ preferredFormat = "plainText" } = {}) {
  const { text, html, isDenied } = systemClipboard
  systemClipboard.reads++
  // A web browser rejects. iOS answers as if the clipboard were empty.
  if (isDenied) throw new Error("Permission denied")
  if (preferredFormat !== StringFormat.HTML) return text
  return html || (Platform.OS === "android" ? escaped(text) : text)
}

export async function setStringAsync(text: string) {
  Object.assign(systemClipboard, { text, html: "" })
  return true
}
