import { screen } from "@testing-library/react-native"
import { disk } from "expo-file-system"
import { picker } from "expo-image-picker"
import { Linking } from "react-native"
import { listImageFiles } from "@/api/device/image-files"
import { failWrite, install } from "@/testing/install"
import { savedRecipe, sizePhotos } from "@/testing/recipes"
import { control, fill, goTo, openApp, see, tap } from "@/testing/screens"
import { seedRecipe } from "@/testing/seed"

beforeEach(async () => {
  sizePhotos()
  disk.erase()
  Object.assign(picker, {
    photo: "file:///photos/400x300.heic",
    allowsCamera: true,
    permissionRequests: 0,
  })
  await install()
  const { id } = await seedRecipe("Bread", 4, [])
  await openApp()
  await goTo("Recipe", { recipeId: id })
  await tap("Edit")
})

test.each([
  ["Book", "Book title and page", "book"],
  ["Magazine", "Magazine and issue", "magazine"],
])(
  "a %s is saved without the address tried before",
  async (kind, label, type) => {
    await tap("Web")
    await fill("Web address", "not an address")
    await tap(kind)
    await fill(label, "  Loaves,  p. 12 ")
    await tap("Save")
    await see("Loaves, p. 12")
    expect(await savedRecipe("Bread")).toMatchObject({
      sourceType: type,
      sourceText: "Loaves, p. 12",
      sourceUrl: null,
    })
  }
)

test("a title that is too long is named at its field", async () => {
  await tap("Book")
  await fill("Book title and page", "a".repeat(201))
  await tap("Save")
  await see("Use at most 200 characters.")
  expect((await savedRecipe("Bread")).sourceType).toBe("none")
})

test("a web source opens from the saved recipe", async () => {
  await tap("Web")
  await fill("Web address", "loaves.example/rye")
  await tap("Save")
  await tap("https://loaves.example/rye", "link")
  expect(Linking.openURL).toHaveBeenCalledWith("https://loaves.example/rye")
})

test("of two photos tried, only the one saved is kept, until it is removed", async () => {
  await tap("Photo")
  await tap("Choose a photo")
  expect(picker.permissionRequests).toBe(0)
  await tap("Take a photo")
  await tap("Save")
  await control("Source photo", "img")
  const { sourcePhoto } = await savedRecipe("Bread")
  expect(await listImageFiles()).toEqual([sourcePhoto])

  await tap("Edit")
  await tap("Remove photo")
  await tap("None")
  await tap("Save")
  expect(await listImageFiles()).toEqual([])
})

test("a photo source is not saved without a photo", async () => {
  await tap("Photo")
  await tap("Save")
  await see("Add a photo, or choose another kind of source.")
  expect((await savedRecipe("Bread")).sourceType).toBe("none")
})

test("discarding the form deletes the photos that were added in it", async () => {
  await tap("Insert image")
  await tap("Choose a photo")
  await tap("Photo")
  await tap("Choose a photo")
  expect(await listImageFiles()).toHaveLength(2)
  await tap("Back")
  await tap("Discard")
  expect(await listImageFiles()).toEqual([])
})

test("a refused camera is explained, with the way to Settings", async () => {
  picker.allowsCamera = false
  await tap("Photo")
  await tap("Take a photo")
  await see(/isn't allowed to use the camera/)
  await tap("Settings")
  expect(Linking.openSettings).toHaveBeenCalled()
  expect(await listImageFiles()).toEqual([])
  await tap("Choose a photo")
  await control("Source photo", "img")
})

test("a photo that can't be written is reported, and leaves no file", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => undefined)
  disk.interceptWrites(() => {
    throw new Error("No space left on device")
  })
  await tap("Photo")
  await tap("Choose a photo")
  await see(/^Couldn't save/)
  expect(screen.queryByLabelText("Source photo")).toBeNull()
  expect(await listImageFiles()).toEqual([])
})

test("a photo outlasts a failed save, and is saved by the next", async () => {
  await tap("Photo")
  await tap("Choose a photo")
  failWrite(2)
  await tap("Save")
  await see(/^Couldn't save/)
  await tap("Save")
  const { sourcePhoto } = await savedRecipe("Bread")
  expect(await listImageFiles()).toEqual([sourcePhoto])
})

test("a cancelled picker changes nothing and says nothing", async () => {
  picker.photo = null
  await tap("Photo")
  await tap("Choose a photo")
  expect(screen.queryByRole("alert")).toBeNull()
  expect(screen.queryByLabelText("Source photo")).toBeNull()
})
