import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useEffect, useState } from "react"
import { watchTables } from "@/api/common/watch"
import { checkListIsStale } from "@/api/trip/list-service"
import { getTrip } from "@/api/trip/trip-state"

// The check reads the whole plan, so it lets the change that prompted it paint first.
const DELAY_MS = 250

/** Whether the plan or its recipes have changed since the list was built. */
export function useListIsStale() {
  const [isStale, setIsStale] = useState(false)
  const check = useCallback(async () => {
    const result =
      getTrip().plan.status === "draft" ? undefined : await checkListIsStale()
    // A check that fails cannot vouch for the list.
    setIsStale(!!result && (!result.ok || result.value))
  }, [])

  useFocusEffect(
    useCallback(() => {
      let timer = setTimeout(check, DELAY_MS)
      const stop = watchTables(["planEntries", "recipes", "cookbooks"], () => {
        clearTimeout(timer)
        timer = setTimeout(check, DELAY_MS)
      })
      return () => {
        clearTimeout(timer)
        stop()
      }
    }, [check])
  )
  // Printing and sharing update the list too.
  useEffect(
    () => (isStale ? watchTables(["listLines", "plans"], check) : undefined),
    [isStale, check]
  )
  return { isStale, check }
}
