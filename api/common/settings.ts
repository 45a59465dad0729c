import AsyncStorage from "@react-native-async-storage/async-storage"
import { createStore } from "zustand/vanilla"
import { attempt, NOT_SAVED } from "./actions"

const KEY = "settings"

const DEFAULTS = {
  /** The plan that `activeStoreId` was chosen for. */
  activePlanId: "",
  activeStoreId: "",
  defaultFont: "system",
  /** Points. */
  defaultSize: 16,
  /** Empty for the theme's text colour. */
  defaultColor: "",
  /** Stock Check has offered to merge the products that are one good. */
  hasSeenDoubles: false,
}

export type Settings = typeof DEFAULTS

export const settingsState = createStore<Settings>(() => DEFAULTS)

/** Settings that are missing or damaged fall back to their defaults. */
export async function loadSettings() {
  const stored = await attempt("Couldn't read the settings.", async () =>
    Object.entries(JSON.parse((await AsyncStorage.getItem(KEY)) ?? "{}"))
  )
  const sound = (stored.ok ? stored.value : []).filter(
    ([key, value]) => typeof value === typeof DEFAULTS[key as keyof Settings]
  )
  settingsState.setState({ ...DEFAULTS, ...Object.fromEntries(sound) })
}

let lastSave: Promise<unknown> = Promise.resolve()

export function saveSettings(changed: Partial<Settings>) {
  // In turn, so that one save cannot overwrite another with older values.
  const save = lastSave.then(() =>
    attempt(NOT_SAVED, async () => {
      const next = { ...settingsState.getState(), ...changed }
      await AsyncStorage.setItem(KEY, JSON.stringify(next))
      settingsState.setState(next)
    })
  )
  lastSave = save
  return save
}
