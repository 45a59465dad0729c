import { catalogWith } from "@/testing/catalogs"
import { patchLookup } from "@/utils/catalog/lookup"
import { checkTypedLine, parseLine } from "../parse-line"

const starter = catalogWith()
const rowOf = (text, catalog = starter) => {
  const rows = parseLine(text, catalog)
  expect(rows).toHaveLength(1)
  return rows[0]
}
const briefOf = (text, catalog = starter) => {
  const { quantity, unitId, name } = rowOf(text, catalog)
  return [quantity && Number(quantity.toFixed(3)), unitId, name]
}

const KINDS = {
  "numbers that count nothing": [
    ["85/15 minced lamb", null, null, "85/15 minced lamb"],
    ["2nd class envelopes x6", 6, null, "2nd class envelopes"],
    ["12v fuse", null, null, "12v fuse"],
    ["1:1 baking blend", null, null, "1:1 baking blend"],
    ["aspirin 300 mg x2", 2, null, "aspirin"],
  ],
  "slips in a unit": [
    ["2 tablespons tahini", 2, "tbsp", "tahini"],
    ["1 teasopon sumac", 1, "tsp", "sumac"],
    ["2 packaged salads", 2, null, "packaged salads"],
    ["3 teacakes", 3, null, "teacakes"],
  ],
  "amounts that are easy to misread": [
    ["three hundred and twenty grams spelt", 320, "g", "spelt"],
    ["half a 300 g jar of tahini", 150, "g", "tahini"],
    ["2 à 3 navets", 3, null, "navets"],
    ["8/10 radishes", 10, null, "radishes"],
    ["7/8 cup kefir", 0.875, "cup", "kefir"],
    ["2/3rds cup kefir", 0.667, "cup", "kefir"],
    ["2 AND 1/4 CUPS SPELT", 2.25, "cup", "SPELT"],
    ["...3 turnips", 3, null, "turnips"],
    ["300g x 3 tins hominy", 900, "g", "hominy"],
    ["90g/3oz lard, plus 30g/1oz for the tin", 120, "g", "lard"],
    ["quail eggs x 12 small", 12, null, "quail eggs"],
    ["18 ct quail eggs", 18, null, "quail eggs"],
    ["un litro y medio de leche", 1.5, "l", "leche"],
    ["chervil a small bunch, picked", 1, "bunch", "chervil"],
    ["2 x 200 g pouches spelt", 400, "g", "spelt"],
    ["Pastry: 300 g rye flour", 300, "g", "rye flour"],
    ["1 media zucchina", 1, null, "zucchina"],
    ["dos de lieu", null, null, "dos de lieu"],
    ["drei Quitten", 3, null, "Quitten"],
    ["350,swede,g", 350, "g", "swede"],
    ["350\tswede\tg", 350, "g", "swede"],
    ["1\u202f350;g;turnips", 1350, "g", "turnips"],
    ["350gswede", 350, "g", "swede"],
    ["2grapefruits", 2, null, "grapefruits"],
    ["150 g gram flour", 150, "g", "gram flour"],
    ["Juice and grated zest of 3 limes", 3, null, "limes"],
  ],
  "slips and other languages": [
    ["2, 5 kg swede", 2.5, "kg", "swede"],
    ["2, 5 kg bags swede", 10, "kg", "swede"],
    ["2'500 g swede", 2500, "g", "swede"],
    ["l/4 cup kefir", 0.25, "cup", "kefir"],
    ["[ 3 ] quinces", 3, null, "quinces"],
    ["90 g ﬁne ﬂour", 90, "g", "fine flour"],
    ["3 etti di semola", 300, "g", "semola"],
    ["4 st morötter", 4, null, "morötter"],
    ["ett halvt äpple", 0.5, null, "äpple"],
    ["3 navets moyens", 3, null, "navets"],
    ["1 cucharada sopera de miel", 1, "tbsp", "miel"],
    ["3 Dosen à 200 g Mais", 600, "g", "Mais"],
    ["3 Knoblauchzehen", 3, "clove", "Knoblauch"],
    ["3 knoflookteentjes", 3, "clove", "knoflook"],
    ["3 hamburgers", 3, null, "hamburgers"],
  ],
  numbers: [
    ["2 ¼ kg quinces", 2.25, "kg", "quinces"],
    ["2⅝ cups spelt", 2.625, "cup", "spelt"],
    ["2-3/4 cups spelt", 2.75, "cup", "spelt"],
    ["2 and 1/4 cups spelt", 2.25, "cup", "spelt"],
    ["0,4 l kefir", 0.4, "l", "kefir"],
    ["350g swede", 350, "g", "swede"],
    ["g 350 di semola", 350, "g", "semola"],
    ["1 350 g quinces", 1350, "g", "quinces"],
    ["2 000 g swede", 2000, "g", "swede"],
    ["3medium turnips", 3, null, "turnips"],
  ],
  "number words": [
    ["half a dozen quail eggs", 6, null, "quail eggs"],
    ["2 dozen clams", 24, null, "clams"],
    ["twenty-four clams", 24, null, "clams"],
    ["a couple of quinces", 2, null, "quinces"],
    ["two and a half cups kefir", 2.5, "cup", "kefir"],
    ["1 cup and a half kefir", 1.5, "cup", "kefir"],
    ["two-thirds cup kefir", 0.667, "cup", "kefir"],
    ["half-pound chard", 0.5, "lb", "chard"],
    ["½ of a swede", 0.5, null, "swede"],
  ],
  ranges: [
    ["5—7 radishes", 7, null, "radishes"],
    ["2 to 2½ cups kefir", 2.5, "cup", "kefir"],
    ["1-1 1/2 cups kefir", 1.5, "cup", "kefir"],
    ["300/350 g chard", 350, "g", "chard"],
    ["800 g - 1 kg chard", 1000, "g", "chard"],
    ["2 large or 3 small turnips", 2, null, "turnips"],
    ["3 or more cups kefir", 3, "cup", "kefir"],
    ["3 cups or so of kefir", 3, "cup", "kefir"],
  ],
  sums: [
    ["1 cup plus 2 tbsp spelt", 1.125, "cup", "spelt"],
    ["1 cup minus 2 tbsp spelt", 0.875, "cup", "spelt"],
    ["1/2 + 1/4 cup spelt", 0.75, "cup", "spelt"],
    ["3 tbsp ghee (2 tbsp + 1 tbsp)", 3, "tbsp", "ghee"],
    ["3 eggs (2 for the dough, plus 1 to glaze)", 3, null, "eggs"],
    ["2 lb 4 oz chard", 2.25, "lb", "chard"],
    ["100 g spelt, plus 20 g for the board", 120, "g", "spelt"],
  ],
  "one amount said twice": [
    ["2 cups (260 g) spelt", 2, "cup", "spelt"],
    ["260g/9oz spelt", 260, "g", "spelt"],
    ["1 cup - 250 ml kefir", 1, "cup", "kefir"],
    ["500 ml 2 cups kefir", 500, "ml", "kefir"],
    ["2 cups spelt 260 g", 2, "cup", "spelt"],
  ],
  packs: [
    ["4 x 120g tins sardines", 480, "g", "sardines"],
    ["2 (14 oz) cans hominy", 28, "oz", "hominy"],
    ["2 - 14 oz cans hominy", 28, "oz", "hominy"],
    ["12-14 oz can hominy", 14, "oz", "hominy"],
    ["Two 14- ounce cans of hominy", 28, "oz", "hominy"],
    ["2 cans (14 oz each) hominy", 2, "can", "hominy"],
    ["2x1l kefir", 2, "l", "kefir"],
    ["4 (5 oz) trout fillets", 4, null, "trout fillets"],
    ["2 300 g steaks", 2, null, "steaks"],
    ["6 pack cider", 6, null, "cider"],
    ["jar 340 g sauerkraut", 1, "jar", "sauerkraut"],
    ["1 (1-pound, 4-ounce) can hominy", 1.25, "lb", "hominy"],
  ],
  lengths: [
    ["3 cm piece of galangal", 3, "cm", "galangal"],
    ["4cm/1½in piece of galangal", 4, "cm", "galangal"],
    ["2 10-inch wraps", 2, null, "wraps"],
    ["10-inch flan case", null, null, "flan case"],
  ],
  "an amount after the name": [
    ["kefir 2l", 2, "l", "kefir"],
    ["kefir x2", 2, null, "kefir"],
    ["kefir 500 ml x 3", 1500, "ml", "kefir"],
    ["2 x kefir", 2, null, "kefir"],
    ["Dinkel: 250 g", 250, "g", "Dinkel"],
    ["quinces (4)", 4, null, "quinces"],
    ["Turnip - 1 large, diced", 1, null, "Turnip"],
    ["semola g 250", 250, "g", "semola"],
    ["farina 00 250 g", 250, "g", "farina 00"],
    ["juice of half a pomelo", 0.5, null, "pomelo"],
  ],
  "numbers that are no amount": [
    ["4 bean chilli", null, null, "4 bean chilli"],
    ["4 bean burgers", 4, null, "bean burgers"],
    ["7 Up", null, null, "7 Up"],
    ["2 cans 7 Up", 2, "can", "7 Up"],
    ["00 flour", null, null, "00 flour"],
    ["0 as needed kefir", null, null, "kefir"],
    ["2% kefir", null, null, "2% kefir"],
    ["4-cheese blend", null, null, "4-cheese blend"],
    ["half and half", null, null, "half and half"],
    ["nappies size 4", null, null, "nappies size 4"],
    ["vitamin B12", null, null, "vitamin B12"],
    ["Roggenmehl 997", null, null, "Roggenmehl 997"],
    ["ghee for 2 pans", null, null, "ghee"],
  ],
  units: [
    ["2 T. tahini", 2, "tbsp", "tahini"],
    ["2 t tahini", 2, "tsp", "tahini"],
    ["6 FL. OZ. kefir", 6, "fl oz", "kefir"],
    ["2 loaves rye", 2, "loaf", "rye"],
    ["2 heaped Tablespoons of tahini", 2, "tbsp", "tahini"],
    ["3 cuillères à soupe d'eau", 3, "tbsp", "eau"],
    ["2 Prise(n) Zimt", 2, "pinch", "Zimt"],
    ["7 plump garlic cloves", 7, "clove", "garlic"],
    ["2 bay leaves", 2, null, "bay leaves"],
    ["pinch of sumac", 1, "pinch", "sumac"],
    ["a few sprigs savory", null, "sprig", "savory"],
  ],
  "unit words that are no unit": [
    ["7 whole cloves, toasted", 7, null, "whole cloves"],
    ["6 rolls", 6, null, "rolls"],
    ["bin bags", null, null, "bin bags"],
    ["tin foil", null, null, "tin foil"],
    ["2 strip steaks", 2, null, "strip steaks"],
    ["3 pak choi", 3, null, "pak choi"],
    ["2 T-bone steaks", 2, null, "T-bone steaks"],
  ],
}

describe.each(Object.entries(KINDS))("%s", (_, cases) => {
  it.each(cases)("%s", (text, ...expected) => {
    expect(briefOf(text)).toEqual(expected)
  })
})

describe("a pack size or second measure", () => {
  it.each([
    ["2 (15 oz) cans hominy", ["can", 15, "oz"], ""],
    ["1 can (15 oz) hominy", ["can", 15, "oz"], ""],
    ["2 cans hominy (15 oz), drained", ["can", 15, "oz"], "drained"],
    ["2 cans hominy (30 oz total)", ["can", 15, "oz"], ""],
    ["one 28-ounce can hominy", ["can", 28, "oz"], ""],
    ["2 x 400 g tins hominy", ["can", 400, "g"], ""],
    ["400g/14oz tin hominy", ["can", 400, "g"], ""],
    ["800 g hominy (2 tins)", ["can", 400, "g"], ""],
    ["800 g hominy (2 x 400 g tins)", ["can", 400, "g"], ""],
    ["jar 340 g sauerkraut", ["jar", 340, "g"], ""],
    ["2 x 400 g hominy", [null, 400, "g"], ""],
    ["4 (5 oz) trout fillets", [null, 5, "oz"], ""],
    ["4 trout fillets, about 5 oz each", [null, 5, "oz"], ""],
    ["2 turnips (about 300 g), diced", [null, 150, "g"], "diced"],
    ["2 turnips, diced (250 - 300 g)", [null, 150, "g"], "diced"],
    ["300 g turnips (about 2 medium)", [null, 150, "g"], "medium"],
    ["2 cups (240 g) spelt", ["cup", 120, "g"], ""],
    ["240g/8½oz/2 cups spelt", ["cup", 120, "g"], ""],
    [
      "2 tbsp spelt mixed with 1 tbsp water (15 g)",
      null,
      "mixed with 1 tbsp water (15 g)",
    ],
    ["200 g spelt, or 100 g", null, "or 100 g"],
    ["120g/4oz spelt", null, ""],
    ["1 cup spelt (3 cups cooked)", null, "3 cups cooked"],
    ["2 turnips, cut in 2 cm dice", null, "cut in 2 cm dice"],
    ["1 tbsp chervil (or 1 tsp dried)", null, "or 1 tsp dried"],
  ])("%s", (text, size, note) => {
    const row = rowOf(text)
    expect([row.size && Object.values(row.size), row.note]).toEqual([
      size,
      note,
    ])
  })
})

describe("notes about the amount", () => {
  it.each([
    ["about 2 heaped tsp sumac", "about, heaped"],
    ["100 g spelt, plus 20 g for the board", "some for the board"],
  ])("%s", (text, note) => expect(rowOf(text).note).toBe(note))

  it.each(["1/0 cup", "1.2.3 kg", "0 g", "5000000 g", "a little"])(
    "keeps %j as text, with no quantity",
    (amount) => {
      expect(rowOf(`${amount} spelt`)).toMatchObject({
        quantity: null,
        unitId: null,
        name: "spelt",
        note: amount,
      })
    }
  )
})

it.each([
  "80 g plus 1 tbsp ghee",
  "80 g ghee, plus 1 tbsp for the tin",
  "80 g ghee (+ 1 tbsp extra)",
])("gives the second amount of %j a row", (text) => {
  expect(parseLine(text, starter)).toMatchObject([
    { quantity: 80, unitId: "g", name: "ghee" },
    { quantity: 1, unitId: "tbsp", name: "ghee" },
  ])
})

it.each([
  ["60 g spelt per person", true, ""],
  ["spelt (60 g per serving)", true, ""],
  ["60 g pro Person spelt", true, ""],
  ["60 g spelt (15 g per person)", false, "15 g per person"],
])("tells whether %j is for each person", (text, isPerPerson, note) => {
  expect(rowOf(text)).toMatchObject({
    quantity: 60,
    name: "spelt",
    isPerPerson,
    note,
  })
})

describe("numbers with two readings", () => {
  it.each([
    ["2,400 g swede", 2400, 2.4],
    ["2.400 kg swede", 2.4, 2400],
    ["2 x 1.500 ml bottles cider", 3000, 3],
    ["2 400 g spelt", 2400, 800],
    ["21/2 cups spelt", 2.5, 10.5],
    ["3/4 turnips", 4, 0.75],
    ["3/4 turnip", 0.75, 4],
    ["¾ turnip", 0.75, null],
    ["3/4 cups kefir", 0.75, null],
    ["0,400 g saffron", 0.4, null],
  ])("%s", (text, quantity, otherQuantity) => {
    expect(rowOf(text)).toMatchObject({ quantity, otherQuantity })
  })
})

describe("the user's own units", () => {
  const changed = ({ saved = [], removed = [], synonyms = [] }) => ({
    ...starter,
    units: patchLookup(starter.units, saved, removed),
    unitSynonyms: patchLookup(starter.unitSynonyms, synonyms),
  })
  const synonym = (text, unitId, factor) => ({ id: text, text, unitId, factor })

  it("multiplies by a synonym's factor", () => {
    const catalog = changed({
      removed: ["l"],
      synonyms: [synonym("l", "ml", 1000)],
    })
    expect(briefOf("1 ½ l milk")).toEqual([1.5, "l", "milk"])
    expect(briefOf("1 ½ l milk", catalog)).toEqual([1500, "ml", "milk"])
    expect(briefOf("1,250 l milk", catalog)).toEqual([1250, "ml", "milk"])
    expect(briefOf("2 x 1l milk", catalog)).toEqual([2000, "ml", "milk"])
  })

  it("finds T through the catalog", () => {
    const catalog = changed({
      removed: ["tbsp"],
      synonyms: [synonym("tbsp", "ml", 15)],
    })
    expect(briefOf("2 T tahini", catalog)).toEqual([30, "ml", "tahini"])
  })

  it("follows a renamed unit and its plural", () => {
    const catalog = changed({
      saved: [{ ...starter.units.byId.get("cup"), name: "beaker" }],
    })
    expect(briefOf("2 beakers spelt", catalog)).toEqual([2, "cup", "spelt"])
  })

  it("still reads a renamed unit by its first name", () => {
    const catalog = changed({
      saved: [{ ...starter.units.byId.get("cup"), name: "beaker" }],
    })
    expect(briefOf("2 cups spelt", catalog)).toEqual([2, "cup", "spelt"])
  })

  it.each([
    ["2 tins chopped tomatoes", 800, "g"],
    ["2 x 250 g tins chopped tomatoes", 500, "g"],
    ["2 cans (14 oz) chopped tomatoes", 28, "oz"],
    ["2 cans chopped tomatoes, 250 g each", 500, "g"],
    ["tin of chopped tomatoes", 400, "g"],
  ])("reads %j once a can is a synonym of 400 g", (text, quantity, unitId) => {
    const synonyms = [
      synonym("can", "g", 400),
      { ...synonym("tin", "g", 400), id: "synonym:tin" },
    ]
    const row = rowOf(text, changed({ removed: ["can"], synonyms }))
    expect(row).toMatchObject({
      quantity,
      unitId,
      name: "chopped tomatoes",
      note: "can",
    })
    expect(row.size?.unitId ?? null).toBeNull()
  })

  it.each([
    [480, "2 pints kefir", [2, "pint", (2 * 568) / 480]],
    [568, "2 pints kefir", [2, "pint", (2 * 480) / 568]],
    [568, "1 pint (570 ml) kefir", [1, "pint", null]],
    [480, "1 pint (570 ml) kefir", [570, "ml", null]],
  ])("with a pint of %d ml, reads %j", (factorToBase, text, expected) => {
    const saved = [{ ...starter.units.byId.get("pint"), factorToBase }]
    const { quantity, unitId, otherQuantity } = rowOf(text, changed({ saved }))
    expect([quantity, unitId, otherQuantity]).toEqual(expected)
  })

  it("offers a deleted or unknown unit, and reads it once it is mapped", () => {
    expect(rowOf("2 cups spelt", changed({ removed: ["cup"] }))).toMatchObject({
      unitId: null,
      name: "cups spelt",
      possibleUnit: "cups",
    })
    expect(rowOf("2 ladles stock").possibleUnit).toBe("ladles")
    for (const text of [
      "2 navel oranges",
      "2 ox cheeks",
      "2 stem ginger balls",
    ])
      expect(rowOf(text).possibleUnit).toBeNull()
    const mapped = changed({ synonyms: [synonym("ladle", "ml", 125)] })
    expect(briefOf("2 ladles stock", mapped)).toEqual([250, "ml", "stock"])
  })
})

describe("checkTypedLine", () => {
  it.each([
    ["-2 l milk", /above 0/],
    ["−½ cup milk", /above 0/],
    ["milk -2", /above 0/],
    ["0 eggs", /above 0/],
    ["milk x0", /above 0/],
    ["2000000 g rice", /at most 1,000,000/],
    ["1/0 cup rice", /cannot be read/],
    ["a".repeat(201), /200 characters/],
  ])("refuses %#", (text, message) =>
    expect(checkTypedLine(text, starter)).toMatch(message)
  )

  it.each([
    "2 l milk",
    "2 -3 eggs",
    "milk - 2 l",
    "00 flour",
    "0% yoghurt",
    "WD-40",
  ])("accepts %j", (text) => expect(checkTypedLine(text, starter)).toBeNull())
})
