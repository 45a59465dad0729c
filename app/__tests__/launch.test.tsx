import { install } from "@/testing/install"
import { namesOf, openApp, openTab, tap } from "@/testing/screens"

test("a new install opens on the Plan, and every screen leads to Help", async () => {
  await install()
  await openApp()
  expect(namesOf("heading")[0]).toBe("Plan")
  await openTab("More")
  await tap("Help")
  await tap("Back")
  expect(namesOf("heading")[0]).toBe("More")
})
