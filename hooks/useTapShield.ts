import { create } from "zustand"

const DOUBLE_TAP_MS = 300

export const useTapShield = create(() => false)

let timer: ReturnType<typeof setTimeout> | undefined

/** The screen has just changed under the finger: swallow the rest of a double tap. */
export function shieldTaps() {
  useTapShield.setState(true)
  clearTimeout(timer)
  timer = setTimeout(() => useTapShield.setState(false), DOUBLE_TAP_MS)
}
