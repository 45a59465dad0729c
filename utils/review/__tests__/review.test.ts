import { array, assert, constantFrom, property } from "fast-check"
import { catalogWith } from "@/testing/catalogs"
import { withProduct, withUnitWord } from "../answer-rows"
import { checkRows, draftsOf } from "../check-rows"
import { readCapture, withLineRestored, withText } from "../read-rows"

const catalog = catalogWith(["eggs", "mozzarella", "red onions", "bacon"])
const read = (ingredientsText) =>
  readCapture({ text: ingredientsText }, catalog).value.review
const doubts = (review) => checkRows(review, catalog).map(({ doubt }) => doubt)
const bacon = {
  product: { kind: "known", productId: "bacon" },
  isRemembered: true,
}

test.each([
  ["2 eggs", null],
  ["1 egg", null],
  ["2 carrots", null],
  ["100 g mozarella", "spelling"],
  ["2 white onions", "similar"],
  ["2 zorblats", "shelf"],
  ["1.500 ml stock", "number"],
  ["2 glugs rum", "unit"],
])("“%s” raises the doubt %s", (line, doubt) => {
  expect(doubts(read(line))).toEqual([doubt])
})

test("repeated text is asked about once, and one answer serves all of it", () => {
  const review = read("1 zorblat\n2 eggs\n3 Zorblats")
  expect(doubts(review)).toEqual(["shelf", null, null])
  const answered = withProduct(review, review.rows[0], bacon)
  const longer = withText(answered, "4 zorblats", catalog).value
  expect(doubts(longer)).toEqual([null, null, null, null])
  expect(draftsOf(longer, catalog).map((one) => one.product.productId)).toEqual(
    ["bacon", "eggs", "bacon", "bacon"]
  )
})

test("a later row can have its own product, and its text is then no synonym", () => {
  const review = read("1 zorblat\n3 zorblat")
  const drafts = draftsOf(withProduct(review, review.rows[1], bacon), catalog)
  expect(drafts.map(({ product }) => product.kind)).toEqual(["new", "known"])
  expect(drafts.map(({ synonym }) => synonym)).toEqual([undefined, undefined])
})

test("changing a known product neither spreads nor makes a synonym", () => {
  const review = read("1 egg\n2 eggs\n3 eggs")
  const drafts = draftsOf(withProduct(review, review.rows[1], bacon), catalog)
  expect(drafts.map(({ product }) => product.productId)).toEqual([
    "eggs",
    "bacon",
    "eggs",
  ])
  expect(drafts.some(({ synonym }) => synonym)).toBe(false)
})

test("a new product under another name remembers the text shown", () => {
  const review = read("2 bell pepper (red)")
  const product = { kind: "new", name: "red bell pepper", categoryId: null }
  const renamed = withProduct(review, review.rows[0], { ...bacon, product })
  expect(draftsOf(renamed, catalog)[0].synonym).toBe("bell pepper (red)")
})

test.each([
  [{ word: "cup" }, /already a unit/],
  [{ word: "bacon" }, /already a product/],
  [{ word: "rum" }, /start of “glugs rum”/],
  [{ means: { unitId: "ml", factor: 900_000 } }, /too large/],
])("unit word %j is refused", (fields, message) => {
  const review = read("2 glugs rum")
  const answer = { id: "u", word: "glug", means: { unitId: "ml", factor: 2 } }
  const result = withUnitWord(
    review,
    review.rows[0],
    { ...answer, ...fields },
    catalog
  )
  expect(result.problem.message).toMatch(message)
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
  const block = array(line, { minLength: 2 }).map((all) => all.join("\n"))
  assert(
    property(block, block, (first, second) => {
      let review = withText(read(first), second, catalog).value
      const count = review.rows.length + review.skipped.length
      for (const skipped of review.skipped)
        review = withLineRestored(review, skipped, catalog).value ?? review
      const places = [...review.rows, ...review.skipped].map((one) => one.place)
      expect(new Set(places).size).toBe(places.length)
      expect(places.length).toBeGreaterThanOrEqual(count)
    })
  )
})
