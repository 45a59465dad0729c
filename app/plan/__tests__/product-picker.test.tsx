import { screen } from "@testing-library/react-native"
import { saveProduct } from "@/api/catalog/product-service"
import { dumpDatabase, failWrite, install } from "@/testing/install"
import {
  control,
  enter,
  fill,
  namesOf,
  openApp,
  perform,
  see,
  tap,
} from "@/testing/screens"
import { item, productNamed, seedRecipe } from "@/testing/seed"

beforeEach(async () => {
  await install()
  await seedRecipe("Porridge", 2, [
    item(80, "g", "oats", "grains"),
    item(null, null, "milk", "dairy"),
  ])
  await openApp()
  await tap("Add good")
})

/** The rows of the Plan, which must be the screen in sight. */
function planRows() {
  const names = namesOf("button")
  expect(names).toContain("Add good")
  return names.slice(names.indexOf("Add good") + 1, -1)
}

test("goods are typed one after another, and each is seen to arrive", async () => {
  await enter("Type a good", "2 l milk")
  await enter("Type a good", "6 eggs, bread")
  await control("Eggs, 6")
  await tap("Done")
  expect(planRows()).toEqual(["Bread", "Eggs, 6", "Milk, 2 l"])
  expect(screen.queryByLabelText("Type a good")).toBeNull()
})

test("a good that is refused or not saved stays in the field, with the reason", async () => {
  const before = await dumpDatabase()
  await enter("Type a good", "-2 l milk")
  await see("The amount must be above 0.")
  failWrite()
  await fill("Type a good", "2 l milk")
  await tap("Add and close")
  await see(/Couldn't save/)
  expect(screen.getByLabelText("Type a good").props.value).toBe("2 l milk")
  expect(await dumpDatabase()).toEqual(before)
})

test("what is left in the field is not lost on leaving", async () => {
  await fill("Type a good", "bread")
  await tap("Back")
  await tap("Keep editing")
  await tap("Add and close")
  expect(planRows()).toEqual(["Bread"])
})

test("a product that is picked keeps the typed note, and the goods typed before it", async () => {
  await fill("Type a good", "bread; milk, organic")
  await tap("Milk, Dairy")
  await enter("Quantity", "2")
  await tap("Done")
  expect(planRows()).toEqual(["Milk, 2, organic", "Bread"])
})

test("a typed pack size is kept, for a known product and a new one", async () => {
  await fill("Type a good", "2 bags (500 g each) oats")
  await tap("Oats, Pasta & Grains")
  await enter("Quantity", "3")
  await fill("Type a good", "2 jars (340 g each) honey")
  await tap("New product: Honey")
  await tap("Add to plan")
  await tap("Done")
  expect(planRows()).toEqual([
    "Honey, 2 jars, 340 g each",
    "Oats, 3 bags, 500 g each",
  ])
})

test("a picked product starts in its default unit", async () => {
  const { id, ...oats } = productNamed("oats")
  await perform(() => saveProduct({ ...oats, defaultUnitId: "g" }, id))
  await tap("Oats, Pasta & Grains")
  await enter("Quantity", "500")
  expect(await control("Oats, 500 g")).toBeTruthy()
})

test("the + of a product finishes a half-typed good", async () => {
  await fill("Type a good", "2 l mi")
  await tap("Add milk")
  await tap("Add oats")
  await tap("Done")
  expect(planRows()).toEqual(["Oats", "Milk, 2 l"])
})
