import { screen } from "@testing-library/react-native"
import { getCatalog } from "@/api/catalog/catalog-state"
import { saveProduct } from "@/api/catalog/product-service"
import { finishShopping } from "@/api/trip/list-service"
import { planRecipe } from "@/api/trip/plan-service"
import { getTrip } from "@/api/trip/trip-state"
import { dumpDatabase, install, ok } from "@/testing/install"
import {
  control,
  enter,
  fill,
  goTo,
  namesOf,
  openApp,
  openTab,
  perform,
  see,
  tap,
} from "@/testing/screens"
import { item, productNamed, seedRecipe } from "@/testing/seed"

beforeEach(() => install())

const lines = () => namesOf("checkbox")
const addProducts = async (...names) => {
  for (const name of names)
    await ok(saveProduct({ name, categoryId: "produce", defaultUnitId: null }))
}

async function checkStockFor(...items) {
  const { id } = await seedRecipe("Dinner", 2, items)
  await ok(planRecipe(id))
  await openApp()
  await tap("Build list")
  return id
}

async function onTheList() {
  await tap("Confirm and shop")
  const shown = lines()
  await tap("Stock Check")
  return shown
}

async function choose(name, action) {
  if (!screen.queryByLabelText(`Options for ${name}`))
    await tap(`Have some ${name}`)
  await tap(`Options for ${name}`)
  await tap(action)
}

test("one tap has all, and the stepper has some", async () => {
  await checkStockFor(item(6, null, "eggs"), item(200, "g", "ham"))
  await tap(/^Have all eggs/)
  expect(await see(/^1 to buy ·/)).toBeTruthy()
  await tap("Have some ham")
  await tap("More ham at home (g)")
  expect(lines()).toEqual([
    "Have all eggs, 6, All at home",
    "Have all ham, 150 g, Need 200 g · 50 g at home",
  ])
  expect(await onTheList()).toEqual(["Ham, 150 g"])
})

test("Change quantity, Delete and Restore", async () => {
  await checkStockFor(item(6, null, "eggs"))
  await choose("eggs", "Change quantity")
  await enter("Needed", "12")
  expect(await onTheList()).toEqual(["Eggs, 12"])
  await choose("eggs", "Delete line")
  expect(await onTheList()).toEqual([])
  await choose("eggs", "Restore line")
  expect(await onTheList()).toEqual(["Eggs, 12"])
  await choose("eggs", "Use the plan's quantity")
  expect(await onTheList()).toEqual(["Eggs, 6"])
})

test("staples are proposed, kept from then on, and listed when low or much is needed", async () => {
  const recipeId = await checkStockFor(
    item(1, "tsp", "salt"),
    item(1, "tsp", "cumin"),
    item(100, "g", "flour")
  )
  expect(await onTheList()).toHaveLength(3)
  await tap("Always have cumin")
  await tap("Keep 2 staples")
  expect(await onTheList()).toEqual(["Cumin, 1 tsp"])

  await tap("Staples at home, Flour, Salt")
  await tap("Running low on salt")
  await tap("Confirm and shop")
  await tap("Salt")

  await perform(() => finishShopping(getTrip().plan.id, []))
  await perform(() => planRecipe(recipeId, 40))
  await openTab("Plan")
  await tap("Build list")
  expect(await see("More than a home usually keeps")).toBeTruthy()
  expect(await onTheList()).toEqual(["Cumin, 6¾ tbsp", "Flour, 2 kg"])

  await tap(/^Staples at home/)
  await tap("Running low on flour")
  expect(await control("Running low on flour")).toBeChecked()
  await tap("Running low on flour")
  expect(await control("Running low on flour")).not.toBeChecked()
  expect(await onTheList()).toEqual(["Cumin, 6¾ tbsp", "Flour, 2 kg"])
})

test("a line's sheet sets the staple mark, and Products clears it", async () => {
  await checkStockFor(item(50, "g", "butter"))
  await choose("butter", "Keep as a staple")
  expect(await onTheList()).toEqual([])
  await goTo("Products")
  await tap(/^butter, Staple/i)
  await tap(/^Staple, /)
  await tap("Save")
  await tap("Back")
  expect(await onTheList()).toEqual(["Butter, 50 g"])
})

test("Combine is offered once with an example, takes the user's figure, and can be turned off", async () => {
  await checkStockFor(item(1, null, "onions"), item(250, "g", "onions"))
  expect(await see(/^Onions: 1 and 250 g become about 3\./)).toBeTruthy()
  await tap("Combine")
  expect(await onTheList()).toEqual(["Onions, about 3"])
  await choose("onions", "Equivalents")
  await tap(/^1 piece = \d+ g, Typical/)
  await enter("Is about", "50")
  await tap("Close")
  expect(await onTheList()).toEqual(["Onions, about 6"])

  await choose("onions", "Equivalents")
  await tap("1 piece = 50 g, Yours")
  await tap("Delete")
  await tap("Close")
  await tap("Confirm and shop")
  await openTab("More")
  await tap(/^Combine amounts/)
  await goTo("StockCheck")
  expect(screen.queryByText("Combine")).toBeNull()
  expect(await onTheList()).toEqual(["Onions, 250 g", "Onions, 1"])
})

test("Combine's example avoids a good whose parts overlap", async () => {
  await checkStockFor(
    item(1, null, "lemons"),
    { ...item(2, "tbsp", "lemons"), note: "juice" },
    item(1, null, "onions"),
    item(250, "g", "onions")
  )
  expect(await see(/^Onions: /)).toBeTruthy()
})

test("Same as… merges two products with their stock, saves the synonym, and can be undone", async () => {
  await checkStockFor(item(2, null, "leeks"), item(3, null, "long greens"))
  await tap(/^Have all long greens/)
  const before = await dumpDatabase()
  await choose("long greens", "Same as…")
  await tap(/^leeks/i, "radio")
  expect(lines()).toEqual(["Have all leeks, 2, Need 5 · 3 at home"])
  expect(getCatalog().productSynonyms.byKey.get("long greens").productId).toBe(
    productNamed("leeks").id
  )
  await tap("Undo")
  expect(await dumpDatabase()).toEqual(before)
  expect(lines()).toHaveLength(2)
})

test("doubles among earlier products are offered once, together", async () => {
  await addProducts("aubergine", "eggplant", "courgette", "zucchini")
  await checkStockFor(item(1, null, "aubergine"), item(2, null, "eggplant"))
  await tap("Review")
  await tap(/^(Courgette|Zucchini), Takes in/)
  await tap("Merge 1")
  expect(await onTheList()).toEqual([expect.stringMatching(/, 3$/)])
  expect(getCatalog().products.byId.size).toBe(3)
  expect(screen.queryByText("Review")).toBeNull()
})

test("a new factor for a unit in use asks, and keeps the amounts' worth unless told otherwise", async () => {
  await checkStockFor(item(2, "cup", "milk"))
  await goTo("Units")
  await fill("Search units", "cup")
  await tap(/^cup/)
  await fill("Factor: how many ml in one", "120")
  await tap("Save")
  await tap("Change the factor")
  await tap("Back")
  expect(await onTheList()).toEqual(["Milk, 4 cups"])
})
