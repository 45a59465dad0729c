import { STARTER_SITES } from "@/constants/starter-sites"
import type { Transaction } from "@/database/connection"
import {
  categoryTable,
  siteTable,
  unitSynonymTable,
  unitTable,
} from "@/database/tables"
import { rowsOf } from "@/utils/catalog/lookup"
import { starterCatalog } from "@/utils/catalog/starter-catalog"

export async function saveStarterData(tx: Transaction) {
  const { categories, units, unitSynonyms } = starterCatalog(Date.now())
  await categoryTable.save(tx, rowsOf(categories))
  await unitTable.save(tx, rowsOf(units))
  await unitSynonymTable.save(tx, rowsOf(unitSynonyms))
  await siteTable.save(
    tx,
    STARTER_SITES.map(({ host, parserKey }) => ({
      id: host,
      host,
      parserKey,
      autoRecognise: true,
    }))
  )
}
