import {
  FONTS,
  INKS,
  TEXT_SIZES,
  type BundledFont,
  type Font,
} from "@/constants/text-styles"
import type { Block, TextLook } from "@/types/instructions"

export const LINE_HEIGHT = 1.4
export const PARAGRAPH_GAP = 8

type Defaults = {
  defaultFont: string
  defaultSize: number
  defaultColor: string
}

export const lookOf = ({
  defaultFont,
  defaultSize,
  defaultColor,
}: Defaults): TextLook => ({
  font: FONTS.find(({ id }) => id === defaultFont) ?? FONTS[0],
  size: TEXT_SIZES.find(({ id }) => id === defaultSize) ?? TEXT_SIZES[1],
  ink: INKS.find(({ id }) => id === defaultColor) ?? INKS[0],
})

export const isBundled = (font: Font): font is BundledFont =>
  font.id !== "system"

/** The font files that it takes to show these blocks. */
export function fontsNeeded(blocks: Block[], defaultFont: Font) {
  const runs = blocks.flatMap((block) => ("runs" in block ? block.runs : []))
  const fonts = new Set([
    defaultFont,
    ...runs.map(({ format }) => format.font ?? defaultFont),
  ])
  return [...fonts].filter(isBundled)
}
