// Each household in testing/fixtures/ was made by a release's own services.
import { readFileSync } from "node:fs"
import { getCatalog } from "@/api/catalog/catalog-state"
import { writeImageFile } from "@/api/device/image-files"
import { setTicked } from "@/api/trip/line-service"
import { buildList } from "@/api/trip/list-service"
import { getTrip } from "@/api/trip/trip-state"
import { linesToBuy } from "@/scripts/probe/lines"
import { newDevice, receive, recipesHere } from "@/testing/exchange"
import { ok } from "@/testing/install"
import { lineOf } from "@/testing/seed"
import { findProduct } from "@/utils/catalog/lookup"
import { describeWanted, withStatus } from "@/utils/reminders/match"

const amounts = (lines) =>
  lines
    .map(
      ({ product, quantity }) => `${product} ${quantity?.toFixed(4) ?? "some"}`
    )
    .sort()
const reminders = () =>
  withStatus(getTrip().reminders, "scheduled")
    .map((one) => describeWanted(one, getCatalog()))
    .sort()

beforeAll(() => jest.spyOn(Date, "now").mockReturnValue(Date.UTC(2027, 0, 5)))

describe.each([1, 2])("a household of version %d", (version) => {
  const fixture = (name) =>
    readFileSync(`testing/fixtures/household-v${version}/${name}`)
  const seen = JSON.parse(`${fixture("seen.json")}`)
  // Version 1 had "salt, to taste" apart from the line of 1 tsp salt.
  const joined = amounts(seen.toBuy).filter((line) => line !== "salt some")

  test("opens whole, with the same amounts left to buy", async () => {
    await newDevice(new Uint8Array(fixture("planner.db")))
    for (const [name, base64] of Object.entries(seen.photos))
      await writeImageFile(name, base64)
    expect(await recipesHere()).toMatchObject(seen.recipes)
    expect(findProduct(getCatalog(), "spuds").name).toBe("potatoes")
    expect([...getTrip().stores.values()].map(({ name }) => name)).toEqual([
      "Market",
      "Corner",
    ])
    expect(amounts(linesToBuy())).toEqual(amounts(seen.toBuy))

    await ok(buildList())
    expect(amounts(linesToBuy())).toEqual(joined)
    expect(reminders()).toEqual(["250 g tea", "500 g coffee", "batteries"])
    await ok(setTicked(lineOf("coffee").id, true))
    expect(reminders()).toEqual(["250 g tea", "batteries"])
  })

  test("its cookbook file opens whole", async () => {
    await newDevice()
    await receive(`${fixture("cookbook.json")}`)
    expect(await recipesHere()).toMatchObject(
      seen.recipes.map((recipe) => ({
        ...recipe,
        ingredients: recipe.ingredients.map(({ defaultUnit, ...row }) => row),
      }))
    )
  })

  test("its list file opens whole, and once however often it is opened", async () => {
    await newDevice()
    await receive(`${fixture("list.json")}`)
    await receive(`${fixture("list.json")}`)
    expect(amounts(linesToBuy())).toEqual(joined)
  })
})
