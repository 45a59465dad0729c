// The user's answers and edits. Each takes a review and gives the next.
import type { Catalog, ProductChoice, SizedAmount } from "@/types/catalog"
import type { ProductAnswer, Review, ReviewRow } from "@/types/review"
import { productKey } from "@/utils/catalog/product-key"
import { nameKey } from "@/utils/text/names"
import { without } from "./places"
import { synonymOf } from "./row-products"

export const changeRows = (
  review: Review,
  isChosen: (row: ReviewRow) => boolean,
  fields: Partial<ReviewRow>
): Review => ({
  ...review,
  rows: review.rows.map((row) => (isChosen(row) ? { ...row, ...fields } : row)),
})

const changeRow = (
  review: Review,
  { place }: ReviewRow,
  fields: Partial<ReviewRow>
) => changeRows(review, (row) => row.place === place, fields)

export function withoutRow(review: Review, target: ReviewRow): Review {
  const rows = without(review.rows, target)
  return rows.length < review.rows.length ? { ...review, rows } : review
}

/** Also settles which reading of the number was meant. */
export const withAmount = (
  review: Review,
  target: ReviewRow,
  { quantity, unitId, size }: SizedAmount
) => changeRow(review, target, { quantity, unitId, size, otherQuantity: null })

/** A new product has one name and one shelf, however many rows use it. */
function withNewProductShared(review: Review, product: ProductChoice) {
  if (product.kind === "known") return review
  const key = productKey(product.name)
  return changeRows(
    review,
    (row) => row.product.kind === "new" && productKey(row.product.name) === key,
    { product }
  )
}

/** A question about a text is asked once, so its answer serves the rows that repeat it. */
export function withAnswer(
  review: Review,
  target: ReviewRow,
  product: ProductChoice
) {
  const key = productKey(target.match.text)
  return changeRows(
    withNewProductShared(review, product),
    (row) => !row.isAnswered && productKey(row.match.text) === key,
    { product, isAnswered: true }
  )
}

/** Changes this row alone, unless its text is to be a synonym, which can mean one thing only. */
export function withProduct(
  review: Review,
  target: ReviewRow,
  { product, isRemembered }: ProductAnswer
) {
  const isText = (name: string) => nameKey(name) === nameKey(target.match.text)
  const followed = changeRows(
    withNewProductShared(review, product),
    (row) =>
      isRemembered &&
      (isText(row.match.text) ||
        (row.product.kind === "new" && isText(row.product.name))),
    { product, isRemembered: false, isAnswered: true }
  )
  return changeRow(followed, target, {
    product,
    isRemembered,
    isAnswered: true,
  })
}

/** The user has been through all of the row, so it has nothing left to ask. */
export function withRowEdited(
  review: Review,
  target: ReviewRow,
  edit: ProductAnswer & SizedAmount & { note: string }
) {
  const settled = changeRow(withAmount(review, target, edit), target, {
    note: edit.note,
    possibleUnit: null,
  })
  return withProduct(settled, target, edit)
}

/** Makes a matched text a new product. A synonym with that text has to go for it. */
export function withoutMatch(
  review: Review,
  target: ReviewRow,
  catalog: Catalog
) {
  const { text, categoryId } = target.match
  const synonym = synonymOf(target, catalog)
  const droppedSynonymIds = review.droppedSynonymIds.concat(synonym?.id ?? [])
  return changeRows(
    { ...review, droppedSynonymIds },
    (row) =>
      row.place === target.place ||
      (!row.isAnswered && nameKey(row.match.text) === nameKey(text)),
    {
      product: { kind: "new", name: text, categoryId },
      match: { ...target.match, kind: "unknown" },
      isAnswered: true,
    }
  )
}
