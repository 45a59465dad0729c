import { LIMITS } from "@/constants/limits"
import type { ListLine } from "@/types/plan"
import type { Result } from "@/types/result"
import { unitLabel } from "@/utils/amounts/format"
import {
  leadingNumeral,
  plainDigits,
  readingsOf,
} from "@/utils/amounts/read-number"
import { readUnit } from "@/utils/parser/amount/unit-words"
import { tokenise } from "@/utils/parser/tokens/tokens"
import { fail, succeed } from "@/utils/result"
import { tidyName } from "@/utils/text/names"
import { hasAmount } from "./line"
import { worthOn, type Household } from "./measures"
import { meaning, withUnit, type AmountField } from "./own-amounts"

/**
 * "50" in the field's unit, or "0.5 kg", as a quantity of the line. A line
 * without an amount comes back in the unit that was typed.
 */
export function readTypedAmount(
  text: string,
  line: ListLine,
  field: AmountField,
  household: Household
): Result<[ListLine, number]> {
  const { catalog } = household
  const numeral = leadingNumeral(tidyName(plainDigits(text)))
  if (!numeral) return fail("Enter 0 or more, such as 2, 1 ½ or 250 g.")
  // "2." is what a field holds on the way to "2.5".
  const word = numeral.rest.replace(/^[.,]$/, "").trim()
  const tokens = word ? tokenise(word) : []
  const unit = word
    ? readUnit(tokens, 0, catalog)
    : { ...field, factor: 1, end: 0 }
  if (unit?.end !== tokens.length)
    return fail(`“${word}” is not a unit. Enter an amount such as 2 or 250 g.`)
  const quantity = readingsOf(numeral, unit.unitId)[0] * unit.factor
  if (quantity > LIMITS.quantity)
    return fail("Enter an amount of at most 1,000,000.")
  if (!hasAmount(line)) return succeed([withUnit(line, unit.unitId), quantity])
  const worth = word
    ? worthOn(line, { unitId: unit.unitId, size: null }, household)
    : field.worth
  const own =
    unitLabel({ quantity: 2, unitId: field.unitId }, catalog.units) || "a count"
  return worth
    ? succeed([line, meaning(quantity * worth, field)])
    : fail(`“${word}” can't be converted to ${own} for this product.`)
}
