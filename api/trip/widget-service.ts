// The snapshot that the home-screen widget draws, and ticks that come from it.
import AsyncStorage from "@react-native-async-storage/async-storage"
import { AppState } from "react-native"
import { logError } from "@/utils/log-error"
import { takeSnapshot, type Snapshot } from "@/utils/widget/snapshot"
import { catalogState, getCatalog } from "../catalog/catalog-state"
import { attempt, unwrap } from "../common/actions"
import { settingsState } from "../common/settings"
import { launch } from "../launch/launch"
import { setTicked } from "./line-service"
import { syncNotifications } from "./reminder-service"
import { getActiveStore } from "./store-service"
import { getTrip, tripState } from "./trip-state"

const KEY = "widgetSnapshot"
const NOT_SHOWN = "Couldn't show the list."
/** Long enough for a tick to be painted first, and for a run of ticks to count once. */
const SETTLE_MS = 400

export const rewriteSnapshot = () =>
  attempt(NOT_SHOWN, async () => {
    unwrap(await launch())
    const lines = [...getTrip().lines.values()]
    const snapshot = takeSnapshot(lines, getCatalog(), getActiveStore())
    // The widget can be drawn even if its copy could not be stored.
    await AsyncStorage.setItem(KEY, JSON.stringify(snapshot)).catch(logError)
    return snapshot
  })

export const readSnapshot = () =>
  attempt(NOT_SHOWN, async () => {
    const stored = await AsyncStorage.getItem(KEY)
    return stored
      ? (JSON.parse(stored) as Snapshot)
      : unwrap(await rewriteSnapshot())
  })

/** Calls back soon after the list, its store, its shelves or its products change. */
export function watchList(onChange: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined
  function flush() {
    if (timer === undefined) return
    clearTimeout(timer)
    timer = undefined
    onChange()
  }
  const changed = () => void (timer ??= setTimeout(flush, SETTLE_MS))
  for (const state of [tripState, catalogState, settingsState])
    state.subscribe(changed)
  // Android stops timers as the user leaves for the home screen.
  AppState.addEventListener("change", flush)
}

/** With the app closed, nothing else opens the database or cancels a notification. */
export async function tickFromWidget(lineId: string) {
  const launched = await launch()
  if (!launched.ok) return launched
  const { reminders } = getTrip()
  const result = await setTicked(lineId, true)
  if (getTrip().reminders !== reminders) await syncNotifications()
  return result
}
