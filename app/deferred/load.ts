import { useEffect, useState } from "react"
import { create } from "zustand"

export type Deferred = typeof import("./parts")

const useLoaded = create<Deferred | undefined>(() => undefined)

export async function loadDeferred() {
  const parts = await import("./parts")
  useLoaded.setState(parts, true)
  return parts
}

/**
 * The deferred parts, or undefined while they load. It is not `React.lazy`,
 * which keeps its fallback on screen for 300 ms however soon the code arrives.
 */
export function useDeferred() {
  const parts = useLoaded()
  const [error, setError] = useState<unknown>()
  useEffect(() => {
    if (!parts) loadDeferred().catch(setError)
  }, [parts])
  if (error) throw error
  return parts
}
