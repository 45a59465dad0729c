// A number left in a note does not scale, so those that tell the row's amount are taken out.
import type { Amount, Catalog, Equivalent } from "@/types/catalog"
import { isBoundary } from "../name/asides"
import {
  insideOf,
  isBreak,
  isDash,
  noteOf,
  tokenise,
  type Token,
} from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import {
  lengthEnd,
  readMeasure,
  restatementsEnd,
  type Measure,
} from "./measures"
import { readSecondMeasure, type Measured } from "./second-measure"

type NotedAmounts = {
  notes: string[]
  size: Equivalent | null
  /** The amount said again in its own family: "1 pint (600 ml)". */
  restated: (Amount & { quantity: number }) | null
  /** More of the same: "plus 2 tbsp for dusting". */
  additions: (Measure & { note: string })[]
  isPerPerson: boolean
}

const LONGEST_NOTE = 300
const MOST_NESTED = 3

function readAddition(clause: Token[], catalog: Catalog) {
  const start = WORDS.plus.end(clause, 0)
  const at = WORDS.leadIns.skip(clause, start)
  const more =
    start && !WORDS.vagueAmounts.end(clause, at)
      ? readMeasure(clause, at, catalog)
      : null
  if (!more?.quantity) return null
  const end = WORDS.extra.skip(
    clause,
    restatementsEnd(clause, more.end, catalog)
  )
  const next = WORDS.sizes.skip(clause, WORDS.of.skip(clause, end))
  return isBoundary(clause, next)
    ? { ...more, note: noteOf(clause.slice(end)) }
    : null
}

/** Cuts before each comma, bracket and "plus". What follows another choice or number belongs to that. */
function clausesOf(tokens: Token[]) {
  const clauses: Token[][] = []
  let isOpen = false
  tokens.forEach((token, at) => {
    const before = tokens[at - 1]
    const isSign = isBreak(token) && !(isDash(token) && before?.numeral)
    const opens =
      token.kind === "bracket" ||
      before?.kind === "bracket" ||
      WORDS.plus.has(token.key)
    if (!before || isSign || (opens && !isOpen && !isBreak(before)))
      clauses.push([])
    isOpen = !isSign && (isOpen || WORDS.or.has(token.key) || !!token.numeral)
    clauses.at(-1)?.push(token)
  })
  return clauses
}

export function takeAmounts(row: Measured, notes: string[], catalog: Catalog) {
  const taken: NotedAmounts = {
    notes: [],
    size: row.size,
    restated: null,
    additions: [],
    isPerPerson: false,
  }

  /** What is left of a clause that told an amount, or null for any other. */
  function take(clause: Token[], depth: number, mayAdd: boolean) {
    const [first] = clause
    if (first?.kind === "bracket") {
      const left = sift(insideOf(first), depth + 1)
      return left === insideOf(first) ? null : left && `(${left})`
    }
    if (first && WORDS.perPerson.end(clause, 0) === clause.length) {
      taken.isPerPerson = true
      return ""
    }
    const addition = mayAdd && readAddition(clause, catalog)
    if (addition) taken.additions.push(addition)
    const second = readSecondMeasure(clause, row, catalog)
    taken.size ??= second?.size ?? null
    if (second && !second.size) taken.restated ??= second.stated
    return addition ? "" : second && sift(second.note, depth + 1)
  }

  function sift(note: string, depth: number): string {
    if (!note || note.length > LONGEST_NOTE || depth > MOST_NESTED) return note
    let isChanged = false
    let isSharedOut = false
    const kept = clausesOf(tokenise(note)).flatMap((clause) => {
      const start = isBreak(clause[0]) ? 1 : 0
      const text = take(clause.slice(start), depth, !isSharedOut)
      // "2 for the dough, plus 1 for the glaze" adds nothing.
      isSharedOut ||=
        text === null && !!clause[start]?.numeral && !lengthEnd(clause, start)
      if (text === null) return clause
      isChanged = true
      return text
        ? [...clause.slice(0, start), { ...(clause[start] as Token), text }]
        : []
    })
    return isChanged ? noteOf(kept) : note
  }

  taken.notes = notes.map((note) => sift(note, 0))
  return taken
}
