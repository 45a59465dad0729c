import * as fc from "fast-check"
import { rebuild, rowText, sized, TYPED } from "@/testing/lines"
import { titleOf } from "../describe-line"
import { tick, toBuy, withDeleted } from "../line"
import { withOwnQuantity, withStock } from "../own-amounts"

const rows = (needs, options) => rebuild([], needs, options).lines.map(rowText)
const can = (ounces) => sized("can", ounces, "oz")

test.each([
  [
    "scales by servings",
    "flour",
    [[200, "g", { plannedServings: 4, recipeServings: 2 }]],
    ["400 g"],
  ],
  [
    "sums spoons",
    "flour",
    [
      [1, "tbsp"],
      [3, "tsp"],
    ],
    ["2 tbsp"],
  ],
  [
    "guesses no density",
    "flour",
    [
      [1, "cup"],
      [100, "g"],
    ],
    ["1 cup", "100 g"],
  ],
  [
    "keeps a count from a weight",
    "onions",
    [
      [2, null],
      [50, "g"],
    ],
    ["2", "50 g"],
  ],
  [
    "keeps cooked rice from dry",
    "rice",
    [
      [1, "cup"],
      [4, "cup", { note: "cooked" }],
    ],
    ["1 cup", "4 cups | cooked"],
  ],
  [
    "joins a piece and a count",
    "eggs",
    [
      [2, null],
      [3, "piece"],
    ],
    ["5"],
  ],
  [
    "joins a stick of butter",
    "butter",
    [
      [12, "tbsp"],
      [1, "stick"],
    ],
    ["3 sticks | Need 2½ sticks"],
  ],
  [
    "joins some and a pinch to an amount",
    "nutmeg",
    [
      [null, null],
      [1, "pinch"],
      [1, "tsp"],
    ],
    ["1 tsp"],
  ],
  [
    "joins packs however they were written",
    "chickpeas",
    [
      [30, "oz", can(15)],
      [1, "can", can(15)],
      [1, "can"],
    ],
    ["4 cans | 15 oz each"],
  ],
  [
    "buys the pack that leaves least over",
    "chickpeas",
    [
      [1, "can", can(28)],
      [1, "can", can(14)],
    ],
    ["3 cans | 14 oz each"],
  ],
  [
    "buys a whole pack",
    "chickpeas",
    [[14, "oz", can(28)]],
    ["1 can | 28 oz, need 14 oz"],
  ],
  [
    "scales a second measure",
    "flour",
    [[1, "cup", { ...sized("cup", 120, "g"), plannedServings: 2 }]],
    ["240 g"],
  ],
  [
    "lets a typed unit win",
    "milk",
    [
      [2, "cup"],
      [2, "l", TYPED],
    ],
    ["2.48 l"],
  ],
  [
    "leaves a good without an amount open-ended",
    "milk",
    [
      [200, "ml"],
      [null, null, TYPED],
    ],
    ["at least 200 ml"],
  ],
  [
    "keeps preparation off the row",
    "eggs",
    [[2, null, { note: "large, lightly beaten" }]],
    ["2 | large"],
  ],
  [
    "shows a typed note whole",
    "eggs",
    [[6, null, { ...TYPED, note: "for Gran" }]],
    ["6 | for Gran"],
  ],
  [
    "says when a count is not quite all",
    "limes",
    [
      [1, null],
      [null, null],
    ],
    ["1 | plus a little extra"],
  ],
  [
    "counts what a recipe also gives in cups",
    "onions",
    [
      [2, "cup", sized(null, 1, "cup")],
      [1, null],
    ],
    ["3"],
  ],
  ["leaves out water", "water", [[2, "cup"]], []],
  [
    "lists typed water",
    "water",
    [
      [2, "cup"],
      [6, "bottle", TYPED],
    ],
    ["6 bottles"],
  ],
])("without Combine it %s", (_, product, needs, expected) => {
  expect(rows(needs, { product })).toEqual(expected)
})

test.each([
  [
    "onions",
    [
      [1, null],
      [0.5, "cup"],
      [150, "g"],
    ],
    /^about 3$/,
  ],
  ["onions", [[0.5, "cup"]], /^1 \| Need ½ cup$/],
  ["onions", [[1, "kg"]], /^1 kg$/],
  ["parsley", [[2, "tbsp"]], /^1 bunch \| Need 2 tbsp$/],
  ["cheddar", [[1, "cup"]], /^about 1[12]0 g$/],
  ["rice", [[4, "cup", { note: "cooked" }]], /about (2[3-7]0 g|1[¼½] cups)/],
  [
    "lemons",
    [
      [1, null, { note: "zest", entryId: "tart" }],
      [1, null, { note: "juice", entryId: "tart" }],
    ],
    /^1$/,
  ],
  [
    "lemons",
    [
      [1, null, { note: "zest" }],
      [1, null, { note: "juice" }],
    ],
    /^2$/,
  ],
  ["chickpeas", [[15, "oz"]], /^1 can \| Need 15 oz$/],
  ["coffee", [[500, "g", TYPED]], /^500 g$/],
])("with Combine, %s %j is one line: %s", (product, needs, expected) => {
  expect(rows(needs, { product, isCombining: true })).toEqual([
    expect.stringMatching(expected),
  ])
})

test.each([
  ["red onion", 3, null, "Red onions"],
  ["onion", 1, null, "Onion"],
  ["onion", 500, "g", "Onion"],
  ["Zwiebel", 3, null, "Zwiebel"],
])("%s, %d %s, is titled %s", (product, quantity, unitId, title) => {
  expect(
    titleOf(rebuild([], [[quantity, unitId]], { product }).lines[0], product)
  ).toBe(title)
})

test("a default unit wins, and the region settles mixed systems", () => {
  const needs = [
    [8, "oz"],
    [300, "g"],
  ]
  const unitOf = (options, some = needs) =>
    rebuild([], some, options).lines[0].unitId
  expect(unitOf({ product: { name: "flour", defaultUnitId: "kg" } })).toBe("kg")
  expect([true, false].map((isMetric) => unitOf({ isMetric }))).toEqual([
    "g",
    "oz",
  ])
  expect(
    unitOf({ isMetric: true }, [
      [8, "oz"],
      [1, "lb"],
    ])
  ).toBe("lb")
})

describe("a change of equivalent", () => {
  const needs = [
    [2, null],
    [300, "g"],
  ]
  const weighing = (quantity) => ({
    product: {
      name: "onions",
      equivalents: quantity ? [{ unitId: null, quantity, inUnitId: "g" }] : [],
    },
    isCombining: !!quantity,
  })
  const at = (grams, lines) => rebuild(lines, needs, weighing(grams)).lines
  const [counted, weighed] = at(0, [])

  test("keeps 2 onions in stock as 2 onions, there and back", () => {
    const joined = at(150, [withStock(counted, 2), weighed])
    expect(joined).toMatchObject([
      { unitId: null, requiredQty: 4, stockQty: 2 },
    ])
    expect(at(100, joined)).toMatchObject([{ requiredQty: 5, stockQty: 2 }])
    expect(at(0, at(100, joined)).map(toBuy)).toEqual([0, 300])
  })

  test("keeps what is bought bought, a deletion deleted and an own quantity as it is", () => {
    const [line] = at(150, [])
    expect(at(0, [tick(line)]).map(({ status }) => status)).toEqual([
      "ticked",
      "ticked",
    ])
    expect(at(100, [withDeleted(line, true)])[0].status).toBe("removed")
    expect(at(100, [withOwnQuantity(line, 3)]).map(rowText)).toEqual(["3"])
  })
})

const anyWeek = fc.tuple(
  fc.array(
    fc.tuple(
      fc.option(fc.integer({ min: 1, max: 4000 }).map((n) => n / 8)),
      fc.constantFrom(null, "g", "kg", "oz", "ml", "l", "tsp", "cup", "can")
    ),
    { maxLength: 8 }
  ),
  fc.record({
    product: fc.constantFrom("flour", "milk", "eggs", "thing"),
    isCombining: fc.boolean(),
  })
)

const totals = (needs, options, scale = 1) =>
  rebuild([], needs, options)
    .lines.map(
      (line) =>
        `${line.unitId} ${(line.requiredQty * scale + 1e-7).toPrecision(6)}`
    )
    .sort()

test("the order of entries never matters, and doubling the servings doubles the need", () => {
  fc.assert(
    fc.property(anyWeek, ([needs, options]) => {
      const doubled = needs.map((need) => [...need, { plannedServings: 2 }])
      expect(totals(doubled.reverse(), options)).toEqual(
        totals(needs, options, 2)
      )
    })
  )
})

test("every ingredient reaches exactly one line, and building again changes nothing", () => {
  fc.assert(
    fc.property(anyWeek, ([needs, options]) => {
      const { lines } = rebuild([], needs, options)
      const reached = lines.flatMap((line) =>
        line.needs.map(({ entryId }) => entryId)
      )
      expect(reached.sort()).toEqual(needs.map((_, n) => `entry ${n}`))
      expect(rebuild(lines.map(tick), needs, options).saved).toEqual([])
    })
  )
})
