// A received list's shares become goods of the plan, each marked with its trip.
import { v5 } from "uuid"
import type { Reader, Transaction } from "@/database/connection"
import { findLinesBoughtFor } from "@/database/exchange-repository"
import { findEntries, nextPosition } from "@/database/plan-repository"
import { planEntryTable, planTable } from "@/database/tables"
import type { Item, ListFile, Share } from "@/types/exchange"
import type { Answers, FileReview, ListNews } from "@/types/file-review"
import type { Plan, SharedTrip } from "@/types/plan"
import { rootOf } from "@/utils/amounts/units"
import { lookupOf } from "@/utils/catalog/lookup"
import { lessEarlierPurchases } from "@/utils/exchange/list-shares"
import { isAlike } from "@/utils/is-alike"
import { isNeeded } from "@/utils/list/line"
import { narrowed } from "@/utils/reminders/follow"
import { idsOf } from "../catalog/catalog-uses"
import { refuse } from "../common/actions"
import { getHousehold } from "../trip/household"
import { finishTrip, unheldLineIds } from "../trip/list-service"
import { appendEntries, oneOffEntry } from "../trip/plan-entries"
import { editReminders } from "../trip/reminder-records"
import { getTrip, tripIn } from "../trip/trip-state"
import { undoableChange } from "../trip/undoable"
import { planCatalog } from "./import-catalog"
import { buildWithPurchases, takeOffLatePurchases } from "./list-purchases"

const tripIdsOf = (trips: SharedTrip[]) => trips.map(({ tripId }) => tripId)

const lastOfPhone = (plan: Plan, trip: SharedTrip) =>
  plan.sharedTrips.find(({ phoneId }) => phoneId === trip.phoneId)

export async function compareList(
  db: Reader,
  file: ListFile
): Promise<ListNews> {
  const { plan, lines } = getTrip()
  const [sender] = file.trips
  if (!sender) {
    // Only a version 1 file from this very phone has its product ids.
    const ownIds = new Set(
      [...lines.values()].filter(isNeeded).map((line) => line.productId)
    )
    return {
      plan,
      trips: [],
      shares: file.lines.filter(({ productId }) => !ownIds.has(productId)),
      isNewTrip: false,
    }
  }
  const ownIds = idsOf(await planTable.having(db, "id", tripIdsOf(file.trips)))
  if (ownIds.includes(sender.tripId))
    refuse("This list was sent from this phone")
  const last = lastOfPhone(plan, sender)
  if (last && sender.sentAt < last.sentAt)
    refuse("You already have a newer list from the same phone")
  const trips = file.trips.filter(
    (trip) =>
      trip === sender ||
      (!ownIds.includes(trip.tripId) &&
        trip.sentAt > (lastOfPhone(plan, trip)?.sentAt ?? -1))
  )
  return {
    plan,
    trips,
    shares: file.lines.filter(({ tripId }) =>
      tripIdsOf(trips).includes(tripId)
    ),
    isNewTrip: last?.joinedPlanId === plan.id && last.tripId !== sender.tripId,
  }
}

/** Version 1 names no trips. A good's id follows from its line, so a later file replaces it. */
async function saveVersion1Lines(
  tx: Transaction,
  file: ListFile,
  { plan, shares }: ListNews,
  localise: (item: Item) => Item
) {
  const units = lookupOf(file.units)
  const products = lookupOf(file.products)
  const counts = new Map<string, number>()
  const first = await nextPosition(tx, plan.id)
  const entries = shares.map((line, at) => {
    const family =
      line.quantity === null
        ? ""
        : `|${rootOf(line.unitId, units).rootId ?? ""}`
    const key = line.productId + family
    const nth = (counts.get(key) ?? 0) + 1
    counts.set(key, nth)
    const id = v5(
      JSON.stringify([
        plan.id,
        key,
        products.byId.get(line.productId)?.name,
        nth,
      ]),
      v5.URL
    )
    return {
      ...oneOffEntry(localise(line)),
      id,
      planId: plan.id,
      position: first + at,
    }
  })
  await planEntryTable.save(tx, entries)
}

/** Each phone's latest shares take the place of all that it sent before. */
async function replaceShares(
  tx: Transaction,
  trips: SharedTrip[],
  shares: Share[]
) {
  const { plan } = tripIn(tx)
  const outdated = trips.flatMap((trip) => lastOfPhone(plan, trip) ?? [])
  const isOutdated = ({ tripId }: { tripId?: string | null }) =>
    outdated.some((trip) => trip.tripId === tripId)
  const entries = await findEntries(tx, plan.id)
  await planEntryTable.remove(tx, idsOf(entries.filter(isOutdated)))
  await editReminders(tx, (reminders) =>
    reminders
      .filter(({ lineId, heldFor }) => !lineId && heldFor.some(isOutdated))
      .map((reminder) =>
        narrowed(reminder, (goods) => goods.filter((good) => !isOutdated(good)))
      )
  )
  await appendEntries(
    tx,
    plan.id,
    shares
      .filter(({ tripId }) => tripIdsOf(trips).includes(tripId))
      .map(({ bought, ...good }) => oneOffEntry(good))
  )
  const latest = trips.map((trip) => ({
    joinedPlanId: plan.id,
    ...outdated.find(({ tripId }) => tripId === trip.tripId),
    ...trip,
  }))
  const sharedTrips = [
    ...plan.sharedTrips.filter((trip) => !outdated.includes(trip)),
    ...latest,
  ]
  await planTable.save(tx, [{ ...plan, sharedTrips }])
}

/** Gives how many shares an earlier trip of this phone had bought already. */
export const importList = (
  file: ListFile,
  news: ListNews,
  review: FileReview,
  answers: Answers
) =>
  undoableChange(async (tx) => {
    const { plan } = getTrip()
    if (
      plan.id !== news.plan.id ||
      !isAlike(plan.sharedTrips, news.plan.sharedTrips)
    )
      refuse("Your list has changed meanwhile. Open the file again.")
    const catalog = planCatalog(review, answers)
    await catalog.save(tx)
    const received = file.lines.map((share): Share => {
      const item = catalog.localise(share)
      return {
        ...item,
        tripId: share.tripId,
        bought: (share.bought * (item.quantity ?? 1)) / (share.quantity ?? 1),
      }
    })
    await takeOffLatePurchases(tx, received)
    if (news.isNewTrip && !answers.keepsTrip) {
      await buildWithPurchases(tx, received)
      await finishTrip(tx, unheldLineIds(tripIn(tx)))
    }
    const finished = await findLinesBoughtFor(tx, tripIdsOf(file.trips))
    const shares = lessEarlierPurchases(received, finished, getHousehold(tx))
    if (file.trips.length === 0)
      await saveVersion1Lines(tx, file, news, catalog.localise)
    else await replaceShares(tx, news.trips, shares)
    await buildWithPurchases(tx, shares)
    return received.length - shares.length
  })
