// A closed page cannot notify, so on the web a reminder shows only in the app.
import type * as Phone from "./notifications"

export const HAS_NOTIFICATIONS = false

export const requestNotifications: typeof Phone.requestNotifications =
  async () => true

export const scheduleNotification: typeof Phone.scheduleNotification = async (
  id
) => id

export const cancelNotification: typeof Phone.cancelNotification = async () =>
  undefined

export const listNotifications: typeof Phone.listNotifications = async () =>
  new Map()

export const watchNotificationTaps: typeof Phone.watchNotificationTaps =
  () => () =>
    undefined

export const openNotificationSettings: typeof Phone.openNotificationSettings =
  async () => undefined
