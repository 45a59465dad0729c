import memoizeOne from "memoize-one"
import type {
  Amount,
  Equivalent,
  Lookup,
  SizedAmount,
  Unit,
} from "@/types/catalog"
import { isBoughtWhole, rootOf } from "./units"

/** True of every good, though no unit's base says so. */
const UNIVERSAL: Equivalent[] = [
  { unitId: "piece", quantity: 1, inUnitId: null },
  { unitId: "inch", quantity: 2.54, inUnitId: "cm" },
]

/** Converts by the units' factors and these equivalents. Of two that disagree, the earlier wins. */
export function converterOf(
  units: Lookup<Unit>,
  equivalents: readonly Equivalent[] = []
) {
  const links = new Map<string | null, ReturnType<typeof rootOf>>()

  function place(unitId: string | null) {
    let { rootId, factor } = rootOf(unitId, units)
    for (let link; (link = links.get(rootId)); rootId = link.rootId)
      factor *= link.factor
    return { rootId, factor }
  }

  const unbased = UNIVERSAL.filter(
    ({ unitId }) => rootOf(unitId, units).rootId === unitId
  )
  for (const { unitId, quantity, inUnitId } of [...unbased, ...equivalents]) {
    const [from, to] = [place(unitId), place(inUnitId)]
    if (from.rootId !== to.rootId)
      links.set(from.rootId, {
        rootId: to.rootId,
        factor: (quantity * to.factor) / from.factor,
      })
  }

  return {
    /** Units with one root convert, each being `factor` of it. */
    place,
    /** How many `toId` one `fromId` is, or null if that is not known. */
    factor(fromId: string | null, toId: string | null) {
      const [from, to] = [place(fromId), place(toId)]
      return from.rootId === to.rootId ? from.factor / to.factor : null
    },
  }
}

export const unitConverter = memoizeOne((units: Lookup<Unit>) =>
  converterOf(units)
)

const KITCHEN_MEASURES = ["cup", "tbsp", "tsp"]

/** "1 can (400 g)" states a pack, while "1 onion (1 cup)" only measures twice. */
export const isPack = ({ unitId, inUnitId, isEstimate }: Equivalent) =>
  isBoughtWhole(unitId) &&
  (isEstimate || !KITCHEN_MEASURES.includes(inUnitId ?? ""))

/** The amount on each side of its size: 2 cans, and 800 g. Null without a size that fits. */
export function sidesOf(
  { quantity, unitId, size }: SizedAmount,
  units: Lookup<Unit>
): [Amount, Amount] | null {
  const count = size && converterOf(units, [size]).factor(unitId, size.unitId)
  if (!count || quantity === null) return null
  return [
    { quantity: quantity * count, unitId: size.unitId },
    { quantity: quantity * count * size.quantity, unitId: size.inUnitId },
  ]
}
