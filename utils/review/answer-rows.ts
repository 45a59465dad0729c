// The user's answers and edits. Each takes a review and gives the next.
import { singular } from "pluralize"
import { LIMITS } from "@/constants/limits"
import type { Amount, Catalog } from "@/types/catalog"
import type { Result } from "@/types/result"
import type { ProductAnswer, Review, ReviewRow } from "@/types/review"
import { clashInCatalog } from "@/utils/catalog/name-rules"
import { joinNotes } from "@/utils/parser/name/read-row"
import { parseLine } from "@/utils/parser/parse-line"
import { fail, succeed } from "@/utils/result"
import { followsRow, unitWordKey } from "./check-rows"
import { isKnownText, withRows, withUnitWords } from "./read-rows"

type NotedAmount = Amount & { note: string }

const changeRows = (
  review: Review,
  isChosen: (row: ReviewRow) => boolean,
  fields: Partial<ReviewRow>
): Review => ({
  ...review,
  rows: review.rows.map((row) => (isChosen(row) ? { ...row, ...fields } : row)),
})

const at = (target: ReviewRow) => (row: ReviewRow) => row.place === target.place

const withFollowers = (target: ReviewRow) => (row: ReviewRow) =>
  row.place === target.place || followsRow(row, target)

export function withoutRow(review: Review, target: ReviewRow): Review {
  const rows = review.rows.filter((row) => row.place !== target.place)
  return rows.length < review.rows.length ? { ...review, rows } : review
}

/** Also settles which reading of the number was meant. */
export const withAmount = (
  review: Review,
  target: ReviewRow,
  { quantity, unitId, note }: NotedAmount
) =>
  changeRows(review, at(target), {
    quantity,
    unitId,
    note,
    otherQuantity: null,
  })

/** Answers for the row and for the later ones with the same text. */
export const withProduct = (
  review: Review,
  target: ReviewRow,
  answer: ProductAnswer
) => changeRows(review, withFollowers(target), { ...answer, isAnswered: true })

/** The user has been through all of the row, so it has nothing left to ask. */
export function withRowEdited(
  review: Review,
  target: ReviewRow,
  { product, isRemembered, ...amount }: ProductAnswer & NotedAmount
) {
  const settled = changeRows(withAmount(review, target, amount), at(target), {
    possibleUnit: null,
  })
  return withProduct(settled, target, { product, isRemembered })
}

export const withRemembered = (
  review: Review,
  target: ReviewRow,
  isRemembered: boolean
) => changeRows(review, withFollowers(target), { isRemembered })

/** The word after the number is part of the name after all. */
export const withoutUnitDoubt = (review: Review, target: ReviewRow) =>
  changeRows(review, (row) => unitWordKey(row) === unitWordKey(target), {
    possibleUnit: null,
  })

const mayHideUnit = (row: ReviewRow) =>
  row.quantity !== null && row.unitId === null && !isKnownText(row)

/** The word that the user could mark as the row's unit, or null. */
export function markableWord(row: ReviewRow) {
  const [first = "", ...rest] = row.name.split(" ")
  if (!mayHideUnit(row) || rest.length === 0) return null
  const word = (row.possibleUnit ?? first).replace(/\.$/, "")
  return row.quantity === 1 ? word : singular(word)
}

/** A unit of its own, or with `means`, a synonym for so much of another. */
type UnitWordAnswer = {
  id: string
  word: string
  means: { unitId: string; factor: number } | null
}

/** The row read again, if its name starts with what is now a unit. */
function withUnitTaken(row: ReviewRow, catalog: Catalog) {
  const [one] = mayHideUnit(row) ? parseLine(`1 ${row.name}`, catalog) : []
  const factor = one?.unitId && one.quantity
  if (!one || !factor) return []
  const scaled = (value: number | null) => value && value * factor
  return {
    ...one,
    place: row.place,
    source: row.source,
    quantity: scaled(row.quantity),
    otherQuantity: scaled(row.otherQuantity),
    note: joinNotes([one.note, row.note]),
  }
}

/** Teaches the review a unit word, and reads every row that uses it again. */
export function withUnitWord(
  review: Review,
  target: ReviewRow,
  { id, word, means }: UnitWordAnswer,
  catalog: Catalog
): Result<Review> {
  const kind = means ? "unitSynonyms" : "units"
  const clash = clashInCatalog(catalog, kind, word)
  if (clash) return fail(clash, "word")

  const unit = { id, name: word, baseUnitId: null, factorToBase: 1 }
  const learnt = {
    units: means ? [] : [unit],
    unitSynonyms: means ? [{ id, text: word, ...means }] : [],
  }
  const taught = withUnitWords(catalog, learnt)
  const reread = review.rows.flatMap((row) => withUnitTaken(row, taught))
  const places = new Set(reread.map(({ place }) => place))
  if (!places.has(target.place))
    return fail(`Enter the start of “${target.name}” that is the unit.`, "word")
  if (reread.some(({ quantity }) => (quantity ?? 0) > LIMITS.quantity))
    return fail("That makes the amount too large.", "factor")

  const { units, unitSynonyms } = review.unitWords
  const others = {
    ...review,
    rows: review.rows.filter(({ place }) => !places.has(place)),
    unitWords: {
      units: [...units, ...learnt.units],
      unitSynonyms: [...unitSynonyms, ...learnt.unitSynonyms],
    },
  }
  return succeed(withRows(others, reread, taught))
}
