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
    flour: "cake,stew",
    "unsalted butter": "cake,omelette",
    "skimmed milk": "cake",
    "egg noodles": "laksa",
    "coconut milk": "laksa",
    "spring onions": "laksa",
    "chicken thighs": "laksa",
    "chicken stock": "stew",
    peanuts: "cake",
  })
)
const catalog = catalogWith([...uses.keys(), "eggnog"], {
  aubergine: "eggplant",
})
const index = indexIngredients(catalog, uses)
const recipes = ["cake", "omelette", "stew", "laksa"].map((id) => ({ id }))

test.each([
  ["egg", "cake omelette"],
  ["  EGGS ,", "cake omelette"],
  ["eggs, peppers", "omelette"],
  ["red pepper", "omelette stew"],
  ["aubergines", "stew"],
  ["creme fraiche,cherry", "cake"],
  ["bay leaves", "stew"],
  [" , ", "cake omelette stew laksa"],
  ["flour butter", "cake"],
  ["flour and butter", "cake"],
  ["flour & bay leaves", "stew"],
  ["eggs, milk", "cake"],
  ["coconut milk noodles", "laksa"],
  ["peanut butter", ""],
  ["scallion", "laksa"],
  ["red capsicum", "omelette stew"],
  ["chicken", "laksa"],
  ["chick", "stew laksa"],
  ["flour butt", "cake"],
  ["coconut mi", "laksa"],
  ["flour and", "cake stew"],
  ["eggs, eggplant", ""],
  ["%", ""],
])("“%s” finds: %s", (typed, expected) => {
  const found = filterByIngredients(recipes, typed, index)
  expect(found.map(({ id }) => id).join(" ")).toBe(expected)
})

test.each([
  ["eg", ["egg noodles", "eggplant", "eggs"]],
  ["egg", ["egg noodles", "eggplant"]],
  ["flour and spring o", ["spring onions"]],
  ["eggs, pep", ["red bell pepper"]],
  ["aub", ["eggplant"]],
  ["eggs, ", []],
])("“%s” suggests only products that recipes use", (typed, names) => {
  expect(suggestProducts(typed, index).map(({ name }) => name)).toEqual(names)
})

test("completing replaces the last term alone", () => {
  expect(completeTerm("eg", "eggs")).toBe("eggs, ")
  expect(completeTerm("eggs,ch", "cherries")).toBe("eggs, cherries, ")
  expect(completeTerm("eggs bay l", "bay leaf")).toBe("eggs bay leaf, ")
})
