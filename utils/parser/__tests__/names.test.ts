import { catalogWith } from "@/testing/catalogs"
import { parseGoods, parseLine } from "../parse-line"

const starter = catalogWith()
const namesOf = (text, catalog = starter) =>
  parseLine(text, catalog).map(({ name }) => name)

const KINDS = {
  "preparation and size": [
    ["2 large turnips, peeled", "turnips", "large, peeled"],
    [
      "1 cup peeled, cored and thinly sliced quince",
      "quince",
      "peeled, cored and thinly sliced",
    ],
    ["2 tbsp fresh snipped chervil", "fresh chervil", "snipped"],
    ["50 g cold lard", "lard", "cold"],
    ["50 g well-drained okra", "okra", "well-drained"],
    ["1 cup any nut milk", "nut milk", "any"],
    ["2 gnarly, earthy parsnips", "gnarly, earthy parsnips", ""],
    ["1 cup 2-inch lengths runner beans", "runner beans", "2-inch lengths"],
  ],
  "words that make another product": [
    ["2 cups chopped tomatoes", "tomatoes", "chopped"],
    ["300 g minced lamb", "minced lamb", ""],
    ["300 g freshly ground pork", "ground pork", "freshly"],
    ["1 tin chopped tomatoes", "chopped tomatoes", ""],
    ["200 g frozen sliced okra", "frozen sliced okra", ""],
    [
      "2 skinless, boneless duck breasts",
      "skinless, boneless duck breasts",
      "",
    ],
    ["1 tin sardines in olive oil", "sardines in olive oil", ""],
    ["200 g kefir unsweetened", "kefir unsweetened", ""],
  ],
  "a note with no comma": [
    ["2 turnips roughly diced", "turnips", "roughly diced"],
    ["1 cup spelt spooned and levelled", "spelt", "spooned and levelled"],
    ["2 duck legs skinless and boneless", "duck legs", "skinless and boneless"],
    ["1 swede in thin wedges", "swede", "in thin wedges"],
    ["sumac to taste", "sumac", "to taste"],
    ["Optional: 1 tsp sumac", "sumac", "Optional"],
  ],
  brackets: [
    ["1 bell pepper (red), diced", "bell pepper (red)", "diced"],
    ["1 bell pepper (red if you can)", "bell pepper", "red if you can"],
    ["2 plum (Roma) tomatoes", "plum tomatoes", "Roma"],
    ["1 swede ((peeled))", "swede", "peeled"],
    ["1 swede (peeled", "swede", "peeled"],
    ["1 swede* ($0.80)", "swede", ""],
  ],
  alternatives: [
    ["2 tbsp butter or oil", "butter", "or oil"],
    ["2 tbsp butter or walnut oil", "butter", "or walnut oil"],
    ["1 l veal or lamb stock", "veal stock", "or lamb stock"],
    ["1 red or green cabbage", "red cabbage", "or green"],
    ["200 g fresh or frozen okra", "okra", "fresh or frozen"],
    [
      "1 cup short-grain white or brown rice",
      "short-grain white rice",
      "or brown rice",
    ],
    ["1 cup whole or 2% milk", "whole milk", "or 2%"],
    ["1 cup reserved bean stock", "bean stock", "reserved"],
    ["100 g cheese, gouda", "cheese", "gouda"],
  ],
}

describe.each(Object.entries(KINDS))("%s", (_, cases) => {
  it.each(cases)("%s", (text, name, note) => {
    expect(parseLine(text, starter)).toMatchObject([
      { name, note, source: text },
    ])
  })
})

describe("several products on a line", () => {
  it.each([
    ["salt and pepper", ["salt", "pepper"]],
    ["Salt & freshly ground white pepper", ["Salt", "white pepper"]],
    ["milk, eggs and bread", ["milk", "eggs", "bread"]],
    ["2 l milk, 6 eggs", ["milk", "eggs"]],
    ["mac and cheese", ["mac and cheese"]],
    ["cheese and onion crisps", ["cheese and onion crisps"]],
    ["2 red and yellow peppers", ["red and yellow peppers"]],
    ["1 leek, washed and sliced", ["leek"]],
    ["oil, olive", ["oil"]],
    ["herbs, such as mint and dill", ["herbs"]],
    ["2 cups pears, 3 small pears", ["pears"]],
  ])("%s", (text, names) => expect(namesOf(text)).toEqual(names))

  it("gives an amount to all of them only with 'each'", () => {
    const quantities = (text) =>
      parseLine(text, starter).map((row) => row.quantity)
    expect(quantities("2 tsp each cumin and paprika")).toEqual([2, 2])
    expect(quantities("2 l milk and bread")).toEqual([2, null])
  })

  it("shares a closing note", () => {
    const rows = parseLine("mint and dill, to serve", starter)
    expect(rows.map(({ note }) => note)).toEqual(["to serve", "to serve"])
  })
})

describe("known products keep all their words", () => {
  const catalog = catalogWith(
    [
      "chopped nuts",
      "Cream (baking)",
      "milk for coffee",
      "oil and vinegar",
      "9 Lives",
      "pound cake",
      "rice",
    ],
    { "large whites": "rice" }
  )

  it.each([
    ["50 g chopped nuts, toasted", "chopped nuts"],
    ["200 ml cream (baking), whipped", "cream (baking)"],
    ["1 l milk for coffee", "milk for coffee"],
    ["oil and vinegar, to serve", "oil and vinegar"],
    ["9 lives", "9 lives"],
    ["1 pound cake", "pound cake"],
    ["2 large whites", "large whites"],
    ["1 cup rice or oat milk", "rice milk"],
  ])("%s", (text, name) => expect(namesOf(text, catalog)).toEqual([name]))
})

describe("a typed line", () => {
  it("is never taken for a heading", () => {
    expect(namesOf("Topping:")).toEqual(["Topping"])
    expect(namesOf("For the glaze")).toEqual(["For the glaze"])
  })

  it.each(["", " - ", "2", "2 cups", "200 g, sifted"])(
    "gives no row for %j",
    (text) => {
      expect(namesOf(text)).toEqual([])
    }
  )

  it("moves the end of an overlong name to the note", () => {
    const [{ name, note }] = parseLine("plum ".repeat(50), starter)
    expect(name).toHaveLength(199)
    expect(`${name} ${note} `).toBe("plum ".repeat(50))
  })
})

it.each([
  ["Optional: capers and finely sliced radishes", ["capers", "radishes"]],
  ["to serve: kefir, dill, radishes", ["kefir", "dill", "radishes"]],
  ["50 g rye flour and 90 g oat flour", ["50 rye flour", "90 oat flour"]],
  ["2 red onions, 3 spring onions", ["2 red onions", "3 spring onions"]],
  ["2 white and 3 red onions", ["2 white onions", "3 red onions"]],
  ["3 eggs + 2 yolks", ["3 eggs", "2 yolks"]],
  ["300g spelt 80g lard 2 leeks", ["300 spelt", "80 lard", "2 leeks"]],
  ["3 tbsp lime juice 2 limes", ["3 lime juice 2 limes"]],
  ["kefir, yoghurt, quark, or cream", ["kefir"]],
  ["2 ducks, legs boned and fat reserved", ["2 ducks"]],
  ["Pfeffer und Salz", ["Pfeffer", "Salz"]],
])("buys each good of %j once", (text, goods) => {
  expect(
    parseLine(text, starter).map(({ quantity, name }) =>
      [quantity, name].filter(Boolean).join(" ")
    )
  ).toEqual(goods)
})

it.each([
  ["kefir, Zorblets, de-icer", ["kefir", "Zorblets", "de-icer"]],
  ["Zorblets, kefir", ["Zorblets", "kefir"]],
  ["milk and Zorblets", ["milk", "Zorblets"]],
  ["Head and Shoulders", ["Head and Shoulders"]],
  ["turnips, sliced", ["turnips (sliced)"]],
  ["kefir, organic, eggs, large", ["kefir (organic)", "eggs (large)"]],
  ["kefir, the blue one", ["kefir (the blue one)"]],
  ["pasta, any kind; tea\nsoap", ["pasta (any kind)", "tea", "soap"]],
])("reads the typed goods %j", (text, goods) => {
  const rows = parseGoods(text, starter).value
  expect(
    rows.map(({ name, note }) => (note ? `${name} (${note})` : name))
  ).toEqual(goods)
})
