import type { Catalog } from "@/types/catalog"
import { identifyProduct } from "@/utils/goods-guide/find-good"
import { namesOf } from "@/utils/goods-guide/guide-index"
import { identifyName, type Identity } from "@/utils/goods-guide/identify-name"
import { stateOf } from "@/utils/goods-guide/words"
import { stemKey, stemsOf } from "@/utils/text/names"
import { remembering } from "@/utils/text/remember"
import { namesWith, type KnownName } from "./product-index"

/** The stems that any wording of a name must hold, longest first. */
const neededStems = remembering((name) =>
  stemsOf(name)
    .filter((stem) => !stateOf(stem))
    .sort((a, b) => b.length - a.length)
)

function namesLike(name: string, catalog: Catalog) {
  const [longest = "", ...others] = neededStems(name)
  return namesWith(longest, catalog, (key) =>
    others.every((stem) => key.includes(stem))
  )
}

/**
 * The known name that is the same good and fits best. "Butter" takes the user's
 * "unsalted butter", but "salted butter" does not.
 */
export function findSameGood(
  wanted: Identity,
  catalog: Catalog
): KnownName | undefined {
  const remarks = wanted.remarks.map(stemKey)
  const names = [wanted.name, ...(wanted.good ? namesOf(wanted.good) : [])]
  let best: { known: KnownName; fit: number } | undefined
  for (const known of names.flatMap((name) => namesLike(name, catalog))) {
    const other = catalog.products.byKey.has(known.text)
      ? identifyProduct(known.product)
      : identifyName(known.text)
    if (other.key !== wanted.key) continue
    const isAskedFor = other.remarks.every((remark) =>
      remarks.includes(stemKey(remark))
    )
    // A synonym speaks only for the variety that it names.
    if (
      !isAskedFor &&
      (remarks.length || !catalog.products.byKey.has(known.text))
    )
      continue
    const fit = (isAskedFor ? 1 : -1) * other.remarks.length
    if (!best || fit > best.fit) best = { known, fit }
  }
  return best?.known
}
