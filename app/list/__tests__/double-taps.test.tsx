import { loadCookbooks } from "@/api/recipes/cookbook-service"
import { buildList } from "@/api/trip/list-service"
import { loadPlan } from "@/api/trip/plan-service"
import { getTrip } from "@/api/trip/trip-state"
import { install, ok } from "@/testing/install"
import { fill, openApp, tap, pressTwice } from "@/testing/screens"
import { item, lineOf, seedGoods } from "@/testing/seed"

beforeEach(() => install())

const planned = async () => (await ok(loadPlan())).items

test("each button of the Plan saves once", async () => {
  await openApp()
  await pressTwice("Try the sample cookbook")
  expect(await ok(loadCookbooks())).toHaveLength(1)
  expect(await planned()).toHaveLength(3)

  await tap("Add good")
  await fill("Type a good", "2 l juice")
  await pressTwice("Add typed good")
  await fill("Type a good", "3 limes")
  await pressTwice(/^New product/)
  await pressTwice("Add to plan")
  await tap("Back")
  await pressTwice("Build list")
  expect(lineOf("juice").requiredQty).toBe(2)
  expect(lineOf("limes").requiredQty).toBe(3)
})

test("each button of Stock Check and the List saves once", async () => {
  await seedGoods(item(6, null, "eggs"), item(2, "l", "milk"))
  await ok(buildList())
  await openApp()
  await tap("Stock Check")
  await pressTwice("Have all eggs, 6")
  expect(lineOf("eggs").stockQty).toBe(6)
  await pressTwice("Confirm and shop")

  await tap("Options for milk")
  await pressTwice("Change amount")
  await fill("To buy (l)", "3")
  await pressTwice("Save")
  await pressTwice("Milk, 3 l")
  expect(lineOf("milk").boughtQty).toBe(3)
  await pressTwice("Clear ticked")
  await pressTwice("Undo")
  await tap("Milk, 3 l")

  await pressTwice("Finish shopping")
  await pressTwice("Finish and carry over 1")
  expect(await planned()).toMatchObject([{ quantity: 3 }])
  await tap("Milk, 3 l")
  await pressTwice("Remove from plan")
  await pressTwice("Repeat last plan")
  await pressTwice("Add 2 to plan")
  expect(await planned()).toHaveLength(2)
  expect(getTrip().plan.status).toBe("draft")
})
