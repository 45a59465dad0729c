import { LIMITS } from "@/constants/limits"
import { UNIT_LIKE_WORDS } from "@/constants/words/amount-words"
import { STARTER_UNITS } from "@/constants/starter-units"
import type { ParsedRow } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import { isJoiner, isRemark, preparationEnd } from "./asides"
import { findExact, isListedGood } from "./known-goods"
import { readAmount, type AmountReading } from "./leading-amount"
import { withPlurals, wordList } from "./phrases"
import { readName } from "./product-name"
import {
  insideOf,
  isBreak,
  noteOf,
  textOf,
  tokenise,
  type Token,
} from "./tokens"
import {
  readAddition,
  readTrailingAmount,
  splitMultiplier,
  splitTrailingUnit,
  type Placed,
} from "./trailing-amount"
import {
  articles,
  andWords,
  ofWords,
  parts,
  unitsAlsoGoods,
} from "./vocabulary"

/** One product's part of a line. Its quantity is as written, even 0 or NaN. */
export type RowReading = Omit<ParsedRow, "source"> & {
  /** Whether it has any amount, even a vague one. */
  hasAmount: boolean
  amountText: string
}

const NO_AMOUNT: AmountReading = {
  quantity: null,
  otherQuantity: null,
  unitId: null,
  notes: [],
  end: 0,
}
// A starter unit that the user deleted may still be meant as one.
const unitLikeWords = wordList(
  withPlurals(UNIT_LIKE_WORDS),
  withPlurals(STARTER_UNITS.map(({ name }) => name).join(", "))
)
const LONGEST_LABEL = 6

/** The index after "Optional:" or "For the sauce:", where a product follows. */
function labelEnd(tokens: Token[], catalog: Catalog) {
  const colon = tokens
    .slice(0, LONGEST_LABEL)
    .findIndex(({ key }) => key === ":")
  if (colon < 1 || tokens[0]?.kind === "number") return 0
  const label = tokens.slice(0, colon)
  const after = tokens.slice(
    readAmount(tokens, colon + 1, catalog)?.end ?? colon + 1
  )
  const isLabel = isRemark(label) || !isListedGood(textOf(label), catalog)
  return isLabel && !isRemark(after) ? colon + 1 : 0
}

/** The index after "finely grated zest and juice of", or 0. */
function partsEnd(tokens: Token[]) {
  let hasPart = false
  for (let at = 0; at < tokens.length;) {
    const token = tokens[at] as Token
    const isOf = ofWords.has(token.key) || token.key === "from"
    if (hasPart && isOf) return at + 1
    if (hasPart && /^(?:eine[rs]|\d)/.test(token.key) && at + 1 < tokens.length)
      return at
    hasPart ||= parts.has(token.key)
    const isFiller =
      isJoiner(token) ||
      andWords.has(token.key) ||
      articles.has(token.key) ||
      token.key === "fresh"
    const end =
      preparationEnd(tokens, at) ||
      (parts.has(token.key) || isFiller ? at + 1 : 0)
    if (!end) break
    at = end
  }
  return 0
}

function readLeading(tokens: Token[], catalog: Catalog): Placed | null {
  const start = partsEnd(tokens)
  const amount = readAmount(tokens, start, catalog)
  if (!amount) return null
  const rest = tokens.slice(amount.end)
  if (start && isRemark(rest)) return null
  const taken = textOf(tokens.slice(0, start)).replace(/ \S+$/, (last) =>
    /^ (?:of|from|de|d'|di|von|van)$/i.test(last) ? "" : last
  )
  return { amount: { ...amount, notes: [taken, ...amount.notes] }, rest }
}

/** "4 cloves, whole" has no unit: the cloves are the product. */
function withUnitAsName(tokens: Token[], placed: Placed): Placed {
  const { amount, rest } = placed
  const at = tokens.length - rest.length - 1
  if (!amount.unitId || !unitsAlsoGoods.has(tokens[at]?.key)) return placed
  if (!isRemark(rest) && !isBreak(rest[0])) return placed
  const unitId = amount.packId ? amount.unitId : null
  return { amount: { ...amount, unitId }, rest: tokens.slice(at) }
}

function placeAmount(tokens: Token[], catalog: Catalog): Placed {
  const leading = readLeading(tokens, catalog)
  if (leading) return withUnitAsName(tokens, leading)
  return (
    readTrailingAmount(tokens, catalog) ?? { amount: NO_AMOUNT, rest: tokens }
  )
}

/** The tokens that hold the name, past separators, or inside its brackets. */
function nameTokens({ rest }: Placed) {
  const start = rest.findIndex((token) => !isBreak(token) && token.key !== ".")
  const tokens = start < 0 ? [] : rest.slice(start)
  const [only] = tokens
  const inside =
    only?.kind === "bracket" && tokens.length === 1
      ? tokenise(insideOf(only))
      : null
  return inside && !/\d/.test(only?.text ?? "") && !isRemark(inside)
    ? inside
    : tokens
}

function possibleUnitOf(name: Token[], catalog: Catalog) {
  const [word, next] = name
  if (word?.kind !== "word" || next?.kind !== "word") return null
  const isAbbreviation = word.text.endsWith(".") || word.key.length <= 2
  const isUnknown = isAbbreviation || next.key === "of"
  return unitLikeWords.has(word.key) ||
    (isUnknown && !isListedGood(word.text, catalog))
    ? word.text
    : null
}

/** A name of a storable length; what is cut off goes to the note. */
function fitName(tokens: Token[]): [name: string, overflow: string] {
  const text = textOf(
    tokens.map((token) =>
      token.key === ")" ? { ...token, text: "", gap: "" } : token
    )
  ).replace(/[.,]$/, "")
  if (text.length <= LIMITS.nameLength) return [text, ""]
  const space = text.lastIndexOf(" ", LIMITS.nameLength)
  const cut = space > 0 ? space : LIMITS.nameLength
  return [text.slice(0, cut), text.slice(cut).trim()]
}

export const joinNotes = (notes: string[]) => notes.filter(Boolean).join(", ")

/** Reads the tokens as one product. The name is "" where they hold none. */
export function readRow(all: Token[], catalog: Catalog): RowReading {
  const isWholeName = findExact(textOf(all), catalog) !== undefined
  const labelled = isWholeName ? 0 : labelEnd(all, catalog)
  const { times, rest: tokens } = splitMultiplier(all.slice(labelled))
  const placed = isWholeName
    ? { amount: NO_AMOUNT, rest: all }
    : placeAmount(tokens, catalog)
  const { amount } = placed
  const isCanned = (amount.packId ?? amount.unitId) === "can"
  const reading = readName(nameTokens(placed), catalog, isCanned)

  const isCounted = !amount.unitId && !reading.isKnown
  const trailing = isCounted ? splitTrailingUnit(reading.name, catalog) : null
  const unitId = trailing?.unit.unitId ?? amount.unitId
  const factor = (trailing?.unit.factor ?? 1) * (isWholeName ? 1 : (times ?? 1))
  const quantity = amount.quantity ?? (times === null || isWholeName ? null : 1)
  const added =
    quantity === null ? 0 : readAddition(reading.tail, unitId, catalog)
  const scaled = (value: number | null) =>
    value === null ? null : value * factor + added

  const unused = new Set(placed.rest)
  const [name, overflow] = fitName(trailing?.rest ?? reading.name)
  return {
    quantity: scaled(quantity),
    otherQuantity: scaled(amount.otherQuantity),
    unitId,
    name: /[\p{L}\p{So}]/u.test(name) ? name : "",
    note: joinNotes([
      noteOf(all.slice(0, labelled)),
      ...amount.notes,
      overflow,
      ...reading.notes,
      noteOf(reading.tail),
    ]),
    possibleUnit:
      isCounted && !trailing && quantity !== null
        ? possibleUnitOf(reading.name, catalog)
        : null,
    amountText: textOf(all.filter((token) => !unused.has(token))),
    hasAmount: amount !== NO_AMOUNT || quantity !== null,
  }
}
