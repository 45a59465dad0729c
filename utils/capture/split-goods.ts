import { FLAVOURED_GOODS, JOINED_NAMES } from "@/constants/words/name-words"
import type { Catalog } from "@/types/catalog"
import { stemsOf } from "@/utils/text/words"
import { isBoundary, isRemark, readOpening } from "./asides"
import { findExact, isListedGood, namesGoods } from "./known-goods"
import { readAmount } from "./leading-amount"
import { withPlurals, wordList } from "./phrases"
import { joinNotes, readRow, type RowReading } from "./read-row"
import { textOf, tokenise, type Token } from "./tokens"
import {
  andWords,
  linkingWords,
  noteOpeners,
  orWords,
  parts,
} from "./vocabulary"

const joinedNames = wordList(JOINED_NAMES, JOINED_NAMES.replaceAll("and", "&"))
const flavouredGoods = wordList(withPlurals(FLAVOURED_GOODS))
const LONGEST_GOOD = 4

/** What lies between two commas or "and"s, and the sign before it. */
type Stretch = { sign: Token[]; tokens: Token[] }

function stretchesOf(tokens: Token[], start: number) {
  let last: Stretch = { sign: [], tokens: tokens.slice(0, start) }
  const stretches = [last]
  for (let at = start; at < tokens.length; at++) {
    const token = tokens[at] as Token
    const joinedEnd = joinedNames.end(tokens, at)
    const isSign =
      /^[,;•]$/.test(token.key) ||
      (andWords.has(token.key) && token.gap === " ")
    if (joinedEnd) {
      last.tokens.push(...tokens.slice(at, joinedEnd))
      at = joinedEnd - 1
    } else if (!isSign) last.tokens.push(token)
    else if (!last.tokens.length) last.sign.push(token)
    else stretches.push((last = { sign: [token], tokens: [] }))
  }
  return stretches
}

/** A short name of something sold, not a remark that mentions food. */
function isPlainGood({ name }: RowReading, catalog: Catalog) {
  const words = tokenise(name)
  const noun = words.slice(readOpening(words, false).end)
  if (!noun.length || noun.length > LONGEST_GOOD) return false
  if (parts.has(noun[0]?.key)) return false
  const isPlain =
    noun.every(({ key }) => !linkingWords.has(key)) ||
    joinedNames.end(noun, 0) > 0
  return isPlain && namesGoods(name, catalog)
}

/** "Cheese and onion crisps", unlike "salt and black pepper". */
function isFlavour(left: RowReading, right: RowReading, catalog: Catalog) {
  const words = tokenise(right.name)
  return (
    !right.hasAmount &&
    words.length > 1 &&
    flavouredGoods.has(words.at(-1)?.key) &&
    !(left.name.endsWith("s") && isListedGood(right.name, catalog))
  )
}

/** Whether a stretch names a further product rather than describing the last. */
function opensRow(
  last: RowReading,
  stretch: Stretch,
  next: RowReading,
  catalog: Catalog
) {
  const { sign, tokens } = stretch
  if (noteOpeners.end(tokens, 0) || !isPlainGood(next, catalog)) return false
  if (next.quantity !== null) {
    // "3 cups apples, 2 large apples" says the same thing twice.
    return stemsOf(last.name).at(-1) !== stemsOf(next.name).at(-1)
  }
  if (sign.some(({ key }) => key === "plus") || !isPlainGood(last, catalog))
    return false
  const isAnd = sign.some(({ key }) => andWords.has(key))
  if (isAnd) {
    const whole = `${last.name} ${textOf(sign)} ${next.name}`
    return !isListedGood(whole, catalog) && !isFlavour(last, next, catalog)
  }
  return !tokens.some(({ key }) => orWords.has(key))
}

/** Whether a list can go on after these tokens, or has turned into a note. */
const isInNote = (tokens: Token[], start: number) =>
  tokens.some(
    (token, at) =>
      at >= start &&
      isBoundary(tokens, at) &&
      token.key !== ":" &&
      !(token.key === "to" && tokens[at + 1]?.key === "taste")
  )

/** One reading for each product of a line: "salt and pepper", "2 eggs, 1 l milk". */
export function readGoods(tokens: Token[], catalog: Catalog): RowReading[] {
  const whole = readRow(tokens, catalog)
  const amountEnd = readAmount(tokens, 0, catalog)?.end ?? 0
  const isEach = tokens[amountEnd]?.key === "each"
  const rest = isEach
    ? tokens.filter(
        (_, at) =>
          at !== amountEnd &&
          !(at === amountEnd + 1 && /^(?:of|:)$/.test(_.key))
      )
    : tokens
  const nounStart = amountEnd + readOpening(rest.slice(amountEnd), false).end
  const [first, ...others] = stretchesOf(rest, nounStart)
  const isOneName =
    findExact(whole.name, catalog) &&
    tokenise(whole.name).some(({ key }) => key === "," || andWords.has(key))
  if (!first || isOneName || (!others.length && !isEach)) return [whole]

  const groups = [first.tokens]
  let last = readRow(first.tokens, catalog)
  if (!last.name) return [whole]
  const isAmounted = last.hasAmount && !isEach
  let isListing = !isInNote(first.tokens, nounStart)
  for (const stretch of others) {
    const next = readRow(stretch.tokens, catalog)
    const isComma = stretch.sign.every(({ key }) => !andWords.has(key))
    // After "100 g cheese," a bare "cheddar" says which cheese.
    const mayOpen =
      next.quantity === null
        ? isListing &&
          !(isComma && isAmounted && groups.length === 1 && !isBareList(others))
        : isListing || !isComma
    if (
      mayOpen &&
      !isRemark(stretch.tokens) &&
      opensRow(last, stretch, next, catalog)
    ) {
      groups.push([...stretch.tokens])
      last = next
      isListing = !isInNote(stretch.tokens, 0)
    } else {
      for (const token of [...stretch.sign, ...stretch.tokens])
        groups.at(-1)?.push(token)
      isListing = false
    }
  }
  if (groups.length === 1 && !isEach) return [whole]
  return share(
    groups.map((group) => readRow(group, catalog)),
    isEach
  )

  function isBareList(stretches: Stretch[]) {
    return (
      stretches.length > 1 &&
      stretches
        .slice(0, LONGEST_GOOD)
        .every((one) => isPlainGood(readRow(one.tokens, catalog), catalog))
    )
  }
}

/** "1 tsp each" goes for every product, and so does a closing "to taste". */
function share(rows: RowReading[], isEach: boolean) {
  const [first] = rows
  const closing = /(?:^|, )((?:to|for|as) .*)$/i.exec(
    rows.at(-1)?.note ?? ""
  )?.[1]
  return rows.map((row) => ({
    ...row,
    ...(isEach && first && !row.hasAmount
      ? {
          quantity: first.quantity,
          unitId: first.unitId,
          otherQuantity: first.otherQuantity,
        }
      : {}),
    note:
      closing && !row.hasAmount && !row.note.endsWith(closing)
        ? joinNotes([row.note, closing])
        : row.note,
  }))
}
