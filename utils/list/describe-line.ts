import type { Lookup, Unit } from "@/types/catalog"
import type { ListLine } from "@/types/plan"
import { formatAmount, formatQuantity, unitLabel } from "@/utils/amounts/format"
import { EPSILON, inHandyUnit } from "@/utils/amounts/units"
import { amountOf, hasAmount, toBuy, toPickUp } from "./line"

/** A quantity of this line as a shopper would write it; "" for "some". */
export const describeQuantity = (
  line: ListLine,
  quantity: number,
  units: Lookup<Unit>
) => formatAmount(inHandyUnit(amountOf(line, quantity), units), units)

/** A field's label with the unit that it is typed in: "At home (cups)". */
export function withUnitOf(line: ListLine, label: string, units: Lookup<Unit>) {
  const unit = unitLabel({ quantity: 2, unitId: line.unitId }, units)
  return unit ? `${label} (${unit})` : label
}

/** What is to buy, or on a ticked line what was just bought. */
export const shownQuantity = (line: ListLine) =>
  line.status === "ticked" ? line.lastTickQty : toBuy(line)

/** "400 g", "2⅔ · buy 3" or "". The screen, widget, print and share all show this. */
export function describeAmount(line: ListLine, units: Lookup<Unit>) {
  const text = describeQuantity(line, shownQuantity(line), units)
  const [exact, whole] = [toBuy(line), toPickUp(line)].map((quantity) =>
    formatQuantity(quantity, line.unitId)
  )
  return hasAmount(line) && exact !== whole ? `${text} · buy ${whole}` : text
}

/** The notes of a line's needs, each remark once: "small" and "small, chopped" give the latter. */
export const describeNotes = (line: ListLine) =>
  [
    ...new Set(
      line.needs.flatMap((need) => need.note.split(/[,;] (?![^(]*\))/))
    ),
  ]
    .filter(Boolean)
    .join(", ")

/** For a line that reopened: "300 g already bought". */
export function describeEarlierPurchase(line: ListLine, units: Lookup<Unit>) {
  const earlier =
    line.boughtQty - (line.status === "ticked" ? line.lastTickQty : 0)
  if (earlier < EPSILON || !hasAmount(line)) return ""
  return `${describeQuantity(line, earlier, units)} already bought`
}

/** The second line of a row. */
export const describeDetails = (line: ListLine, units: Lookup<Unit>) =>
  [describeEarlierPurchase(line, units), describeNotes(line)]
    .filter(Boolean)
    .join(" · ")

/** What is left of a line after stock, for Stock Check. */
export function describeRemainder(line: ListLine, units: Lookup<Unit>) {
  if (line.isDeleted) return "Deleted"
  if (line.status === "ticked") return "Already bought"
  if (line.status === "removed")
    return line.stockQty > 0 ? "All at home" : "None needed"
  const isReduced = hasAmount(line) && line.stockQty + line.boughtQty > 0
  return isReduced ? `${describeAmount(line, units)} to buy` : ""
}
