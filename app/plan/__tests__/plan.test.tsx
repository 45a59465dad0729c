import { screen } from "@testing-library/react-native"
import { planRecipe } from "@/api/trip/plan-service"
import { dumpDatabase, failWrite, install, ok } from "@/testing/install"
import {
  control,
  enter,
  fill,
  namesOf,
  openApp,
  planGoods,
  see,
  tap,
} from "@/testing/screens"
import { item, seedGoods, seedRecipe } from "@/testing/seed"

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

test("a good that is refused or not saved stays in the field, with the reason", async () => {
  await openApp()
  const before = await dumpDatabase()
  await tap("Add good")
  await enter("Type a good", "-2 l milk")
  expect(await see("The amount must be above 0.")).toBeTruthy()
  failWrite(2)
  await enter("Type a good", "2 l milk")
  expect(await see(/Couldn't save/)).toBeTruthy()
  expect(screen.getByLabelText("Type a good").props.value).toBe("2 l milk")
  expect(await dumpDatabase()).toEqual(before)
})

test("closing a sheet asks before it discards typed text", async () => {
  await openApp()
  await planGoods("2 l milk")
  await tap("milk, 2 l")
  await tap("Change amount")
  await fill("Quantity", "3")
  await tap("Close")
  await tap("Keep editing")
  expect(screen.getByLabelText("Quantity").props.value).toBe("3")
  await tap("Close")
  await tap("Discard")
  await control("milk, 2 l")
})

test("an entry is changed, removed and brought back", async () => {
  await seedGoods(item(1, "l", "milk"))
  await openApp()
  await tap("milk, 1 l")
  await tap("Change amount")
  await fill("Quantity", "1 ½")
  await enter("Note", "skimmed")
  await tap("milk, 1.5 l, skimmed")
  await tap("Remove from plan")
  expect(await see("Nothing planned yet")).toBeTruthy()
  await tap("Undo")
  expect(await control("milk, 1.5 l, skimmed")).toBeTruthy()
})

test("the Product Picker adds a known product in its unit, and makes a new one", async () => {
  await seedRecipe("Porridge", 2, [item(80, "g", "oats", "grains")])
  await openApp()
  await tap("Add good")
  await tap("oats, Pasta & Grains")
  await enter("Quantity", "500")
  await fill("Type a good", "2 sponges")
  await tap("New product: 2 sponges (Household)")
  await tap("Add to plan")
  await tap("Back")
  expect(namesOf("button")).toEqual(
    expect.arrayContaining(["oats, 500 g", "sponges, 2"])
  )
})

test("the empty plan offers the sample cookbook, which builds a list", async () => {
  await openApp()
  await tap("Try the sample cookbook")
  await tap("Build list")
  expect(namesOf("heading")).toEqual(
    expect.arrayContaining(["Stock Check", "Dairy"])
  )
})
