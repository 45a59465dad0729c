import { screen } from "@testing-library/react-native"
import { deleteProduct } from "@/api/catalog/product-service"
import { deleteUnit } from "@/api/catalog/unit-service"
import { deleteRecipe } from "@/api/recipes/recipe-service"
import { loadPlan, planRecipe } from "@/api/trip/plan-service"
import { dumpDatabase, install, ok } from "@/testing/install"
import {
  control,
  enter,
  fill,
  namesOf,
  openApp,
  perform,
  planGoods,
  see,
  tap,
} from "@/testing/screens"
import { item, productNamed, seedGoods, seedRecipe } from "@/testing/seed"

beforeEach(() => install())

test.each(["0", "51", "2.5", "", "many"])(
  "%j servings get a message and change nothing",
  async (servings) => {
    await ok(
      planRecipe((await seedRecipe("Stew", 4, [item(1, null, "leek")])).id)
    )
    await openApp()
    const before = await dumpDatabase()
    await tap("Stew, 4 servings")
    await tap("Change servings")
    await enter("Servings", servings)
    expect(await see("Enter a whole number from 1 to 50.")).toBeTruthy()
    expect(await dumpDatabase()).toEqual(before)
  }
)

test("closing a sheet asks before it discards typed text", async () => {
  await openApp()
  await planGoods("2 l milk")
  await tap("Milk, 2 l")
  await tap("Change amount")
  await fill("Quantity", "3")
  await tap("Close")
  await tap("Keep editing")
  expect(screen.getByLabelText("Quantity").props.value).toBe("3")
  await tap("Close")
  await tap("Discard")
  await control("Milk, 2 l")
})

test("an entry is changed, removed and brought back", async () => {
  await seedGoods(item(1, "l", "milk"))
  await openApp()
  await tap("Milk, 1 l")
  await tap("Change amount")
  await fill("Quantity", "1 ½")
  await enter("Note", "skimmed")
  await tap("Milk, 1.5 l, skimmed")
  await tap("Remove from plan")
  expect(await see("Nothing planned yet")).toBeTruthy()
  await tap("Undo")
  expect(await control("Milk, 1.5 l, skimmed")).toBeTruthy()
})

test("a pack size outlasts a new quantity, and goes with its unit", async () => {
  const size = { unitId: "can", quantity: 400, inUnitId: "g" }
  await seedGoods({ ...item(2, "can", "beans"), size })
  await openApp()
  await tap("Beans, 2 cans, 400 g each")
  await tap("Change amount")
  await enter("Quantity", "3")
  await tap("Beans, 3 cans, 400 g each")
  await tap("Change amount")
  await tap(/^Unit/)
  await tap("kg")
  await tap("Save")
  await control("Beans, 3 kg")
  expect((await ok(loadPlan())).items).toMatchObject([{ size: null }])
})

test.each([
  ["product", "Beans, 2 cans", () => deleteProduct(productNamed("beans").id)],
  ["unit", "Beans, 2 cans", () => deleteUnit("can")],
  ["recipe", "Stew, 4 servings", (stew) => deleteRecipe(stew.id)],
])("Undo says so when the %s was deleted since", async (what, row, remove) => {
  const stew = await seedRecipe("Stew", 4, [])
  await ok(planRecipe(stew.id))
  await seedGoods(item(2, "can", "beans"))
  await openApp()
  await tap(row)
  await tap("Remove from plan")
  await perform(() => ok(remove(stew)))
  const before = await dumpDatabase()
  await tap("Undo")
  await see(`That ${what} no longer exists.`)
  expect(await dumpDatabase()).toEqual(before)
})

test("the empty plan offers the sample cookbook, which builds a list", async () => {
  await openApp()
  await tap("Try the sample cookbook")
  await tap("Build list")
  expect(namesOf("heading")).toEqual(
    expect.arrayContaining(["Stock Check", "Dairy"])
  )
})
