import { fireEvent } from "@testing-library/react-native"
import { loadCookbooks } from "@/api/cookbook-service"
import { buildList } from "@/api/list-service"
import { loadPlan } from "@/api/plan-service"
import { getTrip } from "@/api/trip-state"
import { useToast } from "@/hooks/useToast"
import { install, ok } from "@/testing/install"
import { control, fill, openApp, perform, tap } from "@/testing/screens"
import { item, lineOf, seedGoods } from "@/testing/seed"

beforeEach(() => install())

async function doubleTap(name) {
  const target = await control(name)
  await perform(() => {
    fireEvent.press(target)
    fireEvent.press(target)
  })
  expect(useToast.getState()?.isError).toBeFalsy()
}

const planned = async () => (await ok(loadPlan())).items

test("each button of the Plan saves once", async () => {
  await openApp()
  await doubleTap("Try the sample cookbook")
  expect(await ok(loadCookbooks())).toHaveLength(1)
  expect(await planned()).toHaveLength(3)

  await fill("Type a good", "2 l juice")
  await doubleTap("Add typed good")
  await tap("Add good")
  await fill("Search or name a product", "3 limes")
  await doubleTap(/^New product/)
  await doubleTap("Add to plan")
  await tap("Back")
  await doubleTap("Build list")
  expect(lineOf("juice").requiredQty).toBe(2)
  expect(lineOf("limes").requiredQty).toBe(3)
})

test("each button of Stock Check and the List saves once", async () => {
  await seedGoods(item(6, null, "eggs"), item(2, "l", "milk"))
  await ok(buildList())
  await openApp()
  await tap("Stock Check")
  await doubleTap("Have all eggs")
  expect(lineOf("eggs").stockQty).toBe(6)
  await doubleTap("Confirm and shop")

  await tap("Options for milk")
  await doubleTap("Change amount")
  await fill("To buy (l)", "3")
  await doubleTap("Save")
  await doubleTap("milk, 3 l")
  expect(lineOf("milk").boughtQty).toBe(3)
  await doubleTap("Clear ticked")
  await doubleTap("Undo")
  await tap("milk, 3 l")

  await doubleTap("Finish shopping")
  await doubleTap("Finish and carry over 1")
  expect(await planned()).toMatchObject([{ quantity: 3 }])
  await tap("milk, 3 l")
  await doubleTap("Remove from plan")
  await doubleTap("Repeat last plan")
  expect(await planned()).toHaveLength(2)
  expect(getTrip().plan.status).toBe("draft")
})
