import { memo } from "react"
import { shallow } from "zustand/shallow"
import { stepServings } from "@/api/trip/plan-service"
import { Row } from "@/components/Row"
import { report } from "@/hooks/useToast"
import type { PlannedItem } from "@/types/recipe"
import { ServingsStepper } from "../recipes/ServingsStepper"
import { openEntrySheet, removeEntries } from "./entry-actions"
import { SwipeToRemove } from "./SwipeToRemove"
import { useEntryRow } from "./useEntryRow"

function PlanRowView({ item }: { item: PlannedItem }) {
  const row = useEntryRow(item)
  return (
    <SwipeToRemove onRemove={() => removeEntries([item], row.title)}>
      <Row
        {...row}
        onPress={() => openEntrySheet(item, row.title)}
        actions={
          item.kind === "recipe" && (
            <ServingsStepper
              name={row.title}
              servings={item.servings}
              onStep={(step) => report(stepServings(item.id, step))}
            />
          )
        }
      />
    </SwipeToRemove>
  )
}

// Each reload of the plan makes new objects of all its entries.
export const PlanRow = memo(PlanRowView, (a, b) => shallow(a.item, b.item))
