// A pack size or a second measure must scale with the recipe, so it becomes a ratio.
import { SEALED_PACKS } from "@/constants/words/unit-kinds"
import type { Catalog, Equivalent, SizedAmount } from "@/types/catalog"
import { rootOf, traitsOf } from "@/utils/amounts/units"
import { stemsOf } from "@/utils/text/names"
import { readOpening } from "../name/asides"
import { joinNotes, noteOf, type Token } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import { readAmount } from "./leading-amount"
import { inUnit, lengthEnd } from "./measures"
import type { AmountReading } from "./packs"

export type Measured = SizedAmount & { quantity: number; name: string }

const MOST_NOUNS = 2
/** Wide enough for the two pints. */
const SAME_WITHIN = 0.26

/** Weight is the surest measure and a piece the least, so a can is told in grams. */
const sureness = (unitId: string | null, { units }: Catalog) =>
  unitId ? ["ml", "g"].indexOf(rootOf(unitId, units).rootId ?? "") : -2

function ratioOf(
  row: Measured,
  stated: AmountReading & { quantity: number },
  isEach: boolean,
  catalog: Catalog
): Equivalent | null {
  const { unitId } = row
  const pack =
    stated.size ??
    // Nothing is bought in pieces of a spoonful.
    (isEach && unitId && traitsOf(stated.unitId)?.kind !== "spoon"
      ? { unitId: null, quantity: stated.quantity, inUnitId: stated.unitId }
      : null)
  const each =
    pack && inUnit({ ...pack, unitId: pack.inUnitId }, unitId, catalog)
  if (each) return { unitId: pack.unitId, quantity: each, inUnitId: unitId }
  if (inUnit(stated, unitId, catalog)) return null
  const ratio = stated.quantity / (isEach ? 1 : row.quantity)
  return isEach || sureness(stated.unitId, catalog) >= sureness(unitId, catalog)
    ? { unitId, quantity: ratio, inUnitId: stated.unitId }
    : {
        unitId: stated.unitId,
        quantity: row.quantity / stated.quantity,
        inUnitId: unitId,
      }
}

/** Reads "about 300 g", "14 oz each" or "2 medium"; null if the clause says more. */
export function readSecondMeasure(
  clause: Token[],
  row: Measured,
  catalog: Catalog
) {
  const start = WORDS.aroundSize.skip(clause, 0)
  const read =
    clause[start]?.numeral && !lengthEnd(clause, start)
      ? readAmount(clause, start, catalog)
      : null
  // A bare number may be a footnote, and a second count is another choice.
  if (!read?.quantity || clause.length === 1 || !(read.unitId ?? row.unitId))
    return null
  const stated = { ...read, quantity: read.quantity }
  const rest = clause.slice(WORDS.aroundSize.skip(clause, stated.end))
  const { end } = readOpening(rest)
  const noun = rest.slice(WORDS.aroundSize.skip(rest, end))
  const isOfRow =
    !noun.length ||
    (noun.length <= MOST_NOUNS &&
      stemsOf(noteOf(noun)).at(-1) === stemsOf(row.name).at(-1))
  if (!isOfRow || WORDS.changesWeight.isIn(rest)) return null
  const isEach =
    !stated.size &&
    (WORDS.each.isIn(clause) ||
      (SEALED_PACKS.has(row.unitId) && !WORDS.total.isIn(clause)))
  const size = ratioOf(row, stated, isEach, catalog)
  const share = (inUnit(stated, row.unitId, catalog) ?? 0) / row.quantity
  if (!size && Math.abs(share - 1) > SAME_WITHIN) return null
  return {
    stated,
    size,
    note: joinNotes([...stated.notes, noteOf(rest.slice(0, end))]),
  }
}
