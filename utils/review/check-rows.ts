// What each row still asks of the user, and what saving will write.
import type { Catalog, SizedAmount } from "@/types/catalog"
import type { IngredientDraft } from "@/types/recipe-draft"
import type { CheckedRow, Doubt, Review, ReviewRow } from "@/types/review"
import { productKey } from "@/utils/catalog/product-key"
import { nameKey } from "@/utils/text/names"
import { sectionAt } from "./headings"
import { canRemember, nameClashOf } from "./row-products"

/** The row's amount for the whole recipe. */
export const amountFor = (
  { quantity, unitId, size, isPerPerson }: ReviewRow,
  servings: number
): SizedAmount => ({
  quantity: quantity && isPerPerson ? quantity * servings : quantity,
  unitId,
  size,
})

function productDoubt({ match, isAnswered }: ReviewRow): Doubt | null {
  if (isAnswered) return null
  if (match.kind === "near") return "spelling"
  return match.kind === "unknown" && match.suggestions.length > 0
    ? "similar"
    : null
}

/** A question about a word or a text goes to the first row that raises it. */
export function checkRows({ rows }: Review, catalog: Catalog): CheckedRow[] {
  const asked = new Set<string>()
  const isFirst = (subject: string) => !asked.has(subject) && asked.add(subject)
  const newNames = new Set(
    rows.map(({ product }) => product.kind === "new" && nameKey(product.name))
  )

  function doubtOf(row: ReviewRow): Doubt | null {
    if (row.otherQuantity !== null) return "number"
    if (row.possibleUnit && isFirst(`unit ${row.unitId}`)) return "unit"
    if (nameClashOf(row.product, catalog)) return "takenName"
    const doubt = productDoubt(row)
    return doubt && isFirst(`text ${productKey(row.match.text)}`) ? doubt : null
  }

  return rows.map((row) => ({
    row,
    doubt: doubtOf(row),
    isSynonym:
      row.isRemembered &&
      canRemember(row, catalog) &&
      !newNames.has(nameKey(row.match.text)),
  }))
}

/** The review's share of a recipe draft, with every preselected answer accepted. */
export function draftOfReview(
  review: Review,
  servings: number,
  catalog: Catalog
) {
  const ingredients = checkRows(review, catalog).map(
    ({ row, isSynonym }): IngredientDraft => ({
      ...amountFor(row, servings),
      note: row.note,
      product: row.product,
      section: sectionAt(review, row.place),
      ...(isSynonym && { synonym: row.match.text }),
    })
  )
  const { unitWords, droppedSynonymIds } = review
  // A guess that the user corrected away teaches nothing, so it is asked about again.
  const units = unitWords.units.filter(({ id }) =>
    ingredients.some(({ unitId, size }) => id === unitId || id === size?.unitId)
  )
  return { ingredients, unitWords: { ...unitWords, units }, droppedSynonymIds }
}
