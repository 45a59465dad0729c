import { useMemo, useRef, useState } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import type { PhotoOrigin } from "@/api/device/photos"
import { useInputStyle } from "@/components/forms/FieldFrame"
import { useTheme } from "@/hooks/useTheme"
import { toEditorHtml } from "@/utils/instructions/editor-page"
import { imagesAmong } from "@/utils/instructions/images"
import { readBlocks } from "@/utils/instructions/read-blocks"
import {
  sanitiseInstructions,
  toStoredHtml,
} from "@/utils/instructions/sanitise"
import { EditorSurface } from "./EditorSurface"
import { EditorToolbar } from "./EditorToolbar"
import type { SurfaceHandle } from "./surface"
import { useAboveKeyboard } from "./useAboveKeyboard"
import { useEditorSheets } from "./useEditorSheets"
import { useFormPhotos } from "./useFormPhotos"

type Props = {
  /** Read once, when the editor opens. */
  initialHtml: string
  /** Gets the stored form after each real change. */
  onChange: (html: string) => void
}

// The text scrolls inside, so that it and the toolbar fit above a keyboard.
const SHARE_OF_SCREEN = 0.33
const MIN_HEIGHT = 180

export function InstructionsEditor({ initialHtml, onChange }: Props) {
  const [initial] = useState(() => readBlocks(initialHtml))
  const editorHtml = useMemo(() => toEditorHtml(initial), [initial])
  const { sheets, shade, addFont, addImage } = useEditorSheets(initial)
  const surface = useRef<SurfaceHandle>(null)
  const reported = useRef<string>(undefined)
  const height = Math.max(
    MIN_HEIGHT,
    useWindowDimensions().height * SHARE_OF_SCREEN
  )
  const borderColor = useTheme().divider
  const { frame, maxHeight, onFocusChange } = useAboveKeyboard()
  const askForPhoto = useFormPhotos(() => imagesAmong(initial))

  function report(edited: string) {
    const html = sanitiseInstructions(edited)
    if (html === (reported.current ?? toStoredHtml(initial))) return
    reported.current = html
    onChange(html)
  }

  async function insertPhoto(origin: PhotoOrigin) {
    const image = await askForPhoto(origin)
    if (!image) return
    await addImage(image)
    surface.current?.run("insertHTML", toEditorHtml([{ image }]))
  }

  return (
    <View
      ref={frame}
      style={[useInputStyle(undefined), styles.frame, { maxHeight }]}
    >
      <EditorToolbar
        onFont={(font) => {
          addFont(font)
          surface.current?.run("fontName", font.family)
        }}
        onSize={({ step }) => surface.current?.run("fontSize", step)}
        onInk={(ink) => surface.current?.run("foreColor", ink[shade])}
        onPhoto={insertPhoto}
      />
      <View style={[styles.text, { height, borderColor }]}>
        <EditorSurface
          ref={surface}
          initialHtml={editorHtml}
          sheets={sheets}
          onEdit={report}
          onFocusChange={onFocusChange}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 0, paddingVertical: 0, overflow: "hidden" },
  text: { flexShrink: 1, borderTopWidth: StyleSheet.hairlineWidth },
})
