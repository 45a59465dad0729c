import { useEffect, useState } from "react"
import { getCatalog } from "@/api/catalog/catalog-state"
import { saveSettings } from "@/api/common/settings"
import { ChoiceRow } from "@/components/ChoiceRow"
import { Checklist } from "@/components/sheets/Checklist"
import { openSheet } from "@/hooks/useSheets"
import { report } from "@/hooks/useToast"
import { useSettings } from "@/hooks/useTrip"
import type { Product } from "@/types/catalog"
import { capitalised, inSeries } from "@/utils/catalog/wording"
import { findDoubles } from "@/utils/goods-guide/doubles"
import { countOf } from "@/utils/text/names"
import { mergeWithUndo } from "../list/product-actions"
import { Offer } from "./Offer"

const namesOf = (products: Product[]) =>
  inSeries(products.map(({ name }) => name))
const markSeen = () => saveSettings({ hasSeenDoubles: true })

type Props = { groups: Product[][]; onDone: () => void }

function DoublesForm({ groups, onDone }: Props) {
  async function merge(chosen: { group: Product[] }[]) {
    const ids = chosen.map(({ group }) => group.map(({ id }) => id))
    if (await mergeWithUndo(ids, `Merged ${countOf(ids.length, "good")}`))
      onDone()
  }
  return (
    <Checklist
      items={groups.map((group) => ({ id: namesOf(group), group }))}
      renderRow={({ group }, choice) => (
        <ChoiceRow
          title={capitalised(namesOf(group.slice(0, 1)))}
          subtitle={`Takes in ${namesOf(group.slice(1))}`}
          {...choice}
        />
      )}
      submitLabel={(count) => `Merge ${count}`}
      onSubmit={merge}
    />
  )
}

/** New products are matched as they come, so those saved earlier need one look only. */
export function DoublesOffer() {
  const { hasSeenDoubles } = useSettings()
  const [groups] = useState(() =>
    hasSeenDoubles ? [] : findDoubles(getCatalog())
  )
  const [first] = groups
  useEffect(() => {
    if (!hasSeenDoubles && !first) void markSeen()
  }, [hasSeenDoubles, first])
  if (hasSeenDoubles || !first) return null

  const review = () =>
    openSheet<boolean>("Merge doubles", (close) => (
      <DoublesForm groups={groups} onDone={() => close(true)} />
    ))
  return (
    <Offer
      title={`${countOf(groups.length, "good has", "goods have")} several names`}
      text={`Such as ${namesOf(first)}. Merged, each takes one line, and its other names become synonyms.`}
      yes="Review"
      no="Keep apart"
      onAnswer={async (isYes) =>
        (!isYes || (await review())) && report(markSeen())
      }
    />
  )
}
