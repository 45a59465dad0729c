import { Buffer } from "node:buffer"
import { readFileSync } from "node:fs"
import { disk } from "expo-file-system"
import { exportCookbook } from "@/api/exchange/export-service"
import { loadCookbooks } from "@/api/recipes/cookbook-service"
import { LIMITS } from "@/constants/limits"
import {
  exported,
  newDevice,
  quietly,
  receive,
  RECEIVED,
  recipesHere,
  review,
  storedImages,
} from "@/testing/exchange"
import { dumpDatabase, ok } from "@/testing/install"
import { reviewFile } from "../review-service"

// Made by release 1.0. Every later release must open it, so never make it again.
const V1 = readFileSync("testing/fixtures/cookbook-v1.json", "utf8")

const V2 = altered((file) => {
  const size = { unitId: null, quantity: 150, inUnitId: "g" }
  file.version = 2
  for (const product of file.products) product.equivalents = [size]
  for (const item of file.recipes.flatMap((recipe) => recipe.ingredients))
    Object.assign(item, { size, section: "Batter" })
})

function altered(edit, json = V1) {
  const file = JSON.parse(json)
  edit(file)
  return JSON.stringify(file)
}

beforeEach(() => newDevice())
afterEach(() => jest.restoreAllMocks())

test("a note opens whole at any length, since the app sets it no limit", async () => {
  const note = "a".repeat(LIMITS.pasteLength + 1)
  await receive(altered((file) => (file.recipes[0].ingredients[0].note = note)))
  const items = (await recipesHere()).flatMap((recipe) => recipe.ingredients)
  expect(items.filter((item) => item.note === note)).toHaveLength(1)
})

test("a cookbook from release 1.0 opens whole", async () => {
  await receive(V1)
  const [picture, photo] = JSON.parse(V1).images.map(({ base64 }) => base64)
  expect(await ok(loadCookbooks())).toMatchObject([
    { name: "Family", recipeCount: 5 },
  ])
  expect(await recipesHere()).toMatchObject([
    {
      name: "Apfelküchle",
      servings: 4,
      html: '<p><font face="Lora" size="5" color="#b71824"><b>Slice</b></font> &amp; <i>fry</i></p><p><img src></p>',
      images: [picture],
      source: ["web", "Example Kitchen", "https://example.com/apples"],
      ingredients: [
        {
          quantity: 3,
          unit: null,
          product: "Äpfel",
          category: "Produce",
          note: "tart",
        },
        {
          quantity: 1.5,
          unit: "mug",
          unitSize: [300, "ml"],
          product: "milk",
          defaultUnit: null,
        },
        { quantity: null, unit: null, product: "cinnamon", note: "to taste" },
      ],
    },
    {
      name: "Bread",
      source: ["book", "Loaves, page 12", null],
      ingredients: [{ quantity: 0.5, unit: "kg", product: "flour" }],
    },
    {
      name: "Crostini",
      source: ["magazine", "Suppers, May", null],
      ingredients: [{ product: "olives", category: "Deli" }],
    },
    { name: "Dumplings", source: ["photo", "Gran's card", null], photo },
    { name: "Eggs", servings: 1, source: ["none", "", null], ingredients: [] },
  ])
})

test.each([
  ["a byte-order mark", `\ufeff${V1}`],
  [
    "Windows line ends",
    JSON.stringify(JSON.parse(V1), null, 2).replaceAll("\n", "\r\n"),
  ],
  [
    "tabs and blank lines",
    `\n${JSON.stringify(JSON.parse(V1), null, "\t")}\n\n`,
  ],
  ["decomposed accents", V1.normalize("NFD")],
])("saved again with %s, it opens the same", async (_, json) => {
  await receive(V1)
  const expected = await recipesHere()
  await newDevice()
  await receive(json)
  expect(await recipesHere()).toEqual(expected)
})

test.each([
  ["nothing", ""],
  ["null", "null"],
  ["another app's JSON", '{"recipes":[]}'],
  ["half a file", V1.slice(0, V1.length / 2)],
  ...Object.entries({
    "another marker": (file) => (file.format = "other"),
    "version 0": (file) => (file.version = 0),
    "another kind": (file) => (file.kind = "plan"),
    "a lost product": (file) => file.products.pop(),
    "a lost unit": (file) => file.units.pop(),
    "a lost category": (file) => file.categories.pop(),
    "a lost image": (file) => file.images.shift(),
    "a cut image": (file) => (file.images[0].base64 += "A"),
    "text for an image": (file) => (file.images[0].base64 = "dGV4dA=="),
    "a recipe twice": (file) => file.recipes.push(file.recipes[0]),
    "a unit built on itself": ({ units: [unit] }) =>
      (unit.baseUnitId = unit.id),
    "a factor of 0": (file) => (file.units[0].factorToBase = 0),
    "an endless factor": (file) => (file.units[0].factorToBase = 1e308),
    "51 servings": (file) => (file.recipes[4].servings = 51),
    "a blank name": (file) => (file.products[0].name = " "),
    "a negative amount": (file) =>
      (file.recipes[0].ingredients[0].quantity = -1),
    "an amount in quotes": (file) =>
      (file.recipes[0].ingredients[0].quantity = "3"),
    "a script for an address": (file) =>
      (file.recipes[0].sourceUrl = "javascript:alert(1)"),
  }).map(([name, edit]) => [name, altered(edit)]),
])("%s is refused and changes nothing", async (_, json) => {
  const before = await dumpDatabase()
  expect((await review(json)).problem?.message).toBe(
    "This file isn't a cookbook from this app"
  )
  expect([await dumpDatabase(), storedImages()]).toEqual([before, []])
})

const bytes = Buffer.from(V1)

test.each([
  ["Windows-1252", Buffer.from(V1, "latin1"), /isn't UTF-8/],
  ["UTF-16", Buffer.from(`\ufeff${V1}`, "utf16le"), /isn't UTF-8/],
  ["an empty file", "", /cut off/],
  ["a file without its end", V1.trim().slice(0, -1), /cut off/],
  [
    "a file cut inside a letter",
    bytes.subarray(0, bytes.indexOf("Ä") + 1),
    /cut off/,
  ],
  [
    "a newer file",
    altered((file) => Object.assign(file, { version: 3, kind: "menu" })),
    /newer version/,
  ],
  ["a letter", "Dear Sam", /another kind of file/],
  [
    "a size in a lost unit",
    altered(
      (file) => (file.recipes[0].ingredients[0].size.inUnitId = "lost"),
      V2
    ),
    /part of it is missing/,
  ],
  [
    "an equivalent of 0",
    altered((file) => (file.products[0].equivalents[0].quantity = 0), V2),
    /wrong value/,
  ],
])("%s is refused with its cause", async (_, content, cause) => {
  expect((await review(content)).problem).toEqual({
    message: "This file isn't a cookbook from this app",
    cause: expect.stringMatching(cause),
  })
})

test.each([
  [1, V1],
  [2, V2],
])(
  "no field of version %d may be missing or of another type",
  async (_, whole) => {
    await ok(review(whole))
    const pathsIn = (value, path = []) =>
      Object.entries(value).flatMap(([key, inner]) => [
        [...path, key],
        ...(inner && typeof inner === "object"
          ? pathsIn(inner, [...path, key])
          : []),
      ])
    const accepted = []
    for (const path of pathsIn(JSON.parse(whole))) {
      for (const wrong of [undefined, true, [[]]]) {
        const json = altered((file) => {
          path.slice(0, -1).reduce((part, key) => part[key], file)[
            path.at(-1)
          ] = wrong
        }, whole)
        if ((await review(json)).ok) accepted.push([path.join("."), wrong])
      }
    }
    expect(accepted).toEqual([])
  }
)

test("markup is cleaned, and no name in the file reaches the file system", async () => {
  const json = altered((file) => {
    file.recipes[0].instructionsHtml =
      '<p onclick="x()">Stir</p><script>x()</script><img src="../planner.db"><img src="https://example.com/a.jpg">'
    file.images[1].name = file.recipes[3].sourcePhoto = "chosen.jpg"
    file.images.push({ ...file.images[0], name: "../../planner.db" })
  })
  await receive(json)
  expect((await recipesHere())[0].html).toBe("<p>Stir</p>")
  expect(disk.uris()).toEqual([
    RECEIVED,
    expect.stringMatching(/^file:\/\/\/documents\/images\/[\da-f-]{36}\.jpg$/),
  ])
})

test("export and import stop at the same byte", async () => {
  await receive(V1)
  const json = await exported()
  const [{ id }] = await ok(loadCookbooks())
  const both = async () => [
    await exportCookbook(id, quietly),
    await review(json),
  ]
  const size = new TextEncoder().encode(json).length
  const limit = jest.replaceProperty(LIMITS, "fileBytes", size)
  expect(await both()).toMatchObject([{ ok: true }, { ok: true }])
  limit.replaceValue(size - 1)
  const refusal = { problem: { message: expect.stringMatching(/over .* MB/) } }
  expect(await both()).toMatchObject([refusal, refusal])
})

test("a file that has gone is not called damaged", async () => {
  jest.spyOn(console, "warn").mockImplementation(quietly)
  expect(
    (await reviewFile("content://mail/gone", quietly)).problem.message
  ).toBe("Couldn't read this file")
})
