import { act, screen } from "@testing-library/react-native"
import { createCookbook } from "@/api/recipes/cookbook-service"
import { readImage, storeImage } from "@/api/recipes/image-service"
import { saveRecipe } from "@/api/recipes/recipe-service"
import { dumpDatabase, install, ok } from "@/testing/install"
import { savedRecipe, sizePhotos } from "@/testing/recipes"
import {
  control,
  enter,
  fill,
  goTo,
  openApp,
  perform,
  reopenApp,
  see,
  tap,
} from "@/testing/screens"
import { item, productNamed, seedRecipe } from "@/testing/seed"

const seed = (...recipe) => perform(() => seedRecipe(...recipe))

async function startRecipe() {
  const { id } = await act(() => ok(createCookbook("Weeknights")))
  await goTo("RecipeEdit", { cookbookId: id })
  await fill("Recipe name", "Supper")
  await fill("Servings", "2")
}

async function editSaved(name) {
  await goTo("Recipe", { recipeId: (await savedRecipe(name)).id })
  await tap("Edit")
}

beforeEach(async () => {
  await install()
  await openApp()
})

test("typed lines, a pasted block and text left in the field are all saved", async () => {
  await startRecipe()
  await enter("Add ingredients", "200 g spaghetti")
  await fill("Add ingredients", "• 2 eggs\r\n\r\n• salt and pepper")
  await fill("Add ingredients", "2 peppers")
  await tap("Save")
  await control("Add to plan")
  expect((await savedRecipe("Supper")).lines).toEqual([
    "200 g spaghetti",
    "2 eggs",
    "salt",
    "pepper",
    "2 peppers",
  ])
  expect(productNamed("spaghetti")).toMatchObject({
    categoryId: "grains",
    defaultUnitId: null,
  })
})

test("a near spelling left in the field is shown before it is saved", async () => {
  await seed("Curry", 2, [item(125, "g", "turmeric")])
  await startRecipe()
  await fill("Add ingredients", "50 g tumeric")
  await tap("Save")
  await see("Check “tumeric”, then save again.")
  await tap("Save")
  expect((await savedRecipe("Supper")).lines).toEqual(["50 g turmeric"])
})

test.each([
  ["Servings", "0", "Enter a whole number from 1 to 50."],
  ["Servings", "51", "Enter a whole number from 1 to 50."],
  ["Recipe name", " ", "Enter a name."],
  ["Add ingredients", "-2 eggs", "The amount must be above 0."],
  ["Add ingredients", "200 g", /^Name a product too/],
])("%s “%s” gets a message and saves nothing", async (label, text, message) => {
  await startRecipe()
  const before = await dumpDatabase()
  await fill(label, text)
  await tap("Save")
  await see(message)
  expect(screen.getByLabelText(label).props.value).toBe(text)
  expect(await dumpDatabase()).toEqual(before)
})

test("rows are edited and removed, with Undo, and untouched amounts stay exact", async () => {
  await seed("Bread", 4, [
    item(500, "g", "flour"),
    item(1.2345, "kg", "water"),
    item(1, "tsp", "salt"),
  ])
  await editSaved("Bread")
  await tap("Remove 500 g flour")
  await tap("Undo")
  await tap("Remove 1 tsp salt")
  await tap("Edit 500 g flour")
  await fill("Quantity", "-1")
  await tap("Done")
  await see(/^Enter an amount above 0/)
  await fill("Quantity", "1,200")
  await fill("Product", "rye flour")
  await tap("Done")
  await tap("Edit 1.23 kg water")
  await fill("Note", "lukewarm")
  await tap("Done")
  await tap("Save")
  await see("lukewarm")
  const { lines, ingredients } = await savedRecipe("Bread")
  expect(lines).toEqual(["1200 g rye flour", "1.23 kg water"])
  expect(ingredients[1].quantity).toBe(1.2345)
})

test("leaving asks only when something is unsaved", async () => {
  await seed("Bread", 4, [item(500, "g", "flour")])
  await editSaved("Bread")
  await tap("Back")
  await tap("Edit")
  await fill("Add ingredients", "1 tsp salt")
  await tap("Back")
  await tap("Keep editing")
  expect(screen.getByLabelText("Add ingredients").props.value).toBe(
    "1 tsp salt"
  )
  await tap("Back")
  await tap("Discard")
  await control("Add to plan")
  expect((await savedRecipe("Bread")).lines).toEqual(["500 g flour"])
})

test("a recipe moves to a new cookbook, whose name must be free", async () => {
  await seed("Bread", 4, [])
  await editSaved("Bread")
  await tap("Cookbook: Family")
  await tap("New cookbook")
  await enter("Name", "family")
  await see("“Family” already exists.")
  await enter("Name", "Baking")
  await tap("Save")
  expect(await see("4 servings · Baking")).toBeTruthy()
})

test("a bad web address is named at its field", async () => {
  await startRecipe()
  await tap("Web")
  await fill("Web address", "ftp://cooking.example")
  await tap("Save")
  await see("Check the source, at the end of the form.")
  await fill("Web address", "cooking.example/supper")
  await tap("Save")
  expect((await savedRecipe("Supper")).sourceUrl).toBe(
    "https://cooking.example/supper"
  )
})

test("a formatted recipe with an image survives save, restart and edit", async () => {
  sizePhotos()
  const image = await ok(storeImage("AAAA"))
  const before = await act(() =>
    ok(
      saveRecipe({
        name: "Tart",
        servings: 6,
        cookbook: { kind: "new", name: "Baking" },
        ingredients: [item(3, null, "apples")],
        instructionsHtml: `<div><b>Chill</b> <span style="color: red; font-size: 24px">well</span></div><img src="${image}">`,
      })
    )
  )
  expect(before.instructionsHtml).toMatch(/Chill.*color.*well.*<img/)
  await reopenApp()
  await editSaved("Tart")
  await fill("Servings", "8")
  await tap("Save")
  await reopenApp()

  expect(await savedRecipe("Tart")).toMatchObject({
    servings: 8,
    instructionsHtml: before.instructionsHtml,
    instructionImages: [image],
  })
  expect(await readImage(image)).toBe("AAAA")
  await goTo("Recipe", { recipeId: before.id })
  expect(await see("well")).toHaveStyle({ fontSize: 24 })
})
