import {
  onCommit,
  read,
  type Changes,
  type Transaction,
} from "@/database/connection"
import { planTable } from "@/database/tables"
import { change, refuse } from "../common/actions"
import { getTrip, loadTrip } from "./trip-state"

const TOO_LATE = "That has been changed since, so it can't be undone."

/** The rows of the change that can still be undone. */
let undoable: Changes | undefined

onCommit((changes) => {
  if (!undoable || changes === undoable) return
  const overlaps = [...changes].some(([table, rows]) =>
    [...rows.keys()].some((id) => undoable?.get(table)?.has(id))
  )
  // New rows may point at products and units that undoing would remove.
  const buildsOn = changes.has("planEntries") || changes.has("ingredients")
  const isNewList = planTable
    .changesIn(changes)
    ?.saved.some(({ status }) => status !== "shopping")
  if (overlaps || buildsOn || isNewList) undoable = undefined
})

/** Like `change`, and gives an action that puts every row back as it was. */
export const undoableChange = <T>(work: (tx: Transaction) => Promise<T>) =>
  change(async (tx) => {
    const steps = (tx.undoSteps = [] as NonNullable<Transaction["undoSteps"]>)
    const value = await work(tx)
    undoable = tx.changes
    async function undo() {
      const result = await change(async (later) => {
        if (undoable !== tx.changes) refuse(TOO_LATE)
        for (const step of steps) await step(later)
      })
      // A trip that was finished is in progress again, with lines that no write named.
      if (result.ok) await read((db) => loadTrip(db, getTrip().plan))
      return result
    }
    return { value, undo }
  })
