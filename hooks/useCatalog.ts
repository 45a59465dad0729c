import { useStore } from "zustand"
import { catalogState } from "@/api/catalog/catalog-state"
import { productName } from "@/utils/catalog/lookup"

export const useCatalog = () => useStore(catalogState)

// For rows, which should not all re-render when some other product changes.
export const useUnits = () => useStore(catalogState, (catalog) => catalog.units)

export const useProductName = (productId: string) =>
  useStore(catalogState, (catalog) => productName(catalog, productId))
