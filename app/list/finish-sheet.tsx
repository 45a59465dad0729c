import { useState } from "react"
import { getCatalog } from "@/api/catalog/catalog-state"
import {
  buildList,
  finishShopping,
  getLeftovers,
} from "@/api/trip/list-service"
import { getTrip } from "@/api/trip/trip-state"
import { AppText } from "@/components/AppText"
import { Button } from "@/components/Button"
import { ChoiceRow } from "@/components/ChoiceRow"
import { RowList } from "@/components/RowList"
import { Stack } from "@/components/Stack"
import { openSheet } from "@/hooks/useSheets"
import { hideToast, report } from "@/hooks/useToast"
import { productName } from "@/utils/catalog/lookup"
import { describeAmount } from "@/utils/list/describe-line"
import { goToTab } from "../navigation/navigation-ref"

type Leftover = ReturnType<typeof getLeftovers>[number]
type Props = { planId: string; lines: Leftover[]; onFinished: () => void }

function FinishForm({ planId, lines, onFinished }: Props) {
  const catalog = getCatalog()
  const [carried, setCarried] = useState(
    () => new Set(lines.filter(({ isHeld }) => !isHeld))
  )

  function toggle(line: Leftover) {
    const next = new Set(carried)
    if (!next.delete(line)) next.add(line)
    setCarried(next)
  }

  async function finish() {
    const ids = lines.filter((line) => carried.has(line)).map(({ id }) => id)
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
            title={productName(catalog, item.line.productId)}
            value={describeAmount(item.line, catalog.units)}
            subtitle={item.isHeld ? "Has a reminder" : undefined}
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
  const lines = getLeftovers()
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
