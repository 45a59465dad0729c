import type { Catalog, Lookup } from "@/types/catalog"
import { nameKey } from "@/utils/text/names"

export type Named = { id: string } & ({ name: string } | { text: string })

export const labelOf = (row: Named) => ("name" in row ? row.name : row.text)

export const EMPTY_LOOKUP: Lookup<never> = {
  byId: new Map<string, never>(),
  byKey: new Map<string, never>(),
}

/** A new lookup with these rows saved and these ids gone. */
export function patchLookup<T extends Named>(
  lookup: Lookup<T>,
  saved: readonly T[],
  removedIds: readonly string[] = []
): Lookup<T> {
  const byId = new Map(lookup.byId)
  const byKey = new Map(lookup.byKey)
  for (const id of [...removedIds, ...saved.map((row) => row.id)]) {
    const old = byId.get(id)
    if (old) byKey.delete(nameKey(labelOf(old)))
    byId.delete(id)
  }
  for (const row of saved) {
    byId.set(row.id, row)
    byKey.set(nameKey(labelOf(row)), row)
  }
  return { byId, byKey }
}

/** Names are folded when first asked for, since drawing the list needs only ids. */
export function lookupOf<T extends Named>(rows: readonly T[]): Lookup<T> {
  let byKey: Map<string, T> | undefined
  return {
    byId: new Map(rows.map((row) => [row.id, row])),
    get byKey() {
      return (byKey ??= new Map(
        rows.map((row) => [nameKey(labelOf(row)), row])
      ))
    },
  }
}

export const rowsOf = <T>(lookup: Lookup<T>) => [...lookup.byId.values()]

export const findByName = <T>(lookup: Lookup<T>, name: string) =>
  lookup.byKey.get(nameKey(name))

/** The product with this name, or the one that it is a synonym of. */
export function findProduct(catalog: Catalog, name: string) {
  const key = nameKey(name)
  const synonym = catalog.productSynonyms.byKey.get(key)
  return synonym
    ? catalog.products.byId.get(synonym.productId)
    : catalog.products.byKey.get(key)
}

export const productName = (catalog: Catalog, productId: string) =>
  catalog.products.byId.get(productId)?.name ?? ""
