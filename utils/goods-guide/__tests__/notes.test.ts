import { buyingNotes } from "../buying-notes"
import { goodNamed } from "../guide-index"
import { partsIn } from "../parts"

const potato = goodNamed("potato")

test.each([
  ["juice", ["juice"]],
  ["finely grated zest and juice", ["zest", "juice"]],
  ["unwaxed, zested, juiced", ["zest", "juice"]],
  ["juice only, plus wedges to serve", ["juice"]],
  ["yolks, beaten", ["yolk"]],
  ["Eigelb, verquirlt", ["yolk"]],
  ["cold cooked", ["cooked"]],
  ["cooked according to the packet", []],
  ["cooked and drained", []],
  ["uncooked", []],
  ["peeled", []],
  ["or lime juice", []],
  ["white and green parts", []],
  ["", []],
])("the parts in “%s” are %j", (note, parts) => {
  expect(partsIn(note)).toEqual(parts)
})

test.each([
  ["large, lightly beaten", ["large"]],
  ["large very ripe, mashed", ["large", "very ripe"]],
  ["unsalted, cold, cut into large cubes", ["unsalted"]],
  ["Yukon Gold, peeled (or russet)", ["yukon gold", "or russet"]],
  ["small finely chopped", ["small"]],
  ["preferably organic; divided", ["preferably organic"]],
  ["optional for serving", ["optional"]],
  ["70%, about 100 g", ["70%"]],
  ["or 2 small", []],
  ["or more to taste", []],
  ["large dice", []],
  ["heaped", []],
  ["juice, freshly squeezed", []],
  ["or spuds", []],
  ["~", []],
])("the shopper reads “%s” as %j", (note, remarks) => {
  expect(buyingNotes([note], potato)).toEqual(remarks)
})

test("only a demand outlasts a need that does not share it", () => {
  const first = "small, waxy, or turnips, optional"
  expect(buyingNotes([first, "large, optional"], potato)).toEqual([
    "waxy",
    "optional",
  ])
  expect(buyingNotes([first, ""], potato)).toEqual(["waxy"])
})

test("a line shows three remarks at most, each in one spelling", () => {
  const notes = ["Yukon-Gold", "yukon gold, waxy", "organic, red"]
  expect(buyingNotes(notes, potato)).toEqual(["yukon gold", "waxy", "organic"])
})

test("a line that needs two opposites says so first", () => {
  expect(buyingNotes(["organic, grass-fed, unsalted", "Salted"])).toEqual([
    "some salted",
    "some unsalted",
    "organic",
  ])
})

test("a staple shows a variety only if every need names it", () => {
  const salt = goodNamed("salt")
  expect(buyingNotes(["kosher", "sea"], salt)).toEqual([])
  expect(buyingNotes(["kosher"], salt)).toEqual(["kosher"])
})

test("a note of any length is read by its start", () => {
  const note = `ripe, juice, ${"(or, ".repeat(500_000)}`
  expect(buyingNotes([note])).toEqual(["ripe"])
  expect(partsIn(note)).toEqual(["juice"])
})
