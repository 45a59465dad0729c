// Cuts a line wherever another product might start.
import type { Catalog } from "@/types/catalog"
import { readAmount } from "../amount/leading-amount"
import { labelEnd, partsEnd } from "../amount/place-amount"
import { isListedGood } from "../match/known-goods"
import { isDash, isOneOf, type Token } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import { readOpening } from "./asides"

/** What lies between two commas or "and"s, and the signs before it. */
export type Stretch = { signs: Token[]; tokens: Token[] }

export const isSign = (token: Token) =>
  isOneOf(token, ",", ";") || (WORDS.and.has(token.key) && token.gap === " ")

/** A second amount straight after a name, as when a list loses its line breaks. */
function runsOn(tokens: Token[], at: number, catalog: Catalog) {
  const [before, token] = [tokens[at - 1], tokens[at]]
  return (
    token?.kind === "number" &&
    token.gap === " " &&
    tokens[0]?.kind === "number" &&
    before?.kind === "word" &&
    !WORDS.noteOpeners.has(before.key) &&
    isListedGood(before.text, catalog)
  )
}

/** A dash or slash parts goods only where it comes again: "1 leek / 2 eggs / 1 lime". */
function dividersIn(tokens: Token[]) {
  const dividers = tokens.filter(
    (token, at) =>
      (isDash(token) || token.key === "/") &&
      token.gap &&
      tokens[at - 1]?.kind === "word" &&
      tokens[at + 1]?.numeral
  )
  return new Set(tokens[0]?.numeral && dividers.length > 1 ? dividers : [])
}

/** No sign before the first noun counts: "peeled and diced", "1 and 1/2". */
export function stretchesOf(
  tokens: Token[],
  nounStart: number,
  catalog: Catalog
) {
  let last: Stretch = { signs: [], tokens: [] }
  const stretches = [last]
  const dividers = dividersIn(tokens)
  let joinedUntil = nounStart
  tokens.forEach((token, at) => {
    joinedUntil = Math.max(joinedUntil, WORDS.joinedNames.end(tokens, at))
    if (at > joinedUntil && runsOn(tokens, at, catalog))
      stretches.push((last = { signs: [], tokens: [token] }))
    else if (at < joinedUntil || !(isSign(token) || dividers.has(token)))
      last.tokens.push(token)
    else if (!last.tokens.length) last.signs.push(token)
    else stretches.push((last = { signs: [token], tokens: [] }))
  })
  return stretches
}

/** The index after a label, "zest and juice of", the amount and opening words. */
export function nounStartOf(tokens: Token[], catalog: Catalog) {
  let at = labelEnd(tokens, catalog)
  at = readAmount(tokens, at, catalog)?.end ?? at
  const partEnd = at + partsEnd(tokens.slice(at))
  if (
    WORDS.of.has(tokens[partEnd]?.key) ||
    readAmount(tokens, partEnd, catalog)
  )
    at = partEnd
  return at + readOpening(tokens.slice(at)).end
}
