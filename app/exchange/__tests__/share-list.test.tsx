import { screen } from "@testing-library/react-native"
import { File, disk } from "expo-file-system"
import { printJobs } from "expo-print"
import { sharedFiles } from "expo-sharing"
import { Share } from "react-native"
import { exportList } from "@/api/exchange/list-export"
import { setStock, setTicked, setUnavailable } from "@/api/trip/line-service"
import { buildList } from "@/api/trip/list-service"
import { addGoodsToList } from "@/api/trip/plan-entries"
import { planRecipe } from "@/api/trip/plan-service"
import { createStore, setShelfOrder } from "@/api/trip/store-service"
import { newDevice, RECEIVED } from "@/testing/exchange"
import { dumpDatabase, failWrite, ok } from "@/testing/install"
import { goTo, namesOf, openApp, openTab, see, tap } from "@/testing/screens"
import { item, lineOf, seedGoods, seedRecipe } from "@/testing/seed"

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
  await ok(setStock(lineOf("eggs").id, "2"))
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
  expect(printJobs.at(-1).html).toContain("Pens&amp;notes")
})

test("the text holds what is still to buy, then what is unavailable", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({})
  await shopAWhile()
  await pressOnList("Share")
  await tap("Share as text")
  expect(share.mock.lastCall[0].message).toBe(
    "Shopping list\n\nProduce\n- Basil (fresh)\n\nDairy\n- Eggs: 4\n- Milk: 1 l\n\nUnavailable\n- <b>apples</b>: 3"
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
    await tap("Add to list")
    await see(/^Couldn't save/)
    expect(await dumpDatabase()).toEqual(before)
  }
  await tap("Add to list")
  await see("Added the list")
  expect(namesOf("checkbox")).toEqual([
    "<b>apples</b>, 3",
    "Basil, fresh",
    "Bread, 1 loaf",
    "Milk, 1 l",
    "Eggs, 6",
  ])
  expect(lineOf("bread").status).toBe("ticked")
})

test("a list without conflicts opens straight on the List, and can be undone", async () => {
  const { json } = await exportList()
  await newDevice()
  disk.put(RECEIVED, json)
  const before = await dumpDatabase()
  await openApp()
  await goTo("CookbookImport", { uri: RECEIVED })
  await see("0 of 5")
  await tap("Undo")
  await see("No list yet")
  expect(await dumpDatabase()).toEqual(before)
})

test("printing while Update list is showing gives the current needs", async () => {
  await ok(
    planRecipe((await seedRecipe("Flan", 2, [item(4, null, "eggs")])).id)
  )
  await pressOnList("Print")
  expect(printJobs.at(-1).html).toContain("<b>10</b>")
})

test("a finished list says so, and prints nothing", async () => {
  for (const name of ["bread", "milk", "eggs", "<b>apples</b>", "basil"])
    await ok(setTicked(lineOf(name).id, true))
  printJobs.length = 0
  await pressOnList("Print")
  await see("There is nothing left to buy.")
  expect(printJobs).toEqual([])
})
