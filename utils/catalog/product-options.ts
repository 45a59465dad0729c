import type { Catalog } from "@/types/catalog"
import { byName } from "@/utils/text/names"
import { rowsOf } from "./lookup"

/** Every product by name, with its category as a subtitle. */
export const productOptions = ({ products, categories }: Catalog) =>
  rowsOf(products)
    .sort(byName)
    .map((product) => ({
      ...product,
      subtitle: categories.byId.get(product.categoryId)?.name,
    }))
