import type { Block, Format, Run } from "@/types/instructions"
import { formatWithin, isSameFormat, type Attributes } from "./format"
import { isImageName } from "./image-name"
import { scanHtml } from "./scan"

const BLOCK_TAG = /^(?:p|div|li|[ou]l|h[1-6]|tr|d[dt]|blockquote|pre|section)$/
const INLINE_TAG = /^(?:font|span|b|strong|i|em)$/
const NOT_TEXT = /^(?:script|style|title|textarea)$/
// Deeper elements keep their text and lose their format.
const MAX_DEPTH = 32

/** In an editor an image's `src` is taken, so this attribute holds its name. */
export const NAME_ATTRIBUTE = "data-name"

const isBlank = (block: Block | undefined) =>
  !!block && "runs" in block && block.runs.every(({ text }) => !text.trim())

/** Any HTML as the paragraphs and stored images that it shows, and nothing else. */
export function readBlocks(html: string): Block[] {
  const blocks: Block[] = []
  const open: { tag: string; format: Format }[] = []
  const currentFormat = () => open.at(-1)?.format ?? {}
  let runs: Run[] = []
  let isLineEmpty = true
  let isHidden = false
  // Held back until more text follows, as spaces at a line's end don't show.
  let space: Format | undefined

  function append(text: string, format: Format) {
    const last = runs.at(-1)
    if (last && isSameFormat(last.format, format)) last.text += text
    else runs.push({ text, format })
    isLineEmpty = false
  }

  function endLine() {
    if (runs.length > 0) blocks.push({ runs })
    runs = []
    space = undefined
    isLineEmpty = true
  }

  function addImage(attributes: Attributes) {
    const image = attributes.get(NAME_ATTRIBUTE) ?? attributes.get("src") ?? ""
    if (!isImageName(image)) return
    endLine()
    blocks.push({ image })
    isLineEmpty = false
  }

  scanHtml(html, {
    onOpen(tag, attributes) {
      if (NOT_TEXT.test(tag)) isHidden = true
      if (tag === "img") addImage(attributes)
      if (tag === "br" && isLineEmpty) blocks.push({ runs: [] })
      const isBlock = BLOCK_TAG.test(tag)
      if (isBlock || tag === "br") endLine()
      if ((isBlock || INLINE_TAG.test(tag)) && open.length < MAX_DEPTH)
        open.push({
          tag,
          format: formatWithin(currentFormat(), tag, attributes),
        })
    },
    onClose(tag) {
      if (NOT_TEXT.test(tag)) isHidden = false
      if (BLOCK_TAG.test(tag)) endLine()
      const depth = open.map((element) => element.tag).lastIndexOf(tag)
      if (depth >= 0) open.length = depth
    },
    onText(raw) {
      if (isHidden) return
      const spaced = raw.replace(/[ \p{Cc}]+/gu, " ")
      const text = spaced.replace(/^ | $/g, "")
      if (spaced.startsWith(" ")) space ??= currentFormat()
      if (!text) return
      if (space && runs.length > 0) append(" ", space)
      append(text, currentFormat())
      space = spaced.endsWith(" ") ? currentFormat() : undefined
    },
  })
  endLine()

  while (isBlank(blocks.at(-1))) blocks.pop()
  return blocks.slice(blocks.findIndex((block) => !isBlank(block)))
}
