import type { ComponentType } from "react"
import * as screens from "./later-screens"

/** Requires are inlined, so a screen's code runs when it is first shown. */
export const later = (name: keyof typeof screens) => () =>
  // eslint-disable-next-line import/namespace -- the compiler checks the name
  screens[name] as ComponentType
