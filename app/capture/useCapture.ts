import { create } from "zustand"
import { hideToast, showToast, useToast } from "@/hooks/useToast"
import type { CapturedRecipe } from "@/types/capture"

/** What has been taken from the open page so far. */
export const useCapture = create<CapturedRecipe | null>(() => null)

// It outlives the page, to catch a tap on the next one before anything new was copied.
let lastCopied = ""
let undo: (() => void) | undefined

export const textJustUsed = () => lastCopied

export function keepCapture(capture: CapturedRecipe | null, copied: string) {
  // An Undo that is still on offer would now overwrite newer text.
  if (undo && useToast.getState()?.action?.run === undo) hideToast()
  lastCopied = copied
  useCapture.setState(capture, true)
}

/** For when the recipe has been saved. */
export const clearCapture = () => keepCapture(null, "")

export function resetCapture(message: string) {
  const before = useCapture.getState()
  if (!before) return
  useCapture.setState(null, true)
  undo = () => useCapture.setState(before, true)
  showToast(message, { label: "Undo", run: undo })
}
