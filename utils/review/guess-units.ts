// "2 mugs of rice" is rice, counted in a new unit, until the user says otherwise.
import { singular } from "pluralize"
import type { Catalog, Unit } from "@/types/catalog"
import type { PlacedRow } from "@/types/review"
import { findByName } from "@/utils/catalog/lookup"
import { clashInCatalog } from "@/utils/catalog/name-rules"
import { matchProduct } from "@/utils/parser/match/match-product"
import { parseLine } from "@/utils/parser/parse-line"
import { joinNotes } from "@/utils/parser/tokens/tokens"
import { withUnitWords } from "./draft-catalog"
import { isKnownText } from "./row-products"

export const ownUnit = (id: string, name: string): Unit => ({
  id,
  name,
  baseUnitId: null,
  factorToBase: 1,
})

export const unitNameOf = (word: string) => singular(word.replace(/\.$/, ""))

/** The row read again, if its name starts with what is now a unit. */
export function withUnitTaken(row: PlacedRow, catalog: Catalog) {
  const [one] = parseLine(`1 ${row.name}`, catalog)
  if (!one?.unitId) return undefined
  const { name, unitId } = one
  const { size } = row
  return {
    ...row,
    name,
    countedName: row.name,
    unitId,
    // "2 mugs of rice (360 g)" gave the weight of one piece, which is one mug.
    size: size?.unitId === null ? { ...size, unitId } : null,
    note: joinNotes([one.note, row.note]),
  }
}

/** An earlier guess may hold the plain id under a new name, or as a synonym. */
function spareId(name: string, { units, unitSynonyms }: Catalog) {
  let id = `word-${name}`
  while (units.byId.has(id) || unitSynonyms.byId.has(id)) id += "-"
  return id
}

/** The rows with each `possibleUnit` taken for a unit, and the units that this makes. */
export function guessUnits(parsed: PlacedRow[], known: Catalog) {
  const units: Unit[] = []
  let catalog = known

  function learn(name: string) {
    if (findByName(catalog.units, name)) return true
    if (clashInCatalog(catalog, "units", name)) return false
    units.push(ownUnit(spareId(name, catalog), name))
    catalog = withUnitWords(known, { units, unitSynonyms: [] })
    return true
  }

  const rows = parsed.map((row): PlacedRow => {
    if (row.possibleUnit === null) return row
    const taken =
      !isKnownText(matchProduct(row.name, catalog, row)) &&
      learn(unitNameOf(row.possibleUnit)) &&
      withUnitTaken(row, catalog)
    return taken || { ...row, possibleUnit: null }
  })
  return { rows, units }
}
