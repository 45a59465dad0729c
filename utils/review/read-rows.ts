// Turns a capture, typed text and saved ingredients into rows to review.
import { LIMITS } from "@/constants/limits"
import type { ParsedPaste, ParsedRow } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import type { Ingredient } from "@/types/recipe"
import type { Result } from "@/types/result"
import type { Heading, LeftOutLine, Review, ReviewRow } from "@/types/review"
import { productName } from "@/utils/catalog/lookup"
import { checkTypedLine, parseLine } from "@/utils/parser/parse-line"
import { parsePaste } from "@/utils/parser/parse-paste"
import { fail, succeed } from "@/utils/result"
import { headingsOf, withHeading, withoutHeading } from "./headings"
import { withRows } from "./match-rows"
import { placeAtEnd, roomBefore, without } from "./places"

/** For a copy that states none. Review says that it is a guess. */
export const USUAL_SERVINGS = 4

export const TOO_MANY_ROWS = `A recipe can have at most ${LIMITS.pasteRows} ingredients.`
const NO_PRODUCT = "Name a product too, as in “200 g spaghetti”."

const EMPTY: Review = {
  rows: [],
  headings: [],
  skipped: [],
  unitWords: { units: [], unitSynonyms: [] },
  droppedSynonymIds: [],
}

function savedRow(saved: Ingredient, catalog: Catalog): ReviewRow {
  const { productId, quantity, unitId, size, note, position } = saved
  const name = productName(catalog, productId)
  return {
    place: position,
    source: "",
    quantity,
    unitId,
    name,
    size,
    note,
    otherQuantity: null,
    possibleUnit: null,
    isPerPerson: false,
    match: {
      kind: "exact",
      text: name,
      name,
      categoryId: null,
      suggestions: [],
    },
    product: { kind: "known", productId },
    isRemembered: false,
    isAnswered: true,
    wasCounted: false,
  }
}

export const reviewOfSaved = (
  ingredients: readonly Ingredient[],
  catalog: Catalog
): Review => ({
  ...EMPTY,
  rows: ingredients.map((one, position) =>
    savedRow({ ...one, position }, catalog)
  ),
  headings: headingsOf(
    ingredients.map(({ section }, place) => ({ section, place }))
  ),
})

const withinLimit = (review: Review) =>
  review.rows.length > LIMITS.pasteRows ? fail(TOO_MANY_ROWS) : succeed(review)

type Lines = Pick<ParsedPaste, "rows" | "skipped">

/** Puts a paste's rows, headings and skipped lines after those that are there. */
function withPaste(review: Review, { rows, skipped }: Lines, catalog: Catalog) {
  const start = placeAtEnd(review)
  let skippedAbove = 0
  const placed = rows.map((row, at) => {
    while ((skipped[skippedAbove]?.position ?? Infinity) <= at) skippedAbove++
    return { ...row, place: start + at + skippedAbove }
  })
  const leftOut = skipped.map(({ source, position }, at) => ({
    source,
    place: start + position + at,
  }))
  return {
    ...withRows(review, placed, catalog),
    headings: [...review.headings, ...headingsOf(placed)],
    skipped: [...review.skipped, ...leftOut],
  }
}

/** A row is read again if the user has done away with its unit since the copy was taken. */
function withLiveUnits(row: ParsedRow, catalog: Catalog): ParsedRow {
  const unitIds = [row.unitId, row.size?.unitId, row.size?.inUnitId]
  if (unitIds.every((id) => !id || catalog.units.byId.has(id))) return row
  const again = parseLine(row.source, catalog)
  const same = again.find(({ name }) => name.endsWith(row.name)) ?? again[0]
  return { ...row, ...same, section: row.section }
}

/** What Import Review starts with. */
export const reviewOfCapture = (
  { rows, skipped }: Lines,
  catalog: Catalog
): Review =>
  withPaste(
    EMPTY,
    { rows: rows.map((row) => withLiveUnits(row, catalog)), skipped },
    catalog
  )

/** The field adds only rows, so a title or a method in the block counts as skipped. */
function withBlock(review: Review, text: string, catalog: Catalog) {
  const paste = parsePaste({ text }, catalog)
  if (!paste.ok) return paste
  const { name, rows, steps } = paste.value
  if (rows.length === 0) return fail("No ingredients were found in that text.")
  const skipped = [
    { source: name, position: 0 },
    ...paste.value.skipped,
    ...steps.map((source) => ({ source, position: rows.length })),
  ].filter(({ source }) => source)
  return withinLimit(withPaste(review, { rows, skipped }, catalog))
}

/** One typed line is taken at its word; a block is read as copied text. */
export function withText(
  review: Review,
  typed: string,
  catalog: Catalog
): Result<Review> {
  const text = typed.trim()
  if (!text) return succeed(review)
  if (/[\r\n]/.test(text)) return withBlock(review, typed, catalog)
  const problem = checkTypedLine(text, catalog)
  if (problem) return fail(problem)
  const rows = parseLine(text, catalog)
  if (rows.length === 0) return fail(NO_PRODUCT)
  return text.endsWith(":") && rows.every(({ quantity }) => !quantity)
    ? succeed(withHeading(review, placeAtEnd(review), text))
    : withinLimit(withPaste(review, { rows, skipped: [] }, catalog))
}

/** Reads a line into rows that stand just before a place. */
function withLineAt(
  review: Review,
  { source, place }: LeftOutLine,
  catalog: Catalog
): Result<Review> {
  const parsed = parseLine(source, catalog)
  if (parsed.length === 0)
    return fail("That line names no product. Type it in yourself instead.")
  const step = roomBefore(review, place) / (parsed.length + 1)
  const rows = parsed.map((row, at) => ({
    ...row,
    place: place - step * (parsed.length - at),
  }))
  return withinLimit(withRows(review, rows, catalog))
}

/** Makes a skipped line an ingredient, where it stood in the text. */
export const withLineRestored = (
  review: Review,
  line: LeftOutLine,
  catalog: Catalog
) =>
  withLineAt(
    { ...review, skipped: without(review.skipped, line) },
    line,
    catalog
  )

/** For an ingredient that was taken for a heading. */
export const withHeadingAsRow = (
  review: Review,
  heading: Heading,
  catalog: Catalog
) =>
  withLineAt(
    withoutHeading(review, heading),
    { source: heading.title, place: heading.place },
    catalog
  )
