import { phone } from "expo-notifications"
import { Platform } from "react-native"
import { requestNotifications, scheduleNotification } from "../notifications"

beforeEach(phone.reset)
afterEach(() => jest.restoreAllMocks())

test("Android gets its channel before the permission prompt, and iOS has none", async () => {
  expect(await requestNotifications()).toBe(true)
  jest.replaceProperty(Platform, "OS", "android")
  expect(await requestNotifications()).toBe(true)
  expect(phone.calls).toEqual(["permission", "channel reminders", "permission"])
})

test("a channel that the user has turned off counts as denied", async () => {
  jest.replaceProperty(Platform, "OS", "android")
  phone.isChannelBlocked = true
  expect(await requestNotifications()).toBe(false)
})

test("the real library reads the trigger as a date, and not as now", async () => {
  const { parseTrigger } = jest.requireActual(
    "expo-notifications/build/scheduleNotificationAsync"
  )
  await scheduleNotification("one", "2 l milk", 1234)
  expect(parseTrigger(phone.pending.get("one").trigger)).toEqual({
    type: "date",
    timestamp: 1234,
    channelId: "reminders",
  })
})

test("a notification shows while the app is open", async () => {
  expect(await phone.handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  })
})
