import { Image } from "react-native"
import { getCatalog } from "@/api/catalog/catalog-state"
import { loadRecipe, loadSearchData } from "@/api/recipes/recipe-service"
import { formatItem } from "@/utils/amounts/format"
import { productName } from "@/utils/catalog/lookup"
import { ok } from "./install"

/** The saved recipe with this name, with its ingredients as `lines` of text. */
export async function savedRecipe(name) {
  const { recipes } = await ok(loadSearchData())
  const { id } = recipes.find((recipe) => recipe.name === name)
  const recipe = await ok(loadRecipe(id))
  const catalog = getCatalog()
  const lines = recipe.ingredients.map((one) =>
    formatItem(one, productName(catalog, one.productId), catalog.units)
  )
  return { ...recipe, lines }
}

/** Lets photos be drawn. The preset's image loader predates the promise that React Native expects. */
export const sizePhotos = () =>
  jest.spyOn(Image, "getSize").mockImplementation((_, found) => found(400, 300))
