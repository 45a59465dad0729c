import type { InferType } from "yup"
import { productSynonymTable, unitSynonymTable } from "@/database/tables"
import { productSynonymSchema, unitSynonymSchema } from "@/utils/catalog/forms"
import { validate } from "@/utils/validation/fields"
import { change, unwrap } from "../common/actions"
import { newId } from "../common/ids"
import { claimName, productWithId, unitWithId } from "./catalog-checks"

/** Creates a synonym, or changes the one with this id. */
export const saveProductSynonym = (
  typed: InferType<typeof productSynonymSchema>,
  id = newId()
) =>
  change((tx) => {
    const { text, productId } = unwrap(validate(productSynonymSchema, typed))
    claimName("productSynonyms", text, id)
    productWithId(productId, "productId")
    return productSynonymTable.save(tx, [{ id, text, productId }])
  })

/** Creates a synonym, or changes the one with this id. */
export const saveUnitSynonym = (
  typed: InferType<typeof unitSynonymSchema>,
  id = newId()
) =>
  change((tx) => {
    const { text, unitId, factor } = unwrap(validate(unitSynonymSchema, typed))
    claimName("unitSynonyms", text, id)
    unitWithId(unitId, "unitId")
    return unitSynonymTable.save(tx, [{ id, text, unitId, factor }])
  })

export const deleteProductSynonym = (id: string) =>
  change((tx) => productSynonymTable.remove(tx, [id]))

export const deleteUnitSynonym = (id: string) =>
  change((tx) => unitSynonymTable.remove(tx, [id]))
