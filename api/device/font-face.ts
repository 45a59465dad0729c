import { Asset } from "expo-asset"
import { File } from "expo-file-system"
import type { BundledFont } from "@/constants/text-styles"
import { FONT_FILES } from "./fonts"

/** CSS that gives the editor a font. Its web view can't reach the app's files. */
export async function fontFaceCss({ id, family }: BundledFont) {
  const { localUri, uri } = await Asset.fromModule(
    FONT_FILES[id]
  ).downloadAsync()
  const base64 = await new File(localUri ?? uri).base64()
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}) }`
}
