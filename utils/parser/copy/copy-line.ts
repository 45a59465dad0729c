/** A line of a copy. All but its text is known only where the copy has markup. */
export type CopyLine = {
  /** Tabs part its cells. */
  source: string
  followsBlank: boolean
  role?: "title" | "heading" | "item" | "control"
  /** Equal for lines that are marked up alike. */
  shape?: string
  hasBold?: boolean
  hasPlain?: boolean
}
