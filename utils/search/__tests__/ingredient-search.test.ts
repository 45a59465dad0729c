import { catalogWith } from "@/testing/catalogs"
import {
  completeTerm,
  filterByIngredients,
  indexIngredients,
  suggestProducts,
} from "../ingredient-search"

const uses = new Map(
  Object.entries({
    eggs: "omelette,cake",
    eggplant: "stew",
    "red bell pepper": "omelette,stew",
    "crème fraîche": "cake",
    "bay leaf": "stew",
    cherries: "cake",
  })
)
const catalog = catalogWith([...uses.keys(), "egg noodles"], {
  aubergine: "eggplant",
})
const index = indexIngredients(catalog, uses)
const recipes = ["cake", "omelette", "stew"].map((id) => ({ id }))

test.each([
  ["egg", "cake omelette"],
  ["  EGGS ,", "cake omelette"],
  ["eggs, peppers", "omelette"],
  ["red pepper", "omelette stew"],
  ["aubergines", "stew"],
  ["creme fraiche,cherry", "cake"],
  ["bay leaves", "stew"],
  [" , ", "cake omelette stew"],
  ["eg", ""],
  ["eggs, eggplant", ""],
  ["%", ""],
])("“%s” finds: %s", (typed, expected) => {
  const found = filterByIngredients(recipes, typed, index)
  expect(found.map(({ id }) => id).join(" ")).toBe(expected)
})

test.each([
  ["eg", ["eggplant", "eggs"]],
  ["egg", ["eggplant"]],
  ["eggs, pep", ["red bell pepper"]],
  ["aub", ["eggplant"]],
  ["eggs, ", []],
])("“%s” suggests only products that recipes use", (typed, names) => {
  expect(suggestProducts(typed, index).map(({ name }) => name)).toEqual(names)
})

test("completing replaces the last term alone", () => {
  expect(completeTerm("eg", "eggs")).toBe("eggs, ")
  expect(completeTerm("eggs,ch", "cherries")).toBe("eggs, cherries, ")
})
