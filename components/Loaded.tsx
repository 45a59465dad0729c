import type { ReactNode } from "react"
import type { Query } from "@/hooks/useQuery"
import { Failure } from "./Failure"
import { Spinner } from "./Spinner"

type Props<T> = { query: Query<T>; children: (value: T) => ReactNode }

/** A query's loading and error states, and then its value. */
export function Loaded<T>({ query: { result, reload }, children }: Props<T>) {
  if (!result) return <Spinner />
  return result.ok ? (
    children(result.value)
  ) : (
    <Failure message={result.problem.message} onRetry={reload} />
  )
}
