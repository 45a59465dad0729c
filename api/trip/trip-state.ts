import { createStore } from "zustand/vanilla"
import {
  onCommit,
  type Changes,
  type Reader,
  type Transaction,
} from "@/database/connection"
import { findLiveReminders } from "@/database/plan-repository"
import type { RowChanges } from "@/database/table"
import {
  listLineTable,
  planTable,
  reminderTable,
  storeTable,
} from "@/database/tables"
import type { ListLine, Plan } from "@/types/plan"
import type { Reminder } from "@/types/reminder"
import type { Store } from "@/types/store"

export type Trip = {
  plan: Plan
  lines: ReadonlyMap<string, ListLine>
  stores: ReadonlyMap<string, Store>
  /** Those that are scheduled, due, resting or waiting for the user's answer. */
  reminders: ReadonlyMap<string, Reminder>
}

/**
 * The plan in progress and what its list is drawn from. It changes only after
 * a commit, so whatever a screen shows of it is already saved.
 */
export const tripState = createStore<Trip>(() => ({
  plan: {
    id: "",
    createdAt: 0,
    status: "draft",
    isCombining: null,
    sharedTrips: [],
  },
  lines: new Map(),
  stores: new Map(),
  reminders: new Map(),
}))

export const getTrip = () => tripState.getState()

const byId = <T extends { id: string }>(rows: T[]) =>
  new Map(rows.map((row) => [row.id, row]))

export async function loadTrip(db: Reader, plan: Plan) {
  const [lines, stores, reminders] = await Promise.all([
    listLineTable.having(db, "planId", [plan.id]).then(byId),
    storeTable.select(db).then(byId),
    findLiveReminders(db).then(byId),
  ])
  tripState.setState({ plan, lines, stores, reminders })
}

function patched<T extends { id: string }>(
  rows: ReadonlyMap<string, T>,
  changed: RowChanges<T> | undefined,
  belongs: (row: T) => boolean = () => true
) {
  if (!changed) return rows
  const next = new Map(rows)
  for (const id of changed.removedIds) next.delete(id)
  for (const row of changed.saved) {
    if (belongs(row)) next.set(row.id, row)
    else next.delete(row.id)
  }
  return next
}

function withChanges(trip: Trip, changes: Changes): Trip {
  const savedPlans = planTable.changesIn(changes)?.saved
  const plan = savedPlans?.find(({ status }) => status !== "done") ?? trip.plan
  return {
    plan,
    lines: patched(
      plan.id === trip.plan.id ? trip.lines : new Map<string, ListLine>(),
      listLineTable.changesIn(changes),
      (line) => line.planId === plan.id
    ),
    stores: patched(trip.stores, storeTable.changesIn(changes)),
    reminders: patched(
      trip.reminders,
      reminderTable.changesIn(changes),
      (reminder) =>
        reminder.status !== "cancelled" ||
        reminder.awaitsAnswer ||
        reminder.isResting
    ),
  }
}

/** The trip with what this transaction has written so far. */
export const tripIn = (tx: Transaction) => withChanges(getTrip(), tx.changes)

onCommit((changes) => tripState.setState(withChanges(getTrip(), changes)))
