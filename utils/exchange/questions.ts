// What Cookbook Import asks, and what it suggests.
import type { Catalog, Category, Product, ProductChoice } from "@/types/catalog"
import type { CookbookFile } from "@/types/exchange"
import type { Destination, Matches, ProductQuestion } from "@/types/file-review"
import type { Cookbook } from "@/types/recipe"
import { clashInCatalog } from "@/utils/catalog/name-rules"
import { findLikely, matchProduct } from "@/utils/parser/match/match-product"
import { nameKey } from "@/utils/text/names"
import { originOf } from "./pack"
import { spareName } from "./spare-name"

const keep = ({ id }: Product): ProductChoice => ({
  kind: "known",
  productId: id,
})

/** Its own name if that is free here, else one such as "Cream (baking)". */
export function nameToAdd(
  { name }: Product,
  category: Category,
  catalog: Catalog
) {
  const isTaken = (text: string) => clashInCatalog(catalog, "products", text)
  return isTaken(name)
    ? spareName(name, category.name.toLowerCase(), isTaken)
    : name
}

function whatItMayBe(theirs: Product, { catalog, products }: Matches) {
  const mine = products.get(theirs.id)?.mine
  if (mine) {
    const isSameName = nameKey(mine.name) === nameKey(theirs.name)
    const kind = isSameName ? "category" : "synonym"
    return { kind, candidates: [mine] } as const
  }
  const likely = findLikely(theirs.name, catalog)
  return likely
    ? ({ kind: "spelling", candidates: [likely] } as const)
    : ({ kind: "unknown", candidates: [] } as const)
}

/** The known products that its picker offers. Slow, so worked out as that opens. */
export function productsToOffer(
  { theirs, candidates }: ProductQuestion,
  catalog: Catalog
) {
  const match = matchProduct(theirs.name, catalog)
  return match.kind === "exact"
    ? candidates
    : [...candidates, ...match.suggestions]
}

/**
 * Nothing if it is known and in the same category. `earlier` is what a past
 * import made of it, and is suggested again.
 */
export function questionAbout(
  theirs: Product,
  matches: Matches,
  earlier: Product | undefined
): ProductQuestion | undefined {
  const category = matches.categories.get(theirs.categoryId)
  if (!category || matches.products.get(theirs.id)?.isConflict === false)
    return undefined
  const { kind, candidates } = whatItMayBe(theirs, matches)
  const likeliest = earlier ?? candidates[0]
  return {
    kind: kind === "unknown" && earlier ? "spelling" : kind,
    theirs,
    category,
    candidates: [...new Set(earlier ? [...candidates, earlier] : candidates)],
    suggested: likeliest
      ? keep(likeliest)
      : {
          kind: "new",
          name: nameToAdd(theirs, category, matches.catalog),
          categoryId: category.id,
        },
  }
}

export function destinationOf(
  { originId, name }: CookbookFile["cookbook"],
  cookbooks: Cookbook[]
): Destination {
  const takenNames = new Set(cookbooks.map((book) => nameKey(book.name)))
  const same = cookbooks.find((book) => originOf(book) === originId)
  if (same) {
    const suggested = { kind: "known" as const, cookbookId: same.id }
    return { suggested, name: same.name, takenNames }
  }
  const namesake = cookbooks.find(
    (book) => nameKey(book.name) === nameKey(name)
  )
  const ownName = namesake
    ? spareName(name, "imported", (text) => takenNames.has(nameKey(text)))
    : name
  return {
    suggested: { kind: "new", name: ownName },
    name,
    namesakeId: namesake?.id,
    takenNames,
  }
}
