// Each saving button of the tables, imports and reminders, pressed twice at once.
import { fireEvent, screen } from "@testing-library/react-native"
import { disk, File } from "expo-file-system"
import { phone } from "expo-notifications"
import { printJobs } from "expo-print"
import { sharedFiles } from "expo-sharing"
import { getCatalog } from "@/api/catalog/catalog-state"
import { setUnavailable } from "@/api/trip/line-service"
import { buildList, finishShopping } from "@/api/trip/list-service"
import { loadPlan } from "@/api/trip/plan-service"
import { markFired, remindOfLine } from "@/api/trip/reminder-service"
import { createStore, getActiveStore } from "@/api/trip/store-service"
import { getTrip } from "@/api/trip/trip-state"
import { useSheets } from "@/hooks/useSheets"
import { useTapShield } from "@/hooks/useTapShield"
import { newDevice, RECEIVED, recipesHere } from "@/testing/exchange"
import { ok } from "@/testing/install"
import {
  control,
  fill,
  goTo,
  openApp,
  openTab,
  perform,
  tap,
  pressTwice,
} from "@/testing/screens"
import {
  item,
  lineOf,
  productNamed,
  seedGoods,
  seedRecipe,
} from "@/testing/seed"

const DAY = 86_400_000

beforeEach(async () => {
  await newDevice()
  phone.reset()
})
afterEach(() => jest.restoreAllMocks())

/** It also checks that no error shows and that no sheet is left open. */
async function tapTwice(name) {
  await pressTwice(name)
  expect(useSheets.getState()).toEqual([])
}

const storeNames = () => [...getTrip().stores.values()].map(({ name }) => name)
const plannedAmounts = async () =>
  (await ok(loadPlan())).items.map((good) => good.quantity)
const lastSharedFile = () => new File(sharedFiles.at(-1).url).text()

test("stores", async () => {
  await ok(createStore("Market"))
  await openApp()
  await goTo("Stores")
  await tap("New store")
  await fill("Name", "Corner")
  await tapTwice("Save")
  await tapTwice("Use for this list")
  await tap("Back")
  await tapTwice("Prefer Corner")
  await tap("Options for Corner")
  await tap("Rename")
  await fill("Name", "Co-op")
  await tapTwice("Save")
  expect([storeNames(), getActiveStore().name]).toEqual([
    ["Market", "Co-op"],
    "Co-op",
  ])
  await tap("Options for Co-op")
  await tap("Delete")
  await tapTwice("Delete")
  expect(storeNames()).toEqual(["Market"])
})

test.each([
  ["products", "Products", "product", ["Category: Choose", "Dairy"]],
  ["categories", "Categories", "category", []],
  ["units", "Units", "unit", []],
  [
    "productSynonyms",
    "Synonyms",
    "product synonym",
    ["Product: Choose", /^egg/],
  ],
  ["unitSynonyms", "Synonyms", "unit synonym", ["Unit: Choose", "g"]],
])("adding to and deleting from %s", async (table, title, noun, taps) => {
  await seedGoods(item(1, null, "egg"))
  const before = getCatalog()[table].byId.size
  const added = () => getCatalog()[table].byId.size - before
  await openApp()
  await goTo(title)
  if (table === "unitSynonyms") await tap("Units", "radio")
  await fill(`Search ${title.toLowerCase()}`, "zork")
  await tap(`New ${noun}`)
  for (const name of taps) await tap(name)
  await tapTwice("Save")
  expect(added()).toBe(1)
  await tap(/^zork/)
  await tap("Delete")
  await tapTwice("Delete")
  expect(added()).toBe(0)
})

test("replacing a product and converting a unit", async () => {
  await seedGoods(item(1, "l", "soup"), item(500, "ml", "stock"))
  await ok(buildList())
  await openApp()
  await goTo("Products")
  await tap(/^soup/, "button")
  await tap("Delete")
  await tap("Replacement: Choose")
  await tap(/^stock/)
  await tapTwice("Replace and delete")
  await goTo("Units")
  await fill("Search units", "l")
  await tap(/^l, /)
  await tap("Turn into a synonym of…")
  await tapTwice("Convert")
  expect(productNamed("soup")).toBeUndefined()
  expect(await plannedAmounts()).toEqual([500, 1000])
})

test("printing, sharing and importing", async () => {
  await seedRecipe("Scones", 4, [item(200, "g", "flour")])
  await seedGoods(item(6, null, "eggs"))
  await ok(buildList())
  await openApp()
  await tapTwice("Print")
  await tap("Share")
  await tapTwice("Share as file")
  const list = await lastSharedFile()
  await openTab("Cookbooks")
  await tap("Options for Family")
  await tapTwice("Export and share")
  const cookbook = await lastSharedFile()
  expect([printJobs.length, sharedFiles.length]).toEqual([1, 2])
  screen.unmount()

  await newDevice()
  await openApp()
  for (const json of [list, cookbook]) {
    disk.put(RECEIVED, json)
    await goTo("CookbookImport", { uri: RECEIVED })
  }
  await tapTwice("Import")
  expect(await plannedAmounts()).toEqual([6])
  expect(await recipesHere()).toHaveLength(1)
})

describe("reminders", () => {
  const live = () => getTrip().reminders.size

  /** Coffee and tea get reminders, and their trip ends. */
  async function deferBoth() {
    for (const [at, name] of ["coffee", "tea"].entries()) {
      await ok(setUnavailable(lineOf(name).id, true))
      await ok(remindOfLine(lineOf(name).id, Date.now() + (at + 2) * DAY))
    }
    await ok(finishShopping(getTrip().plan.id, []))
  }

  beforeEach(async () => {
    await seedGoods(item(250, "g", "coffee"), item(100, "g", "tea"))
    await ok(buildList())
  })

  test("setting and removing", async () => {
    await openApp()
    for (const [button, count] of [
      ["Set reminder", 1],
      ["Remove reminder", 0],
    ]) {
      const row = await control(/^Coffee/, "checkbox")
      await perform(() => void fireEvent(row, "longPress"))
      await tapTwice(button)
      expect([live(), phone.pending.size]).toEqual([count, count])
    }
  })

  test.each([
    ["Set earlier reminder", 2],
    ["Keep the old time", 2],
    ["No reminder", 1],
  ])("answering with %s", async (button, count) => {
    await deferBoth()
    await seedGoods(item(1, "kg", "coffee"))
    await ok(buildList())
    await openApp()
    await tapTwice(button)
    expect([live(), phone.pending.size]).toEqual([count, count])
  })

  test.each([
    ["Add to plan", [250]],
    ["Dismiss", []],
  ])("%s, with a second one due", async (button, amounts) => {
    await deferBoth()
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + 4 * DAY)
    await ok(markFired())
    await openApp()
    await tapTwice(button)
    expect([live(), await plannedAmounts()]).toEqual([1, amounts])
  })

  test("cancelling shields the bin that moves under the finger", async () => {
    await deferBoth()
    await openApp()
    await tap("2 upcoming reminders")
    const bin = await control("Cancel reminder for 250 g coffee")
    const shield = jest.spyOn(useTapShield, "setState")
    await perform(() => [1, 2].forEach(() => fireEvent.press(bin)))
    expect(live()).toBe(1)
    expect(shield).toHaveBeenCalledWith(true)
  })
})
