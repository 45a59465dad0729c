// A file's rows are matched as typed and captured ones are, so one product of
// the sender's may be two here: "tomatoes" by weight and by the can.
import { STARTER_CATEGORIES } from "@/constants/starter-categories"
import type { Catalog, Category } from "@/types/catalog"
import type { FileCatalog, FileProduct, Item } from "@/types/exchange"
import type {
  Origins,
  ReceivedFile,
  ReceivedProduct,
  RowMatch,
} from "@/types/file-review"
import type { ProductMatch } from "@/types/goods"
import { isBoughtWhole } from "@/utils/amounts/units"
import { findByName, lookupOf } from "@/utils/catalog/lookup"
import { matchProduct } from "@/utils/parser/match/match-product"
import { nameKey } from "@/utils/text/names"

const starterNames = new Map<string, string>(Object.entries(STARTER_CATEGORIES))

/** With the name, since a product that the sender renames may be another good. */
export const productOrigin = ({ id, name }: FileProduct) =>
  JSON.stringify([id, nameKey(name)])

/** "Cream (baking)", as Rename and add proposes it. */
export const shelvedName = (name: string, shelf: string) => `${name} (${shelf})`

function matchCategory(
  { id, name }: FileCatalog["categories"][number],
  { categories }: Catalog,
  newId: () => string
): Category {
  // A starter category may have another name here. One that the sender renamed is their own.
  const ownId = starterNames.get(id) === name ? id : newId()
  return (
    findByName(categories, name) ??
    categories.byId.get(ownId) ?? { id: ownId, name, createdAt: Date.now() }
  )
}

function checked<T>(row: T | undefined) {
  if (!row) throw new Error("The file's references were not checked")
  return row
}

/** Gives what each row of the file is here. Rows of one good share their `product`. */
export function rowMatcher(
  file: ReceivedFile,
  catalog: Catalog,
  origins: Origins,
  newId: () => string
) {
  const sentProducts = lookupOf(file.products)
  const shelves = new Map(
    file.categories.map((sent) => [
      sent.id,
      { shelfThere: sent.name, category: matchCategory(sent, catalog, newId) },
    ])
  )

  function receive(sent: FileProduct, match: ProductMatch): ReceivedProduct {
    const named = findByName(sentProducts, match.text)
    const theirs = named ?? {
      id: `${sent.id} ${nameKey(match.text)}`,
      name: match.text,
      categoryId: sent.categoryId,
      defaultUnitId: null,
      equivalents: [],
    }
    const { shelfThere, category } = checked(shelves.get(theirs.categoryId))
    const mine = match.kind === "unknown" ? undefined : match.product
    // The file has no shelf for a good that only the row names.
    const ownShelfId = named ? null : (mine ?? match).categoryId
    return {
      theirs,
      shelfThere,
      category: catalog.categories.byId.get(ownShelfId ?? "") ?? category,
      match,
      mine,
      earlier:
        catalog.products.byId.get(origins.get(productOrigin(theirs)) ?? "") ??
        // Release 1.0 kept no origins.
        findByName(catalog.products, shelvedName(theirs.name, category.name)),
    }
  }

  const products = new Map<string, ReceivedProduct>()
  function matchRow(item: Item): RowMatch {
    const sent = checked(sentProducts.byId.get(item.productId))
    const isTyped = file.kind === "list"
    // A list's notes no longer say "fresh", so its spoonful must not imply "dried".
    const amount = isTyped &&
      !isBoughtWhole(item.unitId) && { quantity: null, unitId: null }
    const match = matchProduct(sent.name, catalog, {
      ...item,
      ...amount,
      isTyped,
    })
    const key = nameKey(match.text)
    const product = products.get(key) ?? receive(sent, match)
    products.set(key, product)
    return { product, note: match.kind === "exact" ? item.note : match.note }
  }

  const rows = new Map<string, RowMatch>()
  return (item: Item) => {
    const { productId, quantity, unitId, size, note } = item
    const key = JSON.stringify([productId, quantity, unitId, size, note])
    const row = rows.get(key) ?? matchRow(item)
    rows.set(key, row)
    return row
  }
}

/** Their "unsalted butter" is my butter, with the note "unsalted". */
export const noteWith = (productId: string, item: Item, row: RowMatch) =>
  productId === row.product.mine?.id ? row.note : item.note
