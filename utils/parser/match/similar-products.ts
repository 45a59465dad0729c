import type { Catalog, Product } from "@/types/catalog"
import {
  identifyName,
  isTelling,
  type Identity,
} from "@/utils/goods-guide/identify-name"
import { stemsOf } from "@/utils/text/names"
import { namesWith } from "./product-index"

const MOST_SUGGESTIONS = 3
const MOST_WORDS = 8
const MOST_COMPARED = 20

/** Whether one name is the other plus words that the app cannot judge. */
function mayBeSame(a: Identity, b: Identity) {
  if (a.good && b.good) return false
  const [short = [], long = []] = [stemsOf(a.name), stemsOf(b.name)].sort(
    (one, other) => one.length - other.length
  )
  return (
    short.every((stem) => long.includes(stem)) &&
    long.every((stem) => short.includes(stem) || !isTelling(stem)) &&
    (a.good ?? a.kind) === (b.good ?? b.kind)
  )
}

/** Up to three products that a cook would have to think about: lemons, for "Amalfi lemons". */
export function similarProducts(wanted: Identity, catalog: Catalog): Product[] {
  const stems = stemsOf(wanted.name).slice(0, MOST_WORDS)
  const longestFirst = [...stems].sort((a, b) => b.length - a.length)
  const holdsAll = (key: string) => stems.every((stem) => key.includes(stem))
  const holdsNoOther = (key: string) =>
    !longestFirst.reduce((rest, stem) => rest.replace(stem, ""), key)
  const gap = (key: string) => Math.abs(key.length - stems.join("").length)
  const products = [
    ...namesWith(longestFirst[0] ?? "", catalog, holdsAll),
    ...stems.flatMap((stem) => namesWith(`\n${stem}`, catalog, holdsNoOther)),
  ]
    .sort((a, b) => gap(a.key) - gap(b.key))
    .slice(0, MOST_COMPARED)
    .filter(({ text }) => mayBeSame(wanted, identifyName(text)))
    .map(({ product }) => product)
  return [...new Set(products)].slice(0, MOST_SUGGESTIONS)
}
