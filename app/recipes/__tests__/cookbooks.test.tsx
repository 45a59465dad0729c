import { screen, waitFor } from "@testing-library/react-native"
import { Image } from "react-native"
import { storeImage } from "@/api/recipes/image-service"
import { loadPlan, planRecipe } from "@/api/trip/plan-service"
import { dumpDatabase, install, ok } from "@/testing/install"
import {
  control,
  enter,
  fill,
  namesOf,
  openApp,
  openTab,
  see,
  tap,
} from "@/testing/screens"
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

test("a cookbook is searched by name, then by ingredient, among its own recipes", async () => {
  const leeks = [item(2, null, "leeks")]
  await seedRecipe("Broth", 4, leeks)
  await seedRecipe("leek pie", 4, leeks)
  await seedRecipe("Toast", 4, [item(2, null, "bread")])
  await seedRecipe("Leek tart", 4, leeks, { cookbook: "Guests" })
  await openApp()
  await openTab("Cookbooks")
  await tap("Family, 3 recipes")
  const shown = () => namesOf("button").filter((name) => /servings$/.test(name))
  await fill("Search this cookbook", "leek")
  await waitFor(() =>
    expect(shown()).toEqual(["Leek pie, 4 servings", "Broth, 4 servings"])
  )
  await fill("Search this cookbook", "tart")
  await see("No recipes match")
  await fill("Search this cookbook", "")
  expect(shown()).toHaveLength(3)
})

test("the Plan, the search and the cookbook show a recipe's first photo, or else its source's", async () => {
  const [dish, page] = [
    await ok(storeImage("AAAA")),
    await ok(storeImage("BBBB")),
  ]
  const source = { sourceType: "photo", sourcePhoto: page }
  for (const [name, fields] of Object.entries({
    Cake: { ...source, instructionImages: [dish, page] },
    Pie: source,
    Toast: {},
  }))
    await ok(planRecipe((await seedRecipe(name, 4, [], fields)).id))
  // The screen on top is drawn last.
  const photos = () =>
    screen
      .UNSAFE_getAllByType(Image)
      .map(({ props }) => props.source.uri.split("/").at(-1))
  await openApp()
  expect(photos()).toEqual([dish, page])
  await tap("Add recipe")
  expect(photos().slice(2)).toEqual([dish, page])
  await tap("Done")
  await openTab("Cookbooks")
  await tap("Family, 3 recipes")
  expect(photos().slice(2)).toEqual([dish, page])
})
