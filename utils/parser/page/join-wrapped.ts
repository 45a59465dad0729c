// A PDF or an email breaks a long line wherever the margin falls.
import type { Catalog } from "@/types/catalog"
import { isListedGood, namesGoods } from "../match/known-goods"
import { isKindOf } from "../name/alternatives"
import { isRemark } from "../name/asides"
import { textOf, tokenise } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import { joinLines, type PageLine } from "./page-lines"
import { startsLow } from "./page-style"

/** A line is full from this share of the longest. */
const FULL_SHARE = 0.75
const NARROWEST_COLUMN = 24
const MOST_TOKENS = 60

/** The two lines as one text, or null if the second stands alone. */
function joinedText(
  above: PageLine,
  line: PageLine,
  width: number,
  catalog: Catalog
) {
  const [end, start] = [above.tokens.at(-1), line.tokens[0]]
  if (
    above.kind !== "text" ||
    above.tokens.length > MOST_TOKENS ||
    !end ||
    !start
  )
    return null
  if (line.followsBlank || line.bullet || line.role) return null
  const [first, second] = [textOf(above.tokens), textOf(line.tokens)]
  const isOpenBracket =
    end.kind === "bracket" && !end.text.endsWith(")") && /^[^(]*\)/.test(second)
  if (isOpenBracket) return `${first} ${second}`
  if (!startsLow(line)) return null
  if (end.key === "-" && !end.gap) {
    const word = `${above.tokens.at(-2)?.text}${start.text}`
    const isOneWord = namesGoods(word, catalog) || isRemark(tokenise(word))
    return (isOneWord ? first.slice(0, -1) : first) + second
  }
  const isFull =
    above.source.length >= Math.max(width * FULL_SHARE, NARROWEST_COLUMN)
  // Salt under "garlic" is no garlic salt.
  const endsName =
    (isFull ||
      (above.tokens.length > 2 && WORDS.nameEndings.end(line.tokens, 0))) &&
    !WORDS.seasonings.has(start.key) &&
    (isListedGood(`${end.text} ${start.text}`, catalog) || isKindOf(end, start))
  return endsName ||
    WORDS.of.has(end.key) ||
    (isFull && WORDS.unfinished.has(end.key))
    ? `${first} ${second}`
    : null
}

export function joinWrapped(lines: PageLine[], catalog: Catalog) {
  const width = lines.reduce(
    (most, { source }) => Math.max(most, source.length),
    0
  )
  const joined: PageLine[] = []
  for (const line of lines) {
    const above = joined.at(-1)
    const text = above && joinedText(above, line, width, catalog)
    if (above && text) joined.splice(-1, 1, joinLines(above, line, text))
    else joined.push(line)
  }
  return joined
}
