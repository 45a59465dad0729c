import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useEffect, useRef, useState } from "react"
import { watchTables, type TableName } from "@/api/common/watch"
import type { Result } from "@/types/result"

export type Query<T> = { result: Result<T> | undefined; reload: () => void }

/**
 * Loads data for a screen, and again after writes to `tables`; a screen that is
 * out of sight catches up when it returns. `load` must keep its identity.
 */
export function useQuery<T>(
  load: () => Promise<Result<T>>,
  tables: readonly TableName[]
): Query<T> {
  const [result, setResult] = useState<Result<T>>()
  const state = useRef({ isFocused: false, isStale: true, latest: 0 })
  const watched = tables.join()

  const reload = useCallback(async () => {
    const run = ++state.current.latest
    state.current.isStale = false
    const loaded = await load()
    if (run === state.current.latest) setResult(loaded)
  }, [load])

  useEffect(() => {
    state.current.isStale = true
    return watchTables(watched.split(",") as TableName[], () => {
      if (state.current.isFocused) void reload()
      else state.current.isStale = true
    })
  }, [reload, watched])

  useFocusEffect(
    useCallback(() => {
      state.current.isFocused = true
      if (state.current.isStale) void reload()
      return () => void (state.current.isFocused = false)
    }, [reload])
  )

  return { result, reload }
}
