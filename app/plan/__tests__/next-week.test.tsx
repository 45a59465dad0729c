import { fireEvent, screen } from "@testing-library/react-native"
import { change } from "@/api/common/actions"
import { deleteRecipe } from "@/api/recipes/recipe-service"
import { setTicked } from "@/api/trip/line-service"
import { buildList, finishShopping } from "@/api/trip/list-service"
import { loadPlan, planRecipe } from "@/api/trip/plan-service"
import { getTrip } from "@/api/trip/trip-state"
import { planEntryTable } from "@/database/tables"
import { dumpDatabase, failWrite, install, ok } from "@/testing/install"
import {
  control,
  fill,
  namesOf,
  openApp,
  openTab,
  perform,
  pressTwice,
  reopenApp,
  see,
  tap,
} from "@/testing/screens"
import { item, lineOf, seedGoods, seedRecipe } from "@/testing/seed"

const MILK = item(2, "l", "milk", "dairy", "organic")
const BREAD = item(null, null, "bread")
const BEANS = {
  ...item(2, "can", "beans"),
  size: { unitId: "can", quantity: 400, inUnitId: "g" },
}

const planned = async () => (await ok(loadPlan())).items
const ticked = () =>
  screen
    .queryAllByRole("checkbox", { checked: true })
    .map(({ props }) => props.accessibilityLabel)

async function seedOneOff(good) {
  await seedGoods(good)
  const [entry] = await planned()
  await ok(
    change((tx) => planEntryTable.save(tx, [{ ...entry, isOneOff: true }]))
  )
}

async function shop(...goods) {
  await seedGoods(...goods)
  await ok(buildList())
  for (const id of getTrip().lines.keys()) await ok(setTicked(id, true))
  await ok(finishShopping(getTrip().plan.id, []))
}

let stew

beforeEach(async () => {
  await install()
  stew = await seedRecipe("Stew", 6, [item(600, "g", "beef")])
  await ok(planRecipe(stew.id, 4))
  await ok(planRecipe((await seedRecipe("Soup", 2, [])).id))
  await seedOneOff(item(1, null, "leek"))
  await shop(MILK, BREAD, BEANS)
})

describe("usuals", () => {
  test("last week's goods take three taps, with their amounts, sizes and notes", async () => {
    await openApp()
    await tap("Add good")
    await pressTwice("Add all usuals")
    await pressTwice("Done")
    for (const row of [
      "Milk, 2 l, organic",
      "Bread",
      "Beans, 2 cans, 400 g each",
    ])
      await control(row, "button")
    expect(await planned()).toHaveLength(3)
  })

  test("one that is planned shows as ticked, is not added twice, and can be unticked", async () => {
    await seedGoods(item(1, "l", "milk"))
    await openApp()
    await tap("Add good")
    expect(ticked()).toEqual(["Milk, 1 l, last time 2 l"])
    await tap("Bread", "checkbox")
    await tap("Add all usuals")
    expect(await planned()).toHaveLength(3)
    await tap("Milk, 1 l, last time 2 l")
    expect(await planned()).toHaveLength(2)
    expect(await control("Milk, 2 l, organic")).not.toBeChecked()
  })

  test("a good that did not come back is offered apart, and Add all leaves it", async () => {
    await shop(item(3, "l", "milk"), BREAD)
    await openApp()
    await tap("Add good")
    await tap("Add all usuals")
    expect(ticked()).toEqual(["Bread", "Milk, 3 l"])
    await tap("Add all recent extras")
    expect(await planned()).toHaveLength(3)
  })
})

describe("Repeat last plan", () => {
  test("it offers what is missing, without one-offs, and adds what is chosen", async () => {
    await seedOneOff(item(1, "l", "milk"))
    await openApp()
    await tap("Repeat last plan")
    expect(ticked()).toEqual([
      "Stew, 4 servings",
      "Soup, 2 servings",
      "Bread",
      "Beans, 2 cans, 400 g each",
    ])
    await tap("Select none")
    expect(await control("Add to plan")).toBeDisabled()
    await tap("Select all")
    await tap("Soup, 2 servings")
    await pressTwice("Add 3 to plan")
    expect(await planned()).toMatchObject([
      { size: BEANS.size },
      { quantity: null },
      { recipeName: "Stew", servings: 4 },
      { quantity: 1 },
    ])

    await tap("Repeat last plan")
    expect(ticked()).toEqual(["Soup, 2 servings"])
    await tap("Add 1 to plan")
    await tap("Repeat last plan")
    await see("All of your last plan is on this one.")
  })

  test("it looks past a trip that only fetched leftovers", async () => {
    await seedOneOff(item(1, null, "leek"))
    await shop()
    await openApp()
    await tap("Repeat last plan")
    expect(ticked()).toHaveLength(5)
  })
})

describe("the last trip's meals", () => {
  const meals = () =>
    namesOf("button").flatMap((name) => /^Dismiss (S.*)/.exec(name)?.[1] ?? [])

  test("they open with the planned amounts, and stay until dismissed", async () => {
    await openApp()
    expect(screen.queryByText("Build list")).toBeNull()
    await tap("Stew, 4 servings")
    await see("400 g")
    await tap("Back")
    await tap("Dismiss all")
    expect(screen.queryByText("Still to cook")).toBeNull()
    await tap("Undo")
    await tap("Dismiss Stew")
    await reopenApp()
    expect(meals()).toEqual(["Soup"])
  })

  test("the next trip's take their place, also one that was dismissed and repeated", async () => {
    await openApp()
    await tap("Dismiss Stew")
    await tap("Repeat last plan")
    await tap("Soup, 2 servings")
    await tap("Add 4 to plan")
    expect(meals()).toEqual(["Soup"])
    await perform(shop)
    expect(meals()).toEqual(["Stew"])
  })

  test("one goes with its recipe", async () => {
    await openApp()
    await perform(() => deleteRecipe(stew.id))
    expect(meals()).toEqual(["Soup"])
  })
})

// A change of one statement has no second write.
test.each([
  ["Add good", "Add all usuals", 1],
  ["Repeat last plan", "Add 5 to plan", 2],
  ["Plan", "Dismiss all", 1],
])("%s: %s says so when write %i fails", async (first, action, nth) => {
  await openApp()
  await tap(first)
  const before = [await dumpDatabase(), namesOf("button"), ticked()]
  failWrite(nth)
  await tap(action)
  await see(/Couldn't save/)
  expect([await dumpDatabase(), namesOf("button"), ticked()]).toEqual(before)
})

test("on the List, a chip adds an often-bought product or finishes a half-typed one", async () => {
  await openApp()
  await openTab("List")
  await perform(() => fireEvent(screen.getByLabelText("Type a good"), "focus"))
  await tap("Add bread")
  expect(lineOf("bread")).toMatchObject({ status: "open", requiredQty: null })
  expect(screen.queryByLabelText("Add bread")).toBeNull()

  await fill("Type a good", "4 pears, 3 l mi")
  await tap("Add milk")
  expect(lineOf("pears").needs).toMatchObject([{ quantity: 4 }])
  expect(lineOf("milk").needs).toMatchObject([{ quantity: 3, unitId: "l" }])
  expect(screen.getByLabelText("Type a good").props.value).toBe("")
})
