import { findLinesBoughtFor, findPhoneId } from "@/database/exchange-repository"
import type { ListFile } from "@/types/exchange"
import { packLine, packPurchases } from "@/utils/exchange/list-shares"
import { fileNameFor, MARKER, packCatalog } from "@/utils/exchange/pack"
import { LIST_TITLE, listSections } from "@/utils/share/list-sections"
import { getCatalog } from "../catalog/catalog-state"
import { change, query, refuse, unwrap } from "../common/actions"
import { getRemainingShelves } from "../trip/list-service"
import { rebuild } from "../trip/rebuild"
import { getTrip } from "../trip/trip-state"

/** What leaves the phone is the plan's current needs, even if "Update list" was showing. */
async function catchUpWithPlan() {
  if (getTrip().plan.status === "draft")
    refuse("There is no list yet. Build one from your plan.")
  unwrap(await change((tx) => rebuild(tx)))
}

export async function remainingSections() {
  await catchUpWithPlan()
  const sections = listSections(getRemainingShelves(), getCatalog())
  return sections.length > 0
    ? sections
    : refuse("There is nothing left to buy.")
}

export async function exportList() {
  await catchUpWithPlan()
  const { plan, lines: ownLines } = getTrip()
  const others = plan.sharedTrips.map(({ joinedPlanId, ...trip }) => trip)
  const otherIds = others.map(({ tripId }) => tripId)
  const [phoneId, finished] = unwrap(
    await query((db) =>
      Promise.all([findPhoneId(db), findLinesBoughtFor(db, otherIds)])
    )
  )
  const lines = [
    ...[...ownLines.values()].flatMap(packLine),
    ...finished.flatMap((line) => packPurchases(line, otherIds)),
  ]
  const file: ListFile = {
    ...MARKER,
    kind: "list",
    ...packCatalog(lines, getCatalog()),
    trips: [{ phoneId, tripId: plan.id, sentAt: Date.now() }, ...others],
    lines,
  }
  return { name: fileNameFor(LIST_TITLE), json: JSON.stringify(file) }
}
