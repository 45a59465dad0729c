import { StyleSheet } from "react-native"
import { AppText } from "@/components/AppText"
import { Stack } from "@/components/Stack"
import { useUnits } from "@/hooks/useCatalog"
import { useTheme } from "@/hooks/useTheme"
import type { ListLine } from "@/types/plan"
import { formatSized } from "@/utils/amounts/format"
import { describeQuantity } from "@/utils/list/describe-line"
import { chosen } from "@/utils/list/line"

/** Why a line is on the list: who needs how much, and what was taken off. */
export function LineNeeds({ line }: { line: ListLine }) {
  const units = useUnits()
  const own = (label: string, quantity: number) =>
    quantity ? [[label, describeQuantity(line, quantity, units)]] : []
  const facts = [
    ...line.needs.map((need) => [
      [need.recipeName ?? "Added by you", need.note]
        .filter(Boolean)
        .join(" · "),
      formatSized(need, units),
    ]),
    ...(line.needs.length > 0 ? [] : [["No longer on the plan"]]),
    ...own("Your quantity", line.ownQty === null ? 0 : chosen(line)),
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
