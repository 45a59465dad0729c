import { File } from "expo-file-system"
import { sharedFiles } from "expo-sharing"
import { setStock } from "@/api/trip/line-service"
import { buildList, finishShopping } from "@/api/trip/list-service"
import { getTrip } from "@/api/trip/trip-state"
import { expectNothingNew, newDevice, receive } from "@/testing/exchange"
import { dumpDatabase, ok } from "@/testing/install"
import { item, lineOf, productNamed, seedGoods } from "@/testing/seed"
import {
  describeContents,
  describeNewAmount,
} from "@/utils/exchange/describe-import"
import { shareListFile } from "../share-service"

beforeEach(() => newDevice())

async function listFile(...goods) {
  await seedGoods(...goods)
  await ok(buildList())
  await ok(shareListFile())
  return new File(sharedFiles.at(-1).url).text()
}

async function needed(...names) {
  await ok(buildList())
  return names.map((name) => lineOf(name).requiredQty)
}

test("a list opened twice adds its lines once, even one that was merged", async () => {
  const json = await listFile(
    item(2, null, "sybies"),
    item(1, "l", "milk"),
    item(null, null, "basil")
  )
  await newDevice()
  await seedGoods(item(1, null, "spring onion"))
  const { id } = JSON.parse(json).products[0]
  const merged = { kind: "known", productId: productNamed("spring onion").id }
  await receive(json, { products: new Map([[id, merged]]) })
  await expectNothingNew(json)
  expect(await needed("spring onion", "milk", "basil")).toEqual([3, 1, null])
})

test("a later file of the same list replaces amounts, in plain sight", async () => {
  const first = await listFile(item(6, null, "eggs"), item(1, "l", "milk"))
  await ok(setStock(lineOf("eggs").id, 2))
  const second = await listFile(item(250, "g", "butter"))
  await newDevice()
  await receive(first)
  const review = await receive(second)
  const { theirs, mine } = review.lines.find((line) => line.mine)
  expect([
    describeContents(review).text,
    describeNewAmount(theirs, mine, review.matches),
  ]).toEqual([
    "1 new line, 1 changed, 1 already here",
    "6 on your plan becomes 4",
  ])
  expect(await needed("eggs", "milk", "butter")).toEqual([4, 1, 250])
})

test("two senders' lists add up", async () => {
  const first = await listFile(item(6, null, "eggs"))
  await newDevice()
  const second = await listFile(item(6, null, "eggs"))
  await newDevice()
  await receive(first)
  await receive(second)
  expect(await needed("eggs")).toEqual([12])
})

test("two lines of one file that look alike both arrive", async () => {
  const file = JSON.parse(await listFile(item(6, null, "eggs")))
  file.lines.push({ ...file.lines[0], quantity: 2 })
  await newDevice()
  await receive(JSON.stringify(file))
  await expectNothingNew(JSON.stringify(file))
  expect(await needed("eggs")).toEqual([8])
})

test("a device's own list adds nothing until that trip is finished", async () => {
  const json = await listFile(item(6, null, "eggs"))
  await expectNothingNew(json)
  await ok(finishShopping(getTrip().plan.id, []))
  await receive(json)
  await expectNothingNew(json)
  expect(await needed("eggs")).toEqual([6])
  await ok(finishShopping(getTrip().plan.id, []))
  await receive(json)
  expect(await needed("eggs")).toEqual([6])
})

test("a line's pack size travels", async () => {
  const size = { unitId: "can", quantity: 400, inUnitId: "g" }
  const json = await listFile({ ...item(2, "can", "chickpeas"), size })
  await newDevice()
  await receive(json)
  expect((await dumpDatabase()).planEntries).toMatchObject([
    { quantity: 2, unitId: "can", size: JSON.stringify(size) },
  ])
  await expectNothingNew(json)
})
