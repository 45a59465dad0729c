import { fireEvent, screen } from "@testing-library/react-native"
import { createStore, getActiveStore } from "@/api/trip/store-service"
import { failWrite, install, ok } from "@/testing/install"
import {
  control,
  enter,
  goTo,
  namesOf,
  openApp,
  perform,
  reopenApp,
  see,
  tap,
} from "@/testing/screens"

const shelves = () =>
  namesOf("button").flatMap((name) => /^Move (.+) up$/.exec(name)?.[1] ?? [])

async function openShelves() {
  const { id: storeId } = await ok(createStore("Market"))
  await openApp()
  await goTo("Shelves", { storeId })
  return storeId
}

beforeEach(() => install())

test("stores are created, preferred, renamed and deleted", async () => {
  await openApp()
  await goTo("Stores")
  await see("No stores yet")
  for (const name of ["Market", "Corner shop"]) {
    await tap("New store")
    await enter("Name", name)
    await control("Move Dairy up")
    await tap("Back")
  }
  expect(getActiveStore().name).toBe("Market")
  await tap("Prefer Corner shop")
  await tap("Options for Corner shop")
  await tap("Rename")
  await enter("Name", "market")
  await see("“Market” already exists.")
  await enter("Name", "Co-op")
  expect(getActiveStore().name).toBe("Co-op")
  await tap("Options for Co-op")
  await tap("Delete")
  await tap("Delete")
  expect(namesOf("radio")).toEqual(["Prefer Market"])
  expect(screen.getByRole("radio")).toBeChecked()
})

test("quick repeated presses all count, and survive a restart", async () => {
  const storeId = await openShelves()
  const down = await control("Move Produce down")
  await perform(() => [1, 2, 3].forEach(() => fireEvent.press(down)))
  expect(shelves().indexOf("Produce")).toBe(3)
  await reopenApp()
  await goTo("Shelves", { storeId })
  expect(shelves().indexOf("Produce")).toBe(3)
})

test("a failed save is shown and the order goes back", async () => {
  await openShelves()
  await control("Move Dairy up")
  const before = shelves()
  failWrite()
  await tap("Move Dairy up")
  await see(/Couldn't save/)
  expect(shelves()).toEqual(before)
})
