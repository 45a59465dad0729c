import { useMemo } from "react"
import { getTrip } from "@/api/trip/trip-state"
import { useCatalog } from "@/hooks/useCatalog"
import { useActiveStore, useTrip } from "@/hooks/useTrip"
import type { ListLine } from "@/types/plan"
import { groupByShelf } from "@/utils/list/shelf-order"

/** A category's heading, or a line's id. */
export type ShelfRow = {
  id: string
  shelf?: { name: string; lineIds: string[] }
}

/**
 * The lines that pass `isShown`, in shelf order under their headings. Rows hold
 * ids only, so a change to one line re-renders that row and not the list.
 */
export function useShelfRows(isShown: (line: ListLine) => boolean) {
  const catalog = useCatalog()
  const store = useActiveStore()
  // One string, which is far quicker to compare on each tick than an array.
  const ids = useTrip((trip) =>
    [...trip.lines.values()]
      .filter(isShown)
      .map((line) => line.id)
      .join()
  )
  return useMemo(() => {
    const { lines } = getTrip()
    const shown = ids.split(",").flatMap((id) => lines.get(id) ?? [])
    const rows = groupByShelf(shown, catalog, store).flatMap<ShelfRow>(
      ({ category, lines }) => [
        {
          id: category.id,
          shelf: { name: category.name, lineIds: lines.map(({ id }) => id) },
        },
        ...lines.map(({ id }) => ({ id })),
      ]
    )
    return { rows, productIds: new Set(shown.map((line) => line.productId)) }
  }, [ids, catalog, store])
}
