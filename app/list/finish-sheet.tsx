import { useState } from "react"
import { getCatalog } from "@/api/catalog/catalog-state"
import {
  buildList,
  finishShopping,
  getRemainingShelves,
  unheldLineIds,
} from "@/api/trip/list-service"
import { getTrip } from "@/api/trip/trip-state"
import { AppText } from "@/components/AppText"
import { Button } from "@/components/Button"
import { ChoiceRow } from "@/components/ChoiceRow"
import { RowList } from "@/components/RowList"
import { Stack } from "@/components/Stack"
import { openSheet } from "@/hooks/useSheets"
import { hideToast, report } from "@/hooks/useToast"
import type { ListLine } from "@/types/plan"
import { productName } from "@/utils/catalog/lookup"
import { describeLine, titleOf } from "@/utils/list/describe-line"
import { goToTab } from "../navigation/navigation-ref"

type Props = { planId: string; lines: ListLine[]; onFinished: () => void }

function FinishForm({ planId, lines, onFinished }: Props) {
  const catalog = getCatalog()
  const ids = lines.map(({ id }) => id)
  const [unheld] = useState(() => new Set(unheldLineIds(getTrip())))
  const [carried, setCarried] = useState(unheld)

  function toggle(id: string) {
    const next = new Set(carried)
    if (!next.delete(id)) next.add(id)
    setCarried(next)
  }

  async function finish() {
    if (
      await report(
        finishShopping(
          planId,
          ids.filter((id) => carried.has(id))
        )
      )
    )
      onFinished()
  }

  const reminderText = (id: string) =>
    carried.has(id) ? "In place of its reminder" : "Has a reminder"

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
            title={titleOf(item, productName(catalog, item.productId))}
            value={describeLine(item, catalog.units).amount}
            subtitle={unheld.has(item.id) ? undefined : reminderText(item.id)}
            isChecked={carried.has(item.id)}
            onPress={() => toggle(item.id)}
          />
        )}
      />
      <Stack padded>
        {lines.length > 1 && (
          <Button
            kind="plain"
            label={carried.size > 0 ? "Select none" : "Select all"}
            onPress={() => setCarried(new Set(carried.size > 0 ? [] : ids))}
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
