// A received list's lines become goods of the plan. Each good's id follows from
// its line, so the same list, or a later state of it, never adds a line twice.
import { v5 } from "uuid"
import { findEntries, nextPosition } from "@/database/plan-repository"
import { planEntryTable } from "@/database/tables"
import type { Item, ListFile } from "@/types/exchange"
import type {
  Answers,
  Matches,
  ReceivedLine,
  FileReview,
} from "@/types/file-review"
import { lookupOf } from "@/utils/catalog/lookup"
import { isSameAmount } from "@/utils/exchange/match-catalog"
import { isNeeded } from "@/utils/list/line"
import { lineKey } from "@/utils/list/needs"
import { change, query, unwrap } from "../common/actions"
import { goodEntry } from "../trip/plan-entries"
import { getTrip } from "../trip/trip-state"
import { planCatalog } from "./import-catalog"

/** Call the result once for each line, in order. */
function entryIdsFor(file: ListFile, planId: string) {
  const units = lookupOf(file.units)
  const names = new Map(file.products.map(({ id, name }) => [id, name]))
  const counts = new Map<string, number>()
  return (line: Item) => {
    const key = lineKey(line.productId, line, units)
    const nth = (counts.get(key) ?? 0) + 1
    counts.set(key, nth)
    // With the name, files that merely number their products are not confused.
    const name = names.get(line.productId)
    return v5(JSON.stringify([planId, key, name, nth]), v5.URL)
  }
}

/** The lines to save. */
export async function compareList(file: ListFile, matches: Matches) {
  const { plan, lines: ownLines } = getTrip()
  const entries = unwrap(await query((db) => findEntries(db, plan.id)))
  const goods = new Map(
    entries.flatMap((entry) =>
      entry.kind === "good" ? [[entry.id, entry]] : []
    )
  )
  // Only a file from this very device has its product ids.
  const ownProductIds = new Set(
    [...ownLines.values()].filter(isNeeded).map((line) => line.productId)
  )
  const entryIdOf = entryIdsFor(file, plan.id)
  const lines: ReceivedLine[] = []
  for (const theirs of file.lines) {
    if (ownProductIds.has(theirs.productId)) continue
    const entryId = entryIdOf(theirs)
    const mine = goods.get(entryId)
    if (!mine || !isSameAmount(theirs, mine, matches))
      lines.push({ theirs, mine, entryId })
  }
  return { lines }
}

export const importList = (review: FileReview, answers: Answers) =>
  change(async (tx) => {
    const planId = getTrip().plan.id
    const catalog = planCatalog(review, answers)
    await catalog.save(tx)
    const first = await nextPosition(tx, planId)
    await planEntryTable.save(
      tx,
      review.lines.map(({ theirs, mine, entryId }, at) => ({
        ...goodEntry(catalog.localise(theirs)),
        id: entryId,
        planId,
        position: mine?.position ?? first + at,
      }))
    )
  })
