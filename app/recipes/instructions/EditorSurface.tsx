import { useEffect, useImperativeHandle, useRef, useState } from "react"
import { Platform, StyleSheet, useWindowDimensions } from "react-native"
import { RichEditor } from "react-native-pell-rich-editor"
import { toEditorHtml } from "@/utils/instructions/editor-page"
import {
  commandScript,
  EDITED,
  SET_UP_SCRIPT,
  styleScript,
} from "@/utils/instructions/editor-scripts"
import { readBlocks } from "@/utils/instructions/read-blocks"
import type { SurfaceProps } from "./surface"

const PAGE_STYLE = { backgroundColor: "transparent" }

export function EditorSurface({
  ref,
  initialHtml,
  sheets,
  onEdit,
  onFocusChange,
}: SurfaceProps) {
  const editor = useRef<RichEditor>(null)
  const latest = useRef(initialHtml)
  const [page, setPage] = useState({ key: 0, html: initialHtml })
  // The sheets that the page has. Undefined until it has loaded.
  const [sent, setSent] = useState<Map<string, string>>()
  const { fontScale } = useWindowDimensions()

  useImperativeHandle(ref, () => ({
    run: (command, value) =>
      editor.current?.injectJavascript(commandScript(command, value)),
  }))

  useEffect(() => {
    // Android's web view follows the system's text size by itself.
    const scale =
      Platform.OS === "ios"
        ? `body { -webkit-text-size-adjust: ${fontScale * 100}% }`
        : ""
    for (const [id, css] of Object.entries({ ...sheets, scale })) {
      if (!sent || sent.get(id) === css) continue
      sent.set(id, css)
      editor.current?.injectJavascript(styleScript(id, css))
    }
  }, [sheets, sent, fontScale])

  // The system may end a web view to free memory, as when the camera opens.
  function reopen() {
    onFocusChange(false)
    setSent(undefined)
    setPage({
      key: page.key + 1,
      html: toEditorHtml(readBlocks(latest.current)),
    })
  }

  return (
    <RichEditor
      key={page.key}
      ref={editor}
      initialContentHTML={page.html}
      useContainer={false}
      style={styles.page}
      editorStyle={PAGE_STYLE}
      defaultParagraphSeparator="p"
      firstFocusEnd={false}
      pasteAsPlainText
      autoCapitalize="sentences"
      autoCorrect
      editorInitializedCallback={() => {
        editor.current?.injectJavascript(SET_UP_SCRIPT)
        setSent(new Map())
      }}
      onMessage={({ type, data }: { type: string; data?: unknown }) => {
        if (type !== EDITED || typeof data !== "string") return
        latest.current = data
        onEdit(data)
      }}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      onContentProcessDidTerminate={reopen}
      onRenderProcessGone={reopen}
    />
  )
}

const styles = StyleSheet.create({ page: { flex: 1 } })
