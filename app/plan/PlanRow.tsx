import { memo } from "react"
import { StyleSheet } from "react-native"
import { shallow } from "zustand/shallow"
import { stepServings } from "@/api/trip/plan-service"
import { AppText } from "@/components/AppText"
import { Row } from "@/components/Row"
import { Stepper } from "@/components/Stepper"
import { LIMITS } from "@/constants/limits"
import { useProductName, useUnits } from "@/hooks/useCatalog"
import { report } from "@/hooks/useToast"
import type { PlannedItem } from "@/types/plan"
import { formatAmount } from "@/utils/amounts/format"
import { countOf } from "@/utils/text/names"
import { openEntrySheet, removeEntry } from "./entry-actions"
import { SwipeToRemove } from "./SwipeToRemove"

function PlanRowView({ item }: { item: PlannedItem }) {
  const units = useUnits()
  const productName = useProductName(item.productId ?? "")
  const name = item.kind === "recipe" ? item.recipeName : productName
  const open = () => openEntrySheet(item, name)
  const row =
    item.kind === "good" ? (
      <Row
        title={name}
        value={formatAmount(item, units)}
        subtitle={item.note}
        onPress={open}
      />
    ) : (
      <Row
        title={name}
        subtitle={countOf(item.servings, "serving")}
        onPress={open}
        actions={
          <Stepper
            subject={`servings of ${name}`}
            lessWord="Fewer"
            canLess={item.servings > LIMITS.minServings}
            canMore={item.servings < LIMITS.maxServings}
            onStep={(step) => report(stepServings(item.id, step))}
          >
            <AppText aria-hidden bold style={styles.servings}>
              {item.servings}
            </AppText>
          </Stepper>
        }
      />
    )
  return (
    <SwipeToRemove onRemove={() => removeEntry(item, name)}>
      {row}
    </SwipeToRemove>
  )
}

// Each reload of the plan makes new objects of all its entries.
export const PlanRow = memo(PlanRowView, (a, b) => shallow(a.item, b.item))

const styles = StyleSheet.create({
  servings: { minWidth: 22, textAlign: "center" },
})
