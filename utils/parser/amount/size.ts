// A pack size or second measure must scale with the recipe, so it leaves the
// note and becomes a ratio.
import * as words from "@/constants/words/amount-words"
import type { Amount, Catalog, Equivalent } from "@/types/catalog"
import { conversionFactor, rootOf } from "@/utils/amounts/units"
import { stemsOf } from "@/utils/text/words"
import { readOpening } from "../name/asides"
import { wordList } from "../tokens/phrases"
import {
  insideOf,
  isBreak,
  noteOf,
  tokenise,
  type Token,
} from "../tokens/tokens"
import { readAmount } from "./leading-amount"
import { lengthEnd } from "./measures"

const eachWords = wordList(words.EACH_WORDS)
const totalWords = wordList(words.TOTAL_WORDS)
const sizeLeads = wordList(
  words.SIZE_LEADS,
  words.ABOUT_WORDS,
  words.EACH_WORDS,
  words.TOTAL_WORDS
)
const sealedPacks = wordList(words.SEALED_PACKS)
const changesWeight = wordList(words.CHANGES_WEIGHT)
const LONGEST_NOTE = 200
const MOST_NESTED = 3

type Row = Amount & { name: string; size: Equivalent | null }

/** Weight is the surest measure and a piece the least, so a can is told in grams. */
const sureness = (unitId: string | null, { units }: Catalog) =>
  unitId ? ["ml", "g"].indexOf(rootOf(unitId, units).rootId ?? "") : -2

/** Reads "about 300 g", "14 oz each" or "2 medium"; null if it says anything else. */
function readClause(clause: Token[], row: Row, catalog: Catalog) {
  const start = sizeLeads.skip(clause, 0)
  const stated = lengthEnd(clause, start)
    ? null
    : readAmount(clause, start, catalog)
  if (!stated?.quantity || !row.quantity) return null
  const rest = clause.slice(sizeLeads.skip(clause, stated.end))
  const opening = readOpening(rest)
  const noun = rest.slice(sizeLeads.skip(rest, opening.end))
  const isOfRow =
    !noun.length ||
    (noun.length <= 2 &&
      stemsOf(noteOf(noun)).at(-1) === stemsOf(row.name).at(-1))
  const isBareNumber = clause.length === 1
  if (!isOfRow || isBareNumber || changesWeight.isIn(rest)) return null

  const note = [...stated.notes, noteOf(rest.slice(0, opening.end))]
    .filter(Boolean)
    .join(", ")
  if (stated.size) {
    const { unitId, quantity, inUnitId } = stated.size
    const factor = conversionFactor(inUnitId, row.unitId, catalog.units)
    if (factor)
      return {
        note,
        size: { unitId, quantity: quantity * factor, inUnitId: row.unitId },
      }
  }
  const isEach =
    eachWords.isIn(clause) ||
    (sealedPacks.has(row.unitId) && !totalWords.isIn(clause))
  const factor = conversionFactor(stated.unitId, row.unitId, catalog.units)
  if (factor) {
    if (!row.unitId) return null
    const size = {
      unitId: null,
      quantity: stated.quantity * factor,
      inUnitId: row.unitId,
    }
    return { note, size: isEach ? size : null }
  }
  const ratio = stated.quantity / (isEach ? 1 : row.quantity)
  const size =
    sureness(stated.unitId, catalog) >= sureness(row.unitId, catalog) || isEach
      ? { unitId: row.unitId, quantity: ratio, inUnitId: stated.unitId }
      : {
          unitId: stated.unitId,
          quantity: row.quantity / stated.quantity,
          inUnitId: row.unitId,
        }
  return { note, size }
}

/** The row's size, and its notes without the clauses that only restate its amount. */
export function takeSize(row: Row, notes: string[], catalog: Catalog) {
  let { size } = row

  function without(note: string, depth: number): string {
    if (!/\d/.test(note) || note.length > LONGEST_NOTE || depth > MOST_NESTED)
      return note
    const kept: Token[] = []
    let clause: Token[] = []
    const keep = (text: string, like: Token) => kept.push({ ...like, text })
    function close() {
      const read = readClause(clause, row, catalog)
      size ??= read?.size ?? null
      const left = read && without(read.note, depth + 1)
      if (!read) kept.push(...clause)
      else if (left) keep(left, clause[0] as Token)
      else if (kept.at(-1)?.kind === "mark") kept.pop()
      clause = []
    }
    for (const token of tokenise(note)) {
      if (token.kind !== "bracket" && !isBreak(token)) {
        clause.push(token)
        continue
      }
      // The dash of a range parts nothing.
      if (
        token.kind === "mark" &&
        clause.at(-1)?.numeral &&
        token.key !== ","
      ) {
        clause.push(token)
        continue
      }
      // What follows an alternative measures that, and not the row.
      const before = kept.length
      close()
      const isOwn = !kept.slice(before).some(({ kind }) => kind === "number")
      const inside = token.kind === "bracket" && isOwn ? insideOf(token) : ""
      const left = without(inside, depth + 1)
      if (left === inside) kept.push(token)
      else if (left) keep(`(${left})`, token)
    }
    close()
    return noteOf(kept)
  }

  const left = row.quantity ? notes.map((note) => without(note, 0)) : notes
  return { size, notes: left }
}
