import { useCallback, useMemo } from "react"
import { loadPlan } from "@/api/trip/plan-service"
import { useQuery } from "@/hooks/useQuery"
import { useTrip } from "@/hooks/useTrip"

/** The plan in progress: its recipes as they were added, and its goods newest first. */
export function usePlan() {
  // By its id, so that building the list does not read the plan again.
  const planId = useTrip((trip) => trip.plan.id)
  const query = useQuery(
    useCallback(() => loadPlan(planId), [planId]),
    ["planEntries", "recipes", "cookbooks"]
  )
  const { result } = query
  const entries = useMemo(() => {
    const items = result?.ok ? result.value.items : []
    return {
      recipes: items.filter((item) => item.kind === "recipe").reverse(),
      goods: items.filter((item) => item.kind === "good"),
    }
  }, [result])
  return { query, ...entries }
}
