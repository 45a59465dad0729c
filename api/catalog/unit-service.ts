import type { InferType } from "yup"
import { LIMITS } from "@/constants/limits"
import { findRowsWithUnit } from "@/database/catalog-repository"
import type { Reader, Transaction } from "@/database/connection"
import {
  listLineTable,
  planEntryTable,
  productTable,
  reminderTable,
  unitSynonymTable,
  unitTable,
} from "@/database/tables"
import type { Amount, Unit } from "@/types/catalog"
import type { GoodEntry } from "@/types/plan"
import { formatAmount } from "@/utils/amounts/format"
import { EPSILON, traitsOf } from "@/utils/amounts/units"
import { conversionSchema, unitSchema } from "@/utils/catalog/forms"
import {
  rebasedUnits,
  redefinitionFactor,
  restsOn,
  swapAmount,
  swapEquivalent,
  swapLine,
  takeoverFactor,
  type UnitSwap,
} from "@/utils/catalog/unit-rules"
import { inSeries, someOf } from "@/utils/catalog/wording"
import { validate } from "@/utils/validation/fields"
import { change, query, refuse, unwrap } from "../common/actions"
import { newId } from "../common/ids"
import { rebuildIfListed } from "../trip/rebuild"
import { getTrip } from "../trip/trip-state"
import { claimName, unitWithId } from "./catalog-checks"
import { getCatalog } from "./catalog-state"
import { findUses, findVisibleUses, idsOf, rewriteUses } from "./catalog-uses"

/** A starter unit that is made again gets its id back, and so its steps and plural. */
const idForNew = (name: string) =>
  traitsOf(name) && !getCatalog().units.byId.has(name) ? name : newId()

async function placesUsing(db: Reader, id: string) {
  const named = (rows: { name: string }[], noun: string) =>
    rows.length > 0 ? [someOf(rows, noun)] : []
  return [
    ...(await findVisibleUses(db, "unitId", id)),
    ...named(await productsUsing(db, id), "product"),
    ...named(await unitTable.having(db, "baseUnitId", [id]), "unit"),
  ]
}

const productsUsing = (db: Reader, id: string) =>
  findRowsWithUnit(db, productTable, id, "defaultUnitId")

/** Such as "the plan". */
export const findUnitUses = (id: string) => query((db) => placesUsing(db, id))

/** Rewrites every saved amount in a unit, so that it keeps its worth. */
async function swapEverywhere(tx: Transaction, swap: UnitSwap, target: Unit) {
  const { units } = getCatalog()
  const uses = await findUses(tx, "unitId", swap.fromId)
  const planned = uses.goods.filter(
    ({ planId }) => planId === getTrip().plan.id
  )
  checkRange(
    [...uses.ingredients, ...planned].filter(
      ({ unitId }) => unitId === swap.fromId
    ),
    swap.factor,
    target
  )
  await rewriteUses(tx, uses, {
    row: (row) => {
      const next = swapAmount(row, swap, units)
      if (!("heldQty" in row) || !row.heldQty) return next
      return {
        ...next,
        heldQty: swapAmount({ ...row, quantity: row.heldQty }, swap, units)
          .quantity,
      }
    },
    line: (line) => swapLine(line, swap, units),
  })
  await productTable.save(
    tx,
    (await productsUsing(tx, swap.fromId)).map((product) => ({
      ...product,
      defaultUnitId:
        product.defaultUnitId === swap.fromId
          ? swap.toId
          : product.defaultUnitId,
      equivalents: product.equivalents.flatMap(
        (one) => swapEquivalent(one, swap, units) ?? []
      ),
    }))
  )
}

/** Creates a unit, or changes the one with this id. `keeping` is what a new factor leaves of saved amounts. */
export const saveUnit = (
  typed: InferType<typeof unitSchema>,
  id?: string,
  keeping: "worth" | "number" = "worth"
) =>
  change(async (tx) => {
    const fields = unwrap(validate(unitSchema, typed))
    const unit = {
      ...fields,
      id: id ? unitWithId(id).id : idForNew(fields.name),
    }
    claimName("units", unit.name, id)
    if (unit.baseUnitId) {
      const base = unitWithId(unit.baseUnitId, "baseUnitId")
      if (restsOn(base.id, unit.id, getCatalog().units))
        refuse(
          `That would define ${unit.name} by itself. Choose a unit other than ${base.name}.`,
          "baseUnitId"
        )
    }
    const factor = id
      ? redefinitionFactor(unitWithId(id), unit, getCatalog().units)
      : 1
    const places = factor === null ? await placesUsing(tx, unit.id) : []
    if (places.length > 0)
      refuse(
        `“${unit.name}” is used by ${inSeries(places)}, so it can't become another kind of measure: those amounts would change. Add a new unit, or give the product an equivalent.`,
        "baseUnitId"
      )
    if (factor && factor !== 1 && keeping === "worth") {
      await swapEverywhere(tx, { fromId: unit.id, toId: unit.id, factor }, unit)
      const children = await unitTable.having(tx, "baseUnitId", [unit.id])
      await unitTable.save(
        tx,
        children.map((child) => ({
          ...child,
          factorToBase: child.factorToBase * factor,
        }))
      )
    }
    await unitTable.save(tx, [unit])
    if (id) await rebuildIfListed(tx)
    return unit
  })

async function unusedUnit(db: Reader, id: string) {
  const unit = unitWithId(id)
  const places = await placesUsing(db, id)
  if (places.length > 0)
    refuse(`“${unit.name}” is used by ${inSeries(places)}.`)
  return unit
}

/** Fails, saying where, if the unit is in use. */
export const checkUnitIsUnused = (id: string) =>
  query((db) => unusedUnit(db, id))

/** "Repeat last plan" must not make 2 tomatoes of 2 cans. */
const withAmountAsNote = (good: GoodEntry) => ({
  ...good,
  quantity: null,
  unitId: null,
  size: null,
  note: [formatAmount(good, getCatalog().units), good.note]
    .filter(Boolean)
    .join(", "),
})

/** Its synonyms go with it. Finished plans fall back on its base unit, if any. */
export const deleteUnit = (id: string) =>
  change(async (tx) => {
    const { baseUnitId: toId, factorToBase: factor } = await unusedUnit(tx, id)
    const swap = { fromId: id, toId, factor }
    const { units } = getCatalog()
    const { goods, lines, reminders } = await findUses(tx, "unitId", id)
    await planEntryTable.save(
      tx,
      goods.map((good) =>
        toId || good.unitId !== id
          ? swapAmount(good, swap, units)
          : withAmountAsNote(good)
      )
    )
    // A finished line only tells whether its product was bought or in stock. A
    // hidden one on this list may come back, and its stock must not become a count.
    await listLineTable.save(
      tx,
      lines.map((line) => swapLine(line, swap, units))
    )
    if (!toId) {
      const hidden = idsOf(lines).filter((one) => getTrip().lines.has(one))
      await listLineTable.remove(tx, hidden)
    }
    await reminderTable.remove(tx, idsOf(reminders))
    const synonyms = await unitSynonymTable.having(tx, "unitId", [id])
    await unitSynonymTable.remove(tx, idsOf(synonyms))
    await unitTable.remove(tx, [id])
  })

function checkRange(amounts: Amount[], factor: number, target: Unit) {
  for (const { quantity } of amounts) {
    if (quantity === null) continue
    const converted = quantity * factor
    if (converted > LIMITS.quantity || converted < EPSILON * 10)
      refuse(
        `Some amounts would be too ${factor > 1 ? "large" : "small"} in ${target.name}. Choose a unit closer in size.`,
        "unitId"
      )
  }
}

/** One of the unit is `typedFactor` of the target, to which every amount converts. */
export const turnUnitIntoSynonym = (
  id: string,
  targetUnitId: string,
  typedFactor: number
) =>
  change(async (tx) => {
    const typed = unwrap(
      validate(conversionSchema, {
        unitId: targetUnitId,
        factor: typedFactor,
      })
    )
    const { units } = getCatalog()
    const unit = unitWithId(id)
    const target = unitWithId(typed.unitId, "unitId")
    const factor = unwrap(takeoverFactor(unit, target, typed.factor, units))
    claimName("unitSynonyms", unit.name, id)
    await swapEverywhere(tx, { fromId: id, toId: target.id, factor }, target)
    const synonyms = await unitSynonymTable.having(tx, "unitId", [id])
    await unitSynonymTable.save(
      tx,
      [...synonyms, { id: newId(), text: unit.name, factor: 1 }].map((one) => ({
        ...one,
        unitId: target.id,
        factor: one.factor * factor,
      }))
    )
    await unitTable.save(tx, rebasedUnits(unit, target, factor, units))
    await unitTable.remove(tx, [id])
    await rebuildIfListed(tx)
  })
