import type { Catalog, Lookup } from "@/types/catalog"
import { clashInCatalog } from "@/utils/catalog/name-rules"
import { getCatalog } from "./catalog-state"
import { refuse } from "./common/actions"

const rowOf =
  <T>(noun: string, select: (catalog: Catalog) => Lookup<T>) =>
  (id: string, field?: string) =>
    select(getCatalog()).byId.get(id) ??
    refuse(`That ${noun} no longer exists.`, field)

export const categoryWithId = rowOf("category", (all) => all.categories)
export const productWithId = rowOf("product", (all) => all.products)
export const unitWithId = rowOf("unit", (all) => all.units)

/** Refuses a name that another row has, at the form's field for it. */
export function claimName(
  kind: Parameters<typeof clashInCatalog>[1],
  name: string,
  ownId?: string
) {
  const clash = clashInCatalog(getCatalog(), kind, name, ownId)
  if (clash) refuse(clash, kind.endsWith("Synonyms") ? "text" : "name")
}
