import * as fc from "fast-check"
import { catalogWith } from "@/testing/catalogs"
import { lineKey, sumNeeds } from "../needs"

const catalog = catalogWith([
  { name: "flour", defaultUnitId: "g" },
  { name: "milk", defaultUnitId: "l" },
  "eggs",
  "oil",
])

const need = (
  quantity,
  unitId,
  productId,
  plannedServings = 1,
  recipeServings = 1
) => ({
  entryId: "entry",
  recipeName: null,
  note: "",
  quantity,
  unitId,
  productId,
  plannedServings,
  recipeServings,
})

const totals = (sources) =>
  [...sumNeeds(sources, catalog).values()].map(
    ({ requiredQty, unitId, productId }) => [
      requiredQty && Number(requiredQty.toPrecision(9)),
      unitId,
      productId,
    ]
  )

test.each([
  [
    "scales by servings",
    [need(200, "g", "flour", 4, 2)],
    [[400, "g", "flour"]],
  ],
  [
    "sums in the default unit",
    [need(0.5, "kg", "flour"), need(100, "g", "flour")],
    [[600, "g", "flour"]],
  ],
  [
    "converts spoons to the default unit",
    [need(2, "tbsp", "milk")],
    [[0.03, "l", "milk"]],
  ],
  [
    "uses the largest unit of another family",
    [need(1, "tbsp", "flour"), need(3, "tsp", "flour")],
    [[2, "tbsp", "flour"]],
  ],
  [
    "uses the largest unit without a default",
    [need(8, "tbsp", "oil"), need(1, "cup", "oil")],
    [[1.5, "cup", "oil"]],
  ],
  [
    "never guesses a density",
    [need(1, "cup", "flour"), need(100, "g", "flour")],
    [
      [1, "cup", "flour"],
      [100, "g", "flour"],
    ],
  ],
  [
    "keeps a count from a weight",
    [need(2, null, "eggs"), need(50, "g", "eggs")],
    [
      [2, null, "eggs"],
      [50, "g", "eggs"],
    ],
  ],
  [
    "makes one line of needs without an amount",
    [need(null, null, "oil", 6, 2), need(null, "pinch", "oil")],
    [[null, null, "oil"]],
  ],
])("%s", (_, sources, expected) => {
  expect(totals(sources)).toEqual(expected)
})

const anySources = fc.array(
  fc
    .tuple(
      fc.option(fc.integer({ min: 1, max: 4000 }).map((n) => n / 8)),
      fc.constantFrom(null, "g", "kg", "oz", "ml", "l", "tsp", "cup", "can"),
      fc.constantFrom("flour", "milk", "eggs", "oil"),
      fc.integer({ min: 1, max: 25 }),
      fc.integer({ min: 1, max: 50 })
    )
    .map((fields) => need(...fields)),
  { maxLength: 20 }
)

function expectScaled(sources, others, factor) {
  const [before, after] = [
    sumNeeds(sources, catalog),
    sumNeeds(others, catalog),
  ]
  expect([...after.keys()].sort()).toEqual([...before.keys()].sort())
  for (const [key, { unitId, requiredQty }] of before) {
    expect(after.get(key)).toMatchObject({
      unitId,
      requiredQty: requiredQty && expect.closeTo(requiredQty * factor, 5),
    })
  }
}

test("the order of entries never matters", () => {
  const shuffled = anySources.chain((sources) =>
    fc.tuple(
      fc.constant(sources),
      fc.shuffledSubarray(sources, { minLength: sources.length })
    )
  )
  fc.assert(
    fc.property(shuffled, ([sources, others]) =>
      expectScaled(sources, others, 1)
    )
  )
})

test("doubling the servings doubles the need", () => {
  const doubled = (source) => ({
    ...source,
    plannedServings: 2 * source.plannedServings,
  })
  fc.assert(
    fc.property(anySources, (sources) =>
      expectScaled(sources, sources.map(doubled), 2)
    )
  )
})

test("every ingredient reaches exactly one line", () => {
  fc.assert(
    fc.property(anySources, (plain) => {
      const sources = plain.map((source, n) => ({
        ...source,
        entryId: String(n),
      }))
      const lines = sumNeeds(sources, catalog)
      expect([...lines.values()].flatMap((line) => line.needs)).toHaveLength(
        sources.length
      )
      for (const source of sources) {
        const line = lines.get(lineKey(source.productId, source, catalog.units))
        expect(line.needs.map(({ entryId }) => entryId)).toContain(
          source.entryId
        )
      }
    })
  )
})
