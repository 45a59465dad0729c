// The last word on a row's amount, once its name and notes are known.
import type { ParsedRow } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import { conversionFactor } from "@/utils/amounts/units"
import { joinNotes, type Token } from "../tokens/tokens"
import { inUnit, type Measure } from "./measures"
import { takeAmounts } from "./noted-amounts"
import { times } from "./packs"
import type { Measured } from "./second-measure"
import { readUnit } from "./unit-words"

/** One product's part of a line. Its quantity is as written, even 0 or NaN. */
export type RowReading = Omit<ParsedRow, "source" | "section"> & {
  /** The amount as written, even a vague one; "" for none. */
  amountText: string
}

const [US_PINT, UK_PINT] = [480, 568]
/** A pint that is restated within this share of the catalog's is that pint. */
const SAME_PINT_WITHIN = 0.08

/** A pint is the catalog's, and the other is offered, unless the text says which. */
function settlePint(
  row: RowReading & Measured,
  restated: Pick<Measure, "quantity" | "unitId"> | null,
  catalog: Catalog
) {
  const ml = conversionFactor("pint", "ml", catalog.units)
  if (row.unitId !== "pint" || row.size || !ml) return row
  const pints = restated && inUnit(restated, "pint", catalog)
  if (pints) {
    const isSame = Math.abs(pints / row.quantity - 1) < SAME_PINT_WITHIN
    return isSame
      ? row
      : { ...row, quantity: restated.quantity, unitId: restated.unitId }
  }
  const other = ml > (US_PINT + UK_PINT) / 2 ? US_PINT : UK_PINT
  return {
    ...row,
    otherQuantity: row.otherQuantity ?? (row.quantity * other) / ml,
  }
}

/** A pack that is now a synonym is worth what the catalog says, unless its size is stated. */
function settlePack(
  row: RowReading,
  line: Token[],
  catalog: Catalog
): RowReading {
  const { size } = row
  const packId = [row.unitId, size?.unitId, size?.inUnitId].find(
    (id) => id && !catalog.units.byId.has(id)
  )
  if (!packId) return row
  // That it comes in a can may still decide which product it is.
  const note = joinNotes([packId, row.note])
  const stated =
    size?.unitId === packId && size.inUnitId ? { ...size, unitId: null } : null
  if (row.unitId !== packId) return { ...row, note, size: stated }
  const worth = stated
    ? { unitId: stated.inUnitId, factor: stated.quantity }
    : line
        .map((_, at) => readUnit(line, at, catalog))
        .find((unit) => unit?.unitId === packId)?.worth
  return {
    ...row,
    note,
    size: stated,
    unitId: worth?.unitId ?? null,
    quantity: times(row.quantity, worth?.factor ?? 1),
    otherQuantity: times(row.otherQuantity, worth?.factor ?? 1),
  }
}

/** The row with its notes. An addition that does not convert is a second row. */
export function settleAmount(
  read: RowReading,
  notes: string[],
  line: Token[],
  catalog: Catalog
) {
  if (!read.quantity)
    return [settlePack({ ...read, note: joinNotes(notes) }, line, catalog)]
  const measured = { ...read, quantity: read.quantity }
  const {
    notes: left,
    additions,
    restated,
    ...taken
  } = takeAmounts(measured, notes, catalog)
  const row = settlePint(
    { ...measured, ...taken, note: joinNotes(left) },
    restated,
    catalog
  )
  const rows: RowReading[] = [row]
  for (const addition of additions) {
    const { quantity, otherQuantity, unitId, note } = addition
    const more = inUnit(addition, row.unitId, catalog)
    if (more) {
      row.quantity += more
      row.otherQuantity &&= row.otherQuantity + more
      row.note = joinNotes([row.note, note && `some ${note}`])
    } else
      rows.push({
        ...row,
        quantity,
        otherQuantity,
        unitId,
        note,
        size: null,
        possibleUnit: null,
      })
  }
  return rows.map((one) => settlePack(one, line, catalog))
}
