import { Platform } from "react-native"

/** Digits at first sight, and letters for a unit. Android has no other keyboard with both. */
export const AMOUNT_AND_UNIT_KEYPAD = {
  keyboardType: Platform.select({
    ios: "numbers-and-punctuation",
    android: "visible-password",
  } as const),
  autoCapitalize: "none",
  autoCorrect: false,
  selectTextOnFocus: true,
} as const
