// Finds the lines that name several products. Where in doubt a line stays one
// row, with the rest of it in the note.
import { PLURAL } from "@/constants/words/english"
import type { Catalog } from "@/types/catalog"
import { findProduct } from "@/utils/catalog/lookup"
import { stemsOf } from "@/utils/text/names"
import { readAmount } from "../amount/leading-amount"
import { labelEnd } from "../amount/place-amount"
import type { RowReading } from "../amount/settle-amount"
import { isListedGood, namesGoods } from "../match/known-goods"
import { hasCapital } from "../tokens/letters"
import {
  isBreak,
  joinNotes,
  textOf,
  tokenise,
  type Token,
} from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import { isBoundary, isRemark, readOpening } from "./asides"
import { isInstruction } from "./name-end"
import { readRow } from "./read-row"
import { isSign, nounStartOf, stretchesOf, type Stretch } from "./stretches"

const LONGEST_GOOD = 4

type ReadStretch = Stretch & { row: RowReading }

/** A short name of something sold, not a remark that mentions food. */
function isPlainGood(stretch: ReadStretch | undefined, catalog: Catalog) {
  if (!stretch) return false
  const { tokens } = stretch
  if (isRemark(tokens.slice(labelEnd(tokens, catalog)))) return false
  const words = tokenise(stretch.row.name)
  const noun = words.slice(readOpening(words).end)
  return (
    noun.length <= LONGEST_GOOD &&
    !WORDS.of.has(noun[0]?.key) &&
    (!WORDS.parts.has(noun[0]?.key) || WORDS.partsAlsoGoods.end(noun, 0) > 0) &&
    (WORDS.joinedNames.end(noun, 0) > 0 ||
      !noun.some(({ key }) => WORDS.linking.has(key))) &&
    namesGoods(stretch.row.name, catalog)
  )
}

const isAmountAndWord = ({ row, tokens }: ReadStretch) =>
  !!tokens[0]?.numeral && row.name === tokens.at(-1)?.text

/** "Cheese and onion crisps" are one product, unlike "salt and black pepper". */
function isJoinedByAnd(left: string, right: ReadStretch, catalog: Catalog) {
  const words = tokenise(right.row.name)
  const isFlavour =
    words.length > 1 && WORDS.flavouredGoods.closes(words) && !PLURAL.test(left)
  return (
    isFlavour ||
    isListedGood(`${left} ${textOf([...right.signs, ...words])}`, catalog)
  )
}

/** "Oil, olive" and "100 g chocolate, hazelnut" say which kind is meant. */
function isKindAfterComma(
  last: RowReading,
  next: ReadStretch,
  isList: boolean,
  catalog: Catalog
) {
  const isTrimming = last.amountText && WORDS.trimmings.has(next.row.name)
  if (isTrimming || WORDS.or.isIn(next.tokens)) return true
  return (
    !isList &&
    (last.amountText !== "" ||
      WORDS.kindsOfGoods.has(last.name.toLowerCase()) ||
      isListedGood(`${next.row.name} ${last.name}`, catalog))
  )
}

/** "3 cups apples, 2 large apples" says the same thing twice. */
function isRestated(first: string, second: string) {
  const [a, b] = [stemsOf(first), stemsOf(second)]
  return (
    a.every((stem) => b.includes(stem)) || b.every((stem) => a.includes(stem))
  )
}

/** Whether a stretch has turned into a note: "butter for the tin". */
const turnsToNote = ({ tokens }: Stretch, start: number) =>
  tokens.some(
    (token, at) =>
      at >= start &&
      isBoundary(tokens, at) &&
      token.key !== ":" &&
      !WORDS.toTaste.end(tokens, at)
  )

/** On a shopping list any name after a comma is a good, known or not. */
function opensItem(last: ReadStretch, next: ReadStretch, catalog: Catalog) {
  const { signs, tokens, row } = next
  if (!row.name || isRemark(tokens)) return false
  if (
    !row.amountText &&
    (WORDS.linking.end(tokens, 0) || isInstruction(tokens, catalog))
  )
    return false
  // "Head and Shoulders" is a brand.
  return (
    signs.some(isBreak) ||
    (tokens.length === 1 &&
      (isListedGood(last.row.name, catalog) ||
        (!hasCapital(row.name) && isListedGood(row.name, catalog))) &&
      !isJoinedByAnd(last.row.name, next, catalog))
  )
}

/** The tokens of each product. */
function groupStretches(
  stretches: ReadStretch[],
  nounStart: number,
  catalog: Catalog,
  isShopping: boolean
) {
  const groups: Token[][] = []
  let head: ReadStretch | undefined
  let isListing = false
  // "Honey, syrup, or sugar" offers a choice.
  const lastChoice = stretches.findLastIndex(({ tokens }) =>
    WORDS.or.has(tokens[0]?.key)
  )
  const areAllCounted =
    stretches.length > 2 && stretches.every(({ row }) => row.quantity)

  function opensGroup(last: ReadStretch, next: ReadStretch, at: number) {
    if (isShopping && opensItem(last, next, catalog)) return true
    const hasAnd = next.signs.some(({ key }) => WORDS.and.has(key))
    const isMore = next.signs.some(
      ({ kind, key }) => kind === "word" && WORDS.plus.has(key)
    )
    // A name that is not known is a good too, where amounts leave no doubt.
    if (!isPlainGood(next, catalog))
      return (
        isListing &&
        isAmountAndWord(next) &&
        (areAllCounted || (hasAnd && !isMore && !!next.row.unitId))
      )
    if (next.row.quantity !== null) {
      return hasAnd || (isListing && !isRestated(last.row.name, next.row.name))
    }
    if (!isListing || isMore || !isPlainGood(last, catalog)) return false
    if (hasAnd) return !isJoinedByAnd(last.row.name, next, catalog)
    if (at < lastChoice) return false
    const isList = groups.length > 1 || isPlainGood(stretches[at + 1], catalog)
    return !isKindAfterComma(last.row, next, isList, catalog)
  }

  stretches.forEach((stretch, at) => {
    if (!head || opensGroup(head, stretch, at)) {
      groups.push([...stretch.tokens])
      isListing = !turnsToNote(stretch, head ? 0 : nounStart)
      head = stretch
    } else {
      for (const token of [...stretch.signs, ...stretch.tokens])
        groups.at(-1)?.push(token)
      isListing = false
    }
  })
  return groups
}

/** A closing "to taste" or "for serving" goes for every product without an amount. */
function shareClosingNote(rows: RowReading[]) {
  const closing = rows.at(-1)?.note.split(", ").at(-1) ?? ""
  if (!WORDS.sharedNotes.end(tokenise(closing), 0)) return rows
  return rows.map((row) =>
    !row.amountText && !row.note.endsWith(closing)
      ? { ...row, note: joinNotes([row.note, closing]) }
      : row
  )
}

/** "1 red and 1 green pepper" names the pepper once. */
const shareNoun = (rows: RowReading[]) =>
  rows.map((row, at) => {
    const [variety, ...noun] = rows[at + 1]?.name.split(" ") ?? []
    return WORDS.varieties.has(row.name.toLowerCase()) &&
      WORDS.varieties.has(variety?.toLowerCase())
      ? { ...row, name: [row.name, ...noun].join(" ") }
      : row
  })

function splitGoods(tokens: Token[], catalog: Catalog, isShopping: boolean) {
  const read = (part: Token[]) => readRow(part, catalog)
  const whole = read(tokens)
  const name = whole[0]?.name
  const mayPart = tokens.some(
    (token, at) => (at > 1 && token.numeral) || isSign(token)
  )
  if (
    !name ||
    !mayPart ||
    (findProduct(catalog, name) && tokenise(name).some(isSign))
  )
    return whole
  const nounStart = nounStartOf(tokens, catalog)
  const stretches = stretchesOf(tokens, nounStart, catalog)
  if (
    stretches
      .slice(1)
      .every((one) => isRemark(one.tokens) && !labelEnd(one.tokens, catalog))
  )
    return whole
  const groups = groupStretches(
    stretches.map((one) => ({
      ...one,
      row: read(one.tokens)[0] as RowReading,
    })),
    nounStart,
    catalog,
    isShopping
  )
  return groups.length === 1
    ? whole
    : shareClosingNote(shareNoun(groups.flatMap(read)))
}

/** One reading for each product: "salt and pepper", "2 eggs, 1 l milk". */
export function readGoods(
  tokens: Token[],
  catalog: Catalog,
  isShopping = false
): RowReading[] {
  const end = WORDS.eachOf.isIn(tokens) && readAmount(tokens, 0, catalog)?.end
  const start = end && WORDS.eachOf.end(tokens, end)
  if (!end || !start) return splitGoods(tokens, catalog, isShopping)

  // "1 tsp each cumin and coriander" is read as if it said "1 tsp" twice.
  const [amount] = readRow(tokens.slice(0, end), catalog)
  return splitGoods(tokens.slice(start), catalog, isShopping).map((row) =>
    row.amountText ? row : { ...row, ...amount, name: row.name, note: row.note }
  )
}
