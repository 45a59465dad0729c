// The widget library's own JavaScript runs here. Only its native half is replaced.
import AsyncStorage from "@react-native-async-storage/async-storage"
import { isRunningInExpoGo } from "expo"
import { phone } from "expo-notifications"
import { AppRegistry, AppState, Linking } from "react-native"
import { AndroidWidget } from "react-native-android-widget/lib/commonjs/AndroidWidget"
import { change } from "@/api/common/actions"
import { setTicked, setUnavailable } from "@/api/trip/line-service"
import { buildList, finishShopping } from "@/api/trip/list-service"
import { remindOfLine } from "@/api/trip/reminder-service"
import {
  chooseStore,
  createStore,
  setShelfOrder,
} from "@/api/trip/store-service"
import { getTrip } from "@/api/trip/trip-state"
import { navigationRef } from "@/app/navigation/navigation-ref"
import { THEMES } from "@/constants/theme"
import { productTable } from "@/database/tables"
import {
  dumpDatabase,
  failWrite,
  install,
  ok,
  restart,
  settled,
} from "@/testing/install"
import { control, openApp, openTab, perform } from "@/testing/screens"
import { item, lineOf, productNamed, seedGoods } from "@/testing/seed"
import { startWidget } from "../start-widget.android"

jest.mock("react-native-android-widget/lib/commonjs/AndroidWidget", () => ({
  AndroidWidget: { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() },
}))
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: jest.fn(),
}))
jest.mock("expo-constants", () => ({ expoConfig: { scheme: "planner" } }))

const register = jest.spyOn(AppRegistry, "registerHeadlessTask")
const realNow = Date.now
let runTask, onAppState, onLink
let skipped = 0

const nodesOf = (node) => [node, ...(node.children ?? []).flatMap(nodesOf)]
const drawn = () => AndroidWidget.drawWidgetById.mock.lastCall[0]
const texts = () =>
  nodesOf(drawn().light).flatMap(({ props }) => props.text || [])
const rows = () =>
  nodesOf(drawn().light)
    .map(({ props }) => props)
    .filter(({ clickAction }) => clickAction === "TICK")
const list = () =>
  nodesOf(drawn().light).find(({ type }) => type === "ListWidget")
const names = () => rows().map((row) => row.accessibilityLabel.split(" ")[1])
const resize = (height) =>
  AndroidWidget.getWidgetInfo.mockResolvedValue([{ widgetId: 7, height }])

async function send(widgetAction, row?) {
  const clickActionData = row && JSON.stringify(row.clickActionData)
  await runTask({ widgetName: "ShoppingList", widgetAction, clickActionData })
  await settled()
}

async function tapRow(row) {
  skipped += 2000
  await send("WIDGET_CLICK", row)
}

async function goHome() {
  onAppState("background")
  await settled()
}

beforeAll(() => {
  jest.spyOn(Date, "now").mockImplementation(() => realNow() + skipped)
  startWidget()
  runTask = register.mock.lastCall[1]()
  onAppState = AppState.addEventListener.mock.lastCall[1]
  onLink = Linking.addEventListener.mock.lastCall[1]
})

beforeEach(async () => {
  resize(450)
  await install()
  phone.reset()
  await seedGoods(
    item(2, "l", "milk", "dairy"),
    item(6, null, "apples", "produce")
  )
  await ok(buildList())
  await goHome()
})

afterEach(() => perform(goHome))

test("it shows open lines with their amounts, in light and dark", async () => {
  expect(texts()).toEqual([
    "Shopping List",
    "0 of 2",
    "Apples",
    "6",
    "Milk",
    "2 l",
  ])
  expect(drawn().light.props.backgroundColor).toBe(THEMES.light.sheet)
  expect(drawn().dark.props.backgroundColor).toBe(THEMES.dark.sheet)
  expect(AndroidWidget.drawWidgetById).toHaveBeenLastCalledWith(
    drawn(),
    "ShoppingList",
    7
  )
})

test("it shows eight lines, at full size, which scroll in a short widget", async () => {
  await seedGoods(
    ...[..."0123456789"]
      .map((n) => `tea${n}`)
      .map((name) => item(1, null, name))
  )
  await ok(buildList())
  await goHome()
  expect(names()).toEqual([
    "Apples",
    "Milk",
    ...[..."012345"].map((n) => `Tea${n}`),
  ])
  resize(176)
  await send("WIDGET_RESIZED")
  expect(rows().map(({ height }) => height)).toEqual(Array(8).fill(44))
  expect(list().props.height).toBe(132)
})

test("the rows are a list's items, which leaves the rest as one tap area", () => {
  expect(list().children.map(({ props }) => props)).toEqual(rows())
  expect(list().props.height).toBe(88)
  expect(
    nodesOf(drawn().light).flatMap(({ props }) => props.clickAction ?? [])
  ).toEqual(["OPEN_URI", "TICK", "TICK"])
})

test("it follows the store, its shelves, a product's name and the trip's end", async () => {
  const first = await ok(createStore("Corner"))
  await goHome()
  expect(names()).toEqual(["Apples", "Milk"])

  await ok(setShelfOrder(first.id, ["dairy", "produce"]))
  await goHome()
  expect(names()).toEqual(["Milk", "Apples"])

  const second = await ok(createStore("Market"))
  await goHome()
  await ok(chooseStore(second.id))
  await goHome()
  expect(names()).toEqual(["Apples", "Milk"])

  const renamed = { ...productNamed("milk"), name: "kefir" }
  await ok(change((tx) => productTable.save(tx, [renamed])))
  await goHome()
  expect(names()).toEqual(["Apples", "Kefir"])

  await ok(finishShopping(getTrip().plan.id, []))
  await goHome()
  expect(texts()).toEqual(["Shopping List", "Nothing to buy"])
})

test("ticks in the app are drawn later, and once", async () => {
  AndroidWidget.drawWidgetById.mockClear()
  jest.useFakeTimers({ doNotFake: ["Date", "setImmediate", "nextTick"] })
  await ok(setTicked(lineOf("milk").id, true))
  await ok(setTicked(lineOf("apples").id, true))
  await settled()
  expect(AndroidWidget.drawWidgetById).not.toHaveBeenCalled()
  jest.runOnlyPendingTimers()
  jest.useRealTimers()
  await settled()
  expect(AndroidWidget.drawWidgetById).toHaveBeenCalledTimes(1)
  expect(texts()).toEqual(["Shopping List", "All done"])
})

test("a widget that is added before there is a snapshot shows the list", async () => {
  await AsyncStorage.clear()
  AndroidWidget.drawWidgetById.mockClear()
  await send("WIDGET_ADDED")
  expect(names()).toEqual(["Apples", "Milk"])
})

test("a tap ticks its line for good, and repeated or stale taps change nothing", async () => {
  const [apples, milk] = rows()
  await tapRow(milk)
  expect(names()).toEqual(["Apples"])
  await restart()
  expect(lineOf("milk")).toMatchObject({ status: "ticked", boughtQty: 2 })

  const ticked = await dumpDatabase()
  await tapRow(milk)
  expect(await dumpDatabase()).toEqual(ticked)

  await ok(finishShopping(getTrip().plan.id, []))
  const finished = await dumpDatabase()
  await tapRow(apples)
  expect(await dumpDatabase()).toEqual(finished)
})

test("a double tap does not tick the line that moves up", async () => {
  const moment = Date.now() + 2000
  jest.useFakeTimers({ now: moment, doNotFake: ["setImmediate", "nextTick"] })
  await send("WIDGET_CLICK", rows()[0])
  await send("WIDGET_CLICK", rows()[0])
  await goHome()
  jest.useRealTimers()
  expect(names()).toEqual(["Milk"])
  skipped += 2000
})

test("a tap with no screen open cancels the good's notification", async () => {
  const [, milk] = rows()
  await ok(setUnavailable(lineOf("milk").id, true))
  await ok(remindOfLine(lineOf("milk").id, Date.now() + 3_600_000))
  expect(phone.pending.size).toBe(1)
  await tapRow(milk)
  expect(phone.pending.size).toBe(0)
})

test("a tick that cannot be saved says so, and the line stays", async () => {
  failWrite()
  await tapRow(rows()[0])
  expect(texts()[0]).toBe("Couldn't save the tick")
  expect(names()).toEqual(["Apples", "Milk"])
})

test("a tap shows at once in the open app", async () => {
  await openApp()
  await control(/^Apples/, "checkbox")
  await perform(() => tapRow(rows()[0]))
  expect(await control(/^Apples/, "checkbox")).toBeChecked()
})

test("any other tap opens the List, whether or not the app was running", async () => {
  const { clickAction, clickActionData } = drawn().light.props
  expect([clickAction, clickActionData]).toEqual([
    "OPEN_URI",
    { uri: "planner://list" },
  ])
  await ok(finishShopping(getTrip().plan.id, []))
  Linking.getInitialURL.mockResolvedValue("planner://list")
  await openApp()
  expect(navigationRef.getCurrentRoute().name).toBe("List")

  await openTab("More")
  await perform(() => onLink({ url: "content://mail/1" }))
  expect(navigationRef.getCurrentRoute().name).toBe("More")
  await perform(() => onLink({ url: "planner://list" }))
  expect(navigationRef.getCurrentRoute().name).toBe("List")
})

test("in Expo Go it stays off", () => {
  register.mockClear()
  isRunningInExpoGo.mockReturnValueOnce(true)
  startWidget()
  expect(register).not.toHaveBeenCalled()
})
