import { saveCategory } from "@/api/catalog/category-service"
import { replaceProduct } from "@/api/catalog/product-service"
import {
  createCookbook,
  deleteCookbook,
  loadCookbooks,
} from "@/api/recipes/cookbook-service"
import {
  expectNothingNew,
  exported,
  newDevice,
  receive,
  recipesHere,
  review,
  sendFrom,
} from "@/testing/exchange"
import { failWrite, ok } from "@/testing/install"
import { item, productNamed, seedGoods, seedRecipe } from "@/testing/seed"
import { describeQuestion } from "@/utils/exchange/describe-import"

beforeEach(() => newDevice())

const sent = (...items) => sendFrom(() => seedRecipe("Dish", 2, items))

const rowsHere = async () => (await recipesHere())[0].ingredients

const takeTheirs = (json) =>
  receive(json, { replaced: new Set([JSON.parse(json).recipes[0].originId]) })

const renaming = (json, name) => ({
  products: new Map([[JSON.parse(json).products[0].id, { kind: "new", name }]]),
})

test("tinned tomatoes stay apart from fresh ones, whatever in the row says so", async () => {
  const tomatoes = (quantity, unit, note) =>
    item(quantity, unit, "tomatoes", "produce", note)
  await seedRecipe("Dish", 2, [
    tomatoes(500, "g"),
    tomatoes(1, "can"),
    tomatoes(400, "g", "canned"),
  ])
  const json = await exported()
  await expectNothingNew(json)
  await newDevice()
  await seedGoods(tomatoes(2, null))
  await receive(json)
  const [fresh, can, noted] = await rowsHere()
  expect(fresh).toMatchObject({ product: "tomatoes", category: "Produce" })
  expect([can.product, noted.product]).toEqual([
    "canned tomatoes",
    "canned tomatoes",
  ])
  expect(can.category).toBe("Tins & Jars")
  await expectNothingNew(json)
})

test("the same good by another name needs no question, and loses no word", async () => {
  const json = await sent(
    item(2, null, "scallions", "produce"),
    item(2, null, "eggs", "dairy"),
    item(50, "g", "unsalted butter", "dairy")
  )
  await seedGoods(
    item(1, null, "spring onions", "produce"),
    item(1, null, "egg", "dairy"),
    item(1, null, "butter", "dairy")
  )
  expect((await receive(json)).questions).toEqual([])
  expect(await rowsHere()).toMatchObject([
    { product: "spring onions" },
    { product: "egg" },
    { product: "butter", note: "unsalted" },
  ])
  await expectNothingNew(json)
})

test("a product that the sender replaced or renamed changes the recipe", async () => {
  await seedRecipe("Dish", 2, [item(50, "g", "butter")])
  await seedGoods(item(50, "g", "margarine"))
  const first = await exported()
  const replaced = await sendFrom(() =>
    ok(replaceProduct(productNamed("butter").id, productNamed("margarine").id))
  )
  for (const second of [replaced, first.replace("butter", "margarine")]) {
    await newDevice()
    await receive(first)
    expect((await takeTheirs(second)).changed).toHaveLength(1)
    expect(await rowsHere()).toMatchObject([{ product: "margarine" }])
  }
})

test.each(["Cream (baking)", "Scone topping"])(
  "a newer recipe keeps the product added as %s, while that exists",
  async (name) => {
    const json = await sent(item(200, "ml", "Cream", "baking"))
    await seedGoods(item(1, "l", "Cream", "dairy"))
    await receive(json, renaming(json, name))
    await expectNothingNew(json)
    await takeTheirs(json.replace('"quantity":200', '"quantity":300'))
    expect(await rowsHere()).toMatchObject([{ quantity: 300, product: name }])

    await ok(replaceProduct(productNamed(name).id, productNamed("Cream").id))
    await takeTheirs(json)
    expect(await rowsHere()).toMatchObject([
      { quantity: 200, product: "Cream" },
    ])
  }
)

test("a product that release 1.0 renamed and added is found by its name", async () => {
  const json = await sent(item(200, "ml", "Cream", "baking"))
  await seedGoods(item(1, "l", "Cream", "dairy"))
  await seedGoods(item(1, "l", "Cream (baking)", "baking"))
  await receive(json)
  expect(await rowsHere()).toMatchObject([{ product: "Cream (baking)" }])
})

test.each([
  ["Baby food", "Snacks", "Baby food"],
  ["Snacks", "Treats", "Treats"],
])(
  "a starter category called %s there and %s here is named as the sender has it",
  async (there, here, category) => {
    await ok(saveCategory(there, "snacks"))
    const json = await sent(item(2, null, "rusks", "snacks"))
    await ok(saveCategory(here, "snacks"))
    const { questions, matches } = await receive(json)
    expect(describeQuestion(questions[0], matches.catalog)).toContain(
      `In the file it is in ${there}.`
    )
    expect(await rowsHere()).toMatchObject([{ category }])
  }
)

test("later recipes of a cookbook that was joined to mine go there too, while it exists", async () => {
  await seedRecipe("Soup", 2, [])
  const first = await exported()
  const second = await sent()
  const { id } = await ok(createCookbook("Family"))
  const joined = { cookbook: { kind: "known", cookbookId: id } }
  // After the cookbook, its origin.
  failWrite(2)
  await expect(receive(first, joined)).rejects.toThrow("Couldn't save")
  await receive(first, joined)
  expect((await receive(second)).destination.namesakeId).toBeUndefined()
  expect(await ok(loadCookbooks())).toMatchObject([{ id, recipeCount: 2 }])
  await ok(deleteCookbook(id))
  expect((await ok(review(second))).destination.suggested).toEqual({
    kind: "new",
    name: "Family",
  })
})
