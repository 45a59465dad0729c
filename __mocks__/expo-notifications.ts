// Holds scheduled notifications as a phone would, and records what was asked of it.
import type * as Real from "expo-notifications"

type Request = Real.NotificationRequestInput & { identifier: string }

const untouched = () => ({
  /** Stands for the permission dialog. */
  answer: (): boolean | Promise<boolean> => true,
  isChannelBlocked: false,
  /** What the library has stored, and lists. */
  pending: new Map<string, Request>(),
  /** What the system holds an alarm for. Only these will show. */
  armed: new Map<string, Request>(),
  cancelledIds: [] as string[],
  calls: [] as string[],
  lastResponse: null as object | null,
})

const tapListeners = new Set<() => void>()

export const phone = {
  ...untouched(),
  handler: null as Real.NotificationHandler | null,
  tapNotification() {
    phone.lastResponse = {}
    for (const listener of tapListeners) listener()
  },
  /** Android drops the app's alarms, and the library goes on listing them. */
  forceStop: () => phone.armed.clear(),
  reset: () => void Object.assign(phone, untouched()),
}

export const AndroidImportance = { NONE: 2, HIGH: 6 }
export const SchedulableTriggerInputTypes = { DATE: "date" }

export function setNotificationHandler(handler: Real.NotificationHandler) {
  phone.handler = handler
}

export async function setNotificationChannelAsync(
  id: string,
  { importance }: Real.NotificationChannelInput
) {
  phone.calls.push(`channel ${id}`)
  return {
    importance: phone.isChannelBlocked ? AndroidImportance.NONE : importance,
  }
}

export async function requestPermissionsAsync() {
  phone.calls.push("permission")
  return { granted: await phone.answer() }
}

export async function scheduleNotificationAsync(request: Request) {
  phone.pending.set(request.identifier, request)
  phone.armed.set(request.identifier, request)
  return request.identifier
}

export async function cancelScheduledNotificationAsync(id: string) {
  phone.cancelledIds.push(id)
  phone.pending.delete(id)
  phone.armed.delete(id)
}

export const getAllScheduledNotificationsAsync = async () => [
  ...phone.pending.values(),
]

export const getLastNotificationResponse = () => phone.lastResponse

export function clearLastNotificationResponse() {
  phone.lastResponse = null
}

export function addNotificationResponseReceivedListener(listener: () => void) {
  tapListeners.add(listener)
  return { remove: () => void tapListeners.delete(listener) }
}
