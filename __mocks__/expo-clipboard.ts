/** What was last copied, how often the app has read it, and whether it may. */
export const systemClipboard = { text: "", reads: 0, isDenied: false }

export async function getStringAsync() {
  systemClipboard.reads++
  // A web browser rejects. iOS answers as if the clipboard were empty.
  if (systemClipboard.isDenied) throw new Error("Permission denied")
  return systemClipboard.text
}

export async function setStringAsync(text: string) {
  systemClipboard.text = text
  return true
}
