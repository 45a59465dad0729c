import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"
import { settingsState } from "@/api/common/settings"
import { activeStoreOf } from "@/api/trip/store-service"
import { tripState, type Trip } from "@/api/trip/trip-state"
import { byName } from "@/utils/text/names"

/** Re-renders only when what `select` returns differs in one of its members. */
export const useTrip = <T>(select: (trip: Trip) => T) =>
  useStore(tripState, useShallow(select))

export const useLine = (id: string) =>
  useStore(tripState, (trip) => trip.lines.get(id))

export const useStores = () =>
  useTrip((trip) => [...trip.stores.values()].sort(byName))

export const useSettings = () => useStore(settingsState)

export function useActiveStore() {
  const settings = useSettings()
  return useTrip((trip) => activeStoreOf(trip, settings))
}
