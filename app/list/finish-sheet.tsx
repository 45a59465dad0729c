import { useState } from "react"
import { getCatalog } from "@/api/catalog-state"
import {
  buildList,
  finishShopping,
  getRemainingShelves,
} from "@/api/list-service"
import { getTrip } from "@/api/trip-state"
import { AppText } from "@/components/AppText"
import { Button } from "@/components/Button"
import { ChoiceRow } from "@/components/ChoiceRow"
import { RowList } from "@/components/RowList"
import { Stack } from "@/components/Stack"
import { openSheet } from "@/hooks/useSheets"
import { hideToast, report } from "@/hooks/useToast"
import type { ListLine } from "@/types/plan"
import { productName } from "@/utils/catalog/lookup"
import { describeAmount } from "@/utils/list/describe-line"
import { findReminder } from "@/utils/reminders/match"
import { goToTab } from "../navigation/navigation-ref"

type Props = { planId: string; lines: ListLine[]; onFinished: () => void }

const hasReminder = (line: ListLine) =>
  findReminder(getTrip().reminders, line, getCatalog().units)?.status ===
  "scheduled"

function FinishForm({ planId, lines, onFinished }: Props) {
  const catalog = getCatalog()
  const [carried, setCarried] = useState(
    () => new Set(lines.filter((line) => !hasReminder(line)))
  )

  function toggle(line: ListLine) {
    const next = new Set(carried)
    if (!next.delete(line)) next.add(line)
    setCarried(next)
  }

  async function finish() {
    const ids = lines.filter((line) => carried.has(line)).map((line) => line.id)
    if (await report(finishShopping(planId, ids))) onFinished()
  }

  return (
    <>
      <Stack padded>
        <AppText>
          {lines.length > 0
            ? "These are still to buy. The selected ones go on your new plan."
            : "This closes the list and opens a new plan."}
        </AppText>
      </Stack>
      <RowList
        data={lines}
        extraData={carried}
        renderItem={({ item }) => (
          <ChoiceRow
            role="checkbox"
            title={productName(catalog, item.productId)}
            value={describeAmount(item, catalog.units)}
            subtitle={hasReminder(item) ? "Has a reminder" : undefined}
            isChecked={carried.has(item)}
            onPress={() => toggle(item)}
          />
        )}
      />
      <Stack padded>
        {lines.length > 1 && (
          <Button
            kind="plain"
            label={carried.size > 0 ? "Select none" : "Select all"}
            onPress={() => setCarried(new Set(carried.size > 0 ? [] : lines))}
          />
        )}
        <Button
          label={
            carried.size > 0
              ? `Finish and carry over ${carried.size}`
              : "Finish"
          }
          onPress={finish}
        />
      </Stack>
    </>
  )
}

export async function openFinishSheet() {
  // Whatever was planned after the last build is offered too, and not dropped.
  if (!(await report(buildList()))) return
  const { open, unavailable } = getRemainingShelves()
  const lines = [...open, ...unavailable].flatMap((shelf) => shelf.lines)
  hideToast()
  const isFinished = await openSheet<boolean>("Finish shopping", (close) => (
    <FinishForm
      planId={getTrip().plan.id}
      lines={lines}
      onFinished={() => close(true)}
    />
  ))
  if (isFinished) goToTab("Plan")
}
