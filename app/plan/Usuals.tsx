import { memo } from "react"
import { planUsuals } from "@/api/trip/plan-service"
import { ChoiceRow } from "@/components/ChoiceRow"
import { useCatalog } from "@/hooks/useCatalog"
import type { Catalog } from "@/types/catalog"
import type { GoodEntry } from "@/types/plan"
import { productName } from "@/utils/catalog/lookup"
import { capitalised } from "@/utils/catalog/wording"
import { amountTexts } from "@/utils/goods/describe-item"
import type { Usual } from "@/utils/goods/usuals"
import { byName } from "@/utils/text/names"
import { ActionBand } from "./ActionBand"
import { removeEntries, reportAdding } from "./entry-actions"

type Props = { title: string; usuals: Usual[]; planned: GoodEntry[] }

function textsOf(entries: GoodEntry[], { units }: Catalog) {
  const texts = entries.map((entry) => amountTexts(entry, units))
  return {
    value: texts.flatMap(({ value }) => value || []).join(" + "),
    notes: [...new Set(texts.flatMap(({ subtitle }) => subtitle || []))],
  }
}

function rowOf({ id, entries }: Usual, planned: GoodEntry[], catalog: Catalog) {
  const onPlan = planned.filter(({ productId }) => productId === id).reverse()
  const usual = textsOf(entries, catalog)
  const { value, notes } = onPlan.length > 0 ? textsOf(onPlan, catalog) : usual
  // What was carried over may be less than a week's worth.
  if (usual.value && usual.value !== value)
    notes.push(`last time ${usual.value}`)
  const name = capitalised(productName(catalog, id))
  return { id, name, onPlan, value, subtitle: notes.join(" · ") }
}

/** A checklist of goods from earlier weeks. Ticked means on the plan, and shows what is planned. */
export const Usuals = memo(function Usuals({ title, usuals, planned }: Props) {
  const catalog = useCatalog()
  if (usuals.length === 0) return null
  const rows = usuals
    .map((usual) => rowOf(usual, planned, catalog))
    .sort(byName)
  return (
    <>
      <ActionBand
        title={title}
        action={
          rows.some((row) => row.onPlan.length === 0) && {
            label: "Add all",
            "aria-label": `Add all ${title.toLowerCase()}`,
            isSelected: true,
            onPress: () => reportAdding(planUsuals(rows.map(({ id }) => id))),
          }
        }
      />
      {rows.map(({ id, name, onPlan, ...texts }) => (
        <ChoiceRow
          key={id}
          role="checkbox"
          title={name}
          {...texts}
          isChecked={onPlan.length > 0}
          onPress={() =>
            onPlan.length > 0
              ? removeEntries(onPlan, name)
              : reportAdding(planUsuals([id]))
          }
        />
      ))}
    </>
  )
})
