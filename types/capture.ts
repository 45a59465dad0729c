import type { SizedAmount } from "./catalog"

/** One ingredient or good, as read from text. */
export type ParsedRow = SizedAmount & {
  /** The line or lines that it came from. */
  source: string
  /** The product as written, less preparation words and asides. */
  name: string
  note: string
  /** The other reading of a number such as 1,200, in the same unit. */
  otherQuantity: number | null
  /** A word after the number that may be a unit. It is still part of `name`. */
  possibleUnit: string | null
  /** The heading that it stands under, such as "For the sauce"; "" for none. */
  section: string
  /** "75 g rice per person": the quantity is for one serving. */
  isPerPerson: boolean
}

/** What the clipboard held. Either may be empty, and neither is trusted. */
export type Copy = { text: string; html?: string }

export type SkippedLine = {
  source: string
  /** How many rows come before it. */
  position: number
}

export type ParsedPaste = {
  rows: ParsedRow[]
  skipped: SkippedLine[]
  /** From a line such as "Serves 4". */
  servings: number | null
  /** The recipe's title, or "". */
  name: string
  /** The method, if it was copied too. */
  steps: string[]
}
