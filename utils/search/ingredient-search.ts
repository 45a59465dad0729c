import type { Catalog, Lookup, Product } from "@/types/catalog"
import { byName, searchKey, stemsOf } from "@/utils/text/names"

/** By product id, the ids of the recipes that use it, joined by commas. */
type ProductUses = ReadonlyMap<string, string>

/** The name or a synonym of a product that some recipe uses. */
type UsedName = { key: string; product: Product; stems?: string[] }

type IngredientIndex = { names: UsedName[]; uses: ProductUses }

const MOST_SUGGESTIONS = 8

export function indexIngredients(
  { products, productSynonyms }: Catalog,
  uses: ProductUses
): IngredientIndex {
  const usedNames = (lookup: Lookup<{ id: string; productId?: string }>) =>
    [...lookup.byKey].flatMap(([key, row]) => {
      const product = products.byId.get(row.productId ?? row.id)
      return product && uses.has(product.id)
        ? { key: searchKey(key), product }
        : []
    })
  return { names: [products, productSynonyms].flatMap(usedNames), uses }
}

const termsOf = (typed: string) =>
  typed.split(",").filter((term) => term.trim() !== "")

/** The names that hold each word of the term whole, singular or plural. */
function namesMatching(term: string, names: UsedName[]) {
  const stems = stemsOf(term)
  // Stemming is slow, so only names with the right first letters get that far.
  const starts = stems.map((stem) => stem.slice(0, 2))
  return names.filter((name) => {
    if (!starts.every((start) => name.key.includes(start))) return false
    const own = (name.stems ??= stemsOf(name.key))
    return stems.every((stem) => own.includes(stem))
  })
}

/** The recipes that contain every one of the terms between commas. */
export function filterByIngredients<T extends { id: string }>(
  recipes: T[],
  typed: string,
  { names, uses }: IngredientIndex
) {
  return termsOf(typed).reduce((found, term) => {
    if (found.length === 0) return found
    const ids = new Set(
      namesMatching(term, names).flatMap(
        ({ product }) => uses.get(product.id)?.split(",") ?? []
      )
    )
    return found.filter(({ id }) => ids.has(id))
  }, recipes)
}

const lastTermStart = (typed: string) => typed.lastIndexOf(",") + 1

/** Products that the last term may be the start of, and does not match yet. */
export function suggestProducts(typed: string, { names }: IngredientIndex) {
  const term = searchKey(typed.slice(lastTermStart(typed)))
  if (!term) return []
  const leading = names.filter(({ key }) => key.startsWith(term))
  const inside = names.filter(({ key }) => key.includes(` ${term}`))
  // Shorter names are the likelier ones, and there may be hundreds.
  const shortest = (some: UsedName[]) =>
    some
      .sort((a, b) => a.key.length - b.key.length)
      .slice(0, 4 * MOST_SUGGESTIONS)
  const begun = [...shortest(leading), ...shortest(inside)]
  const matched = new Set(namesMatching(term, begun).map((n) => n.product))
  return [...new Set(begun.map(({ product }) => product))]
    .filter((product) => !matched.has(product))
    .slice(0, MOST_SUGGESTIONS)
    .sort(byName)
}

/** The typed text with its last term completed, ready for another. */
export const completeTerm = (typed: string, name: string) =>
  `${typed.slice(0, lastTermStart(typed))} ${name}, `.trimStart()
