import { catalogWith } from "@/testing/catalogs"
import { acceptMatch, matchProduct } from "../match/match-product"
import { parseLine } from "../parse-line"

const matchAgainst = (name, product) =>
  matchProduct(name, catalogWith([product]))

it("maps a name or a synonym by itself, in any case", () => {
  const catalog = catalogWith(["Aubergine"], { eggplant: "Aubergine" })
  for (const name of [" aubergine ", "EGGPLANT"]) {
    expect(matchProduct(name, catalog)).toMatchObject({
      kind: "exact",
      product: { id: "Aubergine" },
    })
  }
  expect(matchProduct("eggplants", catalog).kind).toBe("inflected")
})

it.each([
  ["lime", "Limes", "inflected"],
  ["bay leaves", "bay leaf", "inflected"],
  ["jalapenos", "jalapeño", "inflected"],
  ["brocolli", "broccoli", "near"],
  ["greek yoghurt", "Greek yogurt", "near"],
  ["tumeric", "turmeric", "near"],
  ["corn flour", "cornflour", "near"],
  ["ripe banana", "bananas", "near"],
])("preselects %s as %s", (name, product, kind) => {
  expect(matchAgainst(name, product)).toMatchObject({
    kind,
    product: { name: product },
  })
})

it.each([
  ["butter", "batter"],
  ["red lentils", "green lentils"],
  ["salted butter", "unsalted butter"],
  ["lime", "lima"],
  ["beef", "beer"],
  ["pasta", "paste"],
  ["custard", "mustard"],
  ["pepper", "peppers"],
  ["pâte", "pâté"],
  ["macarons", "macaroon"],
  ["boiled ham", "broiled ham"],
  ["1% milk", "2% milk"],
  ["fresh ginger", "ginger"],
])("never takes %s for %s", (one, other) => {
  expect(matchAgainst(one, other).kind).toBe("unknown")
  expect(matchAgainst(other, one).kind).toBe("unknown")
})

it("asks about a bracket that may change the product, until it is a synonym", () => {
  const products = [
    "pepper",
    "bell pepper",
    "red bell pepper",
    "red pepper",
    "red wine",
  ]
  const matchIn = (catalog) =>
    matchProduct(parseLine("2 bell pepper (red)", catalog)[0].name, catalog)

  const first = matchIn(catalogWith(products))
  expect(first.kind).toBe("unknown")
  expect(first.suggestions.map(({ name }) => name).sort()).toEqual([
    "bell pepper",
    "red bell pepper",
    "red pepper",
  ])
  expect(first.suggestions[0].name).toBe("red bell pepper")

  const second = matchIn(
    catalogWith(products, { "bell pepper (red)": "red bell pepper" })
  )
  expect(second).toMatchObject({
    kind: "exact",
    product: { name: "red bell pepper" },
  })
})

it("accepts a preselected product, or makes a new one on the suggested shelf", () => {
  const catalog = catalogWith(["limes"])
  const accept = (name, hints) =>
    acceptMatch(name, matchProduct(name, catalog, hints))
  expect(accept("lime")).toEqual({ kind: "known", productId: "limes" })
  expect(accept("tomatoes")).toEqual({
    kind: "new",
    name: "tomatoes",
    categoryId: "produce",
  })
  expect(accept("tomatoes", { unitId: "can", note: "" }).categoryId).toBe(
    "tins"
  )
  expect(accept("zzyzx").categoryId).toBeNull()
})
