// What the user says of a word after the number. Nothing is stored until Save.
import { LIMITS } from "@/constants/limits"
import type { Catalog, Unit } from "@/types/catalog"
import type { Result } from "@/types/result"
import type { PlacedRow, Review, ReviewRow } from "@/types/review"
import { clashInCatalog } from "@/utils/catalog/name-rules"
import { times } from "@/utils/parser/amount/packs"
import { fail, succeed } from "@/utils/result"
import { changeRows } from "./answer-rows"
import { withUnitWords } from "./draft-catalog"
import { unitNameOf, withUnitTaken } from "./guess-units"
import { withMatchedRows, withNewUnits } from "./match-rows"
import { isKnownText } from "./row-products"

type Meaning = { unitId: string; factor: number }

const mayHideUnit = (row: ReviewRow) =>
  row.quantity !== null && row.unitId === null && !isKnownText(row.match)

/** The word that the user could mark as the row's unit, or null. */
export function markableWord(row: ReviewRow) {
  const [first = "", ...rest] = row.name.split(" ")
  return mayHideUnit(row) && rest.length > 0 ? unitNameOf(first) : null
}

/** Puts rows that were read again in place of their old selves. */
function withReread(review: Review, reread: PlacedRow[], catalog: Catalog) {
  const places = new Set(reread.map(({ place }) => place))
  const rows = review.rows.filter(({ place }) => !places.has(place))
  return withMatchedRows({ ...review, rows }, reread, catalog)
}

const withoutNewUnit = (review: Review, { id }: Unit) =>
  withNewUnits(
    review,
    review.unitWords.units.filter((unit) => unit.id !== id)
  )

/** Teaches the review a unit, and reads every row that starts with it again. They then offer to convert it. */
export function withOwnUnit(
  review: Review,
  target: ReviewRow,
  unit: Unit,
  catalog: Catalog
): Result<Review> {
  const clash = clashInCatalog(catalog, "units", unit.name)
  if (clash) return fail(clash, "value")
  const taught = withUnitWords(catalog, { units: [unit], unitSynonyms: [] })
  const reread = review.rows
    .filter(mayHideUnit)
    .flatMap((row) => withUnitTaken(row, taught) ?? [])
    .filter(({ unitId }) => unitId === unit.id)
    .map((row) => ({ ...row, possibleUnit: unit.name }))
  if (!reread.some(({ place }) => place === target.place))
    return fail(
      `Enter the start of “${target.name}” that is the unit.`,
      "value"
    )
  const learnt = withNewUnits(review, [...review.unitWords.units, unit])
  return succeed(withReread(learnt, reread, taught))
}

/** The guess was right. */
export const withUnitKept = (review: Review, { id }: Unit) =>
  changeRows(review, (row) => row.unitId === id, { possibleUnit: null })

/** The guess was wrong: the word is part of the name. */
export function withoutUnit(review: Review, unit: Unit, catalog: Catalog) {
  const counted = review.rows
    .filter(({ unitId }) => unitId === unit.id)
    .map(({ size, ...row }) => ({
      ...row,
      unitId: null,
      possibleUnit: null,
      name: row.countedName ?? `${unit.name} ${row.name}`,
      size: size?.unitId === unit.id ? { ...size, unitId: null } : null,
    }))
  return withReread(withoutNewUnit(review, unit), counted, catalog)
}

/** Turns a unit that is new in this review into a synonym for so much of another. */
export function withUnitMeaning(
  review: Review,
  unit: Unit,
  means: Meaning,
  catalog: Catalog
): Result<Review> {
  const clash = clashInCatalog(catalog, "unitSynonyms", unit.name, unit.id)
  if (clash) return fail(clash)
  if (review.unitWords.units.some(({ id }) => id === means.unitId))
    return fail("Choose a unit that you have already.", "unitId")

  const rows = review.rows.map((row) => {
    if (row.unitId !== unit.id) return row
    // What the line itself says of its mug comes first.
    const { factor, unitId } =
      row.size?.unitId === unit.id
        ? { factor: row.size.quantity, unitId: row.size.inUnitId }
        : means
    return {
      ...row,
      unitId,
      quantity: times(row.quantity, factor),
      otherQuantity: times(row.otherQuantity, factor),
      size: null,
      possibleUnit: null,
    }
  })
  if (rows.some(({ quantity }) => (quantity ?? 0) > LIMITS.quantity))
    return fail("That makes the amount too large.", "factor")

  const { units, unitSynonyms } = withoutNewUnit(review, unit).unitWords
  const synonym = { id: unit.id, text: unit.name, ...means }
  const unitWords = { units, unitSynonyms: [...unitSynonyms, synonym] }
  return succeed({ ...review, rows, unitWords })
}
