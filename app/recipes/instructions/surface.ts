import type { Ref } from "react"

type EditCommand = "fontName" | "fontSize" | "foreColor" | "insertHTML"

export type SurfaceHandle = {
  /** Applies to the selection, or to the end of the text if there has been none. */
  run: (command: EditCommand, value: string) => void
}

/** The editable area, which the phone and the web each draw in their own way. */
export type SurfaceProps = {
  ref: Ref<SurfaceHandle>
  initialHtml: string
  /** Style sheets by id. */
  sheets: Record<string, string>
  onEdit: (html: string) => void
  onFocusChange: (isFocused: boolean) => void
}
