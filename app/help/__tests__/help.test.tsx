import { screen } from "@testing-library/react-native"
import { install } from "@/testing/install"
import {
  control,
  fill,
  goTo,
  openApp,
  reopenApp,
  see,
  tap,
} from "@/testing/screens"

beforeEach(async () => {
  await install()
  await openApp()
})

test("a screen's ? opens its topic, and search finds a control's line", async () => {
  await goTo("TextSettings")
  await tap("Help")
  expect(await see("Help: Text Settings")).toBeTruthy()
  await tap("All topics")
  await fill("Search help", "zzzz")
  expect(await see("No topics match")).toBeTruthy()
  await fill("Search help", " photo CAPTION")
  await tap(/^Instructions and source, Photo caption/)
  expect(await see("Help: Instructions and source")).toBeTruthy()
  const [first] = screen.getAllByText(/^(Font|Photo caption)$/)
  expect(first).toHaveTextContent("Photo caption")
  await tap("Help")
  expect(await see("Help: Using Help")).toBeTruthy()
})

test("the default text look survives a restart and is drawn", async () => {
  await goTo("TextSettings")
  await tap("Very large")
  await tap("Green")
  await reopenApp()
  await goTo("TextSettings")
  expect(await control("Green")).toBeChecked()
  expect(await see(/^Soften the onion/)).toHaveStyle({
    fontSize: 24,
    color: "#1b7335",
  })
})
