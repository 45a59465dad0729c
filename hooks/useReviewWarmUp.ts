import { useEffect } from "react"
import { getCatalog } from "@/api/catalog-state"
import { readCapture } from "@/utils/review/read-rows"

// After the captured text has been drawn.
const DELAY_MS = 100

/** Reads captured ingredients ahead of the tap on Review, which then finds them ready. */
export function useReviewWarmUp(ingredientsText: string | undefined) {
  useEffect(() => {
    if (!ingredientsText) return
    const timer = setTimeout(
      () => readCapture(ingredientsText, getCatalog()),
      DELAY_MS
    )
    return () => clearTimeout(timer)
  }, [ingredientsText])
}
