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
import { readClip, withClip } from "@/utils/browser/capture"
import { findByName } from "@/utils/catalog/lookup"
import { useCapture } from "../useCapture"

const captureOf = (text, fields = {}) => ({
  ...withClip(
    null,
    readClip("ingredients", { text }, getCatalog()).value,
    null
  ),
  name: "Supper",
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
  expect(screen.queryByText(/needs? a look|New in/)).toBeNull()

async function correct(title, fields) {
  await tap(new RegExp(`^Edit ${title}`))
  for (const [label, text] of Object.entries(fields)) await fill(label, text)
}

async function chooseUnit(name) {
  await tap(/^Unit: /)
  await fill("Search", name)
  await tap(name)
}

const synonyms = () => [...getCatalog().productSynonyms.byKey.keys()]

beforeEach(async () => {
  await install()
  await openApp()
})

test("acceptance 5: “1 ½ l milk” reads 1.5 l milk", async () => {
  await review("1 ½ l milk")
  await see("1.5 l milk")
  await tap(/^Edit 1.5 l milk/)
  await see("From: 1 ½ l milk")
  await tap("Close")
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
  await tap(/^Edit 2 /)
  await tap("Choose a known product")
  await tap(/^red bell pepper/)
  await tap("Save “bell pepper (red)” as a synonym")
  await tap("Done")
  await tap("Save")
  expect(synonyms()).toEqual(["bell pepper (red)"])

  await review("2 bell pepper (red)", { name: "Again" })
  await see("Matched by your synonym “bell pepper (red)”")
  expectNoQuestions()
  await tap("Save")
  expect((await savedRecipe("Again")).lines).toEqual(["2 red bell pepper"])
  expect(getCatalog().products.byId.size).toBe(1)
})

test("correcting a row changes no other row and no later import", async () => {
  await know("margarine")
  await review("100g butter\n20g butter")
  await correct("100 g butter", { Product: "margarine" })
  await tap("Done")
  expect(await control("Save “butter” as a synonym")).not.toBeChecked()
  expect(rows()).toEqual(["100 g margarine", "20 g butter"])
  await tap("Remove 20 g butter")
  await tap("Save")
  await review("250g butter")
  expect(rows()).toEqual(["250 g butter"])
})

test("a synonym shows whenever it is used, and goes only with a saved Unmatch", async () => {
  await review("100g butter")
  await correct("100 g butter", { Product: "margarine" })
  await tap("Done")
  await tap("Save “butter” as a synonym")
  await tap("Save")

  await review("250g butter\n10g butter", { name: "Cake" })
  expect(rows()).toEqual(["250 g margarine", "10 g margarine"])
  expect(screen.getAllByText("Matched by your synonym “butter”")).toHaveLength(
    2
  )
  await tap("Remove 10 g margarine")
  await tap("Unmatch “butter”")
  failWrite(3)
  await tap("Save")
  await see(/^Couldn't save/)
  expect(synonyms()).toEqual(["butter"])
  await tap("Save")
  expect((await savedRecipe("Cake")).lines).toEqual(["250 g butter"])
  expect(synonyms()).toEqual([])
})

test("another name for a known good is matched unasked, and can be kept apart", async () => {
  await know("spring onions", "courgettes", "mozzarella")
  await review("4 scallions\n2 zucchini\n1 mozarella")
  await see("Matched from “mozarella”")
  await see("Matched from “scallions”")
  expectNoQuestions()
  await tap("Unmatch “zucchini”")
  await tap("Save")
  expect((await savedRecipe("Supper")).lines).toEqual([
    "4 spring onions",
    "2 zucchini",
    "1 mozzarella",
  ])
  expect(synonyms()).toEqual([])
})

test("a product that is new in this import can be chosen for another row", async () => {
  await review("100 g bacon\n50 g zorblat")
  await tap(/^Edit 50 g zorblat/)
  await tap("Choose a known product")
  await tap("bacon, New in this recipe")
  await tap("Done")
  await tap("Save")
  expect((await savedRecipe("Supper")).lines).toEqual([
    "100 g bacon",
    "50 g bacon",
  ])
  expect(getCatalog().products.byId.size).toBe(1)
})

test("an unknown measure that was corrected is asked about again", async () => {
  await review("1 glass white wine")
  await correct("1 glass white wine", { Quantity: "175" })
  await chooseUnit("ml")
  await tap("Done")
  await tap("Save")
  expect((await savedRecipe("Supper")).lines).toEqual(["175 ml white wine"])
  await review("1 glass white wine")
  await see("The app doesn't know the unit “glass”.")
})

test("the preselected answer for an unknown unit keeps it out of the product", async () => {
  await review("2 mugs of rice")
  await tap("Save")
  expect((await savedRecipe("Supper")).lines).toEqual(["2 mug rice"])
  const mug = findByName(getCatalog().units, "mug")
  await perform(() => ok(turnUnitIntoSynonym(mug.id, "ml", 250)))
  await review("3 mugs of rice")
  expect(rows()).toEqual(["750 ml rice"])
  expectNoQuestions()
})

test("a size is shown, edited and saved, and goes with a unit that it says nothing of", async () => {
  await review("2 cans (15 oz) chickpeas\n2 cups (240 g) flour")
  await correct("2 cans", { Quantity: "3", "One can in oz": "14" })
  await tap("Done")
  await see(/^3 cans \(14 oz each\) .*chickpeas/)
  await correct("2 cups", {})
  await chooseUnit("bag")
  await tap("Done")
  await tap("Save")
  expect((await savedRecipe("Supper")).ingredients).toMatchObject([
    { quantity: 3, size: { unitId: "can", quantity: 14, inUnitId: "oz" } },
    { unitId: "bag", size: null },
  ])
})

test("an amount per person follows the form's servings", async () => {
  await review("Serves 2\n75 g rice per person\n1 onion")
  expect(rows()).toEqual(["150 g rice", "1 onion"])
  await fill("Servings", "6")
  expect(rows()).toEqual(["450 g rice", "1 onion"])
  await tap("Save")
  expect((await savedRecipe("Supper")).lines).toEqual(["450 g rice", "1 onion"])
})

test("headings are kept, and can be added, renamed and removed in both forms", async () => {
  const sections = async () =>
    (await savedRecipe("Supper")).ingredients.map(({ section }) => section)
  await review("2 carrots\nFor the topping:\n50 g walnuts\n1 lime")
  await tap(/^Edit 1 lime/)
  await tap("Add a heading above")
  await enter("Heading", "To serve")
  await tap("Save")
  expect(await sections()).toEqual(["", "For the topping", "To serve"])

  await tap("Edit")
  await tap("Heading: For the topping")
  await tap("Rename")
  await enter("Heading", "Crumble")
  await tap("Heading: To serve")
  await tap("Remove the heading")
  await tap("Add a heading")
  await enter("Heading", "Dip")
  await enter("Add ingredients", "100 g yogurt")
  await tap("Save")
  expect(await sections()).toEqual(["", "Crumble", "Crumble", "Dip"])
})

test("the source address can be mended, and a bad one is named at its field", async () => {
  await review("2 carrots", { sourceUrl: "https://pot.example/" })
  await fill("Source address", "my aunt")
  await tap("Save")
  await see(/isn't a web address/)
  await fill("Source address", "pot.example/carrots")
  await tap("Save")
  expect((await savedRecipe("Supper")).sourceUrl).toBe(
    "https://pot.example/carrots"
  )
})

test("on a new install one tap files a recipe, with guessed servings in plain sight", async () => {
  const capture = captureOf("Ingredients\n2 carrots\n100 g butter", {
    steps: ["Slice <thinly>.", "Fry."],
    sourceUrl: "https://cooking.example/carrots?print=1",
  })
  useCapture.setState(capture, true)
  await goTo("ImportReview", { capture })
  await see("No servings were found, so 4 is a guess.")
  await tap("Save")

  const recipe = await savedRecipe("Supper")
  expect(recipe).toMatchObject({
    servings: 4,
    cookbookName: "My recipes",
    sourceType: "web",
    sourceUrl: capture.sourceUrl,
    lines: ["2 carrots", "100 g butter"],
  })
  await see(/Slice <thinly>\./)
  expect(productNamed("butter").categoryId).toBe("dairy")
  expect(useCapture.getState()).toBeNull()
  await tap("Add to plan")
  await see("On the plan for 4 servings")
  expect((await ok(loadPlan())).items).toMatchObject([{ recipeId: recipe.id }])
})

test("servings in the text and the cookbook used last are filled in", async () => {
  for (const cookbook of ["Baking", "Soups"])
    await perform(() => seedRecipe("Older", 2, [], { cookbook }))
  await review("Serves 6\n2 leeks")
  expect(screen.getByLabelText("Servings").props.value).toBe("6")
  await tap(/^Cookbook: /)
  await tap("Soups")
  await tap("Save")
  await review("1 leek")
  expect(await control("Cookbook: Soups")).toBeTruthy()
})

test("doubtful rows come first, stay put when answered, and save in the recipe's order", async () => {
  await review("2 carrots\n1,200 g potatoes\n3 zorblats")
  expect(rows()).toEqual(["1200 g potatoes", "2 carrots", "3 zorblats"])
  await see("1 needs a look")
  await tap("1.2 g")
  await see("All checked")
  expect(rows()).toEqual(["1.2 g potatoes", "2 carrots", "3 zorblats"])
  await see("New in Other")
  await tap("Shelf for zorblats")
  await tap("Snacks")
  await tap("Save")
  expect((await savedRecipe("Supper")).lines).toEqual([
    "2 carrots",
    "1.2 g potatoes",
    "3 zorblats",
  ])
  expect(productNamed("zorblats").categoryId).toBe("snacks")
})

test("once saved with a synonym for its misspelling, the same text asks nothing", async () => {
  await know("eggs", "turmeric")
  const text = "1 egg\n125 g tumeric\n1 lime\n2 limes\n3 zorblats\n2 glugs rum"
  await review(text)
  await see("1 egg")
  await tap("Use turmeric")
  await tap("Save “tumeric” as a synonym")
  await tap("Save")
  await review(text)
  expectNoQuestions()
  expect(rows()).toContain("125 g turmeric")
})

test("an unknown unit is mapped once with a factor, for every row and the next import", async () => {
  const text = "2 glugs olive oil\n3 glugs of vinegar"
  await review(text)
  await see("1 needs a look")
  await tap("Convert it")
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
  await tap("Convert it")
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
  await tap("Done")
  expect(findByName(getCatalog().units, "nest")).toBeUndefined()
  await tap("Save")
  expect((await savedRecipe("Supper")).lines).toEqual(["2 nest tagliatelle"])
})

test("a skipped line is listed, and a tap restores it in its place", async () => {
  const skipped = [{ source: "a few zorblats", position: 1 }]
  await review("2 carrots\n50 g walnuts", { skipped })
  await tap("1 line skipped, a few zorblats")
  await tap("a few zorblats")
  await tap("Save")
  expect((await savedRecipe("Supper")).lines).toEqual([
    "2 carrots",
    "zorblats",
    "50 g walnuts",
  ])
})

test("cancelling leaves nothing, not even the cookbook or a unit", async () => {
  const before = await dumpDatabase()
  await review("2 glugs rum\n1 lime")
  await tap("Add it")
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
