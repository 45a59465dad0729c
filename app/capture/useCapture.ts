import { create } from "zustand"
import { hideToast, showToast, useToast } from "@/hooks/useToast"
import type { Copy } from "@/types/capture"
import type { CapturedRecipe } from "@/types/review"

/** What has been read from the open page so far. */
export const useCapture = create<CapturedRecipe | null>(() => null)

// It outlives the page, to catch a tap on the next one before anything new was copied.
let lastCopy: Copy | undefined
let undo: (() => void) | undefined

export const wasJustUsed = ({ text, html }: Copy) =>
  text.trim() === lastCopy?.text.trim() && html === lastCopy.html

export function keepCapture(capture: CapturedRecipe | null, copy?: Copy) {
  // An Undo that is still on offer would now overwrite newer text.
  if (undo && useToast.getState()?.action?.run === undo) hideToast()
  lastCopy = copy
  useCapture.setState(capture, true)
}

/** For when the recipe has been saved. */
export const clearCapture = () => keepCapture(null)

export function resetCapture(message: string) {
  const before = useCapture.getState()
  if (!before) return
  useCapture.setState(null, true)
  undo = () => useCapture.setState(before, true)
  showToast(message, { label: "Undo", run: undo })
}
