import type { Font, Ink, TextSize } from "@/constants/text-styles"

export type TextLook = { font: Font; size: TextSize; ink: Ink }

/** What is not set follows the default in Text Settings. */
export type Format = Partial<TextLook> & { bold?: boolean; italic?: boolean }

export type Run = { text: string; format: Format }

/** A paragraph, which is a blank line if it has no runs, or an image's file name. */
export type Block = { runs: Run[] } | { image: string }
