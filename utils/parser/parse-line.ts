import { LIMITS } from "@/constants/limits"
import type { ParsedRow } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import { plainDigits } from "@/utils/amounts/read-number"
import { findProduct } from "@/utils/catalog/lookup"
import { tidyName } from "@/utils/text/names"
import { joinNotes, nameAlone, type RowReading } from "./name/read-row"
import { readGoods } from "./name/split-goods"
import { cleanLine } from "./page/clean-line"
import { hasLetter } from "./tokens/letters"
import { noteOf, tokenise } from "./tokens/tokens"

const isUsable = (quantity: number | null) =>
  quantity === null || (quantity > 0 && quantity <= LIMITS.quantity)

/** An amount that cannot be used gives none, and its text stays in the note. */
export function rowOf(
  { amountText, ...row }: RowReading,
  source: string,
  section = ""
): ParsedRow {
  if (!isUsable(row.quantity)) {
    const note = joinNotes([amountText, row.note])
    return {
      ...row,
      source,
      section,
      note,
      size: null,
      quantity: null,
      otherQuantity: null,
      unitId: null,
    }
  }
  const otherQuantity = isUsable(row.otherQuantity) ? row.otherQuantity : null
  const size = row.size && isUsable(row.size.quantity) ? row.size : null
  return { ...row, source, section, otherQuantity, size }
}

function readTyped(source: string, catalog: Catalog): RowReading[] {
  // Cleaning would take the start off a product such as "#2 pencils".
  if (findProduct(catalog, source)) return [nameAlone(tidyName(source))]
  const tokens = tokenise(cleanLine(source, catalog).text)
  const readings = readGoods(tokens, catalog)
  if (readings.some(({ name, amountText }) => name || amountText))
    return readings
  // The user asked for this line, so even "For the sauce" is a name.
  const name = noteOf(tokens)
  return hasLetter(name) && name.length <= LIMITS.nameLength
    ? [nameAlone(name)]
    : []
}

/**
 * The rows of one typed line. Nothing is taken for a heading, so there are none
 * only where no product name is left.
 */
export const parseLine = (text: string, catalog: Catalog): ParsedRow[] =>
  readTyped(text.trim(), catalog)
    .filter(({ name }) => name)
    .map((reading) => rowOf(reading, text.trim()))

// A minus sign touches its number, and follows no other number as a range does.
const NEGATIVE = /(?:^|[^\d ] )[-−–][.,]?\d/

/** Why typed text must be refused rather than read, or null. */
export function checkTypedLine(text: string, catalog: Catalog): string | null {
  if (tidyName(text).length > LIMITS.nameLength) {
    return `Use at most ${LIMITS.nameLength} characters.`
  }
  const quantities = readTyped(text.trim(), catalog).flatMap(
    ({ quantity }) => quantity ?? []
  )
  const isNegative = NEGATIVE.test(tidyName(plainDigits(text)))
  if (isNegative || quantities.some((quantity) => quantity <= 0)) {
    return "The amount must be above 0."
  }
  if (quantities.some((quantity) => quantity > LIMITS.quantity)) {
    return `The amount can be at most ${LIMITS.quantity.toLocaleString("en")}.`
  }
  return quantities.some(Number.isNaN)
    ? "That amount cannot be read. Write it like 2, 1.5 or 1/2."
    : null
}
