import { saveProduct } from "@/api/catalog/product-service"
import { setCombining } from "@/api/trip/combine-service"
import { setDeleted, setStock, setTicked } from "@/api/trip/line-service"
import {
  buildList,
  finishShopping,
  unheldLineIds,
} from "@/api/trip/list-service"
import { getTrip } from "@/api/trip/trip-state"
import { planCaptured } from "@/scripts/probe/capture"
import { linesToBuy, typeGoods } from "@/scripts/probe/lines"
import { newPhones, sendList, swapPhones } from "@/scripts/probe/phones"
import { quietly, receive, review } from "@/testing/exchange"
import { dumpDatabase, failWrite, ok } from "@/testing/install"
import { lineOf, productNamed } from "@/testing/seed"
import { NO_ANSWERS } from "@/utils/exchange/answers"
import { importFile } from "../import-service"
import { exportList } from "../list-export"

const open = () => linesToBuy().map(({ shown }) => shown)
const tick = (name) => ok(setTicked(lineOf(name).id, true))
const finish = () =>
  ok(finishShopping(getTrip().plan.id, unheldLineIds(getTrip())))
const file = async () => (await exportList()).json

async function list(text) {
  await typeGoods(text)
  await ok(buildList())
}

beforeEach(async () => {
  let now = Date.UTC(2030, 0, 7)
  jest.spyOn(Date, "now").mockImplementation(() => now++)
  await newPhones()
  await list("2 l milk, 6 eggs")
})

test("a list that comes back adds only what the other phone added, and ticks what it bought", async () => {
  await sendList()
  await list("bread")
  await tick("milk")
  await sendList()
  expect(open()).toEqual(["Bread", "Eggs, 6"])
})

test("a later file replaces the earlier one, renamed and dropped goods included", async () => {
  const first = await file()
  await ok(
    saveProduct(
      { ...productNamed("milk"), name: "Milk" },
      productNamed("milk").id
    )
  )
  await ok(setStock(lineOf("milk").id, "500 ml"))
  await ok(setDeleted(lineOf("eggs").id, true))
  const second = await file()
  await swapPhones()
  for (const json of [first, second, second]) await receive(json)
  expect(open()).toEqual(["Milk, 1.5 l"])
  expect((await review(first)).problem.message).toMatch(/newer list/)
})

test("two senders' lists add up, and so do their purchases", async () => {
  await tick("milk")
  const first = await file()
  await newPhones()
  await list("1 l milk, 4 eggs")
  await tick("milk")
  await sendList()
  await receive(first)
  expect(open()).toEqual(["Eggs, 10"])
})

test.each([false, true])(
  "next week's file is a new list (keeping the trip: %s)",
  async (keepsTrip) => {
    await sendList()
    await list("soap")
    await Promise.all(["milk", "eggs"].map(tick))
    await swapPhones()
    await finish()
    await ok(buildList())
    const json = await file()
    await swapPhones()
    const { plan } = getTrip()
    expect((await receive(json, { keepsTrip })).news.isNewTrip).toBe(true)
    expect(linesToBuy().map(({ quantity }) => quantity)).toEqual([6, 2, null])
    expect(getTrip().plan.id === plan.id).toBe(keepsTrip)
  }
)

test("finishing for a new list is all or nothing, and can be undone", async () => {
  await sendList()
  await tick("milk")
  await swapPhones()
  await finish()
  await list("bread")
  const json = await file()
  await swapPhones()
  const before = [await dumpDatabase(), getTrip()]
  const reviewed = await ok(review(json))
  for (let nth = 1, isDone = false; !isDone; nth++) {
    failWrite(nth)
    const result = await importFile(reviewed, NO_ANSWERS, quietly)
    failWrite(0)
    if ((isDone = result.ok)) await ok(result.value.undo())
    expect([await dumpDatabase(), getTrip()]).toEqual(before)
  }
})

test("what was bought before Finish is not asked for again by the same trip", async () => {
  await sendList()
  await tick("milk")
  await finish()
  await swapPhones()
  await list("1 l milk")
  await sendList()
  expect(open()).toEqual(["Eggs, 6", "Milk, 1 l"])
})

test("a good without an amount that is asked for again reopens on the other phone", async () => {
  await list("bread")
  await tick("bread")
  await sendList()
  await swapPhones()
  await list("bread")
  await sendList()
  expect(open()).toContain("Bread")
})

test("a phone's own list adds nothing", async () => {
  expect((await review(await file())).problem.message).toMatch(
    /from this phone/
  )
})

test.each([true, false])(
  "the other phone shows the same packs and goods (Combine: %s)",
  async (isCombining) => {
    await planCaptured(
      "Stew",
      "2 (15 oz) cans chickpeas\n2 tsp fresh thyme\n1 tbsp grated ginger",
      2
    )
    await ok(setCombining(isCombining))
    const sent = linesToBuy().map(
      ({ category, shown }) => `${category} ${shown.replace("about ", "")}`
    )
    await sendList()
    expect(
      linesToBuy().map(({ category, shown }) => `${category} ${shown}`)
    ).toEqual(sent)
  }
)
