import type { ReactNode } from "react"
import { Keyboard } from "react-native"
import { create } from "zustand"
import { shieldTaps } from "./useTapShield"

export type OpenSheet = {
  id: number
  title: string
  content: ReactNode
  close: () => void
  /** It holds typed text, so closing it asks first. */
  isHeld: boolean
}

/** The open sheets. Only the last shows; those under it keep their state. */
export const useSheets = create<OpenSheet[]>(() => [])

let lastId = 0

function changeSheets(next: OpenSheet[]) {
  Keyboard.dismiss()
  shieldTaps()
  useSheets.setState(next, true)
}

/** Resolves when the sheet closes: with what `close` was given, if anything. */
export const openSheet = <T = void>(
  title: string,
  render: (close: (answer?: T) => void) => ReactNode
) =>
  new Promise<T | undefined>((resolve) => {
    const id = ++lastId
    function close(answer?: T) {
      const open = useSheets.getState()
      const rest = open.filter((sheet) => sheet.id !== id)
      // A late close would put away the keyboard of whatever the user does by then.
      if (rest.length < open.length) changeSheets(rest)
      resolve(answer)
    }
    const sheet = {
      id,
      title,
      content: render(close),
      close: () => close(),
      isHeld: false,
    }
    changeSheets([...useSheets.getState(), sheet])
  })

export const holdTopSheet = (isHeld: boolean) =>
  useSheets.setState(
    (sheets) =>
      sheets.map((sheet) =>
        sheet === sheets.at(-1) ? { ...sheet, isHeld } : sheet
      ),
    true
  )
