import { memo } from "react"
import { planUsuals } from "@/api/trip/plan-service"
import { ChoiceRow } from "@/components/ChoiceRow"
import { useCatalog } from "@/hooks/useCatalog"
import type { GoodEntry } from "@/types/plan"
import { formatSized } from "@/utils/amounts/format"
import { productName } from "@/utils/catalog/lookup"
import { capitalised } from "@/utils/catalog/wording"
import type { Usual } from "@/utils/goods/usuals"
import { byName } from "@/utils/text/names"
import { ActionBand } from "./ActionBand"
import { removeEntries, reportAdding } from "./entry-actions"

type Props = { title: string; usuals: Usual[]; planned: GoodEntry[] }

const joined = (parts: string[], mark: string) =>
  parts.filter(Boolean).join(mark)

/** A checklist of goods from earlier weeks. Ticked means on the plan, and shows what is planned. */
export const Usuals = memo(function Usuals({ title, usuals, planned }: Props) {
  const catalog = useCatalog()
  if (usuals.length === 0) return null
  const rows = usuals
    .map(({ id, entries }) => {
      const onPlan = planned.filter(({ productId }) => productId === id)
      const isPlanned = onPlan.length > 0
      const name = capitalised(productName(catalog, id))
      return { id, name, isPlanned, entries: isPlanned ? onPlan : entries }
    })
    .sort(byName)
  return (
    <>
      <ActionBand
        title={title}
        action={
          rows.some((row) => !row.isPlanned) && {
            label: "Add all",
            "aria-label": `Add all ${title.toLowerCase()}`,
            isSelected: true,
            onPress: () => reportAdding(planUsuals(rows.map(({ id }) => id))),
          }
        }
      />
      {rows.map(({ id, name, isPlanned, entries }) => (
        <ChoiceRow
          key={id}
          role="checkbox"
          title={name}
          value={joined(
            entries.map((entry) => formatSized(entry, catalog.units)),
            " + "
          )}
          subtitle={joined([...new Set(entries.map(({ note }) => note))], "; ")}
          isChecked={isPlanned}
          onPress={() =>
            isPlanned
              ? removeEntries(entries, name)
              : reportAdding(planUsuals([id]))
          }
        />
      ))}
    </>
  )
})
