import { create } from "zustand"
import type { CapturedRecipe } from "@/types/capture"

/** What has been taken from the open page so far. */
export const useCapture = create<CapturedRecipe | null>(() => null)

export const clearCapture = () => useCapture.setState(null, true)
