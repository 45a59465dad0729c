import { useEffect } from "react"

/** A browser's counterpart of the back key is Escape. */
export function useBackKey(handler: (() => void) | undefined) {
  useEffect(() => {
    if (!handler) return
    const listener = (event: KeyboardEvent) =>
      event.key === "Escape" && handler()
    // Text fields stop key events from bubbling.
    document.addEventListener("keydown", listener, true)
    return () => document.removeEventListener("keydown", listener, true)
  }, [handler])
}
