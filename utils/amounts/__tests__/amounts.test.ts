import { assert, double, constantFrom, property } from "fast-check"
import { lookupOf, rowsOf } from "@/utils/catalog/lookup"
import { starterCatalog } from "@/utils/catalog/starter-catalog"
import { formatAmount, formatQuantity } from "../format"
import { conversionFactor, defaultUnitFor } from "../units"

const { units } = starterCatalog()

test.each([
  [400, "g", "400 g"],
  [1333.33, "g", "1333 g"],
  [66.6667, "g", "66.7 g"],
  [0.1 + 0.2, "l", "0.3 l"],
  [1.5, "l", "1.5 l"],
  [0.0004, "kg", "0.0004 kg"],
  [8 / 3, null, "2⅔"],
  [0.5, "cup", "½ cup"],
  [1.5, "cup", "1½ cups"],
  [2.999, "can", "3 cans"],
  [1.2, "tbsp", "1.2 tbsp"],
  [1 / 192, "cup", "0.0052 cup"],
  [100, null, "100"],
  [null, null, ""],
])("%s %s reads as %s", (quantity, unitId, text) => {
  expect(formatAmount({ quantity, unitId }, units)).toBe(text)
})

test("a positive amount never shows as 0", () => {
  assert(
    property(
      double({ min: 1e-6, max: 1e7, noNaN: true }),
      constantFrom("g", "cup", null),
      (quantity, unitId) => {
        expect(formatQuantity(quantity, unitId)).toMatch(/[1-9⅛¼⅓⅜½⅝⅔¾⅞]/)
      }
    )
  )
})

test.each([
  ["kg", "g", 1000],
  ["lb", "oz", 16],
  ["cup", "tbsp", 16],
  ["gallon", "l", 3.84],
  [null, null, 1],
])("one %s in %s is %s", (from, to, factor) => {
  expect(conversionFactor(from, to, units)).toBeCloseTo(factor, 9)
})

test.each([
  ["g", "ml"],
  ["can", "g"],
  [null, "g"],
  ["clove", null],
])("%s does not convert to %s", (from, to) => {
  expect(conversionFactor(from, to, units)).toBeNull()
})

test("a chain of units resolves to its root", () => {
  const sack = { id: "sack", name: "sack", baseUnitId: "kg", factorToBase: 25 }
  expect(
    conversionFactor("sack", "g", lookupOf([...rowsOf(units), sack]))
  ).toBe(25000)
})

test("spoons and pinches are nobody's default unit", () => {
  expect(["g", "cup", "tbsp", "pinch", null].map(defaultUnitFor)).toEqual([
    "g",
    "cup",
    null,
    null,
    null,
  ])
})
