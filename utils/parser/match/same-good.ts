import { LOOKALIKES } from "@/constants/goods/words"
import type { Catalog, Product } from "@/types/catalog"
import type { Good } from "@/types/goods"
import { identifyProduct } from "@/utils/goods-guide/find-good"
import { goodNamed, goodSpelt, namesOf } from "@/utils/goods-guide/guide-index"
import { identifyName, type Identity } from "@/utils/goods-guide/identify-name"
import { firstOf, stateOf } from "@/utils/goods-guide/words"
import { stemKey, stemsOf } from "@/utils/text/names"
import { remembering, rememberingFor } from "@/utils/text/remember"
import { namesWith } from "./product-index"

/** The stems that any wording of a name must hold, longest first. */
const neededStems = remembering((name) =>
  stemsOf(name)
    .filter((stem) => !stateOf(stem))
    .sort((a, b) => b.length - a.length)
)

function namesHolding([longest = "", ...others]: string[], catalog: Catalog) {
  return namesWith(longest, catalog, (key) =>
    others.every((stem) => key.includes(stem))
  )
}

const wordingsOf = rememberingFor((good: Good) => {
  // Canned tomatoes may go by any name of tomatoes: "Tomaten (Dose)".
  const bare = stemsOf(firstOf(good.names)).filter((stem) => !stateOf(stem))
  const names = [good, goodNamed(bare.join("")) ?? good].flatMap(namesOf)
  for (const [word, meaning] of LOOKALIKES)
    if (goodSpelt(meaning) === good) names.push(word)
  return new Set(names)
})

/** The known names that hold the letters of any name of a good. */
export function namesLike({ key, name, good }: Identity, catalog: Catalog) {
  if (!good) {
    const stems = neededStems(name).filter((stem) => key.includes(stem))
    return namesHolding(stems, catalog)
  }
  return [name, ...wordingsOf(good)].flatMap((one) =>
    namesHolding(neededStems(one), catalog)
  )
}

/**
 * The product that is the same good and fits best. "Butter" takes the user's
 * "unsalted butter", but "salted butter" does not.
 */
export function findSameGood(wanted: Identity, catalog: Catalog) {
  const remarks = wanted.remarks.map(stemKey)
  let best: { product: Product; fit: number } | undefined
  for (const { text, product } of namesLike(wanted, catalog)) {
    const isSynonym = !catalog.products.byKey.has(text)
    const other = isSynonym ? identifyName(text) : identifyProduct(product)
    if (other.key !== wanted.key) continue
    const isAskedFor = other.remarks.every((remark) =>
      remarks.includes(stemKey(remark))
    )
    // A synonym speaks only for the variety that it names.
    if (!isAskedFor && (remarks.length || isSynonym)) continue
    const fit = (isAskedFor ? 1 : -1) * other.remarks.length
    if (!best || fit > best.fit) best = { product, fit }
  }
  return best?.product
}
