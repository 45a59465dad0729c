import { useEffect } from "react"
import { getCatalog } from "@/api/catalog-state"
import { readCapture } from "@/utils/review/read-rows"

// After the captured text has been drawn.
const DELAY_MS = 100

/** Matches captured ingredients ahead of the tap on Review, which builds the word indexes that it needs. */
export function useReviewWarmUp(ingredientsText: string | undefined) {
  useEffect(() => {
    if (!ingredientsText) return
    const timer = setTimeout(
      () => readCapture({ ingredientsText, servings: null }, getCatalog()),
      DELAY_MS
    )
    return () => clearTimeout(timer)
  }, [ingredientsText])
}
