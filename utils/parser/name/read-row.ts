import { LIMITS } from "@/constants/limits"
import { STARTER_UNITS } from "@/constants/starter-units"
import { UNIT_LIKE_WORDS } from "@/constants/words/amount-words"
import type { ParsedRow } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import { findProduct } from "@/utils/catalog/lookup"
import { labelEnd, placeAmount } from "../amount/place-amount"
import { takeSize } from "../amount/size"
import {
  readAddition,
  splitMultiplier,
  splitTrailingUnit,
} from "../amount/trailing-amount"
import { isListedGood } from "../match/known-goods"
import { hasLetter } from "../tokens/letters"
import { withPlurals, wordList } from "../tokens/phrases"
import {
  insideOf,
  isBreak,
  isOneOf,
  noteOf,
  textOf,
  tokenise,
  type Token,
} from "../tokens/tokens"
import { namesLikeAmounts } from "../tokens/vocabulary"
import { isRemark } from "./asides"
import { readName } from "./product-name"

/** One product's part of a line. Its quantity is as written, even 0 or NaN. */
export type RowReading = Omit<ParsedRow, "source" | "section"> & {
  /** The amount as written, even a vague one; "" for none. */
  amountText: string
}

// A starter unit that the user deleted may still be meant as one.
const unitLikeWords = wordList(
  withPlurals(UNIT_LIKE_WORDS),
  withPlurals(STARTER_UNITS.map(({ name }) => name).join(", "))
)

const tinned = wordList("chopped tomatoes")

export const joinNotes = (notes: string[]) => notes.filter(Boolean).join(", ")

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
  if (namesLikeAmounts.end(name, 0)) return null
  const isAbbreviation = /^[a-zß-ÿ]{1,2}$|\.$/.test(word.text)
  const looksLikeUnit =
    (isAbbreviation || isOneOf(next, "of")) && !isListedGood(word.text, catalog)
  return looksLikeUnit || unitLikeWords.has(word.key) ? word.text : null
}

/** A name of a storable length; what is cut off goes to the note. */
function fitName(tokens: Token[]): [name: string, overflow: string] {
  const text = textOf(tokens.filter(({ key }) => key !== ")")).replace(
    /[.,]$/,
    ""
  )
  if (!hasLetter(text) && !/\p{So}/u.test(text)) return ["", text]
  if (text.length <= LIMITS.nameLength) return [text, ""]
  const space = text.lastIndexOf(" ", LIMITS.nameLength)
  const cut = space > 0 ? space : LIMITS.nameLength
  return [text.slice(0, cut), text.slice(cut).trim()]
}

/** Reads the tokens as one product. The name is "" where they hold none. */
export function readRow(line: Token[], catalog: Catalog): RowReading {
  if (findProduct(catalog, textOf(line))) return nameAlone(textOf(line))
  const start = labelEnd(line, catalog)
  const { times, rest: tokens } = splitMultiplier(line.slice(start))
  const { amount, rest } = placeAmount(tokens, catalog)
  const words = nameTokens(rest)
  // Cups of chopped tomatoes are cut at home, and grams of them come in a tin.
  const isCanned =
    (amount.size?.unitId ?? amount.unitId) === "can" ||
    ((amount.unitId === "g" || !amount.quantity) && tinned.end(words, 0) > 0)
  const reading = readName(words, catalog, isCanned)

  const isCounted = !amount.unitId && !reading.isKnown
  const trailing = isCounted ? splitTrailingUnit(reading.name, catalog) : null
  const unitId = trailing?.unit.unitId ?? amount.unitId
  const quantity = amount.quantity ?? (times === null ? null : 1)
  const addition = quantity ? readAddition(reading.tail, unitId, catalog) : null
  const factor = (trailing?.unit.factor ?? 1) * (times ?? 1)
  const total = (value: number | null) =>
    value === null ? null : value * factor + (addition?.quantity ?? 0)

  const [name, overflow] = fitName(trailing?.rest ?? reading.name)
  const { size, notes } = takeSize(
    {
      name,
      unitId,
      quantity: quantity && quantity * factor,
      size: amount.size ?? null,
    },
    [
      ...amount.notes,
      overflow,
      ...reading.notes,
      noteOf(addition?.tail ?? reading.tail),
    ],
    catalog
  )
  const others = new Set(rest)
  return {
    quantity: total(quantity),
    otherQuantity: total(amount.otherQuantity),
    unitId,
    name,
    note: joinNotes([noteOf(line.slice(0, start)), ...notes]),
    size,
    isPerPerson: false,
    possibleUnit:
      isCounted && !trailing && quantity
        ? possibleUnitOf(reading.name, catalog)
        : null,
    amountText: textOf(line.slice(start).filter((token) => !others.has(token))),
  }
}
