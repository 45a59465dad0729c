// What the editor shows, on the phone and on the web. Photos come in through
// CSS, which keeps them out of the HTML that is reported on each keystroke.
import { INKS } from "@/constants/text-styles"
import type { Block, TextLook } from "@/types/instructions"
import { jpegDataUri } from "./image-name"
import { LINE_HEIGHT, PARAGRAPH_GAP } from "./looks"
import { NAME_ATTRIBUTE } from "./read-blocks"
import { writeBlocks } from "./write-blocks"

/** The phone's editor gives this class to its editable element. */
export const EDITOR_CLASS = "pell-content"
export const EDITOR_LABEL = "Instructions"

const CLEAR_PIXEL =
  "data:image/gif;base64,R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7"
const BLANK_LINE: Block = { runs: [] }

/** After a last image, and in an empty editor, a blank line takes the caret. */
export function toEditorHtml(blocks: Block[]) {
  const last = blocks.at(-1)
  return writeBlocks(
    last && "runs" in last ? blocks : [...blocks, BLANK_LINE],
    (name) =>
      `<img ${NAME_ATTRIBUTE}="${name}" src="${CLEAR_PIXEL}" alt="Photo">`
  )
}

export const imageCss = (name: string, base64: string) =>
  `.${EDITOR_CLASS} img[${NAME_ATTRIBUTE}="${name}"] { content: url(${jpegDataUri(base64)}) }`

export function textCss(
  { font, size, ink }: TextLook,
  shade: "light" | "dark"
) {
  const root = `.${EDITOR_CLASS}`
  // Just short of opaque: an editor ignores a colour that the text seems to have already.
  const colour = `${ink[shade]}fe`
  return [
    `${root} { box-sizing: border-box; height: 100%; overflow-y: auto; overflow-wrap: anywhere; padding: 10px 12px;
      font: ${size.id}px/${LINE_HEIGHT} ${font.family}, system-ui, sans-serif; color: ${colour} }`,
    `${root} p { margin: 0 0 ${PARAGRAPH_GAP}px }`,
    // A fixed height keeps the caret in view when a photo finishes loading.
    `${root} img { min-width: 44px; max-width: 100%; height: 140px; object-fit: scale-down; background: #8884; vertical-align: bottom }`,
    ...INKS.map(
      (each) =>
        `${root} [color="${each.light}"], ${root} [color="${each.dark}"] { color: ${each[shade]} }`
    ),
  ].join("\n")
}
