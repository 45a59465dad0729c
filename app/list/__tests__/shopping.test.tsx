import { fireEvent, screen } from "@testing-library/react-native"
import { awakeTags } from "expo-keep-awake"
import { saveProduct } from "@/api/catalog/product-service"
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
import { item, seedGoods, seedRecipe } from "@/testing/seed"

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
  expect(lines()).toEqual(["Spaghetti, 400 g"])
})

test("an amount field takes the unit beside it, or one that is typed", async () => {
  await ok(
    saveProduct({ name: "flour", categoryId: "baking", defaultUnitId: "kg" })
  )
  await shopFor(item(80, "g", "flour"))
  await tap("Stock Check")
  await tap("Have some flour")
  await fill("flour at home (g)", "2 cups")
  expect(
    await see("“cups” can't be converted to g for this product.")
  ).toBeTruthy()
  await fill("flour at home (g)", "50")
  await tap("Confirm and shop")
  expect(lines()).toEqual(["Flour, 30 g"])
  for (const [unit, typed, shown] of [
    ["g", "2.500", "2.5 kg"],
    ["kg", "750 grams", "750 g"],
  ]) {
    await tap("Options for flour")
    await tap("Change amount")
    await enter(`To buy (${unit})`, typed)
    expect(lines()).toEqual([`Flour, ${shown}`])
  }
})

test("confirming the rounded amount of a ticked line leaves it ticked", async () => {
  await shopFor(item(1000 / 3, "g", "ham"))
  await tap("Ham, 340 g")
  await tap("Options for ham")
  await tap("Change amount")
  await tap("Save")
  expect([lines(), ticked()]).toEqual([["Ham, 340 g"], 1])
})

test("acceptance 3: stock removes a line, or reduces it", async () => {
  await openApp()
  await planGoods("6 eggs")
  await tap("Build list")
  await tap("Have some eggs")
  await fill("eggs at home", "6")
  await tap("Confirm and shop")
  expect(lines()).toEqual([])
  expect(await see("Nothing to buy")).toBeTruthy()

  await tap("Stock Check")
  await tap("Have some eggs")
  await fill("eggs at home", "2")
  await tap("Confirm and shop")
  expect(lines()).toEqual(["Eggs, 4"])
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
  expect(lines()).toEqual([
    "Have all basil",
    "Have all eggs, 3, Need 2⅔",
    "Have all pasta, 400 g",
    "Have all coffee, 500 g",
  ])

  await tap("Have some pasta")
  await fill("pasta at home (g)", "100")
  await tap("Have some eggs")
  await fill("eggs at home", "6")
  await tap("Confirm and shop")
  expect(lines()).toEqual(["Basil", "Pasta, 300 g", "Coffee, 500 g"])

  await tap(/^Pasta/)
  await tap("Clear ticked")
  const coffee = await control(/^Coffee/)
  await perform(() => void fireEvent(coffee, "longPress"))
  await tap("Close")

  await openTab("Plan")
  await planGoods("0.2 kg pasta")
  await tap("Build list")
  await tap("Confirm and shop")
  await reopenApp()
  expect(lines()).toEqual([
    "Basil",
    "Pasta, 200 g, 300 g already bought",
    "Coffee, 500 g, Unavailable",
  ])

  await tap(/^Pasta/)
  await tap("Basil")
  expect(await see("Done, 1 unavailable")).toBeTruthy()
  await tap("Finish shopping")
  await tap("Finish and carry over 1")
  expect(await control("Coffee, 500 g")).toBeTruthy()
  expect(screen.queryByLabelText("More servings of Bake")).toBeNull()
  await tap("Build list")
  await tap("Confirm and shop")
  expect(lines()).toEqual(["Coffee, 500 g"])
  expect(ticked()).toBe(0)
})

test("bad stock gets a message at its field and changes nothing", async () => {
  await shopFor(item(6, null, "eggs"))
  await tap("Stock Check")
  const before = await dumpDatabase()
  await tap("Have some eggs")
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
  await tap(/^Bread/)
  expect(renders.mock.calls.map(([props]) => props)).toEqual([
    { isChecked: true },
  ])
  expect(lines()).toEqual(["Apples, 1", "Bread, 1", "Cream, 1"])
  expect(await see("1 of 3")).toBeTruthy()
  await tap(/^Bread/)
  expect(ticked()).toBe(0)
})

test("a tick that fails to save is said so, and not drawn", async () => {
  await shopFor(item(1, null, "apples"))
  failWrite()
  await tap(/^Apples/)
  expect(await see(/Couldn't save/)).toBeTruthy()
  expect(ticked()).toBe(0)
})

test("clearing and removing can be undone", async () => {
  await shopFor(item(1, null, "apples"), item(1, null, "bread"))
  await tap("Options for bread")
  await tap("Remove from list")
  await tap("Undo")
  await tap(/^Apples/)
  await tap("Clear ticked")
  expect(lines()).toEqual(["Bread, 1"])
  await tap("Undo")
  await tap(/^Bread/)
  expect(ticked()).toBe(2)
  expect(await see("All done")).toBeTruthy()
})

test("a line's sheet says who needs it, and changes its amount and shelf", async () => {
  const soup = await seedRecipe("Soup", 2, [
    item(100, "g", "rice", "grains", "rinsed"),
  ])
  await ok(planRecipe(soup.id, 6))
  await shopFor(item(1, "kg", "rice"))
  expect(lines()).toEqual(["Rice, 1.3 kg"])
  await tap("Options for rice")
  for (const text of ["Soup · rinsed", "300 g", "Added by you", "1 kg"])
    expect(await see(text)).toBeTruthy()
  await tap("Change amount")
  await enter("To buy (kg)", "2")
  await tap("Options for rice")
  await tap("Move to another shelf")
  await tap("Baking")
  expect(lines()).toEqual(["Rice, 2 kg"])
  expect(namesOf("heading")).toContain("Baking")
})

test("a stale list says so, and updates in one tap", async () => {
  await shopFor(item(1, "l", "milk"))
  expect(screen.queryByText("Update list")).toBeNull()
  await openTab("Plan")
  const sauce = await seedRecipe("Sauce", 2, [item(500, "ml", "milk")])
  await perform(() => planRecipe(sauce.id))
  await openTab("List")
  await tap("Update list")
  expect(lines()).toEqual(["Milk, 1.5 l"])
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
  expect(namesOf("heading").slice(1)).toEqual(["Produce", "Dairy", "Household"])
  expect(lines()).toEqual(["Lemons, 3", "Milk, 3 l", "Toilet paper"])
})

test("a good that was bought and cleared comes back when it is typed again", async () => {
  await shopFor(item(null, null, "bread"))
  await tap("Bread")
  await tap("Clear ticked")
  await enter("Type a good", "bread")
  expect(lines()).toEqual(["Bread"])
  expect(ticked()).toBe(0)
})

test("finishing offers what was planned after the last build", async () => {
  await shopFor(item(1, null, "apples"))
  await tap(/^Apples/)
  await perform(() => seedGoods(item(2, null, "pears")))
  await tap("Finish shopping")
  expect(lines()).toEqual(["Pears, 2"])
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
  expect(lines()).toEqual(["Onions, 3, small, chopped (fine, if you can)"])
})

test("finishing leaves behind the one line that is deselected", async () => {
  await shopFor(item(1, null, "apples"), item(2, null, "pears"))
  await tap("Finish shopping")
  await tap("Apples, 1")
  await tap("Finish and carry over 1")
  await tap("Build list")
  expect(lines()).toEqual(["Have all pears, 2"])
})

test("bread that is ticked and typed again on the Plan is open", async () => {
  await shopFor(item(null, null, "bread"))
  await tap("Bread")
  await openTab("Plan")
  await planGoods("bread")
  await openTab("List")
  expect([lines(), ticked()]).toEqual([["Bread"], 0])
})

test("the app reopens on the list, and keeps the screen awake only there", async () => {
  await shopFor(item(1, null, "apples"))
  expect(namesOf("heading")[0]).toBe("Shopping List")
  expect(awakeTags.size).toBe(1)
  await openTab("Plan")
  expect(awakeTags.size).toBe(0)
})
