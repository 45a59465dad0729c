import { StyleSheet } from "react-native"
import { AppText } from "@/components/AppText"
import { Stack } from "@/components/Stack"
import { useUnits } from "@/hooks/useCatalog"
import { useTheme } from "@/hooks/useTheme"
import type { ListLine } from "@/types/plan"
import { formatAmount } from "@/utils/amounts/format"
import { describeQuantity } from "@/utils/list/describe-line"
import { isNeeded } from "@/utils/list/line"

/** Why a line is on the list: who needs how much, and what was taken off. */
export function LineNeeds({ line }: { line: ListLine }) {
  const units = useUnits()
  const own = (label: string, quantity: number | null) =>
    quantity ? [[label, describeQuantity(line, quantity, units)]] : []
  const facts = [
    ...line.needs.map((need) => [
      [need.recipeName ?? "Added by you", need.note]
        .filter(Boolean)
        .join(" · "),
      formatAmount(need, units),
    ]),
    ...(isNeeded(line)
      ? own("Your quantity", line.ownQty)
      : [["No longer on the plan"]]),
    ...own("At home", line.stockQty),
    ...own("Bought", line.boughtQty),
  ]
  return (
    <Stack padded style={[styles.facts, { borderColor: useTheme().divider }]}>
      {facts.map(([label, amount], index) => (
        <Stack row key={index}>
          <AppText tone="muted" style={styles.label}>
            {label}
          </AppText>
          <AppText style={styles.amount}>{amount}</AppText>
        </Stack>
      ))}
    </Stack>
  )
}

const styles = StyleSheet.create({
  facts: { gap: 6, borderBottomWidth: StyleSheet.hairlineWidth },
  label: { flex: 1 },
  amount: { maxWidth: "45%", textAlign: "right" },
})
