import { STARTER_SITES } from "@/constants/starter-sites"
import { IMPERIAL_PINT } from "@/constants/starter-units"
import type { Transaction } from "@/database/connection"
import {
  categoryTable,
  siteTable,
  unitSynonymTable,
  unitTable,
} from "@/database/tables"
import type { Unit } from "@/types/catalog"
import { rowsOf } from "@/utils/catalog/lookup"
import { starterCatalog } from "@/utils/catalog/starter-catalog"
import { regionCode } from "../device/region"

const inRegion = (unit: Unit) =>
  unit.id === "pint" && IMPERIAL_PINT.regions.includes(regionCode())
    ? { ...unit, factorToBase: IMPERIAL_PINT.ml }
    : unit

export async function saveStarterData(tx: Transaction) {
  const { categories, units, unitSynonyms } = starterCatalog(Date.now())
  await categoryTable.save(tx, rowsOf(categories))
  await unitTable.save(tx, rowsOf(units).map(inRegion))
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
