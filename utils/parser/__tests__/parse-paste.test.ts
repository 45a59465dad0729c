import * as fc from "fast-check"
import { LIMITS } from "@/constants/limits"
import { catalogWith } from "@/testing/catalogs"
import { parseLine } from "../parse-line"
import { parsePaste } from "../parse-paste"

const catalog = catalogWith()
const read = (text) => parsePaste({ text }, catalog).value
const briefOf = (text) =>
  read(text).rows.map(({ quantity, unitId, name }) =>
    [quantity, unitId, name].filter(Boolean).join(" ")
  )

describe("what a page puts around a list", () => {
  const CLEAN = ["250 g spelt", "2 quinces", "Salt"]

  it.each([
    ["bullets", "• 250 g spelt\n- 2 quinces\n* Salt"],
    ["bullets that touch the number", "-250 g spelt\n-2 quinces\n-Salt"],
    ["bullets on their own lines", "·\n250 g spelt\n\n·\n2 quinces\n\n·\nSalt"],
    ["numbering", "1. 250 g spelt\n2. 2 quinces\n3) Salt"],
    ["tick boxes on one line", "▢ 250 g spelt ▢ 2 quinces ▢ Salt"],
    [
      "invisible characters",
      "\ufeff250\u00a0g spelt\u2063\r\n2 quin\u00adces\r\rSalt",
    ],
    [
      "scale buttons",
      "1/2x1x2x\nUS CustomaryMetric\n2X\n250 g spelt\n2 quinces\nSalt",
    ],
    [
      "page controls",
      "Cook Mode Keep the screen on\n250 g spelt\n2 quinces\nSalt\nAdd all to basket",
    ],
    [
      "figures",
      "Prep: 15 mins\n320 kcal\nProtein 9g\n250 g spelt\n2 quinces\nSalt",
    ],
    ["a title", "Autumn Quince Bread\n250 g spelt\n2 quinces\nSalt"],
    [
      "a title that opens like a count",
      "3 spice buns\nIngredients\n250 g spelt\n2 quinces\nSalt",
    ],
    ["marked headings", "For the base\n250 g spelt\nOn top:\n2 quinces\nSalt"],
    ["bare headings", "Dough\n250 g spelt\nHoney glaze\n2 quinces\nSalt"],
    ["headings in capitals", "BUNS\n250 g spelt\nFRUIT\n2 quinces\nSalt"],
    [
      "a heading that lacks the bullet",
      "☐ 250 g spelt\nPoached pears\n☐ 2 quinces\n☐ Salt",
    ],
    [
      "a heading named by the next line",
      "250 g spelt\nQuinces\n2 quinces\nSalt",
    ],
    [
      "the method",
      "250 g spelt\n2 quinces\nSalt\nMethod\n2 hours before, soak the grain\nButter",
    ],
    [
      "steps with no heading",
      "250 g spelt\n2 quinces\nSalt\nMix the grain with 100 ml water.",
    ],
    [
      "equipment first",
      "Equipment\n1 loaf tin\nIngredients\n250 g spelt\n2 quinces\nSalt",
    ],
    [
      "tabs above the list",
      "Ingredients\nMethod\n250 g spelt\n2 quinces\nSalt",
    ],
    ["dots on one line", "250 g spelt · 2 quinces · Salt"],
    [
      "links",
      "250 g [spelt](https://example.com/a)\n2 quinces https://example.com/b\nSalt\n#autumn #baking",
    ],
    [
      "a chat",
      "[3/11/26, 09:15] Jo: can you bring\n[3/11/26, 09:15] Jo: 250 g spelt\n2 quinces\nSalt",
    ],
    [
      "a stray number above a heading",
      "4\nFür den Teig\n250 g spelt\nPour la sauce\n2 quinces\nSalt",
    ],
    ["numbered headings", "Day 1\n250 g spelt\nLayer 2:\n2 quinces\nSalt"],
    ["a compound heading", "250 g spelt\nQuittenfüllung\n2 quinces\nSalt"],
    [
      "a dish's name as a heading",
      "Spelt Buns\n250 g spelt\nSlow Baked Quinces\n2 quinces\nSalt",
    ],
    [
      "buttons that no list has",
      "250 g spelt\n2 quinces\nSalt\nCompare nearby retailers",
    ],
    [
      "steps that open with any verb",
      "250 g spelt\n2 quinces\nSalt\nRinse the quinces well.\nCover with 2 cups water.",
    ],
    [
      "another kind of chat",
      "13/11/2026, 10:15 pm - Jo: 250 g spelt\n2 quinces\nSalt",
    ],
    [
      "any labelled time",
      "Proving: 1 hr 30 mins\n250 g spelt\n2 quinces\nSalt",
    ],
    ["emoji on one line", "🌾 250 g spelt 🍐 2 quinces 🧂 Salt"],
    ["keycaps", "1️⃣ 250 g spelt\n2️⃣ 2 quinces\n3️⃣ Salt"],
    ["a caption", "So good! Ingredients: 250 g spelt, 2 quinces, Salt"],
    ["a request", "Hey, could you grab 250 g spelt, 2 quinces and Salt?"],
    [
      "nutrients",
      "250 g spelt\n2 quinces\nSalt\n12g protein\n3g fat\nSugar 4g",
    ],
    [
      "a video's chapters",
      "250 g spelt\n2 quinces\nSalt\n0:00 Hello\n1:15 Quinces",
    ],
    [
      "Markdown",
      "## Flour\n- [ ] 250 g spelt\n**Fruit**\n- [x] 2 quinces\n- [ ] Salt",
    ],
    ["a word broken by the margin", "250 g spelt\n2 quin-\nces\nSalt"],
    ["numbered table rows", "1\tspelt\t250 g\n2\tquinces\t2\n3\tSalt"],
    ["units before their numbers", "spelt\tg\t250\nquinces\t\t2\nSalt"],
    ["table rows", "Qty\tUnit\tItem\n250\tg\tspelt\n2\t\tquinces\n\t\tSalt"],
    ["table rows with the name first", "spelt\t250\tg\nquinces\t2\nSalt"],
    ["spreadsheet rows", "250,g,spelt\n,2,quinces\nSalt"],
    ["quoted cells", '"250";"g";"spelt"\n"2";"";"quinces"\nSalt'],
    ["cells with spaces", "250, g, spelt\n2, quinces\nSalt"],
    [
      "a Markdown table",
      "| 250 g | spelt |\n|---|---|\n| 2 | quinces |\n| | Salt |",
    ],
    ["a cell on each line", "250\n\ng\n\nspelt\n2\nquinces\nSalt"],
    ["amounts below their names", "spelt\n250 g\nquinces\n2\nSalt"],
  ])("%s", (_, text) => expect(briefOf(text)).toEqual(CLEAN))
})

describe("lines with no amount that are ingredients", () => {
  it.each([
    ["Olive oil\n2 leeks\nSoy sauce\n1 lime\n200 g rice", 5],
    ["2 leeks\nWest Country Cheddar\n1 lime\n2 eggs", 4],
    ["2 leeks\nPepper\n1 red pepper", 3],
    ["milk\ncake\ndressing\nBin bags\n2 l juice", 5],
    ["stir fry vegetables\n2 leeks", 2],
    ["2 leeks\nOptional: capers\nLa Preferida salsa\n1 lime\n1 tsp coarse", 5],
    ["2 leeks\n3 cloves\nmace", 3],
    ["2 leeks\nJuice of 1 lime\noptional: 20 g capers", 3],
  ])("%j", (text, count) => {
    expect(read(text).skipped).toEqual([])
    expect(read(text).rows).toHaveLength(count)
  })
})

describe("an ingredient over several lines", () => {
  it("joins the cells of an amount", () => {
    expect(
      briefOf("2\n¼\ncups\nkefir\n2\n400 g tins hominy\n3\ncloves\ngarlic")
    ).toEqual(["2.25 cup kefir", "800 g hominy", "3 clove garlic"])
  })

  it("adds a note to the row above, and shows every line as its source", () => {
    const text = "2 tbsp\nghee\nmelted\nor 30 g butter\n(optional)"
    expect(read(text).rows).toMatchObject([
      { name: "ghee", note: "melted, or 30 g butter, optional", source: text },
    ])
  })

  it.each([
    "stalks sliced, leaves torn",
    "sliced on the slant",
    "spatchcocked",
    "in feinen Streifen",
  ])("takes %j for a note", (note) => {
    expect(read(`200 g chard\n${note}`).rows).toMatchObject([
      { name: "chard", note },
    ])
  })

  it("joins a name that the margin broke, but not two goods", () => {
    expect(briefOf("3 tbsp cold-pressed rapeseed\noil\n1 leek")).toEqual([
      "3 tbsp cold-pressed rapeseed oil",
      "1 leek",
    ])
    expect(briefOf("2 fat cloves of smoked garlic\nsalt")).toEqual([
      "2 clove smoked garlic",
      "salt",
    ])
  })

  it("keeps a unit that it does not know with its name", () => {
    expect(briefOf("250 g\nspelt\n2 szklanki\nkefir\n3\nleeks")).toEqual([
      "250 g spelt",
      "2 szklanki kefir",
      "3 leeks",
    ])
  })

  it("gives amounts to the names above, though salt follows the last", () => {
    expect(briefOf("kefir\n1 l\nspelt\n250 g\nsalt")).toEqual([
      "1 l kefir",
      "250 g spelt",
      "salt",
    ])
  })

  it("never gives a stray number to a line that has its own", () => {
    expect(briefOf("6\n250 g spelt")).toEqual(["250 g spelt"])
  })
})

it("lists skipped lines by position, and keeps a heading as the section", () => {
  const { rows, skipped } = read(
    "Ingredients\n2 leeks\nPrint\nBéarnaise sauce\n1 lime"
  )
  expect(skipped).toEqual([
    { source: "Ingredients", position: 0 },
    { source: "Print", position: 1 },
  ])
  expect(rows.map(({ section }) => section)).toEqual(["", "Béarnaise sauce"])
})

it.each([
  ["Serves 6", 6],
  ["Serves 4-6", 4],
  ["Yield: 4 to 6 servings", 4],
  ["Servings:\n8", 8],
  ["Zutaten für\n3\nPortionen", 3],
  ["Ingredients (serves 2)", 2],
  ["Makes 24", 24],
  ["Servings 1x 2x 3x", null],
  ["Calories per serving 45", null],
  ["Serves 400", null],
])("finds the servings in %j", (text, servings) => {
  const paste = read(`${text}\nleeks\n250 g spelt`)
  expect(paste.servings).toBe(servings)
  expect(paste.rows.map(({ quantity }) => quantity)).toEqual([null, 250])
})

it("refuses a paste past the limits, and names them", () => {
  const problem = { message: expect.stringMatching(/500 .*100,000/) }
  expect(read("1 leek\n".repeat(LIMITS.pasteRows)).rows).toHaveLength(
    LIMITS.pasteRows
  )
  for (const text of [
    "1 leek\n".repeat(LIMITS.pasteRows + 1),
    "g\n".repeat(LIMITS.pasteLength / 2),
    "x".repeat(LIMITS.pasteLength + 1),
  ]) {
    expect(parsePaste({ text }, catalog)).toMatchObject({ ok: false, problem })
  }
})

describe("any text", () => {
  const piece = fc.constantFrom(
    ...`0 1 12 ½ 1/0 1,200 00 - – / x ( ) , : . % + g cups cloves tins inch a half dozen of or and
      plus minus each to large chopped red salt leeks Sauce For Ingredients Method Serves constructor`.split(
      /\s+/
    ),
    ...["\n", "\n", "\n\n", "\t"]
  )
  const anyText = fc.oneof(
    fc.string({ unit: "binary" }),
    fc
      .array(fc.tuple(piece, fc.constantFrom(" ", " ", "")), {
        maxLength: 30,
        size: "max",
      })
      .map((pairs) => pairs.flat().join(""))
  )
  const stocked = catalogWith(["salt", "red leeks"])
  const holds = (check) =>
    fc.assert(fc.property(anyText, check), { numRuns: 400 })

  it("gives named rows with no amount or a usable one", () => {
    holds((text) => {
      for (const row of [...read(text).rows, ...parseLine(text, stocked)]) {
        expect(row.name.trim()).not.toBe("")
        expect(row.name.length).toBeLessThanOrEqual(LIMITS.nameLength)
        for (const quantity of [row.quantity, row.otherQuantity]) {
          expect(quantity ?? 1).toBeGreaterThan(0)
          expect(quantity ?? 1).toBeLessThanOrEqual(LIMITS.quantity)
        }
      }
    })
  })

  it("shows every line in a row, a section, the name, the steps or as skipped", () => {
    const lines = [
      "2 leeks",
      "Salt",
      "90 g",
      "rye",
      "Ingredients",
      "Method",
      "Notes",
      "For the base",
      "Plum Tart",
      "Serves 4",
      "Print",
      "Stir the pot.",
    ]
    fc.assert(
      fc.property(fc.shuffledSubarray(lines), (chosen) => {
        const shown = JSON.stringify(read(chosen.join("\n")))
        expect(chosen.filter((line) => !shown.includes(line))).toEqual([])
      }),
      { numRuns: 400 }
    )
  })
})
