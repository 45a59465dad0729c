import { fireEvent, screen } from "@testing-library/react-native"
import { phone } from "expo-notifications"
import { AppState, Linking } from "react-native"
import { replaceProduct, saveProduct } from "@/api/catalog/product-service"
import { turnUnitIntoSynonym } from "@/api/catalog/unit-service"
import { buildList } from "@/api/trip/list-service"
import { getTrip } from "@/api/trip/trip-state"
import { navigationRef } from "@/app/navigation/navigation-ref"
import { dumpDatabase, failWrite, install, ok } from "@/testing/install"
import {
  control,
  goTo,
  openApp,
  perform,
  reopenApp,
  see,
  tap,
} from "@/testing/screens"
import { item, productNamed, seedGoods } from "@/testing/seed"
import { formatDue } from "@/utils/reminders/format-due"

const PROMPT = "This item is needed sooner — set an earlier reminder?"
const TODAY = new Date().setSeconds(0, 0)
const inDays = (days) => TODAY + days * 86_400_000
const realNow = Date.now
let skipped

const notified = () =>
  [...phone.pending.values()].map((one) => [one.content.body, one.trigger.date])
const statuses = async () =>
  (await dumpDatabase()).reminders.map(({ status }) => status).sort()

const chooseTime = (time) =>
  perform(() =>
    fireEvent(
      screen.getByLabelText("Date and time"),
      "valueChange",
      {},
      new Date(time)
    )
  )

async function markUnavailable(name = "coffee") {
  const row = await control(new RegExp(`^${name}`, "i"), "checkbox")
  await perform(() => void fireEvent(row, "longPress"))
  await control("Set reminder")
}

async function defer(name = "coffee", days = 3) {
  await markUnavailable(name)
  await chooseTime(inDays(days))
  await tap("Set reminder")
}

async function finishTrip() {
  await tap("Finish shopping")
  await tap(/^Finish( and carry over \d+)?$/)
}

async function buildNewListWith(...names) {
  await finishTrip()
  await perform(() => seedGoods(...names.map((name) => item(500, "g", name))))
  await tap("Build list")
  await see(PROMPT)
}

async function resumeAfter(days) {
  skipped = days * 86_400_000
  const listeners = AppState.addEventListener.mock.calls.map(([, one]) => one)
  await perform(() => listeners.at(-1)("active"))
}

// Not a beforeEach: the lists' timers would fire in the gap after it, outside act().
async function start() {
  skipped = 0
  jest.spyOn(Date, "now").mockImplementation(() => realNow() + skipped)
  await install()
  phone.reset()
  await seedGoods(item(250, "g", "coffee"), item(100, "g", "tea"))
  await ok(buildList())
  await openApp()
}

test("acceptance 8: a new list with coffee cancels its reminder and asks for an earlier one", async () => {
  await start()
  await defer()
  expect(notified()).toEqual([["250 g coffee", inDays(3)]])

  await buildNewListWith("coffee")
  expect(await statuses()).toEqual(["cancelled"])
  expect(notified()).toEqual([])
  await see(
    `It is on your new list, so the reminder to buy 250 g coffee on ${formatDue(inDays(3))} was cancelled.`
  )

  await chooseTime(inDays(4))
  await tap("Set earlier reminder")
  await see(`Choose a time before ${formatDue(inDays(3))}.`)
  await chooseTime(inDays(1))
  await tap("Set earlier reminder")
  expect(screen.queryByText(PROMPT)).toBeNull()
  expect(await statuses()).toEqual(["cancelled", "scheduled"])
  expect(notified()).toEqual([["250 g coffee", inDays(1)]])
})

test("prompts come one by one, and return after a restart until answered", async () => {
  await start()
  await defer("coffee", 2)
  await defer("tea", 3)
  await buildNewListWith("coffee", "tea")
  await tap("Close")
  await see(/buy 100 g tea on/)
  await tap("No reminder")
  expect(screen.queryByText(PROMPT)).toBeNull()

  await reopenApp()
  await see(/buy 250 g coffee on/)
  await tap("Keep the old time")
  await reopenApp()
  expect(screen.queryByText(PROMPT)).toBeNull()
  expect(notified()).toEqual([["250 g coffee", inDays(2)]])
})

test("a past time is refused, and closing leaves the line Unavailable", async () => {
  await start()
  await markUnavailable()
  await chooseTime(inDays(-1))
  await tap("Set reminder")
  await see("Choose a time in the future.")
  await tap("Close")
  await tap("Discard")
  await control("Coffee, 250 g, Unavailable", "checkbox")
  expect(await statuses()).toEqual([])
})

test("denied permission is explained and offers Settings, and then it works", async () => {
  await start()
  phone.answer = () => false
  await defer()
  await see(/Notifications are turned off/)
  await tap("Open Settings")
  expect(Linking.openSettings).toHaveBeenCalled()

  phone.answer = () => true
  await tap("Set reminder")
  expect(notified()).toEqual([["250 g coffee", inDays(3)]])
})

test("a reminder can be changed and removed, and a failed removal is shown", async () => {
  await start()
  await defer("coffee", 3)
  await defer("coffee", 5)
  expect(notified()).toEqual([["250 g coffee", inDays(5)]])

  await markUnavailable()
  failWrite()
  await tap("Remove reminder")
  await see(/Couldn't save/)
  await tap("Remove reminder")
  await control("Coffee, 250 g, Unavailable", "checkbox")
  expect(notified()).toEqual([])
})

test("a finished trip's reminder can still be seen and cancelled", async () => {
  await start()
  await defer()
  expect(screen.queryByText("1 upcoming reminder")).toBeNull()
  await finishTrip()
  await tap("1 upcoming reminder")
  await see(formatDue(inDays(3)))
  await tap("Cancel reminder for 250 g coffee")
  await see(/No upcoming reminders/)
  expect(notified()).toEqual([])
})

test("due reminders show in turn, to be added to the plan or dismissed", async () => {
  await start()
  await defer("coffee", 2)
  await defer("tea", 3)
  await finishTrip()
  await resumeAfter(4)
  await see("Time to buy 250 g coffee (1 more due)")
  await tap("Add to plan")
  await control(/^Coffee, 250 g/)
  await see("Time to buy 100 g tea")
  await tap("Dismiss")
  expect(screen.queryByText(/Time to buy/)).toBeNull()
  expect(getTrip().reminders.size).toBe(0)
})

test("a notification follows its product's name, its replacement and its unit", async () => {
  await start()
  await defer()
  const coffee = productNamed("coffee")
  await perform(() => ok(saveProduct({ ...coffee, name: "mocha" }, coffee.id)))
  expect(notified()).toEqual([["250 g mocha", inDays(3)]])
  await perform(() => ok(replaceProduct(coffee.id, productNamed("tea").id)))
  expect(notified()).toEqual([["350 g tea", inDays(3)]])
  await perform(() => ok(turnUnitIntoSynonym("g", "kg", 0.001)))
  expect(notified()).toEqual([["0.35 kg tea", inDays(3)]])
})

test("tapping a notification opens the List once, whether or not the app was running", async () => {
  await start()
  const shown = () => navigationRef.getCurrentRoute().name
  await finishTrip()
  await goTo("Units")
  await perform(phone.tapNotification)
  expect(shown()).toBe("List")

  screen.unmount()
  phone.tapNotification()
  await openApp()
  expect(shown()).toBe("List")
  await reopenApp()
  expect(shown()).toBe("Plan")
})
