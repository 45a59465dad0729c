import { FilterXSS } from "xss"
import type { Block } from "@/types/instructions"
import { isImageName } from "./image-name"
import { readBlocks } from "./read-blocks"
import { writeBlocks } from "./write-blocks"

const allowList = new FilterXSS({
  allowList: {
    p: [],
    br: [],
    b: [],
    i: [],
    font: ["face", "size", "color"],
    img: [],
  },
  css: false,
  stripIgnoreTag: true,
  onTagAttr: (tag, name, value) =>
    tag === "img" && name === "src" && isImageName(value)
      ? `src="${value}"`
      : undefined,
})

/** The stored form. All HTML that is saved passes the allow-list here. */
export const toStoredHtml = (blocks: Block[]) =>
  allowList.process(writeBlocks(blocks))

/**
 * HTML from any origin in its stored form. It is rebuilt from its paragraphs
 * first, so the same content always gives the same text, and the filter never
 * meets the huge attributes that it is slow on.
 */
export const sanitiseInstructions = (html: string) =>
  toStoredHtml(readBlocks(html))
