import * as Notifications from "expo-notifications"
import { change } from "@/api/common/actions"
import { productTable } from "@/database/tables"
import {
  dumpDatabase,
  failWrite,
  install,
  ok,
  restart,
} from "@/testing/install"
import { openApp } from "@/testing/screens"
import { item, lineOf, linesOf, productNamed, seedGoods } from "@/testing/seed"
import {
  setAllInStock,
  setDeleted,
  setOwnQuantity,
  setTicked,
  setUnavailable,
} from "../line-service"
import { buildList, finishShopping } from "../list-service"
import { loadPlan } from "../plan-service"
import {
  cancelReminder,
  DENIED,
  markFired,
  planReminder,
  remindAgain,
  remindOfLine,
  syncNotifications,
} from "../reminder-service"
import { getTrip } from "../trip-state"

const { phone } = Notifications
const DAY = 86_400_000
const START = Date.UTC(2030, 0, 7, 9)
let now

const live = () =>
  [...getTrip().reminders.values()].filter(({ isResting }) => !isResting)
const pending = () =>
  [...phone.pending.values()].map((one) => [one.content.body, one.trigger.date])
const planned = async () =>
  (await ok(loadPlan())).items.map((good) => [good.quantity, good.unitId])

async function list(...goods) {
  await seedGoods(...goods)
  await ok(buildList())
}

async function defer(name = "coffee", dueAt = START + 3 * DAY) {
  await ok(setUnavailable(lineOf(name).id, true))
  await ok(remindOfLine(lineOf(name).id, dueAt))
  return live().at(-1)
}

const finish = (carried = []) => ok(finishShopping(getTrip().plan.id, carried))

async function overtaken() {
  const reminder = await defer()
  await finish()
  await list(item(500, "g", "coffee"))
  return reminder
}

async function startOver() {
  await install()
  phone.reset()
  await list(item(250, "g", "coffee"))
}

beforeEach(async () => {
  now = START
  jest.spyOn(Date, "now").mockImplementation(() => now)
  await startOver()
})
afterEach(() => jest.restoreAllMocks())

test("a reminder is saved with its notification, and outlasts a restart", async () => {
  await defer()
  await restart()
  await ok(syncNotifications())
  expect(pending()).toEqual([["250 g coffee", START + 3 * DAY]])
  expect(live()).toMatchObject([
    {
      quantity: 250,
      unitId: "g",
      notificationId: [...phone.pending.keys()][0],
    },
  ])
})

test.each([START, START - 1, NaN])(
  "the time %d is refused before any prompt",
  async (dueAt) => {
    const result = await remindOfLine(lineOf("coffee").id, dueAt)
    expect(result.problem.field).toBe("dueAt")
    expect([phone.calls, live(), pending()]).toEqual([[], [], []])
  }
)

test("a time that passes during the permission prompt is refused", async () => {
  phone.answer = () => !!(now += 120_000)
  const result = await remindOfLine(lineOf("coffee").id, START + 60_000)
  expect(result.problem.message).toBe("Choose a time in the future.")
  expect([live(), pending()]).toEqual([[], []])
})

test("without permission, or if the phone refuses, the old reminder stands", async () => {
  const old = await defer()
  phone.answer = () => false
  const denied = await remindOfLine(lineOf("coffee").id, START + DAY)
  expect(denied.problem.message).toBe(DENIED)

  phone.answer = () => true
  jest.spyOn(console, "warn").mockImplementation()
  jest.spyOn(phone.pending, "set").mockImplementation(() => {
    throw new Error("too many alarms")
  })
  expect((await remindOfLine(lineOf("coffee").id, START + DAY)).ok).toBe(false)
  expect(live()).toEqual([old])
})

test("a line ticked during the permission prompt gets no reminder", async () => {
  phone.answer = async () => (await setTicked(lineOf("coffee").id, true)).ok
  expect((await remindOfLine(lineOf("coffee").id, START + DAY)).ok).toBe(false)
  expect([live(), pending()]).toEqual([[], []])
})

test("setting twice at once, while tidying, leaves one reminder and one notification", async () => {
  const { id } = lineOf("coffee")
  await Promise.all([
    remindOfLine(id, START + DAY),
    syncNotifications(),
    remindOfLine(id, START + 2 * DAY),
    syncNotifications(),
  ])
  expect(live()).toHaveLength(1)
  expect(pending()).toEqual([["250 g coffee", START + 2 * DAY]])
})

test("two lines of one product each keep their own reminder", async () => {
  await list(item(2, "can", "coffee"))
  for (const { id } of linesOf("coffee"))
    await ok(remindOfLine(id, START + DAY))
  expect(pending().map(([text]) => text)).toEqual([
    "250 g coffee",
    "2 cans coffee",
  ])
})

test("the 65th upcoming reminder is refused, but one of the 64 can be changed", async () => {
  const names = Array.from({ length: 64 }, (_, n) => `tea ${n}`)
  await list(...names.map((name) => item(1, null, name)))
  for (const name of names) await defer(name)
  const result = await remindOfLine(lineOf("coffee").id, START + DAY)
  expect(result.problem.message).toMatch(/64 upcoming/)
  await ok(remindOfLine(lineOf("tea 0").id, START + DAY))
  expect(live()).toHaveLength(64)
})

test.each([
  ["ticking", () => setTicked(lineOf("coffee").id, true)],
  ["finding it after all", () => setUnavailable(lineOf("coffee").id, false)],
  ["cancelling", () => cancelReminder(live()[0].id)],
])("%s cancels the reminder and its notification", async (_, action) => {
  const { notificationId } = await defer()
  await ok(action())
  await ok(syncNotifications())
  expect(live()).toEqual([])
  expect(phone.cancelledIds).toEqual([notificationId])
})

test("a reminder is marked cancelled even if its notification is gone", async () => {
  const { id } = await defer()
  phone.pending.clear()
  await ok(cancelReminder(id))
  await ok(syncNotifications())
  expect((await dumpDatabase()).reminders).toMatchObject([
    { status: "cancelled" },
  ])
  expect(pending()).toEqual([])
})

test("tidying drops an orphan, restores a lost notification and follows a new name", async () => {
  await defer()
  phone.pending.clear()
  phone.pending.set("orphan", {
    identifier: "orphan",
    content: {},
    trigger: {},
  })
  await ok(syncNotifications())
  expect(pending()).toEqual([["250 g coffee", START + 3 * DAY]])

  const renamed = { ...productNamed("coffee"), name: "espresso" }
  await ok(change((tx) => productTable.save(tx, [renamed])))
  await ok(syncNotifications())
  expect(pending()).toEqual([["250 g espresso", START + 3 * DAY]])
})

test("a reminder fires by the clock, and a late notification is left to come", async () => {
  await defer()
  await ok(markFired())
  expect(live()[0].status).toBe("scheduled")
  now += 3 * DAY
  await ok(markFired())
  await ok(syncNotifications())
  expect(live()[0].status).toBe("fired")
  expect(pending()).toHaveLength(1)
})

test("a reminder follows its line, and after Finish holds all that was left", async () => {
  await defer()
  await seedGoods(item(500, "g", "coffee"))
  await finish()
  await ok(syncNotifications())
  expect(pending()).toEqual([["750 g coffee", START + 3 * DAY]])
})

test.each([
  ["a tick", setTicked],
  ["a removal", setDeleted],
  ["Have all", setAllInStock],
])(
  "%s ends the reminder, and taking it back restores it with the mark",
  async (_, set) => {
    const reminder = await defer()
    await ok(set(lineOf("coffee").id, true))
    await restart()
    await ok(syncNotifications())
    expect([live(), pending()]).toEqual([[], []])
    await ok(set(lineOf("coffee").id, false))
    await ok(syncNotifications())
    expect([live(), lineOf("coffee").status]).toEqual([
      [reminder],
      "unavailable",
    ])
    expect(pending()).toEqual([["250 g coffee", START + 3 * DAY]])
  }
)

test.each([
  [1, "tbsp", [250]],
  [100, "g", [150]],
  [1, "kg", []],
])(
  "buying %s %s on a later trip leaves a reminder for %j",
  async (quantity, unitId, left) => {
    const { id, dueAt } = await defer()
    await finish()
    await list(item(quantity, unitId, "coffee"))
    await ok(remindAgain(id, dueAt))
    for (const isTicked of [true, false, true])
      await ok(setTicked(lineOf("coffee").id, isTicked))
    await finish()
    expect(live().map((one) => one.quantity)).toEqual(left)
  }
)

test("launch arms a reminder again after a force-stop", async () => {
  const { notificationId } = await defer()
  phone.forceStop()
  await restart()
  await openApp()
  expect([...phone.armed.keys()]).toEqual([notificationId])
})

describe("building a list", () => {
  test("leaves alone a reminder from the same plan, or for another product", async () => {
    const reminder = await defer()
    await list(item(100, "g", "coffee"))
    await finish()
    await list(item(1, "l", "milk"))
    expect(live()).toMatchObject([{ id: reminder.id, status: "scheduled" }])
  })

  test("leaves alone one that is due already", async () => {
    await defer()
    await finish()
    now += 4 * DAY
    await list(item(500, "g", "coffee"))
    expect(live()).toMatchObject([{ awaitsAnswer: false, status: "scheduled" }])
  })

  test("cancels an earlier plan's reminder, and the answer survives a rebuild", async () => {
    const old = await overtaken()
    await restart()
    await ok(syncNotifications())
    expect(live()).toEqual([
      {
        ...old,
        status: "cancelled",
        awaitsAnswer: true,
        lineId: null,
        heldQty: 250,
      },
    ])
    expect(pending()).toEqual([])

    await ok(remindAgain(old.id, START + DAY))
    await ok(buildList())
    expect(live()).toMatchObject([
      { status: "scheduled", planId: getTrip().plan.id },
    ])
    expect(pending()).toEqual([["250 g coffee", START + DAY]])
  })
})

describe("adding a due good to the plan", () => {
  test("adds its amount to a new plan, once", async () => {
    const { id } = await defer()
    await finish()
    await Promise.all([ok(planReminder(id)), ok(planReminder(id))])
    expect(await planned()).toEqual([[250, "g"]])
    expect(live()).toEqual([])
  })

  test("reopens its line while the trip lasts", async () => {
    await ok(planReminder((await defer()).id))
    expect(lineOf("coffee").status).toBe("open")
    expect(await planned()).toEqual([[250, "g"]])
  })

  test("does not double a good that was carried over", async () => {
    const { id } = await defer()
    await ok(setOwnQuantity(lineOf("coffee").id, "500"))
    await finish([lineOf("coffee").id])
    await ok(planReminder(id))
    expect(await planned()).toEqual([[500, "g"]])
  })
})

test.each([
  ["setting", defer, () => remindOfLine(lineOf("coffee").id, START + DAY)],
  ["answering", overtaken, ({ id }) => remindAgain(id, START + DAY)],
  ["cancelling", defer, ({ id }) => cancelReminder(id)],
  ["planning", defer, ({ id }) => planReminder(id)],
  ["firing", defer, () => ((now += 4 * DAY), markFired())],
])("a failed write while %s changes nothing", async (_, prepare, action) => {
  for (let nth = 1; ; nth++) {
    now = START
    await startOver()
    const reminder = await prepare()
    const before = [await dumpDatabase(), live(), pending()]
    const hasFailed = failWrite(nth)
    const result = await action(reminder)
    expect(result.ok).toBe(!hasFailed())
    if (result.ok && nth > 1) break
    expect([await dumpDatabase(), live(), pending()]).toEqual(before)
  }
})
