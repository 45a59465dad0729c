// What Cookbook Import asks, and what it suggests.
import type { Catalog, Category } from "@/types/catalog"
import type { CookbookFile, FileProduct } from "@/types/exchange"
import type {
  Destination,
  Origins,
  ProductQuestion,
  ReceivedProduct,
} from "@/types/file-review"
import type { Cookbook } from "@/types/recipe"
import { clashInCatalog } from "@/utils/catalog/name-rules"
import { nameKey } from "@/utils/text/names"
import { originOf } from "./pack"
import { spareName } from "./spare-name"

/** Its own name if that is free here, else one such as "Cream (baking)". */
export function nameToAdd(
  { name }: FileProduct,
  category: Category,
  catalog: Catalog
) {
  const isTaken = (text: string) => clashInCatalog(catalog, "products", text)
  return isTaken(name)
    ? spareName(name, category.name.toLowerCase(), isTaken)
    : name
}

/** Nothing if it is known, on the same shelf, and never became anything else. */
function doubtAbout({
  theirs,
  category,
  match,
  mine,
  earlier,
}: ReceivedProduct) {
  if (!mine) return earlier ? "spelling" : "unknown"
  // The file's own id is a starter category's if the sender renamed that.
  if ([category.id, theirs.categoryId].includes(mine.categoryId))
    return match.kind === "near" || (earlier && earlier !== mine)
      ? "spelling"
      : undefined
  if (match.kind !== "exact") return "spelling"
  return nameKey(mine.name) === nameKey(theirs.name) ? "category" : "synonym"
}

export function questionAbout(
  product: ReceivedProduct,
  catalog: Catalog
): ProductQuestion | undefined {
  const kind = doubtAbout(product)
  if (!kind) return undefined
  const { theirs, category, match, mine, earlier } = product
  const likeliest = earlier ?? mine
  return {
    ...product,
    kind,
    candidates: [...new Set([mine, earlier, ...match.suggestions])].filter(
      (one) => one !== undefined
    ),
    suggested: likeliest
      ? { kind: "known", productId: likeliest.id }
      : {
          kind: "new",
          name: nameToAdd(theirs, category, catalog),
          categoryId: category.id,
        },
  }
}

export function destinationOf(
  { originId, name }: CookbookFile["cookbook"],
  cookbooks: Cookbook[],
  origins: Origins
): Destination {
  const takenNames = new Set(cookbooks.map((book) => nameKey(book.name)))
  const same =
    cookbooks.find((book) => originOf(book) === originId) ??
    cookbooks.find((book) => book.id === origins.get(originId))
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
