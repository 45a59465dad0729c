import { LIMITS } from "@/constants/limits"
import { PLURAL } from "@/constants/words/english"
import type { ParsedRow } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import type { Result } from "@/types/result"
import { plainDigits } from "@/utils/amounts/read-number"
import { traitsOf } from "@/utils/amounts/units"
import { findProduct } from "@/utils/catalog/lookup"
import { fail, succeed } from "@/utils/result"
import { tidyName } from "@/utils/text/names"
import type { RowReading } from "./amount/settle-amount"
import { nameAlone } from "./name/read-row"
import { readGoods } from "./name/split-goods"
import { cleanLine } from "./page/clean-line"
import { hasLetter } from "./tokens/letters"
import { joinNotes, noteOf, tokenise } from "./tokens/tokens"

const isUsable = (quantity: number | null) =>
  quantity === null || (quantity > 0 && quantity <= LIMITS.quantity)

/** "2/3 onions" may be two or three of them, which "1/2" and "⅔" never are. */
function withRange(row: RowReading, source: string): RowReading {
  const [, written = "", low, high] =
    /^(([2-5])\/(\d))(?: \S+)?$/.exec(row.amountText) ?? []
  if (Number(low) + 1 !== Number(high) || !source.includes(written)) return row
  const counted = row.unitId ? row.amountText : row.name
  if (traitsOf(row.unitId)?.base || traitsOf(row.unitId)?.kind === "metric")
    return row
  return PLURAL.test(counted)
    ? { ...row, quantity: Number(high), otherQuantity: row.quantity }
    : {
        ...row,
        otherQuantity: row.amountText === written ? Number(high) : null,
      }
}

/** An amount that cannot be used gives none, and its text stays in the note. */
export function rowOf(
  reading: RowReading,
  source: string,
  section = ""
): ParsedRow {
  const { amountText, ...row } = {
    ...withRange(reading, source),
    source,
    section,
  }
  if (!isUsable(row.quantity)) {
    const note = joinNotes([amountText, row.note])
    return {
      ...row,
      note,
      quantity: null,
      otherQuantity: null,
      unitId: null,
      size: null,
    }
  }
  return {
    ...row,
    otherQuantity: isUsable(row.otherQuantity) ? row.otherQuantity : null,
    size: row.size && isUsable(row.size.quantity) ? row.size : null,
  }
}

function readTyped(source: string, catalog: Catalog, isShopping = false) {
  // Cleaning would take the start off a product such as "#2 pencils".
  if (findProduct(catalog, source)) return [nameAlone(tidyName(source))]
  const tokens = tokenise(cleanLine(source, catalog).text)
  const readings = readGoods(tokens, catalog, isShopping)
  if (readings.some(({ name, amountText }) => name || amountText))
    return readings
  // The user asked for this line, so even "For the sauce" is a name.
  const name = noteOf(tokens)
  return hasLetter(name) && name.length <= LIMITS.nameLength
    ? [nameAlone(name)]
    : []
}

const namedRows = (readings: RowReading[], source: string) =>
  readings.filter(({ name }) => name).map((reading) => rowOf(reading, source))

/**
 * The rows of one typed line. Nothing is taken for a heading, so there are none
 * only where no product name is left.
 */
export const parseLine = (text: string, catalog: Catalog) =>
  namedRows(readTyped(text.trim(), catalog), text.trim())

// A minus sign touches its number, and follows no other number as a range does.
const NEGATIVE = /(?:^|[^\d ] )[-−–][.,]?\d/
const TOO_LONG = `Use at most ${LIMITS.nameLength} characters.`

function amountFault(text: string, readings: RowReading[]) {
  const quantities = readings.flatMap(({ quantity }) => quantity ?? [])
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

/** Why typed text must be refused rather than read, or null. */
export const checkTypedLine = (text: string, catalog: Catalog) =>
  tidyName(text).length > LIMITS.nameLength
    ? TOO_LONG
    : amountFault(text, readTyped(text.trim(), catalog))

/** Goods as they are typed for a shopping list: "2 l milk, Frubes, tea". */
export function parseGoods(
  text: string,
  catalog: Catalog
): Result<ParsedRow[]> {
  if (text.length > LIMITS.typedLength)
    return fail(`Type at most ${LIMITS.typedLength} characters at a time.`)
  const rows: ParsedRow[] = []
  for (const line of text
    .split("\n")
    .map((one) => one.trim())
    .filter(Boolean)) {
    const readings = readTyped(line, catalog, true)
    const goods = namedRows(readings, line)
    const fault = goods.some(
      ({ name, note }) => (name + note).length > LIMITS.nameLength
    )
      ? TOO_LONG
      : amountFault(line, readings)
    if (fault || !goods.length)
      return fail(fault ?? "Add what to buy, such as 2 l milk.")
    rows.push(...goods)
  }
  return succeed(rows)
}
