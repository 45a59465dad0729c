import { siteTable } from "@/database/tables"
import { hostOf, readAddress } from "@/utils/browser/address"
import { siteAt } from "@/utils/recognition/recognise"
import { compareText } from "@/utils/text/names"
import { change, query, refuse, unwrap } from "../common/actions"
import { newId } from "../common/ids"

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

/** Takes the site's name, or the address of any page on it. */
export const addSite = (address: string, autoRecognise = true) =>
  change(async (tx) => {
    const url = unwrap(readAddress(address))
    const listed = siteAt(url, await siteTable.select(tx))
    if (listed) refuse(`${listed.host} is listed already.`)
    const host = hostOf(url).replace(/^www\.(?=.+\.)/, "")
    await siteTable.save(tx, [
      { id: newId(), host, parserKey: "schema-org", autoRecognise },
    ])
  })

export const removeSite = (id: string) =>
  change((tx) => siteTable.remove(tx, [id]))
