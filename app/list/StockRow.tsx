import { memo, useState } from "react"
import { StyleSheet, View } from "react-native"
import { setAllInStock, setStock, stepStock } from "@/api/trip/line-service"
import { AppText } from "@/components/AppText"
import { Chip } from "@/components/Chip"
import { ErrorText } from "@/components/forms/ErrorText"
import { AMOUNT_KEYPAD, Field } from "@/components/forms/Field"
import { IconButton } from "@/components/IconButton"
import { Stepper } from "@/components/Stepper"
import { SIZES } from "@/constants/theme"
import { useProductName, useUnits } from "@/hooks/useCatalog"
import { useTheme } from "@/hooks/useTheme"
import { report } from "@/hooks/useToast"
import { useLine } from "@/hooks/useTrip"
import type { Result } from "@/types/result"
import { formatQuantity } from "@/utils/amounts/format"
import {
  describeQuantity,
  describeRemainder,
  withUnitOf,
} from "@/utils/list/describe-line"
import { hasAmount, isCoveredByStock, wanted } from "@/utils/list/line"
import { openStockMenu } from "./line-actions"

export const StockRow = memo(function StockRow({ id }: { id: string }) {
  const theme = useTheme()
  const line = useLine(id)
  const units = useUnits()
  const name = useProductName(line?.productId ?? "")
  // What is being typed. Each change is saved, so there is nothing to lose on leaving.
  const [typed, setTyped] = useState<string>()
  const [error, setError] = useState<string>()
  if (!line) return null

  async function type(text: string) {
    setTyped(text)
    const saved = await setStock(id, text)
    setError(saved.ok ? undefined : saved.problem.message)
  }

  function replaceTyped(action: Promise<Result>) {
    setTyped(undefined)
    setError(undefined)
    return report(action)
  }

  const tone = line.status === "removed" ? "muted" : "text"
  const hasAll = isCoveredByStock(line)
  const subject = withUnitOf(line, `${name} at home`, units)
  const haveAll = (
    <Chip
      role="checkbox"
      aria-checked={hasAll}
      aria-label={`Have all ${name}`}
      label="Have all"
      isSelected={hasAll}
      onPress={() => replaceTyped(setAllInStock([id], !hasAll))}
    />
  )
  return (
    <View style={[styles.row, { borderColor: theme.divider }]}>
      <View style={styles.line}>
        <View style={styles.texts}>
          <AppText
            size="row"
            tone={tone}
            style={line.isDeleted && styles.struck}
          >
            {name}
          </AppText>
          <AppText size="caption" tone="muted">
            {[
              `Need ${describeQuantity(line, wanted(line), units) || "some"}`,
              describeRemainder(line, units),
            ]
              .filter(Boolean)
              .join(" · ")}
          </AppText>
        </View>
        {haveAll}
        <IconButton
          icon="more-vert"
          label={`Options for ${name}`}
          onPress={() => openStockMenu(line, name)}
        />
      </View>
      {hasAmount(line) && (
        <View style={styles.line}>
          <AppText aria-hidden tone="muted" style={styles.texts}>
            {withUnitOf(line, "At home", units)}
          </AppText>
          <Stepper
            subject={subject}
            canLess={line.stockQty > 0}
            onStep={(step) => replaceTyped(stepStock(id, step))}
          >
            <Field
              label={subject}
              hideLabel
              placeholder="0"
              value={
                typed ??
                (line.stockQty
                  ? formatQuantity(line.stockQty, line.unitId)
                  : "")
              }
              onChangeText={type}
              onBlur={() => !error && setTyped(undefined)}
              style={styles.input}
              {...AMOUNT_KEYPAD}
            />
          </Stepper>
        </View>
      )}
      <ErrorText message={error} />
    </View>
  )
})

const styles = StyleSheet.create({
  row: {
    paddingLeft: SIZES.gutter,
    paddingRight: 6,
    paddingVertical: 7,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  line: { flexDirection: "row", alignItems: "center" },
  texts: { flex: 1, paddingRight: 8 },
  struck: { textDecorationLine: "line-through" },
  input: { width: 80, paddingHorizontal: 4, textAlign: "center" },
})
