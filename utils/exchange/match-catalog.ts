import { STARTER_CATEGORIES } from "@/constants/starter-categories"
import type { Amount, Catalog, Category } from "@/types/catalog"
import type { FileCatalog } from "@/types/exchange"
import type { Matches } from "@/types/file-review"
import { conversionFactor } from "@/utils/amounts/units"
import { findByName, findProduct } from "@/utils/catalog/lookup"
import { isSameNumber, matchUnits } from "./match-units"

const starterIds = new Set(Object.keys(STARTER_CATEGORIES))

export function matchCatalog(
  file: FileCatalog,
  catalog: Catalog,
  newId: () => string
): Matches {
  function matchCategory(id: string, name: string): Category {
    // Either device may have renamed a starter category, whose id stays.
    const ownId = starterIds.has(id) ? id : newId()
    return (
      findByName(catalog.categories, name) ??
      catalog.categories.byId.get(ownId) ?? {
        id: ownId,
        name,
        createdAt: Date.now(),
      }
    )
  }
  const categories = new Map(
    file.categories.map(({ id, name }) => [id, matchCategory(id, name)])
  )
  const products = new Map(
    file.products.flatMap(({ id, name, categoryId }) => {
      const mine = findProduct(catalog, name)
      if (!mine) return []
      const isConflict = mine.categoryId !== categories.get(categoryId)?.id
      return [[id, { mine, isConflict }]]
    })
  )
  return { ...matchUnits(file.units, catalog, newId), categories, products }
}

/** A file's amount in this device's units. */
export function convertAmount(
  { quantity, unitId }: Amount,
  { units }: Matches
): Amount {
  const match = units.get(unitId ?? "")
  return {
    quantity: quantity === null ? null : quantity * (match?.factor ?? 1),
    unitId: match?.unit.id ?? null,
  }
}

/** Whether a file's amount is one of this device's. Null if their units don't convert. */
export function isSameAmount(theirs: Amount, mine: Amount, matches: Matches) {
  const { quantity, unitId } = convertAmount(theirs, matches)
  const factor = conversionFactor(unitId, mine.unitId, matches.catalog.units)
  if (factor === null) return null
  return quantity === null || mine.quantity === null
    ? quantity === mine.quantity
    : isSameNumber(quantity * factor, mine.quantity)
}
