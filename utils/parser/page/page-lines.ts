// What a single line of a list is, before its neighbours are considered.
import type { Catalog } from "@/types/catalog"
import { findProduct } from "@/utils/catalog/lookup"
import {
  areControls,
  buttonKeysOf,
  isNumber,
  isPageHeading,
  type SkimmedLine,
} from "../recipe/skim"
import { tokenise, type Token } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import { isAmountAlone } from "./cells"
import { cleanLine } from "./clean-line"
import { withoutNumbering } from "./numbering"

type LineKind =
  /** Buttons, times, servings, adverts and steps. */
  | "noise"
  /** An amount alone, as in a table cell. */
  | "amount"
  | "text"

export type PageLine = SkimmedLine & {
  tokens: Token[]
  kind: LineKind
  bullet: string
  /** Its amount and its name came on separate lines. */
  isFromCells?: boolean
}

const LONGEST_HEADING = 8

/** "Dry ingredients" or "Ingredienti per la crema", with none after a colon. */
export const headsIngredients = (tokens: Token[]) =>
  tokens.length <= LONGEST_HEADING &&
  tokens[0]?.kind === "word" &&
  !tokens.slice(0, -1).some(({ key }) => key === ":") &&
  WORDS.ingredientHeadings.isIn(tokens)

function kindOf(
  line: SkimmedLine,
  tokens: Token[],
  text: string,
  catalog: Catalog
): LineKind {
  if (findProduct(catalog, text)) return "text"
  if (isAmountAlone(tokens, catalog)) return "amount"
  if (line.sort === "figure" || line.sort === "step" || isPageHeading(line))
    return "noise"
  if (line.sort === "measured" && tokens[0]?.numeral) return "text"
  const keys = buttonKeysOf(text)
  const isDuration =
    text.includes(":") && WORDS.times.closes(keys) && isNumber(keys.at(-2))
  const isNoise =
    areControls(keys) ||
    WORDS.chatter.end(tokens, 0) ||
    WORDS.chatter.end(keys, 0) ||
    headsIngredients(tokens) ||
    isDuration
  return isNoise ? "noise" : "text"
}

/** Two lines as one, which is read again: "1" and "1/2" make one number. */
export const joinLines = (first: PageLine, second: PageLine, text: string) => ({
  ...first,
  source: `${first.source}\n${second.source}`,
  tokens: tokenise(text),
})

export function pageLinesOf(
  lines: SkimmedLine[],
  catalog: Catalog
): PageLine[] {
  const texts = withoutNumbering(lines.map(({ source }) => source))
  let looseBullet = ""
  return lines.map((line, at) => {
    const clean = cleanLine(texts[at] ?? "", catalog)
    const tokens = tokenise(clean.text)
    const bullet = clean.bullet || looseBullet
    // A bullet on a line of its own belongs to the next.
    looseBullet = clean.text ? "" : clean.bullet
    return {
      ...line,
      tokens,
      bullet,
      kind: kindOf(line, tokens, clean.text, catalog),
    }
  })
}
