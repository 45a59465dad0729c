import { useEffect, useImperativeHandle, useRef, useState } from "react"
import { EDITOR_CLASS, EDITOR_LABEL } from "@/utils/instructions/editor-page"
import type { SurfaceProps } from "./surface"

export function EditorSurface({
  ref,
  initialHtml,
  sheets,
  onEdit,
  onFocusChange,
}: SurfaceProps) {
  const area = useRef<HTMLDivElement>(null)
  const lastRange = useRef<Range>(undefined)
  // One object for good: React rewrites the content whenever it gets another.
  const [content] = useState({ __html: initialHtml })

  useEffect(() => {
    function remember() {
      const selection = getSelection()
      if (selection && area.current?.contains(selection.anchorNode))
        lastRange.current = selection.getRangeAt(0).cloneRange()
    }
    document.execCommand("defaultParagraphSeparator", false, "p")
    document.addEventListener("selectionchange", remember)
    return () => document.removeEventListener("selectionchange", remember)
  }, [])

  function refocus(element: HTMLDivElement) {
    const range = lastRange.current
    const selection = getSelection()
    const isInside = element.contains(selection?.anchorNode ?? null)
    element.focus()
    // Setting the selection again would forget a format chosen for what is typed next.
    if (isInside) return
    selection?.removeAllRanges()
    if (range) selection?.addRange(range)
    else
      selection?.collapse(
        element.lastChild,
        element.lastChild?.childNodes.length
      )
  }

  useImperativeHandle(ref, () => ({
    run(command, value) {
      if (!area.current) return
      refocus(area.current)
      document.execCommand(command, false, value)
      // Unlike typing, inserting does not scroll to the caret.
      const caret = getSelection()?.anchorNode
      if (command === "insertHTML" && caret instanceof Element)
        caret.scrollIntoView({ block: "nearest" })
    },
  }))

  return (
    <>
      {Object.entries(sheets).map(([id, css]) => (
        <style key={id}>{css}</style>
      ))}
      <div
        ref={area}
        className={EDITOR_CLASS}
        role="textbox"
        aria-label={EDITOR_LABEL}
        aria-multiline
        contentEditable
        dangerouslySetInnerHTML={content}
        onInput={({ currentTarget }) => onEdit(currentTarget.innerHTML)}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        onDrop={(event) => event.preventDefault()}
        onPaste={(event) => {
          event.preventDefault()
          document.execCommand(
            "insertText",
            false,
            event.clipboardData.getData("text/plain")
          )
        }}
      />
    </>
  )
}
