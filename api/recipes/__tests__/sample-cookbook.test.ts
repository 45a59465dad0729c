import { getCatalog } from "@/api/catalog/catalog-state"
import { loadPlan } from "@/api/trip/plan-service"
import { dumpDatabase, install, ok } from "@/testing/install"
import { rowsOf } from "@/utils/catalog/lookup"
import { loadCookbooks, usualCookbook } from "../cookbook-service"
import { addSampleCookbook } from "../sample-cookbook"

beforeEach(() => install())

test("the samples land on the right shelves, and three on the plan", async () => {
  await ok(addSampleCookbook())
  const shelves = {}
  for (const { name, categoryId } of rowsOf(getCatalog().products))
    (shelves[categoryId] ??= []).push(name)
  expect(shelves).toEqual({
    produce: [
      "onions",
      "garlic",
      "basil",
      "spinach",
      "lemons",
      "potatoes",
      "carrots",
    ],
    dairy: ["parmesan", "milk", "eggs", "butter"],
    meat: ["chicken thighs"],
    frozen: ["frozen peas"],
    grains: ["spaghetti", "rice"],
    tins: ["chopped tomatoes", "chickpeas", "coconut milk"],
    sauces: ["olive oil", "soy sauce", "sesame oil"],
    spices: ["curry powder", "dried oregano"],
    baking: ["flour", "sugar"],
  })
  expect((await ok(loadPlan())).items).toHaveLength(3)
})

test("adding the samples twice changes nothing", async () => {
  await ok(addSampleCookbook())
  const before = await dumpDatabase()
  await ok(addSampleCookbook())
  expect(await dumpDatabase()).toEqual(before)
})

test("the user's own recipes do not default to the sample cookbook", async () => {
  await ok(addSampleCookbook())
  expect(usualCookbook(await ok(loadCookbooks()))).toEqual({
    kind: "new",
    name: "My recipes",
  })
})
