// Finds the lines that name several products. Where in doubt a line stays one
// row, with the rest of it in the note.
import { FLAVOURED_GOODS, KINDS_OF_GOODS } from "@/constants/words/name-words"
import type { Catalog } from "@/types/catalog"
import { findProduct } from "@/utils/catalog/lookup"
import { stemsOf } from "@/utils/text/words"
import { readAmount } from "../amount/leading-amount"
import { labelEnd } from "../amount/place-amount"
import { isListedGood, namesGoods } from "../match/known-goods"
import { withPlurals, wordList } from "../tokens/phrases"
import { isOneOf, tokenise, type Token } from "../tokens/tokens"
import {
  andWords,
  linkingWords,
  ofWords,
  orWords,
  parts,
  varieties,
} from "../tokens/vocabulary"
import { isBoundary, isRemark, readOpening } from "./asides"
import { joinNotes, readRow, type RowReading } from "./read-row"
import {
  isSign,
  joinedNames,
  nounStartOf,
  stretchesOf,
  type Stretch,
} from "./stretches"

const flavouredGoods = wordList(withPlurals(FLAVOURED_GOODS))
const kindsOfGoods = wordList(KINDS_OF_GOODS)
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
    !ofWords.has(noun[0]?.key) &&
    (!parts.has(noun[0]?.key) || isOneOf(noun[0], "yolk", "yolks")) &&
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
  // "Honey, syrup, or sugar" offers a choice.
  const lastChoice = stretches.findLastIndex(({ tokens }) =>
    orWords.has(tokens[0]?.key)
  )

  function opensGroup(last: ReadStretch, next: ReadStretch, at: number) {
    if (!isPlainGood(next, catalog)) return false
    const hasAnd = next.signs.some(({ key }) => andWords.has(key))
    if (next.row.quantity !== null) {
      return hasAnd || (isListing && !isRestated(last.row.name, next.row.name))
    }
    const isMore = next.signs.some(({ key }) => key === "plus")
    if (!isListing || isMore || !isPlainGood(last, catalog)) return false
    if (hasAnd) return !isJoinedByAnd(last.row.name, next.row.name, catalog)
    if (at < lastChoice) return false
    const third = stretches[at + 1]
    // "1 crab, claws cracked and meat picked" tells of the crab.
    const isTrimming = last.row.amountText && /ed\b/.test(third?.row.note ?? "")
    const isList =
      groups.length > 1 || (isPlainGood(third, catalog) && !isTrimming)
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

/** "1 red and 1 green pepper" names the pepper once. */
const shareNoun = (rows: RowReading[]) =>
  rows.map((row, at) => {
    const [variety, ...noun] = rows[at + 1]?.name.split(" ") ?? []
    return varieties.has(row.name.toLowerCase()) &&
      varieties.has(variety?.toLowerCase())
      ? { ...row, name: [row.name, ...noun].join(" ") }
      : row
  })

function splitGoods(tokens: Token[], catalog: Catalog) {
  const whole = readRow(tokens, catalog)
  const nounStart = nounStartOf(tokens, catalog)
  const stretches = stretchesOf(tokens, nounStart, catalog)
  if (stretches.length === 1 || !whole.name) return [whole]
  if (findProduct(catalog, whole.name) && tokenise(whole.name).some(isSign))
    return [whole]
  const groups = groupStretches(
    stretches.map((one) => ({ ...one, row: readRow(one.tokens, catalog) })),
    nounStart,
    catalog
  )
  return groups.length === 1
    ? [whole]
    : shareClosingNote(
        shareNoun(groups.map((group) => readRow(group, catalog)))
      )
}

/** One reading for each product: "salt and pepper", "2 eggs, 1 l milk". */
export function readGoods(tokens: Token[], catalog: Catalog): RowReading[] {
  const hasEach = tokens.some(({ key }) => key === "each")
  const end = hasEach && readAmount(tokens, 0, catalog)?.end
  if (!end || !isOneOf(tokens[end], "each")) return splitGoods(tokens, catalog)

  // "1 tsp each cumin and coriander" is read as if it said "1 tsp" twice.
  const amount = tokens.slice(0, end)
  const goods = tokens.slice(
    isOneOf(tokens[end + 1], "of", ":") ? end + 2 : end + 1
  )
  const { quantity, otherQuantity, unitId, amountText } = readRow(
    amount,
    catalog
  )
  return splitGoods(goods, catalog).map((row) =>
    row.amountText
      ? row
      : { ...row, quantity, otherQuantity, unitId, amountText }
  )
}
