import { screen } from "@testing-library/react-native"
import { getCatalog } from "@/api/catalog/catalog-state"
import { turnUnitIntoSynonym } from "@/api/catalog/unit-service"
import { loadCookbooks, renameCookbook } from "@/api/recipes/cookbook-service"
import { addSampleCookbook } from "@/api/recipes/sample-cookbook"
import { loadPlan } from "@/api/trip/plan-service"
import { dumpDatabase, failWrite, install, ok } from "@/testing/install"
import { savedRecipe } from "@/testing/recipes"
import {
  control,
  enter,
  fill,
  goTo,
  namesOf,
  openApp,
  perform,
  see,
  tap,
} from "@/testing/screens"
import { item, productNamed, seedRecipe } from "@/testing/seed"
import { findByName } from "@/utils/catalog/lookup"
import { useCapture } from "../useCapture"

const captureOf = (ingredientsText, fields = {}) => ({
  name: "Supper",
  servings: 4,
  ingredientsText,
  instructionsText: "",
  sourceUrl: null,
  ...fields,
})

const review = (text, fields?) =>
  goTo("ImportReview", { capture: captureOf(text, fields) })

const rows = () =>
  namesOf("button").flatMap((name) => /^Remove (.*)/.exec(name)?.[1] ?? [])

const know = (...names) =>
  perform(() =>
    seedRecipe(
      "Older",
      2,
      names.map((name) => item(1, null, name, "produce"))
    )
  )

const expectNoQuestions = () =>
  expect(screen.queryByText(/needs? a look|New product/)).toBeNull()

beforeEach(async () => {
  await install()
  await openApp()
})

test("acceptance 5: “1 ½ l milk” reads 1.5 l milk", async () => {
  await review("1 ½ l milk")
  await see("1.5 l milk")
  await see("From: 1 ½ l milk")
  await tap("Save")
  expect((await savedRecipe("Supper")).ingredients).toMatchObject([
    { quantity: 1.5, unitId: "l" },
  ])
})

test("acceptance 5: “1 ½ l milk” reads 1500 ml where l is a synonym of ml", async () => {
  await perform(() => ok(turnUnitIntoSynonym("l", "ml", 1000)))
  await review("1 ½ l milk")
  await see("1500 ml milk")
  await tap("Save")
  expect((await savedRecipe("Supper")).ingredients).toMatchObject([
    { quantity: 1500, unitId: "ml" },
  ])
})

test("acceptance 6: a synonym saved in one import maps the next by itself", async () => {
  await know("red bell pepper")
  await review("2 bell pepper (red)")
  await see("1 needs a look")
  await tap("Use red bell pepper")
  expect(await control("Save “bell pepper (red)” as a synonym")).toBeChecked()
  await tap("Save")

  await review("2 bell pepper (red)", { name: "Again" })
  expect(rows()).toEqual(["2 red bell pepper"])
  expectNoQuestions()
  await tap("Save")
  expect((await savedRecipe("Again")).lines).toEqual(["2 red bell pepper"])
  expect(getCatalog().products.byId.size).toBe(1)
})

test("a mapping is not remembered when the box is unticked", async () => {
  await know("bacon")
  await review("100 g guanciale")
  await tap(/^Edit 100 g guanciale/)
  await tap("Choose a known product")
  await tap(/^bacon/)
  await tap("Save “guanciale” as a synonym")
  await tap("Done")
  await tap("Save")
  expect((await savedRecipe("Supper")).lines).toEqual(["100 g bacon"])
  expect(getCatalog().productSynonyms.byId.size).toBe(0)
})

test("on a new install, typing the servings and one tap file a clean recipe", async () => {
  const capture = captureOf("Ingredients\n2 carrots\n100 g butter", {
    servings: null,
    instructionsText: "Slice <thinly>.\nFry.",
    sourceUrl: "https://cooking.example/carrots?print=1",
  })
  useCapture.setState(capture, true)
  await goTo("ImportReview", { capture })
  expect(screen.getByLabelText("Servings").props.autoFocus).toBe(true)
  await tap("Save")
  await see("Enter a whole number from 1 to 50.")
  await fill("Servings", "3")
  await tap("Save")

  const recipe = await savedRecipe("Supper")
  expect(recipe).toMatchObject({
    servings: 3,
    cookbookName: "My recipes",
    sourceType: "web",
    sourceUrl: capture.sourceUrl,
    lines: ["2 carrots", "100 g butter"],
  })
  await see(/Slice <thinly>\./)
  expect(productNamed("butter").categoryId).toBe("dairy")
  expect(useCapture.getState()).toBeNull()
  await tap("Add to plan")
  await see("On the plan for 3 servings")
  expect((await ok(loadPlan())).items).toMatchObject([{ recipeId: recipe.id }])
})

test("servings in the text and the cookbook used last are filled in", async () => {
  for (const cookbook of ["Baking", "Soups"])
    await perform(() => seedRecipe("Older", 2, [], { cookbook }))
  await review("Serves 6\n2 leeks", { servings: null })
  expect(screen.getByLabelText("Servings").props.value).toBe("6")
  await tap(/^Cookbook: /)
  await tap("Soups")
  await tap("Save")
  await review("1 leek")
  expect(await control("Cookbook: Soups")).toBeTruthy()
})

test("doubtful rows come first, stay put when answered, and save in the recipe's order", async () => {
  await review("2 carrots\n1,200 g potatoes\n3 zorblats")
  expect(rows()).toEqual(["1200 g potatoes", "3 zorblats", "2 carrots"])
  await see("2 need a look")
  await tap("1.2 g")
  await see("A new product. The app has no idea of its shelf.")
  await tap("Choose a shelf")
  await tap("Snacks")
  await see("All checked")
  expect(rows()).toEqual(["1.2 g potatoes", "3 zorblats", "2 carrots"])
  await tap("Save")
  expect((await savedRecipe("Supper")).lines).toEqual([
    "2 carrots",
    "1.2 g potatoes",
    "3 zorblats",
  ])
  expect(productNamed("zorblats").categoryId).toBe("snacks")
})

test("after accepting all as shown, the same text asks nothing", async () => {
  await know("eggs", "mozzarella")
  const text =
    "1 egg\n125 g mozarella\n1 lime\n2 limes\n3 zorblats\n2 glugs rum"
  await review(text)
  await see("“egg” matched to your product “eggs”")
  await control("Use mozzarella")
  await tap("Save")
  await review(text)
  expectNoQuestions()
  expect(rows()).toContain("125 g mozzarella")
})

test("an unknown unit is mapped once with a factor, for every row and the next import", async () => {
  const text = "2 glugs olive oil\n3 glugs of vinegar"
  await review(text)
  await see("1 needs a look")
  await tap("It is a unit")
  await fill("One of it is", "0")
  await tap("Done")
  await see(/^Enter an amount above 0/)
  await see("Choose a unit.")
  await fill("One of it is", "20")
  await tap("Unit: No unit")
  await tap("ml")
  await tap("Done")
  expect(rows()).toEqual(["40 ml olive oil", "60 ml vinegar"])
  await tap("Save")
  await review(text)
  expect(rows()).toEqual(["40 ml olive oil", "60 ml vinegar"])
  expectNoQuestions()
})

test("a factor that can be read in two ways is asked again", async () => {
  await review("2 glugs rum")
  await tap("It is a unit")
  await tap("Unit: No unit")
  await tap("ml")
  await fill("One of it is", "14.787")
  await tap("Done")
  await see(/^This could be 14787 or 14.787/)
  await fill("One of it is", "14.7870")
  await tap("Done")
  expect(rows()).toEqual(["29.6 ml rum"])
})

test("the samples, once renamed, are where a recipe goes", async () => {
  await perform(async () => {
    await ok(addSampleCookbook())
    const [{ id }] = await ok(loadCookbooks())
    await ok(renameCookbook(id, "My recipes"))
  })
  await review("2 carrots")
  await tap("Save")
  expect((await savedRecipe("Supper")).cookbookName).toBe("My recipes")
})

test("any first word can be marked as a unit of its own", async () => {
  await review("2 nests tagliatelle")
  await tap(/^Edit 2 nests tagliatelle/)
  await tap("Mark “nest” as a unit")
  await tap("A unit of its own")
  await tap("Done")
  expect(findByName(getCatalog().units, "nest")).toBeUndefined()
  await tap("Save")
  expect((await savedRecipe("Supper")).lines).toEqual(["2 nest tagliatelle"])
})

test("a skipped line is listed, and a tap restores it in its place", async () => {
  await review("2 carrots\nFor the topping:\n50 g walnuts")
  await tap("Restore For the topping:")
  await tap("Save")
  expect((await savedRecipe("Supper")).lines).toEqual([
    "2 carrots",
    expect.stringMatching(/topping/),
    "50 g walnuts",
  ])
})

test("cancelling leaves nothing, not even the cookbook or a unit", async () => {
  const before = await dumpDatabase()
  await review("2 glugs rum\n1 lime")
  await tap("It is a unit")
  await tap("A unit of its own")
  await tap("Done")
  await tap("Back")
  await tap("Discard")
  expect(screen.queryByText("Import review")).toBeNull()
  expect(await dumpDatabase()).toEqual(before)
})

test("a failed save is shown, keeps the review, and can be tried again", async () => {
  await review("2 carrots")
  await enter("Add ingredients", "1 leek")
  failWrite(3)
  await tap("Save")
  await see(/^Couldn't save/)
  expect(await ok(loadCookbooks())).toEqual([])
  await tap("Save")
  expect((await savedRecipe("Supper")).lines).toEqual(["2 carrots", "1 leek"])
})

test("text past the limit is refused with the reason", async () => {
  await review("1 carrot\n".repeat(501))
  await see(/at most 500 ingredients/)
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull()
})
