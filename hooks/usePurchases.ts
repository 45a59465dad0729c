import { loadPurchaseCounts } from "@/api/trip/history-service"
import { succeed } from "@/utils/result"
import { useQuery } from "./useQuery"

const NONE = new Map<string, number>()
const loadNothing = async () => succeed(NONE)

/** On how many recent trips each product was bought. It only ranks suggestions, so a failure gives none. */
export function usePurchases(isNeeded = true) {
  const { result } = useQuery(isNeeded ? loadPurchaseCounts : loadNothing, [
    "plans",
  ])
  return result?.ok ? result.value : NONE
}
