// A row's amount, to and from the fields of its sheet.
import type { Lookup, SizedAmount, Unit } from "@/types/catalog"
import { formatQuantity } from "@/utils/amounts/format"
import { readNumber } from "@/utils/amounts/read-number"
import { sidesOf } from "@/utils/amounts/converter"

export const amountFieldsOf = ({ quantity, unitId, size }: SizedAmount) => ({
  quantity: quantity === null ? "" : formatQuantity(quantity, unitId),
  unitId,
  size: size ? formatQuantity(size.quantity, size.inUnitId) : "",
})

/** The row's size, if it still says something of an amount in this unit. */
export const sizeIn = (
  unitId: string | null,
  { size }: SizedAmount,
  units: Lookup<Unit>
) => (sidesOf({ quantity: 1, unitId, size }, units) ? size : null)

/** A field shows a rounded number, which replaces the exact one only if it is changed. */
export function readAmountFields(
  typed: ReturnType<typeof amountFieldsOf>,
  row: SizedAmount,
  units: Lookup<Unit>
): SizedAmount {
  const shown = amountFieldsOf(row)
  const { unitId } = typed
  const quantity =
    typed.quantity === shown.quantity
      ? row.quantity
      : readNumber(typed.quantity, unitId)
  const size = sizeIn(unitId, row, units)
  if (!size || typed.size === shown.size) return { quantity, unitId, size }
  const each = readNumber(typed.size, size.inUnitId)
  return { quantity, unitId, size: each ? { ...size, quantity: each } : null }
}
