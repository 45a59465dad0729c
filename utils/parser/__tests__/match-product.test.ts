import * as fc from "fast-check"
import { catalogWith } from "@/testing/catalogs"
import { productKey } from "@/utils/catalog/product-key"
import { draftOf, matchProduct } from "../match/match-product"
import { parseLine } from "../parse-line"

function matchLine(line, catalog = catalogWith(), more = {}) {
  const [row] = parseLine(line, catalog)
  return matchProduct(row.name, catalog, { ...row, ...more })
}

/** The catalog once a line is saved on a new install. */
function savedFrom(line) {
  const { name, categoryId } = matchLine(line)
  return catalogWith([{ name, categoryId }])
}

const bothWays = (pairs) => pairs.flatMap((pair) => [pair, pair.toReversed()])

const SAME = [
  ["50 g parmesan", "1 cup grated Parmesan cheese"],
  ["2 scallions", "1 bunch spring onions"],
  ["1 bunch parsley", "2 tbsp fresh flat-leaf parsley leaves"],
  ["1 Zwiebel", "2 Zwiebeln"],
  ["2 œufs", "3 oeufs"],
  ["1 tsp kosher salt", "1 pinch fine sea salt"],
  ["1 tsp cumin", "1 tsp cumin powder"],
  ["1 tsp thyme", "1 tbsp thyme, dried"],
  ["2 sprigs thyme", "1 tsp fresh thyme"],
  ["2 sprigs oregano", "1 tsp chopped oregano"],
  ["1 tsp ginger", "1 tbsp ground ginger"],
  ["1 can tomatoes", "400 g chopped tomatoes"],
  ["2 chopped tomatoes", "300 g tomatoes, chopped"],
  ["1 can chickpeas", "1 cup tinned garbanzo beans"],
  ["1 can lychees", "200 g tinned lychees"],
  ["50 g sugar, brown", "1 cup packed light brown sugar"],
  ["1 lemon", "2 tbsp fresh lemon juice"],
  ["2 eggs", "3 egg yolks"],
  ["200 g rice", "2 cups cooked rice"],
  ["1 orange", "50 ml freshly squeezed orange juice"],
  ["2 peppers", "1 pepper, diced"],
  ["1 tbsp Acme® olive oil", "1 tbsp extra-virgin olive oil"],
  ["100 g Wensleydale", "50 g Wensleydale cheese"],
  ["1 l vegetable stock", "500 ml hot vegetable bouillon"],
  ["1 broccoli", "200 g broccoli florets"],
  ["2 ripe quinces", "1 quince"],
  ["4 Eier", "1 Eigelb"],
  ["4 eggs", "1 yolk"],
  ["1 citron", "3 cl de jus de citron"],
  ["1 Mispel", "3 Mispeln"],
  ["1 Dose Tomaten", "400 g Tomaten aus der Dose"],
  ["1 can tomatoes", "1 boîte de tomates"],
  ["500 g chicken", "200 g chicken, cooked and shredded"],
]

it.each(bothWays(SAME))("takes the product of “%s” for “%s”", (one, other) => {
  const { kind } = matchLine(other, savedFrom(one))
  expect(["exact", "inflected", "same"]).toContain(kind)
})

const APART = [
  ["500 g tomatoes", "1 can tomatoes"],
  ["500 g tomatoes", "400 g tin tomatoes"],
  ["100 g sugar", "50 g sugar, brown"],
  ["200 ml cream", "100 ml cream (sour)"],
  ["2 sprigs thyme", "1 tbsp thyme, dried"],
  ["200 g spinach", "200 g spinach, frozen"],
  ["200 g pasta", "200 g pasta, gluten-free"],
  ["1 can chickpeas", "200 g chickpeas, soaked overnight"],
  ["1 bunch coriander", "1 tsp coriander"],
  ["1 tsp cumin", "1 tsp cumin seeds"],
  ["2 cloves garlic", "1 tsp garlic powder"],
  ["1 red pepper", "1 tsp red pepper flakes"],
  ["1 red onion", "1 glass red wine"],
  ["1 tbsp soy sauce", "1 cup marinara sauce"],
  ["100 g milk chocolate", "1 l chocolate milk"],
  ["1 loaf bread", "1 loaf walnut bread"],
  ["1 kg potatoes", "1 bag potato wedges"],
  ["1 orange", "1 cup orange juice"],
  ["1 broccoli", "6 broccoli florets"],
  ["1 chicken", "8 chicken pieces"],
  ["1 cup water", "1 bottle water"],
  ["100 g Zucker", "20 g Zucker, braun"],
  ["100 g de sucre", "20 g de sucre (roux)"],
  ["100 g rice", "100 g rice, black"],
  ["100 g flour", "100 g flour (chestnut)"],
  ["300 g Tomaten", "400 g Tomaten (Dose)"],
  ["300 g prawns", "200 g peeled cooked prawns"],
  ["300 g de poulet", "300 g de poulet haché"],
  ["red lentils", "green lentils"],
  ["1% milk", "2% milk"],
  ["pepper", "peppers"],
  ["mint", "mints"],
  ["cream", "hand cream"],
  ["pâte", "pâté"],
  ["butter", "batter"],
  ["beef", "beer"],
  ["pasta", "paste"],
  ["macarons", "macaroon"],
]

it.each(bothWays(APART))("keeps “%s” from “%s”, unasked", (one, other) => {
  const match = matchLine(other, savedFrom(one))
  expect(match).toMatchObject({ kind: "unknown", suggestions: [] })
  expect(productKey(match.name)).not.toBe(productKey(matchLine(one).name))
})

it.each([...SAME, ...APART].flat())(
  "reads “%s” the same once saved",
  (line) => {
    const [row] = parseLine(line, catalogWith())
    const match = matchLine(line)
    const again = matchProduct(match.name, savedFrom(line), draftOf(row, match))
    expect(again).toMatchObject({ kind: "exact", note: match.note })
  }
)

it.each([
  ["2 tbsp fresh parsley leaves", "parsley", "", "produce"],
  ["50 g unsalted butter, melted", "butter", "unsalted, melted", "dairy"],
  ["1 kg Yukon Gold potatoes", "potatoes", "Yukon Gold", "produce"],
  ["1 tsp ground cumin", "ground cumin", "", "spices"],
  ["2 cans tomatoes", "canned tomatoes", "", "tins"],
  ["50 g sugar, brown", "brown sugar", "", "baking"],
  ["2 tbsp lemon juice, to taste", "lemon", "juice, to taste", "produce"],
  ["3 egg yolks", "eggs", "yolks", "dairy"],
  ["200 g cooked pasta", "pasta", "cooked", "grains"],
  ["200 g pasta, cooked", "pasta", "to be cooked", "grains"],
  ["100 g butter, frozen", "butter", "frozen", "dairy"],
  ["200 g peas, fresh or frozen", "peas", "fresh or frozen", "frozen"],
  ["1 Red Onion", "Red onion", "", "produce"],
  ["1 Rote Zwiebel", "Rote Zwiebel", "", "produce"],
  ["2 soft drinks", "soft drinks", "", "drinks"],
  ["1 Dose Tomaten", "Tomaten (Dose)", "", "tins"],
  ["1 TL Thymian", "Thymian (getrocknet)", "", "spices"],
  ["3 Zwiebeln, rot", "rote Zwiebeln", "", "produce"],
  ["3 Eigelb", "Eier", "Eigelb", "dairy"],
  ["1 cup cored and diced tomato", "tomato", "cored and diced", "produce"],
  ["1 zzyzx", "zzyzx", "", null],
])("makes “%s” a new product %s", (line, name, note, categoryId) => {
  const [row] = parseLine(line, catalogWith())
  expect(draftOf(row, matchLine(line))).toMatchObject({
    product: { kind: "new", name, categoryId },
    quantity: row.quantity,
    note,
  })
})

describe("the user's own names", () => {
  const nameIn = (line, ...known) =>
    matchLine(line, catalogWith(...known)).product?.name

  it("map by themselves, in any case, number or ligature", () => {
    const catalog = catalogWith(["Aubergine", "flour"], {
      brinjal: "Aubergine",
    })
    const kinds = [" aubergine ", "BRINJAL", "brinjals", "ﬂour"].map(
      (name) => matchProduct(name, catalog).kind
    )
    expect(kinds).toEqual(["exact", "exact", "inflected", "inflected"])
  })

  it("win over the guide", () => {
    expect(nameIn("1 tsp sea salt", ["salt", "sea salt"])).toBe("sea salt")
    expect(nameIn("1 tsp fine sea salt", ["salt", "sea salt"])).toBe("sea salt")
    expect(nameIn("1 tsp lime juice", ["limes", "lime juice"])).toBe(
      "lime juice"
    )
    expect(
      nameIn("2 scallions", ["spring onions", "leeks"], { scallions: "leeks" })
    ).toBe("leeks")
    expect(
      nameIn("1 can tomatoes", ["Mutti"], { "tinned tomatoes": "Mutti" })
    ).toBe("Mutti")
  })

  it("are not taken for another variety", () => {
    expect(nameIn("50 g butter", ["unsalted butter"])).toBe("unsalted butter")
    expect(nameIn("50 g salted butter", ["unsalted butter"])).toBeUndefined()
  })

  it("lose no word of the row", () => {
    expect(matchLine("1 cup heavy cream", catalogWith(["cream"])).note).toBe(
      "heavy"
    )
  })

  it("are read with their shelf", () => {
    const catalog = catalogWith([
      { name: "thyme", categoryId: "spices" },
      { name: "tomatoes", categoryId: "tins" },
    ])
    expect(matchLine("1 can tomatoes", catalog).product.name).toBe("tomatoes")
    expect(matchLine("1 tsp dried thyme", catalog).product.name).toBe("thyme")
    for (const line of ["2 sprigs thyme", "1 tbsp fresh thyme"]) {
      expect(matchLine(line, catalog)).toMatchObject({
        kind: "unknown",
        name: "fresh thyme",
      })
    }
  })
})

it.each([
  ["7 fresh basil leaves", "leaf", "basil"],
  ["4 lemon wedges", "wedge", "lemon"],
  ["2 bay leaves", null, "bay leaves"],
  ["6 broccoli florets", null, "broccoli florets"],
])("counts “%s” by the unit %s", (line, unitId, name) => {
  const [row] = parseLine(line, catalogWith())
  expect(draftOf(row, matchLine(line))).toMatchObject({
    unitId,
    product: { name },
  })
})

it.each(["lemon juice", "cooked rice", "cooked chicken", "Eigelb"])(
  "takes a typed “%s” as a good of its own",
  (name) => {
    const catalog = catalogWith(["lemons", "rice", "chicken", "eggs"])
    const match = matchLine(name, catalog, { isTyped: true })
    expect(match).toMatchObject({ kind: "unknown", name, note: "" })
  }
)

it("preselects a near spelling, but only offers it for a typed good", () => {
  const catalog = catalogWith(["turmeric"])
  const product = { name: "turmeric" }
  expect(matchLine("tumeric", catalog)).toMatchObject({ kind: "near", product })
  expect(matchLine("tumeric", catalog, { isTyped: true })).toMatchObject({
    kind: "unknown",
    suggestions: [product],
  })
})

it("suggests a product that differs by a word it cannot judge", () => {
  const catalog = catalogWith(["lemons", "lemon curd", "preserved lemons"])
  expect(matchLine("2 Amalfi lemons", catalog)).toMatchObject({
    kind: "unknown",
    suggestions: [{ name: "lemons" }],
  })
})

it("asks about a bracket that changes the product, until it is a synonym", () => {
  const products = ["pepper", "bell pepper", "red bell pepper"]
  const product = { name: "red bell pepper" }
  const first = matchLine("2 bell pepper (red)", catalogWith(products))
  expect(first).toMatchObject({ kind: "near", product })

  const taught = catalogWith(products, { [first.text]: product.name })
  expect(matchLine("2 bell pepper (red)", taught)).toMatchObject({
    kind: "exact",
    product,
  })
})

it("gives any name a product name", () => {
  const word = fc.oneof(
    fc.constantFrom("fresh", "ripe", "juice", "cooked", "egg", "(", ",", "®"),
    fc.string({ unit: "grapheme" })
  )
  const text = fc.array(word).map((words) => words.join(" ").trim())
  const catalog = catalogWith(["eggs", "???"])
  fc.assert(
    fc.property(text.filter(Boolean), text, (name, note) => {
      expect(matchProduct(name, catalog, { note }).name.trim()).not.toBe("")
    }),
    { seed: 1 }
  )
})
