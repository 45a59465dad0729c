import type { BundledFont } from "@/constants/text-styles"
import { loadFont } from "./fonts"

/** The editor is part of the page, so a loaded font needs no CSS of its own. */
export async function fontFaceCss(font: BundledFont) {
  await loadFont(font)
  return ""
}
