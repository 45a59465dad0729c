import type { Catalog } from "@/types/catalog"
import type { RowReading } from "../amount/settle-amount"
import { namesGoods } from "../match/known-goods"
import { hasCapital, hasLowerCase } from "../tokens/letters"
import { isOneOf } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import type { PageLine } from "./page-lines"

/** A line with the products that it would give. */
export type ReadLine = PageLine & { readings: RowReading[]; hasAmount: boolean }

/** How a page writes the lines that are surely ingredients. */
export type PageStyle = {
  /** A recipe gives amounts; a jotted shopping list seldom does. */
  givesAmounts: boolean
  /** The shelf guide knows its goods, as it will not in another language. */
  namesKnownGoods: () => boolean
  /** Its first line may be a heading that nothing marks. */
  opensWithName: boolean
  usesBullets: boolean
  usesCapitals: boolean
  usesTitleCase: boolean
  usesBlankLines: boolean
  usesPlainType: boolean
  /** The markup of those lines, or none if each has its own. */
  shapes: Set<string | undefined>
}

export const isInCapitals = ({ source }: PageLine) =>
  /[A-ZÀ-ÞΑ-ΩА-Я]{3}/.test(source) && !hasLowerCase(source.split("(")[0])

export const startsLow = ({ tokens }: PageLine) =>
  hasLowerCase(tokens[0]?.text[0])

/** Whether the last of several words has a capital too. */
export const isInTitleCase = ({ readings }: ReadLine) =>
  hasCapital(readings[0]?.name.split(" ").slice(1).at(-1)?.[0])

/** "For the sauce" or "Dressing:", unlike "for frying" under "oil". */
export function isMarkedHeading(line: PageLine) {
  const { tokens } = line
  if (isOneOf(tokens.at(-1), ":")) return true
  return (
    WORDS.headingOpeners.end(tokens, 0) > 0 &&
    !tokens.some(({ key }) => key === ":") &&
    (!startsLow(line) || WORDS.articles.has(tokens[1]?.key))
  )
}

export const hasKnownGoods = ({ readings }: ReadLine, catalog: Catalog) =>
  readings.some(({ name }) => namesGoods(name, catalog))

export function styleOf(lines: ReadLine[], catalog: Catalog): PageStyle {
  const sure = lines.filter(({ hasAmount }) => hasAmount)
  const texts = lines.filter(({ kind }) => kind === "text")
  const over = (share: number, test: (line: ReadLine) => unknown) =>
    sure.filter(test).length > sure.length * share
  const isRow = ({ role }: ReadLine) => role !== "heading" && role !== "title"
  const shapes = new Set(
    (over(0.5, isRow) ? sure.filter(isRow) : sure).map(({ shape }) => shape)
  )
  let isKnown: boolean | undefined
  return {
    givesAmounts: sure.length >= texts.length * 0.4,
    // Few pastes raise the question, and it takes a look-up of every name.
    namesKnownGoods: () =>
      (isKnown ??= over(0.75, (line) => hasKnownGoods(line, catalog))),
    opensWithName:
      !!texts[0] && !texts[0].hasAmount && !isMarkedHeading(texts[0]),
    usesPlainType: over(0.7, ({ hasBold }) => !hasBold),
    shapes: shapes.size > Math.max(2, sure.length / 2) ? new Set() : shapes,
    usesBullets: over(0.7, ({ bullet }) => bullet),
    usesCapitals: over(0.5, isInCapitals),
    usesTitleCase: over(0.2, isInTitleCase),
    usesBlankLines: over(0.5, ({ followsBlank }) => followsBlank),
  }
}
