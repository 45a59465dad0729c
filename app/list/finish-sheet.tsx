import { useState } from "react"
import { getCatalog } from "@/api/catalog/catalog-state"
import {
  buildList,
  finishShopping,
  getRemainingShelves,
  unheldLineIds,
} from "@/api/trip/list-service"
import { getTrip } from "@/api/trip/trip-state"
import { ChoiceRow } from "@/components/ChoiceRow"
import { Intro } from "@/components/Intro"
import { Checklist } from "@/components/sheets/Checklist"
import { openSheet } from "@/hooks/useSheets"
import { hideToast, report } from "@/hooks/useToast"
import type { ListLine } from "@/types/plan"
import { productName } from "@/utils/catalog/lookup"
import { describeLine, titleOf } from "@/utils/list/describe-line"
import { goToTab } from "../navigation/navigation-ref"

const reminderText = (isCarried: boolean) =>
  isCarried ? "In place of its reminder" : "Has a reminder"

type Props = { planId: string; lines: ListLine[]; onFinished: () => void }

function FinishForm({ planId, lines, onFinished }: Props) {
  const catalog = getCatalog()
  const [unheld] = useState(() => new Set(unheldLineIds(getTrip())))

  async function finish(carried: ListLine[]) {
    const ids = carried.map(({ id }) => id)
    if (await report(finishShopping(planId, ids))) onFinished()
  }

  return (
    <Checklist
      header={
        <Intro>
          {lines.length > 0
            ? "These are still to buy. The selected ones go on your new plan."
            : "This closes the list and opens a new plan."}
        </Intro>
      }
      items={lines}
      initial={unheld}
      renderRow={(line, choice) => (
        <ChoiceRow
          title={titleOf(line, productName(catalog, line.productId))}
          value={describeLine(line, catalog.units).amount}
          subtitle={
            unheld.has(line.id) ? undefined : reminderText(choice.isChecked)
          }
          {...choice}
        />
      )}
      submitLabel={(count) =>
        count > 0 ? `Finish and carry over ${count}` : "Finish"
      }
      allowsNone
      onSubmit={finish}
    />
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
