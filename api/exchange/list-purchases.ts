// What a received list says was bought on other phones.
import type { Transaction } from "@/database/connection"
import { findEntries, findLastFinishedPlan } from "@/database/plan-repository"
import { listLineTable, planEntryTable } from "@/database/tables"
import type { Item, Share } from "@/types/exchange"
import type { ListLine } from "@/types/plan"
import { linesBoughtElsewhere } from "@/utils/exchange/list-shares"
import { carriedGoods, lessGoods } from "@/utils/list/shares"
import { narrowed } from "@/utils/reminders/follow"
import { idsOf } from "../catalog/catalog-uses"
import { getHousehold } from "../trip/household"
import { rebuild } from "../trip/rebuild"
import { editReminders, followLines } from "../trip/reminder-records"
import { tripIn } from "../trip/trip-state"

async function savePurchases(
  tx: Transaction,
  lines: ListLine[],
  shares: Share[],
  tripIds: string[]
) {
  const told = shares.filter(({ tripId }) => tripIds.includes(tripId))
  const bought = linesBoughtElsewhere(lines, told, getHousehold(tx))
  await listLineTable.save(tx, bought)
  return bought
}

export async function buildWithPurchases(tx: Transaction, shares: Share[]) {
  await rebuild(tx)
  const { plan, lines } = tripIn(tx)
  await savePurchases(tx, [...lines.values()], shares, [
    plan.id,
    ...plan.sharedTrips.map(({ tripId }) => tripId),
  ])
  await followLines(tx)
}

const isOwn = ({ tripId }: { tripId?: string | null }) => !tripId

/** News of the trip that was finished last comes off what it left: carry-overs, then reminders. */
export async function takeOffLatePurchases(tx: Transaction, shares: Share[]) {
  const last = await findLastFinishedPlan(tx)
  if (!last) return
  const { units } = getHousehold(tx).catalog
  const lines = await listLineTable.having(tx, "planId", [last.id])
  const bought = await savePurchases(tx, lines, shares, [last.id])
  const leftBy = (some: ListLine[]) => some.flatMap(carriedGoods).filter(isOwn)
  const boughtIds = new Set(idsOf(bought))
  let gone = lessGoods(
    leftBy(lines.filter(({ id }) => boughtIds.has(id))),
    leftBy(bought),
    units
  )
  if (gone.length === 0) return
  function takeFrom<T extends Item>(goods: T[]) {
    const left = lessGoods(goods, gone, units)
    gone = lessGoods(gone, goods, units)
    return left
  }

  const carried = (await findEntries(tx, tripIn(tx).plan.id))
    .filter((entry) => entry.kind === "good")
    .filter((good) => good.isOneOff && isOwn(good))
  const kept = takeFrom(carried)
  await planEntryTable.remove(tx, idsOf(carried))
  await planEntryTable.save(tx, kept)
  await editReminders(tx, (reminders) =>
    reminders
      .filter(({ lineId }) => !lineId)
      .map((reminder) =>
        narrowed(reminder, (goods) => [
          ...takeFrom(goods.filter(isOwn)),
          ...goods.filter((good) => !isOwn(good)),
        ])
      )
  )
}
