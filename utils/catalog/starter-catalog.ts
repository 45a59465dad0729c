import { STARTER_CATEGORIES } from "@/constants/starter-categories"
import { STARTER_UNIT_SYNONYMS } from "@/constants/starter-unit-synonyms"
import { STARTER_UNITS } from "@/constants/starter-units"
import type { Catalog } from "@/types/catalog"
import { EMPTY_LOOKUP, lookupOf } from "./lookup"

/** The catalog of a new install. */
export const starterCatalog = (createdAt = 0): Catalog => ({
  categories: lookupOf(
    Object.entries(STARTER_CATEGORIES).map(([id, name]) => ({
      id,
      name,
      createdAt,
    }))
  ),
  products: EMPTY_LOOKUP,
  productSynonyms: EMPTY_LOOKUP,
  units: lookupOf(
    STARTER_UNITS.map(({ name, base }) => ({
      id: name,
      name,
      baseUnitId: base?.[0] ?? null,
      factorToBase: base?.[1] ?? 1,
    }))
  ),
  unitSynonyms: lookupOf(
    Object.entries(STARTER_UNIT_SYNONYMS).flatMap(([unitId, texts]) =>
      texts.map((text) => ({ id: `synonym:${text}`, text, unitId, factor: 1 }))
    )
  ),
})
