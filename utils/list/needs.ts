import type { Amount, Catalog, Lookup, Unit } from "@/types/catalog"
import type { ListLine, NeedSource } from "@/types/plan"
import { rootOf } from "@/utils/amounts/units"

/** What the plan asks of one line. */
export type Requirement = Pick<
  ListLine,
  "productId" | "unitId" | "requiredQty" | "needs"
>

/** Amounts with the same key share a line: one product, one unit family. */
export function lineKey(
  productId: string,
  amount: Amount,
  units: Lookup<Unit>
) {
  if (amount.quantity === null) return productId
  return `${productId}|${rootOf(amount.unitId, units).rootId ?? ""}`
}

const scaled = ({ quantity, plannedServings, recipeServings }: NeedSource) =>
  quantity === null ? null : (quantity * plannedServings) / recipeServings

/** The default unit within its own family, and elsewhere the largest unit used. */
function displayUnit(
  { productId, needs }: Requirement,
  { products, units }: Catalog
) {
  const used = needs.map(({ unitId }) => ({ unitId, ...rootOf(unitId, units) }))
  const largest = used.reduce((a, b) => {
    // The id settles a tie, so that the order of entries never does.
    const isLarger =
      b.factor === a.factor
        ? `${b.unitId}` < `${a.unitId}`
        : b.factor > a.factor
    return isLarger ? b : a
  })
  const preferred = products.byId.get(productId)?.defaultUnitId ?? null
  return rootOf(preferred, units).rootId === largest.rootId
    ? preferred
    : largest.unitId
}

/** Scales, converts and sums a plan's ingredients and goods, by `lineKey`. */
export function sumNeeds(sources: NeedSource[], catalog: Catalog) {
  const requirements = new Map<string, Requirement>()
  for (const source of sources) {
    const { productId, entryId, recipeName, unitId, size, note } = source
    const key = lineKey(productId, source, catalog.units)
    const requirement = requirements.get(key) ?? {
      productId,
      unitId: null,
      requiredQty: null,
      needs: [],
    }
    requirement.needs.push({
      entryId,
      recipeName,
      quantity: scaled(source),
      unitId,
      note,
      size,
    })
    requirements.set(key, requirement)
  }
  for (const requirement of requirements.values()) {
    if (requirement.needs[0]?.quantity === null) continue
    requirement.unitId = displayUnit(requirement, catalog)
    const size = (unitId: string | null) => rootOf(unitId, catalog.units).factor
    requirement.requiredQty = requirement.needs.reduce(
      (sum, need) =>
        sum +
        (need.quantity ?? 0) * (size(need.unitId) / size(requirement.unitId)),
      0
    )
  }
  return requirements
}
