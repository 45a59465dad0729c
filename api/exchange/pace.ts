import type { OnProgress } from "@/types/exchange"

const SLICE_MS = 50
const RECIPES_A_STEP = 200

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

/** Reads or writes recipes some at a time, so that the progress shown moves. */
export async function inSteps<T, R>(
  recipes: readonly T[],
  onProgress: OnProgress,
  work: (step: T[]) => Promise<R>
) {
  const results: R[] = []
  for (let done = 0; done < recipes.length; done += RECIPES_A_STEP) {
    onProgress(done / recipes.length)
    results.push(await work(recipes.slice(done, done + RECIPES_A_STEP)))
  }
  return results
}

/** For a step that makes up this stretch of the whole job. */
export const stretch =
  (onProgress: OnProgress, from: number, to: number): OnProgress =>
  (share) =>
    onProgress(from + (to - from) * share)
