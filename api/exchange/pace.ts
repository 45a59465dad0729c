import type { OnProgress } from "@/types/exchange"

const SLICE_MS = 30

/** Maps in order, pausing now and then so that the screen can draw and answer. */
export async function mapPaced<T, R>(
  items: readonly T[],
  onProgress: OnProgress,
  work: (item: T) => R | Promise<R>
) {
  const results: R[] = []
  let sliceStart = performance.now()
  for (const item of items) {
    const result = work(item)
    // Waiting for a plain value would cost more than most of the work does.
    results.push(result instanceof Promise ? await result : result)
    if (performance.now() - sliceStart < SLICE_MS) continue
    onProgress(results.length / items.length)
    await new Promise((resolve) => setTimeout(resolve))
    sliceStart = performance.now()
  }
  onProgress(1)
  return results
}

/** For a step that makes up this stretch of the whole job. */
export const stretch =
  (onProgress: OnProgress, from: number, to: number): OnProgress =>
  (share) =>
    onProgress(from + (to - from) * share)
