import { catalogWith } from "@/testing/catalogs"
import { describeAmount, describeEarlierPurchase } from "../describe-line"
import * as rules from "../line"
import { sumNeeds } from "../needs"
import { describeProgress, progressOf } from "../progress"
import { reconcile } from "../reconcile"
import { groupByShelf } from "../shelf-order"

const catalog = catalogWith(["thing"])
const { units } = catalog

function rebuild(old, needs, { productId = "thing", using = catalog } = {}) {
  const sources = needs.map(([quantity, unitId], n) => ({
    entryId: `entry ${n}`,
    recipeName: null,
    note: "",
    quantity,
    unitId,
    productId,
    plannedServings: 1,
    recipeServings: 1,
  }))
  return reconcile(old, sumNeeds(sources, using), {
    planId: "plan",
    units,
    newId: () => productId,
  })
}
const lineFor = (quantity, unitId) => rebuild([], [[quantity, unitId]]).lines[0]
const after = (line, ...needs) => rebuild([line], needs).lines[0]
const shown = (line) => `${line.status} ${describeAmount(line, units)}`.trim()

test("confirming the rounded amount of a ticked line leaves it ticked", () => {
  const ticked = rules.tick(lineFor(1000 / 3, "g"))
  expect(shown(rules.withShownAmount(ticked, 333))).toBe("ticked 333 g")
  expect(shown(rules.withShownAmount(ticked, 300))).toBe("open 33.3 g")
})

describe("stock", () => {
  test.each([
    [6, null, 2, "open 4"],
    [6, null, 6, "removed 0"],
    [6, null, 9, "removed 0"],
    [0.1 + 0.2, "l", 0.3, "removed 0 l"],
    [200 / 3, "g", 66.7, "removed 0 g"],
    [4000 / 3, "g", 1333, "removed 0 g"],
    [7 / 3, null, 2.33, "removed 0"],
    [8 / 3, null, 1, "open 1⅔ · buy 2"],
    [0.5, "can", 0, "open ½ can · buy 1"],
    [7 / 16, "cup", 0, "open 7 tbsp"],
    [1, "kg", 0.95, "open 50 g"],
    [0.5, "cup", 0.4375, "open 1 tbsp"],
    [null, null, 3, "open"],
  ])(
    "needing %s %s and having %s is %s",
    (quantity, unitId, stock, expected) => {
      const line = rules.withStock(lineFor(quantity, unitId), stock)
      expect(shown(line)).toBe(expected)
      expect(line.requiredQty).toBe(quantity)
    }
  )

  test("the stepper goes by round steps and stops at all", () => {
    let line = lineFor(120, "g")
    const stocks = [50, 50, 50, 50, -50, -50, -50, -50, -50].map(
      (step) => (line = rules.withStockStep(line, step)).stockQty
    )
    expect(stocks).toEqual([50, 100, 120, 150, 120, 100, 50, 0, 0])
  })

  test("only Have all takes a line without an amount off the list", () => {
    const line = rules.withAllInStock(lineFor(null, null))
    expect(line.status).toBe("removed")
    expect(rules.withStock(line, 0).status).toBe("open")
    expect(shown(rules.withOwnQuantity(line, 2))).toBe("open 2")
  })

  test("an amount typed on the list is the amount shown, whatever is at home", () => {
    const line = rules.withStock(lineFor(400, "g"), 100)
    expect(shown(rules.withShownAmount(line, 500))).toBe("open 500 g")
  })
})

describe("building again", () => {
  const ticked = rules.tick(rules.withStock(lineFor(400, "g"), 100))

  test("an unchanged plan writes nothing", () => {
    expect(rebuild([ticked], [[400, "g"]])).toMatchObject({
      saved: [],
      removedIds: [],
    })
  })

  test("a need that grew reopens the difference, and unticking that keeps the first purchase", () => {
    const reopened = after(ticked, [600, "g"])
    expect(shown(reopened)).toBe("open 200 g")
    expect(describeEarlierPurchase(reopened, units)).toBe(
      "300 g already bought"
    )
    expect(shown(rules.untick(rules.tick(reopened)))).toBe("open 200 g")
  })

  test("a ticked line stays when its need shrinks or goes, and an open one goes", () => {
    expect(shown(after(ticked, [200, "g"]))).toBe("ticked 300 g")
    expect(shown(after(ticked))).toBe("ticked 300 g")
    expect(rebuild([lineFor(400, "g")], [])).toMatchObject({
      lines: [],
      removedIds: ["thing"],
    })
  })

  test("stock and ticks convert when the line's unit changes", () => {
    expect(after(ticked, [400, "g"], [1, "kg"])).toMatchObject({
      unitId: "kg",
      stockQty: 0.1,
      boughtQty: 0.3,
      status: "open",
    })
  })

  test("three eggs bought for 2⅔ also cover 3", () => {
    expect(after(rules.tick(lineFor(8 / 3, null)), [3, null]).status).toBe(
      "ticked"
    )
  })

  test("a larger pack that was bought covers a later need", () => {
    expect(after(rules.withShownAmount(ticked, 500), [600, "g"]).status).toBe(
      "ticked"
    )
  })

  test("a deletion or own quantity holds until the need changes", () => {
    const deleted = rules.revise(lineFor(2, null), { isDeleted: true })
    const own = rules.withOwnQuantity(lineFor(2, null), 12)
    expect([deleted, own].map((line) => shown(after(line, [2, null])))).toEqual(
      ["removed 2", "open 12"]
    )
    expect([deleted, own].map((line) => shown(after(line, [3, null])))).toEqual(
      ["open 3", "open 3"]
    )
  })

  test("a deleted line without an amount returns when another recipe needs it", () => {
    const deleted = rules.revise(lineFor(null, null), { isDeleted: true })
    expect(after(deleted, [null, null]).status).toBe("removed")
    expect(after(deleted, [null, null], [null, null]).status).toBe("open")
  })
})

test("shelves follow the store, then the alphabet, and products go by name", () => {
  const shelved = {
    Yoghurt: "dairy",
    butter: "dairy",
    Äpfel: "produce",
    kale: "produce",
    tea: "drinks",
    rolls: "bakery",
  }
  const using = catalogWith(
    Object.entries(shelved).map(([name, categoryId]) => ({ name, categoryId }))
  )
  const lines = Object.keys(shelved).flatMap(
    (productId) => rebuild([], [[1, null]], { productId, using }).lines
  )
  const order = (store) =>
    groupByShelf(lines, using, store).flatMap((shelf) =>
      shelf.lines.map((line) => line.productId)
    )
  expect(order({ categoryOrder: ["produce", "gone", "dairy"] })).toEqual([
    "Äpfel",
    "kale",
    "butter",
    "Yoghurt",
    "rolls",
    "tea",
  ])
  expect(order(undefined)).toEqual([
    "rolls",
    "butter",
    "Yoghurt",
    "tea",
    "Äpfel",
    "kale",
  ])
})

test.each([
  [[], "Nothing to buy"],
  [["removed"], "Nothing to buy"],
  [["ticked", "open", "unavailable"], "1 of 3"],
  [["ticked", "removed"], "All done"],
  [["ticked", "unavailable"], "Done, 1 unavailable"],
])("progress of %j is %s", (statuses, text) => {
  expect(
    describeProgress(progressOf(statuses.map((status) => ({ status }))))
  ).toBe(text)
})
