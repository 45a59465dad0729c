import { blocksIn } from "../page-script"
import { recognise } from "../recognise"

const read = (block) => recognise("schema-org", [block])
const recipe = (fields) =>
  JSON.stringify({ "@type": "Recipe", recipeIngredient: ["1 leek"], ...fields })

test.each([
  ["a graph", `{"@graph":[{"@type":"Recipe"},${recipe({})}]}`],
  ["stray commas", '{"@type":["Recipe"],"recipeIngredient":["1 leek",],};'],
  [
    "raw breaks and quotes",
    '{"@type":"Recipe","name":"A 9" pie\n","ingredients":"1 leek"}',
  ],
  ["comments", `//<![CDATA[\n${recipe({})}\n//]]>`],
  [
    "tags and entities",
    recipe({ recipeIngredient: [["&lt;b&gt;1&amp;nbsp;leek&lt;/b&gt;"]] }),
  ],
])("reads %s", (_, block) => {
  expect(read(block).ingredients).toEqual(["1 leek"])
})

test("sections keep their headings", () => {
  const recipeInstructions = [
    {
      "@type": "HowToSection",
      name: "Base",
      itemListElement: [{ text: "Chop." }],
    },
  ]
  expect(read(recipe({ recipeInstructions })).instructions).toEqual([
    "Base:",
    "Chop.",
  ])
})

test.each([
  [4, 4],
  ["Serves 4 to 6", 4],
  [["24", "24 biscuits"], null],
  ["1", null],
])("a yield of %j is %j servings", (recipeYield, servings) => {
  expect(read(recipe({ recipeYield })).servings).toBe(servings)
})

test("only the app's own message from the open page counts", () => {
  const url = "https://pot.example/soup"
  const from = (fields) =>
    blocksIn(
      JSON.stringify({ token: "key", address: url, blocks: ["{}"], ...fields }),
      "key",
      url
    )
  expect(from({})).toEqual(["{}"])
  expect(from({ token: "other" })).toBeNull()
  expect(from({ address: "https://pot.example/stew" })).toBeNull()
  expect(from({ blocks: [1] })).toBeNull()
  expect(from({ blocks: ["x".repeat(600_000)] })).toBeNull()
})

test("gives up on markup that is nested without end", () => {
  const nested = (depth) => [`${"<b>".repeat(depth)}1 leek`]
  expect(read(recipe({ recipeIngredient: nested(20) }))).not.toBeNull()
  expect(read(recipe({ recipeIngredient: nested(100_000) }))).toBeNull()
})
