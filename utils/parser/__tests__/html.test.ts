import { LIMITS } from "@/constants/limits"
import { catalogWith } from "@/testing/catalogs"
import { parsePaste, plainTextOf } from "../parse-paste"

const catalog = catalogWith()
const read = (html, text = "") => parsePaste({ text, html }, catalog)
const briefOf = (html, text) =>
  read(html, text).value.rows.map(({ section, quantity, unitId, name, note }) =>
    [section && `${section}:`, quantity, unitId, name, note && `(${note})`]
      .filter(Boolean)
      .join(" ")
  )
const list = (...items) => `<ul><li>${items.join("</li><li>")}</li></ul>`

it.each([
  ["as it is", "1½ l kefir\n2 quinces\nsalt &sumac"],
  ["escaped", "1&#189; l kefir&#10;2 quinces&#10;salt &amp; sumac"],
  [
    "with breaks",
    '<p dir="ltr">1&#189; l kefir<br>\n2 quinces<br>\nsalt &amp; sumac</p>',
  ],
  [
    "as a document",
    '<!DOCTYPE html><html><head><style>p.p1 {margin: 0}</style></head><body><p class="p1">1½ l kefir</p><p class="p1">2 quinces</p><p class="p1">salt &amp; sumac</p></body></html>',
  ],
  [
    "with its white space kept",
    '<span style="white-space: pre-wrap;">1½ l kefir\n2 quinces\nsalt &amp; sumac</span>',
  ],
])("reads plain text that comes %s", (_, html) => {
  expect(briefOf(html)).toEqual(["1.5 l kefir", "2 quinces", "salt", "sumac"])
})

describe("a heading that reads like food", () => {
  it.each([
    [
      "a heading",
      `<h4>Custard</h4>${list("2 eggs", "Nutmeg")}<h4>Jam</h4>${list("3 plums")}`,
    ],
    [
      "bold",
      list(
        "<b>Custard</b>",
        "2 eggs",
        "Nutmeg",
        '<span style="font-weight: 700;">Jam</span>',
        "3 plums"
      ),
    ],
    [
      "an outer list",
      list(`Custard${list("2 eggs", "Nutmeg")}`, `Jam${list("3 plums")}`),
    ],
    [
      "another class",
      '<p class="a">Custard</p><p class="b">2 eggs</p><p class="b">Nutmeg</p><p class="a">Jam</p><p class="b">3 plums</p>',
    ],
  ])("is known as %s", (_, html) => {
    expect(briefOf(html)).toEqual([
      "Custard: 2 eggs",
      "Custard: Nutmeg",
      "Jam: 3 plums",
    ])
  })

  it("is a row where the other names are bold too", () => {
    expect(briefOf(list("<b>Custard</b>", "2 <b>eggs</b>"))).toEqual([
      "Custard",
      "2 eggs",
    ])
  })
})

it.each([
  [
    '2 cups stock <span class="item-notes">veal works best</span>',
    "2 cup stock (veal works best)",
  ],
  ["<span>200</span><span>g</span><span>spelt</span>", "200 g spelt"],
  ["<span>2</span><span>navet</span><span>s</span>", "2 navets"],
  ["1<sup>1</sup>⁄<sub>2</sub> kg <a>tomato</a>es", "1.5 kg tomatoes"],
  [
    "<h3>Spelt</h3><p>sifted</p><p>200 g</p><button>Swap</button>",
    "200 g Spelt (sifted)",
  ],
  [
    '2 cups <span style="display: none;">480 ml</span>kefir<script>eggs</script>',
    "2 cup kefir",
  ],
  ["<button>2 quinces</button>", "2 quinces"],
])("reads the item %s", (item, row) =>
  expect(briefOf(list(item))).toEqual([row])
)

it("leaves out what stands around a list", () => {
  const html = `<button>-</button><span>4</span><button>+</button>${list("Sumac", "2 quinces")}<a>Find a shop</a><button>Rice bowls</button>`
  expect(briefOf(html)).toEqual(["Sumac", "2 quinces"])
})

it("gives an amount to the name that is laid out beside it", () => {
  const row = (name, amount) =>
    `<div style="display: flex;"><div>${name}</div><div>${amount}</div></div>`
  expect(
    briefOf(row("spelt", "250 g") + row("quinces", "2") + row("Salt", ""))
  ).toEqual(["250 g spelt", "2 quinces", "Salt"])
  expect(briefOf(row("Topping", "2 eggs"))).toEqual(["Topping: 2 eggs"])
})

it("reads the servings in a field, but not the value of a tick box", () => {
  const html = `<p>Serves<input type="number" value="6"></p>${list('<input type="checkbox" value="1">Salt')}`
  expect(read(html).value).toMatchObject({
    servings: 6,
    rows: [{ name: "Salt", quantity: null }],
  })
})

it("reads a table in any order of columns", () => {
  const html =
    "<table><tr><th>Item<th>Qty<tr><td>spelt<td>g<td>250<tr><td>sumac<td><td></table>"
  expect(briefOf(html)).toEqual(["250 g spelt", "sumac"])
})

it("does not take a table that lays out a whole list for one row", () => {
  expect(
    briefOf("<table><tr><td>Salt<br>Sumac<br>2 quinces</td></tr></table>")
  ).toEqual(["Salt", "Sumac", "2 quinces"])
})

it.each([
  ["long", `<p>${" ".repeat(LIMITS.htmlLength)}3 plums</p>`],
  ["deep", `${"<div>".repeat(1000)}3 plums`],
])(
  "uses the text where the markup is too %s, and refuses if there is none",
  (_, html) => {
    expect(briefOf(html, "2 quinces")).toEqual(["2 quinces"])
    expect(read(html).problem.message).toMatch(/too much/)
  }
)

it("gives the text of a copy that has only markup", () => {
  expect(plainTextOf({ text: "", html: list("a &lt; b", "c") })).toBe(
    "a < b\nc"
  )
})
