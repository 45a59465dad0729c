// From the app's rows to a file's.
import type { Catalog, SizedAmount, Unit } from "@/types/catalog"
import type {
  FileCatalog,
  FileIngredient,
  FileProduct,
  FileRecipe,
  Item,
} from "@/types/exchange"
import type { Recipe } from "@/types/recipe"
import { rootOf } from "@/utils/amounts/units"
import { rowsOf } from "@/utils/catalog/lookup"

export const MARKER = { format: "shopping-list-planner", version: 2 }

const FILE_NAME_LENGTH = 50

/** What a cookbook or a recipe is known by on every device that it reaches. */
export const originOf = (row: { id: string; originId: string | null }) =>
  row.originId ?? row.id

/** Letters and digits only, since a title may itself have come from a file. */
export function fileNameFor(title: string) {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ["Recipes"]
  return `${[...words.join("-")].slice(0, FILE_NAME_LENGTH).join("")}.json`
}

/** Every unit that these amounts and products name. */
export function unitIdsIn(amounts: SizedAmount[], products: FileProduct[]) {
  const ids = new Set<string | null>()
  for (const { unitId, size } of amounts) {
    ids.add(unitId)
    if (size) ids.add(size.unitId).add(size.inUnitId)
  }
  for (const { defaultUnitId, equivalents } of products) {
    ids.add(defaultUnitId)
    for (const { unitId, inUnitId } of equivalents)
      ids.add(unitId).add(inUnitId)
  }
  return ids
}

/** The part of the catalog that these items use. */
export function packCatalog(items: Item[], catalog: Catalog): FileCatalog {
  const productIds = new Set(items.map((item) => item.productId))
  const products = rowsOf(catalog.products)
    .filter(({ id }) => productIds.has(id))
    .map(({ id, name, categoryId, defaultUnitId, equivalents }) => ({
      id,
      name,
      categoryId,
      defaultUnitId,
      equivalents,
    }))
  const categoryIds = new Set(products.map((product) => product.categoryId))
  const unitIds = unitIdsIn(items, products)
  for (const id of unitIds) unitIds.add(rootOf(id, catalog.units).rootId)

  function flattened({ id, name }: Unit): Unit {
    const { rootId, factor } = rootOf(id, catalog.units)
    const baseUnitId = rootId === id ? null : rootId
    return { id, name, baseUnitId, factorToBase: factor }
  }
  return {
    categories: rowsOf(catalog.categories)
      .filter(({ id }) => categoryIds.has(id))
      .map(({ id, name }) => ({ id, name })),
    units: rowsOf(catalog.units)
      .filter(({ id }) => unitIds.has(id))
      .map(flattened),
    products,
  }
}

export const packRecipe = (
  recipe: Recipe & { ingredients: FileIngredient[] }
): FileRecipe => ({
  originId: originOf(recipe),
  name: recipe.name,
  servings: recipe.servings,
  ingredients: recipe.ingredients.map(
    ({ productId, quantity, unitId, size, note, section }) => ({
      productId,
      quantity,
      unitId,
      size,
      note,
      section,
    })
  ),
  instructionsHtml: recipe.instructionsHtml,
  sourceType: recipe.sourceType,
  sourceText: recipe.sourceText,
  sourceUrl: recipe.sourceUrl,
  sourcePhoto: recipe.sourcePhoto,
  updatedAt: recipe.updatedAt,
})
