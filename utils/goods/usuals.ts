import type { GoodEntry } from "@/types/plan"
import { groupBy } from "@/utils/group-by"

/** A product, by its `id`, with what was typed for it on the last trip that had it. */
export type Usual = { id: string; entries: GoodEntry[] }

const WEEKS_REMEMBERED = 5
const WEEKS_FOR_A_ONE_TIME_GOOD = 2

/** Few goods, also by the measure of this user's largest trip. */
const isTopUp = (goods: number, largest: number) =>
  goods < Math.min(5, largest / 3)

/** A week is a full trip and the top-ups after it, so a dash for milk makes nothing fade. */
function inWeeks(goods: GoodEntry[]) {
  const trips = [...groupBy(goods, (good) => good.planId).values()]
  const largest = Math.max(...trips.map((trip) => trip.length))
  const weeks: GoodEntry[][] = []
  let topUps: GoodEntry[] = []
  for (const trip of trips) {
    if (isTopUp(trip.length, largest)) topUps.push(...trip)
    else {
      // The full trip comes first, since its amounts are those of a week.
      weeks.push([...trip, ...topUps])
      topUps = []
    }
  }
  return weeks
}

/**
 * Sorts the goods of past trips, given latest first, into `usuals`, which came
 * back in another week, and `lately`, which have not yet. After only one week
 * there is no telling, so all are usuals.
 */
export function findUsuals(goods: GoodEntry[]) {
  const weeks = inWeeks(goods).slice(0, WEEKS_REMEMBERED)
  const ageOf = new Map(
    weeks.flatMap((week, age) => week.map(({ planId }) => [planId, age]))
  )
  const found = { usuals: [] as Usual[], lately: [] as Usual[] }
  for (const [id, all] of groupBy(weeks.flat(), (good) => good.productId)) {
    const ages = new Set(all.map(({ planId }) => ageOf.get(planId) ?? 0))
    const entries = all.filter(({ planId }) => planId === all[0]?.planId)
    if (ages.size > 1 || weeks.length === 1) found.usuals.push({ id, entries })
    else if (Math.min(...ages) < WEEKS_FOR_A_ONE_TIME_GOOD)
      found.lately.push({ id, entries })
  }
  return found
}
