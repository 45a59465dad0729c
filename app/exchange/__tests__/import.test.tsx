import { screen } from "@testing-library/react-native"
import { documentsToPick } from "expo-document-picker"
import { disk, File } from "expo-file-system"
import { sharedFiles } from "expo-sharing"
import { Linking, Share } from "react-native"
import { getCatalog } from "@/api/catalog/catalog-state"
import { createCookbook, loadCookbooks } from "@/api/recipes/cookbook-service"
import { exported, newDevice, receive, recipesHere } from "@/testing/exchange"
import { failWrite, ok } from "@/testing/install"
import {
  control,
  enter,
  goTo,
  openApp,
  openTab,
  see,
  tap,
} from "@/testing/screens"
import { item, productNamed, seedGoods, seedRecipe } from "@/testing/seed"
import { findProduct } from "@/utils/catalog/lookup"

const FILE = "file:///cache/received"

beforeEach(() => newDevice())
afterEach(() => jest.restoreAllMocks())

async function openFile(json) {
  disk.put(FILE, json)
  documentsToPick.push(FILE)
  await openApp()
  await openTab("Cookbooks")
  await tap("Open a file")
}

async function fileWith(...items) {
  await seedRecipe("Scones", 4, items)
  const json = await exported()
  await newDevice()
  return json
}

test("acceptance 7: rename and add keeps both creams, and the recipe uses the new one", async () => {
  await seedRecipe("Scones", 4, [item(200, "ml", "Cream", "baking")])
  await openApp()
  await openTab("Cookbooks")
  await tap("Options for Family")
  await tap("Export and share")
  const json = await new File(sharedFiles.at(-1).url).text()
  screen.unmount()

  await newDevice()
  await seedGoods(item(1, "l", "Cream", "dairy"))
  await openFile(json)
  await tap("Cream, Keep the original · Dairy")
  await tap("Rename and add")
  await enter("Name", "cream")
  await see("“cream” is already a product.")
  await enter("Name", "Cream (baking)")
  await tap("Import")
  await see("Imported 1 recipe")
  await tap(/^Family/)
  await tap(/^Scones/)
  await see(/Cream \(baking\)/)
  expect(productNamed("Cream").categoryId).toBe("dairy")
  expect(productNamed("Cream (baking)").categoryId).toBe("baking")
})

test("unknown products are checked one by one, and a spelling is remembered only when asked", async () => {
  const json = await fileWith(
    item(2, null, "tumeric"),
    item(1, null, "sybies"),
    item(5, "g", "sumac")
  )
  await seedGoods(item(1, null, "turmeric"), item(1, null, "spring onion"))
  await openFile(json)
  await tap("Check one by one")
  await see("tumeric (1 of 3)")
  await tap(/^Merge into “turmeric”/, "radio")
  await tap(/^Remember as a synonym/)
  await tap("Choose a known product")
  await tap(/^spring onion/, "radio")
  await tap(/^Add as new/, "radio")
  await tap("Import")
  await see("Imported 1 recipe")
  const [{ ingredients }] = await recipesHere()
  expect(ingredients.map(({ product }) => product)).toEqual([
    "turmeric",
    "spring onion",
    "sumac",
  ])
  expect([...getCatalog().productSynonyms.byKey.keys()]).toEqual(["sybies"])
  expect(findProduct(getCatalog(), "sybies").name).toBe("spring onion")
})

test("a taken cookbook name is asked about, and a failed save keeps the answer", async () => {
  const json = await fileWith(item(1, null, "egg"))
  await ok(createCookbook("family"))
  await openFile(json)
  await tap("Family, Add as “Family (imported)”")
  await tap(/^Add the recipes to my/)
  failWrite()
  await tap("Import")
  await see(/^Couldn't save/)
  await tap("Import")
  await see("Imported 1 recipe")
  expect(await ok(loadCookbooks())).toMatchObject([
    { name: "family", recipeCount: 1 },
  ])
})

test("a changed recipe is replaced only when asked", async () => {
  const json = await fileWith(item(1, null, "egg"))
  await receive(json)
  await openFile(json.replace('"servings":4', '"servings":6'))
  await control("Done")
  await tap("Scones, Keep mine")
  await tap(/^Replace with the file's/)
  await tap("Import")
  await see("Imported 1 recipe")
  expect(await recipesHere()).toMatchObject([{ servings: 6 }])
})

test("leaving asks first, once a choice has been made", async () => {
  await openFile(await fileWith(item(5, "g", "sumac")))
  await tap(/^sumac, Add as new/)
  await tap("Rename and add")
  await enter("Name", "red sumac")
  await tap("Back")
  await tap("Stay")
  await control(/^sumac, Add as “red sumac”/)
  await tap("Back")
  await tap("Leave")
  await control("Open a file")
  expect(await recipesHere()).toEqual([])
})

test("a wrong file that starts the app is refused, and another can be chosen", async () => {
  const json = await fileWith()
  disk.put("file:///cache/wrong", "{}")
  jest
    .spyOn(Linking, "getInitialURL")
    .mockResolvedValueOnce("file:///cache/wrong")
  await openApp()
  await see("This file isn't a cookbook from this app")
  await see("It is another kind of file. Nothing was changed.")
  disk.put(FILE, json)
  documentsToPick.push(FILE)
  await tap("Choose another file")
  expect(await see(/^1 new recipe/)).toBeTruthy()
})

test("a recipe is shared as text", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({})
  const { id } = await seedRecipe(
    "Scones",
    4,
    [item(1.5, "cup", "flour", "baking", "sifted")],
    {
      instructionsHtml: "<p><b>Mix</b> &amp; bake</p>",
      sourceType: "book",
      sourceText: "Teatime",
    }
  )
  await openApp()
  await goTo("Recipe", { recipeId: id })
  await tap("Share")
  await tap("Share as text")
  expect(share.mock.lastCall[0].message).toBe(
    "Scones\nServes 4\n\nIngredients\n- 1½ cups flour (sifted)\n\nInstructions\nMix & bake\n\nSource\nTeatime"
  )
})
