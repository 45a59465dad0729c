import { Appearance } from "react-native"
import { create } from "zustand"
import { THEMES } from "@/constants/theme"

const themeFor = (scheme: unknown) =>
  scheme === "dark" ? THEMES.dark : THEMES.light

// One listener for the app. The web's useColorScheme subscribes anew on each
// render, and some components then miss the change.
const useThemeStore = create(() => themeFor(Appearance.getColorScheme()))
Appearance.addChangeListener(({ colorScheme }) =>
  useThemeStore.setState(themeFor(colorScheme), true)
)

export const useTheme = () => useThemeStore()

export const useIsDark = () => useTheme() === THEMES.dark
