import type { Catalog, Unit } from "@/types/catalog"
import type { PlacedRow, Review, ReviewRow } from "@/types/review"
import { productKey } from "@/utils/catalog/product-key"
import { draftOf, matchProduct } from "@/utils/parser/match/match-product"
import { guessUnits } from "./guess-units"
import { byPlace } from "./places"
import { newProductsOf } from "./row-products"

/** Adds rows in their places, each with its preselected product. */
export function withMatchedRows(
  review: Review,
  added: PlacedRow[],
  catalog: Catalog
): Review {
  const newProducts = newProductsOf(review.rows)

  function matched(row: PlacedRow): ReviewRow {
    const match = matchProduct(row.name, catalog, row)
    const draft = draftOf(row, match)
    let { product } = draft
    // Scallions and spring onions in one recipe make one product.
    if (product.kind === "new") {
      const key = productKey(product.name)
      product = newProducts.get(key) ?? product
      newProducts.set(key, product)
    }
    return {
      ...row,
      ...draft,
      product,
      match,
      isRemembered: false,
      isAnswered: false,
      wasCounted: row.unitId === null,
    }
  }

  const rows = [...review.rows, ...added.map(matched)]
  return { ...review, rows: rows.sort(byPlace) }
}

/** The same for rows just read, whose unit words may be unknown. */
export function withRows(review: Review, read: PlacedRow[], catalog: Catalog) {
  const { rows, units } = guessUnits(read, catalog)
  const next = withMatchedRows(review, rows, catalog)
  return units.length > 0
    ? withNewUnits(next, [...review.unitWords.units, ...units])
    : next
}

export const withNewUnits = (review: Review, units: Unit[]): Review => ({
  ...review,
  unitWords: { ...review.unitWords, units },
})
