import { useState } from "react"
import { getCatalog } from "@/api/catalog/catalog-state"
import { loadLastPlan } from "@/api/trip/history-service"
import { repeatLastPlan } from "@/api/trip/plan-service"
import { AppText } from "@/components/AppText"
import { Button } from "@/components/Button"
import { ChoiceRow } from "@/components/ChoiceRow"
import { RowList } from "@/components/RowList"
import { Stack } from "@/components/Stack"
import { openSheet } from "@/hooks/useSheets"
import { hideToast, report, showToast } from "@/hooks/useToast"
import type { PlannedItem } from "@/types/recipe"
import { productName } from "@/utils/catalog/lookup"
import { capitalised } from "@/utils/catalog/wording"
import { useEntryRow } from "./useEntryRow"

type RowProps = { item: PlannedItem; isChecked: boolean; onPress: () => void }

const EntryChoice = ({ item, ...choice }: RowProps) => (
  <ChoiceRow role="checkbox" {...useEntryRow(item)} {...choice} />
)

type Props = { items: PlannedItem[]; planned: string[]; onAdded: () => void }

function RepeatForm({ items, planned, onAdded }: Props) {
  const [leftOut, setLeftOut] = useState<string[]>([])
  const count = items.length - leftOut.length

  const toggle = (id: string) =>
    setLeftOut((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]
    )

  async function add() {
    if (await report(repeatLastPlan(leftOut))) onAdded()
  }

  return (
    <>
      <RowList
        data={items}
        extraData={leftOut}
        ListHeaderComponent={
          planned.length > 0 ? (
            <Stack padded>
              <AppText size="caption" tone="muted" numberOfLines={3}>
                {`On your plan already: ${planned.join(", ")}`}
              </AppText>
            </Stack>
          ) : null
        }
        renderItem={({ item }) => (
          <EntryChoice
            item={item}
            isChecked={!leftOut.includes(item.id)}
            onPress={() => toggle(item.id)}
          />
        )}
      />
      <Stack row padded>
        <Button
          grow
          kind="outline"
          label={count > 0 ? "Select none" : "Select all"}
          onPress={() => setLeftOut(count > 0 ? items.map(({ id }) => id) : [])}
        />
        <Button
          grow
          label={count > 0 ? `Add ${count} to plan` : "Add to plan"}
          disabled={count === 0}
          onPress={add}
        />
      </Stack>
    </>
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
