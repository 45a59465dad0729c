import * as fc from "fast-check"
import { catalogWith } from "@/testing/catalogs"
import { patchLookup } from "@/utils/catalog/lookup"
import { matchProduct } from "@/utils/parser/match/match-product"

const suggestCategory = (...row) => matchProduct(...row).categoryId

const catalog = catalogWith()

/** Rows of `name | shelf`, with an optional `| unit | note`. */
function expectShelves(rule, table) {
  const rows = table
    .trim()
    .split("\n")
    .map((row) => row.split("|").map((cell) => cell.trim()))
  test.each(
    rows.map(([name, shelf, unit = "", note = ""]) => [name, unit, note, shelf])
  )(`${rule}: %s %s %s`, (name, unit, note, shelf) => {
    const hints = { unitId: unit || null, note }
    expect(suggestCategory(name, catalog, hints)).toBe(shelf || null)
  })
}

expectShelves(
  "the last known word decides",
  `
  chicken stock | tins
  egg noodles | grains
  chocolate milk | dairy
  milk chocolate | snacks
  strawberry yogurt | dairy
  walnut bread | bakery
  leg of mutton | meat
  hot dog buns | bakery
  cheese and onion crisps | snacks
  parmesan shavings | dairy
  vitamin D milk | dairy`
)

expectShelves(
  "a phrase beats its last word",
  `
  coconut milk | tins
  smooth peanut butter | tins
  black pepper | spices
  red pepper | produce
  red pepper flakes | spices
  mango ice cream | frozen
  bicarbonate of soda | baking
  hand cream | household
  pigs in blankets | meat
  half & half | dairy`
)

expectShelves(
  "a vague word counts only when alone",
  `
  garlic cloves | produce
  cloves | spices
  celery ribs | produce
  ribs | meat
  tea bags | drinks
  bags | household
  gelatine powder | baking`
)

expectShelves(
  "what follows the product only describes it",
  `
  tuna in olive oil | tins
  oil for the chicken | sauces
  yogurt with honey | dairy
  rice (to go with the fish) | grains
  bone-in pork chops | meat
  large, ripe pears | produce`
)

expectShelves(
  "of two choices the first decides, unless they share a noun",
  `
  butter or oil | dairy
  fish or beef stock | tins`
)

expectShelves(
  "a kind may follow its noun",
  `
  milk, coconut | tins
  pepper (green) | produce
  tomatoes, chopped | produce`
)

expectShelves(
  "goods that are never food ignore scents and flavours",
  `
  dish soap | household
  dog food | household
  cat biscuits with salmon | household
  shampoo coconut | household
  baby wipes | household
  cough syrup | household
  tin foil | household
  baby carrots | produce
  catfish | meat`
)

expectShelves(
  "the state in the name moves a food",
  `
  frozen peas | frozen
  frozen yogurt | frozen
  fresh peas | produce
  fresh or frozen raspberries | produce
  fresh thyme | produce
  dried thyme | spices
  oregano | spices
  fresh oregano | produce
  ground ginger | spices
  fresh ground coriander | spices
  onion powder | spices
  skimmed milk powder | baking
  ground lamb | meat
  ground coffee | drinks
  dry cider | drinks
  dried mango | baking
  chickpeas | tins
  dried chickpeas | grains
  fresh sardines | meat
  tinned salmon | tins
  pears in light syrup | tins`
)

expectShelves(
  "the unit and the note move a food",
  `
  tomatoes | tins | can
  tomatoes | tins | g | 2 x 400 g tins
  beetroot | tins | | from a jar
  spinach | frozen | g | frozen
  marjoram | produce | sprig
  ginger | spices | tsp
  ginger | produce | tsp | grated
  zorblat | tins | can
  beer | drinks | can
  cat food | household | can
  mayonnaise | sauces | jar`
)

expectShelves(
  "a note about cooking or an alternative moves nothing",
  `
  plums | produce | | you can leave the skins on
  prawns | meat | | thawed if frozen
  cherries | produce | | fresh or frozen
  fresh spinach | produce | | frozen works too
  parsley | produce | | rinsed and dried
  butter | dairy | | frozen, then grated
  lemon | produce | | sliced, for the tin`
)

expectShelves(
  "spelling and number",
  `
  JALAPEÑOS | produce
  Crème Fraîche | dairy
  corn-flakes | grains
  icecream | frozen
  brocolli | produce
  cloudberries | produce
  pepper | spices
  peppers | produce
  mints | snacks
  roasted red peppers | tins`
)

expectShelves(
  "no idea",
  `
  zorblat |
  constructor |
  something for Sunday |
  ??? |`
)

test("follows a renamed category", () => {
  const chilled = { id: "dairy", name: "Chilled", createdAt: 0 }
  const categories = patchLookup(catalog.categories, [chilled])
  expect(suggestCategory("milk", { ...catalog, categories })).toBe("dairy")
})

test("suggests nothing where the category was deleted", () => {
  const categories = patchLookup(catalog.categories, [], ["dairy"])
  expect(suggestCategory("milk", { ...catalog, categories })).toBeNull()
})

test("any text gives an existing category or nothing", () => {
  const text = fc.string({ unit: "grapheme" })
  fc.assert(
    fc.property(text, text, (name, note) => {
      const id = suggestCategory(name, catalog, { unitId: null, note })
      expect([null, ...catalog.categories.byId.keys()]).toContain(id)
    })
  )
})

test.each([
  ["pepper", 2, null, "produce"],
  ["pepper", 2, "tsp", "spices"],
  ["pepper", null, null, "spices"],
  ["white pepper", 1, null, "spices"],
  ["gingerroot", 1, "tbsp", "produce"],
])("%s with the amount %s %s", (name, quantity, unitId, shelf) => {
  const hints = { quantity, unitId, note: "" }
  expect(suggestCategory(name, catalog, hints)).toBe(shelf)
})
