// Turns text and saved ingredients into rows to review.
import memoizeOne from "memoize-one"
import { LIMITS } from "@/constants/limits"
import type { Copy, ParsedPaste, ParsedRow } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import type { Ingredient } from "@/types/recipe"
import type { Result } from "@/types/result"
import type { LeftOutLine, Review, ReviewRow } from "@/types/review"
import { patchLookup, productName } from "@/utils/catalog/lookup"
import { productKey } from "@/utils/catalog/product-key"
import { acceptMatch, matchProduct } from "@/utils/parser/match/match-product"
import { checkTypedLine, parseLine } from "@/utils/parser/parse-line"
import { parsePaste } from "@/utils/parser/parse-paste"
import { fail, succeed } from "@/utils/result"

const NO_PRODUCT = "Name a product too, as in “200 g spaghetti”."
const TOO_MANY = `A recipe can have at most ${LIMITS.pasteRows} ingredients.`

const emptyReview = (remembers: boolean): Review => ({
  rows: [],
  skipped: [],
  unitWords: { units: [], unitSynonyms: [] },
  remembers,
})

/** The catalog as it will be once the review's unit words are saved. */
export function withUnitWords(catalog: Catalog, words: Review["unitWords"]) {
  if (words.units.length + words.unitSynonyms.length === 0) return catalog
  return {
    ...catalog,
    units: patchLookup(catalog.units, words.units),
    unitSynonyms: patchLookup(catalog.unitSynonyms, words.unitSynonyms),
  }
}

export const reviewOfSaved = (
  ingredients: readonly Ingredient[],
  catalog: Catalog
): Review => ({
  ...emptyReview(false),
  rows: ingredients.map(
    ({ productId, quantity, unitId, size, note }, place) => ({
      place,
      source: "",
      quantity,
      unitId,
      name: productName(catalog, productId),
      size,
      note,
      otherQuantity: null,
      possibleUnit: null,
      section: "",
      isPerPerson: false,
      textKey: `saved:${place}`,
      match: "exact",
      suggestions: [],
      product: { kind: "known", productId },
      isRemembered: false,
      isAnswered: true,
    })
  ),
})

/** Whether the catalog knows the row's text, so that there is nothing to ask. */
export const isKnownText = ({ match }: Pick<ReviewRow, "match">) =>
  match === "exact" || match === "inflected"

type PlacedRow = ParsedRow & { place: number }

/** Adds rows in their places. Text that is there already keeps its answer. */
export function withRows(
  review: Review,
  added: PlacedRow[],
  catalog: Catalog
): Review {
  const firstByText = new Map<string, ReviewRow>()
  const meet = (row: ReviewRow) => {
    if (!isKnownText(row) && !firstByText.has(row.textKey))
      firstByText.set(row.textKey, row)
    return row
  }

  function matched(parsed: PlacedRow): ReviewRow {
    const textKey = productKey(parsed.name)
    const match = matchProduct(parsed.name, catalog, parsed)
    const isKnown = isKnownText({ match: match.kind })
    const first = isKnown ? undefined : firstByText.get(textKey)
    return {
      ...parsed,
      possibleUnit: isKnown ? null : parsed.possibleUnit,
      textKey,
      match: match.kind,
      suggestions: match.kind === "exact" ? [] : match.suggestions,
      product: first?.product ?? acceptMatch(parsed.name, match),
      isRemembered: first?.isRemembered ?? (review.remembers && !isKnown),
      isAnswered: first?.isAnswered ?? false,
    }
  }

  const rows = [
    ...review.rows.map(meet),
    ...added.map((parsed) => meet(matched(parsed))),
  ]
  return { ...review, rows: rows.sort((a, b) => a.place - b.place) }
}

const withinLimit = (review: Review) =>
  review.rows.length > LIMITS.pasteRows ? fail(TOO_MANY) : succeed(review)

/** Puts a paste's rows and skipped lines after those that are there. */
function withPaste(
  review: Review,
  { rows, skipped }: Pick<ParsedPaste, "rows" | "skipped">,
  catalog: Catalog
): Result<Review> {
  const last = (items: { place: number }[]) => items.at(-1)?.place ?? -1
  const start =
    Math.floor(Math.max(last(review.rows), last(review.skipped))) + 1
  let skippedAbove = 0
  const placed = rows.map((row, at) => {
    while ((skipped[skippedAbove]?.position ?? Infinity) <= at) skippedAbove++
    return { ...row, place: start + at + skippedAbove }
  })
  const leftOut = skipped.map(({ source, position }, at) => ({
    source,
    place: start + position + at,
  }))
  return withinLimit({
    ...withRows(review, placed, catalog),
    skipped: [...review.skipped, ...leftOut],
  })
}

/** The review that copied text starts as, and any servings in it. The last is kept. */
export const readCapture = memoizeOne((copy: Copy, catalog: Catalog) => {
  const paste = parsePaste(copy, catalog)
  if (!paste.ok) return paste
  const review = withPaste(emptyReview(true), paste.value, catalog)
  return review.ok ? succeed({ ...paste.value, review: review.value }) : review
})

/** One typed line is taken at its word; a block is read as copied text. */
export function withText(
  review: Review,
  typed: string,
  catalog: Catalog
): Result<Review> {
  const text = typed.trim()
  if (!text) return succeed(review)
  if (/[\r\n]/.test(text)) {
    const paste = parsePaste({ text: typed }, catalog)
    return paste.ok ? withPaste(review, paste.value, catalog) : paste
  }
  const problem = checkTypedLine(text, catalog)
  if (problem) return fail(problem)
  const rows = parseLine(text, catalog)
  return rows.length > 0
    ? withPaste(review, { rows, skipped: [] }, catalog)
    : fail(NO_PRODUCT)
}

/** Makes a skipped line an ingredient, where it stood in the text. */
export function withLineRestored(
  review: Review,
  line: LeftOutLine,
  catalog: Catalog
): Result<Review> {
  const skipped = review.skipped.filter(({ place }) => place !== line.place)
  if (skipped.length === review.skipped.length) return succeed(review)
  const parsed = parseLine(line.source, catalog)
  if (parsed.length === 0)
    return fail("That line names no product. Type it in yourself instead.")
  const rows = parsed.map((row, at) => ({
    ...row,
    place: line.place + at / parsed.length,
  }))
  return withinLimit({ ...withRows(review, rows, catalog), skipped })
}
