// What each row still asks of the user, and what saving it will write.
import type { Catalog, ProductChoice } from "@/types/catalog"
import type { IngredientDraft } from "@/types/recipe-draft"
import type { CheckedRow, Doubt, Review, ReviewRow } from "@/types/review"
import { productName } from "@/utils/catalog/lookup"
import { clashInCatalog } from "@/utils/catalog/name-rules"
import { productKey } from "@/utils/catalog/product-key"
import { nameKey } from "@/utils/text/names"
import { isKnownText } from "./read-rows"

export const nameOfChoice = (choice: ProductChoice, catalog: Catalog) =>
  choice.kind === "new" ? choice.name : productName(catalog, choice.productId)

export const unitWordKey = ({ possibleUnit }: ReviewRow) =>
  possibleUnit === null ? null : productKey(possibleUnit)

/** Whether the row's text, meaning this product, could be saved as a synonym. */
export const canRemember = (
  row: ReviewRow,
  product: ProductChoice,
  catalog: Catalog
) =>
  !isKnownText(row) &&
  !(product.kind === "new" && productKey(product.name) === row.textKey) &&
  !clashInCatalog(catalog, "productSynonyms", row.name)

/** Why a new product cannot have this name, or null. */
export const nameClashOf = (product: ProductChoice, catalog: Catalog) =>
  product.kind === "new"
    ? clashInCatalog(catalog, "products", product.name)
    : null

/** Repeated text shares one choice, until a later row is given its own. */
export const followsRow = (row: ReviewRow, first: ReviewRow) =>
  row.place > first.place &&
  row.textKey === first.textKey &&
  row.product === first.product

function productDoubt(row: ReviewRow, catalog: Catalog): Doubt | null {
  if (nameClashOf(row.product, catalog)) return "takenName"
  if (row.isAnswered || isKnownText(row)) return null
  if (row.product.kind === "known") return "spelling"
  if (row.suggestions.length > 0) return "similar"
  return row.product.categoryId === null ? "shelf" : null
}

/** Each question goes to the first row that raises it. */
export function checkRows({ rows }: Review, catalog: Catalog): CheckedRow[] {
  const firstByChoice = new Map<ProductChoice, CheckedRow>()
  const askedWords = new Set<string | null>([null])
  return rows.map((row) => {
    const first = firstByChoice.get(row.product)
    const word = unitWordKey(row)
    const asksUnit = !askedWords.has(word)
    askedWords.add(word)

    let doubt: Doubt | null = null
    if (row.otherQuantity !== null) doubt = "number"
    else if (asksUnit) doubt = "unit"
    // Its product is not known until the question about its unit is answered.
    else if (!first && word === null) doubt = productDoubt(row, catalog)

    const checked = { row, doubt, followers: 0, isRepeat: !!first }
    if (first) first.followers++
    else firstByChoice.set(row.product, checked)
    return checked
  })
}

export function draftsOf({ rows }: Review, catalog: Catalog) {
  const newNames = new Set(
    rows.flatMap(({ product }) =>
      product.kind === "new" ? [nameKey(product.name)] : []
    )
  )
  return rows.map((row): IngredientDraft => {
    const { quantity, unitId, size, note, product, name } = row
    const isSynonym =
      row.isRemembered &&
      canRemember(row, product, catalog) &&
      !newNames.has(nameKey(name))
    return {
      quantity,
      unitId,
      size,
      note,
      product,
      ...(isSynonym && { synonym: name }),
    }
  })
}
