import type { Catalog, Product } from "@/types/catalog"
import { byName } from "@/utils/text/names"
import { identifyProduct } from "./find-good"

const remarkCount = (product: Product) =>
  identifyProduct(product).remarks.length

/** Gala and Fuji apples were kept apart on purpose, but one salt does for all. */
function surelyOne(products: Product[]) {
  const plain = products.filter((product) => remarkCount(product) === 0)
  const isStaple = products.some((one) => identifyProduct(one).good?.kept)
  return isStaple || products.length - plain.length < 2 ? products : plain
}

/** Groups of saved products that are one good, each with its plainest name first. */
export function findDoubles(catalog: Catalog): Product[][] {
  const groups = new Map<string, Product[]>()
  for (const product of catalog.products.byId.values()) {
    const { key } = identifyProduct(product)
    groups.set(key, [...(groups.get(key) ?? []), product])
  }
  return [...groups.values()]
    .filter((group) => group.length > 1)
    .map(surelyOne)
    .filter((group) => group.length > 1)
    .map((group) =>
      group.sort(
        (a, b) =>
          remarkCount(a) - remarkCount(b) ||
          a.name.length - b.name.length ||
          byName(a, b)
      )
    )
}
