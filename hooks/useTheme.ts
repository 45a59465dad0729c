import { createContext, use, useSyncExternalStore } from "react"
import { Appearance } from "react-native"
import { THEMES } from "@/constants/theme"

const systemTheme = () =>
  Appearance.getColorScheme() === "dark" ? THEMES.dark : THEMES.light

function watchSystem(onChange: () => void) {
  const listener = Appearance.addChangeListener(onChange)
  return () => listener.remove()
}

/** For the root. The web's useColorScheme subscribes anew on each render, and can miss a change. */
export const useSystemTheme = () =>
  useSyncExternalStore(watchSystem, systemTheme)

// Nearly every view reads it, and a context costs them no subscription.
export const ThemeContext = createContext(systemTheme())

export const useTheme = () => use(ThemeContext)

export const useIsDark = () => useTheme() === THEMES.dark
