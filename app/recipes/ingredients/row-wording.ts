import { STARTER_CATEGORIES } from "@/constants/starter-categories"
import type { Catalog, ProductChoice } from "@/types/catalog"
import type { ReviewRow } from "@/types/review"
import { productName } from "@/utils/catalog/lookup"

/** The shelf that a product is on, or will be put on. */
export function shelfOf(product: ProductChoice, catalog: Catalog) {
  const { categoryId } =
    product.kind === "new"
      ? product
      : (catalog.products.byId.get(product.productId) ?? {})
  const category = catalog.categories.byId.get(categoryId ?? "other")
  return category?.name ?? STARTER_CATEGORIES.other
}

/** How the row came by its product, unless it was by its very name. */
export function statusOf(row: ReviewRow, catalog: Catalog) {
  const { product, match, name } = row
  if (product.kind === "new")
    return `New product · ${shelfOf(product, catalog)}`
  if (match === "exact") return ""
  return `“${name}” matched to your product “${productName(catalog, product.productId)}”`
}
