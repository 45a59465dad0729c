// What the user does to lines, in Stock Check, on the list and in the widget.
import { listLineTable, planTable, reminderTable } from "@/database/tables"
import type { ListLine } from "@/types/plan"
import { stepOf } from "@/utils/amounts/units"
import { isAlike } from "@/utils/is-alike"
import * as rules from "@/utils/list/line"
import * as own from "@/utils/list/own-amounts"
import { readTypedAmount } from "@/utils/list/typed-amount"
import { ended } from "@/utils/reminders/follow"
import { findReminder } from "@/utils/reminders/match"
import { getCatalog } from "../catalog/catalog-state"
import { change, refuse, unwrap } from "../common/actions"
import { getHousehold } from "./household"
import { followLines } from "./reminder-records"
import { getTrip } from "./trip-state"

/** Applies a rule to lines as they now are. Ids that are gone are passed over. */
const editLines = (ids: string[], edit: (line: ListLine) => ListLine) =>
  change(async (tx) => {
    const { plan, lines, reminders } = getTrip()
    const edited = ids
      .flatMap((id) => lines.get(id) ?? [])
      .map(edit)
      .filter((line) => !isAlike(line, lines.get(line.id)))
    await listLineTable.save(tx, edited)
    if (
      plan.status === "listed" &&
      edited.some((line) => line.status === "ticked")
    )
      await planTable.save(tx, [{ ...plan, status: "shopping" }])
    const found = edited.filter(
      ({ id, isUnavailable }) => !isUnavailable && lines.get(id)?.isUnavailable
    )
    await reminderTable.save(
      tx,
      found.flatMap(({ id }) => findReminder(reminders, id) ?? []).map(ended)
    )
    await followLines(tx)
  })

/** Sets and never toggles, so a repeated or stale tap is harmless. */
export const setTicked = (id: string, isTicked: boolean) =>
  editLines([id], isTicked ? rules.tick : rules.untick)

export const setUnavailable = (id: string, isUnavailable: boolean) =>
  editLines([id], (line) => rules.withUnavailable(line, isUnavailable))

export const setDeleted = (id: string, isDeleted: boolean) =>
  editLines([id], (line) => rules.withDeleted(line, isDeleted))

export const setCleared = (ids: string[], isCleared: boolean) =>
  editLines(ids, (line) => rules.revise(line, { isCleared }))

export const setAllInStock = (id: string, hasAll: boolean) =>
  editLines([id], (line) => own.withAllInStock(line, hasAll))

export const stepStock = (id: string, direction: 1 | -1) =>
  editLines([id], (line) => {
    const { unitId, worth } = own.needField(line, getCatalog().units)
    return own.withStockStep(line, direction * stepOf(unitId) * worth)
  })

function read(text: string, line: ListLine, fieldOf: typeof own.needField) {
  const field = fieldOf(line, getCatalog().units)
  return unwrap(readTypedAmount(text, line, field, getHousehold()))
}

export const setStock = (id: string, text: string) =>
  editLines([id], (line) => {
    const [, quantity] = read(text.trim() || "0", line, own.needField)
    return rules.hasAmount(line)
      ? own.withStock(line, quantity)
      : own.withAllInStock(line, quantity > 0)
  })

/** Blank goes back to what the plan requires. */
export const setOwnQuantity = (id: string, text: string) =>
  editLines([id], (old) => {
    if (!text.trim()) return own.withOwnQuantity(old, null)
    const [line, quantity] = read(text, old, own.needField)
    return quantity > 0 || rules.hasAmount(old)
      ? own.withOwnQuantity(line, quantity)
      : rules.withDeleted(old, true)
  })

export const setShownAmount = (id: string, text: string) =>
  editLines([id], (old) => {
    const [line, quantity] = read(text, old, own.listField)
    return quantity > 0
      ? own.withShownAmount(line, quantity)
      : refuse("Enter an amount above 0.")
  })
