import type { Transaction } from "@/database/connection"
import { unitSynonymTable, unitTable } from "@/database/tables"
import type { NewUnitWords } from "@/types/recipe-draft"
import { factorField, validate } from "@/utils/validation/fields"
import { unwrap } from "../common/actions"
import { freeName } from "./catalog-checks"
import { catalogIn } from "./catalog-state"

/** Saves the units and unit synonyms that came up while a recipe was entered. */
export async function saveUnitWords(tx: Transaction, words: NewUnitWords) {
  for (const unit of words.units) {
    const name = freeName(catalogIn(tx), "units", unit.name)
    await unitTable.save(tx, [{ ...unit, name }])
  }
  for (const synonym of words.unitSynonyms) {
    const text = freeName(catalogIn(tx), "unitSynonyms", synonym.text)
    const factor = unwrap(validate(factorField, synonym.factor))
    await unitSynonymTable.save(tx, [{ ...synonym, text, factor }])
  }
}
