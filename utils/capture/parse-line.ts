import { LIMITS } from "@/constants/limits"
import type { ParsedRow } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import {
  leadingNumeral,
  plainDigits,
  readingsOf,
} from "@/utils/amounts/read-number"
import { findByName } from "@/utils/catalog/lookup"
import { tidyName } from "@/utils/text/names"

function unitNamed(word: string, catalog: Catalog) {
  for (const form of [word, word.replace(/s$/, "")]) {
    const unit = findByName(catalog.units, form)
    if (unit) return { unitId: unit.id, factor: 1 }
    const synonym = findByName(catalog.unitSynonyms, form)
    if (synonym) return synonym
  }
  return null
}

/** The rows of one line; none where no product name is left. */
export function parseLine(source: string, catalog: Catalog): ParsedRow[] {
  const text = tidyName(plainDigits(source)).replace(/^[-•*▢ ]+/, "")
  const numeral = leadingNumeral(text)
  const words = (numeral?.rest ?? text).trim().split(" ")
  const unit = numeral && words[1] ? unitNamed(words[0] ?? "", catalog) : null
  const [name = "", ...notes] = words
    .slice(unit ? 1 : 0)
    .join(" ")
    .split(", ")
  if (!name) return []
  const unitId = unit?.unitId ?? null
  const [likely, other] = numeral ? readingsOf(numeral, unitId) : []
  const factor = unit?.factor ?? 1
  return [
    {
      source,
      quantity: likely ? likely * factor : null,
      otherQuantity: other ? other * factor : null,
      unitId,
      name,
      note: notes.join(", "),
      possibleUnit: null,
    },
  ]
}

/** Why typed text cannot be taken, or null if it can. */
export function checkTypedLine(source: string): string | null {
  const text = tidyName(plainDigits(source))
  if (text.length > LIMITS.nameLength) {
    return `Use at most ${LIMITS.nameLength} characters.`
  }
  const value = leadingNumeral(text)?.value
  if (/^-\d/.test(text) || value === 0) return "The amount must be above 0."
  return (value ?? 0) > LIMITS.quantity ? "That amount is too large." : null
}
