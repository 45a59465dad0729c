import { catalogWith } from "@/testing/catalogs"
import { parsePaste } from "../parse-paste"

const catalog = catalogWith()
const briefOf = (copy) =>
  parsePaste(copy, catalog)
    .value.rows.map(({ quantity, unitId, name }) =>
      [quantity, unitId, name].filter(Boolean).join(" ")
    )
    .join("; ")

const LIST = "250 g spelt\n2 quinces\n1 l kefir"
const READ = LIST.replaceAll("\n", "; ")

it.each([
  "🌾250 g spelt🍐2 quinces🥛1 l kefir",
  "250 g spelt / 2 quinces / 1 l kefir",
  "- 250 g spelt - 2 quinces - 1 l kefir",
  "Ingredients (serves 3): 250 g spelt, 2 quinces, 1 l kefir",
  "Ingredients - 250 g spelt; 2 quinces; 1 l kefir",
  "Hi Jo, could you get us 250 g spelt, 2 quinces and 1 l kefir please?",
  "if you pass the shop get 250 g spelt, 2 quinces and 1 l kefir",
  "So good 😋 Ingredients👇 250 g spelt, 2 quinces, 1 l kefir",
  "[9:05] Jo: 250 g spelt\n[09:05, 3/4/2024] Jo: 2 quinces\n[9:06] Jo: 1 l kefir",
  "250&nbsp;g [[spelt]]\nquinces Qty: 2\nI l kefir",
  "(1) 250 g spelt\n(2) 2 quinces\n(3) 1 l kefir",
  "a) 250 g spelt\nb) 2 quinces\nc) 1 l kefir",
  "#1 250 g spelt\n#2 2 quinces\n#3 1 l kefir",
  "1 | spelt | 250 g\n2 | quinces | 2\n3 | kefir | 1 l",
  "[250 g] spelt\n(2) quinces\n[1 l] kefir",
  "25O g spelt\n2 quin\u00ad\nces\nl l kefir",
  "*Bread*\n250 g spelt\n== Apples ==\n2 quinces\nDairy\n1 l kefir",
  "Base\n250 g spelt\nIce Cream\n2 quinces\n1 l kefir",
  "250 g spelt\n\nCustard\n2 quinces\n1 l kefir",
  `${LIST}\n510 kcal, 22g protein, 9g fat`,
  `${LIST}\n510 kcal\n22 g Eiweiß`,
  `${LIST}\n22P 60C 9F`,
  `${LIST}\nPeeling the quinces 1:40`,
])("finds three goods in %j", (text) => expect(briefOf({ text })).toBe(READ))

it.each([
  ["between 3 and 5 quinces", "5 quinces"],
  ["sieben Birnen", "7 Birnen"],
  ["una docena de higos", "12 higos"],
  ["un demi-melon", "0.5 melon"],
  ["3 scatole da 80 g di tonno", "240 g tonno"],
  ["2 Dosen Linsen à 400 g", "2 can Linsen"],
  ["Сахар 90 г", "90 g Сахар"],
  ["1 poire\népluchée", "1 poire"],
  ["300 g de carne picada", "300 g carne picada"],
  ["Kannst du 3 Birnen und 200 g Zorbel mitbringen?", "3 Birnen; 200 g Zorbel"],
  ["un'oliva", "1 oliva"],
  ["4️⃣ figs\n6️⃣ plums", "4 figs; 6 plums"],
  ["1️⃣ figs\n2️⃣ plums", "figs; plums"],
  ["1 tsp onion\npowder\n2 figs", "1 tsp onion powder; 2 figs"],
  ["rice pudding\n\n90 g rice\n2 figs", "90 g rice; 2 figs"],
  ["Lamb\n1 kg\nLamb neck\n2\nQuinces", "1 kg Lamb neck; 2 Quinces"],
  ["Hello Panda", "Hello Panda"],
  ["1: tea\n2: jam", "tea; jam"],
  ["(1) lime\n(2) leeks", "1 lime; 2 leeks"],
  ["510 kcal\n90 g sugar\n2 eggs", "90 g sugar; 2 eggs"],
  ["Quinces\n2\nSpelt\n250 g\nDill", "2 Quinces; 250 g Spelt; Dill"],
  ["Salt\n2\nQuinces\n250 g\nSpelt", "Salt; 2 Quinces; 250 g Spelt"],
  [
    "2 quinces\nIce cream\n1 lime\n2 figs",
    "2 quinces; Ice cream; 1 lime; 2 figs",
  ],
])("reads %j as %s", (text, rows) => expect(briefOf({ text })).toBe(rows))

describe("a page with comments", () => {
  const menu = "Home\nSuppers\nBaking\nAbout\n".repeat(10)
  const recipe = `Ingredients\n${LIST}\nMethod\nMix the spelt and the kefir.\nBake with the quinces for 40 minutes.\n`
  const theirs =
    "Mine serves 6\nIngredients\n500 g rye\n90 g lard\n4 eggs\nMethod\nMix the rye and the lard.\nBake for 50 minutes.\n"

  it.each(["Reply", "4 May 2024", "3 weeks ago"])(
    "leaves out a reader's recipe below comments that end in %j",
    (end) => {
      const text = menu + recipe + `Lovely\n${end}\n`.repeat(3) + theirs
      const html = text.replace(/.+/g, "<div>$&</div>")
      expect(briefOf({ text })).toBe(READ)
      expect(briefOf({ text: "", html })).toBe(READ)
    }
  )

  it("finds a recipe below a comment", () => {
    expect(briefOf({ text: `${menu}Lovely\nReply\n${recipe}` })).toBe(READ)
  })
})
