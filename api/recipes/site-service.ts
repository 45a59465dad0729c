import { siteTable } from "@/database/tables"
import { compareText } from "@/utils/text/names"
import { change, query, refuse } from "../common/actions"

export const loadSites = () =>
  query(async (db) =>
    (await siteTable.select(db)).sort((a, b) => compareText(a.host, b.host))
  )

export const setAutoRecognise = (id: string, autoRecognise: boolean) =>
  change(async (tx) => {
    const site =
      (await siteTable.get(tx, id)) ??
      refuse("That site is no longer supported.")
    await siteTable.save(tx, [{ ...site, autoRecognise }])
  })
