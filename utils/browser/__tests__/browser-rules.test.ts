import { assert, property, string } from "fast-check"
import { recipeNameOf } from "@/utils/parser/page/recipe-name"
import { countSteps, readSteps } from "@/utils/parser/page/steps"
import { isWebAddress, readAddress } from "../address"
import { loadingPage, withNews } from "../open-page"

test.each([
  [" Pot.example/soup ", "https://pot.example/soup"],
  ["pot.example:8080", "https://pot.example:8080/"],
  ["localhost:3000/soup", "http://localhost:3000/soup"],
  ["Try this: https://pot.example/a", "https://pot.example/a"],
])("%j opens %s", (typed, value) => {
  expect(readAddress(typed)).toEqual({ ok: true, value })
})

test.each(["", "soup", "1.5", "cook@pot.example", "javascript:alert(1)"])(
  "%j is no address",
  (typed) => {
    expect(readAddress(typed).ok).toBe(false)
  }
)

test("any text gives a web address or a refusal", () => {
  assert(
    property(string(), (typed) => {
      const address = readAddress(typed)
      expect(!address.ok || isWebAddress(address.value)).toBe(true)
    })
  )
})

test.each([
  ["Stir-fry | Suppers | The Pot", "", "Stir-fry"],
  ["The Pot - Leek soup", "", "Leek soup"],
  ["", "/recipes/20417/p%C3%A2t%C3%A9-on-toast.html", "Pâté on toast"],
  ["pot.example/pea-soup", "/pea-soup/", "Pea soup"],
])("the title %j at %j names the recipe %j", (title, path, name) => {
  expect(recipeNameOf({ title, url: `https://pot.example${path}` })).toBe(name)
})

test("a new page does not take the title of the one before", () => {
  const soup = { ...loadingPage("https://pot.example/soup"), title: "Soup" }
  expect(
    withNews(soup, { url: "https://pot.example/stew", title: "Soup" }).title
  ).toBe("")
})

test("steps stay text, and headings are not counted", () => {
  const steps = readSteps("Sauce:\r\n\r\n• Boil <b>hard</b>.\n▢\n2 eggs go in.")
  expect(steps).toEqual(["Sauce:", "Boil <b>hard</b>.", "2 eggs go in."])
  expect(countSteps(steps)).toBe(2)
})
