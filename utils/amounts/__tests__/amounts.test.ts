import { assert, boolean, double, constantFrom, property } from "fast-check"
import { lookupOf, rowsOf } from "@/utils/catalog/lookup"
import { starterCatalog } from "@/utils/catalog/starter-catalog"
import { describeBuyable, rounded } from "../buyable"
import { converterOf } from "../converter"
import { formatAmount, formatQuantity, formatSized } from "../format"
import { conversionFactor } from "../units"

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

test.each([
  [16, "cup", "1 gallon"],
  [17, "cup", "1¼ gallons"],
  [2000000, "mg", "2 kg"],
  [2500, "ml", "2.5 l"],
  [0.3, "l", "300 ml"],
  [1030, "g", "1.03 kg"],
  [454, "g", "454 g"],
  [1000 / 3, "g", "340 g"],
  [32 / 9, "tbsp", "3¾ tbsp"],
  [56 / 3, "oz", "1¼ lb"],
  [12, "oz", "12 oz"],
  [4, "tsp", "4 tsp"],
  [1 / 8, "tsp", "⅛ tsp"],
  [7 / 16, "cup", "7 tbsp"],
  [4, "pint", "4 pints"],
  [8 / 3, null, "3"],
])("%s %s is bought as %s", (quantity, unitId, text) => {
  expect(describeBuyable({ quantity, unitId, size: null }, units).amount).toBe(
    text
  )
})

test("an amount to buy is never rounded down", () => {
  assert(
    property(
      double({ min: 0.001, max: 1e5, noNaN: true }),
      constantFrom(null, ...units.byId.keys()),
      boolean(),
      (quantity, unitId, isEstimate) => {
        const buy = rounded({ quantity, unitId }, units, isEstimate)
        expect(
          buy.quantity * conversionFactor(buy.unitId, unitId, units)
        ).toBeGreaterThan(quantity * 0.9999)
      }
    ),
    { numRuns: 2000 }
  )
})

test("the converter chains equivalents, prefers the earlier, and says when it cannot", () => {
  const { factor } = converterOf(units, [
    { unitId: null, quantity: 100, inUnitId: "g" },
    { unitId: "piece", quantity: 150, inUnitId: "g" },
    { unitId: "cup", quantity: 0.2, inUnitId: "kg" },
  ])
  expect(factor("tbsp", null)).toBeCloseTo(2 / 16)
  expect(factor("piece", "g")).toBe(100)
  expect(factor("can", "g")).toBeNull()
})

test.each([
  [30, "oz", ["can", 15, "oz"], "2 cans (15 oz each)"],
  [1, "can", ["can", 400, "g"], "1 can (400 g)"],
  [2, "cup", ["cup", 120, "g"], "2 cups (240 g)"],
  [60, "g", ["cup", 120, "g"], "60 g (½ cup)"],
])(
  "%s %s of size %j reads as %s",
  (quantity, unitId, [one, holds, inUnitId], text) => {
    const size = { unitId: one, quantity: holds, inUnitId }
    expect(formatSized({ quantity, unitId, size }, units)).toBe(text)
  }
)
