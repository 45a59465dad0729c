import { setTicked, setUnavailable } from "@/api/trip/line-service"
import {
  buildList,
  checkListIsStale,
  finishShopping,
} from "@/api/trip/list-service"
import { loadPlan, repeatLastPlan } from "@/api/trip/plan-service"
import { getTrip } from "@/api/trip/trip-state"
import { dumpDatabase, install, ok, restart } from "@/testing/install"
import { rowText, sized } from "@/testing/lines"
import {
  item,
  lineOf,
  linesOf,
  productNamed,
  seedGoods,
  seedRecipe,
} from "@/testing/seed"
import { conversionFactor } from "@/utils/amounts/units"
import { getCatalog } from "../catalog-state"
import { saveEquivalent, saveProduct } from "../product-service"
import { deleteUnit, saveUnit, turnUnitIntoSynonym } from "../unit-service"

beforeEach(() => install())

const unit = (name, baseUnitId = null, factorToBase: unknown = 1) => ({
  name,
  baseUnitId,
  factorToBase,
})

test("l as a synonym of ml converts the list, the default unit and its synonyms", async () => {
  await ok(
    saveProduct({ name: "milk", categoryId: "dairy", defaultUnitId: "l" })
  )
  await seedGoods(item(1.5, "l", "milk"))
  await ok(buildList())
  await ok(turnUnitIntoSynonym("l", "ml", 1000))
  expect(lineOf("milk")).toMatchObject({ requiredQty: 1500, unitId: "ml" })
  expect(productNamed("milk").defaultUnitId).toBe("ml")
  for (const text of ["l", "litre"]) {
    const synonym = getCatalog().unitSynonyms.byKey.get(text)
    expect(synonym).toMatchObject({ unitId: "ml", factor: 1000 })
  }
  expect(await ok(checkListIsStale())).toBe(false)
})

test("a root can become a synonym of its own grandchild", async () => {
  const sack = await ok(saveUnit(unit("sack", "kg", 25)))
  await ok(turnUnitIntoSynonym("g", sack.id, 0.00004))
  await restart()
  const { units } = getCatalog()
  expect(units.byId.get(sack.id).baseUnitId).toBeNull()
  expect(conversionFactor(sack.id, "kg", units)).toBeCloseTo(25)
  expect(conversionFactor("lb", "oz", units)).toBeCloseTo(16)
})

test("a unit that joins a family joins its lines", async () => {
  await seedGoods(item(100, "g", "beans"), item(2, "can", "beans"))
  await ok(buildList())
  await ok(setUnavailable(linesOf("beans")[1].id, true))
  await ok(turnUnitIntoSynonym("can", "g", 400))
  expect(linesOf("beans")).toMatchObject([
    { requiredQty: 900, unitId: "g", status: "unavailable" },
  ])
})

test.each([
  ["worth", 4, "ticked"],
  ["number", 2, "ticked"],
])(
  "a new factor can keep a saved amount's %s",
  async (keeping, quantity, status) => {
    await seedGoods(item(2, "kg", "flour"))
    await ok(buildList())
    await ok(setTicked(lineOf("flour").id, true))
    await ok(saveUnit(unit("kg", "g", 500), "kg", keeping))
    expect(lineOf("flour")).toMatchObject({
      requiredQty: quantity,
      boughtQty: quantity,
      status,
    })
    expect(await ok(checkListIsStale())).toBe(false)
  }
)

test("stated sizes and equivalents follow a unit that becomes a synonym", async () => {
  await seedGoods(
    { ...item(2, "bottle", "squash"), ...sized("bottle", 1.5, "l") },
    { ...item(2, "can", "beans"), ...sized("can", 250, "g") }
  )
  await ok(
    saveEquivalent(productNamed("squash").id, {
      unitId: "jar",
      quantity: 2,
      inUnitId: "l",
    })
  )
  await ok(buildList())
  expect((await deleteUnit("l")).problem.message).toMatch(
    /the plan.*the product “squash”/
  )
  await ok(turnUnitIntoSynonym("l", "ml", 1000))
  await ok(turnUnitIntoSynonym("can", "g", 400))
  expect(rowText(lineOf("squash"))).toBe("2 bottles | 1500 ml each")
  expect(rowText(lineOf("beans"))).toBe("500 g")
  expect(productNamed("squash").equivalents).toEqual([
    { unitId: "jar", quantity: 2000, inUnitId: "ml" },
  ])
})

test.each([
  [
    "a cycle",
    () => saveUnit(unit("g", "kg", 0.001), "g"),
    /define g by itself/,
  ],
  ["its own base", () => saveUnit(unit("kg", "kg", 1), "kg"), /by itself/],
  ["a factor of 0", () => saveUnit(unit("sack", "kg", 0)), /above 0/],
  ["a negative factor", () => saveUnit(unit("sack", "kg", "-2")), /above 0/],
  [
    "a factor with two readings",
    () => saveUnit(unit("tonne", "kg", "1,000")),
    /could be 1000 or 1\./,
  ],
  ["a unit's name", () => saveUnit(unit(" KG ")), /already a unit\./],
  ["a synonym's text", () => saveUnit(unit("Litre")), /already a unit synonym/],
  ["another size", () => turnUnitIntoSynonym("l", "ml", 500), /1 l = 1000 ml/],
  ["a density", () => turnUnitIntoSynonym("cup", "g", 120), /converts to/],
  ["itself", () => turnUnitIntoSynonym("can", "can", 1), /another unit/],
  [
    "a product's name",
    () => turnUnitIntoSynonym("roll", "piece", 1),
    /already a product/,
  ],
  ["a huge amount", () => turnUnitIntoSynonym("kg", "mg", 1e6), /too large/],
  [
    "another family",
    () => saveUnit(unit("kg", "ml", 900), "kg"),
    /used by the recipe “Bread”, so it can't become another kind/,
  ],
  [
    "a root in another family",
    () => saveUnit(unit("ml", "g", 1), "ml"),
    /another kind/,
  ],
  ["deleting a base", () => deleteUnit("g"), /used by 4 units/],
  [
    "deleting one in use",
    () => deleteUnit("kg"),
    /“kg” is used by the recipe “Bread”\./,
  ],
])("refuses %s and changes nothing", async (_, action, message) => {
  await seedRecipe("Bread", 4, [item(2, "kg", "flour"), item(1, null, "roll")])
  const before = await dumpDatabase()
  expect((await action()).problem.message).toMatch(message)
  expect(await dumpDatabase()).toEqual(before)
})

test("a finished plan never blocks a deletion, and repeats no wrong amount", async () => {
  await seedGoods(
    item(1, null, "beans"),
    item(2, "can", "beans"),
    item(3, "dl", "beans")
  )
  await ok(buildList())
  expect((await deleteUnit("can")).problem.message).toMatch(
    /the plan and the shopping list/
  )
  await ok(finishShopping(getTrip().plan.id, []))
  await ok(deleteUnit("can"))
  await ok(deleteUnit("dl"))
  await ok(repeatLastPlan())
  expect((await ok(loadPlan())).items).toMatchObject([
    { quantity: 300, unitId: "ml" },
    { quantity: null, unitId: null, note: "2 cans" },
    { quantity: 1, unitId: null },
  ])
})
