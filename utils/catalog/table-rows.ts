import type { Catalog, Lookup } from "@/types/catalog"
import { byName, countOf } from "@/utils/text/names"
import { filterByName } from "@/utils/text/search"
import { labelOf, rowsOf, type Named } from "./lookup"
import { asEquation } from "./wording"

type Details = {
  subtitle?: string
  value?: string
  /** What the row belongs to. A search for its name finds the row too. */
  owner?: { name: string }
}

export type TableRow<T> = Details & { id: string; name: string; record: T }

const tableOf = <T extends Named>(
  lookup: Lookup<T>,
  describe: (record: T) => Details
): TableRow<T>[] =>
  rowsOf(lookup)
    .map((record) => ({
      id: record.id,
      name: labelOf(record),
      record,
      ...describe(record),
    }))
    .sort(byName)

export const productRows = ({ products, categories }: Catalog) =>
  tableOf(products, ({ categoryId, isStaple }) => {
    const owner = categories.byId.get(categoryId)
    return {
      owner,
      subtitle: owner?.name,
      value: isStaple ? "Staple" : undefined,
    }
  })

export function categoryRows({ products, categories }: Catalog) {
  const counts = new Map<string, number>()
  for (const { categoryId } of products.byId.values())
    counts.set(categoryId, (counts.get(categoryId) ?? 0) + 1)
  return tableOf(categories, ({ id }) => ({
    subtitle: countOf(counts.get(id) ?? 0, "product"),
  }))
}

export const unitRows = ({ units }: Catalog) =>
  tableOf(units, ({ name, baseUnitId, factorToBase }) => {
    const base = units.byId.get(baseUnitId ?? "")
    return { subtitle: base && asEquation(name, factorToBase, base.name) }
  })

export const productSynonymRows = ({ productSynonyms, products }: Catalog) =>
  tableOf(productSynonyms, ({ productId }) => {
    const owner = products.byId.get(productId)
    return { owner, subtitle: owner && `Means ${owner.name}` }
  })

export const unitSynonymRows = ({ unitSynonyms, units }: Catalog) =>
  tableOf(unitSynonyms, ({ text, unitId, factor }) => {
    const owner = units.byId.get(unitId)
    return { owner, subtitle: owner && asEquation(text, factor, owner.name) }
  })

/** The rows that match by their own name, then those that match by their owner's. */
export function searchTable<T>(rows: TableRow<T>[], typed: string) {
  const named = filterByName(rows, typed)
  if (named === rows) return rows
  const owners = new Set(rows.flatMap(({ owner }) => owner ?? []))
  const matching = new Set(filterByName([...owners], typed))
  const owned = rows.filter(({ owner }) => owner && matching.has(owner))
  return [...new Set([...named, ...owned])]
}
