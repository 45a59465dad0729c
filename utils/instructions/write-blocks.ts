import type { Block, Run } from "@/types/instructions"

const escapeText = (text: string) =>
  text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;")

function writeRun({ text, format: { font, size, ink, bold, italic } }: Run) {
  let html = escapeText(text)
  if (italic) html = `<i>${html}</i>`
  if (bold) html = `<b>${html}</b>`
  const attributes = [
    font && ` face="${font.family}"`,
    size && ` size="${size.step}"`,
    ink && ` color="${ink.light}"`,
  ].join("")
  return attributes ? `<font${attributes}>${html}</font>` : html
}

export const writeBlocks = (
  blocks: Block[],
  writeImage = (name: string) => `<img src="${name}">`
) =>
  blocks
    .map((block) =>
      "image" in block
        ? writeImage(block.image)
        : block.runs.map(writeRun).join("") || "<br>"
    )
    .map((content) => `<p>${content}</p>`)
    .join("")
