import AsyncStorage from "@react-native-async-storage/async-storage"
import * as fc from "fast-check"
import { change } from "@/api/common/actions"
import { setDeleted, setStock, setTicked } from "@/api/trip/line-service"
import {
  buildList,
  checkListIsStale,
  finishShopping,
} from "@/api/trip/list-service"
import { loadPlan, planRecipe, repeatLastPlan } from "@/api/trip/plan-service"
import {
  chooseStore,
  createStore,
  deleteStore,
  getActiveStore,
  preferStore,
  renameStore,
  setShelfOrder,
} from "@/api/trip/store-service"
import { getTrip } from "@/api/trip/trip-state"
import { reminderTable } from "@/database/tables"
import {
  dumpDatabase,
  failWrite,
  install,
  ok,
  restart,
} from "@/testing/install"
import {
  item,
  lineOf,
  linesOf,
  productNamed,
  seedGoods,
  seedRecipe,
} from "@/testing/seed"
import { toBuy } from "@/utils/list/line"
import { getCatalog } from "../catalog-state"
import { deleteCategory, saveCategory } from "../category-service"
import {
  deleteProduct,
  moveProduct,
  replaceProduct,
  saveProduct,
} from "../product-service"
import {
  deleteProductSynonym,
  deleteUnitSynonym,
  saveProductSynonym,
  saveUnitSynonym,
} from "../synonym-service"
import { deleteUnit, saveUnit, turnUnitIntoSynonym } from "../unit-service"

beforeEach(() => install())

const idOf = (name) => productNamed(name).id
const product = (name, defaultUnitId = null) => ({
  name,
  categoryId: "dairy",
  defaultUnitId,
})
const storeIds = () => [...getTrip().stores.keys()]

const remind = (name, status) =>
  ok(
    change((tx) =>
      reminderTable.save(tx, [
        {
          id: name,
          planId: getTrip().plan.id,
          productId: idOf(name),
          quantity: 2,
          unitId: "l",
          size: null,
          note: "",
          lineId: null,
          heldQty: 2,
          isResting: false,
          dueAt: 1,
          notificationId: "",
          status,
          awaitsAnswer: false,
        },
      ])
    )
  )

async function seedKitchen() {
  const soup = await seedRecipe("Soup", 2, [item(1, "l", "broth")])
  await ok(planRecipe(soup.id))
  await seedGoods(item(500, "ml", "stock"))
  await ok(buildList())
  await ok(saveProduct(product("quark")))
  await ok(saveProductSynonym({ text: "bouillon", productId: idOf("broth") }))
  await ok(saveProductSynonym({ text: "Topfen", productId: idOf("quark") }))
  await remind("broth", "scheduled")
  await ok(createStore("Market"))
  await ok(createStore("Corner shop"))
}

test("a replacement takes over ingredients, lines, reminders and synonyms", async () => {
  await seedKitchen()
  await ok(setTicked(lineOf("broth").id, true))
  await ok(setStock(lineOf("stock").id, "200"))
  await remind("broth", "scheduled")
  expect((await deleteProduct(idOf("broth"))).problem.message).toMatch(/in use/)
  await ok(replaceProduct(idOf("broth"), idOf("stock")))
  await restart()
  const productId = idOf("stock")
  expect(productNamed("broth")).toBeUndefined()
  expect(linesOf("stock")).toMatchObject([
    { unitId: "ml", requiredQty: 1500, stockQty: 200, boughtQty: 1000 },
  ])
  expect(getTrip().reminders.get("broth")).toMatchObject({ productId })
  expect(getCatalog().productSynonyms.byKey.get("bouillon")).toMatchObject({
    productId,
  })
  expect((await dumpDatabase()).ingredients).toMatchObject([{ productId }])
})

test("a reminder's amount is converted with its unit", async () => {
  await seedKitchen()
  await ok(turnUnitIntoSynonym("l", "ml", 1000))
  expect(getTrip().reminders.get("broth")).toMatchObject({
    quantity: 2000,
    unitId: "ml",
  })
})

test("history never blocks deleting a product", async () => {
  await seedGoods(item(1, "l", "juice"), item(2, null, "limes"))
  await ok(buildList())
  await remind("juice", "cancelled")
  await ok(finishShopping(getTrip().plan.id, []))
  await ok(deleteProduct(idOf("juice")))
  await ok(repeatLastPlan())
  expect((await ok(loadPlan())).items).toMatchObject([
    { productId: idOf("limes"), quantity: 2 },
  ])
})

test("a deleted category leaves every store's order", async () => {
  await seedKitchen()
  await ok(deleteCategory("bakery"))
  const orders = [...getTrip().stores.values()].map((one) => one.categoryOrder)
  expect(orders.map((order) => order.includes("bakery"))).toEqual([
    false,
    false,
  ])
})

test.each([
  [() => saveProduct(product(" QUARK ")), /already a product\./],
  [() => saveProduct(product("topfen")), /already a product synonym/],
  [() => saveProduct(product("litre")), /already a unit synonym/],
  [() => saveProduct(product(" ")), /Enter a name/],
  [
    () => saveProductSynonym({ text: "Stock", productId: idOf("quark") }),
    /already a product\./,
  ],
  [
    () => saveProductSynonym({ text: "kg", productId: idOf("quark") }),
    /already a unit\./,
  ],
  [
    () => saveUnitSynonym({ text: "quark", unitId: "g", factor: 1 }),
    /already a product\./,
  ],
  [() => saveUnitSynonym({ text: "Pfund", unitId: "g", factor: 0 }), /above 0/],
  [() => saveCategory("dairy"), /“Dairy” already exists/],
  [() => deleteCategory("dairy"), /holds the product “quark”/],
  [() => replaceProduct(idOf("broth"), idOf("broth")), /different product/],
  [() => createStore("market"), /“Market” already exists/],
])("refusal %# changes nothing", async (action, message) => {
  await seedKitchen()
  const before = await dumpDatabase()
  expect((await action()).problem.message).toMatch(message)
  expect(await dumpDatabase()).toEqual(before)
})

test.each(
  Object.entries({
    saveProduct: () => saveProduct(product("broth", "ml"), idOf("broth")),
    moveProduct: () => moveProduct(idOf("broth"), "dairy"),
    deleteProduct: () => deleteProduct(idOf("quark")),
    replaceProduct: () => replaceProduct(idOf("broth"), idOf("stock")),
    saveCategory: () => saveCategory("Deli"),
    deleteCategory: () => deleteCategory("bakery"),
    saveUnit: () =>
      saveUnit({ name: "sack", baseUnitId: "kg", factorToBase: 25 }),
    deleteUnit: () => deleteUnit("can"),
    turnUnitIntoSynonym: () => turnUnitIntoSynonym("l", "ml", 1000),
    saveProductSynonym: () =>
      saveProductSynonym({ text: "curd", productId: idOf("quark") }),
    saveUnitSynonym: () =>
      saveUnitSynonym({ text: "Pfund", unitId: "g", factor: 500 }),
    deleteProductSynonym: () =>
      deleteProductSynonym(getCatalog().productSynonyms.byKey.get("topfen").id),
    deleteUnitSynonym: () => deleteUnitSynonym("synonym:tin"),
    createStore: () => createStore("Co-op"),
    renameStore: () => renameStore(storeIds()[0], "Co-op"),
    setShelfOrder: () => setShelfOrder(storeIds()[0], ["dairy"]),
    preferStore: () => preferStore(storeIds()[1]),
    deleteStore: () => deleteStore(storeIds()[0]),
  })
)("%s leaves all as it was whichever write fails", async (_, action) => {
  await seedKitchen()
  const before = [await dumpDatabase(), getCatalog(), getTrip()]
  let failures = 0
  for (;;) {
    const hasFailed = failWrite(failures + 1)
    const result = await action()
    expect(result.ok).toBe(!hasFailed())
    if (result.ok) break
    failures++
    expect([await dumpDatabase(), getCatalog(), getTrip()]).toEqual(before)
  }
  expect(failures).toBeGreaterThan(0)
})

test("a choice of store that cannot be saved is not made", async () => {
  await seedKitchen()
  jest.spyOn(console, "warn").mockImplementation()
  jest.spyOn(AsyncStorage, "setItem").mockRejectedValueOnce(new Error("full"))
  expect((await chooseStore(storeIds()[1])).ok).toBe(false)
  expect(getActiveStore().name).toBe("Market")
})

describe("the total to buy", () => {
  // Sizes are given here, so that the sum does not rest on the catalog under test.
  const GRAMS = { g: 1, kg: 1000, oz: 28.349523125, can: 400 }
  const NAMES = ["rice", "barley"]
  const unitIds = fc.constantFrom(...Object.keys(GRAMS))
  const items = fc.array(
    fc
      .tuple(
        fc.integer({ min: 1, max: 40 }),
        unitIds,
        fc.constantFrom(...NAMES)
      )
      .map((args) => item(...args)),
    { minLength: 1, maxLength: 5 }
  )
  const actions = fc.array(fc.constantFrom("tick", "stock", "delete", "leave"))

  const total = () =>
    [...getTrip().lines.values()]
      .filter((line) => !line.isDeleted)
      .reduce((sum, line) => sum + toBuy(line) * GRAMS[line.unitId], 0)

  async function shop(ingredients, goods, steps) {
    await install()
    await ok(planRecipe((await seedRecipe("Pilaf", 2, ingredients)).id, 6))
    await seedGoods(...goods, ...NAMES.map((name) => item(1, "g", name)))
    await ok(buildList())
    for (const [n, { id, requiredQty, unitId }] of [
      ...getTrip().lines.values(),
    ].entries()) {
      if (steps[n] === "tick") await ok(setTicked(id, true))
      if (steps[n] === "stock")
        await ok(setStock(id, `${(requiredQty / 4).toFixed(4)} ${unitId}`))
      if (steps[n] === "delete") await ok(setDeleted(id, true))
    }
  }

  const holdsThrough = (changes) =>
    fc.assert(
      fc.asyncProperty(
        items,
        items,
        actions,
        changes,
        async (ingredients, goods, steps, alter) => {
          await shop(ingredients, goods, steps)
          const before = total()
          await ok(alter())
          expect(total()).toBeCloseTo(before, 3)
          expect(await ok(checkListIsStale())).toBe(false)
        }
      ),
      { numRuns: 40 }
    )

  test("is unchanged by replacing a product", async () => {
    expect.hasAssertions()
    await holdsThrough(
      fc.constant(() => replaceProduct(idOf("rice"), idOf("barley")))
    )
  })

  test("is unchanged by turning a unit into a synonym", async () => {
    expect.hasAssertions()
    const pairs = fc
      .tuple(unitIds, unitIds)
      .filter(([from, to]) => from !== to && (to !== "can" || from === "g"))
    await holdsThrough(
      pairs.map(
        ([from, to]) =>
          () =>
            turnUnitIntoSynonym(from, to, GRAMS[from] / GRAMS[to])
      )
    )
  })
})
