export type Category = { id: string; name: string; createdAt: number }

/** One `unitId` (null is a piece) is `quantity` of `inUnitId`: a can is 400 g. */
export type Equivalent = {
  unitId: string | null
  quantity: number
  inUnitId: string | null
  /** A usual size from the goods guide, which no recipe stated. */
  isEstimate?: boolean
}

export type Product = {
  id: string
  name: string
  categoryId: string
  /** Only the user sets it. */
  defaultUnitId: string | null
  /** The user's own, which win over the goods guide's. */
  equivalents: Equivalent[]
  /** Whether the user always keeps it; null until they say. */
  isStaple: boolean | null
}

/** One of this unit is `factorToBase` of its base. A root has no base. */
export type Unit = {
  id: string
  name: string
  baseUnitId: string | null
  factorToBase: number
}

export type ProductSynonym = { id: string; text: string; productId: string }

/** A value in the synonym times `factor` is the value in the unit. */
export type UnitSynonym = {
  id: string
  text: string
  unitId: string
  factor: number
}

/** No unit means a count; no quantity means "some". */
export type Amount = { quantity: number | null; unitId: string | null }

/** An amount with the pack size or second measure that its text stated. */
export type SizedAmount = Amount & { size: Equivalent | null }

/** Rows by id, and by the `nameKey` of their name or text. */
export type Lookup<T> = {
  byId: ReadonlyMap<string, T>
  byKey: ReadonlyMap<string, T>
}

/** Immutable: a lookup is replaced when its table changes, so it can key a cache. */
export type Catalog = {
  categories: Lookup<Category>
  products: Lookup<Product>
  units: Lookup<Unit>
  productSynonyms: Lookup<ProductSynonym>
  unitSynonyms: Lookup<UnitSynonym>
}

/** The product that a row will use once it is saved. */
export type ProductChoice =
  | { kind: "known"; productId: string; synonym?: string }
  | { kind: "new"; name: string; categoryId: string | null }
