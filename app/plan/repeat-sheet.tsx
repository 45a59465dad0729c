import { useState } from "react"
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
import { useEntryRow } from "./useEntryRow"

type RowProps = { item: PlannedItem; isChecked: boolean; onPress: () => void }

const EntryChoice = ({ item, ...choice }: RowProps) => (
  <ChoiceRow role="checkbox" {...useEntryRow(item)} {...choice} />
)

type Props = { items: PlannedItem[]; plannedCount: number; onAdded: () => void }

function RepeatForm({ items, plannedCount, onAdded }: Props) {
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
          plannedCount > 0 ? (
            <Stack padded>
              <AppText tone="muted">
                {`Not counting ${plannedCount} on your plan already.`}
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
  const { missing, plannedCount } = last.value
  if (missing.length === 0)
    return showToast("All of your last plan is on this one.")
  // An Undo that is still on offer would double what is added here.
  hideToast()
  const items = ["recipe", "good"].flatMap((kind) =>
    missing.filter((item) => item.kind === kind)
  )
  await openSheet("Repeat last plan", (close) => (
    <RepeatForm items={items} plannedCount={plannedCount} onAdded={close} />
  ))
}
