import { Tokenizer } from "htmlparser2"
import type { Attributes } from "./format"

type Listener = {
  onOpen: (tag: string, attributes: Attributes) => void
  onClose: (tag: string) => void
  onText: (text: string) => void
}

const ignore = () => undefined

/**
 * Reports tags and decoded text in order. It uses the bare tokenizer because
 * the parser's time grows with the square of the nesting.
 */
export function scanHtml(html: string, { onOpen, onClose, onText }: Listener) {
  const nameAt = (start: number, end: number) =>
    html.slice(start, end).toLowerCase()
  let tag = ""
  let attributes: Attributes = new Map()
  let name = ""
  let value = ""
  const tokenizer = new Tokenizer(
    {},
    {
      onopentagname(start, end) {
        tag = nameAt(start, end)
        attributes = new Map()
      },
      onattribname(start, end) {
        name = nameAt(start, end)
        value = ""
      },
      onattribdata: (start, end) => (value += html.slice(start, end)),
      onattribentity: (code) => (value += String.fromCodePoint(code)),
      onattribend: () => attributes.set(name, value),
      onopentagend: () => onOpen(tag, attributes),
      onselfclosingtag: () => onOpen(tag, attributes),
      onclosetag: (start, end) => onClose(nameAt(start, end)),
      // A tag cut off by the end of the input is reported as text from -1.
      ontext: (start, end) => start >= 0 && onText(html.slice(start, end)),
      ontextentity: (code) => onText(String.fromCodePoint(code)),
      oncdata: ignore,
      oncomment: ignore,
      ondeclaration: ignore,
      onprocessinginstruction: ignore,
      onend: ignore,
    }
  )
  tokenizer.write(html)
  tokenizer.end()
}
