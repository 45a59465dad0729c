import { LIMITS } from "@/constants/limits"
import { catalogWith } from "@/testing/catalogs"
import { parseMethod, parsePaste } from "../parse-paste"

const catalog = catalogWith()
const copyOf = (...parts) => ({ text: parts.flat(2).join("\n") })

function read(...parts) {
  const { rows, ...rest } = parsePaste(copyOf(...parts), catalog).value
  return {
    ...rest,
    goods: rows.map(({ section, name }) =>
      section ? `${section}: ${name}` : name
    ),
  }
}

const MENU = [
  "Home",
  "Ingredients",
  "Chicken",
  "Rice",
  "5-ingredient suppers",
  "Method",
  "Baking",
  ...Array.from({ length: 30 }, (_, at) => `Collection ${"I".repeat(at + 1)}`),
]
const NAME = "Baked quinces with spelt"
const TOP = [
  NAME,
  "By Sam Lee",
  "Every autumn our old tree drops more quinces than we know what to do with.",
  "Serves 6",
]
const ROWS = ["Butter", "250 g spelt", "2 quinces", "3 tbsp honey", "Salt"]
const STEPS = [
  "Soak the spelt overnight.",
  "In the morning, halve the quinces and spoon the honey over them.",
  "Bake for 50 minutes.",
]
const COMMENTS = Array.from({ length: 1200 }, (_, at) => [
  `Reader ${at}`,
  "3 May 2024",
  "I added a little more honey and baked the quinces for ten minutes longer. Lovely!",
  at % 100
    ? "Reply"
    : "2 cups rye\n1 cup milk\n4 pears\n1 tsp mace\n1 tbsp oil",
])
const RECIPE = {
  name: NAME,
  servings: 6,
  goods: ["Butter", "spelt", "quinces", "honey", "Salt"],
  steps: STEPS,
}
const CARD = [...TOP, "Ingredients", ...ROWS, "Method", ...STEPS]

describe.each([
  ["a card", [CARD]],
  ["a note with no headings", [NAME, "Serves 6", ROWS, STEPS]],
  ["a page", [MENU, CARD, "Did you make this?", MENU]],
  ["a page with no headings", [MENU, TOP, ROWS, STEPS, MENU]],
  ["a page with long comments", [MENU, CARD, COMMENTS]],
  [
    "a page that tells it all first",
    [
      MENU,
      "Ingredients",
      "Spelt – nutty",
      "Honey – runny",
      "How to make it",
      STEPS,
      CARD,
    ],
  ],
  [
    "tools and nutrients around the list",
    [
      MENU,
      TOP,
      "Equipment",
      "2 tins",
      "Ingredients",
      "1x2x",
      ROWS,
      "Add to list",
      "Shops near you",
      "Nutrition",
      "Sugar 9 g",
      "Method",
      STEPS,
      "Notes",
      "Pears will do.",
    ],
  ],
  [
    "a list that is printed twice",
    [MENU, TOP, "Ingredients", ROWS, "Ingredients", ROWS, "Method", STEPS],
  ],
  [
    "ingredients and credits under the steps",
    [
      MENU,
      TOP,
      "Ingredients",
      ROWS,
      "Method",
      STEPS.map((step, at) => [step, ROWS[at + 1], "Jo Park"]),
    ],
  ],
  [
    "the method above the list",
    [MENU, TOP, "Method", STEPS, "Ingredients", ROWS, "Print"],
  ],
])("%s", (_, parts) => {
  it("gives the whole recipe", () =>
    expect(read(...parts)).toMatchObject(RECIPE))

  it("gives only its method as instructions", () => {
    expect(parseMethod(copyOf(...parts), catalog).value).toEqual(STEPS)
  })
})

it("lists as skipped only a page's lines near the list", () => {
  expect(read(MENU, CARD, MENU).skipped.map(({ source }) => source)).toEqual([
    ...TOP.slice(2),
    "Ingredients",
    "Method",
  ])
})

it("reads a page in another language", () => {
  const step =
    "Die Quitten halbieren und mit dem Honig im Ofen etwa eine Stunde weich backen."
  expect(
    read(
      MENU,
      "Quitten aus dem Ofen",
      "von Jo",
      "Zutaten für",
      "3",
      "Portionen",
      "2",
      "Quitten",
      "3 EL",
      "Honig",
      "Zubereitung",
      step,
      "Weitere Rezepte",
      "Apfelkuchen"
    )
  ).toMatchObject({
    name: "Quitten aus dem Ofen",
    servings: 3,
    goods: ["Quitten", "Honig"],
    steps: [step],
  })
})

it("follows numbered steps past a tip", () => {
  const { steps } = read(
    MENU,
    "Ingredients",
    ROWS,
    "Method",
    "1",
    STEPS[0],
    "Tip",
    "Any grain will do.",
    "2",
    STEPS[2],
    MENU
  )
  expect(steps).toEqual([`1. ${STEPS[0]}`, `2. ${STEPS[2]}`])
})

it("joins the parts of a dish that each have a list and a method", () => {
  const part = (name, row, step) => [name, "Ingredients", row, "Method", step]
  expect(
    read(
      part("For the base", ROWS[1], STEPS[0]),
      part("For the top", ROWS[2], STEPS[2])
    )
  ).toMatchObject({
    goods: ["For the base: spelt", "For the top: quinces"],
    steps: [STEPS[0], STEPS[2]],
  })
})

it.each([
  ["Makes 12 buns", "", 12],
  ["Makes 2 cups", "", null],
  ["Makes 1 loaf", "", null],
  ["Makes 24\nServes 8", "", 8],
  ["", "Serves 5", 5],
  ["", "Nutrition\nServing: 1 bun", null],
])(
  "with %j above the list and %j below, it serves %j",
  (above, below, servings) => {
    expect(read(above, "Ingredients", ROWS, below).servings).toBe(servings)
  }
)

it("takes a lone heading on top for the name, unless it is a part of the dish", () => {
  expect(read("Leek soup", "", "2 leeks", "1 l stock")).toMatchObject({
    name: "Leek soup",
    goods: ["leeks", "stock"],
  })
  expect(read("Topping", "2 leeks")).toMatchObject({
    name: "",
    goods: ["Topping: leeks"],
  })
})

it("keeps goods that open like a step", () => {
  expect(
    read("2 leeks", "Roast peppers in oil", "Peel and juice of 1 lime")
  ).toMatchObject({
    goods: ["leeks", "Roast peppers in oil", "lime"],
    steps: [],
  })
})

describe("a method alone", () => {
  it.each([
    [
      [
        "Stir the pot with:",
        "250 g spelt",
        "1 l kefir",
        "Bake it in a tin.",
        "Notes",
        "It keeps.",
      ],
    ],
    [["Set the dial to", "4"]],
  ])("keeps every line of %j", (lines) => {
    expect(parseMethod(copyOf(lines), catalog).value).toEqual(lines)
  })

  it("is refused past the limit", () => {
    expect(
      parseMethod(copyOf("x".repeat(LIMITS.pasteLength + 1)), catalog).ok
    ).toBe(false)
  })
})
