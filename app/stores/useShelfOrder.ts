import { useMemo, useRef, useState } from "react"
import { setShelfOrder } from "@/api/trip/store-service"
import { useCatalog } from "@/hooks/useCatalog"
import { report } from "@/hooks/useToast"
import type { Category } from "@/types/catalog"
import type { Store } from "@/types/store"
import { orderCategories } from "@/utils/list/shelf-order"

/**
 * A store's shelves. A new order shows while it is being saved, since a dropped
 * row would otherwise jump back; then the saved order shows, whichever that is.
 */
export function useShelfOrder(store: Store) {
  const catalog = useCatalog()
  const saved = useMemo(() => orderCategories(catalog, store), [catalog, store])
  const [unsaved, setUnsaved] = useState<Category[]>()
  // Presses can come faster than renders.
  const latest = useRef<Category[]>(undefined)

  async function reorder(shelves: Category[]) {
    latest.current = shelves
    setUnsaved(shelves)
    await report(
      setShelfOrder(
        store.id,
        shelves.map(({ id }) => id)
      )
    )
    if (latest.current !== shelves) return
    latest.current = undefined
    setUnsaved(undefined)
  }

  function move(shelf: Category, step: 1 | -1) {
    const shelves = latest.current ?? saved
    const to = shelves.indexOf(shelf) + step
    if (to < 0 || to >= shelves.length) return
    const others = shelves.filter((other) => other !== shelf)
    void reorder([...others.slice(0, to), shelf, ...others.slice(to)])
  }

  return { shelves: unsaved ?? saved, reorder, move }
}
