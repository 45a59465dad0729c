import type { Reader } from "@/database/connection"
import { categoryTable, productTable, storeTable } from "@/database/tables"
import { rowsOf } from "@/utils/catalog/lookup"
import { clashAmong } from "@/utils/catalog/name-rules"
import { someOf } from "@/utils/catalog/wording"
import { nameField, validate } from "@/utils/validation/fields"
import { change, query, refuse, unwrap } from "../common/actions"
import { newId } from "../common/ids"
import { getTrip } from "../trip/trip-state"
import { categoryWithId } from "./catalog-checks"
import { getCatalog } from "./catalog-state"

/** Creates a category, or renames the one with this id. */
export const saveCategory = (typed: string, id?: string) =>
  change(async (tx) => {
    const name = unwrap(validate(nameField, typed, "name"))
    const clash = clashAmong(rowsOf(getCatalog().categories), name, id)
    if (clash) refuse(clash, "name")
    const category = id
      ? { ...categoryWithId(id), name }
      : { id: newId(), name, createdAt: Date.now() }
    await categoryTable.save(tx, [category])
    return category
  })

async function refuseIfUsed(db: Reader, id: string) {
  const { name } = categoryWithId(id)
  const products = await productTable.having(db, "categoryId", [id])
  if (products.length > 0)
    refuse(
      `“${name}” holds ${someOf(products, "product")}. Only an empty category can be deleted.`
    )
}

/** Fails, naming its products, if the category has any. */
export const checkCategoryIsEmpty = (id: string) =>
  query((db) => refuseIfUsed(db, id))

export const deleteCategory = (id: string) =>
  change(async (tx) => {
    await refuseIfUsed(tx, id)
    await storeTable.save(
      tx,
      [...getTrip().stores.values()].map((store) => ({
        ...store,
        categoryOrder: store.categoryOrder.filter((other) => other !== id),
      }))
    )
    await categoryTable.remove(tx, [id])
  })
