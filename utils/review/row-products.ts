// How a row stands to its product, and to the text that it was read from.
import type { Catalog, ProductChoice } from "@/types/catalog"
import type { ReviewRow } from "@/types/review"
import { findByName, productName } from "@/utils/catalog/lookup"
import { clashInCatalog } from "@/utils/catalog/name-rules"
import { productKey } from "@/utils/catalog/product-key"
import { parseLine } from "@/utils/parser/parse-line"
import { nameKey, stemKey } from "@/utils/text/names"

export type NewProduct = Extract<ProductChoice, { kind: "new" }>

/** Whether the catalog has this very text, in the singular or the plural. */
export const isKnownText = ({ kind }: ReviewRow["match"]) =>
  kind === "exact" || kind === "inflected"

export const nameOfChoice = (choice: ProductChoice, catalog: Catalog) =>
  choice.kind === "new" ? choice.name : productName(catalog, choice.productId)

/** Whether the product's name is more than the singular or plural of the row's text. */
export function isRenamed({ match, product }: ReviewRow, catalog: Catalog) {
  const name = nameKey(nameOfChoice(product, catalog))
  const text = nameKey(match.text)
  // Stems hide another spelling too, which shows before the ending.
  const start = name.slice(0, Math.min(name.length, text.length) - 2)
  return !text.startsWith(start) || stemKey(name) !== stemKey(text)
}

/** The saved synonym that the row's text is. */
export const synonymOf = ({ match }: ReviewRow, catalog: Catalog) =>
  findByName(catalog.productSynonyms, match.text)

/** Why a new product cannot have this name, or null. */
export const nameClashOf = (product: ProductChoice, catalog: Catalog) =>
  product.kind === "new"
    ? clashInCatalog(catalog, "products", product.name)
    : null

/** The products that these rows will make, by `productKey`. */
export const newProductsOf = (rows: ReviewRow[]) =>
  new Map(
    rows.flatMap(({ product }): [string, NewProduct][] =>
      product.kind === "new" ? [[productKey(product.name), product]] : []
    )
  )

/** A synonym such as "glass white wine" would swallow the measure of every later import. */
function holdsMeasure(row: ReviewRow, catalog: Catalog) {
  const { text } = row.match
  if (row.wasCounted && row.unitId !== null && text.includes(" ")) return true
  const [one] = parseLine(`1 ${text}`, catalog)
  return one?.quantity !== 1 || !!(one.unitId ?? one.size ?? one.possibleUnit)
}

/** Whether the row's text could be saved as a synonym of its product. */
export const canRemember = (row: ReviewRow, catalog: Catalog) =>
  !isKnownText(row.match) &&
  isRenamed(row, catalog) &&
  !clashInCatalog(catalog, "productSynonyms", row.match.text) &&
  !holdsMeasure(row, catalog)
