import { useRef } from "react"

/** Wraps a handler so that calls are ignored until the promise it returned settles. */
export function useOnce(handler: (() => unknown) | undefined) {
  const isBusy = useRef(false)
  return () => {
    if (isBusy.current) return
    const outcome = handler?.()
    if (!(outcome instanceof Promise)) return
    isBusy.current = true
    void outcome.finally(() => (isBusy.current = false))
  }
}
