import { createStore } from "zustand/vanilla"
import {
  onCommit,
  type Changes,
  type Reader,
  type Transaction,
} from "@/database/connection"
import type { Table } from "@/database/table"
import {
  categoryTable,
  productSynonymTable,
  productTable,
  unitSynonymTable,
  unitTable,
} from "@/database/tables"
import type { Catalog, Lookup } from "@/types/catalog"
import {
  EMPTY_LOOKUP,
  lookupOf,
  patchLookup,
  type Named,
} from "@/utils/catalog/lookup"

/** The catalog as last committed. Nearly every screen and rule looks things up in it. */
export const catalogState = createStore<Catalog>(() => ({
  categories: EMPTY_LOOKUP,
  products: EMPTY_LOOKUP,
  units: EMPTY_LOOKUP,
  productSynonyms: EMPTY_LOOKUP,
  unitSynonyms: EMPTY_LOOKUP,
}))

export const getCatalog = () => catalogState.getState()

function patched(catalog: Catalog, changes: Changes): Catalog {
  let next = catalog
  function patch<T extends Named>(
    key: keyof Catalog,
    lookup: Lookup<T>,
    table: Table<T>
  ) {
    const rows = table.changesIn(changes)
    if (rows)
      next = {
        ...next,
        [key]: patchLookup(lookup, rows.saved, rows.removedIds),
      }
  }
  patch("categories", catalog.categories, categoryTable)
  patch("products", catalog.products, productTable)
  patch("units", catalog.units, unitTable)
  patch("productSynonyms", catalog.productSynonyms, productSynonymTable)
  patch("unitSynonyms", catalog.unitSynonyms, unitSynonymTable)
  return next
}

/** The catalog with what this transaction has written so far. */
export const catalogIn = (tx: Transaction) => patched(getCatalog(), tx.changes)

export async function loadCatalog(db: Reader) {
  const [categories, products, units, productSynonyms, unitSynonyms] =
    await Promise.all([
      categoryTable.select(db).then(lookupOf),
      productTable.select(db).then(lookupOf),
      unitTable.select(db).then(lookupOf),
      productSynonymTable.select(db).then(lookupOf),
      unitSynonymTable.select(db).then(lookupOf),
    ])
  catalogState.setState({
    categories,
    products,
    units,
    productSynonyms,
    unitSynonyms,
  })
}

onCommit((changes) =>
  catalogState.setState((now) => patched(now, changes), true)
)
