// Scripts for the phone editor's page. Values enter them only as JSON.
import { EDITOR_LABEL } from "./editor-page"

export const EDITED = "EDITED"

const script = (body: string, ...values: string[]) =>
  `(${body})(...${JSON.stringify(values)}); true`

/**
 * The editor's own change message waits 50 ms, and its own commands go back to
 * a selection that dragging the handles has not updated. So neither is used.
 */
export const SET_UP_SCRIPT = script(
  `(label, type) => {
    const content = document.getElementById("content")
    const selection = getSelection()
    let range
    content.setAttribute("role", "textbox")
    content.setAttribute("aria-multiline", "true")
    content.setAttribute("aria-label", label)
    content.addEventListener("drop", (event) => event.preventDefault())
    content.addEventListener("input", () =>
      ReactNativeWebView.postMessage(JSON.stringify({ type, data: content.innerHTML })))
    document.addEventListener("selectionchange", () => {
      if (content.contains(selection.anchorNode)) range = selection.getRangeAt(0).cloneRange()
    })
    window.runCommand = (command, value) => {
      if (document.activeElement !== content) {
        content.focus()
        if (range) selection.setBaseAndExtent(range.startContainer, range.startOffset, range.endContainer, range.endOffset)
        else selection.collapse(content.lastChild, content.lastChild?.childNodes.length)
      }
      document.execCommand(command, false, value)
      if (command === "insertHTML") selection.anchorNode.scrollIntoView?.({ block: "nearest" })
    }
  }`,
  EDITOR_LABEL,
  EDITED
)

export const commandScript = (command: string, value: string) =>
  script("runCommand", command, value)

/** Adds a style sheet, or replaces the one with this id. */
export const styleScript = (id: string, css: string) =>
  script(
    `(id, css) => {
      const sheet = document.getElementById(id) ?? document.head.appendChild(document.createElement("style"))
      sheet.id = id
      sheet.textContent = css
    }`,
    `style-${id}`,
    css
  )
