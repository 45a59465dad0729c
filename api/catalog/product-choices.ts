import { STARTER_CATEGORIES } from "@/constants/starter-categories"
import type { Transaction } from "@/database/connection"
import {
  categoryTable,
  productSynonymTable,
  productTable,
} from "@/database/tables"
import type { Product, ProductChoice, ProductSynonym } from "@/types/catalog"
import type { ItemDraft } from "@/types/recipe"
import { findByName, findProduct } from "@/utils/catalog/lookup"
import { productKey } from "@/utils/catalog/product-key"
import { nameKey } from "@/utils/text/names"
import { quantityField, validate } from "@/utils/validation/fields"
import { refuse, unwrap } from "../common/actions"
import { newId } from "../common/ids"
import { freeName } from "./catalog-checks"
import { catalogIn } from "./catalog-state"

/** The id of Other, which is made again if the user deleted it. */
async function fallbackCategory(tx: Transaction) {
  const { categories } = catalogIn(tx)
  const other = {
    id: "other",
    name: STARTER_CATEGORIES.other,
    createdAt: Date.now(),
  }
  const existing =
    categories.byId.get(other.id) ?? findByName(categories, other.name)
  if (!existing) await categoryTable.save(tx, [other])
  return (existing ?? other).id
}

/**
 * Saves the new products and synonyms that the drafts ask for, and returns the
 * drafts with their product ids. "1 lime" and "2 limes" make one product.
 */
export async function saveProductChoices(tx: Transaction, drafts: ItemDraft[]) {
  const catalog = catalogIn(tx)
  const products = new Map<string, Product>()
  const synonyms = new Map<string, ProductSynonym>()
  let otherId: string | undefined

  async function resolve(choice: ProductChoice) {
    if (choice.kind === "known") {
      const { productId, synonym } = choice
      if (!catalog.products.byId.has(productId))
        refuse("One of these products no longer exists.")
      if (synonym && findProduct(catalog, synonym)?.id !== productId) {
        const text = freeName(catalog, "productSynonyms", synonym)
        synonyms.set(nameKey(text), { id: newId(), text, productId })
      }
      return productId
    }
    const { name } = choice
    const known = findProduct(catalog, name) ?? products.get(productKey(name))
    if (known) return known.id
    const product = {
      id: newId(),
      name: freeName(catalog, "products", name),
      categoryId: choice.categoryId ?? (otherId ??= await fallbackCategory(tx)),
      defaultUnitId: null,
      equivalents: [],
      isStaple: null,
    }
    products.set(productKey(name), product)
    return product.id
  }

  const items = []
  for (const { product, quantity, unitId, size, note } of drafts) {
    items.push({
      productId: await resolve(product),
      quantity: unwrap(validate(quantityField, quantity)),
      unitId,
      size,
      note,
    })
  }
  for (const { name } of products.values()) {
    if (synonyms.has(nameKey(name)))
      refuse(`“${name}” can't be both a new product and a synonym.`)
  }
  await productTable.save(tx, [...products.values()])
  await productSynonymTable.save(tx, [...synonyms.values()])
  return items
}
