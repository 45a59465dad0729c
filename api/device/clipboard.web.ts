import { LIMITS } from "@/constants/limits"
import type { Copy } from "@/types/capture"

// The markup is only ever read as text, and a browser takes long to sanitise a page.
type RawClipboard = {
  read(formats: { unsanitized: string[] }): Promise<ClipboardItems>
}

/** Both forms from one read. expo-clipboard takes two for plain text, and a browser may ask at each. */
export async function readClipboard(): Promise<Copy> {
  const [item] = await (navigator.clipboard as RawClipboard).read({
    unsanitized: ["text/html"],
  })
  const read = async (type: string) =>
    item?.types.includes(type) ? (await item.getType(type)).text() : ""
  const [text, html] = await Promise.all([
    read("text/plain"),
    read("text/html"),
  ])
  return html && html.length <= LIMITS.htmlLength ? { text, html } : { text }
}
