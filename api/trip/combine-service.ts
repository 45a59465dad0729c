import { planTable } from "@/database/tables"
import { combineExample } from "@/utils/list/combine-example"
import { change } from "../common/actions"
import { getHousehold } from "./household"
import { rebuildIfListed } from "./rebuild"
import { getTrip } from "./trip-state"

export const setCombining = (isCombining: boolean) =>
  change(async (tx) => {
    await planTable.save(tx, [{ ...getTrip().plan, isCombining }])
    await rebuildIfListed(tx)
  })

/** What Combine would do to this list, unless it would not help or the user has answered. */
export function findCombineExample() {
  const { plan, lines } = getTrip()
  if (plan.isCombining !== null) return undefined
  return combineExample([...lines.values()], {
    ...getHousehold(),
    isCombining: true,
  })
}
