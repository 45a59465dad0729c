import type { Catalog } from "@/types/catalog"
import { nameKey } from "@/utils/text/names"
import { findByName } from "./lookup"

/** Why `name` cannot be used among these rows, or null. */
export function clashAmong(
  rows: Iterable<{ id: string; name: string }>,
  name: string,
  ownId?: string
) {
  const key = nameKey(name)
  const twin = [...rows].find(
    (row) => row.id !== ownId && nameKey(row.name) === key
  )
  return twin ? `“${twin.name}” already exists.` : null
}

type Kind = "products" | "units" | "productSynonyms" | "unitSynonyms"

const NOUNS: Record<Kind, string> = {
  products: "a product",
  units: "a unit",
  productSynonyms: "a product synonym",
  unitSynonyms: "a unit synonym",
}

// A synonym may not equal the name of a product or a unit, whichever came first.
const RIVALS: Record<Kind, Kind[]> = {
  products: ["products", "productSynonyms", "unitSynonyms"],
  units: ["units", "productSynonyms", "unitSynonyms"],
  productSynonyms: ["productSynonyms", "products", "units"],
  unitSynonyms: ["unitSynonyms", "products", "units"],
}

/** Why a row of this kind cannot have `name`, or null. */
export function clashInCatalog(
  catalog: Catalog,
  kind: Kind,
  name: string,
  ownId?: string
) {
  const rival = RIVALS[kind].find((other) => {
    const twin = findByName<{ id: string }>(catalog[other], name)
    return twin && twin.id !== ownId
  })
  return rival ? `“${name}” is already ${NOUNS[rival]}.` : null
}
