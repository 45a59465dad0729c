import { execFileSync } from "node:child_process"

const probe = (verb, input) =>
  JSON.parse(
    execFileSync("npm", ["run", "-s", "probe", verb], {
      input: JSON.stringify(input),
      encoding: "utf8",
    })
  )

test("capture gives the rows of Import Review", () => {
  expect(probe("capture", { text: "Serves 3\n2 leeks, sliced" })).toMatchObject(
    {
      servings: 3,
      rows: [
        {
          quantity: 2,
          unit: null,
          product: "leeks",
          note: "sliced",
          category: "Produce",
        },
      ],
    }
  )
})

test("list gives what is left to buy", () => {
  const { lines } = probe("list", {
    recipes: [{ servings: 2, planned: 6, text: "150 g couscous" }],
    stock: { couscous: "50" },
  })
  expect(lines).toMatchObject([
    { product: "couscous", quantity: 400, unit: "g" },
  ])
  expect(lines[0].shown).toContain("400 g")
})

test("trip follows a list to another phone and through a reminder", () => {
  const steps = [
    ["good", "4 pears, 2 leeks"],
    ["send"],
    ["tick", "leeks"],
    ["remind", "pears"],
    ["finish"],
    ["wait"],
  ]
  expect(probe("trip", { steps }).lines).toMatchObject([
    { product: "pears", quantity: 4 },
  ])
})

test("page gives the browser's preview", () => {
  const recipe = {
    "@type": "Recipe",
    name: "Toast",
    recipeIngredient: ["2 slices bread"],
  }
  expect(probe("page", { jsonLd: [JSON.stringify(recipe)] })).toMatchObject({
    name: "Toast",
    ingredients: ["2 slices bread"],
  })
})
