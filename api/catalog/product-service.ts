import type { InferType } from "yup"
import {
  listLineTable,
  planEntryTable,
  productSynonymTable,
  productTable,
  reminderTable,
} from "@/database/tables"
import { productSchema } from "@/utils/catalog/forms"
import { validate } from "@/utils/validation/fields"
import { change, query, refuse, unwrap } from "../common/actions"
import { newId } from "../common/ids"
import {
  categoryWithId,
  claimName,
  productWithId,
  unitWithId,
} from "./catalog-checks"
import {
  findUses,
  findVisibleUses,
  idsOf,
  keepingListWhole,
  rewriteUses,
} from "./catalog-uses"

/** Creates a product, or changes the one with this id. */
export const saveProduct = (
  typed: InferType<typeof productSchema>,
  id?: string
) =>
  change(async (tx) => {
    const fields = unwrap(validate(productSchema, typed))
    const old = id === undefined ? undefined : productWithId(id)
    claimName("products", fields.name, id)
    categoryWithId(fields.categoryId, "categoryId")
    if (fields.defaultUnitId) unitWithId(fields.defaultUnitId, "defaultUnitId")
    const product = {
      equivalents: [],
      isStaple: null,
      ...old,
      ...fields,
      id: id ?? newId(),
    }
    const save = () => productTable.save(tx, [product])
    const changesUnit = old && old.defaultUnitId !== product.defaultUnitId
    await (changesUnit ? keepingListWhole(tx, save) : save())
    return product
  })

export const moveProduct = (productId: string, categoryId: string) =>
  change((tx) =>
    productTable.save(tx, [
      {
        ...productWithId(productId),
        categoryId: categoryWithId(categoryId).id,
      },
    ])
  )

/** The places that need a replacement before the product can go. */
export const findProductUses = (id: string) =>
  query((db) => findVisibleUses(db, "productId", id))

/** For a product that is not in use. Its synonyms and its history go with it. */
export const deleteProduct = (id: string) =>
  change(async (tx) => {
    const { name } = productWithId(id)
    if ((await findVisibleUses(tx, "productId", id)).length > 0)
      refuse(`“${name}” is in use. Choose a product to replace it.`)
    const { goods, lines, reminders } = await findUses(tx, "productId", id)
    const synonyms = await productSynonymTable.having(tx, "productId", [id])
    await planEntryTable.remove(tx, idsOf(goods))
    await listLineTable.remove(tx, idsOf(lines))
    await reminderTable.remove(tx, idsOf(reminders))
    await productSynonymTable.remove(tx, idsOf(synonyms))
    await productTable.remove(tx, [id])
  })

/** Deletes a product after handing all that points at it to another. */
export const replaceProduct = (id: string, replacementId: string) =>
  change((tx) =>
    keepingListWhole(tx, async () => {
      if (productWithId(id) === productWithId(replacementId))
        refuse("Choose a different product as the replacement.")
      const moved = <T>(row: T) => ({ ...row, productId: replacementId })
      const uses = await findUses(tx, "productId", id)
      await rewriteUses(tx, uses, { row: moved, line: moved })
      const synonyms = await productSynonymTable.having(tx, "productId", [id])
      await productSynonymTable.save(tx, synonyms.map(moved))
      await productTable.remove(tx, [id])
    })
  )
