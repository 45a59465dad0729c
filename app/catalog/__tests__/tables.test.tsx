import { getCatalog } from "@/api/catalog/catalog-state"
import { install } from "@/testing/install"
import {
  control,
  enter,
  fill,
  goTo,
  namesOf,
  openApp,
  see,
  tap,
} from "@/testing/screens"
import { item, productNamed, seedRecipe } from "@/testing/seed"

// Not a beforeEach: the lists' timers would fire in the gap after it, outside act().
async function start() {
  await install()
  await seedRecipe("Tart", 4, [
    item(1, "l", "Crème", "dairy"),
    item(2, null, "pears", "produce"),
  ])
  await openApp()
}

test("products are found, created and replaced", async () => {
  await start()
  await goTo("Products")
  await fill("Search products", "creme")
  expect(namesOf("button")).toEqual([
    "Back",
    "Help",
    "Crème, Dairy",
    "New product",
  ])
  await fill("Search products", "quinces")
  await see("No products match")
  await tap("New product")
  await tap("Save")
  await see("Choose a category.")
  await tap("Category: Choose")
  await tap("Produce")
  await tap("Save")
  await fill("Search products", "produce")
  await tap("pears, Produce")
  await tap("Delete")
  await see(/used by the recipe “Tart”/)
  await tap("Replacement: Choose")
  await tap("quinces, Produce")
  await tap("Replace and delete")
  expect(productNamed("pears")).toBeUndefined()
  await tap("quinces, Produce")
  await enter("Name", "CRÈME")
  await see("“CRÈME” is already a product.")
})

test("only an empty category is deleted", async () => {
  await start()
  await goTo("Categories")
  await tap("Dairy, 1 product")
  await tap("Delete")
  await see(/holds the product “Crème”/)
  await tap("Close")
  await tap("Bakery, 0 products")
  await tap("Delete")
  await tap("Delete")
  expect(getCatalog().categories.byId.has("bakery")).toBe(false)
})

test("units are created, and turned into synonyms", async () => {
  await start()
  await goTo("Units")
  await fill("Search units", "sack")
  await tap("New unit")
  await tap("Converts to: No unit")
  await tap("kg")
  await enter("Factor: how many kg in one", "12,5")
  await tap("sack, 1 sack = 12.5 kg")
  await tap("Converts to: kg")
  await tap("No unit")
  await tap("Save")
  await control("sack")
  await fill("Search units", "l")
  await tap("l, 1 l = 1000 ml")
  await tap("Turn into a synonym of…")
  await tap("Convert")
  expect(getCatalog().unitSynonyms.byKey.get("l")).toMatchObject({
    unitId: "ml",
    factor: 1000,
  })
})

test("synonyms of both kinds are created", async () => {
  await start()
  await goTo("Synonyms")
  await tap("New product synonym")
  await tap("Product: Choose")
  await tap("pears, Produce")
  await enter("Synonym", "kg")
  await see("“kg” is already a unit.")
  await enter("Synonym", "Birnen")
  await control("Birnen, Means pears")
  await tap("Units", "radio")
  await fill("Search synonyms", "Pfund")
  await tap("New unit synonym")
  await tap("Unit: Choose")
  await tap("g")
  await enter("Factor: how many g in one", "500")
  expect(namesOf("button")).toContain("Pfund, 1 Pfund = 500 g")
})
