import { picker } from "expo-image-picker"
import { change } from "@/api/common/actions"
import { recipeTable } from "@/database/tables"
import { install, ok, settled } from "@/testing/install"
import { seedRecipe } from "@/testing/seed"
import {
  holdImages,
  pickImage,
  readImage,
  removeUnusedImages,
  storeImage,
} from "../image-service"

beforeEach(() => install())

test.each([
  ["4000x3000", "1024x768"],
  ["600x900", "600x900"],
])("a photo of %s is stored at %s", async (size, stored) => {
  picker.photo = `file:///photos/${size}.heic`
  const name = await ok(pickImage("library"))
  expect(atob(await readImage(name))).toContain(`jpeg ${stored} at 0.6`)
})

test("a photo stays while unsaved, saved or held, and then goes", async () => {
  const name = await ok(storeImage("AAAA"))
  await ok(removeUnusedImages())
  const { id } = await seedRecipe("Soup", 2, [], { instructionImages: [name] })
  await ok(removeUnusedImages())
  const release = holdImages([name])
  await ok(change((tx) => recipeTable.remove(tx, [id])))
  await ok(removeUnusedImages())
  expect(await readImage(name)).toBe("AAAA")
  release()
  await settled()
  expect(await readImage(name)).toBeUndefined()
})
