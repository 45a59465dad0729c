import { PLURALS_ABROAD } from "@/constants/goods/words"
import type { Catalog, Product, SizedAmount } from "@/types/catalog"
import type { ProductMatch, RowFacts } from "@/types/goods"
import type { ItemDraft } from "@/types/recipe"
import { findByName, findProduct } from "@/utils/catalog/lookup"
import { identifyProduct } from "@/utils/goods-guide/find-good"
import { identifyName } from "@/utils/goods-guide/identify-name"
import { identifyRow, type RowIdentity } from "@/utils/goods-guide/identify-row"
import { noteBeside } from "@/utils/goods-guide/kept-words"
import { suggestCategory } from "@/utils/shelf-guide/suggest-category"
import { stemKey } from "@/utils/text/names"
import { readBitsAsUnit } from "./counted-bits"
import { namesWith } from "./product-index"
import { findRespelled } from "./respelling"
import { findSameGood } from "./same-good"
import { similarProducts } from "./similar-products"

/** The product whose name or synonym differs only in number or punctuation. */
function findInflected(text: string, catalog: Catalog) {
  const key = stemKey(text)
  return namesWith(`\n${key}\n`, catalog).find(
    (other) => identifyName(other.text).key === identifyName(text).key
  )?.product
}

const singularAbroad = (text: string) =>
  PLURALS_ABROAD.reduce(
    (word, endings) => word.replace(...endings),
    text.toLowerCase()
  )

/** The same for a foreign good that the guide does not list: "Quitten". */
function findInflectedAbroad({ text, good }: RowIdentity, catalog: Catalog) {
  if (good) return undefined
  const singular = singularAbroad(text)
  return namesWith(`\n${stemKey(singular).slice(0, -1)}`, catalog).find(
    (other) => singularAbroad(other.text) === singular
  )?.product
}

/** Sprigs of thyme need their "fresh" where the user's "thyme" stands under Spices. */
function clearOfNamesakes(row: RowIdentity, catalog: Catalog): RowIdentity {
  const namesake = findByName(catalog.products, row.name)
  if (!namesake || identifyProduct(namesake).key === row.key) return row
  const isUnsaid = row.cue && !row.text.startsWith(row.cue)
  const said = `${row.cue} ${row.text}`
  const text = isUnsaid && identifyName(said).key === row.key ? said : row.text
  return { ...row, text, name: text }
}

function findKnown(row: RowIdentity, catalog: Catalog, isSure: boolean) {
  const found = (
    kind: Exclude<ProductMatch["kind"], "unknown">,
    product: Product | undefined
  ) => product && { kind, product }
  return (
    found("exact", findProduct(catalog, row.text)) ??
    found("inflected", findInflected(row.text, catalog)) ??
    found(isSure ? "same" : "near", findSameGood(row, catalog)) ??
    found("inflected", findInflectedAbroad(row, catalog))
  )
}

/** The product that a row means. Its unit and note count: a can of tomatoes is not tomatoes. */
export function matchProduct(
  name: string,
  catalog: Catalog,
  facts: RowFacts = {}
): ProductMatch {
  const bits = readBitsAsUnit(name, facts, catalog)
  const row = clearOfNamesakes(
    identifyRow(bits?.name ?? name, { ...facts, ...bits }),
    catalog
  )
  // A bracket may be a kind or a mere remark, so Review shows how it was read.
  const known = findKnown(row, catalog, facts.isTyped || !name.includes("("))
  const match = {
    text: row.text,
    name: row.name,
    categoryId: suggestCategory(row, catalog),
    note: noteBeside(known?.product.name ?? row.name, row),
    suggestions: [],
    countedIn: bits?.unitId,
  }
  if (known) return { ...match, ...known }

  const guess = findRespelled(row, catalog)
  const others = similarProducts(row, catalog).filter((one) => one !== guess)
  // A typed good is saved with no review, so a guess is offered and not taken.
  return guess && !facts.isTyped
    ? { ...match, kind: "near", product: guess, suggestions: others }
    : {
        ...match,
        kind: "unknown",
        suggestions: guess ? [guess, ...others] : others,
      }
}

/** A row as it is saved once its match is accepted. */
export const draftOf = (
  { quantity, unitId, size }: SizedAmount,
  match: ProductMatch
): ItemDraft => ({
  quantity,
  unitId: unitId ?? match.countedIn ?? null,
  size: size && { ...size, unitId: size.unitId ?? match.countedIn ?? null },
  product:
    match.kind === "unknown"
      ? { kind: "new", name: match.name, categoryId: match.categoryId }
      : { kind: "known", productId: match.product.id },
  note: match.note,
})
