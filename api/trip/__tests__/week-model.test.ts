// Random weeks of shopping, run on the real services beside a reference that
// keeps plain totals in grams, millilitres and pieces.
import * as fc from "fast-check"
import { install, ok, restart } from "@/testing/install"
import { item, productNamed, seedGoods, seedRecipe } from "@/testing/seed"
import { toBuy } from "@/utils/list/line"
import {
  setCleared,
  setDeleted,
  setStock,
  setTicked,
  setUnavailable,
} from "../line-service"
import { buildList, checkListIsStale, finishShopping } from "../list-service"
import {
  loadPlan,
  planRecipe,
  removeFromPlan,
  setServings,
} from "../plan-service"
import { getTrip } from "../trip-state"

const SIZE = { g: 1, kg: 1000, ml: 1, l: 1000, tbsp: 15, null: 1 }
const FAMILY = {
  g: "mass",
  kg: "mass",
  ml: "volume",
  l: "volume",
  tbsp: "volume",
  null: "count",
}
const RECIPES = [
  {
    servings: 3,
    items: [
      [300, "g", "pasta"],
      [2, null, "eggs"],
      [null, null, "basil"],
      [2, "tbsp", "oil"],
    ],
  },
  {
    servings: 4,
    items: [
      [0.5, "kg", "pasta"],
      [0.25, "l", "oil"],
      [250, "g", "carrots"],
      [null, null, "basil"],
    ],
  },
  {
    servings: 2,
    items: [
      [3, null, "carrots"],
      [1, null, "eggs"],
      [50, "ml", "oil"],
    ],
  },
]
const GOODS = [
  [0.2, "kg", "pasta"],
  [6, null, "eggs"],
  [500, "g", "coffee"],
  [1, "l", "oil"],
]

const keyOf = (name, quantity, unitId) =>
  `${name} ${quantity === null ? "some" : FAMILY[unitId]}`
const clean = (n) => (n < 1e-6 ? 0 : n)

class Reference {
  entries = []
  lines = new Map()

  left = (line) => clean(line.need - line.stock - line.bought)

  status(line) {
    if (line.isDeleted) return "removed"
    if (this.left(line) > 0) return line.isUnavailable ? "unavailable" : "open"
    return line.bought > 0 ? "ticked" : "removed"
  }

  build() {
    const needs = new Map()
    for (const { items, scale } of this.entries) {
      for (const [quantity, unitId, name] of items) {
        const key = keyOf(name, quantity, unitId)
        needs.set(
          key,
          quantity === null
            ? 1
            : (needs.get(key) ?? 0) + quantity * SIZE[unitId] * scale
        )
      }
    }
    for (const key of new Set([...needs.keys(), ...this.lines.keys()])) {
      const line = this.lines.get(key) ?? {
        need: 0,
        stock: 0,
        bought: 0,
        last: 0,
      }
      const need = needs.get(key) ?? 0
      if (need > 0 && Math.abs(need - line.need) > 1e-6) line.isDeleted = false
      this.lines.set(key, Object.assign(line, { need }))
    }
  }

  /** Unavailable and Cleared last only as long as what they describe. */
  settle() {
    for (const line of this.lines.values()) {
      line.isUnavailable &&= this.status(line) === "unavailable"
      line.isCleared &&= this.status(line) === "ticked"
    }
  }
}

let recipeIds
let names

const realLines = () =>
  new Map(
    [...getTrip().lines.values()].map((line) => [
      keyOf(names.get(line.productId), line.requiredQty, line.unitId),
      line,
    ])
  )

const entryAt = async (model, n) => {
  const at = n % model.entries.length
  return [at, (await ok(loadPlan())).items.reverse()[at]]
}

/** A step on the nth line, if there is one. */
const onLine = (step) => async (model, n, amount) => {
  const [key, line] = [...realLines()].sort()[n % getTrip().lines.size] ?? []
  if (line) await step(model, model.lines.get(key), line, key, amount)
}

const STEPS = {
  async planRecipe(model, n, servings) {
    const at = n % RECIPES.length
    await ok(planRecipe(recipeIds[at], servings))
    model.entries.push({
      ...RECIPES[at],
      scale: servings / RECIPES[at].servings,
    })
  },
  async planGood(model, n) {
    const good = GOODS[n % GOODS.length]
    await seedGoods(item(...good))
    model.entries.push({ items: [good], scale: 1 })
  },
  async changeServings(model, n, servings) {
    const [at, entry] = await entryAt(model, n)
    if (entry?.kind !== "recipe") return
    await ok(setServings(entry.id, servings))
    model.entries[at].scale = servings / model.entries[at].servings
  },
  async unplan(model, n) {
    const [at, entry] = await entryAt(model, n)
    if (!entry) return
    await ok(removeFromPlan(entry.id))
    model.entries.splice(at, 1)
  },
  async build(model) {
    await ok(buildList())
    model.build()
    expect(await ok(checkListIsStale())).toBe(false)
  },
  stock: onLine(async (model, expected, line, key, amount) => {
    if (key.endsWith("some")) return
    // Never close to the need, where typing what is shown would mean all of it.
    const stock = key.endsWith("count")
      ? amount - 1
      : expected.need * [0, 0.4, 1, 1.5][amount % 4]
    await ok(setStock(line.id, stock / SIZE[line.unitId]))
    expected.stock = stock
  }),
  tick: onLine(async (model, expected, line, key) => {
    await ok(setTicked(line.id, true))
    if (expected.isDeleted || model.left(expected) === 0) return
    expected.last = key.endsWith("count")
      ? Math.ceil(model.left(expected) - 1e-6)
      : model.left(expected)
    expected.bought += expected.last
  }),
  untick: onLine(async (model, expected, line) => {
    await ok(setTicked(line.id, false))
    if (model.status(expected) === "ticked")
      expected.last = expected.bought = clean(expected.bought - expected.last)
  }),
  soldOut: onLine(async (model, expected, line) => {
    await ok(setUnavailable(line.id, true))
    expected.isUnavailable = true
  }),
  remove: onLine(async (model, expected, line, key) => {
    if (key.endsWith("some") || expected.need === 0) return
    await ok(setDeleted(line.id, true))
    expected.isDeleted = true
  }),
  async clear(model) {
    await ok(setCleared([...getTrip().lines.keys()], true))
    for (const line of model.lines.values()) line.isCleared = true
  },
}

const summary = (status, left, bought, isCleared) =>
  status === "removed"
    ? undefined
    : [status, left.toFixed(3), bought.toFixed(3), !!isCleared].join()

function expectAgreement(model) {
  const actual = [...realLines()].map(([key, line]) => [
    key,
    summary(
      line.status,
      toBuy(line) * SIZE[line.unitId] + 1e-7,
      line.boughtQty * SIZE[line.unitId] + 1e-7,
      line.isCleared
    ),
  ])
  const expected = [...model.lines].map(([key, line]) => [
    key,
    summary(
      model.status(line),
      model.left(line) + 1e-7,
      line.bought + 1e-7,
      line.isCleared
    ),
  ])
  expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected))
}

test("no need is ever lost or bought twice, over 1,000 random weeks", async () => {
  await install()
  recipeIds = []
  for (const [n, { servings, items }] of RECIPES.entries()) {
    recipeIds.push(
      (
        await seedRecipe(
          `Recipe ${n}`,
          servings,
          items.map((one) => item(...one))
        )
      ).id
    )
  }
  await seedGoods(item(500, "g", "coffee"))
  names = new Map(
    ["pasta", "eggs", "basil", "oil", "carrots", "coffee"].map((name) => [
      productNamed(name).id,
      name,
    ])
  )

  const step = fc.tuple(
    fc.constantFrom(
      ...Object.keys(STEPS),
      "planRecipe",
      "build",
      "build",
      "tick",
      "tick"
    ),
    fc.nat(20),
    fc.integer({ min: 1, max: 8 })
  )
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 24 }),
      async (steps) => {
        await ok(finishShopping(getTrip().plan.id, []))
        const model = new Reference()
        for (const [name, n, amount] of [...steps, ["build"]]) {
          await STEPS[name](model, n, amount)
          model.settle()
          expectAgreement(model)
        }
      }
    ),
    { numRuns: 1000 }
  )

  const inMemory = getTrip()
  await restart()
  expect(getTrip()).toEqual(inMemory)
})
