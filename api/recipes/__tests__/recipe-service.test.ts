import { getCatalog } from "@/api/catalog/catalog-state"
import { NOT_SAVED } from "@/api/common/actions"
import { planRecipe } from "@/api/trip/plan-service"
import { dumpDatabase, failWrite, install, ok } from "@/testing/install"
import { savedRecipe } from "@/testing/recipes"
import { item, seedRecipe } from "@/testing/seed"
import { findProduct } from "@/utils/catalog/lookup"
import {
  createCookbook,
  deleteCookbook,
  renameCookbook,
} from "../cookbook-service"
import { readImage, storeImage } from "../image-service"
import { deleteRecipe, saveRecipe } from "../recipe-service"
import { addSampleCookbook } from "../sample-cookbook"

const draft = (fields = {}) => ({
  name: "Salad",
  servings: 2,
  cookbook: { kind: "new", name: "Summer" },
  ingredients: [{ ...item(2, "nest", "rocket"), synonym: "arugula" }],
  unitWords: {
    units: [{ id: "nest", name: "nest", baseUnitId: null, factorToBase: 1 }],
    unitSynonyms: [{ id: "glug", text: "glug", unitId: "ml", factor: 20 }],
  },
  ...fields,
})

beforeEach(() => install())

test("one save makes the cookbook, the product, its synonym and the unit words", async () => {
  await ok(saveRecipe(draft()))
  expect(await savedRecipe("Salad")).toMatchObject({
    cookbookName: "Summer",
    lines: ["2 nest rocket"],
  })
  expect(findProduct(getCatalog(), "Arugula").name).toBe("rocket")
  expect(getCatalog().unitSynonyms.byKey.get("glug").factor).toBe(20)
})

test("instructions are cleaned on the way in", async () => {
  const html = `<div onclick="go()">Toss<script>go()</script><img src="https://pictures.example/a.jpg"></div>`
  const recipe = await ok(saveRecipe(draft({ instructionsHtml: html })))
  expect(recipe.instructionsHtml).toContain("Toss")
  expect(recipe.instructionsHtml).not.toMatch(/go\(\)|img/)
  expect(recipe.instructionImages).toEqual([])
})

test.each([
  ["its recipe", (recipe) => deleteRecipe(recipe.id)],
  ["its cookbook", (recipe) => deleteCookbook(recipe.cookbookId)],
  [
    "an edit that drops it",
    ({ id, cookbookId }) =>
      saveRecipe(
        draft({
          id,
          cookbook: { kind: "known", cookbookId },
          unitWords: undefined,
        })
      ),
  ],
])("an image goes with %s", async (_, action) => {
  const image = await ok(storeImage("AAAA"))
  const recipe = await ok(
    saveRecipe(draft({ instructionsHtml: `<img src="${image}">` }))
  )
  expect(await readImage(image)).toBe("AAAA")
  await ok(action(recipe))
  expect(await readImage(image)).toBeUndefined()
})

test.each([
  [{ name: "" }, /Enter a name/],
  [{ servings: 51 }, /from 1 to 50/],
  [{ id: "gone" }, /recipe no longer exists/],
  [{ cookbook: { kind: "new", name: "FAMILY" } }, /already exists/],
  [{ cookbook: { kind: "known", cookbookId: "gone" } }, /no longer exists/],
  [{ ingredients: [item(-1, "g", "rocket")] }, /above 0/],
  [{ ingredients: [item(1, "gone", "rocket")] }, /units no longer exists/],
  [{ ingredients: [{ ...item(1, "g", "oats"), synonym: "cup" }] }, /a unit/],
  [{ ingredients: Array(501).fill(item(1, "g", "oats")) }, /at most 500/],
])("bad draft %# is refused and changes nothing", async (fields, message) => {
  await seedRecipe("Soup", 4, [])
  const before = await dumpDatabase()
  expect((await saveRecipe(draft(fields))).problem.message).toMatch(message)
  expect(await dumpDatabase()).toEqual(before)
})

test.each([
  ["saving a new recipe", () => saveRecipe(draft())],
  ["saving an edit", ({ id }) => saveRecipe(draft({ id }))],
  ["deleting a recipe", ({ id }) => deleteRecipe(id)],
  ["making a cookbook", () => createCookbook("Winter")],
  ["renaming a cookbook", (soup) => renameCookbook(soup.cookbookId, "Ours")],
  ["deleting a cookbook", (soup) => deleteCookbook(soup.cookbookId)],
  ["adding the samples", addSampleCookbook],
])("%s changes nothing, whichever write fails", async (_, action) => {
  const soup = await seedRecipe("Soup", 4, [item(2, null, "leeks")])
  await ok(planRecipe(soup.id))
  const before = await dumpDatabase()
  const catalog = getCatalog()
  let nth = 1
  for (; ; nth++) {
    const hasFailed = failWrite(nth)
    const result = await action(soup)
    if (!hasFailed()) break
    expect(result.problem.message).toBe(NOT_SAVED)
    expect(await dumpDatabase()).toEqual(before)
    expect(getCatalog()).toBe(catalog)
  }
  expect(nth).toBeGreaterThan(1)
  expect(await dumpDatabase()).not.toEqual(before)
})
