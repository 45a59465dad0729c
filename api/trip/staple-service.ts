import { findGoodsWithoutAmount } from "@/database/plan-repository"
import { planEntryTable, productTable } from "@/database/tables"
import { productWithId } from "../catalog/catalog-checks"
import { change } from "../common/actions"
import { addGoods } from "./plan-entries"
import { rebuildIfListed } from "./rebuild"
import { getTrip } from "./trip-state"

/** By product id, whether the user always keeps it. Null takes their answer back. */
export const setStaples = (
  answers: [productId: string, isStaple: boolean | null][]
) =>
  change(async (tx) => {
    await productTable.save(
      tx,
      answers.map(([id, isStaple]) => ({ ...productWithId(id), isStaple }))
    )
    await rebuildIfListed(tx)
  })

/** Running low is a good on the plan, so it is bought, shared and carried over like any other. */
export const setRunningLow = (productId: string, isLow: boolean) =>
  change(async (tx) => {
    if (isLow)
      await addGoods(tx, [
        { productId, quantity: null, unitId: null, note: "", isOneOff: true },
      ])
    else {
      const goods = await findGoodsWithoutAmount(tx, getTrip().plan.id)
      await planEntryTable.remove(
        tx,
        goods.filter((good) => good.productId === productId).map(({ id }) => id)
      )
    }
    await rebuildIfListed(tx, productId)
  })
