// Finds where in a line the amount stands, and takes it out.
import type { Catalog } from "@/types/catalog"
import { isListedGood, namesGoods } from "../match/known-goods"
import { isJoiner, isRemark, preparationEnd } from "../name/asides"
import { isBreak, textOf, type Token } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import { NO_AMOUNT, readAmount } from "./leading-amount"
import { readTrailingAmount, type Placed } from "./trailing-amount"

const LONGEST_LABEL = 6

/** The index after "Optional:" or "For the sauce:", where a product follows. */
export function labelEnd(tokens: Token[], catalog: Catalog) {
  const end =
    tokens.slice(0, LONGEST_LABEL).findIndex(({ key }) => key === ":") + 1
  if (end < 2 || tokens[0]?.kind === "number") return 0
  const label = tokens.slice(0, end - 1)
  const amount = readAmount(tokens, end, catalog)
  const after = tokens.slice(amount?.end ?? end)
  const isLabel =
    isRemark(label) ||
    !isListedGood(textOf(label), catalog) ||
    // "Dough: 500 g flour", but not "Flour: 500 g Italian".
    (amount && namesGoods(textOf(after.slice(0, LONGEST_LABEL)), catalog))
  return isLabel && !isRemark(after) ? end : 0
}

/** The index after "the finely grated zest and juice", or 0. */
export function partsEnd(tokens: Token[]) {
  let hasPart = false
  let at = 0
  for (let token = tokens[0]; token; token = tokens[at]) {
    const isPart = WORDS.parts.has(token.key)
    const isFiller =
      isJoiner(token) ||
      WORDS.and.has(token.key) ||
      (!hasPart &&
        (WORDS.articles.has(token.key) || WORDS.states.has(token.key)))
    const end = preparationEnd(tokens, at) || (isPart || isFiller ? at + 1 : 0)
    if (!end) break
    hasPart ||= isPart
    at = end
  }
  // "2 white and 3 red onions" names no part.
  return hasPart && !WORDS.and.has(tokens[at - 1]?.key) ? at : 0
}

/** "Juice of 1 lemon" is one lemon. */
function readPartOf(tokens: Token[], catalog: Catalog): Placed | null {
  const end = partsEnd(tokens)
  const isOf = WORDS.of.has(tokens[end]?.key) || WORDS.from.end(tokens, end)
  const amount = end ? readAmount(tokens, isOf ? end + 1 : end, catalog) : null
  const rest = tokens.slice(amount?.end)
  if (!amount || isRemark(rest)) return null
  const notes = [textOf(tokens.slice(0, end)), ...amount.notes]
  return { amount: { ...amount, notes }, rest }
}

function readLeading(tokens: Token[], catalog: Catalog): Placed | null {
  const amount = readAmount(tokens, 0, catalog)
  if (!amount) return null
  const rest = tokens.slice(amount.end)
  const unitIsName =
    WORDS.unitsAlsoGoods.has(tokens[amount.end - 1]?.key) &&
    (isRemark(rest) || isBreak(rest[0]))
  if (!unitIsName) return { amount, rest }
  // "5 whole cloves" has no unit: the cloves are the product.
  const count =
    readAmount(tokens.slice(0, amount.end - 1), 0, catalog) ?? NO_AMOUNT
  return { amount: count, rest: tokens.slice(count.end) }
}

export const placeAmount = (tokens: Token[], catalog: Catalog): Placed =>
  readPartOf(tokens, catalog) ??
  readLeading(tokens, catalog) ??
  readTrailingAmount(tokens, catalog) ?? { amount: NO_AMOUNT, rest: tokens }
