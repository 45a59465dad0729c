import type { Catalog } from "@/types/catalog"
import { namesGoods } from "./known-goods"
import type { PageLine } from "./page-lines"
import type { RowReading } from "./read-row"

/** A line with the products that it would give. */
export type ReadLine = PageLine & { readings: RowReading[]; hasAmount: boolean }

/** How a page writes the lines that are surely ingredients. */
export type PageStyle = {
  /** A recipe gives amounts; a jotted shopping list seldom does. */
  givesAmounts: boolean
  /** The shelf guide knows its goods, as it will not in another language. */
  namesKnownGoods: () => boolean
  usesBullets: boolean
  usesCapitals: boolean
  usesTitleCase: boolean
  usesBlankLines: boolean
}

export const isInCapitals = ({ source }: PageLine) =>
  /\p{Lu}{3}/u.test(source) && !/\p{Ll}/u.test(source.split("(")[0] ?? "")

export const startsLow = ({ tokens }: PageLine) =>
  /^\p{Ll}/u.test(tokens[0]?.text ?? "")

/** Whether the last of several words has a capital too. */
export const isInTitleCase = ({ readings }: ReadLine) =>
  / \p{Lu}\S*$/u.test(readings[0]?.name ?? "")

export const hasKnownGoods = ({ readings }: ReadLine, catalog: Catalog) =>
  readings.some(({ name }) => namesGoods(name, catalog))

export function styleOf(lines: ReadLine[], catalog: Catalog): PageStyle {
  const sure = lines.filter(({ hasAmount }) => hasAmount)
  const texts = lines.filter(({ kind }) => kind === "text")
  const over = (share: number, test: (line: ReadLine) => unknown) =>
    sure.filter(test).length > sure.length * share
  let isKnown: boolean | undefined
  return {
    givesAmounts: sure.length >= texts.length * 0.4,
    // Few pastes raise the question, and it takes a look-up of every name.
    namesKnownGoods: () =>
      (isKnown ??= over(0.75, (line) => hasKnownGoods(line, catalog))),
    usesBullets: over(0.7, ({ bullet }) => bullet),
    usesCapitals: over(0.5, isInCapitals),
    usesTitleCase: over(0.2, isInTitleCase),
    usesBlankLines: over(0.5, ({ followsBlank }) => followsBlank),
  }
}
