import { readBlocks } from "./read-blocks"
import { toStoredHtml } from "./sanitise"

/** A paragraph for each line that is not blank. Markup in it stays text. */
export const textToHtml = (text: string) =>
  toStoredHtml(
    text
      .split(/[\n\r\u2028\u2029]/)
      .map((line) => line.replace(/[\s\p{Cc}]+/gu, " ").trim())
      .filter(Boolean)
      .map((line) => ({ runs: [{ text: line, format: {} }] }))
  )

/** A line for each paragraph. Images are left out. */
export const htmlToText = (html: string) =>
  readBlocks(html)
    .flatMap((block) =>
      "runs" in block ? block.runs.map(({ text }) => text).join("") : []
    )
    .join("\n")
    .replaceAll("\u00a0", " ")
    .trim()
