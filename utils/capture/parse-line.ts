import { LIMITS } from "@/constants/limits"
import type { ParsedRow } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import { plainDigits } from "@/utils/amounts/read-number"
import { starterCatalog } from "@/utils/catalog/starter-catalog"
import { tidyName } from "@/utils/text/names"
import { cleanLine } from "./clean-line"
import { findExact } from "./known-goods"
import { joinNotes, type RowReading } from "./read-row"
import { readGoods } from "./split-goods"
import { noteOf, tokenise } from "./tokens"

const isUsable = (quantity: number | null): quantity is number =>
  quantity !== null && quantity > 0 && quantity <= LIMITS.quantity

/** An amount that cannot be used gives none, and its text stays in the note. */
export function rowOf(reading: RowReading, source: string): ParsedRow {
  const { quantity, otherQuantity, unitId, name, note, possibleUnit } = reading
  const isLost = quantity !== null && !isUsable(quantity)
  return {
    source,
    quantity: isLost ? null : quantity,
    otherQuantity: !isLost && isUsable(otherQuantity) ? otherQuantity : null,
    unitId: isLost ? null : unitId,
    name,
    note: isLost ? joinNotes([reading.amountText, note]) : note,
    possibleUnit,
  }
}

const bareRow = (name: string, source: string): ParsedRow => ({
  source,
  quantity: null,
  otherQuantity: null,
  unitId: null,
  name,
  note: "",
  possibleUnit: null,
})

/**
 * The rows of one typed line. Nothing is taken for a heading, so there are none
 * only where no product name is left.
 */
export function parseLine(text: string, catalog: Catalog): ParsedRow[] {
  const source = text.trim()
  if (findExact(source, catalog)) return [bareRow(tidyName(source), source)]
  const tokens = tokenise(cleanLine(source).text)
  const readings = readGoods(tokens, catalog)
  const named = readings.filter(({ name }) => name)
  if (named.length) return named.map((reading) => rowOf(reading, source))
  // The user asked for this line, so even "For the sauce" is a name.
  const name = noteOf(tokens)
  const isName = /\p{L}/u.test(name) && name.length <= LIMITS.nameLength
  return isName && !readings.some(({ hasAmount }) => hasAmount)
    ? [bareRow(name, source)]
    : []
}

const NEGATIVE = /(?:^|[^\d ] )[-−–][.,]?\d|^− ?\d/
let starterUnits: Catalog | undefined

/** Why typed text must be refused rather than read, or null. */
export function checkTypedLine(text: string): string | null {
  if (tidyName(text).length > LIMITS.nameLength) {
    return `Use at most ${LIMITS.nameLength} characters.`
  }
  const tokens = tokenise(cleanLine(text).text)
  const quantities = readGoods(
    tokens,
    (starterUnits ??= starterCatalog())
  ).flatMap(({ quantity }) => quantity ?? [])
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
