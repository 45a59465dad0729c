import { catalogWith } from "@/testing/catalogs"
import { completeGood, describeGood, oftenBought } from "../suggestions"
import { readTypedGoods } from "../typed-goods"

const catalog = catalogWith([
  { name: "lime", categoryId: "produce" },
  { name: "mozzarella", categoryId: "dairy" },
  { name: "mint", categoryId: "produce" },
  { name: "mince", categoryId: "meat" },
])
const read = (text) => readTypedGoods(text, catalog)

test.each([
  ["2 l milk", ["2 l milk (Dairy)"]],
  ["  1,5 L   Milk ", ["1.5 l Milk (Dairy)"]],
  ["3 Limes", ["3 lime (Produce)"]],
  ["milk, 6 eggs, bread", ["milk (Dairy)", "6 eggs (Dairy)", "bread (Bakery)"]],
  ["tea; bin bags", ["tea (Drinks)", "bin bags (Household)"]],
  ["2 onions, thinly sliced", ["2 onions (Produce)"]],
  ["butter, for the cake", ["butter (Dairy)"]],
  ["2 cans tomatoes", ["2 cans canned tomatoes (Tins & Jars)"]],
  ["zorblat", ["zorblat (shelf not known: Other)"]],
  ["", []],
])("%j adds %j", (text, expected) => {
  expect(read(text).value.map((good) => describeGood(good, catalog))).toEqual(
    expected
  )
})

test.each([
  ["-2 l milk", /above 0/],
  ["tea, 0 eggs", /above 0/],
  ["500 g", /what to buy/],
  ["x".repeat(201), /200 characters/],
])("%j is refused", (text, message) => {
  expect(read(text).problem.message).toMatch(message)
})

test("a near spelling is suggested and not taken", () => {
  const [good] = read("mozzerella").value
  expect(good.product.kind).toBe("new")
  expect(
    completeGood(good, catalog, new Map()).map(({ name }) => name)
  ).toEqual(["mozzarella"])
})

test("often-bought products come first, and are offered until they are wanted", () => {
  const purchases = new Map([
    ["mince", 5],
    ["lime", 2],
  ])
  const names = (products) => products.map(({ name }) => name)
  expect(
    names(completeGood(read("200 g mi").value[0], catalog, purchases))
  ).toEqual(["mince", "mint"])
  expect(names(oftenBought(catalog, purchases, new Set(["mince"])))).toEqual([
    "lime",
  ])
})
