import type { Block } from "@/types/instructions"
import { isImageName } from "./image-name"
import { readBlocks } from "./read-blocks"
import { toStoredHtml } from "./sanitise"

/** Each name once, in order. */
export const imagesAmong = (blocks: Block[]) => [
  ...new Set(blocks.flatMap((block) => ("image" in block ? block.image : []))),
]

export const imageNamesIn = (html: string) => imagesAmong(readBlocks(html))

/** An image without a new name is dropped: its old one could be another recipe's file. */
export const renameImages = (
  html: string,
  names: ReadonlyMap<string, string>
) =>
  toStoredHtml(
    readBlocks(html).flatMap((block): Block[] => {
      if ("runs" in block) return [block]
      const image = names.get(block.image) ?? ""
      return isImageName(image) ? [{ image }] : []
    })
  )
