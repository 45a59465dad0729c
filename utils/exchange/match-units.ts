// An amount must mean here what it meant on the device that wrote the file.
import type { Catalog, Unit } from "@/types/catalog"
import type { UnitMatch } from "@/types/file-review"
import { conversionFactor, traitsOf } from "@/utils/amounts/units"
import { findByName } from "@/utils/catalog/lookup"
import { clashInCatalog } from "@/utils/catalog/name-rules"
import { nameKey } from "@/utils/text/names"
import { spareName } from "./spare-name"

type Target = Omit<UnitMatch, "from">

/** Equal but for the rounding of chained factors. */
export const isSameNumber = (a: number, b: number) =>
  Math.abs(a - b) <= 1e-9 * Math.max(a, b)

/** Each unit's match by its id in the file, and the catalog with any new units. */
export function matchUnits(theirs: Unit[], mine: Catalog, newId: () => string) {
  const units = {
    byId: new Map(mine.units.byId),
    byKey: new Map(mine.units.byKey),
  }
  const catalog = { ...mine, units }
  const isTaken = (name: string) => clashInCatalog(catalog, "units", name)

  function add(unit: Unit): Target {
    // A starter unit's id gives it its plural and its steps.
    const keepsId = traitsOf(unit.id) && !units.byId.has(unit.id)
    const added = { ...unit, id: keepsId ? unit.id : newId() }
    units.byId.set(added.id, added)
    units.byKey.set(nameKey(added.name), added)
    return { unit: added, factor: 1 }
  }

  function viaSynonym({ name }: Unit): Target | undefined {
    const synonym = findByName(mine.unitSynonyms, name)
    const unit = synonym && units.byId.get(synonym.unitId)
    return unit && { unit, factor: synonym.factor }
  }

  /** Either device may have renamed a starter unit, whose id stays. */
  const sameStarter = ({ id }: Unit) =>
    traitsOf(id) ? mine.units.byId.get(id) : undefined

  function matchRoot(root: Unit): Target {
    const synonym = viaSynonym(root)
    if (synonym) return synonym
    const unit = findByName(units, root.name) ?? sameStarter(root)
    const fresh = { ...root, factorToBase: 1 }
    if (!unit && !isTaken(root.name)) return add(fresh)
    // A gram is a gram anywhere, but their can of no size is not my can of 400 g.
    if (unit && (!unit.baseUnitId || traitsOf(root.id)?.kind === "metric"))
      return { unit, factor: 1 }
    const rootNamed = (name: string) => {
      const found = findByName(units, name)
      return found?.baseUnitId === null ? found : undefined
    }
    const name = spareName(
      root.name,
      "imported",
      (name) => isTaken(name) && !rootNamed(name)
    )
    const earlier = rootNamed(name)
    return earlier ? { unit: earlier, factor: 1 } : add({ ...fresh, name })
  }

  function matchDerived(derived: Unit, root: Target): Target {
    const size = derived.factorToBase * root.factor
    const unit =
      findByName(units, derived.name) ??
      viaSynonym(derived)?.unit ??
      sameStarter(derived)
    if (!unit && !isTaken(derived.name))
      return add({ ...derived, baseUnitId: root.unit.id, factorToBase: size })
    const perRoot = unit && conversionFactor(root.unit.id, unit.id, units)
    // The name means something else here, so the amount goes in its base.
    if (!perRoot) return { unit: root.unit, factor: size }
    const factor = size * perRoot
    return { unit, factor: isSameNumber(factor, 1) ? 1 : factor }
  }

  const matches = new Map<string, UnitMatch>()
  for (const from of theirs) {
    if (from.baseUnitId === null)
      matches.set(from.id, { from, ...matchRoot(from) })
  }
  for (const from of theirs) {
    const root = matches.get(from.baseUnitId ?? "")
    if (root) matches.set(from.id, { from, ...matchDerived(from, root) })
  }
  return { catalog, units: matches }
}
