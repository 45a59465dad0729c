import { readFileSync } from "node:fs"
import { databaseFile, interceptStatements } from "expo-sqlite"
import {
  mergeProducts,
  removeEquivalent,
  saveEquivalent,
} from "@/api/catalog/product-service"
import { saveUnit } from "@/api/catalog/unit-service"
import { setCombining } from "@/api/trip/combine-service"
import * as lines from "@/api/trip/line-service"
import * as list from "@/api/trip/list-service"
import { addGoodsToList, addGoodsToPlan } from "@/api/trip/plan-entries"
import * as plan from "@/api/trip/plan-service"
import { setRunningLow, setStaples } from "@/api/trip/staple-service"
import { getTrip } from "@/api/trip/trip-state"
import { transact } from "@/database/connection"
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
  productNamed,
  seedGoods,
  seedRecipe,
} from "@/testing/seed"
import { relaunch } from "../launch"

const idOf = (name) => productNamed(name).id

const ACTIONS = {
  planRecipe: ({ recipe }) => plan.planRecipe(recipe.id),
  addGoodsToPlan: () => addGoodsToPlan([item(1, "l", "juice")]),
  setServings: ({ entries }) => plan.setServings(entries.at(-1).id, 9),
  editGood: ({ entries }) =>
    plan.editGood(entries[0].id, { quantity: 2, unitId: null, note: "" }),
  removeFromPlan: ({ entries }) => plan.removeFromPlan(entries[0].id),
  buildList: () => list.buildList(),
  addGoodsToList: () => addGoodsToList([item(1, "l", "juice")]),
  finishShopping: () =>
    list.finishShopping(getTrip().plan.id, [lineOf("rice").id]),
  setTicked: () => lines.setTicked(lineOf("rice").id, true),
  setStock: () => lines.setStock(lineOf("rice").id, "50"),
  setOwnQuantity: () => lines.setOwnQuantity(lineOf("rice").id, "1 kg"),
  setCombining: () => setCombining(true),
  setStaples: () => setStaples([[idOf("rice"), true]]),
  setRunningLow: () => setRunningLow(idOf("rice"), true),
  saveEquivalent: () =>
    saveEquivalent(idOf("rice"), {
      unitId: "cup",
      quantity: 190,
      inUnitId: "g",
    }),
  removeEquivalent: () => removeEquivalent(idOf("rice"), "cup"),
  mergeProducts: () => mergeProducts([[idOf("rice"), idOf("lemon")]]),
  redefineUnit: () =>
    saveUnit({ name: "kg", baseUnitId: "g", factorToBase: 500 }, "kg"),
  setUnavailable: () => lines.setUnavailable(lineOf("rice").id, true),
  setDeleted: () => lines.setDeleted(lineOf("rice").id, true),
}

test.each(Object.keys(ACTIONS))(
  "%s changes nothing, and says so, whichever write fails",
  async (name) => {
    await install()
    const recipe = await seedRecipe("Pilaf", 2, [item(200, "g", "rice")])
    await ok(plan.planRecipe(recipe.id))
    await ok(list.buildList())
    await ok(plan.planRecipe(recipe.id))
    await seedGoods(item(1, null, "lemon"))
    const context = { recipe, entries: (await ok(plan.loadPlan())).items }
    const before = [await dumpDatabase(), getTrip()]
    let nth = 1
    for (; ; nth++) {
      const hasFailed = failWrite(nth)
      const result = await ACTIONS[name](context)
      if (!hasFailed()) break
      expect(result.problem.message).toMatch(/Couldn't save/)
      expect([await dumpDatabase(), getTrip()]).toEqual(before)
    }
    expect(nth).toBeGreaterThan(1)
  }
)

test("a database from a newer app gets a message and is left untouched", async () => {
  await install()
  await transact((tx) => tx.exec("PRAGMA user_version = 999"))
  const before = Buffer.from(databaseFile.read())
  expect((await relaunch()).problem.message).toMatch(/newer version/)
  expect(before.equals(databaseFile.read())).toBe(true)
})

test("a database that will not open gets a message and is not reset", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => undefined)
  const statements = []
  databaseFile.replace(new Uint8Array(4096).fill(120))
  interceptStatements((sql) => statements.push(sql))
  expect((await relaunch()).problem.message).toMatch(/couldn't be opened/)
  expect(statements).toEqual(["PRAGMA user_version"])
})

test("a database of release 1.0 opens whole", async () => {
  await install(new Uint8Array(readFileSync("testing/fixtures/database-v1.db")))
  const rows = JSON.parse(
    readFileSync("testing/fixtures/database-v1.json", "utf8")
  )
  const withNeeds = ({ listLines, ...tables }) => ({
    ...tables,
    listLines: listLines.map((line) => ({
      ...line,
      needs: JSON.parse(line.needs),
    })),
  })
  expect(withNeeds(await dumpDatabase())).toMatchObject(withNeeds(rows))
  expect(lineOf("rice")).toMatchObject({
    requiredQty: 400,
    stockQty: 100,
    boughtQty: 300,
    status: "ticked",
  })
  expect(lineOf("coffee").status).toBe("unavailable")
  expect(getTrip().reminders.size).toBe(1)
  expect(await ok(list.checkListIsStale())).toBe(false)
  await ok(list.buildList())
  expect([lineOf("rice").status, lineOf("coffee").status]).toEqual([
    "ticked",
    "unavailable",
  ])
})

test("numbers and text come back from the database exactly as they were saved", async () => {
  await install()
  const goods = [1 / 3, 0.1 + 0.2, 1e-7, 1e6].map((quantity, n) => ({
    ...item(quantity, "g", "rice"),
    note: ['["a"]', "null", `'"\\ 🍚`, "12"][n],
  }))
  await seedGoods(...goods)
  await restart()
  expect(
    (await ok(plan.loadPlan())).items.sort((a, b) => a.position - b.position)
  ).toMatchObject(goods.map(({ quantity, note }) => ({ quantity, note })))
})
