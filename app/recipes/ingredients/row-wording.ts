import { STARTER_CATEGORIES } from "@/constants/starter-categories"
import type { Catalog, ProductChoice } from "@/types/catalog"
import type { ReviewRow } from "@/types/review"
import { formatAmount } from "@/utils/amounts/format"
import { isRenamed, nameOfChoice, synonymOf } from "@/utils/review/row-products"

/** The shelf that a product is on, or will be put on. */
export function shelfOf(product: ProductChoice, catalog: Catalog) {
  const { categoryId } =
    product.kind === "new"
      ? product
      : (catalog.products.byId.get(product.productId) ?? {})
  const category = catalog.categories.byId.get(categoryId ?? "other")
  return category?.name ?? STARTER_CATEGORIES.other
}

/** The app, and not the user, gave the row a known product of another name. */
export const isMatched = (row: ReviewRow, catalog: Catalog) =>
  row.product.kind === "known" &&
  row.product.productId === row.match.product?.id &&
  (isRenamed(row, catalog) || !!synonymOf(row, catalog))

function statusOf(row: ReviewRow, catalog: Catalog) {
  const { product, match } = row
  if (product.kind === "new") {
    const isJoined = !row.isAnswered && product.name !== match.name
    const from =
      isJoined && isRenamed(row, catalog) ? `, from “${match.text}”` : ""
    return `New in ${shelfOf(product, catalog)}${from}`
  }
  if (!isMatched(row, catalog)) return ""
  return synonymOf(row, catalog)
    ? `Matched by your synonym “${match.text}”`
    : `Matched from “${match.text}”`
}

/** The line under a row's name. A question takes the place of how it came by its product. */
export const detailsOf = (row: ReviewRow, isAsked: boolean, catalog: Catalog) =>
  [
    row.isPerPerson && `${formatAmount(row, catalog.units)} per person`,
    row.note,
    !isAsked && statusOf(row, catalog),
  ]
    .filter(Boolean)
    .join(" · ")

/** The product's name, but "1 egg" for eggs. */
export const shownName = (row: ReviewRow, catalog: Catalog) =>
  row.isAnswered || isRenamed(row, catalog) || synonymOf(row, catalog)
    ? nameOfChoice(row.product, catalog)
    : row.match.text
