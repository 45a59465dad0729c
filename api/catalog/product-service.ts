import type { InferType } from "yup"
import type { Transaction } from "@/database/connection"
import {
  listLineTable,
  planEntryTable,
  productSynonymTable,
  productTable,
  reminderTable,
} from "@/database/tables"
import type { Equivalent } from "@/types/catalog"
import { converterOf } from "@/utils/amounts/converter"
import { equivalentSchema, productSchema } from "@/utils/catalog/forms"
import { validate } from "@/utils/validation/fields"
import { change, query, refuse, unwrap } from "../common/actions"
import { newId } from "../common/ids"
import { rebuildIfListed } from "../trip/rebuild"
import { undoableChange } from "../trip/undoable"
import {
  categoryWithId,
  claimName,
  productWithId,
  unitWithId,
} from "./catalog-checks"
import { getCatalog } from "./catalog-state"
import { findUses, findVisibleUses, idsOf, rewriteUses } from "./catalog-uses"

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
    await productTable.save(tx, [product])
    await rebuildIfListed(tx, product.id)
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
async function handOver(tx: Transaction, id: string, heirId: string) {
  if (productWithId(id) === productWithId(heirId))
    refuse("Choose a different product as the replacement.")
  const moved = <T>(row: T) => ({ ...row, productId: heirId })
  await rewriteUses(tx, await findUses(tx, "productId", id), {
    row: moved,
    line: moved,
  })
  const synonyms = await productSynonymTable.having(tx, "productId", [id])
  await productSynonymTable.save(tx, synonyms.map(moved))
  await productTable.remove(tx, [id])
}

export const replaceProduct = (id: string, replacementId: string) =>
  change(async (tx) => {
    await handOver(tx, id, replacementId)
    await rebuildIfListed(tx, replacementId)
  })

/** In each group the first product stays, and the others' names become its synonyms. */
export const mergeProducts = (groups: string[][]) =>
  undoableChange(async (tx) => {
    for (const ids of groups) {
      const all = ids.map((id) => productWithId(id))
      const [kept, ...doubles] = all
      if (!kept) continue
      for (const { id } of doubles) await handOver(tx, id, kept.id)
      await productSynonymTable.save(
        tx,
        doubles.map(({ name }) => ({
          id: newId(),
          text: name,
          productId: kept.id,
        }))
      )
      await productTable.save(tx, [
        {
          ...kept,
          equivalents: withoutRepeats(
            all.flatMap(({ equivalents }) => equivalents)
          ),
          isStaple:
            all.find(({ isStaple }) => isStaple !== null)?.isStaple ?? null,
        },
      ])
    }
    await rebuildIfListed(tx)
  })

const withoutRepeats = (equivalents: Equivalent[]) =>
  equivalents.filter(
    (one, at) =>
      equivalents.findIndex(({ unitId }) => unitId === one.unitId) === at
  )

const editEquivalents = (
  productId: string,
  edit: (old: Equivalent[]) => Equivalent[]
) =>
  change(async (tx) => {
    const product = productWithId(productId)
    await productTable.save(tx, [
      { ...product, equivalents: edit(product.equivalents) },
    ])
    await rebuildIfListed(tx, productId)
  })

/** It comes first, so it wins over any that it contradicts. */
export const saveEquivalent = (productId: string, typed: Equivalent) =>
  editEquivalents(productId, (old) => {
    const equivalent = unwrap(validate(equivalentSchema, typed))
    const { unitId, inUnitId } = equivalent
    for (const id of [unitId, inUnitId]) if (id) unitWithId(id)
    if (converterOf(getCatalog().units).factor(unitId, inUnitId))
      refuse(
        "These two convert already. Choose another kind of unit, such as a weight for a count.",
        "inUnitId"
      )
    return withoutRepeats([equivalent, ...old])
  })

export const removeEquivalent = (productId: string, unitId: string | null) =>
  editEquivalents(productId, (old) =>
    old.filter((one) => one.unitId !== unitId)
  )
