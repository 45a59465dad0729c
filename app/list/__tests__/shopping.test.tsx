import { fireEvent, screen } from "@testing-library/react-native"
import { awakeTags } from "expo-keep-awake"
import { setAllInStock } from "@/api/trip/line-service"
import { buildList } from "@/api/trip/list-service"
import { planRecipe } from "@/api/trip/plan-service"
import * as CheckMarkModule from "@/components/CheckMark"
import { dumpDatabase, failWrite, install, ok } from "@/testing/install"
import {
  control,
  enter,
  fill,
  namesOf,
  openApp,
  openTab,
  perform,
  planGoods,
  reopenApp,
  see,
  tap,
} from "@/testing/screens"
import { item, lineOf, seedGoods, seedRecipe } from "@/testing/seed"

beforeEach(() => install())
afterEach(() => jest.restoreAllMocks())

const lines = () => namesOf("checkbox")
const ticked = () => screen.queryAllByRole("checkbox", { checked: true }).length

async function shopFor(...goods) {
  await seedGoods(...goods)
  await ok(buildList())
  await openApp()
}

test("acceptance 1: a first recipe is scaled onto the list", async () => {
  await openApp()
  await openTab("Cookbooks")
  await tap("New cookbook")
  await enter("Name", "Pasta")
  await tap("New recipe")
  await fill("Recipe name", "Spaghetti supper")
  await fill("Servings", "2")
  await fill("Add ingredients", "200 g spaghetti")
  await tap("Save")
  await tap("Add to plan")
  await tap("View plan")
  await tap("Spaghetti supper, 2 servings")
  await tap("Change servings")
  await enter("Servings", "4")
  await tap("Build list")
  await tap("Confirm and shop")
  expect(lines()).toEqual(["spaghetti, 400 g"])
})

test("a thousands mark in grams is read as one in every amount field", async () => {
  await shopFor(item(3000, "g", "flour"))
  await tap("Stock Check")
  await fill("flour at home (g)", "1,200")
  await tap("Confirm and shop")
  expect(lines()).toEqual(["flour, 1800 g"])
  await tap("Options for flour")
  await tap("Change amount")
  await enter("To buy (g)", "2.500")
  expect(lines()).toEqual(["flour, 2500 g"])
  await openTab("Plan")
  await tap("flour, 3000 g")
  await tap("Change amount")
  await enter("Quantity", "1,500")
  expect(await control("flour, 1500 g")).toBeTruthy()
})

test("acceptance 3: stock removes a line, or reduces it", async () => {
  await openApp()
  await planGoods("6 eggs")
  await tap("Build list")
  await fill("eggs at home", "6")
  await tap("Confirm and shop")
  expect(lines()).toEqual([])
  expect(await see("Nothing to buy")).toBeTruthy()

  await tap("Stock Check")
  await fill("eggs at home", "2")
  await tap("Confirm and shop")
  expect(lines()).toEqual(["eggs, 4"])
})

test("a week in which the plan changes in the store", async () => {
  await seedRecipe("Bake", 3, [
    item(300, "g", "pasta", "grains"),
    item(2, null, "eggs", "dairy"),
    item(null, null, "basil", "produce"),
  ])
  await openApp()
  await tap("Add recipe")
  await tap(/^Bake/)
  await tap("Back")
  await tap("More servings of Bake")
  await planGoods("500 g coffee")
  await tap("Build list")
  for (const need of ["400 g", "2⅔", "some", "500 g"])
    expect(await see(`Need ${need}`)).toBeTruthy()

  await fill("pasta at home (g)", "100")
  await fill("eggs at home", "6")
  await tap("Confirm and shop")
  expect(lines()).toEqual(["coffee, 500 g", "pasta, 300 g", "basil"])

  await tap(/^pasta/)
  await tap("Clear ticked")
  const coffee = await control(/^coffee/)
  await perform(() => void fireEvent(coffee, "longPress"))
  await tap("Close")

  await openTab("Plan")
  await planGoods("0.2 kg pasta")
  await tap("Build list")
  await tap("Confirm and shop")
  await reopenApp()
  expect(lines()).toEqual([
    "coffee, 500 g, Unavailable",
    "pasta, 200 g, 300 g already bought",
    "basil",
  ])

  await tap(/^pasta/)
  await tap("basil")
  expect(await see("Done, 1 unavailable")).toBeTruthy()
  await tap("Finish shopping")
  await tap("Finish and carry over 1")
  expect(await control("coffee, 500 g")).toBeTruthy()
  expect(screen.queryByText("Bake")).toBeNull()
  await tap("Build list")
  await tap("Confirm and shop")
  expect(lines()).toEqual(["coffee, 500 g"])
  expect(ticked()).toBe(0)
})

test("bad stock gets a message at its field and changes nothing", async () => {
  await shopFor(item(6, null, "eggs"))
  await tap("Stock Check")
  const before = await dumpDatabase()
  await fill("eggs at home", "-2")
  expect(await see(/Enter 0 or more/)).toBeTruthy()
  expect(await dumpDatabase()).toEqual(before)
})

test("a tick re-renders one row, and a second tap unticks", async () => {
  await shopFor(
    item(1, null, "apples"),
    item(1, null, "bread"),
    item(1, null, "cream")
  )
  const renders = jest.spyOn(CheckMarkModule, "CheckMark")
  await tap(/^bread/)
  expect(renders.mock.calls.map(([props]) => props)).toEqual([
    { isChecked: true },
  ])
  expect(lines()).toEqual(["apples, 1", "bread, 1", "cream, 1"])
  expect(await see("1 of 3")).toBeTruthy()
  await tap(/^bread/)
  expect(ticked()).toBe(0)
})

test("a tick that fails to save is said so, and not drawn", async () => {
  await shopFor(item(1, null, "apples"))
  failWrite()
  await tap(/^apples/)
  expect(await see(/Couldn't save/)).toBeTruthy()
  expect(ticked()).toBe(0)
})

test("clearing and removing can be undone", async () => {
  await shopFor(item(1, null, "apples"), item(1, null, "bread"))
  await tap("Options for bread")
  await tap("Remove from list")
  await tap("Undo")
  await tap(/^apples/)
  await tap("Clear ticked")
  expect(lines()).toEqual(["bread, 1"])
  await tap("Undo")
  await tap(/^bread/)
  expect(ticked()).toBe(2)
  expect(await see("All done")).toBeTruthy()
})

test("a line's sheet says who needs it, and changes its amount and shelf", async () => {
  const soup = await seedRecipe("Soup", 2, [
    item(100, "g", "rice", "grains", "rinsed"),
  ])
  await ok(planRecipe(soup.id, 6))
  await shopFor(item(1, "kg", "rice"))
  expect(lines()).toEqual(["rice, 1300 g, rinsed"])
  await tap("Options for rice")
  for (const text of ["Soup · rinsed", "300 g", "Added by you", "1 kg"])
    expect(await see(text)).toBeTruthy()
  await tap("Change amount")
  await enter("To buy (g)", "2000")
  await tap("Options for rice")
  await tap("Move to another shelf")
  await tap("Baking")
  expect(lines()).toEqual(["rice, 2000 g, rinsed"])
  expect(namesOf("heading")).toContain("Baking")
})

test("a stale list says so, and updates in one tap", async () => {
  await shopFor(item(1, "l", "milk"))
  expect(screen.queryByText("Update list")).toBeNull()
  await openTab("Plan")
  await planGoods("500 ml milk")
  await openTab("List")
  await tap("Update list")
  expect(lines()).toEqual(["milk, 1.5 l"])
  expect(screen.queryByText("Update list")).toBeNull()
})

test("goods typed on the list land on their shelves, once each", async () => {
  await openApp()
  await openTab("List")
  for (const good of ["2 l milk", "toilet paper", "3 lemons", "toilet paper"])
    await enter("Type a good", good)
  await fill("Type a good", "1 l milk")
  await perform(() => {
    const field = screen.getByLabelText("Type a good")
    fireEvent(field, "submitEditing")
    fireEvent(field, "submitEditing")
  })
  expect(namesOf("heading").slice(1)).toEqual(["Dairy", "Household", "Produce"])
  expect(lines()).toEqual(["milk, 3 l", "toilet paper", "lemons, 3"])
})

test("a good that was bought and cleared comes back when it is typed again", async () => {
  await shopFor(item(null, null, "bread"))
  await tap("bread")
  await tap("Clear ticked")
  await enter("Type a good", "bread")
  expect(lines()).toEqual(["bread"])
  expect(ticked()).toBe(0)
})

test("finishing offers what was planned after the last build", async () => {
  await shopFor(item(1, null, "apples"))
  await tap(/^apples/)
  await perform(() => seedGoods(item(2, null, "pears")))
  await tap("Finish shopping")
  expect(lines()).toEqual(["pears, 2"])
})

test("finishing can leave every line behind in one tap", async () => {
  await shopFor(item(1, null, "apples"), item(2, null, "pears"))
  await tap("Finish shopping")
  await tap("Select none")
  await tap("Select all")
  expect(ticked()).toBe(2)
  await tap("Select none")
  await tap("Finish")
  await see("Nothing planned yet")
})

test("a line says each of its recipes' remarks once", async () => {
  await shopFor(
    item(1, null, "onions", "produce", "small"),
    item(2, null, "onions", "produce", "small, chopped (fine, if you can)")
  )
  expect(lines()).toEqual(["onions, 3, small, chopped (fine, if you can)"])
})

test("the second week repeats the first, and offers what was at home", async () => {
  await shopFor(item(1, "kg", "sugar"), item(2, "l", "milk"))
  await perform(() => setAllInStock([lineOf("sugar").id], true))
  await tap(/^milk/)
  await tap("Finish shopping")
  await tap("Finish")
  await tap("Repeat last plan")
  await tap("Build list")
  expect(lineOf("sugar").stockQty).toBe(0)
  await tap("Still have these")
  await tap("Confirm and shop")
  expect(lines()).toEqual(["milk, 2 l"])
})

test("the app reopens on the list, and keeps the screen awake only there", async () => {
  await shopFor(item(1, null, "apples"))
  expect(namesOf("heading")[0]).toBe("Shopping List")
  expect(awakeTags.size).toBe(1)
  await openTab("Plan")
  expect(awakeTags.size).toBe(0)
})
