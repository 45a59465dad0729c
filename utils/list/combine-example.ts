import type { ListLine } from "@/types/plan"
import { capitalised, inSeries } from "@/utils/catalog/wording"
import { groupBy } from "@/utils/group-by"
import { describeLine } from "./describe-line"
import { isStillToBuy, required } from "./line"
import { measuresOf, type Household } from "./measures"
import { sumNeeds } from "./needs"
import { newLine } from "./plan-change"

/** "Onion: 1 and ½ cup become about 2". A product on several lines makes the best example. */
export function combineExample(lines: ListLine[], combining: Household) {
  const { products, units } = combining.catalog
  const amountsOf = (some: ListLine[]) =>
    inSeries(
      some.map((line) => describeLine(line, units, required(line)).amount)
    )
  const groups = [
    ...groupBy(lines.filter(isStillToBuy), ({ productId }) => productId),
  ]
  let lastResort: string | undefined
  for (const [id, apart] of groups.sort(
    ([, a], [, b]) => b.length - a.length
  )) {
    const product = products.byId.get(id)
    const needs = apart.flatMap((line) => line.needs)
    const measures = product && measuresOf(product, needs, combining)
    if (!measures?.guide || needs.length === 0) continue
    const before = amountsOf(apart)
    const after = amountsOf(
      [...sumNeeds(needs, measures).values()].map((one) => newLine("", "", one))
    )
    if (after === before) continue
    const example = `${capitalised(measures.product.name)}: ${before} ${apart.length > 1 ? "become" : "becomes"} ${after}`
    // One lemon gives both zest and juice, so its sum looks wrong.
    if (!measures.good?.parts) return example
    lastResort ??= example
  }
  return lastResort
}
