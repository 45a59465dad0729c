import { create } from "zustand"
import type { Result } from "@/types/result"

type ToastMessage = {
  text: string
  isError?: boolean
  action?: { label: string; run: () => unknown }
}

export const useToast = create<ToastMessage | null>(() => null)

export const showToast = (text: string, action?: ToastMessage["action"]) =>
  useToast.setState({ text, action }, true)

export const hideToast = () => useToast.setState(null, true)

/** Waits for an action and shows its failure. True if it worked. */
export async function report(
  action: Result<unknown> | Promise<Result<unknown>>
) {
  const result = await action
  if (!result.ok)
    useToast.setState({ text: result.problem.message, isError: true }, true)
  return result.ok
}

/** Like `report`, and on success shows `text` with Undo. */
export async function reportWithUndo(
  action: Promise<Result<unknown>>,
  text: string,
  undo: () => Promise<Result<unknown>>
) {
  const isDone = await report(action)
  if (isDone) showToast(text, { label: "Undo", run: () => report(undo()) })
  return isDone
}
