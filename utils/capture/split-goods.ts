// Finds the lines that name several products. Where in doubt a line stays one
// row, with the rest of it in the note.
import {
  FLAVOURED_GOODS,
  JOINED_NAMES,
  KINDS_OF_GOODS,
} from "@/constants/words/name-words"
import type { Catalog } from "@/types/catalog"
import { stemsOf } from "@/utils/text/words"
import { isBoundary, isRemark, readOpening } from "./asides"
import { findExact, isListedGood, namesGoods } from "./known-goods"
import { readAmount } from "./leading-amount"
import { withPlurals, wordList } from "./phrases"
import { joinNotes, readRow, type RowReading } from "./read-row"
import { isOneOf, tokenise, type Token } from "./tokens"
import { andWords, linkingWords, orWords, parts } from "./vocabulary"

const joinedNames = wordList(JOINED_NAMES, JOINED_NAMES.replaceAll("and", "&"))
const flavouredGoods = wordList(withPlurals(FLAVOURED_GOODS))
const kindsOfGoods = wordList(KINDS_OF_GOODS)
const LONGEST_GOOD = 4

/** What lies between two commas or "and"s, and the signs before it. */
type Stretch = { signs: Token[]; tokens: Token[] }
type ReadStretch = Stretch & { row: RowReading }

const isSign = (token: Token) =>
  isOneOf(token, ",", ";") || (andWords.has(token.key) && token.gap === " ")

/** No sign before the first noun counts: "peeled and diced", "1 and 1/2". */
function stretchesOf(tokens: Token[], nounStart: number) {
  let last: Stretch = { signs: [], tokens: [] }
  const stretches = [last]
  let joinedUntil = nounStart
  tokens.forEach((token, at) => {
    joinedUntil = Math.max(joinedUntil, joinedNames.end(tokens, at))
    if (at < joinedUntil || !isSign(token)) last.tokens.push(token)
    else if (!last.tokens.length) last.signs.push(token)
    else stretches.push((last = { signs: [token], tokens: [] }))
  })
  return stretches
}

/** A short name of something sold, not a remark that mentions food. */
function isPlainGood(stretch: ReadStretch | undefined, catalog: Catalog) {
  if (!stretch || isRemark(stretch.tokens)) return false
  const words = tokenise(stretch.row.name)
  const noun = words.slice(readOpening(words).end)
  return (
    noun.length <= LONGEST_GOOD &&
    !parts.has(noun[0]?.key) &&
    (joinedNames.end(noun, 0) > 0 ||
      !noun.some(({ key }) => linkingWords.has(key))) &&
    namesGoods(stretch.row.name, catalog)
  )
}

/** "Cheese and onion crisps" are one product, unlike "salt and black pepper". */
function isJoinedByAnd(left: string, right: string, catalog: Catalog) {
  const words = tokenise(right)
  const isFlavour =
    words.length > 1 && flavouredGoods.closes(words) && !left.endsWith("s")
  return isFlavour || isListedGood(`${left} and ${right}`, catalog)
}

/** "Oil, olive" and "100 g chocolate, hazelnut" say which kind is meant. */
function isKindAfterComma(
  last: RowReading,
  next: ReadStretch,
  isList: boolean,
  catalog: Catalog
) {
  if (next.tokens.some(({ key }) => orWords.has(key))) return true
  return (
    !isList &&
    (last.amountText !== "" ||
      kindsOfGoods.has(last.name.toLowerCase()) ||
      isListedGood(`${next.row.name} ${last.name}`, catalog))
  )
}

/** Whether a stretch has turned into a note: "butter for the tin". */
const turnsToNote = ({ tokens }: Stretch, start: number) =>
  tokens.some(
    (token, at) =>
      at >= start &&
      isBoundary(tokens, at) &&
      token.key !== ":" &&
      !isOneOf(tokens[at + 1], "taste")
  )

/** The tokens of each product. */
function groupStretches(
  stretches: ReadStretch[],
  nounStart: number,
  catalog: Catalog
) {
  const groups: Token[][] = []
  let head: ReadStretch | undefined
  let isListing = false

  function opensGroup(last: ReadStretch, next: ReadStretch, at: number) {
    if (!isPlainGood(next, catalog)) return false
    const hasAnd = next.signs.some(({ key }) => andWords.has(key))
    if (next.row.quantity !== null) {
      // "3 cups apples, 2 large apples" says the same thing twice.
      const isRepeat =
        stemsOf(last.row.name).at(-1) === stemsOf(next.row.name).at(-1)
      return (isListing || hasAnd) && !isRepeat
    }
    const isMore = next.signs.some(({ key }) => key === "plus")
    if (!isListing || isMore || !isPlainGood(last, catalog)) return false
    if (hasAnd) return !isJoinedByAnd(last.row.name, next.row.name, catalog)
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
  const closing = /(?:^|, )((?:to|for|as) [^,]{1,40})$/i.exec(
    rows.at(-1)?.note ?? ""
  )?.[1]
  return rows.map((row) =>
    closing && !row.amountText && !row.note.endsWith(closing)
      ? { ...row, note: joinNotes([row.note, closing]) }
      : row
  )
}

function splitGoods(tokens: Token[], amountEnd: number, catalog: Catalog) {
  const whole = readRow(tokens, catalog)
  const nounStart = amountEnd + readOpening(tokens.slice(amountEnd)).end
  const stretches = stretchesOf(tokens, nounStart)
  const isOneName =
    findExact(whole.name, catalog) && tokenise(whole.name).some(isSign)
  if (stretches.length === 1 || isOneName || !whole.name) return [whole]
  const groups = groupStretches(
    stretches.map((one) => ({ ...one, row: readRow(one.tokens, catalog) })),
    nounStart,
    catalog
  )
  return groups.length === 1
    ? [whole]
    : shareClosingNote(groups.map((group) => readRow(group, catalog)))
}

/** One reading for each product: "salt and pepper", "2 eggs, 1 l milk". */
export function readGoods(tokens: Token[], catalog: Catalog): RowReading[] {
  const end = readAmount(tokens, 0, catalog)?.end ?? 0
  if (!end || !isOneOf(tokens[end], "each"))
    return splitGoods(tokens, end, catalog)

  // "1 tsp each cumin and coriander" is read as if it said "1 tsp" twice.
  const amount = tokens.slice(0, end)
  const goods = tokens.slice(
    isOneOf(tokens[end + 1], "of", ":") ? end + 2 : end + 1
  )
  const { quantity, otherQuantity, unitId, amountText } = readRow(
    amount,
    catalog
  )
  return splitGoods(goods, 0, catalog).map((row) =>
    row.amountText
      ? row
      : { ...row, quantity, otherQuantity, unitId, amountText }
  )
}
