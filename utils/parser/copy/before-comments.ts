import { patternOf } from "@/constants/words"
import type { Copy } from "@/types/capture"

const REPLY = new RegExp(
  `[>\\n][ \\t]{0,20}${patternOf("replies")} ?[<\\r\\n]`,
  "i"
)

const upToReply = (text: string) => text.slice(0, REPLY.exec(text)?.index)

/** A page up to its first Reply button, or null if it has none. */
export function beforeComments({ text, html = "" }: Copy): Copy | null {
  const top = { text: upToReply(text), html: upToReply(html) }
  return top.text.length + top.html.length < text.length + html.length
    ? top
    : null
}
