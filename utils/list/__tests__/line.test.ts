import { catalogWith } from "@/testing/catalogs"
import { rebuild, rowText, sized, TYPED } from "@/testing/lines"
import { tick, untick, withDeleted } from "../line"
import {
  withAllInStock,
  withOwnQuantity,
  withShownAmount,
  withStock,
  withStockStep,
  withUnit,
} from "../own-amounts"
import { describeProgress, progressOf } from "../progress"
import { groupByShelf } from "../shelf-order"

const lineFor = (...need) => rebuild([], [need]).lines[0]
const after = (line, ...needs) => rebuild([line], needs).lines[0]
const shown = (line) =>
  line.status === "removed"
    ? "removed"
    : `${line.status} ${rowText(line)}`.trim()

describe("stock", () => {
  test.each([
    [6, null, 2, "open 4"],
    [6, null, 6, "removed"],
    [6, null, 9, "removed"],
    [0.1 + 0.2, "l", 0.3, "removed"],
    [8 / 3, null, 1, "open 2 | Need 1⅔"],
    [0.5, "can", 0, "open 1 can | Need ½ can"],
    [1, "kg", 0.95, "open 50 g"],
    [0.5, "cup", 0.4375, "open 1 tbsp"],
  ])(
    "needing %s %s and having %s is %s",
    (quantity, unitId, stock, expected) => {
      const line = withStock(lineFor(quantity, unitId), stock)
      expect(shown(line)).toBe(expected)
      expect(line.requiredQty).toBe(quantity)
    }
  )

  test("the stepper goes by round steps and stops at all", () => {
    let line = lineFor(120, "g")
    const stocks = [50, 50, 50, 50, -50, -50, -50, -50, -50].map(
      (step) => (line = withStockStep(line, step)).stockQty
    )
    expect(stocks).toEqual([50, 100, 120, 150, 120, 100, 50, 0, 0])
  })

  test("turning Have all on and off keeps a typed amount", () => {
    const line = withAllInStock(withStock(lineFor(400, "g"), 150), true)
    expect([line, withAllInStock(line, false)].map(shown)).toEqual([
      "removed",
      "open 250 g",
    ])
  })

  test("a line without an amount can be had, or given an amount that lasts", () => {
    const line = withAllInStock(lineFor(null, null), true)
    expect([line, withAllInStock(line, false)].map(shown)).toEqual([
      "removed",
      "open",
    ])
    const own = after(withOwnQuantity(withUnit(line, "l"), 2), [null, null])
    expect([own, withOwnQuantity(own, null)].map(shown)).toEqual([
      "open 2 l",
      "open",
    ])
  })

  test("an amount typed on the list is the amount shown, whatever is at home", () => {
    expect(shown(withShownAmount(withStock(lineFor(400, "g"), 100), 500))).toBe(
      "open 500 g"
    )
  })
})

describe("building again", () => {
  const ticked = tick(withStock(lineFor(400, "g"), 100))

  test("an unchanged plan writes nothing", () => {
    expect(rebuild([ticked], [[400, "g"]])).toMatchObject({
      saved: [],
      removedIds: [],
    })
  })

  test("a need that grew reopens the difference, and unticking that keeps the first purchase", () => {
    const reopened = after(ticked, [600, "g"])
    expect(shown(reopened)).toBe("open 200 g | 300 g already bought")
    expect(untick(tick(reopened))).toEqual(reopened)
  })

  test("a ticked line stays when its need shrinks or goes, and an open one goes", () => {
    expect(shown(after(ticked, [200, "g"]))).toBe("ticked 300 g")
    expect(shown(after(ticked))).toBe("ticked 300 g")
    expect(rebuild([lineFor(400, "g")], []).lines).toEqual([])
  })

  test("stock and ticks convert when the line's unit changes", () => {
    expect(after(ticked, [400, "g"], [1, "kg"])).toMatchObject({
      unitId: "kg",
      stockQty: 0.1,
      boughtQty: 0.3,
      status: "open",
    })
  })

  test("whole eggs, a whole can and a larger pack cover a later need", () => {
    const can = sized("can", 400, "g")
    const lines = [
      after(tick(lineFor(8 / 3, null)), [3, null]),
      after(tick(lineFor(0.5, "can", can)), [1, "can", can]),
      after(withShownAmount(ticked, 500), [600, "g"]),
    ]
    expect(lines.map(shown)).toEqual([
      "ticked 3",
      "ticked 1 can | 400 g",
      "ticked 500 g",
    ])
  })

  test.each([
    [12, [10], "open 14"],
    [12, [2], "open 12"],
    [4, [10], "open 6"],
    [4, [6], "open 4"],
    [4, [3], "open 3"],
    [4, [3, 8], "open 4"],
    ["deleted", [6, 8], "removed"],
    ["deleted", [10], "open 2"],
    ["deleted", [10, 8], "removed"],
  ])(
    "8 changed to %s, and then needed as %j, is %s",
    (own, needs, expected) => {
      const line = lineFor(8, null)
      const changed =
        own === "deleted" ? withDeleted(line, true) : withOwnQuantity(line, own)
      expect(
        shown(needs.reduce((now, need) => after(now, [need, null]), changed))
      ).toBe(expected)
    }
  )

  test("a raised quantity outlives its recipe, but not its typed good", () => {
    const [cooked, typed] = [{}, TYPED].map((kind) =>
      after(withOwnQuantity(lineFor(2, null, kind), 12))
    )
    expect([shown(cooked), typed]).toEqual(["open 12", undefined])
  })

  test.each([
    ["more than enough at home", (line) => withStock(line, 900)],
    ["a deletion", (line) => withDeleted(line, true)],
    ["a lowered quantity, bought", (line) => tick(withOwnQuantity(line, 50))],
    ["a purchase", tick],
  ])(
    "a typed good opens in full after %s and a need that shrank, and closes when removed",
    (_, settle) => {
      const line = after(
        after(settle(lineFor(400, "g")), [300, "g"]),
        [300, "g"],
        [100, "g", TYPED]
      )
      expect(shown(line)).toMatch(/^open 100 g/)
      expect(after(line, [300, "g"]).status).not.toBe("open")
    }
  )

  test("a good without an amount reopens its line, and a recipe's pinch does not", () => {
    const milk = tick(lineFor(2, "l", TYPED))
    expect(shown(after(milk, [2, "l", TYPED], [null, null, TYPED]))).toBe(
      "open 2 l | 2 l already bought"
    )
    expect(after(milk, [2, "l", TYPED], [1, "splash"]).status).toBe("ticked")
  })

  test("a deleted line without an amount returns when another recipe needs it", () => {
    const deleted = withDeleted(lineFor(null, null), true)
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
    (product) => rebuild([], [[1, null]], { product }).lines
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
    "Äpfel",
    "kale",
    "rolls",
    "butter",
    "Yoghurt",
    "tea",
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
