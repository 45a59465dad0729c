import type { Amount, Catalog, Equivalent, SizedAmount } from "@/types/catalog"
import type { Matches, Origins, ReceivedFile } from "@/types/file-review"
import { conversionFactor } from "@/utils/amounts/units"
import { rowMatcher } from "./match-products"
import { isSameNumber, matchUnits } from "./match-units"

export const matchCatalog = (
  file: ReceivedFile,
  catalog: Catalog,
  origins: Origins,
  newId: () => string
): Matches => ({
  ...matchUnits(file.units, catalog, newId),
  rowOf: rowMatcher(file, catalog, origins, newId),
})

function unitHere(unitId: string | null, { units }: Matches) {
  const match = units.get(unitId ?? "")
  return { id: match?.unit.id ?? null, factor: match?.factor ?? 1 }
}

/** Null where it would contradict this device's units: their can may arrive as grams. */
export function convertEquivalent(
  theirs: Equivalent,
  matches: Matches
): Equivalent | null {
  const one = unitHere(theirs.unitId, matches)
  const other = unitHere(theirs.inUnitId, matches)
  if (
    one.factor !== 1 &&
    conversionFactor(one.id, other.id, matches.catalog.units)
  )
    return null
  const quantity = (theirs.quantity * other.factor) / one.factor
  return { ...theirs, unitId: one.id, quantity, inUnitId: other.id }
}

/** A file's amount in this device's units. */
export function convertAmount(
  theirs: SizedAmount,
  matches: Matches
): SizedAmount {
  let { quantity, unitId } = theirs
  const size = theirs.size && convertEquivalent(theirs.size, matches)
  // A stated weight wins over the usual size of its unit.
  if (!size && theirs.size?.unitId === unitId) {
    quantity &&= quantity * theirs.size.quantity
    unitId = theirs.size.inUnitId
  }
  const { id, factor } = unitHere(unitId, matches)
  return { quantity: quantity && quantity * factor, unitId: id, size }
}

function isSame(a: Amount, b: Amount, { units }: Catalog) {
  const factor = conversionFactor(a.unitId, b.unitId, units)
  if (factor === null) return null
  return a.quantity === null || b.quantity === null
    ? a.quantity === b.quantity
    : isSameNumber(a.quantity * factor, b.quantity)
}

const contentOf = ({ quantity, size }: SizedAmount): Amount => ({
  quantity: size && size.quantity * (quantity ?? 1),
  unitId: size?.inUnitId ?? null,
})

/** Whether a file's amount is one of this device's. Null if their units don't convert. */
export function isSameAmount(
  theirs: SizedAmount,
  mine: SizedAmount,
  matches: Matches
) {
  const here = convertAmount(theirs, matches)
  return isSame(contentOf(here), contentOf(mine), matches.catalog)
    ? isSame(here, mine, matches.catalog)
    : false
}
