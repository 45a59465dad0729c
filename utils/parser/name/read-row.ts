import { LIMITS } from "@/constants/limits"
import type { Catalog } from "@/types/catalog"
import { findProduct } from "@/utils/catalog/lookup"
import { times } from "../amount/packs"
import { labelEnd, placeAmount } from "../amount/place-amount"
import { settleAmount, type RowReading } from "../amount/settle-amount"
import { splitMultiplier, splitTrailingUnit } from "../amount/trailing-amount"
import { isListedGood, namesGoods } from "../match/known-goods"
import { hasLetter } from "../tokens/letters"
import {
  insideOf,
  isBreak,
  noteOf,
  textOf,
  tokenise,
  type Token,
} from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import { isRemark } from "./asides"
import { readName } from "./product-name"

/** An emoji may be a whole name. */
const PICTURE = /[\u2600-\u27bf\ud83c-\ud83e]/

export const nameAlone = (name: string): RowReading => ({
  quantity: null,
  otherQuantity: null,
  unitId: null,
  name,
  note: "",
  size: null,
  possibleUnit: null,
  isPerPerson: false,
  amountText: "",
})

/** The tokens that hold the name: past any separator, or inside its brackets. */
function nameTokens(rest: Token[]) {
  const start = rest.findIndex((token) => !isBreak(token) && token.key !== ".")
  const tokens = start < 0 ? [] : rest.slice(start)
  const [only] = tokens
  if (only?.kind !== "bracket" || tokens.length > 1) return tokens
  const inside = tokenise(insideOf(only))
  return /\d/.test(only.text) || isRemark(inside) ? tokens : inside
}

function possibleUnitOf(name: Token[], catalog: Catalog) {
  const [word, next] = name
  if (word?.kind !== "word" || next?.kind !== "word") return null
  const isAbbreviation = /^[^aeiouyA-ZÀ-ÿ]{1,3}$|\.$/.test(word.text)
  const looksLikeUnit =
    WORDS.unitLike.has(word.key) ||
    WORDS.starterUnits.has(word.key) ||
    ((isAbbreviation || WORDS.afterUnit.has(next.key)) &&
      !namesGoods(word.text, catalog) &&
      !WORDS.trimmings.has(word.key))
  return looksLikeUnit &&
    !WORDS.namesLikeAmounts.end(name, 0) &&
    ![name, name.slice(0, 2)].some((words) =>
      isListedGood(textOf(words), catalog)
    )
    ? word.text
    : null
}

/** A name of a storable length; what is cut off goes to the note. */
function fitName(tokens: Token[]): [name: string, overflow: string] {
  const text = textOf(tokens.filter(({ key }) => key !== ")")).replace(
    /[.,]$/,
    ""
  )
  if (!hasLetter(text) && !PICTURE.test(text)) return ["", text]
  if (text.length <= LIMITS.nameLength) return [text, ""]
  const space = text.lastIndexOf(" ", LIMITS.nameLength)
  const cut = space > 0 ? space : LIMITS.nameLength
  return [text.slice(0, cut), text.slice(cut).trim()]
}

/** Reads the tokens as one product, in one or two amounts. The name is "" where they hold none. */
export function readRow(line: Token[], catalog: Catalog): RowReading[] {
  if (findProduct(catalog, textOf(line))) return [nameAlone(textOf(line))]
  const start = labelEnd(line, catalog)
  const { multiple, rest: tokens } = splitMultiplier(line.slice(start))
  const { amount, rest } = placeAmount(tokens, catalog)
  const isCanned = [amount.size?.unitId, amount.unitId].includes("can")
  const reading = readName(nameTokens(rest), catalog, isCanned)

  const isCounted = !amount.unitId && !reading.isKnown
  const trailing = isCounted ? splitTrailingUnit(reading.name, catalog) : null
  const unitId = trailing?.unit.unitId ?? amount.unitId
  const quantity = amount.quantity ?? (multiple === null ? null : 1)
  const factor = (trailing?.unit.factor ?? 1) * (multiple ?? 1)
  const [name, overflow] = fitName(trailing?.rest ?? reading.name)
  const others = new Set(rest)
  const amountText = textOf(
    line.slice(start).filter((token) => !others.has(token))
  )
  const row = {
    ...nameAlone(name),
    quantity: times(quantity, factor),
    otherQuantity: times(amount.otherQuantity, factor),
    unitId,
    size: amount.size ? { ...amount.size, ...(trailing && { unitId }) } : null,
    possibleUnit:
      isCounted && !trailing && quantity
        ? possibleUnitOf(reading.name, catalog)
        : null,
    amountText,
  }
  const label = noteOf(line.slice(0, start))
  const notes = [
    label,
    ...amount.notes,
    overflow,
    ...reading.notes,
    noteOf(reading.tail),
  ]
  return settleAmount(row, notes, line, catalog)
}
