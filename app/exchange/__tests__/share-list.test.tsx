import { screen } from "@testing-library/react-native"
import { File, disk } from "expo-file-system"
import { printJobs } from "expo-print"
import { sharedFiles } from "expo-sharing"
import { Share } from "react-native"
import { setStock, setTicked, setUnavailable } from "@/api/trip/line-service"
import { addGoodsToList, buildList } from "@/api/trip/list-service"
import { loadPlan } from "@/api/trip/plan-service"
import { createStore, setShelfOrder } from "@/api/trip/store-service"
import { newDevice, RECEIVED } from "@/testing/exchange"
import { dumpDatabase, failWrite, ok } from "@/testing/install"
import { goTo, openApp, openTab, perform, see, tap } from "@/testing/screens"
import { item, lineOf, productNamed, seedGoods } from "@/testing/seed"

beforeEach(async () => {
  await newDevice()
  const store = await ok(createStore("Corner shop"))
  await ok(setShelfOrder(store.id, ["produce", "dairy", "bakery"]))
  await seedGoods(
    item(1, "loaf", "bread", "bakery"),
    item(1, "l", "milk", "dairy"),
    item(6, null, "eggs", "dairy"),
    item(3, null, "<b>apples</b>", "produce"),
    item(null, null, "basil", "produce", "fresh")
  )
  await ok(buildList())
})
afterEach(() => jest.restoreAllMocks())

async function pressOnList(button: "Print" | "Share") {
  await openApp()
  await openTab("List")
  await tap(button)
}

async function shopAWhile() {
  await ok(setStock(lineOf("eggs").id, 2))
  await ok(setTicked(lineOf("bread").id, true))
  await ok(setUnavailable(lineOf("<b>apples</b>").id, true))
}

test("acceptance 10: five lines print under their headings, in shelf order", async () => {
  await pressOnList("Print")
  const { html } = printJobs.at(-1)
  const headings = [...html.matchAll(/<h2>(.*?)<\/h2>/g)].map(
    ([, text]) => text
  )
  expect(headings).toEqual(["Produce", "Dairy", "Bakery"])
  expect(html.match(/<li>/g)).toHaveLength(5)
  expect(html).toContain("&lt;b&gt;apples&lt;/b&gt;")
})

test("an ampersand prints as it was typed", async () => {
  await ok(addGoodsToList([item(1, null, "pens&notes")]))
  await pressOnList("Print")
  expect(printJobs.at(-1).html).toContain("pens&amp;notes")
})

test("the text holds what is still to buy, then what is unavailable", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({})
  await shopAWhile()
  await pressOnList("Share")
  await tap("Share as text")
  expect(share.mock.lastCall[0].message).toBe(
    "Shopping list\n\nProduce\n- basil (fresh)\n\nDairy\n- eggs: 4\n- milk: 1 l\n\nUnavailable\n- <b>apples</b>: 3"
  )
})

test("a list file joins another device's plan, all of it or none", async () => {
  await shopAWhile()
  await pressOnList("Share")
  await tap("Share as file")
  const json = await new File(sharedFiles.at(-1).url).text()
  screen.unmount()

  await newDevice()
  await seedGoods(item(2, null, "eggs", "baking"))
  disk.put(RECEIVED, json)
  await openApp()
  await goTo("CookbookImport", { uri: RECEIVED })
  await see("Keep the original · Baking")
  const before = await dumpDatabase()
  for (const nth of [1, 2, 3]) {
    failWrite(nth)
    await tap("Add to plan")
    await see(/^Couldn't save/)
    expect(await dumpDatabase()).toEqual(before)
  }
  await tap("Add to plan")
  await see("Put 4 lines on the plan")
  expect((await ok(loadPlan())).items).toHaveLength(5)
  await perform(buildList)
  expect([lineOf("eggs").requiredQty, productNamed("bread")]).toEqual([
    6,
    undefined,
  ])
})

test("a finished list says so, and prints nothing", async () => {
  for (const name of ["bread", "milk", "eggs", "<b>apples</b>", "basil"])
    await ok(setTicked(lineOf(name).id, true))
  printJobs.length = 0
  await pressOnList("Print")
  await see("There is nothing left to buy.")
  expect(printJobs).toEqual([])
})
