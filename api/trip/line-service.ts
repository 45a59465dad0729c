// What the user does to lines, in Stock Check, on the list and in the widget.
import { listLineTable, planTable } from "@/database/tables"
import type { ListLine } from "@/types/plan"
import { stepOf } from "@/utils/amounts/units"
import * as rules from "@/utils/list/line"
import { isSameLine } from "@/utils/list/reconcile"
import {
  factorField,
  stockField,
  typedIn,
  validate,
} from "@/utils/validation/fields"
import { change, unwrap } from "../common/actions"
import { dropReminders } from "./reminder-records"
import { getTrip } from "./trip-state"

/** Applies a rule to lines as they now are. Ids that are gone are passed over. */
const editLines = (ids: string[], edit: (line: ListLine) => ListLine) =>
  change(async (tx) => {
    const { plan, lines, reminders } = getTrip()
    const edited: ListLine[] = []
    const settled = new Set<string>()
    for (const old of ids.flatMap((id) => lines.get(id) ?? [])) {
      const line = edit(old)
      if (isSameLine(old, line)) continue
      edited.push(line)
      const isBought = line.status === "ticked" && old.status !== "ticked"
      const isFound = old.status === "unavailable" && line.status === "open"
      if (isBought || isFound) settled.add(line.productId)
    }
    await listLineTable.save(tx, edited)
    if (
      plan.status === "listed" &&
      edited.some((line) => line.status === "ticked")
    ) {
      await planTable.save(tx, [{ ...plan, status: "shopping" }])
    }
    if (reminders.size === 0) return
    for (const other of lines.values()) {
      // Another line of the product may be the one that the reminder is for.
      if (other.status === "unavailable" && !ids.includes(other.id))
        settled.delete(other.productId)
    }
    await dropReminders(tx, settled)
  })

/** Sets and never toggles, so a repeated or stale tap is harmless. */
export const setTicked = (id: string, isTicked: boolean) =>
  editLines([id], isTicked ? rules.tick : rules.untick)

export const setUnavailable = (id: string, isUnavailable: boolean) =>
  editLines([id], (line) => rules.withUnavailable(line, isUnavailable))

export const setDeleted = (id: string, isDeleted: boolean) =>
  editLines([id], (line) => rules.revise(line, { isDeleted }))

export const setCleared = (ids: string[], isCleared: boolean) =>
  editLines(ids, (line) => rules.revise(line, { isCleared }))

export const setAllInStock = (ids: string[], hasAll: boolean) =>
  editLines(ids, (line) =>
    hasAll ? rules.withAllInStock(line) : rules.withStock(line, 0)
  )

export const setStock = (id: string, typed: string | number) =>
  editLines([id], (line) =>
    rules.withStock(
      line,
      unwrap(validate(typedIn(line.unitId, stockField), typed)) ?? 0
    )
  )

export const stepStock = (id: string, direction: 1 | -1) =>
  editLines([id], (line) =>
    rules.withStockStep(line, direction * stepOf(line.unitId))
  )

/** Blank or null goes back to what the plan requires. */
export const setOwnQuantity = (id: string, typed: string | number | null) =>
  editLines([id], (line) =>
    rules.withOwnQuantity(
      line,
      unwrap(validate(typedIn(line.unitId, stockField), typed))
    )
  )

export const setShownAmount = (id: string, typed: string | number) =>
  editLines([id], (line) =>
    rules.withShownAmount(
      line,
      unwrap(validate(typedIn(line.unitId, factorField), typed))
    )
  )
