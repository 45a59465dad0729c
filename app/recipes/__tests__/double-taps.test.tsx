import { screen } from "@testing-library/react-native"
import { systemClipboard } from "expo-clipboard"
import { listImageFiles } from "@/api/device/image-files"
import { useSheets } from "@/hooks/useSheets"
import { dumpDatabase, install } from "@/testing/install"
import { savedRecipe, sizePhotos } from "@/testing/recipes"
import {
  control,
  fill,
  goTo,
  openApp,
  openTab,
  see,
  tap,
  pressTwice,
} from "@/testing/screens"

/** Both presses land before anything is drawn again, and leave no complaint. */
async function tapTwice(name, role?) {
  await pressTwice(name, role)
  expect(screen.queryAllByRole("alert")).toEqual([])
}

const count = async (table) => (await dumpDatabase())[table].length

beforeEach(async () => {
  sizePhotos()
  await install()
  await openApp()
})

test("a double tap on each button that saves a cookbook or a recipe acts once", async () => {
  await openTab("Cookbooks")
  await tapTwice("New cookbook")
  await fill("Name", "Soups")
  await tapTwice("Save")
  await tapTwice("Options for Soups")
  await tapTwice("Rename")
  await fill("Name", "Broths")
  await tapTwice("Save")
  expect((await dumpDatabase()).cookbooks).toMatchObject([{ name: "Broths" }])

  await tapTwice("New recipe")
  await fill("Recipe name", "Leek soup")
  await fill("Servings", "4")
  await fill("Add ingredients", "2 leeks")
  await tapTwice("Add")
  await fill("Add ingredients", "1 onion")
  await tapTwice("Save")
  await tapTwice("Add to plan")
  await see("On the plan for 4 servings")
  await tapTwice("Add again")
  await see("On the plan for 8 servings")

  await tapTwice("Edit")
  await tapTwice("Remove 1 onion")
  await tapTwice("Undo")
  await tapTwice(/^Edit 2 leeks/)
  await fill("Quantity", "3")
  await tapTwice("Done")
  await tap("Photo")
  await tapTwice("Choose a photo")
  expect(await listImageFiles()).toHaveLength(1)
  await tapTwice("Save")
  expect((await savedRecipe("Leek soup")).lines).toEqual(["3 leeks", "1 onion"])
  expect(await count("recipes")).toBe(1)

  await goTo("RecipeSearch")
  await tapTwice(/^Leek soup, Broths/)
  await tapTwice(/^Leek soup, Broths/)
  await tapTwice("Done")
  await see("On the plan for 4 servings")

  await tapTwice("Delete")
  await tapTwice("Delete")
  await see("No recipes yet")
  await tapTwice("Options for Broths")
  await tapTwice("Delete")
  await tapTwice("Delete")
  await see("No cookbooks yet")
  expect(useSheets.getState()).toEqual([])
})

test("a double tap on each button of a capture acts once", async () => {
  await openTab("Browser")
  systemClipboard.text = "2 glugs rum\nTo finish:\n1 lime"
  await tapTwice("Use as ingredients")
  systemClipboard.text = "50 g sugar"
  await tapTwice("Use as ingredients")
  await tapTwice("Append 1 ingredient")
  systemClipboard.text = ""
  await tapTwice("Use as instructions")
  await fill(/^Nothing was copied/, "Stir.")
  await tapTwice("Use this text")
  await tapTwice("Review import")

  await fill("Recipe name", "Punch")
  await fill("Servings", "2")
  await tapTwice("Heading: To finish")
  await tapTwice("Make it an ingredient")
  await tapTwice("Undo")
  await tapTwice("Convert it")
  await fill("One of it is", "20")
  await tapTwice("Unit: No unit")
  await tapTwice("ml")
  await tapTwice("Done")
  await tapTwice("Save")
  expect((await savedRecipe("Punch")).lines).toEqual([
    "40 ml rum",
    "1 lime",
    "50 g sugar",
  ])
  expect([await count("cookbooks"), await count("recipes")]).toEqual([1, 1])

  await goTo("Sites")
  await tapTwice("food.com", "switch")
  expect(await control("food.com", "switch")).not.toBeChecked()
})
