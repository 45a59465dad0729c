import { screen, waitFor } from "@testing-library/react-native"
import { loadPlan } from "@/api/trip/plan-service"
import { failWrite, install, ok } from "@/testing/install"
import {
  control,
  fill,
  goTo,
  namesOf,
  openApp,
  see,
  tap,
} from "@/testing/screens"
import { item, seedRecipe } from "@/testing/seed"

const expectResults = (names) =>
  waitFor(() =>
    expect(
      namesOf("checkbox").flatMap(
        (name) => /^(.*), .* servings$/.exec(name)?.[1] ?? []
      )
    ).toEqual(names)
  )

async function openSearch() {
  await openApp()
  await goTo("RecipeSearch")
}

async function searchTwoRecipes() {
  await seedRecipe("Pesto", 4, [
    item(1, "bunch", "basil"),
    item(50, "g", "pine nuts"),
  ])
  await seedRecipe("Crêpes", 3, [item(2, null, "eggs")], { cookbook: "Sweet" })
  await openSearch()
}

beforeEach(() => install())

test("acceptance 4: an ingredient search for basil finds only the recipe with basil", async () => {
  await searchTwoRecipes()
  await expectResults(["Crêpes", "Pesto"])
  await tap("Ingredient")
  await fill("Search recipes", "basil")
  await expectResults(["Pesto"])
  await fill("Search recipes", "basil, egg")
  expect(await see("No recipes match")).toBeTruthy()
})

test("a name is found without its accent, with its cookbook, and a tap plans it", async () => {
  await searchTwoRecipes()
  await fill("Search recipes", "crep")
  await expectResults(["Crêpes"])
  await tap("Crêpes, Sweet · 3 servings")
  expect((await ok(loadPlan())).items).toMatchObject([
    { recipeName: "Crêpes", servings: 3 },
  ])
})

test("it stays open for several picks, shows what is planned, and unticks", async () => {
  await searchTwoRecipes()
  await tap(/^Crêpes/)
  await tap(/^Pesto/)
  await see("2 planned: Pesto, Crêpes")
  await tap("Done")
  await tap("More servings of Pesto")
  await tap("Add recipe")
  const pesto = "Pesto, Family · Planned for 5"
  expect(await control(pesto)).toBeChecked()
  await tap(pesto)
  await see("1 planned: Crêpes")
  await tap("Undo")
  await tap(pesto)
  await tap("Pesto, Family · 4 servings")
  expect(screen.queryByText("Undo")).toBeNull()
  expect((await ok(loadPlan())).items).toHaveLength(2)
})

test("a pick that is not saved is not ticked", async () => {
  await searchTwoRecipes()
  failWrite()
  await tap(/^Pesto/)
  await see(/Couldn't save/)
  expect(await control(/^Pesto/)).not.toBeChecked()
})

test("a suggestion finishes a half-typed ingredient", async () => {
  await searchTwoRecipes()
  await tap("Ingredient")
  await fill("Search recipes", "basil, pi")
  await tap("Pine nuts")
  expect(screen.getByLabelText("Search recipes").props.value).toBe(
    "basil, pine nuts, "
  )
  await expectResults(["Pesto"])
})

test("with no recipes it leads to a new one, in a first cookbook", async () => {
  await openSearch()
  await see("No recipes yet")
  await tap("New recipe")
  await fill("Recipe name", "Toast")
  await fill("Servings", "2")
  await tap("Save")
  expect(await see("2 servings · My recipes")).toBeTruthy()
  await tap("Back")
  await expectResults(["Toast"])
})
