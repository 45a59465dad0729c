import type { Lookup, SizedAmount, Unit } from "@/types/catalog"
import type { ReviewRow } from "@/types/review"
import { formatAmount } from "@/utils/amounts/format"
import { conversionFactor } from "@/utils/amounts/units"
import { tidyName } from "@/utils/text/names"

// A UK pint is a fifth more than a US one. Other readings differ by far more.
const WIDEST_PINT_RATIO = 1.3

/** The question about a number with two readings, and both, the preselected one first. */
export function readingsOf(row: ReviewRow, units: Lookup<Unit>) {
  const { quantity, otherQuantity, unitId, size } = row
  const both = [quantity ?? 0, otherQuantity ?? 0]
  const larger = Math.max(...both)
  const mlInOne =
    unitId === "pint" &&
    larger / Math.min(...both) < WIDEST_PINT_RATIO &&
    conversionFactor(unitId, "ml", units)

  function reading(value: number) {
    const amount: SizedAmount = { quantity: value, unitId, size }
    if (!mlInOne) return { label: formatAmount(amount, units), amount }
    // The app has one pint, so the other is kept in ml and not as 1.18 pints.
    const inMl = { quantity: Math.round(value * mlInOne), unitId: "ml", size }
    return {
      label: `${value === larger ? "UK" : "US"}: ${formatAmount(inMl, units)}`,
      amount: value === quantity ? amount : inMl,
    }
  }

  return {
    text: mlInOne
      ? "Does the recipe mean US or UK pints?"
      : `Which amount does “${tidyName(row.source)}” mean?`,
    readings: both.map(reading),
  }
}
