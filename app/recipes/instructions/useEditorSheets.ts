import { useCallback, useEffect, useMemo, useState } from "react"
import { fontFaceCss } from "@/api/device/font-face"
import { readImage } from "@/api/recipes/image-service"
import type { Font } from "@/constants/text-styles"
import type { Block } from "@/types/instructions"
import { imageCss, textCss } from "@/utils/instructions/editor-page"
import { imagesAmong } from "@/utils/instructions/images"
import { fontsNeeded, isBundled } from "@/utils/instructions/looks"
import { logError } from "@/utils/log-error"
import { useTextLook } from "./useTextLook"

/** The editor's CSS: the default look, and each font and photo once it is needed. */
export function useEditorSheets(initial: Block[]) {
  const { look, shade } = useTextLook()
  const [loaded, setLoaded] = useState<Record<string, string>>({})

  const add = useCallback(
    (id: string, loading: Promise<string>) =>
      loading.then(
        (css) => setLoaded((sheets) => ({ ...sheets, [id]: css })),
        logError
      ),
    []
  )
  const addFont = useCallback(
    (font: Font) => void (isBundled(font) && add(font.id, fontFaceCss(font))),
    [add]
  )
  const addImage = useCallback(
    (name: string) =>
      add(
        name,
        readImage(name).then((base64) => (base64 ? imageCss(name, base64) : ""))
      ),
    [add]
  )

  useEffect(
    () => fontsNeeded(initial, look.font).forEach(addFont),
    [initial, look.font, addFont]
  )
  useEffect(() => imagesAmong(initial).forEach(addImage), [initial, addImage])

  const sheets = useMemo(
    () => ({ ...loaded, text: textCss(look, shade) }),
    [loaded, look, shade]
  )
  return { sheets, shade, addFont, addImage }
}
