import { array, assert, constantFrom, property } from "fast-check"
import { catalogWith } from "@/testing/catalogs"
import { patchLookup } from "@/utils/catalog/lookup"
import { parsePaste } from "@/utils/parser/parse-paste"
import { withAnswer, withProduct, withRowEdited } from "../answer-rows"
import { checkRows, draftOfReview } from "../check-rows"
import { draftCatalog } from "../draft-catalog"
import { ownUnit } from "../guess-units"
import { withRowAsHeading } from "../headings"
import {
  reviewOfCapture,
  withHeadingAsRow,
  withLineRestored,
  withText,
} from "../read-rows"
import { readingsOf } from "../readings"
import { withoutUnit, withOwnUnit, withUnitMeaning } from "../unit-answers"

const catalog = catalogWith([
  "eggs",
  "turmeric",
  "red onions",
  "bacon",
  "lemons",
])
const parse = (text) => parsePaste({ text }, catalog).value
const read = (text) => reviewOfCapture(parse(text), catalog)
const now = (review) => draftCatalog(review, catalog)
const doubts = (review) =>
  checkRows(review, now(review)).map(({ doubt }) => doubt)
const draftOf = (review) => draftOfReview(review, 4, now(review))
const drafts = (review) => draftOf(review).ingredients
const names = (review) =>
  drafts(review).map(({ product }) => product.name ?? product.productId)
const synonyms = (review) =>
  drafts(review).flatMap(({ synonym }) => synonym ?? [])
const bacon = { kind: "known", productId: "bacon" }
const ticked = { product: bacon, isRemembered: true }

test.each([
  ["2 eggs", null],
  ["1 egg", null],
  ["2 carrots", null],
  ["2 zorblats", null],
  ["100 ml red wine", null],
  ["100 g tumeric", "spelling"],
  ["2 Amalfi lemons", "similar"],
  ["2/3 onions", "number"],
  ["1.500 ml stock", "number"],
  ["2 glugs rum", "unit"],
])("“%s” raises the doubt %s", (line, doubt) => {
  expect(doubts(read(line))).toEqual([doubt])
})

test("repeated text is asked about once, and one answer serves all of it", () => {
  const review = read("1 tumeric\n2 eggs\n30 g Tumeric")
  expect(doubts(review)).toEqual(["spelling", null, null])
  const answered = withAnswer(review, review.rows[0], bacon)
  expect(doubts(answered)).toEqual([null, null, null])
  expect(names(answered)).toEqual(["bacon", "eggs", "bacon"])
  expect(synonyms(answered)).toEqual([])
})

test.each([
  ["30 g parmesan", "2 tbsp grated Parmesan cheese"],
  ["2 scallions", "3 spring onions"],
  ["1 lime", "2 limes"],
])("“%s” and “%s” make one new product", (first, second) => {
  const typedLater = withText(read(first), second, catalog).value
  for (const review of [read(`${first}\n${second}`), typedLater])
    expect(new Set(names(review)).size).toBe(1)
})

test("a ticked synonym holds for each row with its text", () => {
  const review = read("1 zorblat\n2 eggs\n3 zorblat")
  const mapped = withProduct(review, review.rows[2], ticked)
  expect(names(mapped)).toEqual(["bacon", "eggs", "bacon"])
  expect(synonyms(mapped)).toEqual(["zorblat"])
})

test("text that holds a measure is no synonym, even if ticked", () => {
  const guessed = read("1 glass white wine")
  const denied = withoutUnit(guessed, guessed.unitWords.units[0], catalog)
  expect(synonyms(withProduct(denied, denied.rows[0], ticked))).toEqual([])

  const unheardOf = read("1 flagon zorblat")
  const [row] = unheardOf.rows
  const edit = { ...row, ...ticked, quantity: 175, unitId: "ml" }
  expect(synonyms(withRowEdited(unheardOf, row, edit))).toEqual([])
})

test("a word that is no unit after all goes back into each name, and is not saved", () => {
  const review = read("2 mugs of zorblat\n1 mug of blorp")
  expect(names(review)).toEqual(["zorblat", "blorp"])
  const denied = withoutUnit(review, review.unitWords.units[0], now(review))
  expect(names(denied)).toEqual(["mugs of zorblat", "mug of blorp"])
  expect(doubts(denied)).toEqual([null, null])
  expect(draftOf(denied).unitWords.units).toEqual([])
})

test("a stated weight wins over the factor given to its unit", () => {
  const review = read("2 mugs of rice (360 g)\n1 mug of milk")
  const [mug] = review.unitWords.units
  const means = { unitId: "ml", factor: 250 }
  expect(
    drafts(withUnitMeaning(review, mug, means, now(review)).value)
  ).toMatchObject([
    { quantity: 360, unitId: "g" },
    { quantity: 250, unitId: "ml" },
  ])
})

test.each([
  ["cup", /already a unit/],
  ["zorblat", /start of “nests zorblat”/],
])("the unit word “%s” is refused", (word, message) => {
  const review = read("2 nests zorblat")
  const result = withOwnUnit(
    review,
    review.rows[0],
    ownUnit("u", word),
    catalog
  )
  expect(result.problem.message).toMatch(message)
})

test.each([
  [{ unitId: "ml", factor: 900_000 }, /too large/],
  [{ unitId: "word-glug", factor: 2 }, /that you have already/],
])("the meaning %j is refused", (means, message) => {
  const review = read("2 glugs rum")
  const result = withUnitMeaning(
    review,
    review.unitWords.units[0],
    means,
    now(review)
  )
  expect(result.problem.message).toMatch(message)
})

test("a capture outlives a unit that has since become a synonym", () => {
  const later = {
    ...catalog,
    units: patchLookup(catalog.units, [], ["l"]),
    unitSynonyms: patchLookup(catalog.unitSynonyms, [
      { id: "l", text: "l", unitId: "ml", factor: 1000 },
    ]),
  }
  expect(reviewOfCapture(parse("2 l milk"), later).rows).toMatchObject([
    { quantity: 2000, unitId: "ml" },
  ])
})

test("a pint is offered as US or UK, and the other one is kept in ml", () => {
  const { text, readings } = readingsOf(
    read("2 pints milk").rows[0],
    catalog.units
  )
  expect(text).toBe("Does the recipe mean US or UK pints?")
  expect(readings).toMatchObject([
    { label: "US: 960 ml", amount: { quantity: 2, unitId: "pint" } },
    { label: "UK: 1136 ml", amount: { quantity: 1136, unitId: "ml" } },
  ])
})

test("a row becomes a heading and back, and a typed line with a colon is one", () => {
  const sections = (review) => drafts(review).map(({ section }) => section)
  let review = read("2 eggs")
  for (const line of ["Custard", "1 l milk", "To serve:", "1 lime"])
    review = withText(review, line, catalog).value
  expect(sections(review)).toEqual(["", "", "", "To serve"])
  const headed = withRowAsHeading(review, review.rows[1])
  expect(sections(headed)).toEqual(["", "Custard", "To serve"])
  const back = withHeadingAsRow(headed, headed.headings[0], catalog).value
  expect(drafts(back)).toEqual(drafts(review))
})

test("the title and method of a block pasted into the form can be restored", () => {
  const block = "Pancakes\nIngredients\n2 eggs\n1 l milk\nMethod\nWhisk it all."
  const { skipped } = withText(read("1 lime"), block, catalog).value
  expect(skipped.map(({ source }) => source)).toEqual(
    expect.arrayContaining(["Pancakes", "Whisk it all."])
  )
})

test("a recipe cannot grow past the row limit", () => {
  const full = read("2 eggs\n".repeat(500))
  expect(withText(full, "1 leek", catalog).problem.message).toMatch(/500/)
})

test("every line keeps its own place, however it is added or restored", () => {
  const line = constantFrom(
    "2 eggs",
    "salt and pepper",
    "For the sauce:",
    "Ingredients",
    "1x 2x 3x",
    "3 zorblats"
  )
  const block = array(line, { minLength: 1 }).map((all) =>
    [...all, "1 lime"].join("\n")
  )
  assert(
    property(block, block, (first, second) => {
      let review = withText(read(first), second, catalog).value
      const count = review.rows.length + review.skipped.length
      for (const skipped of review.skipped)
        review = withLineRestored(review, skipped, catalog).value ?? review
      for (const heading of review.headings)
        review = withHeadingAsRow(review, heading, catalog).value ?? review
      const places = [...review.rows, ...review.skipped].map((one) => one.place)
      expect(new Set(places).size).toBe(places.length)
      expect(places.length).toBeGreaterThanOrEqual(count)
    })
  )
})
