import type {
  Amount,
  Equivalent,
  Lookup,
  SizedAmount,
  Unit,
} from "@/types/catalog"
import { isPack, sidesOf } from "./converter"
import { conversionFactor, inHandyUnit, traitsOf } from "./units"

const FRACTIONS: [value: number, glyph: string][] = [
  [0, ""],
  [1 / 8, "⅛"],
  [1 / 4, "¼"],
  [1 / 3, "⅓"],
  [3 / 8, "⅜"],
  [1 / 2, "½"],
  [5 / 8, "⅝"],
  [2 / 3, "⅔"],
  [3 / 4, "¾"],
  [7 / 8, "⅞"],
]
const FRACTION_TOLERANCE = 0.011

function asDecimal(quantity: number) {
  // Three significant figures, but whole numbers are never rounded off.
  const wholeDigits = Math.floor(Math.log10(quantity)) + 1
  const decimals = Math.min(Math.max(3 - wholeDigits, 0), 8)
  return quantity
    .toFixed(decimals)
    .replace(/(\.\d*?)0+$/, "$1")
    .replace(/\.$/, "")
}

function asFraction(quantity: number) {
  const whole = Math.floor(quantity + FRACTION_TOLERANCE)
  const glyph = FRACTIONS.find(
    ([value]) => Math.abs(quantity - whole - value) <= FRACTION_TOLERANCE
  )?.[1]
  if (glyph === undefined || (whole === 0 && glyph === "")) {
    return asDecimal(quantity < 1 ? Number(quantity.toPrecision(2)) : quantity)
  }
  return `${whole || ""}${glyph}`
}

/** Metric as a short decimal, the rest as a common fraction where one fits. */
export function formatQuantity(quantity: number, unitId: string | null) {
  if (quantity <= 0) return "0"
  return traitsOf(unitId)?.kind === "metric"
    ? asDecimal(quantity)
    : asFraction(quantity)
}

const isPlural = (quantity: number | null) =>
  quantity !== null && quantity > 1 + FRACTION_TOLERANCE

export function unitLabel(
  { quantity, unitId }: Amount,
  units: Lookup<Unit>
): string {
  const unit = unitId === null ? undefined : units.byId.get(unitId)
  if (!unit) return ""
  const starter = traitsOf(unitId)
  const plural = starter?.name === unit.name ? starter.plural : undefined
  return isPlural(quantity) && plural ? plural : unit.name
}

/** "400 g", "1½ cups", "2⅔", or "" for no amount. */
export function formatAmount(amount: Amount, units: Lookup<Unit>) {
  const number =
    amount.quantity === null
      ? ""
      : formatQuantity(amount.quantity, amount.unitId)
  return `${number} ${unitLabel(amount, units)}`.trim()
}

/** "400 g spaghetti". */
export const formatItem = (amount: Amount, name: string, units: Lookup<Unit>) =>
  `${formatAmount(amount, units)} ${name}`.trim()

/** "15 oz": what one of a pack holds. */
export const formatContents = (
  { quantity, inUnitId }: Equivalent,
  units: Lookup<Unit>
) => formatAmount({ quantity, unitId: inUnitId }, units)

/** "2 cans" and "15 oz each", or "2 cups" and "240 g". Only the quantity needs scaling. */
export function sizedTexts(
  amount: SizedAmount,
  units: Lookup<Unit>
): [amount: string, size: string] {
  const sides = sidesOf(amount, units)
  if (!sides || !amount.size) return [formatAmount(amount, units), ""]
  const [count, contents] = sides
  // A carried-over good brings the guide's pack, which nobody stated.
  if (amount.size.isEstimate)
    return [formatAmount(inHandyUnit(amount, units), units), ""]
  if (isPack(amount.size)) {
    const each = isPlural(count.quantity) ? " each" : ""
    return [
      formatAmount(count, units),
      formatContents(amount.size, units) + each,
    ]
  }
  const isCount = conversionFactor(amount.unitId, count.unitId, units) !== null
  const second = inHandyUnit(isCount ? contents : count, units)
  return [formatAmount(amount, units), formatAmount(second, units)]
}

export function formatSized(amount: SizedAmount, units: Lookup<Unit>) {
  const [text, size] = sizedTexts(amount, units)
  return size ? `${text} (${size})` : text
}
