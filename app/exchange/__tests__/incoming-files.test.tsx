import { screen } from "@testing-library/react-native"
import { disk } from "expo-file-system"
import { receivedPayloads } from "expo-sharing"
import { Linking, Platform } from "react-native"
import { exported, newDevice } from "@/testing/exchange"
import { openApp, reopenApp, see } from "@/testing/screens"
import { seedRecipe } from "@/testing/seed"

const FILE = "content://mail/1"
const REVIEW = /^1 new recipe/

beforeEach(async () => {
  await newDevice()
  await seedRecipe("Soup", 2, [])
  const json = await exported()
  await newDevice()
  disk.put(FILE, json)
  jest.replaceProperty(Platform, "OS", "android")
})
afterEach(() => jest.restoreAllMocks())

test("a share that wakes a killed app has no address, and still opens, once", async () => {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(null)
  receivedPayloads.push({ value: FILE, shareType: "file" })
  await openApp()
  await see(REVIEW)
  await reopenApp()
  expect(screen.queryByText(REVIEW)).toBeNull()
})
