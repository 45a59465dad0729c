import { screen } from "@testing-library/react-native"
import { loadPlan, planRecipe } from "@/api/trip/plan-service"
import { dumpDatabase, install, ok } from "@/testing/install"
import { control, enter, openApp, openTab, see, tap } from "@/testing/screens"
import { item, seedRecipe } from "@/testing/seed"

async function openWithPlannedSoup() {
  const soup = await seedRecipe("Soup", 4, [item(2, null, "leeks")])
  await seedRecipe("Stew", 4, [])
  await ok(planRecipe(soup.id, 6))
  await openApp()
  await openTab("Cookbooks")
}

beforeEach(() => install())

test("a cookbook is made and renamed, and a blank or doubled name is refused", async () => {
  await openWithPlannedSoup()
  await tap("New cookbook")
  await enter("Name", "  ")
  await see("Enter a name.")
  await enter("Name", " FAMILY")
  await see("“Family” already exists.")
  await enter("Name", "Pasta")
  await see("No recipes yet")
  await tap("Back")
  await tap("Options for Pasta")
  await tap("Rename")
  await enter("Name", "family")
  await see("“Family” already exists.")
  await enter("Name", "PASTA")
  expect(await control("PASTA, 0 recipes")).toBeTruthy()
  expect(await control("Family, 2 recipes")).toBeTruthy()
})

test("deleting a cookbook first names the plan entries that go with it", async () => {
  await openWithPlannedSoup()
  const before = await dumpDatabase()
  await tap("Options for Family")
  await tap("Delete")
  await see(/comes off your plan:\s+• Soup, 6 servings\s+.* its 2 recipes/)
  await tap("Cancel")
  expect(await dumpDatabase()).toEqual(before)

  await tap("Options for Family")
  await tap("Delete")
  await tap("Delete")
  await see("No cookbooks yet")
  expect(await dumpDatabase()).toMatchObject({
    recipes: [],
    ingredients: [],
    planEntries: [],
  })
})

test("deleting a planned recipe asks the same, and returns to its cookbook", async () => {
  await openWithPlannedSoup()
  await tap("Family, 2 recipes")
  await tap("Soup, 4 servings")
  await tap("Delete")
  await see(/• Soup, 6 servings/)
  await tap("Delete")
  await control("Stew, 4 servings")
  expect(screen.queryByText("Soup")).toBeNull()
  expect((await ok(loadPlan())).items).toEqual([])
})
