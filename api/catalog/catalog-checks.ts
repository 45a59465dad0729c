import type { Catalog, Lookup } from "@/types/catalog"
import { clashInCatalog } from "@/utils/catalog/name-rules"
import { nameField, validate } from "@/utils/validation/fields"
import { refuse, unwrap } from "../common/actions"
import { getCatalog } from "./catalog-state"

const rowOf =
  <T>(noun: string, select: (catalog: Catalog) => Lookup<T>) =>
  (id: string, field?: string) =>
    select(getCatalog()).byId.get(id) ??
    refuse(`That ${noun} no longer exists.`, field)

export const categoryWithId = rowOf("category", (all) => all.categories)
export const productWithId = rowOf("product", (all) => all.products)
export const unitWithId = rowOf("unit", (all) => all.units)

type Kind = Parameters<typeof clashInCatalog>[1]

/** The typed name, tidied. It is refused if it is no name, or another row has it. */
export function freeName(
  catalog: Catalog,
  kind: Kind,
  typed: string,
  { ownId, field }: { ownId?: string; field?: string } = {}
) {
  const name = unwrap(validate(nameField, typed, field))
  const clash = clashInCatalog(catalog, kind, name, ownId)
  return clash ? refuse(clash, field) : name
}

/** For the catalog's own forms, which show the refusal at their field for the name. */
export const claimName = (kind: Kind, name: string, ownId?: string) =>
  freeName(getCatalog(), kind, name, {
    ownId,
    field: kind.endsWith("Synonyms") ? "text" : "name",
  })
