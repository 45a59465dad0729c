import { disk, File } from "expo-file-system"
import { sharedFiles } from "expo-sharing"
import { databaseFile } from "expo-sqlite"
import * as fc from "fast-check"
import { getCatalog } from "@/api/catalog/catalog-state"
import { saveCategory } from "@/api/catalog/category-service"
import { saveProductSynonym } from "@/api/catalog/synonym-service"
import { saveUnit, turnUnitIntoSynonym } from "@/api/catalog/unit-service"
import { change } from "@/api/common/actions"
import * as imageFiles from "@/api/device/image-files"
import { createCookbook, loadCookbooks } from "@/api/recipes/cookbook-service"
import { deleteImages, storeImage } from "@/api/recipes/image-service"
import { loadPlan, planRecipe } from "@/api/trip/plan-service"
import { ingredientTable, productTable, recipeTable } from "@/database/tables"
import {
  expectNothingNew,
  exported,
  jpeg,
  newDevice,
  quietly,
  receive,
  recipesHere,
  review,
  sendFrom,
  storedImages,
} from "@/testing/exchange"
import {
  dumpDatabase,
  failWrite,
  ok,
  restart,
  settled,
} from "@/testing/install"
import { item, productNamed, seedGoods, seedRecipe } from "@/testing/seed"
import { findByName } from "@/utils/catalog/lookup"
import { NO_ANSWERS } from "@/utils/exchange/answers"
import {
  describeUnitChange,
  unitChanges,
} from "@/utils/exchange/describe-import"
import { textToHtml } from "@/utils/instructions/text"
import { tidyName } from "@/utils/text/names"
import { importFile } from "../import-service"
import { shareRecipeFile } from "../share-service"

beforeEach(() => newDevice())
afterEach(() => jest.restoreAllMocks())

const unitId = (name) => findByName(getCatalog().units, name)?.id
const defineUnit = (name, baseUnitId = null, factorToBase = 1) =>
  ok(saveUnit({ name, baseUnitId, factorToBase }, unitId(name)))

async function withImages(contents) {
  const names = []
  for (const content of contents)
    names.push(await ok(storeImage(jpeg(content))))
  return {
    instructionImages: names,
    instructionsHtml: names
      .map((name) => `<p><img src="${name}"></p>`)
      .join(""),
  }
}

const editProduct = (name, fields) =>
  ok(
    change((tx) =>
      productTable.save(tx, [{ ...productNamed(name), ...fields }])
    )
  )

const sized = (draft, quantity, inUnitId) => ({
  ...draft,
  size: { unitId: draft.unitId, quantity, inUnitId },
})

test("a random cookbook arrives whole, and a second time adds nothing", async () => {
  const words = fc.string({ unit: "grapheme", maxLength: 8 }).map(tidyName)
  const ingredient = fc.record({
    quantity: fc.option(fc.double({ min: 0.001, max: 1e6, noNaN: true })),
    unit: fc.constantFrom(null, "g", "kg", "cup", "can", "mug", "jug", "nest"),
    name: words.map((text) => tidyName(`good ${text}`)),
    category: fc.constantFrom("Dairy", "Other", "Deli & <more>"),
    note: words,
  })
  const recipe = fc.record({
    name: words.map((text) => tidyName(`Dish ${text}`)),
    servings: fc.integer({ min: 1, max: 50 }),
    ingredients: fc.array(ingredient, { maxLength: 6 }),
    steps: words,
    images: fc.array(fc.string(), { maxLength: 3 }),
    sourceType: fc.constantFrom("none", "web", "book", "magazine", "photo"),
    sourceText: words,
  })
  await fc.assert(
    fc.asyncProperty(fc.array(recipe, { maxLength: 5 }), async (recipes) => {
      await newDevice()
      await ok(createCookbook("Family"))
      await ok(saveCategory("Deli & <more>"))
      await defineUnit("mug", "ml", 300)
      await defineUnit("jug", unitId("mug"), 4)
      await defineUnit("nest")
      for (const { sourceType, ...one } of recipes) {
        const pictures = await withImages(one.images)
        const items = one.ingredients.map(
          ({ quantity, unit, name, category, note }) =>
            item(
              quantity,
              unit && unitId(unit),
              name,
              findByName(getCatalog().categories, category).id,
              note
            )
        )
        await seedRecipe(one.name, one.servings, items, {
          ...pictures,
          instructionsHtml: textToHtml(one.steps) + pictures.instructionsHtml,
          sourceType,
          sourceText: sourceType === "none" ? "" : one.sourceText,
          sourceUrl: sourceType === "web" ? "https://example.com/a?b=1" : null,
          sourcePhoto:
            sourceType === "photo"
              ? await ok(storeImage(jpeg(one.name)))
              : null,
        })
      }
      const sent = await recipesHere()
      const json = await sendFrom(quietly)
      await receive(json)
      expect(await recipesHere()).toEqual(sent)
      await expectNothingNew(json)
    }),
    { numRuns: 40 }
  )
})

test("a cookbook that is passed on, and comes home, makes no doubles", async () => {
  await seedRecipe("Scones", 4, [item(1, "can", "Cream", "baking")])
  const original = await exported()
  const home = databaseFile.read()

  await newDevice()
  await seedGoods(item(1, "l", "Cream", "dairy"))
  await defineUnit("can", "g", 400)
  const renamed = { kind: "new", name: "Cream (baking)", categoryId: "baking" }
  const [{ id }] = JSON.parse(original).products
  await receive(original, { products: new Map([[id, renamed]]) })
  await expectNothingNew(original)
  const passedOn = await sendFrom(quietly)

  await receive(passedOn)
  await expectNothingNew(original)
  const returning = await exported()
  await newDevice(home)
  await expectNothingNew(returning)
  expect(await ok(loadCookbooks())).toMatchObject([{ recipeCount: 1 }])
})

test("one recipe travels alone, and the rest of its cookbook joins it", async () => {
  const soup = await seedRecipe("../Soup", 2, [item(1, null, "leek")])
  await seedRecipe("Stew", 2, [item(1, null, "turnip")])
  await ok(shareRecipeFile(soup.id))
  expect(sharedFiles.at(-1).url).toBe("file:///cache/Soup.json")
  const single = await new File(sharedFiles.at(-1).url).text()
  expect(single).not.toContain("turnip")
  const whole = await sendFrom(quietly)
  await receive(single)
  await receive(whole)
  expect(await ok(loadCookbooks())).toMatchObject([
    { name: "Family", recipeCount: 2 },
  ])
})

test("a changed recipe stays unless its replacement is saved, and then keeps its place on the plan", async () => {
  const recipe = await seedRecipe(
    "Soup",
    2,
    [item(1, null, "leek")],
    await withImages(["old"])
  )
  const first = await exported()
  const edited = { ...recipe, ...(await withImages(["new"])), updatedAt: 2 }
  await ok(change((tx) => recipeTable.save(tx, [edited])))
  const second = await sendFrom(quietly)

  await receive(first)
  const { changed } = await receive(second)
  expect((await recipesHere())[0].images).toEqual([jpeg("old")])
  await ok(planRecipe(changed[0].mine.id))
  const reviewed = await ok(review(second))
  const answers = { ...NO_ANSWERS, replaced: new Set([recipe.id]) }
  const before = [await dumpDatabase(), storedImages()]
  // The origins, the old ingredients, the recipe, the new ingredients, the commit.
  for (let nth = 1; nth <= 5; nth++) {
    failWrite(nth)
    expect((await importFile(reviewed, answers, quietly)).ok).toBe(false)
    expect([await dumpDatabase(), storedImages()]).toEqual(before)
  }
  await ok(importFile(reviewed, answers, quietly))
  expect(await recipesHere()).toMatchObject([
    { images: [jpeg("new")], ingredients: [{ product: "leek" }] },
  ])
  expect(storedImages()).toHaveLength(1)
  expect((await ok(loadPlan())).items).toHaveLength(1)
})

test("an image that the sender has lost does not spoil the file", async () => {
  const pictures = await withImages(["kept", "lost"])
  await ok(deleteImages(pictures.instructionImages.slice(1)))
  await receive(await sendFrom(() => seedRecipe("Soup", 2, [], pictures)))
  expect((await recipesHere())[0].images).toEqual([jpeg("kept")])
})

const defining =
  (...unit) =>
  () =>
    defineUnit(...unit)

test.each([
  [
    "a larger cup there",
    "cup",
    defining("cup", "ml", 300),
    quietly,
    2.5,
    "cup",
  ],
  [
    "a cup by weight here",
    "cup",
    quietly,
    defining("cup", "g", 120),
    480,
    "ml",
  ],
  ["a sized can there", "can", defining("can", "g", 400), quietly, 800, "g"],
  [
    "a sized can here",
    "can",
    quietly,
    defining("can", "g", 400),
    2,
    "can (imported)",
  ],
  [
    "l as a synonym here",
    "l",
    quietly,
    () => ok(turnUnitIntoSynonym("l", "ml", 1000)),
    2000,
    "ml",
  ],
])(
  "two of a unit keep their meaning, in plain sight, with %s",
  async (_, unit, there, here, quantity, name) => {
    await there()
    const json = await sendFrom(() =>
      seedRecipe("Soup", 2, [item(2, unit, "stock")])
    )
    await here()
    const { units, unitSynonyms } = await dumpDatabase()
    const reviewed = await receive(json)
    expect((await recipesHere())[0].ingredients).toMatchObject([
      { quantity, unit: name },
    ])
    expect(unitChanges(reviewed, NO_ANSWERS).map(describeUnitChange)).toEqual([
      `1 ${unit} in the file becomes ${quantity / 2} ${name}`,
    ])
    expect(await dumpDatabase()).toMatchObject({
      units: expect.arrayContaining(units),
      unitSynonyms,
    })
    await expectNothingNew(json)
  }
)

test("known products and synonyms stay as they are", async () => {
  const json = await sendFrom(() =>
    seedRecipe("Tart", 2, [
      item(1, "cup", "CREAM", "baking"),
      item(2, null, "zucchini", "frozen"),
    ])
  )
  await seedGoods(
    item(1, "l", "Cream", "dairy"),
    item(1, "kg", "courgette", "produce")
  )
  await ok(
    saveProductSynonym({
      text: "zucchini",
      productId: productNamed("courgette").id,
    })
  )
  const { products, productSynonyms } = await dumpDatabase()
  const { questions } = await receive(json)
  expect(questions.map(({ kind }) => kind)).toEqual(["category", "synonym"])
  expect(await dumpDatabase()).toMatchObject({ products, productSynonyms })
  expect((await recipesHere())[0].ingredients).toMatchObject([
    { product: "Cream" },
    { product: "courgette" },
  ])
})

test("a failure at any step leaves no rows and no files", async () => {
  const json = await sendFrom(async () => {
    await defineUnit("mug", "ml", 300)
    await ok(saveCategory("Deli"))
    const deli = findByName(getCatalog().categories, "Deli").id
    await seedRecipe(
      "Soup",
      2,
      [item(1, unitId("mug"), "broth", deli)],
      await withImages(["a", "b"])
    )
  })
  const reviewed = await ok(review(json))
  const before = await dumpDatabase()
  async function expectFailure() {
    expect((await importFile(reviewed, NO_ANSWERS, quietly)).ok).toBe(false)
    expect([await dumpDatabase(), storedImages()]).toEqual([before, []])
  }
  // A category, a unit, a product, its origin, the cookbook, a recipe, an ingredient, the commit.
  for (let nth = 1; nth <= 8; nth++) {
    failWrite(nth)
    await expectFailure()
  }
  for (const nth of [1, 2]) {
    let writes = 0
    disk.interceptWrites(() => {
      if (++writes === nth) throw new Error("No space left")
    })
    await expectFailure()
  }
  await ok(importFile(reviewed, NO_ANSWERS, quietly))
  expect((await importFile(reviewed, NO_ANSWERS, quietly)).ok).toBe(false)
  expect([(await recipesHere()).length, storedImages().length]).toEqual([1, 2])
})

test("a restart during an import leaves no photos, and other launches don't look for any", async () => {
  const json = await sendFrom(async () =>
    seedRecipe("Soup", 2, [], await withImages(["a", "b"]))
  )
  const write = imageFiles.writeImageFile
  jest
    .spyOn(imageFiles, "writeImageFile")
    .mockImplementationOnce(write)
    .mockImplementationOnce(() => new Promise(quietly))
  void importFile(await ok(review(json)), NO_ANSWERS, quietly)
  await settled()
  expect(storedImages()).toHaveLength(1)
  await restart()
  await settled()
  expect(storedImages()).toEqual([])

  await receive(json)
  const list = jest.spyOn(imageFiles, "listImageFiles")
  await restart()
  await settled()
  expect(storedImages()).toHaveLength(2)
  expect(list).not.toHaveBeenCalled()
})

test("sizes, sections and equivalents travel with their units, and staples stay at home", async () => {
  const json = await sendFrom(async () => {
    await defineUnit("mug", "ml", 300)
    await defineUnit("ladle")
    await defineUnit("cup", "ml", 300)
    await seedRecipe("Soup", 2, [
      sized(item(2, "can", "chickpeas"), 1.5, unitId("mug")),
      sized(item(2, "cup", "flour"), 150, "g"),
    ])
    const equivalents = [
      { unitId: unitId("ladle"), quantity: 90, inUnitId: "g" },
    ]
    for (const name of ["chickpeas", "flour"])
      await editProduct(name, {
        equivalents,
        isStaple: true,
        defaultUnitId: "kg",
      })
    await change(async (tx) => {
      const [last] = await ingredientTable.having(tx, "position", [1])
      await ingredientTable.save(tx, [{ ...last, section: "Dumplings" }])
    })
  })
  expect(json).not.toMatch(/staple/i)
  await seedGoods(item(1, null, "flour"))
  const flour = productNamed("flour")
  await receive(
    json.replaceAll('"equivalents"', '"isStaple":true,"equivalents"')
  )
  expect((await recipesHere())[0].ingredients).toMatchObject([
    {
      size: ["can", 1.5, "mug"],
      section: "",
      equivalents: [["ladle", 90, "g"]],
      defaultUnit: "kg",
    },
    { quantity: 2.5, size: ["cup", 120, "g"], section: "Dumplings" },
  ])
  expect(productNamed("chickpeas").isStaple).toBeNull()
  expect(productNamed("flour")).toEqual(flour)
  await expectNothingNew(json)
  for (const edit of [
    ["Dumplings", "Crust"],
    ['"quantity":1.5', '"quantity":3'],
  ])
    expect((await ok(review(json.replace(...edit)))).changed).toHaveLength(1)
})

test("a stated weight wins where the sender's can arrives as grams", async () => {
  await defineUnit("can", "g", 400)
  const json = await sendFrom(() =>
    seedRecipe("Soup", 2, [sized(item(2, "can", "chickpeas"), 800, "g")])
  )
  await receive(json)
  expect((await recipesHere())[0].ingredients).toMatchObject([
    { quantity: 1600, unit: "g", size: null },
  ])
  await expectNothingNew(json)
})
