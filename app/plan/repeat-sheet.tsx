import { getCatalog } from "@/api/catalog/catalog-state"
import { loadLastPlan } from "@/api/trip/history-service"
import { repeatLastPlan } from "@/api/trip/plan-service"
import { ChoiceRow } from "@/components/ChoiceRow"
import { Intro } from "@/components/Intro"
import { Checklist, type Choice } from "@/components/sheets/Checklist"
import { openSheet } from "@/hooks/useSheets"
import { hideToast, report, showToast } from "@/hooks/useToast"
import type { PlannedItem } from "@/types/recipe"
import { productName } from "@/utils/catalog/lookup"
import { capitalised } from "@/utils/catalog/wording"
import { useEntryRow } from "./useEntryRow"

const EntryChoice = ({ item, ...choice }: Choice & { item: PlannedItem }) => (
  <ChoiceRow {...useEntryRow(item)} {...choice} />
)

type Props = { items: PlannedItem[]; planned: string[]; onAdded: () => void }

function RepeatForm({ items, planned, onAdded }: Props) {
  async function add(chosen: PlannedItem[]) {
    const leftOut = items.filter((item) => !chosen.includes(item))
    if (await report(repeatLastPlan(leftOut.map(({ id }) => id)))) onAdded()
  }

  return (
    <Checklist
      header={
        planned.length > 0 ? (
          <Intro
            numberOfLines={2}
          >{`On your plan already: ${planned.join(", ")}`}</Intro>
        ) : null
      }
      items={items}
      renderRow={(item, choice) => <EntryChoice item={item} {...choice} />}
      submitLabel={(count) =>
        count > 0 ? `Add ${count} to plan` : "Add to plan"
      }
      onSubmit={add}
    />
  )
}

export async function openRepeatSheet() {
  const last = await loadLastPlan()
  if (!last.ok) return report(last)
  const { missing, planned } = last.value
  if (missing.length === 0)
    return showToast("All of your last plan is on this one.")
  // An Undo that is still on offer would double what is added here.
  hideToast()
  const items = ["recipe", "good"].flatMap((kind) =>
    missing.filter((item) => item.kind === kind)
  )
  const names = planned.map((item) =>
    capitalised(
      item.kind === "recipe"
        ? item.recipeName
        : productName(getCatalog(), item.productId)
    )
  )
  await openSheet("Repeat last plan", (close) => (
    <RepeatForm items={items} planned={names} onAdded={close} />
  ))
}
