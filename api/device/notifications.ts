import * as Notifications from "expo-notifications"
import { Linking, Platform } from "react-native"

const CHANNEL = "reminders"

export const HAS_NOTIFICATIONS: boolean = true

// Without a handler nothing shows while the app is open, and Android shows no
// banner for a silent notification.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

/** Asks the first time. True if a notification would show. */
export async function requestNotifications() {
  if (Platform.OS === "android") {
    // Android asks for permission only once a channel exists.
    const channel = await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: "Reminders",
      importance: Notifications.AndroidImportance.HIGH,
    })
    if (channel?.importance === Notifications.AndroidImportance.NONE)
      return false
  }
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
    android: {},
  })
  return granted
}

/** Replaces any notification with this id. Returns the id. */
export const scheduleNotification = (id: string, text: string, date: number) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title: "Time to buy", body: text, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: CHANNEL,
    },
  })

export const cancelNotification = (id: string) =>
  Notifications.cancelScheduledNotificationAsync(id)

/** The text of each notification still to come, by id. */
export async function listNotifications() {
  const pending = await Notifications.getAllScheduledNotificationsAsync()
  return new Map(pending.map((one) => [one.identifier, one.content.body]))
}

/** Calls back for each tap on a notification, and for one that started the app. */
export function watchNotificationTaps(onTap: () => void) {
  function handle() {
    Notifications.clearLastNotificationResponse()
    onTap()
  }
  if (Notifications.getLastNotificationResponse()) handle()
  const taps = Notifications.addNotificationResponseReceivedListener(handle)
  return () => taps.remove()
}

export const openNotificationSettings = () => Linking.openSettings()
