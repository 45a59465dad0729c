// What instructions can be written in. Each `id` is what the settings keep.
import { THEMES } from "./theme"

export const FONTS = [
  { id: "system", name: "Standard", family: "system-ui" },
  { id: "lora", name: "Serif", family: "Lora" },
  { id: "atkinson", name: "Easy to read", family: "Atkinson" },
  { id: "caveat", name: "Handwriting", family: "Caveat" },
] as const

/** HTML editors know only seven steps, which have fixed sizes and CSS names. */
export const TEXT_SIZES = [
  { id: 13, name: "Small", step: "2", keyword: "small" },
  { id: 16, name: "Normal", step: "3", keyword: "medium" },
  { id: 18, name: "Large", step: "4", keyword: "large" },
  { id: 24, name: "Very large", step: "5", keyword: "x-large" },
  { id: 32, name: "Huge", step: "6", keyword: "xx-large" },
] as const

/** The light shade is stored. The dark one is shown for it in dark mode. */
export const INKS = [
  { id: "", name: "Plain", light: THEMES.light.text, dark: THEMES.dark.text },
  { id: "red", name: "Red", light: "#b71824", dark: "#fd736d" },
  { id: "orange", name: "Orange", light: "#a85200", dark: "#f5a84f" },
  { id: "green", name: "Green", light: "#1b7335", dark: "#6fd08c" },
  { id: "blue", name: "Blue", light: "#0b5fc0", dark: "#70adfb" },
  { id: "purple", name: "Purple", light: "#7b34b8", dark: "#cba0f7" },
] as const

export type Font = (typeof FONTS)[number]
export type TextSize = (typeof TEXT_SIZES)[number]
export type Ink = (typeof INKS)[number]
export type BundledFont = Exclude<Font, { id: "system" }>
