import type { Transaction } from "@/database/connection"
import { unitSynonymTable, unitTable } from "@/database/tables"
import type { NewUnitWords } from "@/types/recipe-draft"
import { clashInCatalog } from "@/utils/catalog/name-rules"
import { factorField, nameField, validate } from "@/utils/validation/fields"
import { catalogIn } from "./catalog-state"
import { refuse, unwrap } from "./common/actions"

/** Saves the units and unit synonyms that came up while a recipe was entered. */
export async function saveUnitWords(tx: Transaction, words: NewUnitWords) {
  function freeName(kind: keyof NewUnitWords, typed: string) {
    const name = unwrap(validate(nameField, typed))
    const clash = clashInCatalog(catalogIn(tx), kind, name)
    return clash ? refuse(clash) : name
  }
  for (const unit of words.units) {
    await unitTable.save(tx, [{ ...unit, name: freeName("units", unit.name) }])
  }
  for (const synonym of words.unitSynonyms) {
    const text = freeName("unitSynonyms", synonym.text)
    const factor = unwrap(validate(factorField, synonym.factor))
    await unitSynonymTable.save(tx, [{ ...synonym, text, factor }])
  }
}
