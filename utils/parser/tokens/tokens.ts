import { entriesOf, LANGUAGES, listOf, splitList } from "@/constants/words"
import { leadingNumeral, type Numeral } from "@/utils/amounts/read-number"
import { foldLetters } from "@/utils/text/names"
import { hasLetter, LETTERS } from "./letters"

export type Token = {
  /** A bracket holds all that is inside it. */
  kind: "word" | "number" | "bracket" | "mark"
  text: string
  /** What word lists are compared with. */
  key: string
  /** What stood between it and the token before. */
  gap: "" | " " | "-"
  /** Missing from a number that cannot be read, such as 1/0 or 1.2.3. */
  numeral?: Numeral
}

const WORD = new RegExp(
  `(?:[dlDL]|[uU]n|[mM]ezz)['’](?=[${LETTERS}\\d])|[${LETTERS}][${LETTERS}®™]{0,60}(?:(?:['’-]|\\.-)[${LETTERS}®™]{1,60}){0,6}['’.]?`,
  "uy"
)
const NUMBER_START = /\d|(?<![\wÀ-ž])[.,]\d/y
// Ordinals, volts, watts, oven heats and ratios count nothing.
const NUMBERED_WORD =
  /(?:\d?(?:1st|2nd|3rd|\dth)|\d{1,3}[vVwW]|\d{3}[CF]|\d\d?:\d\d?)(?![\wÀ-ž])/y
const NUMBER_RUN = /[.,]?\d+(?:[.,/]+\d+|[eE][+-]?\d+)*/y
const RUNS_ON = /^(?:[.,/]*|[eE][+-]?)\d/
const LONGEST_NUMBER = 32
const OPENING = "([{（【"
const CLOSING = ")]}）】"

/** `foldLetters`, without hyphens and full stops. */
export const foldWords = (text: string) =>
  /^[a-zA-Z]*$/.test(text)
    ? text.toLowerCase()
    : foldLetters(text)
        .replace(/[-.][-. ]*| [-. ]+/g, " ")
        .trim()

const valuesOf = (name: "numbers" | "factors") =>
  new Map(
    entriesOf(name).flatMap(([list, value]) =>
      splitList(list).map((word) => [foldWords(word), value])
    )
  )

export const numberWords = valuesOf("numbers")
for (const { counting } of LANGUAGES)
  for (const [at, word] of (counting ? splitList(counting) : []).entries())
    numberWords.set(foldWords(word), at + 1)
export const factorWords = valuesOf("factors")

// "two-pound" and "inch-thick" are read as two words, "sun-dried" as one.
const endsAtHyphen = new Set([
  ...numberWords.keys(),
  ...factorWords.keys(),
  ...splitList(listOf("lengths")),
])

function matchAt(pattern: RegExp, text: string, at: number) {
  pattern.lastIndex = at
  return pattern.exec(text)?.[0]
}

type Piece = Pick<Token, "kind" | "text" | "numeral">

function bracketAt(text: string, start: number): Piece | undefined {
  if (!OPENING.includes(text.charAt(start))) return
  let end = start + 1
  for (let depth = 1; depth > 0 && end < text.length; end++) {
    if (OPENING.includes(text.charAt(end))) depth++
    if (CLOSING.includes(text.charAt(end))) depth--
  }
  return { kind: "bracket", text: text.slice(start, end) }
}

function numberAt(text: string, start: number): Piece | undefined {
  if (!matchAt(NUMBER_START, text, start)) return
  const word = matchAt(NUMBERED_WORD, text, start)
  if (word) return { kind: "word", text: word }
  const window = text.slice(start, start + LONGEST_NUMBER)
  const found = leadingNumeral(window)
  const fillsWindow = !found?.rest && window.length === LONGEST_NUMBER
  if (!found || fillsWindow || RUNS_ON.test(found.rest)) {
    return { kind: "number", text: matchAt(NUMBER_RUN, text, start) ?? window }
  }
  const written = window.slice(0, window.length - found.rest.length)
  return { kind: "number", text: written, numeral: found }
}

function wordAt(text: string, start: number): Piece | undefined {
  const word = matchAt(WORD, text, start)
  if (!word) return
  const first = word.slice(0, Math.max(word.indexOf("-"), 0))
  return {
    kind: "word",
    text: endsAtHyphen.has(first.toLowerCase()) ? first : word,
  }
}

/** Whether a hyphen only ties a number to its word: "8-ounce", "8- ounce". */
function isTie(text: string, at: number, last: Token | undefined) {
  if (text.charAt(at) !== "-" || !last) return false
  const isGlued = text.charAt(at - 1) !== " "
  const next = isGlued && text.charAt(at + 1) === " " ? at + 2 : at + 1
  return (
    (last.kind === "number" || endsAtHyphen.has(last.key)) &&
    hasLetter(text.charAt(next))
  )
}

/** Splits a `cleanLine` text, in one pass. */
export function tokenise(text: string): Token[] {
  const tokens: Token[] = []
  let gap: Token["gap"] = ""
  for (let at = 0; at < text.length;) {
    const char = text.charAt(at)
    if (char === " " || isTie(text, at, tokens.at(-1))) {
      gap = char === " " ? " " : "-"
      at++
      continue
    }
    const piece = wordAt(text, at) ??
      numberAt(text, at) ??
      bracketAt(text, at) ?? { kind: "mark", text: char }
    const key = piece.kind === "word" ? foldWords(piece.text) : piece.text
    const { kind, numeral } = piece
    tokens.push({ kind, text: piece.text, key, gap, numeral })
    at += piece.text.length
    gap = ""
  }
  return tokens
}

export const textOf = (tokens: Token[]) =>
  tokens.map(({ gap, text }, at) => (at ? gap + text : text)).join("")

/** What a bracket holds, however many times it is wrapped. */
export function insideOf({ text }: Token) {
  let start = 0
  let end = text.length
  while (start < end && OPENING.includes(text.charAt(start))) {
    start++
    if (CLOSING.includes(text.charAt(end - 1))) end--
  }
  return text.slice(start, end).trim()
}

export const isOneOf = (token: Token | undefined, ...keys: string[]) =>
  token !== undefined && keys.includes(token.key)

export const isDash = (token?: Token) => isOneOf(token, "-", "–", "—", "−", "‒")

/** A comma, a semicolon, a colon, or a dash that is not inside a word. */
export const isBreak = (token?: Token) =>
  isOneOf(token, ",", ";", ":", "、", "：", "=") ||
  (isDash(token) && (token?.gap === " " || token?.key !== "-"))

/** Tokens as a note: no outer brackets, and no punctuation at either end. */
export function noteOf(tokens: Token[]): string {
  const isText = (token: Token) =>
    !isBreak(token) && !isOneOf(token, ".", ")", "/")
  const kept = tokens.slice(
    Math.max(tokens.findIndex(isText), 0),
    tokens.findLastIndex(isText) + 1
  )
  const [only] = kept
  return only?.kind === "bracket" && kept.length === 1
    ? insideOf(only).replace(/^[,;-] ?/, "")
    : textOf(kept)
}

export const joinNotes = (notes: string[]) => notes.filter(Boolean).join(", ")
