// docs/file-format.md describes the file.
import type { Category, Product, SizedAmount, Unit } from "./catalog"
import type { SharedTrip } from "./plan"
import type { Recipe } from "./recipe"

/** An ingredient or a line of a list. */
export type Item = SizedAmount & { productId: string; note: string }

export type FileIngredient = Item & { section: string }

/** What a household always keeps is its own affair. */
export type FileProduct = Omit<Product, "isStaple">

export type FileRecipe = Omit<
  Recipe,
  "id" | "cookbookId" | "originId" | "instructionImages"
> & { originId: string; ingredients: FileIngredient[] }

/** A unit's base is always a root. */
export type FileCatalog = {
  categories: Omit<Category, "createdAt">[]
  units: Unit[]
  products: FileProduct[]
}

type FileBase = FileCatalog & { format: string; version: number }

export type CookbookFile = FileBase & {
  kind: "cookbook"
  cookbook: { originId: string; name: string }
  recipes: FileRecipe[]
  images: { name: string; base64: string }[]
}

/** What one trip wants of a line after stock. Without an amount, `bought` is 0 or 1. */
export type Share = Item & { tripId: string; bought: number }

/** The sender's own trip comes first. Version 1 names none. */
export type ListFile = FileBase & {
  kind: "list"
  trips: SharedTrip[]
  lines: Share[]
}

/** Where shared content went: to the share sheet, or what a web page has in its place. */
export type Handover = "offered" | "copied" | "downloaded"

/** Told how much of a long job is done, from 0 to 1. */
export type OnProgress = (share: number) => void
