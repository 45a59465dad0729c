import { OPTIONAL_WORDS } from "@/constants/words/name-words"
import type { ProductMatch } from "@/types/capture"
import type { Catalog, ProductChoice } from "@/types/catalog"
import { findProduct } from "@/utils/catalog/lookup"
import type { ShelfHints } from "@/utils/shelf-guide/sold-as"
import { suggestCategory } from "@/utils/shelf-guide/suggest-category"
import { nameKey } from "@/utils/text/names"
import { wordList } from "../tokens/phrases"
import { textOf, tokenise } from "../tokens/tokens"
import {
  areLookalikes,
  findInflected,
  plainWords,
  withSameInitials,
  withSameLetters,
} from "./product-index"
import { isRespelling } from "./respelling"
import { similarProducts } from "./similar-products"

const optionalWords = wordList(OPTIONAL_WORDS)

/** "Ripe bananas" are bananas. */
function findWithoutOptionalWords(key: string, catalog: Catalog) {
  const tokens = tokenise(key)
  const start = optionalWords.skip(tokens, 0)
  return start ? findInflected(textOf(tokens.slice(start)), catalog) : undefined
}

function findRespelled(key: string, catalog: Catalog) {
  const words = plainWords(key)
  const found = [
    ...withSameLetters(words, catalog).filter(() => !/\d/.test(key)),
    ...withSameInitials(words, catalog).filter((other) =>
      isRespelling(words, other.words)
    ),
  ].find((other) => !areLookalikes(key, other.key))
  return found && catalog.products.byId.get(found.productId)
}

const findNear = (key: string, catalog: Catalog) =>
  findRespelled(key, catalog) ?? findWithoutOptionalWords(key, catalog)

/** What `matchProduct` would preselect, without the cost of its suggestions. */
export const findLikely = (name: string, catalog: Catalog) =>
  findInflected(name, catalog) ?? findNear(nameKey(name), catalog)

/** The row's unit and note, as `hints`, sharpen the shelf of a new product. */
export function matchProduct(
  name: string,
  catalog: Catalog,
  hints?: ShelfHints
): ProductMatch {
  const exact = findProduct(catalog, name)
  if (exact) return { kind: "exact", product: exact }

  const key = nameKey(name)
  const inflected = findInflected(key, catalog)
  const product = inflected ?? findNear(key, catalog)
  const suggestions = similarProducts(key, catalog, product)
  return product
    ? { kind: inflected ? "inflected" : "near", product, suggestions }
    : {
        kind: "unknown",
        categoryId: suggestCategory(name, catalog, hints),
        suggestions,
      }
}

/** The choice that accepting the suggestion gives. */
export const acceptMatch = (
  name: string,
  match: ProductMatch
): ProductChoice =>
  match.kind === "unknown"
    ? { kind: "new", name, categoryId: match.categoryId }
    : { kind: "known", productId: match.product.id }
